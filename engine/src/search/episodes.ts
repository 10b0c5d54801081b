import { MAX_MATCHES } from '@echoes/core';
import { MIN_SCORE, rankEpisodes, type Candidate } from './ranking';
import type { Span } from './span';
import type { Part, Sweeper } from './sweep';

/**
 * Once each share of the archive is swept, the score of the episode of this rank is the next threshold.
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

/** How much further from 1 a threshold moves when it is first lowered. Each further time squares this. */
const FIRST_LOOSENING = 1.5;
const LEAST_DISTANCE = 0.01;

interface Batch {
  part: Part;
  threshold: number;
  candidates: Candidate[];
}

/**
 * Ranks the whole archive exactly. Thresholds are guesses, and are checked: the ranking stands only when no
 * part was swept above the last match's score (or above the floor, if there are too few matches).
 */
export function findEpisodes(sweeper: Sweeper, scoreOf: (span: Span) => number): Candidate[] {
  const batches: Batch[] = [];
  let kept: Candidate[] = [];
  let cutOff = MIN_SCORE;
  const rankTo = (limit: number): void => {
    for (const batch of batches) batch.candidates = batch.candidates.filter((one) => sweeper.isUnbeaten(one));
    const all = ([] as Candidate[]).concat(...batches.map(({ candidates }) => candidates));
    kept = rankEpisodes(all, limit, scoreOf);
    cutOff = kept.length === limit ? kept[limit - 1].score : MIN_SCORE;
  };

  for (const { share, rank } of STAGES) {
    const part = { fromShare: batches.at(-1)?.part.toShare ?? 0, toShare: share };
    batches.push({ part, threshold: cutOff, candidates: sweeper.sweep(part, cutOff) });
    rankTo(rank);
  }

  for (let loosening = FIRST_LOOSENING; ; loosening **= 2) {
    const highest = Math.max(...batches.map(({ threshold }) => threshold));
    if (highest <= cutOff) return kept;
    // The cut-off may be low only for want of what the high thresholds hid, so approach it in steps.
    const lowered = Math.max(cutOff, 1 - Math.max(LEAST_DISTANCE, 1 - highest) * loosening);
    for (const batch of batches.filter(({ threshold }) => threshold > lowered)) {
      batch.threshold = lowered;
      batch.candidates = sweeper.sweep(batch.part, lowered);
    }
    rankTo(MAX_MATCHES);
  }
}
