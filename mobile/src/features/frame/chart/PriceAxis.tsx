import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, type DerivedValue } from 'react-native-reanimated';
import { priceToY, type PriceTicks } from '@/components/charts/scale';
import { Label } from '@/components/ui/Label';
import { SPACE } from '@/constants/tokens';
import { formatDecimal, formatPrice } from '@/lib/format';
import { TAG_TEXT, useTagStyle } from './axisTag';
import { AxisLabels } from './live/AxisLabels';
import type { Wording } from './live/props';
import { Sealed } from './live/Sealed';
import type { Scene, Sighting } from './scene';

const wordPrice = (price: number, decimals: number): Wording => ({
  text: formatDecimal(price, decimals),
  tone: 'mutedText',
});

interface PriceAxisProps {
  scene: DerivedValue<Scene>;
  sighting: DerivedValue<Sighting | null>;
  ticks: DerivedValue<PriceTicks>;
  lastClose: number;
  lineHeight: number;
}

/** Round prices down the right side, and the last price while its candle is in view. */
export function PriceAxis({ scene, sighting, ticks, lastClose, lineHeight }: PriceAxisProps): ReactElement {
  const marks = useDerivedValue(() => {
    const { scale, lastPriceY } = scene.get();
    const { prices, decimals } = ticks.get();
    if (!scale) return [];
    return prices
      .map((value) => ({ value, form: decimals, at: Math.round(priceToY(scale, value)) }))
      .filter(({ at }) =>
        [lastPriceY, sighting.get()?.y].every((y) => Math.abs(at - (y ?? Infinity)) > lineHeight),
      );
  });
  const tagPlace = useAnimatedStyle(() => {
    const y = scene.get().lastPriceY;
    return y === null || Math.abs(y - (sighting.get()?.y ?? Infinity)) <= lineHeight
      ? { opacity: 0 }
      : { opacity: 1, transform: [{ translateY: Math.round(y - lineHeight / 2) }] };
  });
  return (
    <Sealed style={styles.axis} aria-hidden>
      <AxisLabels marks={marks} word={wordPrice} along="y" size={lineHeight} />
      <Animated.View style={[useTagStyle(), styles.tag, tagPlace]}>
        <Label {...TAG_TEXT}>{formatPrice(lastClose)}</Label>
      </Animated.View>
    </Sealed>
  );
}

const styles = StyleSheet.create({
  axis: { pointerEvents: 'none' },
  tag: { position: 'absolute', right: SPACE.xs },
});
