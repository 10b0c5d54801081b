import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { clamp, useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';
import { CrosshairLine } from '@/components/charts/Crosshair';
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

export const useTagStyle = themedStyles((palette) => ({
  paddingHorizontal: SPACE.xs,
  borderRadius: RADIUS.small / 2,
  backgroundColor: palette.mainText,
}));

export function CrosshairLayer(props: PlotProps): ReactElement {
  const { chart, crosshairPoint, timeframe, width, height, lineHeight } = props;
  const { columns } = chart;
  const styles = useStyles();
  const tag = useTagStyle();
  const tagWidth = lineHeight * (isIntraday(timeframe) ? 8.2 : 5.8);
  const shown = useAnimatedStyle(() => ({ opacity: crosshairPoint.get() ? 1 : 0 }));
  const x = useDerivedValue(() => crosshairPoint.get()?.x ?? null);
  const horizontal = useAnimatedStyle(() => ({
    transform: [{ translateY: (crosshairPoint.get()?.y ?? 0) - lineHeight / 2 }],
  }));
  // Centred on the line where it fits. On the right, it may run a little way under the price axis.
  const dated = useAnimatedStyle(() => ({
    transform: [{ translateX: clamp((x.get() ?? 0) - tagWidth / 2, 0, width - 0.7 * tagWidth) }],
  }));
  return (
    <Animated.View style={[styles.layer, shown]} aria-hidden>
      <View style={{ height }}>
        <CrosshairLine x={x} />
      </View>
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
    horizontal: { ...moving, left: 0, right: SPACE.xs, flexDirection: 'row', alignItems: 'center' },
    rule: { flex: 1, height: 1, backgroundColor: palette.mutedText },
    date: { ...moving, alignItems: 'center' },
  });
});
