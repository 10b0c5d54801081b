// The matching rules, written plainly in float64. It shares no code with the engine, which must equal it.
import type {
  Match,
  MatchRequest,
  MatchResponse,
  RecordRequest,
  Searched,
  ShapeRequest,
  ShapeResponse,
  Trial,
} from '@echoes/core';
import {
  DAY,
  outcome,
  pearsonWith,
  range,
  size,
  statistics,
  trend,
  typicalMove,
  volatility,
  type ReferenceSeries,
} from './reference-measures';

export { loadReference, type ReferenceSeries } from './reference-measures';

const SPANS = [20, 30, 40, 60, 90, 120];

/** The first and last time searched. */
type Dates = [number, number];
const ALL_DATES: Dates = [-Infinity, Infinity];

interface Scored {
  series: ReferenceSeries;
  start: number;
  end: number;
  r: number;
}

/** An answer with its duration zeroed, as the reference gives it. */
export function untimed<Answer extends { searched: Searched }>(answer: Answer): Answer {
  return { ...answer, searched: { ...answer.searched, ms: 0 } };
}

/** An untimed answer that takes the reference's exact frequency if its own estimate is within a fifth of that. */
export function asReference(answer: MatchResponse, expected: MatchResponse): MatchResponse {
  const [estimate, exact] = [answer.frequency.sharePct, expected.frequency.sharePct];
  const close = estimate !== null && exact !== null && Math.abs(estimate - exact) <= exact / 5;
  return { ...untimed(answer), frequency: close ? expected.frequency : answer.frequency };
}

/** The window must be one that can be searched for. */
export function referenceMatch(all: readonly ReferenceSeries[], request: MatchRequest): MatchResponse {
  const { symbolId, timeframe, horizon, filters = {} } = request;
  const source = all.find((series) => series.symbolId === symbolId && series.timeframe === timeframe)!;
  let first = source.t.findIndex((time) => time >= request.startT!);
  let last = source.t.findLastIndex((time) => time <= (request.endT ?? Infinity));
  if (request.startT === undefined) first = last + 1 - (request.length ?? 40);
  else if (request.endT === undefined) last = first - 1 + (request.length ?? 40);
  const [startT, endT, length] = [source.t[first], source.t[last], last + 1 - first];
  const window = source.c.slice(first, last + 1);

  const { scope = 'all', symbolIds, fromT = -Infinity, toT = Infinity } = filters;
  const searched = all.filter(
    (series) =>
      series.timeframe === timeframe &&
      !series.pegged &&
      (scope === 'all' || scope === series.kind || (scope === 'symbol' && series === source)) &&
      (!symbolIds || symbolIds.includes(series.symbolId)),
  );

  const correlate = pearsonWith(window);
  let candidates = 0;
  const scored = scoreEverySpan(searched, length, horizon, ({ t, c }, start, end) => {
    if (t[start] <= endT && t[end] >= startT) return 0;
    if (t[start] < fromT || t[end] > toT) return 0;
    if (filters.earlierOnly && t[end + horizon] > endT) return 0;
    candidates++;
    return correlate(c, start);
  });

  const context = { trend: trend(source, last), volatility: volatility(source, last) };
  const windowSize = size(window);
  const correlateEnding = pearsonWith(window.slice(-5));
  const passes = ({ series, start, end }: Scored): boolean => {
    if (filters.sameEnding && correlateEnding(series.c, end - 4) < 0.8) return false;
    const spanSize = filters.similarSize ? size(series.c.subarray(start, end + 1)) : windowSize;
    if (spanSize < windowSize / 2 || spanSize > windowSize * 2) return false;
    if (filters.sameContext && context.trend && trend(series, end) !== context.trend) return false;
    return !(filters.sameContext && context.volatility && volatility(series, end) !== context.volatility);
  };

  const dates: Dates = [fromT, filters.earlierOnly ? Math.min(toT, endT) : toT];
  const summary = summarise(scored, searched, horizon, dates, passes);
  const matches = summary.matches.map((match) => ({
    ...match,
    scale: typicalMove([...window]) / typicalMove(match.path.slice(0, length)),
  }));

  let reached = last;
  while (reached < last + horizon && reached + 1 < source.count && !source.breakKinds[reached + 1]) reached++;
  const kind = reached < last + horizon && source.breakKinds[reached + 1];
  return {
    ...summary,
    window: { symbolId, timeframe, startT, endT, length, horizon },
    matches,
    range: range(matches),
    frequency: {
      sharePct: candidates ? (100 * scored.filter(({ r }) => r >= 0.8).length) / candidates : null,
    },
    source: {
      ...context,
      outcome: reached === last + horizon ? outcome(source, last, horizon) : null,
      outcomeBreak: kind ? { kind, t: source.t[reached + 1] } : null,
      path: [...source.c.subarray(first, reached + 1)],
    },
  };
}

