import {
  BREAK_WORDS,
  compareWithBaseline,
  FREQUENT_SIMILARITY,
  isMostlyTrend,
  MIN_SIMILARITY,
  moveAtScale,
  oneIn,
  risenCount,
  timeText,
  wilsonInterval,
  type MarketSymbol,
  type MatchResponse,
  type OutcomeStats,
  type ScaledMatch,
  type Timeframe,
} from '@echoes/core';
import { counted } from '../../counted';
import { asText } from '../asText';
import { formatTable, type TableColumn } from '../table';

const signed = new Intl.NumberFormat('en', {
  signDisplay: 'exceptZero',
  minimumFractionDigits: 1,
  maximumFractionDigits: 1,
});

export function move(percent: number): string {
  return `${signed.format(percent)}%`;
}

function columnsFor(timeframe: Timeframe): TableColumn<ScaledMatch>[] {
  return [
    { title: '#', figures: true, cell: (_, index) => String(index + 1) },
    { title: 'Symbol', cell: ({ symbolId }) => symbolId },
    { title: 'From', cell: ({ startT }) => timeText(startT, timeframe) },
    { title: 'To', cell: ({ endT }) => timeText(endT, timeframe) },
    { title: 'Similarity', figures: true, cell: ({ similarity }) => `${similarity.toFixed(1)}%` },
    { title: 'Then', figures: true, cell: ({ forwardReturnPct }) => move(forwardReturnPct) },
    { title: 'Best', figures: true, cell: ({ maxUpPct }) => move(maxUpPct) },
    { title: 'Worst', figures: true, cell: ({ maxDownPct }) => move(maxDownPct) },
    {
      title: 'At size',
      figures: true,
      cell: (match) => move(moveAtScale(match.forwardReturnPct, match.scale)),
    },
    { title: 'Trend', cell: ({ trend }) => trend },
    { title: 'Volatility', cell: ({ volatility }) => volatility },
  ];
}

function describeWindow(
  symbol: MarketSymbol,
  { window, source, searched, frequency }: MatchResponse,
): string[] {
  const { timeframe, length, horizon } = window;
  const span = (first: number, last: number): string =>
    `${timeText(first, timeframe)} to ${timeText(last, timeframe)}`;
  const lines = [
    `${asText(symbol.name)} (${symbol.id}), ${length} × ${timeframe}, ${span(window.startT, window.endT)}`,
  ];
  if (source.trend) lines.push(`Trend ${source.trend}, volatility ${source.volatility}`);
  if (isMostlyTrend(source.path.slice(0, length)))
    lines.push('It is mostly a trend, which many charts share');
  if (source.outcomeBreak) {
    const { kind, t } = source.outcomeBreak;
    lines.push(`What followed is unknown: the prices have ${BREAK_WORDS[kind]} at ${timeText(t, timeframe)}`);
  }
  if (source.outcome) {
    lines.push(`It moved ${move(source.outcome.forwardReturnPct)} in the ${horizon} candles that followed`);
  }
  if (searched.firstT !== null && searched.lastT !== null) {
    const extent = `${counted(searched.candles, 'candle')} of ${counted(searched.symbols, 'symbol')}`;
    lines.push(`Searched ${extent}, ${span(searched.firstT, searched.lastT)}`);
  }
  const charts = oneIn(frequency)?.toLocaleString('en-US');
  if (charts) lines.push(`About 1 chart in ${charts} is at least ${FREQUENT_SIMILARITY}% similar`);
  return lines;
}

function describeOutcomes(stats: OutcomeStats, { window, range, baseline }: MatchResponse): string[] {
  const { count, upPct, medianMovePct, p25, p75 } = stats;
  const risen = risenCount(stats);
  const { lowPct, highPct } = wilsonInterval(risen, count);
  const up = Math.round(upPct);
  const lines = [
    `Top ${count}, ${window.horizon} candles later: ${risen} of ${count} rose (up ${up}%, down ${100 - up}%)`,
    `Median move ${move(medianMovePct)}, with the middle half from ${move(p25)} to ${move(p75)}`,
  ];
  if (baseline.upPct !== null) {
    const place = compareWithBaseline(stats, baseline) === 'same' ? 'inside' : 'outside';
    const interval = `${Math.round(lowPct)}–${Math.round(highPct)}%`;
    lines.push(
      `Baseline: ${Math.round(baseline.upPct)}% of all spans rose, which is ${place} this sample’s 95% interval of ${interval}`,
    );
  }
  if (range) {
    lines.push(
      `At the window’s size, the middle half is ${move(range.p25)} to ${move(range.p75)}, ` +
        `and the 10–90 band ${move(range.p10)} to ${move(range.p90)}`,
    );
  }
  return lines;
}

function describeEchoes(answer: MatchResponse): string[] {
  const { window, matches, stats, searched } = answer;
  if (searched.symbols === 0) return ['No prices lie within the filters.'];
  if (!stats)
    return [`No close echoes: nothing reaches ${MIN_SIMILARITY}% similarity. Try another --end or --length.`];
  return [formatTable(columnsFor(window.timeframe), matches), describeOutcomes(stats, answer).join('\n')];
}

export function formatMatches(symbol: MarketSymbol, answer: MatchResponse): string {
  return [describeWindow(symbol, answer).join('\n'), ...describeEchoes(answer)].join('\n\n');
}
