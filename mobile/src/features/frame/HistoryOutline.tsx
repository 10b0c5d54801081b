import type { OverviewResponse } from '@echoes/core';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { lineThrough } from '@/components/charts/lines';
import { fitPrices, priceToY } from '@/components/charts/scale';
import { SvgPaths } from '@/components/charts/SvgPaths';
import { Label } from '@/components/ui/Label';
import { SPACE, TYPE } from '@/constants/tokens';
import { usePalette } from '@/hooks/usePalette';
import { candleDateParts } from '@/lib/format';

export const OUTLINE_HEIGHT = 32;
const MARK_WIDTH = 5 * TYPE.caption.fontSize;

const MONTH_STEPS = [1, 2, 3, 6, 12, 24, 60, 120, 240, 600];

function monthOf(t: number): number {
  const date = new Date(t);
  return date.getUTCFullYear() * 12 + date.getUTCMonth();
}

/** Round years, or months for a short history, that lie at least `minShare` of the series apart. */
function historyMarks(
  points: OverviewResponse['points'],
  minShare: number,
): { index: number; label: string }[] {
  const last = points[points.length - 1];
  const months = monthOf(last.t) - monthOf(points[0].t) + 1;
  const step = MONTH_STEPS.find((size) => size >= 0.8 * months * minShare) ?? 1200;
  const marks: { index: number; label: string }[] = [];
  for (let i = 1; i < points.length; i++) {
    const [before, after] = [points[i - 1], points[i]];
    const month = Math.floor(monthOf(after.t) / step) * step;
    if (month <= monthOf(before.t)) continue;
    const t = Date.UTC(Math.floor(month / 12), month % 12);
    const index = before.index + ((t - before.t) / (after.t - before.t)) * (after.index - before.index);
    // A gap in the prices can bring two marks together.
    if (index - (marks.at(-1)?.index ?? -Infinity) < 0.7 * minShare * last.index) continue;
    const parts = candleDateParts(t, '1d');
    marks.push({ index, label: month % 12 === 0 ? String(parts.year) : parts.month });
  }
  return marks;
}

interface HistoryOutlineProps {
  points: OverviewResponse['points'];
  width: number;
}

/** Always on a log scale, or all but the last years of a long history would lie flat. */
export const HistoryOutline = memo(function HistoryOutline(props: HistoryOutlineProps): ReactElement {
  const { points, width } = props;
  const { mutedText } = usePalette();
  const closes = points.map(({ c }) => c);
  const bottom = OUTLINE_HEIGHT - SPACE.hair;
  const scale = fitPrices(Math.min(...closes), Math.max(...closes), SPACE.xs, bottom, true);
  const xOf = (index: number): number => (index / points[points.length - 1].index) * width;
  const line = lineThrough(points.map(({ index, c }) => [xOf(index), priceToY(scale, c)]));
  const paths = [
    { d: `${line}V${OUTLINE_HEIGHT}H0z`, fill: mutedText, fillOpacity: 0.15 },
    { d: line, stroke: mutedText },
  ];
  return (
    <View aria-hidden style={styles.outline}>
      <SvgPaths width={width} height={OUTLINE_HEIGHT} paths={paths} />
      {historyMarks(points, MARK_WIDTH / width).map(({ index, label }) => (
        <Label
          key={index}
          variant="caption"
          tone="mutedText"
          maxFontSizeMultiplier={1}
          style={[styles.mark, { left: xOf(index) - MARK_WIDTH / 2 }]}
        >
          {label}
        </Label>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  outline: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  mark: { position: 'absolute', top: OUTLINE_HEIGHT + SPACE.hair, width: MARK_WIDTH, textAlign: 'center' },
});
