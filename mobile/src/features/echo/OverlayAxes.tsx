import type { Match } from '@echoes/core';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { G, Rect, Text } from 'react-native-svg';
import type { Palette } from '@/constants/palette';
import { FONT } from '@/constants/tokens';
import { timeframeOf, type Findings } from '@/lib/findings';
import { formatCandleDate } from '@/lib/format';
import { horizonOf } from '@/src/features/matches';
import { FIGURE_WIDTH, type ChartBox, type OverlayLayout } from './overlayLayout';

interface OverlayAxesProps {
  findings: Findings;
  match: Match;
  layout: OverlayLayout;
  box: ChartBox;
  palette: Palette;
  /** The tags name where the lines end, so they wait for the lines. */
  ended: boolean;
}

/** The overlay's text. Its dates are the user's window's, or the match's own under a drawn shape. */
export function OverlayAxes({
  findings,
  match,
  layout,
  box,
  palette,
  ended,
}: OverlayAxesProps): ReactElement {
  const { width, fontSize } = box;
  const { startT, endT } = findings.subject.kind === 'window' ? findings.subject.window : match;
  const [start, end] = [startT, endT].map((time) => formatCandleDate(time, timeframeOf(findings)));
  const { left, right, bottom, windowEnd, labels, tags, tagHeight } = layout;
  const tagLeft = right + fontSize * 0.3;
  const tagWidth = width - tagLeft - fontSize * 0.3;
  const column = tagLeft + tagWidth / 2;
  const toBaseline = fontSize * 0.36;
  const dateY = bottom + fontSize + toBaseline;
  const bothDatesFit = (start.length + end.length) * FIGURE_WIDTH * fontSize < windowEnd - left;
  const endWidth = end.length * FIGURE_WIDTH * fontSize;
  const endDateFits = endWidth < windowEnd - left;
  return (
    // A rasterised SVG cannot reach the page's fonts, and takes the fallback.
    <G fontFamily={`${FONT.regular}, sans-serif`} fontSize={fontSize} fill={palette.mutedText}>
      {labels.map(({ text, y }) => (
        <Text key={text} x={column} y={y + toBaseline} textAnchor="middle">
          {text}
        </Text>
      ))}
      {ended &&
        tags.map(({ of, text, y }) => (
          <G key={of}>
            <Rect
              x={tagLeft}
              y={y - tagHeight / 2}
              width={tagWidth}
              height={tagHeight}
              rx={tagHeight / 4}
              fill={of === 'forward' ? palette.echoText : palette.card}
              stroke={of === 'forward' ? palette.echoText : palette.accentText}
            />
            <Text
              x={column}
              y={y + toBaseline}
              textAnchor="middle"
              fill={of === 'forward' ? palette.card : palette.accentText}
              fontFamily={`${FONT.strong}, sans-serif`}
            >
              {text}
            </Text>
          </G>
        ))}
      {bothDatesFit && (
        <Text x={left} y={dateY}>
          {start}
        </Text>
      )}
      <Text
        x={Math.max(windowEnd, left + endWidth / 2)}
        y={dateY}
        textAnchor={endDateFits ? 'end' : 'middle'}
      >
        {end}
      </Text>
      <Text x={right} y={dateY} textAnchor={right - windowEnd > fontSize * 3 ? 'end' : 'start'}>
        {t('echo.horizon', { horizon: horizonOf(match) })}
      </Text>
    </G>
  );
}
