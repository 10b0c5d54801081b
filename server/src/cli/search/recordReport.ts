import {
  bandOf,
  callOf,
  timeText,
  toCsv,
  TOP_MATCHES,
  type MarketSymbol,
  type RecordRequest,
  type RecordResponse,
  type RecordSummary,
  type Trial,
} from '@echoes/core';
import { counted } from '../../counted';
import { asText } from '../asText';
import { formatTable } from '../table';
import { move } from './matchReport';

const BAND_WORDS = { middle: 'middle half', outer: '10–90 band', outside: 'outside' };

function describeSummary(summary: RecordSummary): string {
  const share = (percent: number | null): string => `${Math.round(percent ?? 0)}%`;
  const held =
    `In ${counted(summary.count, 'trial')}, the middle half held ${share(summary.middleHeldPct)} of the real moves, ` +
    `and the 10–90 band ${share(summary.outerHeldPct)}`;
  if (summary.calls === 0) return `${held}\nThe echoes never agreed enough to call a direction`;
  return (
    `${held}\nOf ${counted(summary.calls, 'call')}, ${share(summary.callsRightPct)} were right, ` +
    `against ${share(summary.alwaysUpPct)} for always saying "up": ${summary.beatsChance ? '' : 'no '}better than chance`
  );
}

export function formatRecord(
  symbol: MarketSymbol,
  { trials, summary }: RecordResponse,
  { timeframe, length, horizon }: RecordRequest,
): string {
  const heading = `${asText(symbol.name)} (${symbol.id}), windows of ${length} × ${timeframe}, ${horizon} candles later`;
  if (trials.length === 0) {
    return `${heading}\n\nNo trials: no past window has both an outcome and ${TOP_MATCHES} earlier echoes.`;
  }
  const table = formatTable<Trial>(
    [
      { title: 'To', cell: ({ endT }) => timeText(endT, timeframe) },
      { title: 'Rose', figures: true, cell: ({ upPct }) => `${Math.round(upPct)}%` },
      { title: 'Call', cell: ({ upPct }) => callOf(upPct) ?? '-' },
      ...(['p10', 'p25', 'median', 'p75', 'p90'] as const).map((title) => ({
        title,
        figures: true,
        cell: ({ range }: Trial) => move(range[title]),
      })),
      { title: 'Then', figures: true, cell: ({ realisedPct }) => move(realisedPct) },
      { title: 'Ended in', cell: (trial) => BAND_WORDS[bandOf(trial)] },
    ],
    trials,
  );
  return [heading, table, describeSummary(summary)].join('\n\n');
}

export function trialsCsv(trials: readonly (RecordRequest & Trial)[]): string {
  return toCsv(trials, {
    symbol: (row) => row.symbolId,
    timeframe: (row) => row.timeframe,
    start: (row) => timeText(row.startT, row.timeframe),
    end: (row) => timeText(row.endT, row.timeframe),
    horizon: (row) => row.horizon,
    up_pct: (row) => row.upPct,
    p10: ({ range }) => range.p10,
    p25: ({ range }) => range.p25,
    median: ({ range }) => range.median,
    p75: ({ range }) => range.p75,
    p90: ({ range }) => range.p90,
    realised_pct: (row) => row.realisedPct,
  });
}
