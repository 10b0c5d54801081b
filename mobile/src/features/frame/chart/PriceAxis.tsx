import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';
import { priceTicks, priceToY } from '@/components/charts/scale';
import { SvgPaths } from '@/components/charts/SvgPaths';
import { Label } from '@/components/ui/Label';
import { SPACE } from '@/constants/tokens';
import { themedStyles, usePalette } from '@/hooks/usePalette';
import { formatDecimal, formatPrice } from '@/lib/format';
import { AxisLabels, MOST_AXIS_GAPS } from './AxisLabels';
import { TAG_TEXT, useTagStyle } from './CrosshairLayer';
import { Contained } from './LiveLabel';
import type { PlotProps } from './plotLayout';

/** Round prices down the right side with their grid lines, and the last price while its candle is in view. */
export function PriceAxis({
  layout,
  width,
  height,
  lineHeight,
  lastClose,
}: PlotProps & { lastClose: number }): ReactElement {
  const styles = useStyles();
  const marks = useDerivedValue(() => {
    const { scale, lastPriceY } = layout.get();
    if (!scale) return [];
    const { prices, decimals } = priceTicks(
      scale,
      Math.max(1.5 * lineHeight, (scale.bottom - scale.top) / MOST_AXIS_GAPS),
    );
    return prices
      .map((value) => ({ value, form: decimals, at: Math.round(priceToY(scale, value)) }))
      .filter(({ at }) => Math.abs(at - (lastPriceY ?? Infinity)) > lineHeight);
  });
  const lastPricePlace = useAnimatedStyle(() => {
    const y = layout.get().lastPriceY;
    return y === null ? { opacity: 0 } : { opacity: 1, transform: [{ translateY: Math.round(y) }] };
  });
  const row = [styles.row, { top: -lineHeight / 2, height: lineHeight }];
  const dotted = { d: `M0 0.5h${width}`, stroke: usePalette().mutedText, strokeDasharray: '1 3' };
  return (
    <Contained style={[styles.axis, { height }]} aria-hidden>
      <AxisLabels
        marks={marks}
        along="y"
        style={row}
        renderTick={(price, decimals) => (
          <>
            <View style={[styles.gridLine, { width }]} />
            <Label variant="caption" tone="mutedText" figures style={styles.price}>
              {formatDecimal(price, decimals)}
            </Label>
          </>
        )}
      />
      <Animated.View style={[row, lastPricePlace]}>
        <SvgPaths width={width} height={1} paths={[dotted]} />
        <Label {...TAG_TEXT} style={[useTagStyle(), styles.tag]}>
          {formatPrice(lastClose)}
        </Label>
      </Animated.View>
    </Contained>
  );
}

const useStyles = themedStyles((palette) =>
  StyleSheet.create({
    axis: { pointerEvents: 'none' },
    row: { position: 'absolute', left: 0, right: 0, justifyContent: 'center' },
    gridLine: { height: 1, backgroundColor: palette.hairline },
    price: { position: 'absolute', right: SPACE.sm },
    tag: { position: 'absolute', right: SPACE.xs },
  }),
);
