import type { Match } from '@echoes/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { G, Path, Rect, Text } from 'react-native-svg';
import type { Palette } from '@/constants/palette';
import { FONT, RADIUS, SPACE } from '@/constants/tokens';
import { usePalette } from '@/hooks/usePalette';
import { timeframeOf, type Findings } from '@/lib/findings';
import { formatCandleCount, formatDateRange, formatSignedPct, formatSimilarity } from '@/lib/format';
import {
  echoMoveText,
  filtersText,
  legendOf,
  OverlayDrawing,
  spanText,
  strokesOf,
  subjectName,
  SWATCH,
} from '@/src/features/echo';
import { horizonOf, verdictText } from '@/src/features/matches';

export const CARD_SIDE = 432;

const LEFT = SPACE.md;
const RIGHT = CARD_SIDE - SPACE.md;
const WIDTH = RIGHT - LEFT;
const CHART = { top: 66, height: 224, inset: SPACE.xs };
const LEGEND = { top: 297, rowHeight: 16, columns: 3 };

/** About the mean width of Inter's characters in these lines, as a share of the font size. */
const CHARACTER_WIDTH = 0.56;

interface ExportCardProps {
  findings: Findings;
  match: Match;
  progress: number;
}

/** The exported picture, for use inside an Svg. Only the chart changes with `progress`. */
export function ExportCard({ findings, match, progress }: ExportCardProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const { subject, stats, baseline, range } = findings;
  const timeframe = timeframeOf(findings);
  const named = (ticker: string, { startT, endT }: Pick<Match, 'startT' | 'endT'>): string =>
    `${ticker} · ${formatDateRange(startT, endT, timeframe)}`;
  const name = subjectName(subject);
  const framed = subject.kind === 'window';
  const own = framed ? named(name, subject.window) : name;
  const figures = [
    t('exporting.median', { move: formatSignedPct(stats.medianMovePct), horizon: horizonOf(match) }),
    range ? t('exporting.range', { name, span: spanText(range.p25, range.p75) }) : '',
  ];
  const filters = framed ? filtersText(subject.filters, name) : null;

  return (
    <G>
      <Rect width={CARD_SIDE} height={CARD_SIDE} fill={palette.page} />
      <CardText y={30} size={16} room={WIDTH - 84} font="strong" tone="ownLine" text={own} />
      <CardText
        y={52}
        size={16}
        room={WIDTH - 84}
        font="strong"
        tone="echoText"
        text={named(match.ticker, match)}
      />
      <CardText
        atRight
        y={33}
        size={22}
        font="heavy"
        tone="mainText"
        text={formatSimilarity(match.similarity)}
      />
      <CardText atRight y={52} size={12} text={t('echo.similar')} />

      <Rect
        x={LEFT}
        y={CHART.top}
        width={WIDTH}
        height={CHART.height}
        rx={RADIUS.small}
        fill={palette.card}
      />
      <G transform={`translate(${LEFT + CHART.inset} ${CHART.top + CHART.inset})`}>
        <OverlayDrawing
          {...{ findings, match, progress }}
          width={WIDTH - 2 * CHART.inset}
          height={CHART.height - CHART.inset}
          fontSize={11}
        />
      </G>
      <Legend findings={findings} />

      <CardText y={345} size={13} font="strong" tone="echoText" text={echoMoveText(subject, match)} />
      <CardText
        y={364}
        size={13}
        font="strong"
        tone="mainText"
        text={t('exporting.closest', { verdict: verdictText(stats, baseline).join(' ') })}
      />
      <CardText y={381} size={11} text={figures.join(' ')} />
      {filters !== null && <CardText y={397} size={11} tone="accentText" text={filters} />}
      <CardText y={418} size={14} font="strong" tone="cautionText" text={t('common.notAdvice')} />
      <CardText
        atRight
        y={418}
        size={12}
        text={t('exporting.credit', { candles: formatCandleCount(match.length, timeframe) })}
      />
    </G>
  );
}

function Legend({ findings }: { findings: Findings }): ReactElement[] {
  const strokes = strokesOf(usePalette());
  const { top, rowHeight, columns } = LEGEND;
  const indent = SWATCH.width + SPACE.xs;
  return legendOf(findings).map(({ marks, label }, index) => {
    const x = LEFT + ((index % columns) * WIDTH) / columns;
    const y = top + Math.floor(index / columns) * rowHeight;
    return (
      <G key={label} transform={`translate(${x} ${y})`} fill="none">
        {marks.map((mark, layer) => (
          <Path key={layer} {...strokes[mark]} />
        ))}
        <CardText x={indent} y={SWATCH.height - 1} size={11} room={WIDTH / columns - indent} text={label} />
      </G>
    );
  });
}

interface CardTextProps {
  text: string;
  x?: number;
  y: number;
  size: number;
  /** SVG text does not wrap, so a line that is wider than this shrinks. */
  room?: number;
  atRight?: boolean;
  font?: keyof typeof FONT;
  tone?: keyof Palette;
}

function CardText({ text, y, size, atRight, ...rest }: CardTextProps): ReactElement {
  const { x = LEFT, room = WIDTH, font = 'regular', tone = 'mutedText' } = rest;
  return (
    <Text
      x={atRight ? RIGHT : x}
      y={y}
      textAnchor={atRight ? 'end' : 'start'}
      fontFamily={FONT[font]}
      fontSize={Math.min(size, room / (text.length * CHARACTER_WIDTH))}
      fill={usePalette()[tone]}
    >
      {text}
    </Text>
  );
}
