import { MIN_SIMILARITY } from '@echoes/core';
import TinyQueue from 'tinyqueue';
import { areOneEpisode, type Span } from './span';

export const MIN_SCORE = MIN_SIMILARITY / 100;

export interface Candidate extends Span {
  /** The score once `exact`, and until then a value that the score cannot exceed. */
  score: number;
  exact: boolean;
}

/** Best first. An inexact score goes before an equal exact one, since it may yet win the tie. */
export function byRank(a: Candidate, b: Candidate): number {
  if (a.score !== b.score) return b.score - a.score;
  if (a.exact !== b.exact) return a.exact ? 1 : -1;
  if (a.endT !== b.endT) return b.endT - a.endT;
  if (a.series !== b.series) return a.series.symbolId < b.series.symbolId ? -1 : 1;
  return b.length - a.length;
}

/**
 * Goes best first and keeps up to `limit` separate episodes. Only a candidate that reaches the front
 * with no kept match over it is scored exactly, and it keeps that score. Reorders `candidates`.
 */
export function rankEpisodes(
  candidates: Candidate[],
  limit: number,
  scoreOf: (span: Span) => number,
): Candidate[] {
  const queue = new TinyQueue(candidates, byRank);
  const kept: Candidate[] = [];
  while (kept.length < limit) {
    const next = queue.pop();
    if (next === undefined || next.score < MIN_SCORE) break;
    if (kept.some((match) => areOneEpisode(match, next))) continue;
    if (next.exact) {
      kept.push(next);
    } else {
      next.score = scoreOf(next);
      next.exact = true;
      queue.push(next);
    }
  }
  return kept;
}
