import type { Match } from '@echoes/core';
import type { ReactElement } from 'react';
import { areaBetween, lineThrough, pointsOf, type Point } from '@/components/charts/lines';
import { fitPrices } from '@/components/charts/scale';
import { Traces } from '@/components/charts/Traces';
import { usePalette } from '@/hooks/usePalette';
import { fanOf, pricesFrom } from './paths';

const [WIDTH, HEIGHT, INSET] = [84, 52, 2];

/** The user's closes, and the band and median of what followed their top matches. */
export function ShapeWithFan({ closes, matches }: { closes: number[]; matches: Match[] }): ReactElement {
  const palette = usePalette();
  const fan = fanOf(matches);
  const [low, median, high] = [fan.p25, fan.median, fan.p75].map((moves) =>
    pricesFrom(closes[closes.length - 1], moves),
  );
  const scale = fitPrices(Math.min(...closes, ...low), Math.max(...closes, ...high), INSET, HEIGHT - INSET);
  const end = INSET + ((WIDTH - INSET) * (closes.length - 1)) / (closes.length + median.length - 2);
  const after = (values: number[]): Point[] => pointsOf({ values, from: end, to: WIDTH }, scale);
  const own = pointsOf({ values: closes, from: INSET, to: end }, scale);
  const traces = [
    { d: areaBetween(after(high), after(low)), fill: palette.echoTint },
    { d: lineThrough(after(median)), stroke: palette.mutedText, strokeDasharray: '2 2' },
    { d: lineThrough(own), stroke: palette.accentText, strokeWidth: 1.6 },
  ];
  return <Traces width={WIDTH} height={HEIGHT} traces={traces} />;
}
