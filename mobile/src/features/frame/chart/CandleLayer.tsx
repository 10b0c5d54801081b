import type { ReactElement } from 'react';
import { PixelRatio, StyleSheet } from 'react-native';
import Animated, {
  useAnimatedProps,
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
} from 'react-native-reanimated';
import Svg, { G, Path } from 'react-native-svg';
import { candlePaths, VOLUME_OPACITY, volumePaths, type CandlePaths } from '@/components/charts/candlePaths';
import { usePalette } from '@/hooks/usePalette';
import { BROWSER_STYLES } from './browser';
import { DRAWING_WIDTHS, nextDrawing, transformOf, type Drawing } from './drawing';
import type { PlotProps } from './plotLayout';

const AnimatedSvgPath = Animated.createAnimatedComponent(Path);

/** A drawing, its paths, and how many writes to the chart's columns they take in. */
interface Picture extends CandlePaths {
  drawing: Drawing;
  writes: number;
}

interface CandleLayerProps extends PlotProps {
  shows: 'prices' | 'volume';
}

/**
 * The candles or their volumes, in a pane `height` tall at the foot of the plot. Two paths, whatever the zoom,
 * in whole device pixels so that they are sharp at rest.
 */
export function CandleLayer({ chart, layout, shows, width, height }: CandleLayerProps): ReactElement {
  const { columns, writes, settled } = chart;
  const palette = usePalette();
  const density = PixelRatio.get();
  const view = useDerivedValue(() => {
    const { origin, barSpacing, scale, volumeScale } = layout.get();
    const own = shows === 'prices' ? scale : volumeScale;
    return own && { origin, barSpacing, scale: own };
  });
  const last = useSharedValue<Picture | null>(null);
  const picture = useDerivedValue(() => {
    const now = view.get();
    const before = last.get();
    if (!now) return before;
    const candles = columns.get();
    const pane =
      shows === 'prices'
        ? { width, height, lows: candles.l, highs: candles.h }
        : { width, height, highs: candles.v };
    const drawing = nextDrawing(before?.drawing ?? null, now, pane, settled.get());
    if (drawing === before?.drawing && writes.get() === before.writes) return before;
    const { origin, barSpacing, scale } = drawing;
    const from = Math.max(0, Math.floor(-origin / barSpacing));
    const to = Math.min(candles.c.length - 1, Math.floor((DRAWING_WIDTHS * width - origin) / barSpacing));
    const row = { from, to, origin, barSpacing, density };
    const paths =
      shows === 'prices'
        ? candlePaths(candles, row, scale)
        : volumePaths(candles, row, { floor: height, height, peak: scale.high });
    const next = { ...paths, drawing, writes: writes.get() };
    last.set(next);
    return next;
  });
  // Paths and transform come from one value, so they change in the same frame.
  const rising = useAnimatedProps(() => ({ d: picture.get()?.rising ?? '' }));
  const falling = useAnimatedProps(() => ({ d: picture.get()?.falling ?? '' }));
  const place = useAnimatedStyle(() => {
    const now = view.get();
    const drawn = picture.get();
    if (!now || !drawn) return { opacity: 0 };
    const { translateX, translateY, scaleX, scaleY } = transformOf(drawn.drawing, now);
    return {
      opacity: 1,
      transform: [
        { translateX: Math.round(translateX * density) / density },
        { translateY },
        { scaleX },
        { scaleY },
      ],
    };
  });
  const size = { width: DRAWING_WIDTHS * width, height };
  const fillOpacity = shows === 'prices' ? 1 : VOLUME_OPACITY;
  return (
    <Animated.View testID={`chart-${shows}`} style={[styles.layer, size, place]} aria-hidden>
      <Svg {...size}>
        <G transform={`scale(${1 / density})`} fillOpacity={fillOpacity}>
          <AnimatedSvgPath animatedProps={rising} fill={palette.risingCandle} />
          <AnimatedSvgPath animatedProps={falling} fill={palette.fallingCandle} />
        </G>
      </Svg>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    left: 0,
    bottom: 0,
    transformOrigin: 'left top',
    pointerEvents: 'none',
    ...BROWSER_STYLES.moving,
  },
});
