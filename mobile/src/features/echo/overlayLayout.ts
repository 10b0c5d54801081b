import { moveAtScale, rangeByStep, scaledMoves, TOP_MATCHES, type MoveRange } from '@echoes/core';
import { clamp } from 'react-native-reanimated';
import { pointsOf, type Point } from '@/components/charts/lines';
import { fitPrices, priceToY, type PriceScale } from '@/components/charts/scale';
import type { Findings } from '@/lib/findings';
import { formatSignedPct } from '@/lib/format';
import { horizonOf } from '@/src/features/matches';
import { TAG_HEIGHT, type EndTag } from './Axes';
import { echoValues, ownValues, realisedOf, valueAfter, type Realised } from './overlay';
import { axisLabels, candleX, DATE_AXIS, plotIn, type AxisLabel, type ChartBox, type Plot } from './plot';

/** The user's candles keep this share of the plot's height. A line that needs more runs off its edge. */
const LEAST_OWN_SHARE = 0.42;
/** A tag has room for six characters, so it gives no figure from here on. */
const LARGEST_TAGGED_PCT = 9999.5;

export type Echo = Findings['matches'][number];

export interface OverlayLayout {
  findings: Findings;
  /** The user's window's, or the echo's own under a drawn shape. */
  dates: { startT: number; endT: number };
  horizon: number;
  plot: Plot;
  scale: PriceScale;
  labels: AxisLabel[];
  own: number[];
  steps: MoveRange[];
  realised: Realised | null;
  /** Spreads values over the window. */
  within: (values: number[]) => Point[];
  /** Where a move lies, `step` candles after the window's last. */
  after: (step: number, movePct: number) => Point;
}

/** Gives each echo's layout. A framed window has one for them all, so that its candles stand still. */
export function overlayLayouts(findings: Findings, box: ChartBox): (match: Echo) => OverlayLayout {
  if (findings.subject.kind === 'shape') return (match) => layOutOverlay(findings, [match], box);
  const shared = layOutOverlay(findings, findings.matches.slice(0, TOP_MATCHES), box);
  return () => shared;
}

/** Makes room for `echoes`, which are all of one length. */
export function layOutOverlay(findings: Findings, echoes: Echo[], box: ChartBox): OverlayLayout {
  const { subject, matches } = findings;
  const [first] = echoes;
  const framed = subject.kind === 'window';
  const own = ownValues(subject, first);
  const steps = rangeByStep(matches);
  const realised = framed ? realisedOf(subject) : null;
  const reached = (moves: number[]): number[] => moves.map((move) => valueAfter(subject, move));

  const margin = box.fontSize * 0.75;
  const bottom = box.height - DATE_AXIS * box.fontSize;
  const [low, high] = widen(
    framed ? subject.candles.flatMap(({ h, l }) => [h, l]) : own,
    (bottom - 2 * margin) / (bottom * LEAST_OWN_SHARE),
    [
      echoes.flatMap((match) => echoValues(subject, match)),
      reached([...steps.flatMap(({ p10, p90 }) => [p10, p90]), ...(realised?.moves ?? [])]),
      reached(movesToShow(echoes)),
    ],
  );
  const scale = fitPrices(low, high, margin, bottom - margin);
  const labels = axisLabels(scale, box.fontSize, framed ? 'price' : 'percent');
  // Percentages get a fixed room, so that the echoes of a shape are all as wide.
  const plot = plotIn(box, first.path.length, ['+00.0%', ...(framed ? labels.map(({ text }) => text) : [])]);
  const last = first.length - 1;
  return {
    ...{ findings, plot, scale, labels, own, steps, realised },
    dates: framed ? subject.window : first,
    horizon: horizonOf(first),
    within: (values) => pointsOf({ values, from: candleX(plot, 0), to: candleX(plot, last) }, scale),
    after: (step, movePct) => [
      candleX(plot, last + step),
      // Renderers drop a path with a huge coordinate, and are slow to dash a very long one.
      clamp(priceToY(scale, valueAfter(subject, movePct)), -10 * bottom, 10 * bottom),
    ],
  };
}

/** All of the first echo's, and as far as any two go, so that one wild echo does not leave the plot half empty. */
function movesToShow(echoes: Echo[]): number[] {
  const paths = echoes.map(scaledMoves);
  const lows = paths.map((moves) => Math.min(...moves)).sort((a, b) => a - b);
  const highs = paths.map((moves) => Math.max(...moves)).sort((a, b) => b - a);
  return [...paths[0], lows[1] ?? 0, highs[1] ?? 0];
}

/** Widens the extent of `own` to take in each group in turn, until it is `most` times as large. */
function widen(own: number[], most: number, groups: number[][]): [low: number, high: number] {
  let [low, high] = [Math.min(...own), Math.max(...own)];
  let spare = (high - low) * (most - 1);
  for (const values of groups) {
    const [below, above] = [low - Math.min(low, ...values), Math.max(high, ...values) - high];
    const down = Math.min(below, Math.max(spare / 2, spare - above));
    const up = Math.min(above, spare - down);
    [low, high, spare] = [low - down, high + up, spare - down - up];
  }
  return [low, high];
}

/** The tags of the dashed line and of a finished real move. One whose line ran off the plot stays at that edge. */
export function endTags({ plot, horizon, realised, after }: OverlayLayout, match: Echo): EndTag[] {
  const height = plot.fontSize * TAG_HEIGHT;
  const [top, bottom, gap] = [height / 2, plot.bottom - height / 2, height + 2];
  const tagOf = (tone: EndTag['tone'], movePct: number): EndTag => ({
    tone,
    text: movePct < LARGEST_TAGGED_PCT ? formatSignedPct(movePct).replace(',', '') : '▲',
    y: clamp(after(horizon, movePct)[1], top, bottom),
  });
  const echoMove = moveAtScale(match.forwardReturnPct, match.scale);
  const echo = tagOf('echoText', echoMove);
  if (!realised?.whole) return [echo];

  const real = tagOf('ownLine', realised.movePct);
  const [upper, lower] = echoMove > realised.movePct ? [echo, real] : [real, echo];
  if (lower.y - upper.y < gap) {
    upper.y = clamp((upper.y + lower.y - gap) / 2, top, bottom - gap);
    lower.y = upper.y + gap;
  }
  return [upper, lower];
}
