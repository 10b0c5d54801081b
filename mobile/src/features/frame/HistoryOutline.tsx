import type { OverviewResponse } from '@echoes/core';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { lineThrough } from '@/components/charts/lines';
import { fitPrices, priceToY } from '@/components/charts/scale';
import { Traces } from '@/components/charts/Traces';
import { Label } from '@/components/ui/Label';
import { SPACE, TYPE } from '@/constants/tokens';
import { usePalette } from '@/hooks/usePalette';
import { historyMarks } from './historyMarks';

export const OUTLINE_HEIGHT = 32;
const MARK_WIDTH = 5 * TYPE.caption.fontSize;

interface HistoryOutlineProps {
  points: OverviewResponse['points'];
  width: number;
}

/** Always on a log scale, or all but the last years of a long history would lie flat. */
export const HistoryOutline = memo(function HistoryOutline({
  points,
  width,
}: HistoryOutlineProps): ReactElement {
  const { mutedText } = usePalette();
  const closes = points.map(({ c }) => c);
  const bottom = OUTLINE_HEIGHT - SPACE.hair;
  const scale = fitPrices(Math.min(...closes), Math.max(...closes), SPACE.xs, bottom, true);
  const xOf = (index: number): number => (index / points[points.length - 1].index) * width;
  const line = lineThrough(points.map(({ index, c }) => [xOf(index), priceToY(scale, c)]));
  const traces = [
    { d: `${line}V${OUTLINE_HEIGHT}H0z`, fill: mutedText, fillOpacity: 0.15 },
    { d: line, stroke: mutedText },
  ];
  return (
    <View aria-hidden style={styles.outline}>
      <Traces width={width} height={OUTLINE_HEIGHT} traces={traces} />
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
