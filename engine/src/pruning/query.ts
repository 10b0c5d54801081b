import { SEGMENT_WIDTHS } from '../indexing/quantised';
import { coneAround, enclosingCone, weighCones, type WeightedCones } from './cones';
import { centred, scaled, type Vector } from './vectors';

/** The most that a stored value is off, in steps: half a step, and the rounding of float64 arithmetic. */
export const STORED_ERROR = 0.51;

/** What a span's segments must pass for it to score a threshold. */
export interface SegmentTest {
  phases: WeightedCones;
  outer: WeightedCones;
  /** The segments may be off by a vector whose norm is the first, plus the second for each unit of roughness. */
  fixedError: number;
  errorPerRoughness: number;
  /** If given, the norm is that of the midpoints between closes, with this further error per unit of roughness. */
  smoothingLoss?: number;
}

/** A pattern as seen through segments of one width. It has no test where they can rule out nothing. */
export type SegmentView = (threshold: number) => SegmentTest | undefined;

const OPEN_CONES: WeightedCones = { weights: [[]], gain: 0, slack: 0 };

/** What the kernel needs to look for a pattern among the spans of one length. */
export interface Query {
  length: number;
  /** Centred and of unit norm. */
  pattern: Vector;
  /** Whether a span is resampled to the pattern's length before it is compared. */
  resampled: boolean;
  /** The segment widths worth trying, widest first. Narrower segments cost more and rule out more. */
  widths: number[];
  /** The width that serves most patterns of this length best. */
  usualWidth: number;
  /** The width that served best so far. */
  width: number;
  /** The threshold at which the widths were last tried. */
  triedAt: number;
  viewAt(width: number): SegmentView;
}

/** Every span holds this many whole segments of the grid, after 0 to width − 1 candles: its phase. */
export function segmentCount(length: number, width: number): number {
  return Math.floor((length + 1) / width) - 1;
}

/** Each phase's target is the pattern's centred segments, scaled so that their residual is part of the whole one. */
export function viewOf(targets: Vector[], errorPerRoughness: number): SegmentView {
  const fixedError = STORED_ERROR * Math.sqrt(targets[0].length);
  return (threshold) => {
    const cones = targets.map((target) => coneAround(target, threshold));
    const phases = weighCones(cones);
    if (phases === undefined) return undefined;
    return {
      phases,
      outer: weighCones([enclosingCone(cones)]) ?? OPEN_CONES,
      fixedError,
      errorPerRoughness,
    };
  };
}

export function queryOf(
  { length, pattern, resampled }: Pick<Query, 'length' | 'pattern' | 'resampled'>,
  makeView: (width: number) => SegmentView,
): Query {
  const widths = SEGMENT_WIDTHS.filter((width) => width <= 0.72 * Math.sqrt(length));
  const usualWidth = widths.find((width) => width <= 0.58 * Math.sqrt(length))!;
  const views: SegmentView[] = [];
  const viewAt = (width: number): SegmentView => (views[width] ??= makeView(width));
  return { length, pattern, resampled, widths, usualWidth, width: usualWidth, triedAt: 0, viewAt };
}

export function windowQuery(pattern: Vector): Query {
  const { length } = pattern;
  return queryOf({ length, pattern, resampled: false }, (width) => {
    const targets = Array.from({ length: width }, (_, phase) => {
      const sums: number[] = [];
      for (let segment = 0; segment < segmentCount(length, width); segment++) {
        let sum = 0;
        for (let i = 0; i < width; i++) sum += pattern[phase + segment * width + i];
        sums.push(sum);
      }
      return scaled(centred(sums), 1 / Math.sqrt(width));
    });
    return viewOf(targets, 0);
  });
}
