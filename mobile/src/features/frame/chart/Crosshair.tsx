import type { Timeframe } from '@echoes/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { clamp, useAnimatedStyle } from 'react-native-reanimated';
import type { LabelProps } from '@/components/ui/Label';
import { RADIUS, SPACE } from '@/constants/tokens';
import { themedStyles } from '@/hooks/usePalette';
import { formatCandleDate, formatPrice, isIntraday } from '@/lib/format';
import { BROWSER_STYLES } from './browser';
import { LiveLabel } from './LiveLabel';
import type { PlotProps } from './plotLayout';

/** A tag is a price or date that stands out on its axis. */
export const TAG_TEXT: LabelProps = {
  variant: 'caption',
  tone: 'page',
  strong: true,
  figures: true,
  numberOfLines: 1,
};

export function dateTagWidth(timeframe: Timeframe, lineHeight: number): number {
  return lineHeight * (isIntraday(timeframe) ? 8.2 : 5.8);
}

/** Centred on `x` where it fits. On the right, it may run a little way under the price axis. */
export function dateTagLeft(x: number, tagWidth: number, plotWidth: number): number {
  'worklet';
  return clamp(x - tagWidth / 2, 0, plotWidth - 0.7 * tagWidth);
}

export const useTagStyle = themedStyles((palette) => ({
  paddingHorizontal: SPACE.xs,
  borderRadius: RADIUS.small / 2,
  backgroundColor: palette.mainText,
}));

export function Crosshair(props: PlotProps): ReactElement {
  const { chart, crosshairPoint, timeframe, width, height, lineHeight } = props;
  const { columns } = chart;
  const styles = useStyles();
  const tag = useTagStyle();
  const tagWidth = dateTagWidth(timeframe, lineHeight);
  const shown = useAnimatedStyle(() => ({ opacity: crosshairPoint.get() ? 1 : 0 }));
  const vertical = useAnimatedStyle(() => ({ transform: [{ translateX: crosshairPoint.get()?.x ?? 0 }] }));
  const horizontal = useAnimatedStyle(() => ({
    transform: [{ translateY: (crosshairPoint.get()?.y ?? 0) - lineHeight / 2 }],
  }));
  const dated = useAnimatedStyle(() => ({
    transform: [{ translateX: dateTagLeft(crosshairPoint.get()?.x ?? 0, tagWidth, width) }],
  }));
  return (
    <Animated.View style={[styles.layer, shown]} aria-hidden>
      <Animated.View style={[styles.vertical, { height }, vertical]} />
      <Animated.View style={[styles.horizontal, { height: lineHeight }, horizontal]}>
        <View style={styles.rule} />
        <LiveLabel
          {...TAG_TEXT}
          style={tag}
          format={(price) => ({ text: price > 0 ? formatPrice(price) : '' })}
          read={() => {
            'worklet';
            return crosshairPoint.get()?.price ?? NaN;
          }}
        />
      </Animated.View>
      <Animated.View style={[styles.date, { top: height + SPACE.xs, width: tagWidth }, dated]}>
        <LiveLabel
          {...TAG_TEXT}
          style={tag}
          format={(t) => ({ text: Number.isNaN(t) ? '' : formatCandleDate(t, timeframe) })}
          read={() => {
            'worklet';
            return columns.get().t[crosshairPoint.get()?.index ?? -1] ?? NaN;
          }}
        />
      </Animated.View>
    </Animated.View>
  );
}

const useStyles = themedStyles((palette) => {
  const moving = { position: 'absolute' } as const;
  return StyleSheet.create({
    layer: { ...StyleSheet.absoluteFill, pointerEvents: 'none', ...BROWSER_STYLES.contained },
    vertical: { ...moving, width: 1, backgroundColor: palette.mutedText },
    horizontal: { ...moving, left: 0, right: SPACE.xs, flexDirection: 'row', alignItems: 'center' },
    rule: { flex: 1, height: 1, backgroundColor: palette.mutedText },
    date: { ...moving, alignItems: 'center' },
  });
});
