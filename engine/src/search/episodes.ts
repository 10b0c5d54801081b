import { MAX_MATCHES } from '@echoes/core';
import type { WorkerContext } from '../pruning/context';
import { MIN_SCORE, rankEpisodes, type Candidate } from './ranking';
import { createScanner, PARTS, type Batch, type Criteria } from './scanner';
import { spanScorerFor } from './score';
import type { SharedScan } from './sharedScan';

/**
 * Once so many parts of the archive are scanned, the score of the episode of this rank is the next threshold.
 * The ranks are well above those parts' share of a final 50, so that a guess is seldom too high.
 */
const STAGES = [
  { end: 1, rank: 2 },
  { end: 10, rank: 3 },
  { end: 80, rank: 6 },
  { end: 400, rank: 10 },
  { end: 1500, rank: 20 },
  { end: 4000, rank: 38 },
  { end: PARTS, rank: MAX_MATCHES },
];

/** Helpers begin once this many parts have given a threshold, and then all threads take a few at a time. */
const PARTS_BEFORE_HELP = 80;
const PARTS_PER_TURN = 100;

/** How much further from 1 a threshold may move from one stage to the next. */
const STAGE_LOOSENING = 1.2;
/** The same for the first scan that is made again. Each further one squares it. */
const FIRST_LOOSENING = 1.5;
const LEAST_DISTANCE = 0.01;

/**
 * Ranks the whole archive exactly. Thresholds are guesses, and are checked: the ranking stands only when no
 * part was scanned above the last match's score (or above the floor, if there are too few matches).
 */
export function findEpisodes(
  context: WorkerContext,
  criteria: Criteria,
  wanted: number,
  shared?: SharedScan,
): { episodes: Candidate[]; similar: number } {
  const scanner = createScanner(context, criteria);
  const scoreOf = spanScorerFor(criteria.pattern);
  const batches: Batch[] = [];
  let kept: Candidate[] = [];
  let cutOff = MIN_SCORE;
  const rankTo = (limit: number): void => {
    for (const batch of batches) batch.candidates = batch.candidates.filter(scanner.isUnbeaten);
    const all = ([] as Candidate[]).concat(...batches.map(({ candidates }) => candidates));
    kept = rankEpisodes(all, limit, scoreOf);
    cutOff = kept.length === limit ? kept[limit - 1].score : MIN_SCORE;
  };

  // The cut-off may be low only for want of what a high threshold hid, so it is approached in steps.
  const towardsCutOff = (threshold: number, loosening: number): number =>
    Math.max(cutOff, 1 - Math.max(LEAST_DISTANCE, 1 - threshold) * loosening);

  let threshold = MIN_SCORE;
  for (const { end, rank } of STAGES) {
    if (shared) {
      for (let parts; (parts = shared.takeParts(PARTS_PER_TURN, end));)
        batches.push(scanner.scan(parts, threshold));
      if (end === PARTS) shared.finish();
      batches.push(...shared.collect(context.index));
    }
    if (!shared || end === PARTS)
      batches.push(...partsLeft(batches, end).map((parts) => scanner.scan(parts, threshold)));
    rankTo(Math.max(2, Math.ceil((rank * wanted) / MAX_MATCHES)));
    threshold = towardsCutOff(threshold, STAGE_LOOSENING);
    if (end >= PARTS_BEFORE_HELP) shared?.setThreshold(threshold);
  }

  const similar = batches.reduce((sum, batch) => sum + batch.similar, 0);
  for (let loosening = FIRST_LOOSENING; ; loosening **= 2) {
    const highest = Math.max(...batches.map(({ threshold }) => threshold));
    if (highest <= cutOff) return { episodes: kept, similar };
    const lowered = towardsCutOff(highest, loosening);
    // A cut-off that is far below may also mean that the matches so far leave little time for others.
    const settled = kept.filter(({ score }) => score >= highest);
    const inGaps = lowered > cutOff && scanner.scanGaps(settled);
    if (inGaps) {
      const candidates = [...settled, ...inGaps.filter(scanner.isUnbeaten)];
      return { episodes: rankEpisodes(candidates, wanted, scoreOf), similar };
    }

    for (const [i, { parts, threshold }] of batches.entries()) {
      if (threshold > lowered) batches[i] = scanner.scan(parts, lowered);
    }
    rankTo(wanted);
  }
}

/** A helper's side of `findEpisodes`. */
export function helpFindEpisodes(context: WorkerContext, criteria: Criteria, shared: SharedScan): void {
  const scanner = createScanner(context, criteria);
  for (
    let threshold, parts;
    (threshold = shared.threshold()) && (parts = shared.takeParts(PARTS_PER_TURN));
  ) {
    if (!shared.report(scanner.scan(parts, threshold))) return;
  }
}

/** The parts before `end` that no batch covers. */
function partsLeft(batches: readonly Batch[], end: number): Batch['parts'][] {
  const covered = batches.map(({ parts }) => parts).sort((a, b) => a.from - b.from);
  return [...covered, { from: end }]
    .map((next, i) => ({ from: i === 0 ? 0 : covered[i - 1].to, to: next.from }))
    .filter(({ from, to }) => from < to);
}
