import { tickerOf, type Match } from '@echoes/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { G, Path, Rect, Text } from 'react-native-svg';
import type { Palette } from '@/constants/palette';
import { FONT, RADIUS, SPACE } from '@/constants/tokens';
import { usePalette } from '@/hooks/usePalette';
import { timeframeOf, type Findings } from '@/lib/findings';
import { formatDateRange, formatSignedPct, formatSimilarity } from '@/lib/format';
import { legendOf, OverlayDrawing, strokesOf } from '@/src/features/echo';
import { riseCountText } from '@/src/features/matches';

export const CARD_SIDE = 432;

const LEFT = SPACE.md;
const RIGHT = CARD_SIDE - SPACE.md;
const WIDTH = RIGHT - LEFT;
const CHART = { top: 66, height: 248, inset: SPACE.xs };
const LEGEND = { top: 334, rowHeight: 17, columns: 3, swatch: 14 };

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
  const { subject, stats, baseline } = findings;
  const timeframe = timeframeOf(findings);
  const named = (ticker: string, { startT, endT }: Pick<Match, 'startT' | 'endT'>): string =>
    `${ticker} · ${formatDateRange(startT, endT, timeframe)}`;
  const own =
    subject.kind === 'window'
      ? named(tickerOf(subject.window.symbolId), subject.window)
      : t('exporting.shape');
  const outcome = riseCountText(t, stats, baseline).join('');
  const median = t('matches.median', {
    move: formatSignedPct(stats.medianMovePct),
    horizon: match.path.length - match.length,
  });

  return (
    <G>
      <Rect width={CARD_SIDE} height={CARD_SIDE} fill={palette.page} />
      <CardText y={30} size={16} room={WIDTH - 84} font="strong" tone="accentText" text={own} />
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
      <CardText atRight y={52} size={12} text={t('exporting.similar')} />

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
          {...{ findings, match, palette, progress }}
          width={WIDTH - 2 * CHART.inset}
          height={CHART.height - CHART.inset}
          fontSize={11}
        />
      </G>
      <Legend findings={findings} />

      <CardText y={375} size={13} font="strong" tone="mainText" text={t('exporting.closest', { outcome })} />
      <CardText y={393} size={13} text={median} />
      <CardText y={418} size={14} font="strong" tone="cautionText" text={t('common.notAdvice')} />
      <CardText atRight y={418} size={12} text={t('exporting.credit', { length: match.length, timeframe })} />
    </G>
  );
}

function Legend({ findings }: { findings: Findings }): ReactElement[] {
  const { t } = useTranslation();
  const strokes = strokesOf(usePalette());
  const { top, rowHeight, columns, swatch } = LEGEND;
  const indent = swatch + SPACE.xs;
  return legendOf(t, findings).map(({ mark, label }, index) => {
    const x = LEFT + ((index % columns) * WIDTH) / columns;
    const y = top + Math.floor(index / columns) * rowHeight;
    return (
      <G key={mark}>
        <Path d={`M${x} ${y - SPACE.xs}h${swatch}`} fill="none" {...strokes[mark]} />
        <CardText x={x + indent} y={y} size={11} room={WIDTH / columns - indent} text={label} />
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
