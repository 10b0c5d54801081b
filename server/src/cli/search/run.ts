import { candlesNeeded, indexAtOrBefore, Refusal, type PatternWindow } from '@echoes/core';
import { buildIndex, startEngine } from '@echoes/engine';
import { openArchive, STARTER_NOTE } from '../../archive';
import { seriesOf } from '../../market/series';
import { readSettings } from '../../settings';
import type { SearchOptions } from '../options';
import { symbolNamed } from '../symbolNamed';
import { formatReport } from './report';

export async function runMatch(ticker: string, options: SearchOptions): Promise<void> {
  const { end = Infinity, length, horizon, timeframe, json, ...filters } = options;
  const archive = await openArchive(readSettings().dataDir);
  const symbol = symbolNamed(archive, ticker);
  const { t } = await archive.readSeries(symbol.id, timeframe);
  const window = windowEnding(t, end, { symbolId: symbol.id, timeframe, length, horizon });

  // One search takes less time than a second thread takes to start.
  const engine = await startEngine(await buildIndex(seriesOf(archive, [timeframe]), 1));
  const answer = await engine.match({ ...window, filters }).finally(() => engine.close());
  console.log(json ? JSON.stringify(answer) : formatReport(symbol, window, answer));
  if (archive.starter && !json) console.error(STARTER_NOTE);
}

/** The window whose last candle is the newest one that opened at or before `end`. */
function windowEnding(
  times: Float64Array,
  end: number,
  frame: Omit<PatternWindow, 'startT' | 'endT'>,
): PatternWindow {
  const count = indexAtOrBefore(times, end) + 1;
  if (count < frame.length) {
    const needed = count === times.length ? candlesNeeded(frame.length, frame.horizon) : frame.length;
    throw new Refusal(
      'not_enough_history',
      `Not enough history: ${frame.symbolId} has ${count} candles up to there, and the window needs ${needed}.`,
    );
  }
  return { ...frame, startT: times[count - frame.length], endT: times[count - 1] };
}
