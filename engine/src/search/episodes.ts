import { MAX_MATCHES } from '@echoes/core';
import type { WorkerContext } from '../pruning/context';
import { MIN_SCORE, rankEpisodes, type Candidate } from './ranking';
import { createScanner, type Criteria, type Part } from './scanner';
import { spanScorerFor } from './score';

/**
 * Once each share of the archive is scanned, the score of the episode of this rank is the next threshold.
 * The ranks are well above the share's part of the final 50, so that a guess is seldom too high.
 */
const STAGES = [
  { share: 0.0001, rank: 2 },
  { share: 0.001, rank: 3 },
  { share: 0.008, rank: 6 },
  { share: 0.04, rank: 10 },
  { share: 0.15, rank: 20 },
  { share: 0.4, rank: 38 },
  { share: 1, rank: MAX_MATCHES },
];

/** How much further from 1 a threshold may move from one stage to the next. */
const STAGE_LOOSENING = 1.2;
/** The same for the first scan that is made again. Each further one squares it. */
const FIRST_LOOSENING = 1.5;
const LEAST_DISTANCE = 0.01;

interface Batch {
  part: Part;
  threshold: number;
  candidates: Candidate[];
}

/**
 * Ranks the whole archive exactly. Thresholds are guesses, and are checked: the ranking stands only when no
 * part was scanned above the last match's score (or above the floor, if there are too few matches).
 */
export function findEpisodes(context: WorkerContext, criteria: Criteria, wanted: number): Candidate[] {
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
  for (const { share, rank } of STAGES) {
    const part = { fromShare: batches.at(-1)?.part.toShare ?? 0, toShare: share };
    batches.push({ part, threshold, candidates: scanner.scan(part, threshold) });
    rankTo(Math.max(2, Math.ceil((rank * wanted) / MAX_MATCHES)));
    threshold = towardsCutOff(threshold, STAGE_LOOSENING);
  }

  for (let loosening = FIRST_LOOSENING; ; loosening **= 2) {
    const highest = Math.max(...batches.map(({ threshold }) => threshold));
    if (highest <= cutOff) return kept;
    const lowered = towardsCutOff(highest, loosening);
    // A cut-off that is far below may also mean that the matches so far leave little time for others.
    const settled = kept.filter(({ score }) => score >= highest);
    const inGaps = lowered > cutOff && scanner.scanGaps(settled);
    if (inGaps) return rankEpisodes([...settled, ...inGaps.filter(scanner.isUnbeaten)], wanted, scoreOf);

    for (const batch of batches.filter(({ threshold }) => threshold > lowered)) {
      batch.threshold = lowered;
      batch.candidates = scanner.scan(batch.part, lowered);
    }
    rankTo(wanted);
  }
}
