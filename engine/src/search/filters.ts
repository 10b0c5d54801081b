// Turns a framed search's filters into the criteria that its candidates must meet.
import { ENDING, TREND_CANDLES, type FlagFilter, type Horizon, type MatchFilters } from '@echoes/core';
import type { OpenIndex } from '../indexing/types';
import type { Sizes } from '../pruning/configure';
import { windowQuery } from '../pruning/query';
import { trendOf, volatilityOf } from './labels';
import type { Criteria } from './scanner';
import { scorerFor, sizeOf, unitPattern } from './score';
import { select } from './selection';
import { closesOf, shareTime, type Span } from './span';

const SIZE_FACTOR = 2;

/** A test that candidates must pass, and how many closes it reads. The cheapest run first. */
interface SpanTest {
  cost: number;
  accepts: Criteria['accepts'];
}

/** `earlierOnly` is not here, since it narrows the dates instead. */
const SPAN_FILTERS: Record<Exclude<FlagFilter, 'earlierOnly'>, (window: Span) => SpanTest[]> = {
  sameEnding(window) {
    const score = scorerFor(closesOf(window, ENDING.candles));
    return [
      { cost: ENDING.candles, accepts: (span) => score(closesOf(span, ENDING.candles)) >= ENDING.minR },
    ];
  },
  sameContext(window) {
    const [trend, volatility] = [trendOf(window), volatilityOf(window)];
    return [
      { cost: 0, accepts: (span) => !volatility || volatilityOf(span) === volatility },
      { cost: TREND_CANDLES, accepts: (span) => !trend || trendOf(span) === trend },
    ];
  },
  similarSize(window) {
    const { min, max } = sizesAround(window);
    const isWithin = (size: number): boolean => size >= min && size <= max;
    // It goes last, since the kernel has already ruled out nearly all that would fail it.
    return [{ cost: Infinity, accepts: (span) => isWithin(sizeOf(closesOf(span))) }];
  },
};

export function criteriaFor(
  index: OpenIndex,
  window: Span,
  horizon: Horizon,
  filters: MatchFilters = {},
): Criteria {
  const { scope = 'all', symbolIds, fromT, toT } = filters;
  const { timeframe, symbolId } = window.series;
  const selection = select(index, {
    timeframe,
    kind: scope === 'all' || scope === 'symbol' ? undefined : scope,
    symbolIds: scope === 'symbol' ? (symbolIds ?? [symbolId]).filter((id) => id === symbolId) : symbolIds,
    fromT,
    toT,
    horizonToT: filters.earlierOnly ? window.endT : undefined,
  });
  const tests = Object.entries(SPAN_FILTERS)
    .filter(([name]) => filters[name as FlagFilter])
    .flatMap(([, makeTests]) => makeTests(window))
    .sort((a, b) => a.cost - b.cost);
  const pattern = closesOf(window).slice();
  return {
    timeframe,
    horizon,
    pattern,
    queries: [windowQuery(unitPattern(pattern))],
    selection,
    accepts: (span) => !shareTime(span, window) && tests.every((test) => test.accepts(span)),
    window,
    sizes: filters.similarSize ? sizesAround(window) : undefined,
  };
}

function sizesAround(window: Span): Sizes {
  const size = sizeOf(closesOf(window));
  return { min: size / SIZE_FACTOR, max: size * SIZE_FACTOR };
}
