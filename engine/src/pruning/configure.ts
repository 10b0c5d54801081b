// Writes a query's weights and limits where the kernel's tests read them.
import * as layout from '../../kernel/layout';
import { claimNorms } from '../indexing/normCache';
import type { WorkerContext } from './context';
import { segmentCount, STORED_ERROR, type Query } from './query';
import { resamplingOf } from './resampling';
import { angleBetween, norm, WEIGHTS_NORM, wholeWeights, type Vector } from './vectors';

/** Taken off a threshold, since a score just under it may round up to it. */
const SCORE_MARGIN = 1e-8;

/** Sets the segment test. Where segments of this width can rule out nothing, it turns it off and returns false. */
export function configureSegmentTest(
  context: WorkerContext,
  query: Query,
  width: number,
  threshold: number,
  cachesNorms = false,
): boolean {
  const test = query.viewAt(width)(threshold - SCORE_MARGIN);
  if (test === undefined) {
    context.kernel.skipSegments();
    return false;
  }
  const { outer, phases, smoothingLoss } = test;
  const segments = segmentCount(query.length, width);
  const [even] = outer.weights;
  const odd = [0, ...even];
  writeCones(context, layout.OUTER_CONE, segments, (column) => (column < 4 ? even : odd));
  writeCones(context, layout.PHASE_CONES, segments, (column) => phases.weights.at(column));
  context.kernel.configureSegments(
    context.quantised.segmentsAt[width],
    width,
    segments,
    test.fixedError,
    test.errorPerRoughness,
    outer.gain,
    outer.slack,
    phases.gain,
    phases.slack,
  );
  context.kernel.configureSmoothing(smoothingLoss !== undefined, smoothingLoss ?? 0);
  const { normCache, tableAt } = context.quantised;
  const key = normsKey(query, width);
  const entry = width > 1 ? claimNorms(normCache, context.thread, key, cachesNorms) : undefined;
  context.kernel.configureNormCache(tableAt, entry?.tagsAt ?? 0, entry?.normsAt ?? 0, entry?.tag ?? 0);
  return true;
}

/** A shape's norms are less its error, which depends on the length too. */
function normsKey({ length, resampled }: Query, width: number): number {
  return width | (segmentCount(length, width) << 8) | ((resampled ? length : 0) << 16);
}

export function hasCachedNorms({ quantised }: WorkerContext, query: Query, width: number): boolean {
  return quantised.normCache.keys.includes(normsKey(query, width));
}

/** Sets the test of the widest segments, up to `widest`, that can rule something out. Returns their width. */
export function configureWidestTest(
  context: WorkerContext,
  query: Query,
  widest: number,
  threshold: number,
  cachesNorms = false,
): number {
  const works = (width: number): boolean =>
    configureSegmentTest(context, query, width, threshold, cachesNorms);
  // Single closes always can, at any threshold that a match may have.
  return query.widths.find((width) => width <= widest && works(width))!;
}

function writeCones(
  { shorts }: WorkerContext,
  offset: number,
  segments: number,
  weightsOf: (column: number) => Vector | undefined,
): void {
  for (let column = 0; column < 8; column++) {
    const weights = weightsOf(column) ?? [];
    const at = offset / 2 + 2 * column;
    for (let segment = 0; segment <= (segments | 1); segment++) {
      shorts[at + 16 * (segment >> 1) + (segment & 1)] = segment < weights.length ? weights[segment] : 0;
    }
  }
}

/** Resampling adds a rounded share and a floor, whose even half step no correlation sees. */
const RESAMPLED_ERROR = STORED_ERROR + 0.125 + 0.5;

/** Limits on a span's deviation ÷ mean. */
export interface Sizes {
  min: number;
  max: number;
}

/** Sets the correlation test, and the bounds on what passes it. */
export function configureCorrelationTest(
  context: WorkerContext,
  query: Query,
  threshold: number,
  sizes: Sizes = { min: 0, max: Infinity },
): void {
  const { pattern, resampled, length } = query;
  const count = pattern.length;
  const weights = wholeWeights(pattern, WEIGHTS_NORM);
  const weightsNorm = norm(weights);
  const weightsAngle = angleBetween(weights, pattern);
  const valueError = resampled ? RESAMPLED_ERROR : STORED_ERROR;
  context.shorts
    .fill(0, layout.PATTERN_WEIGHTS / 2, layout.RESAMPLING / 2)
    .set(weights, layout.PATTERN_WEIGHTS / 2);
  if (resampled) writeResampling(context, length);
  // An error of norm e moves the product with a unit vector by at most e, and the norm by at most e.
  const slack = weightsNorm * 2 * valueError * Math.sqrt(count);
  const gain = weightsNorm * (threshold - SCORE_MARGIN - weightsAngle);
  context.kernel.configureCorrelation(context.quantised.segmentsAt[1], count, resampled, gain, slack);
  context.kernel.configureCandidates(
    length,
    count,
    threshold,
    valueError,
    weightsNorm,
    weightsAngle,
    sizes.min,
    sizes.max,
  );
}

function writeResampling({ ints }: WorkerContext, length: number): void {
  const { points } = resamplingOf(length);
  for (const [i, { below, share }] of points.entries()) {
    const step = (layout.RESAMPLING + (i >> 2) * layout.RESAMPLING_STEP_BYTES) / 4;
    const firstBelow = points[i & ~3].below;
    const wholeShare = Math.round(share * 2 ** layout.SHARE_BITS);
    // The four bytes of two neighbouring closes, and their two shares.
    ints[step + (i & 3)] = 0x03020100 + 0x02020202 * (below - firstBelow);
    ints[step + 4 + (i & 3)] = (2 ** layout.SHARE_BITS - wholeShare) | (wholeShare << 16);
    ints[step + 8] = 2 * firstBelow;
  }
}
