import type { Match } from '@echoes/core';
import { useDeferredValue, type ReactElement } from 'react';
import { View } from 'react-native';
import { lineThrough, pointsOf } from '@/components/charts/lines';
import { fitPrices } from '@/components/charts/scale';
import { SvgPaths, type SvgPath } from '@/components/charts/SvgPaths';
import { usePalette } from '@/hooks/usePalette';
import { fitOnto, windowCloses } from './paths';

const HEIGHT = 40;
const INSET = 2;

interface MatchThumbnailProps {
  match: Pick<Match, 'path' | 'length'>;
  shape: readonly number[];
  width: number;
}

/** A match at its own scale, with the user's shape fitted under it and what followed it dashed. */
export function MatchThumbnail({ match, shape, width }: MatchThumbnailProps): ReactElement {
  const palette = usePalette();
  // The picture follows its row's text by a frame, so that the list shows sooner.
  const drawn = useDeferredValue(true, false);
  if (!drawn) return <View style={{ width, height: HEIGHT }} />;
  const { path, length } = match;
  const closes = windowCloses(match);
  const fitted = fitOnto(shape, closes);
  const scale = fitPrices(Math.min(...path, ...fitted), Math.max(...path, ...fitted), INSET, HEIGHT - INSET);
  const right = width - INSET;
  const end = INSET + ((right - INSET) * (length - 1)) / (path.length - 1);
  const line = (values: number[], from: number, to: number): string =>
    lineThrough(pointsOf({ values, from, to }, scale));
  const echo = { stroke: palette.echo, strokeWidth: 1.4 };
  const paths: SvgPath[] = [
    { d: line(fitted, INSET, end), stroke: palette.ownLine, strokeOpacity: 0.45, strokeWidth: 3.5 },
    { d: line(closes, INSET, end), ...echo },
  ];
  if (path.length > length)
    paths.push({ d: line(path.slice(length - 1), end, right), ...echo, strokeDasharray: '2.5 1.5' });
  return <SvgPaths width={width} height={HEIGHT} paths={paths} />;
}
