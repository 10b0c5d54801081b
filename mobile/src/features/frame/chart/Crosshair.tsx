import type { Timeframe } from '@echoes/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, type DerivedValue } from 'react-native-reanimated';
import { yToPrice } from '@/components/charts/scale';
import { SPACE } from '@/constants/tokens';
import { themedStyles } from '@/hooks/usePalette';
import { formatCandleDate, formatPrice, isIntraday } from '@/lib/format';
import { TAG_TEXT, useTagStyle } from './axisTag';
import { DESKTOP_STYLES } from './desktop';
import { within } from './geometry';
import { LiveLabel } from './live/LiveLabel';
import { candleAt, type Scene } from './scene';
import type { Chart } from './useChart';

interface CrosshairProps {
  chart: Chart;
  scene: DerivedValue<Scene>;
  timeframe: Timeframe;
  width: number;
  height: number;
  lineHeight: number;
}

/** Snaps to the candle under the pointer, and reads the price at its height. */
export function Crosshair({
  chart: { crosshair, columns },
  scene,
  timeframe,
  width,
  height,
  lineHeight,
}: CrosshairProps): ReactElement {
  const styles = useStyles();
  const tag = useTagStyle();
  const tagWidth = lineHeight * (isIntraday(timeframe) ? 8.5 : 6);
  const mark = useDerivedValue(() => {
    const pointer = crosshair.get();
    const now = scene.get();
    if (!pointer || !now.scale) return null;
    const index = candleAt(now, pointer.x);
    const y = Math.round(within(pointer.y, now.scale.top, now.scale.bottom));
    const x = Math.floor(now.origin + (index + 0.5) * now.pitch);
    return { x, y, t: columns.get().t[index], price: yToPrice(now.scale, y) };
  });
  const shown = useAnimatedStyle(() => ({ opacity: mark.get() ? 1 : 0 }));
  const upright = useAnimatedStyle(() => ({ transform: [{ translateX: mark.get()?.x ?? 0 }] }));
  const level = useAnimatedStyle(() => ({
    transform: [{ translateY: (mark.get()?.y ?? 0) - lineHeight / 2 }],
  }));
  const dated = useAnimatedStyle(() => ({
    transform: [{ translateX: within((mark.get()?.x ?? 0) - tagWidth / 2, 0, width - tagWidth / 2) }],
  }));
  return (
    <Animated.View style={[styles.layer, shown]} aria-hidden>
      <Animated.View style={[styles.upright, { height }, upright]} />
      <Animated.View style={[styles.level, { height: lineHeight }, level]}>
        <View style={styles.rule} />
        <LiveLabel
          {...TAG_TEXT}
          style={tag}
          word={(price) => ({ text: price > 0 ? formatPrice(price) : '' })}
          read={() => {
            'worklet';
            return mark.get()?.price ?? NaN;
          }}
        />
      </Animated.View>
      <Animated.View style={[styles.date, { top: height + SPACE.xs, width: tagWidth }, dated]}>
        <LiveLabel
          {...TAG_TEXT}
          style={tag}
          word={(t) => ({ text: Number.isNaN(t) ? '' : formatCandleDate(t, timeframe) })}
          read={() => {
            'worklet';
            return mark.get()?.t ?? NaN;
          }}
        />
      </Animated.View>
    </Animated.View>
  );
}

const useStyles = themedStyles((palette) => {
  const moving = { position: 'absolute' } as const;
  return StyleSheet.create({
    layer: { ...StyleSheet.absoluteFill, pointerEvents: 'none', ...DESKTOP_STYLES.sealed },
    upright: { ...moving, width: 1, backgroundColor: palette.softInk },
    level: { ...moving, left: 0, right: SPACE.xs, flexDirection: 'row', alignItems: 'center' },
    rule: { flex: 1, height: 1, backgroundColor: palette.softInk },
    date: { ...moving, alignItems: 'center' },
  });
});
