import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';
import { priceToY } from '@/components/charts/scale';
import { Label } from '@/components/ui/Label';
import { SPACE } from '@/constants/tokens';
import { formatDecimal, formatPrice } from '@/lib/format';
import { AxisLabels } from './AxisLabels';
import { TAG_TEXT, useTagStyle } from './Crosshair';
import { Contained, type LabelText } from './LiveLabel';
import type { PlotProps } from './plotLayout';

const priceText = (price: number, decimals: number): LabelText => ({
  text: formatDecimal(price, decimals),
  tone: 'mutedText',
});

/** Round prices down the right side, and the last price while its candle is in view. */
export function PriceAxis(props: PlotProps & { lastClose: number }): ReactElement {
  const { layout, crosshairPoint, ticks, lastClose, lineHeight } = props;
  const marks = useDerivedValue(() => {
    const { scale, lastPriceY } = layout.get();
    const { prices, decimals } = ticks.get();
    if (!scale) return [];
    return prices
      .map((value) => ({ value, form: decimals, at: Math.round(priceToY(scale, value)) }))
      .filter(({ at }) =>
        [lastPriceY, crosshairPoint.get()?.y].every((y) => Math.abs(at - (y ?? Infinity)) > lineHeight),
      );
  });
  const tagPlace = useAnimatedStyle(() => {
    const y = layout.get().lastPriceY;
    return y === null || Math.abs(y - (crosshairPoint.get()?.y ?? Infinity)) <= lineHeight
      ? { opacity: 0 }
      : { opacity: 1, transform: [{ translateY: Math.round(y - lineHeight / 2) }] };
  });
  return (
    <Contained style={styles.axis} aria-hidden>
      <AxisLabels marks={marks} format={priceText} along="y" size={lineHeight} />
      <Animated.View style={[useTagStyle(), styles.tag, tagPlace]}>
        <Label {...TAG_TEXT}>{formatPrice(lastClose)}</Label>
      </Animated.View>
    </Contained>
  );
}

const styles = StyleSheet.create({
  axis: { pointerEvents: 'none' },
  tag: { position: 'absolute', right: SPACE.xs },
});
