import type { Timeframe } from '@echoes/core';
import { t } from 'i18next';
import type { ReactElement, ReactNode } from 'react';
import { G, Path, Rect, Text } from 'react-native-svg';
import type { Palette } from '@/constants/palette';
import { FONT } from '@/constants/tokens';
import { usePalette } from '@/hooks/usePalette';
import { formatCandleDate } from '@/lib/format';
import { textWidth, type AxisLabel, type Plot } from './plot';

/** As shares of the font size: a tag's height, and the drop from a text's middle to its baseline. */
export const TAG_HEIGHT = 1.5;
const TO_BASELINE = 0.36;

/** Names the end of a line, in that line's colour. */
export interface EndTag extends AxisLabel {
  tone: keyof Palette;
}

export function AxisFont({ plot, children }: { plot: Plot; children: ReactNode }): ReactElement {
  return (
    <G fontFamily={FONT.regular} fontSize={plot.fontSize} fill={usePalette().mutedText}>
      {children}
    </G>
  );
}

export function dateBaseline({ bottom, fontSize }: Plot): number {
  return bottom + fontSize * (1 + TO_BASELINE);
}

export function GridLines({ plot, labels }: { plot: Plot; labels: AxisLabel[] }): ReactElement {
  const heights = [...labels.map(({ y }) => y), plot.bottom];
  return (
    <Path
      d={heights.map((y) => `M0 ${Math.round(y)}H${plot.right}`).join('')}
      stroke={usePalette().hairline}
    />
  );
}

interface ValueAxisProps {
  plot: Plot;
  labels: AxisLabel[];
  /** Each hides the labels that it would touch. */
  tags?: EndTag[];
}

export function ValueAxis({ plot, labels, tags = [] }: ValueAxisProps): ReactElement {
  const palette = usePalette();
  const { width, right, fontSize } = plot;
  const [inset, height] = [fontSize * 0.3, fontSize * TAG_HEIGHT];
  const centred = (y: number): object => ({
    x: (right + width) / 2,
    y: y + fontSize * TO_BASELINE,
    textAnchor: 'middle',
  });
  return (
    <AxisFont plot={plot}>
      {labels
        .filter(({ y }) => tags.every((tag) => Math.abs(tag.y - y) > height))
        .map(({ text, y }) => (
          <Text key={text} {...centred(y)}>
            {text}
          </Text>
        ))}
      {tags.map(({ tone, text, y }) => (
        <G key={tone}>
          <Rect
            x={right + inset}
            y={y - height / 2}
            width={width - right - 2 * inset}
            height={height}
            rx={height / 4}
            fill={palette[tone]}
          />
          <Text {...centred(y)} fill={palette.card} fontFamily={FONT.strong}>
            {text}
          </Text>
        </G>
      ))}
    </AxisFont>
  );
}

interface WindowMarksProps {
  plot: Plot;
  dates: { startT: number; endT: number };
  timeframe: Timeframe;
  horizon: number;
  /** The window's edges. */
  from: number;
  to: number;
  tone: 'accent' | 'echo';
}

/** Shades a window, and writes its dates and the horizon below the plot. */
export function WindowMarks({
  plot,
  dates,
  timeframe,
  horizon,
  from,
  to,
  tone,
}: WindowMarksProps): ReactElement {
  const palette = usePalette();
  const { origin, right, bottom, fontSize } = plot;
  const [start, end] = [dates.startT, dates.endT].map((time) => formatCandleDate(time, timeframe));
  const y = dateBaseline(plot);
  const endX = Math.max(to, origin + textWidth(end, fontSize));
  const startX = Math.min(Math.max(from, origin), endX - textWidth(start + end, fontSize));
  const after = [t('echo.horizon', { horizon }), `+${horizon}`].find(
    (text) => textWidth(text, fontSize) < right - endX,
  );
  return (
    <AxisFont plot={plot}>
      <Rect x={from} width={to - from} height={bottom} fill={palette[tone]} fillOpacity={0.07} />
      <Path d={`M${to} 0V${bottom}`} stroke={palette.mutedText} strokeOpacity={0.45} />
      {startX >= origin && (
        <Text x={startX} y={y}>
          {start}
        </Text>
      )}
      <Text x={endX} y={y} textAnchor="end">
        {end}
      </Text>
      {after !== undefined && (
        <Text x={right} y={y} textAnchor="end">
          {after}
        </Text>
      )}
    </AxisFont>
  );
}
