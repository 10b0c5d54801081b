import type { ReactElement } from 'react';
import { PixelRatio, StyleSheet } from 'react-native';
import Animated, { useAnimatedProps, useDerivedValue, type DerivedValue } from 'react-native-reanimated';
import Svg, { G, Path, type PathProps } from 'react-native-svg';
import { candlePaths, volumePaths } from '@/components/charts/candlePaths';
import { priceToY, type PriceTicks } from '@/components/charts/scale';
import { usePalette } from '@/hooks/usePalette';
import type { Scene } from './scene';
import type { Chart } from './useChart';

const MovingPath = Animated.createAnimatedComponent(Path);
const NOTHING = { rising: '', falling: '' };
const VOLUME_OPACITY = 0.35;

interface DrawnProps<Name extends string> extends PathProps {
  paths: { get(): Record<Name, string> };
  part: Name;
}

function Drawn<Name extends string>({ paths, part, ...paint }: DrawnProps<Name>): ReactElement {
  const animatedProps = useAnimatedProps(() => ({ d: paths.get()[part] }));
  return <MovingPath {...paint} animatedProps={animatedProps} />;
}

interface CandleLayerProps {
  chart: Chart;
  scene: DerivedValue<Scene>;
  ticks: DerivedValue<PriceTicks>;
  width: number;
  height: number;
}

/** Six paths, whatever the zoom or the length of history, in whole device pixels so that they stay sharp. */
export function CandleLayer({
  chart: { columns },
  scene,
  ticks,
  width,
  height,
}: CandleLayerProps): ReactElement {
  const palette = usePalette();
  const density = PixelRatio.get();
  const candles = useDerivedValue(() => {
    const now = scene.get();
    return now.scale ? candlePaths(columns.get(), { ...now, density }, now.scale) : NOTHING;
  });
  const volumes = useDerivedValue(() =>
    volumePaths(columns.get(), { ...scene.get(), density }, scene.get().volume),
  );
  const rules = useDerivedValue(() => {
    const { scale } = scene.get();
    if (!scale) return { grid: '', lastPrice: '' };
    const { c } = columns.get();
    const across = (price: number): string =>
      price < scale.low || price > scale.high
        ? ''
        : `M0 ${Math.round(priceToY(scale, price) * density) + (Math.round(density) % 2) / 2}h${Math.ceil(width * density)}`;
    const newest = c.length - 1;
    return {
      grid: ticks.get().prices.map(across).join(''),
      lastPrice: scene.get().to === newest ? across(c[newest]) : '',
    };
  });
  const hairline = Math.round(density);
  return (
    <Svg width={width} height={height} style={StyleSheet.absoluteFill} pointerEvents="none" aria-hidden>
      <G transform={`scale(${1 / density})`}>
        <Drawn paths={rules} part="grid" stroke={palette.hairline} strokeWidth={hairline} />
        <Drawn paths={volumes} part="rising" fill={palette.risingCandle} fillOpacity={VOLUME_OPACITY} />
        <Drawn paths={volumes} part="falling" fill={palette.fallingCandle} fillOpacity={VOLUME_OPACITY} />
        <Drawn
          paths={rules}
          part="lastPrice"
          stroke={palette.softInk}
          strokeWidth={hairline}
          strokeDasharray={[hairline, 3 * hairline]}
        />
        <Drawn paths={candles} part="rising" fill={palette.risingCandle} />
        <Drawn paths={candles} part="falling" fill={palette.fallingCandle} />
      </G>
    </Svg>
  );
}
