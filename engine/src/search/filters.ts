// Turns a framed search's filters into the criteria that its candidates must meet.
import { ENDING, type FlagFilter, type Horizon, type MatchFilters } from '@echoes/core';
import type { OpenIndex } from '../indexing/types';
import type { Sizes } from '../pruning/configure';
import { windowQuery } from '../pruning/query';
import { trendOf, volatilityOf } from './labels';
import type { Criteria } from './scanner';
import { scorerFor, sizeOf, unitPattern } from './score';
import { select } from './selection';
import { closesOf, shareTime, type Span } from './span';

const SIZE_FACTOR = 2;

/** Each makes a test that candidates must pass, the cheapest first. `earlierOnly` narrows the dates instead. */
const SPAN_FILTERS: Record<Exclude<FlagFilter, 'earlierOnly'>, (window: Span) => Criteria['accepts']> = {
  sameContext(window) {
    const [trend, volatility] = [trendOf(window), volatilityOf(window)];
    return (span) =>
      (!volatility || volatilityOf(span) === volatility) && (!trend || trendOf(span) === trend);
  },
  sameEnding(window) {
    const score = scorerFor(closesOf(window, ENDING.candles));
    return (span) => score(closesOf(span, ENDING.candles)) >= ENDING.minR;
  },
  similarSize(window) {
    const { min, max } = sizesAround(window);
    return (span) => {
      const size = sizeOf(closesOf(span));
      return size >= min && size <= max;
    };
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
    .map(([, makeTest]) => makeTest(window));
  const pattern = closesOf(window).slice();
  return {
    timeframe,
    horizon,
    pattern,
    queries: [windowQuery(unitPattern(pattern))],
    selection,
    accepts: (span) => !shareTime(span, window) && tests.every((test) => test(span)),
    window,
    sizes: filters.similarSize ? sizesAround(window) : undefined,
  };
}

function sizesAround(window: Span): Sizes {
  const size = sizeOf(closesOf(window));
  return { min: size / SIZE_FACTOR, max: size * SIZE_FACTOR };
}
