import { WIDEST_CELL } from '../../kernel/layout';
import { coneAround, type Cone } from './cones';
import { centred, scaled, type Vector } from './vectors';

/** A pattern as seen through cells of one width. */
export interface CellView {
  /** For each phase, the cone in which a span's cells must lie for it to score `threshold`. */
  conesAt(threshold: number): Cone[];
  /** How far a span's cells may lie from those that it is compared by, for each unit of its roughness. */
  errorPerRoughness: number;
}

/** What the kernel needs to look for a pattern among the spans of one length. */
export interface Probe {
  length: number;
  /** Centred and of unit norm. */
  pattern: Vector;
  /** Whether a span is resampled to the pattern's length before it is compared. */
  resampled: boolean;
  /** The cell widths worth trying, widest first. Narrower cells cost more and rule out more. */
  widths: number[];
  /** The width that served best so far. */
  width: number;
  viewAt(width: number): CellView;
}

/** Every span holds this many whole cells of the grid, after 0 to width − 1 candles: its phase. */
export function cellCount(length: number, width: number): number {
  return Math.floor((length + 1) / width) - 1;
}

/** Each phase's target is the pattern's centred cells, scaled so that their residual is part of the whole one. */
export function viewOf(targets: Vector[], errorPerRoughness: number): CellView {
  return {
    conesAt: (threshold) => targets.map((target) => coneAround(target, threshold)),
    errorPerRoughness,
  };
}

export function probeOf(
  { length, pattern, resampled }: Pick<Probe, 'length' | 'pattern' | 'resampled'>,
  makeView: (width: number) => CellView,
): Probe {
  const widths: number[] = [];
  const widest = Math.min(WIDEST_CELL, Math.round(0.7 * Math.sqrt(length)));
  for (let width = widest; width >= 1; width = Math.floor(0.8 * width)) widths.push(width);
  const views: CellView[] = [];
  const viewAt = (width: number): CellView => (views[width] ??= makeView(width));
  return { length, pattern, resampled, widths, width: widths[1], viewAt };
}

export function windowProbe(pattern: Vector): Probe {
  const { length } = pattern;
  return probeOf({ length, pattern, resampled: false }, (width) => {
    const targets = Array.from({ length: width }, (_, phase) => {
      const sums: number[] = [];
      for (let cell = 0; cell < cellCount(length, width); cell++) {
        let sum = 0;
        for (let i = 0; i < width; i++) sum += pattern[phase + cell * width + i];
        sums.push(sum);
      }
      return scaled(centred(sums), 1 / Math.sqrt(width));
    });
    return viewOf(targets, 0);
  });
}
