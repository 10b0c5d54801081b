import type { Timeframe } from '@echoes/core';
import { memo, useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';
import { Label } from '@/components/ui/Label';
import { SPACE } from '@/constants/tokens';
import { dateTicks, type DateTick } from './dateTicks';
import { DESKTOP_STYLES } from './desktop';
import type { Scene } from './scene';
import { useMirror } from './useMirror';

interface AxisProps {
  scene: DerivedValue<Scene>;
  width: number;
  labelWidth: number;
}

const DateMark = memo(function DateMark({
  scene,
  width,
  labelWidth,
  index,
  label,
  major,
}: AxisProps & DateTick): ReactElement {
  const place = useAnimatedStyle(() => {
    const { origin, pitch } = scene.get();
    const x = Math.round(origin + (index + 0.5) * pitch);
    if (x < labelWidth / 3 || x > width) return { opacity: 0 };
    return { opacity: 1, transform: [{ translateX: x - labelWidth / 2 }] };
  });
  return (
    <Animated.View style={[styles.mark, { width: labelWidth }, place]}>
      <Label variant="caption" tone={major ? 'ink' : 'softInk'} figures numberOfLines={1}>
        {label}
      </Label>
    </Animated.View>
  );
});

/** Labels are chosen for a stretch wider than the view, so that a pan seldom needs new ones. */
export function DateAxis({
  times,
  timeframe,
  ...axis
}: AxisProps & { times: Float64Array; timeframe: Timeframe }): ReactElement[] {
  const { scene, labelWidth } = axis;
  const stretch = useMirror(() => {
    'worklet';
    const { from, to, pitch } = scene.get();
    const gap = Math.ceil(1.2 ** Math.ceil(Math.log(labelWidth / pitch) / Math.log(1.2)));
    const block = Math.floor(from / (2 * gap));
    const across = Math.ceil((to - from + 1) / (2 * gap));
    return { from: (block - 1) * 2 * gap, to: (block + across + 2) * 2 * gap, gap };
  });
  const ticks = useMemo(() => {
    if (!stretch) return [];
    // Ticks crowd each other out, so those at the stretch's ends are chosen with their neighbours in sight.
    const { from, to, gap } = stretch;
    return dateTicks(times, { from: from - 4 * gap, to: to + 4 * gap, gap }, timeframe).filter(
      ({ index }) => index >= from && index <= to,
    );
  }, [times, stretch, timeframe]);
  return ticks.map((tick) => <DateMark key={tick.index} {...axis} {...tick} />);
}

const styles = StyleSheet.create({
  mark: { position: 'absolute', top: SPACE.xs, alignItems: 'center', ...DESKTOP_STYLES.moving },
});
