import { DAY_MS, ERROR_STATUS, type Candle, type Match, type PatternWindow } from '@echoes/core';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { timeframeOf, windowOf, type Findings, type FramedSubject } from '@/lib/findings';
import { ApiFailure } from '@/services/api/failure';
import { fetchCandles } from '@/services/api/market';
import { horizonOf } from '@/src/features/matches';

/** The user's window or an echo's, with its closes and those that are known to have followed. */
export type Episode = PatternWindow & { path: number[] };

export function ownEpisode({ window, source }: FramedSubject): Episode {
  return { ...window, path: source.path };
}

export function echoEpisode(findings: Findings, match: Match): Episode {
  return { ...match, timeframe: timeframeOf(findings), horizon: horizonOf(match) as Episode['horizon'] };
}

/** How many candles are shown before a window. */
export function leadInOf({ length }: Episode): number {
  return Math.round(length / 2);
}

export interface EpisodeCandles {
  candles: Candle[];
  /** The index of the window's first candle. */
  start: number;
}

/** The real candles of an episode's path, and those that led up to it. */
export function useEpisodeCandles(episode: Episode, enabled = true): UseQueryResult<EpisodeCandles> {
  const { symbolId, timeframe, startT, endT, length, horizon, path } = episode;
  const lastClose = path[length - 1];
  // Candles are asked for by time, so this allows for nights, weekends and the longest pause that is no break.
  const timeFor = (count: number): number => Math.ceil((2 * count * (endT - startT)) / length) + 14 * DAY_MS;
  const request = {
    symbolId,
    timeframe,
    from: startT - timeFor(leadInOf(episode)),
    to: endT + timeFor(horizon),
  };
  return useQuery({
    queryKey: ['episodeCandles', windowOf(episode), path.length, lastClose],
    enabled,
    async queryFn({ signal }) {
      const { candles } = await fetchCandles(request, signal);
      const start = candles.findIndex(({ t }) => t === startT);
      const last = candles.at(start + length - 1);
      if (start < 0 || last?.t !== endT)
        throw new ApiFailure('window_mismatch', ERROR_STATUS.window_mismatch);
      const first = Math.max(0, start - leadInOf(episode));
      // A split or dividend since a workspace was saved has rescaled the series. This undoes it.
      const by = lastClose / last.c;
      return {
        start: start - first,
        candles: candles
          .slice(first, start + path.length)
          .map(({ t, o, h, l, c, v }) => ({ t, o: o * by, h: h * by, l: l * by, c: c * by, v })),
      };
    },
  });
}
