import type { Match } from '@echoes/core';
import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { fitPrices } from '@/components/charts/scale';
import { usePalette } from '@/hooks/usePalette';
import { lineThrough, pointsOf } from './lines';
import { fitOnto, windowCloses } from './paths';

const HEIGHT = 40;
const INSET = 2;

interface SparklineProps {
  match: Pick<Match, 'path' | 'length'>;
  shape: readonly number[];
  width: number;
}

/** A match at its own scale, with the user's shape fitted under it and what followed it dashed. */
export function Sparkline({ match, shape, width }: SparklineProps): ReactElement {
  const palette = usePalette();
  const { path, length } = match;
  const closes = windowCloses(match);
  const fitted = fitOnto(shape, closes);
  const scale = fitPrices(Math.min(...path, ...fitted), Math.max(...path, ...fitted), INSET, HEIGHT - INSET);
  const right = width - INSET;
  const end = INSET + ((right - INSET) * (length - 1)) / (path.length - 1);
  const line = (values: number[], from: number, to: number): string =>
    lineThrough(pointsOf({ values, from, to }, scale));
  return (
    <Svg width={width} height={HEIGHT} fill="none" strokeWidth={1.4} strokeLinejoin="round" aria-hidden>
      <Path d={line(fitted, INSET, end)} stroke={palette.accent} strokeOpacity={0.6} strokeWidth={3.5} />
      <Path d={line(closes, INSET, end)} stroke={palette.echo} />
      {path.length > length && (
        <Path d={line(path.slice(length - 1), end, right)} stroke={palette.echo} strokeDasharray="2.5 1.5" />
      )}
    </Svg>
  );
}
