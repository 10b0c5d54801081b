import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';
import { priceToY, type PriceTicks } from '@/components/charts/scale';
import { Label } from '@/components/ui/Label';
import { SPACE } from '@/constants/tokens';
import { formatNumber, formatPrice } from '@/lib/format';
import { AxisTag } from './AxisTag';
import { DESKTOP_STYLES } from './desktop';
import type { Scene } from './scene';
import type { Chart } from './useChart';
import { useMirror } from './useMirror';

interface AxisProps {
  scene: DerivedValue<Scene>;
  newest: number;
  lastClose: number;
  lineHeight: number;
}

const PriceMark = memo(function PriceMark({
  scene,
  newest,
  lastClose,
  lineHeight,
  price,
  decimals,
}: AxisProps & { price: number; decimals: number }): ReactElement {
  const place = useAnimatedStyle(() => {
    const { scale, to } = scene.get();
    if (!scale || price < scale.low || price > scale.high) return { opacity: 0 };
    const y = priceToY(scale, price);
    const underTag = to === newest && Math.abs(y - priceToY(scale, lastClose)) < lineHeight + SPACE.hair;
    return { opacity: underTag ? 0 : 1, transform: [{ translateY: Math.round(y - lineHeight / 2) }] };
  });
  return (
    <Animated.View style={[styles.mark, place]}>
      <Label variant="caption" tone="softInk" figures numberOfLines={1}>
        {formatNumber(price, decimals)}
      </Label>
    </Animated.View>
  );
});

function PriceMarks({ ticks, ...axis }: AxisProps & { ticks: DerivedValue<PriceTicks> }): ReactElement[] {
  const shown = useMirror(() => {
    'worklet';
    return ticks.get();
  });
  return (shown?.prices ?? []).map((price) => (
    <PriceMark key={price} {...axis} price={price} decimals={shown!.decimals} />
  ));
}

interface PriceAxisProps extends Omit<AxisProps, 'newest'> {
  chart: Chart;
  ticks: DerivedValue<PriceTicks>;
}

/** Round prices down the right side, and the last price while its candle is in view. */
export function PriceAxis({ chart, ticks, scene, lastClose, lineHeight }: PriceAxisProps): ReactElement {
  const newest = chart.count - 1;
  const tagPlace = useAnimatedStyle(() => {
    const { scale, to } = scene.get();
    if (!scale || to !== newest) return { opacity: 0 };
    return {
      opacity: 1,
      transform: [{ translateY: Math.round(priceToY(scale, lastClose) - lineHeight / 2) }],
    };
  });
  return (
    <View style={styles.axis} aria-hidden>
      <PriceMarks ticks={ticks} scene={scene} newest={newest} lastClose={lastClose} lineHeight={lineHeight} />
      <Animated.View style={[styles.tag, tagPlace]}>
        <AxisTag text={formatPrice(lastClose)} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  axis: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  mark: { position: 'absolute', right: SPACE.sm, ...DESKTOP_STYLES.moving },
  tag: { position: 'absolute', right: SPACE.xs, ...DESKTOP_STYLES.moving },
});
