import type { Timeframe } from '@echoes/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';
import { SPACE } from '@/constants/tokens';
import { themedStyles } from '@/hooks/usePalette';
import { formatCandleDate, formatPrice } from '@/lib/format';
import { dateTagLeft, dateTagWidth, TAG_TEXT, useTagStyle } from './axisTag';
import { BROWSER_STYLES } from './browser';
import { LiveLabel } from './live/LiveLabel';
import type { Sighting } from './scene';
import type { Chart } from './useChart';

interface CrosshairProps {
  chart: Chart;
  sighting: DerivedValue<Sighting | null>;
  timeframe: Timeframe;
  width: number;
  height: number;
  lineHeight: number;
}

export function Crosshair({
  chart: { columns },
  sighting,
  timeframe,
  width,
  height,
  lineHeight,
}: CrosshairProps): ReactElement {
  const styles = useStyles();
  const tag = useTagStyle();
  const tagWidth = dateTagWidth(timeframe, lineHeight);
  const shown = useAnimatedStyle(() => ({ opacity: sighting.get() ? 1 : 0 }));
  const upright = useAnimatedStyle(() => ({ transform: [{ translateX: sighting.get()?.x ?? 0 }] }));
  const level = useAnimatedStyle(() => ({
    transform: [{ translateY: (sighting.get()?.y ?? 0) - lineHeight / 2 }],
  }));
  const dated = useAnimatedStyle(() => ({
    transform: [{ translateX: dateTagLeft(sighting.get()?.x ?? 0, tagWidth, width) }],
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
            return sighting.get()?.price ?? NaN;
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
            return columns.get().t[sighting.get()?.index ?? -1] ?? NaN;
          }}
        />
      </Animated.View>
    </Animated.View>
  );
}

const useStyles = themedStyles((palette) => {
  const moving = { position: 'absolute' } as const;
  return StyleSheet.create({
    layer: { ...StyleSheet.absoluteFill, pointerEvents: 'none', ...BROWSER_STYLES.sealed },
    upright: { ...moving, width: 1, backgroundColor: palette.mutedText },
    level: { ...moving, left: 0, right: SPACE.xs, flexDirection: 'row', alignItems: 'center' },
    rule: { flex: 1, height: 1, backgroundColor: palette.mutedText },
    date: { ...moving, alignItems: 'center' },
  });
});
