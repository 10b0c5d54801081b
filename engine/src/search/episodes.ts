import { MAX_MATCHES, TREND_CANDLES } from '@echoes/core';
import type { Series } from '../indexing/types';
import { countBefore } from '../series/times';
import { MIN_SCORE, rankEpisodes, type Candidate } from './ranking';
import { spanOf, type Span } from './span';

export interface EpisodeSearch {
  series: readonly Series[];
  lengths: readonly number[];
  horizon: number;
  /** A candidate's horizon must end by this time. */
  latestT: number;
  /** The exact score, or 0 for a span that a filter rules out. */
  scoreOf: (span: Span) => number;
}

export function findEpisodes({ series, lengths, horizon, latestT, scoreOf }: EpisodeSearch): Candidate[] {
  const candidates: Candidate[] = [];
  for (const one of series) {
    const usable = countBefore(one.t, latestT + 1);
    for (const length of lengths) {
      for (const { from, to } of one.stretches) {
        const last = Math.min(to, usable) - horizon - length;
        for (let start = Math.max(from, TREND_CANDLES + 1 - length); start <= last; start++) {
          const span = spanOf(one, start, length);
          const score = scoreOf(span);
          if (score >= MIN_SCORE) candidates.push({ ...span, score, exact: true });
        }
      }
    }
  }
  return rankEpisodes(candidates, MAX_MATCHES, scoreOf);
}
