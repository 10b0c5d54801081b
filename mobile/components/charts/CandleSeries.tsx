import type { Candle } from '@echoes/core';
import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';
import type { Palette } from '@/constants/palette';
import { usePalette } from '@/hooks/usePalette';
import {
  candlePaths,
  emptyColumns,
  VOLUME_OPACITY,
  volumePaths,
  writeCandles,
  type CandlePaths,
} from './candlePaths';
import type { PriceScale } from './scale';

/** Path units to the point: as fine as the sharpest screens. */
const DENSITY = 3;

interface CandleSeriesProps {
  candles: readonly Candle[];
  /** Candle `i` is centred on `origin + (i + 0.5) * barSpacing`. */
  origin: number;
  barSpacing: number;
  scale: PriceScale;
  /** The heights between which volume is drawn, if it is. */
  volume?: { top: number; bottom: number };
  opacity?: number;
  /** In place of the theme's. */
  palette?: Palette;
}

/** Candles that stand still, for use inside an `Svg`. */
export function CandleSeries(props: CandleSeriesProps): ReactElement {
  const themed = usePalette();
  const { candles, origin, barSpacing, scale, volume, opacity = 1, palette = themed } = props;
  const columns = writeCandles(emptyColumns(candles.length), candles);
  const row = { from: 0, to: candles.length - 1, origin, barSpacing, density: DENSITY };
  const peak = Math.max(...candles.map(({ v }) => v ?? 0));
  const filled = ({ rising, falling }: CandlePaths, fillOpacity: number): ReactElement => (
    <>
      <Path d={rising} fill={palette.risingCandle} fillOpacity={fillOpacity} />
      <Path d={falling} fill={palette.fallingCandle} fillOpacity={fillOpacity} />
    </>
  );
  const bars =
    volume && volumePaths(columns, row, { floor: volume.bottom, height: volume.bottom - volume.top, peak });
  return (
    <G transform={`scale(${1 / DENSITY})`}>
      {bars && filled(bars, VOLUME_OPACITY * opacity)}
      {filled(candlePaths(columns, row, scale), opacity)}
    </G>
  );
}
