import type { ReactElement } from 'react';
import { PixelRatio, StyleSheet } from 'react-native';
import Animated, { useAnimatedProps, useDerivedValue } from 'react-native-reanimated';
import Svg, { G, Path } from 'react-native-svg';
import { candlePaths, volumePaths } from '@/components/charts/candlePaths';
import { priceToY } from '@/components/charts/scale';
import type { SvgPath } from '@/components/charts/SvgPaths';
import { usePalette } from '@/hooks/usePalette';
import type { PlotProps } from './plotLayout';

const NOTHING = { rising: '', falling: '' };
const VOLUME_OPACITY = 0.35;

interface LivePathProps<Part extends string> extends Omit<SvgPath, 'd'> {
  paths: { get(): Record<Part, string> };
  part: Part;
}

const AnimatedSvgPath = Animated.createAnimatedComponent(Path);

function LivePath<Part extends string>({ paths, part, ...paint }: LivePathProps<Part>): ReactElement {
  const animatedProps = useAnimatedProps(() => ({ d: paths.get()[part] }));
  return <AnimatedSvgPath {...paint} animatedProps={animatedProps} />;
}

/** Six paths, whatever the zoom or the length of history, in whole device pixels so that they stay sharp. */
export function CandleLayer(props: PlotProps): ReactElement {
  const { chart, layout, ticks, width, height } = props;
  const { columns } = chart;
  const palette = usePalette();
  const density = PixelRatio.get();
  const candles = useDerivedValue(() => {
    const now = layout.get();
    return now.scale ? candlePaths(columns.get(), { ...now, density }, now.scale) : NOTHING;
  });
  const volumes = useDerivedValue(() =>
    volumePaths(columns.get(), { ...layout.get(), density }, layout.get().volume),
  );
  const hairline = Math.round(density);
  const rules = useDerivedValue(() => {
    const { scale, lastPriceY } = layout.get();
    const across = (y: number): string =>
      `M0 ${Math.round(y * density) + (hairline % 2) / 2}h${Math.ceil(width * density)}`;
    return {
      grid: scale
        ? ticks
            .get()
            .prices.map((price) => across(priceToY(scale, price)))
            .join('')
        : '',
      lastPrice: lastPriceY === null ? '' : across(lastPriceY),
    };
  });
  return (
    <Svg width={width} height={height} style={StyleSheet.absoluteFill} pointerEvents="none" aria-hidden>
      <G transform={`scale(${1 / density})`}>
        <LivePath paths={rules} part="grid" stroke={palette.hairline} strokeWidth={hairline} />
        <LivePath paths={volumes} part="rising" fill={palette.risingCandle} fillOpacity={VOLUME_OPACITY} />
        <LivePath paths={volumes} part="falling" fill={palette.fallingCandle} fillOpacity={VOLUME_OPACITY} />
        <LivePath
          paths={rules}
          part="lastPrice"
          stroke={palette.mutedText}
          strokeWidth={hairline}
          strokeDasharray={`${hairline} ${3 * hairline}`}
        />
        <LivePath paths={candles} part="rising" fill={palette.risingCandle} />
        <LivePath paths={candles} part="falling" fill={palette.fallingCandle} />
      </G>
    </Svg>
  );
}
