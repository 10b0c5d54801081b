import type { MoveRange } from '@echoes/core';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { areaBetween, lineThrough, pointsOf, type Point } from '@/components/charts/lines';
import { fitPrices, priceToY } from '@/components/charts/scale';
import { SvgPaths, type SvgPath } from '@/components/charts/SvgPaths';
import type { Palette } from '@/constants/palette';
import { usePalette } from '@/hooks/usePalette';
import { useTextScale } from '@/hooks/useTextScale';

const INSET = 2;
const WIDTH = { min: 72, max: 200 };
/** What the rest of its line in a panel takes. */
const [MARGINS, TEXT_WIDTH] = [80, 200];
const BANDS = [
  ['p10', 'p90'],
  ['p25', 'p75'],
] as const;

/** The band that holds 8 in 10 moves, and over it the middle half, which is therefore twice as deep in colour. */
export function bandTraces(
  steps: readonly MoveRange[],
  pointAt: (step: number, movePct: number) => Point,
  palette: Palette,
): SvgPath[] {
  const edge = (name: keyof MoveRange): Point[] => steps.map((range, step) => pointAt(step, range[name]));
  if (steps.length === 0) return [];
  return BANDS.map(([low, high]) => ({ d: areaBetween(edge(high), edge(low)), fill: palette.echoTint }));
}

interface RangeSparklineProps {
  closes: readonly number[];
  /** The range at even steps from the last close to the horizon's end. */
  steps: readonly MoveRange[];
  horizon: number;
  height: number;
}

/** A window's closes, and after them the range of what followed its echoes. It gives way to large text. */
export function RangeSparkline({ closes, steps, horizon, height }: RangeSparklineProps): ReactElement | null {
  const palette = usePalette();
  const room = useWindowDimensions().width - MARGINS - TEXT_WIDTH * useTextScale();
  if (room <= 0) return null;
  const width = Math.max(WIDTH.min, Math.min(WIDTH.max, room));
  const priceAfter = (movePct: number): number => closes[closes.length - 1] * (1 + movePct / 100);
  const [low, high] = [Math.min(...closes), Math.max(...closes)];
  const reach = steps.flatMap(({ p10, p90 }) => [p10, p90].map(priceAfter));
  // A band that runs far is cut off, so that the closes keep a third of the height.
  const scale = fitPrices(
    Math.max(Math.min(low, ...reach), low - (high - low)),
    Math.min(Math.max(high, ...reach), high + (high - low)),
    INSET,
    height - INSET,
  );
  const end = INSET + ((width - INSET) * (closes.length - 1)) / (closes.length - 1 + horizon);
  const pointAt = (step: number, movePct: number): Point => [
    end + ((width - end) * step) / (steps.length - 1),
    priceToY(scale, priceAfter(movePct)),
  ];
  const line = lineThrough(pointsOf({ values: closes, from: INSET, to: end }, scale));
  const paths = [
    ...bandTraces(steps, pointAt, palette),
    { d: line, stroke: palette.ownLine, strokeWidth: 1.6 },
  ];
  return <SvgPaths width={width} height={height} paths={paths} />;
}