export function referenceTrials(all: readonly ReferenceSeries[], request: RecordRequest): Trial[] {
  const { symbolId, timeframe, length, horizon, endT = Infinity } = request;
  const { t, breaks } = all.find((series) => series.symbolId === symbolId && series.timeframe === timeframe)!;
  const filters = { ...request.filters, earlierOnly: true };
  const trials: Trial[] = [];
  for (let back = 1; back <= 200; back++) {
    const last = t.findLastIndex((time) => time <= endT) - back * horizon;
    const first = last + 1 - length;
    if (first < 0 || breaks[first] !== breaks[last + horizon]) continue;
    const ends = { startT: t[first], endT: t[last] };
    const { matches, stats, range, source } = referenceMatch(all, { ...request, ...ends, filters });
    if (matches.length < 20) continue;
    trials.unshift({
      ...ends,
      upPct: stats!.upPct,
      range: range!,
      realisedPct: source.outcome!.forwardReturnPct,
    });
  }
  return trials;
}

export function referenceShape(
  all: readonly ReferenceSeries[],
  { points, mode, spans }: ShapeRequest,
): ShapeResponse {
  const correlate = pearsonWith(Float64Array.from(points));
  const resampled = new Float64Array(64);
  const score = ({ c }: ReferenceSeries, start: number, end: number): number => {
    for (let i = 0; i < 64; i++) {
      const position = (i * (end - start)) / 63;
      const below = start + Math.floor(position);
      const share = position - Math.floor(position);
      resampled[i] = share === 0 ? c[below] : c[below] + (c[below + 1] - c[below]) * share;
    }
    return correlate(resampled, 0);
  };
  const lengths = [...new Set<number>(spans ?? SPANS)];
  const daily = all.filter((series) => series.timeframe === '1d');

  if (mode === 'history') {
    const searched = daily.filter((series) => !series.pegged);
    const scored = lengths.flatMap((length) => scoreEverySpan(searched, length, 20, score));
    return { mode, ...summarise(scored, searched, 20) };
  }

  const catalogue = daily.filter((series) => series.catalogued);
  const searched = catalogue.filter((series) => {
    const ends = catalogue.filter(({ kind }) => kind === series.kind).map(({ t }) => t.at(-1)!);
    const newest = ends.sort((a, b) => b - a)[Math.ceil(ends.length / 4) - 1];
    return !series.pegged && series.t.at(-1)! >= newest - 7 * DAY;
  });
  const best = searched.flatMap((series) => {
    const end = series.count - 1;
    return lengths
      .filter((length) => series.count >= length + 20 + 50)
      .map((length) => end + 1 - length)
      .filter((start) => series.breaks[start] === series.breaks[end])
      .map((start) => ({ series, start, end, r: score(series, start, end) }))
      .sort(bestFirst)
      .slice(0, 1);
  });
  const matches = best
    .filter(({ r }) => r >= 0.6)
    .sort(bestFirst)
    .slice(0, 50)
    .map((span) => ({ ...describe(span, 0), forwardReturnPct: null, maxUpPct: null, maxDownPct: null }));
  return { mode, matches, stats: null, baseline: null, searched: extent(searched) };
}

