import {
  MIN_SIMILARITY,
  risenCount,
  wilsonInterval,
  timeText,
  type MarketSymbol,
  type Match,
  type MatchResponse,
  type OutcomeStats,
  type PatternWindow,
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

function move(percent: number): string {
  return `${signed.format(percent)}%`;
}

function columnsFor(timeframe: Timeframe): TableColumn<Match>[] {
  return [
    { title: '#', figures: true, cell: (_, index) => String(index + 1) },
    { title: 'Symbol', cell: ({ symbolId }) => symbolId },
    { title: 'From', cell: ({ startT }) => timeText(startT, timeframe) },
    { title: 'To', cell: ({ endT }) => timeText(endT, timeframe) },
    { title: 'Similarity', figures: true, cell: ({ similarity }) => `${similarity.toFixed(1)}%` },
    { title: 'Then', figures: true, cell: ({ forwardReturnPct }) => move(forwardReturnPct) },
    { title: 'Best', figures: true, cell: ({ maxUpPct }) => move(maxUpPct) },
    { title: 'Worst', figures: true, cell: ({ maxDownPct }) => move(maxDownPct) },
    { title: 'Trend', cell: ({ trend }) => trend },
    { title: 'Volatility', cell: ({ volatility }) => volatility },
  ];
}

function describeWindow(
  symbol: MarketSymbol,
  window: PatternWindow,
  { source, searched }: MatchResponse,
): string[] {
  const { timeframe, length, horizon } = window;
  const span = (first: number, last: number): string =>
    `${timeText(first, timeframe)} to ${timeText(last, timeframe)}`;
  const lines = [
    `${asText(symbol.name)} (${symbol.id}), ${length} × ${timeframe}, ${span(window.startT, window.endT)}`,
  ];
  if (source.trend) lines.push(`Trend ${source.trend}, volatility ${source.volatility}`);
  if (source.outcome) {
    lines.push(`It moved ${move(source.outcome.forwardReturnPct)} in the ${horizon} candles that followed`);
  }
  if (searched.firstT !== null && searched.lastT !== null) {
    const extent = `${counted(searched.candles, 'candle')} of ${counted(searched.symbols, 'symbol')}`;
    lines.push(`Searched ${extent}, ${span(searched.firstT, searched.lastT)}`);
  }
  return lines;
}

function describeOutcomes(stats: OutcomeStats, baselinePct: number | null, horizon: number): string[] {
  const { count, upPct, medianMovePct, p25, p75 } = stats;
  const risen = risenCount(stats);
  const { lowPct, highPct } = wilsonInterval(risen, count);
  const up = Math.round(upPct);
  const lines = [
    `Top ${count}, ${horizon} candles later: ${risen} of ${count} rose (up ${up}%, down ${100 - up}%)`,
    `Median move ${move(medianMovePct)}, with the middle half from ${move(p25)} to ${move(p75)}`,
  ];
  if (baselinePct !== null) {
    const place = baselinePct >= lowPct && baselinePct <= highPct ? 'inside' : 'outside';
    const interval = `${Math.round(lowPct)}–${Math.round(highPct)}%`;
    lines.push(
      `Baseline: ${Math.round(baselinePct)}% of all spans rose, which is ${place} this sample’s 95% interval of ${interval}`,
    );
  }
  return lines;
}

export function formatReport(symbol: MarketSymbol, window: PatternWindow, answer: MatchResponse): string {
  const { matches, stats, baseline } = answer;
  const findings = stats
    ? [
        formatTable(columnsFor(window.timeframe), matches),
        describeOutcomes(stats, baseline.upPct, window.horizon).join('\n'),
      ]
    : [`No close echoes: nothing reaches ${MIN_SIMILARITY}% similarity. Try another --end or --length.`];
  return [
    describeWindow(symbol, window, answer).join('\n'),
    ...findings,
    'Similarity is not a prediction. Not financial advice.',
  ].join('\n\n');
}