function scoreEverySpan(
  searched: readonly ReferenceSeries[],
  length: number,
  horizon: number,
  score: (series: ReferenceSeries, start: number, end: number) => number,
): Scored[] {
  const scored: Scored[] = [];
  for (const series of searched) {
    for (let end = Math.max(50, length - 1); end + horizon < series.count; end++) {
      const start = end + 1 - length;
      if (series.breaks[start] !== series.breaks[end + horizon]) continue;
      const r = score(series, start, end);
      if (r >= 0.6) scored.push({ series, start, end, r });
    }
  }
  return scored;
}

function bestFirst(a: Scored, b: Scored): number {
  return (
    b.r - a.r ||
    b.series.t[b.end] - a.series.t[a.end] ||
    Number(a.series.symbolId > b.series.symbolId) - Number(a.series.symbolId < b.series.symbolId) ||
    a.start - b.start
  );
}

function mostlyWithin(a: Scored, b: Scored): boolean {
  const from = b.series.t[b.start];
  const to = b.series.t[b.end];
  if (a.series.t[a.start] > to || a.series.t[a.end] < from) return false;
  let within = 0;
  for (let i = a.start; i <= a.end; i++) if (a.series.t[i] >= from && a.series.t[i] <= to) within++;
  return within > (a.end - a.start + 1) / 2;
}

/** Best first. It sorts a hundredth of the scale at a time, since a ranking seldom reads far. */
function* inOrder(scored: Scored[]): Generator<Scored> {
  for (let band = 100; band >= 59; band--) {
    yield* scored.filter(({ r }) => Math.floor(r * 100) === band).sort(bestFirst);
  }
}

function summarise(
  scored: Scored[],
  searched: readonly ReferenceSeries[],
  horizon: number,
  dates = ALL_DATES,
  passes: (span: Scored) => boolean = () => true,
) {
  const kept: Scored[] = [];
  for (const span of inOrder(scored)) {
    if (kept.some((other) => mostlyWithin(span, other) || mostlyWithin(other, span))) continue;
    if (passes(span)) kept.push(span);
    if (kept.length === 50) break;
  }
  const matches = kept.map(
    (span) => ({ ...describe(span, horizon), ...outcome(span.series, span.end, horizon) }) as Match,
  );

  let spans = 0;
  let risen = 0;
  for (const { t, c, breaks } of searched) {
    for (let i = 0; i + horizon < c.length; i++) {
      if (breaks[i] !== breaks[i + horizon] || t[i] < dates[0] || t[i + horizon] > dates[1]) continue;
      spans++;
      if (c[i + horizon] > c[i]) risen++;
    }
  }
  const baseline = { upPct: spans === 0 ? null : (100 * risen) / spans };
  return { matches, stats: statistics(matches), baseline, searched: extent(searched, dates) };
}

function describe({ series, start, end, r }: Scored, horizon: number) {
  const { symbolId, timeframe, ticker, name, t, c } = series;
  return {
    id: [symbolId, timeframe, t[start], t[end]].join(':'),
    symbolId,
    ticker,
    name,
    startT: t[start],
    endT: t[end],
    length: end - start + 1,
    similarity: Number((r * 100).toFixed(7)),
    trend: trend(series, end),
    volatility: volatility(series, end),
    path: [...c.subarray(start, end + 1 + horizon)],
  };
}

function extent(searched: readonly ReferenceSeries[], [from, to] = ALL_DATES): Searched {
  const times = searched
    .map(({ t }) =>
      t.subarray(t.findLastIndex((time) => time < from) + 1, t.findLastIndex((time) => time <= to) + 1),
    )
    .filter((t) => t.length > 0);
  const none = times.length === 0;
  return {
    symbols: times.length,
    candles: times.reduce((sum, t) => sum + t.length, 0),
    firstT: none ? null : Math.min(...times.map((t) => t[0])),
    lastT: none ? null : Math.max(...times.map((t) => t.at(-1)!)),
    ms: 0,
  };
}
