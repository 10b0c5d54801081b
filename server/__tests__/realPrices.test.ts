// These run on real prices, which are no part of the project, and are skipped without them.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { HORIZONS, TIMEFRAMES, type MatchResponse, type RecordResponse } from '@echoes/core';
import Papa from 'papaparse';
import { describe, expect, it, onTestFinished } from 'vitest';
import { drawWindows } from '../../bench/search/windows';
import { apiOf } from '../../testing/api';
import { MARKET_DATA, PRICE_FILES, runEchoes, scratchFolder, startServer } from '../../testing/product';
import { seededRandom } from '../../testing/random';
import { asReference, loadReference, referenceMatch, referenceTrials } from '../../testing/reference';
import { openArchive } from '../src/archive';
import { readFileText } from '../src/importing/files/text';
import { seriesOf } from '../src/market/series';
import { read } from './importing/support';

/** Between them: opens of 0, flat runs, false jumps, splits, real crashes, gaps, tiny prices, a peg and twins. */
const SLICE = {
  'stocks-1d': ['AAPL', 'AMTM', 'GOOG', 'GOOGL', 'HUBB', 'JPM', 'MCD', 'MO', 'NVR', 'PG'],
  'crypto-1d': ['AAVE', 'ALGO', 'AVAX', 'BTC', 'DOGE', 'SHIB', 'USDT'],
  'stocks-1h': ['AAPL', 'MSFT'],
  'crypto-1h': ['BTC'],
};

describe('real prices', () => {
  it.skipIf(!PRICE_FILES)('are read from each source’s export as expected.tsv says', async () => {
    const table = readFileSync(join(PRICE_FILES, 'expected.tsv'), 'utf8');
    const { data } = Papa.parse<Record<string, string>>(table, { header: true, skipEmptyLines: true });
    expect(data).not.toEqual([]);
    for (const { file, kind, timeframe, candles: count, first, last, last_close } of data) {
      const text = await readFileText({ label: file, path: join(PRICE_FILES, file) });
      const { candles, timeframe: found } = read(text, { ticker: 'TEST', kind });
      expect
        .soft([found, candles.length, candles[0].t, candles.at(-1).t, candles.at(-1).c], file)
        .toEqual([timeframe, +count, Date.parse(first), Date.parse(last), expect.closeTo(+last_close, 9)]);
    }
  });

  it.skipIf(!MARKET_DATA)('get from POST /match exactly what the reference finds', async () => {
    const DATA_DIR = scratchFolder();
    const files = Object.entries(SLICE).flatMap(([folder, tickers]) =>
      tickers.map((ticker) => join(MARKET_DATA, folder, `${ticker}.csv.gz`)),
    );
    expect(await runEchoes(['import', ...files], { DATA_DIR })).toMatchObject({ exitCode: 0, stderr: '' });
    const server = await startServer({ DATA_DIR, SEARCH_THREADS: '1' });
    onTestFinished(() => server.stop());
    const series = seriesOf(await openArchive(DATA_DIR));
    const reference = await loadReference(series);

    const random = seededRandom(2024);
    for (const timeframe of TIMEFRAMES) {
      const drawn = await drawWindows(series, random, [23, 40, 120], timeframe);
      for (const [i, { window }] of drawn.entries()) {
        const request = { ...window, horizon: HORIZONS[i] };
        const { body } = await apiOf(server.url)<MatchResponse>('POST', '/match', request);
        expect(body.matches).not.toEqual([]);
        const expected = referenceMatch(reference, request);
        expect(asReference(body, expected)).toEqual(expected);
      }
    }

    for (const [symbolId, end, kind] of [
      ['stock:MCD', '1968-05-10', 'split'],
      ['crypto:ALGO', '2021-12-27', 'gap'],
    ]) {
      const request = { symbolId, timeframe: '1d', endT: Date.parse(end), horizon: 20 } as const;
      const { source } = (await apiOf(server.url)<MatchResponse>('POST', '/match', request)).body;
      expect(source).toMatchObject({ outcome: null, outcomeBreak: { kind } });
      expect(source).toEqual(referenceMatch(reference, request).source);
    }

    const record = {
      symbolId: 'stock:MCD',
      timeframe: '1d',
      length: 20,
      horizon: 40,
      endT: Date.UTC(1975),
    } as const;
    const { trials } = (await apiOf(server.url)<RecordResponse>('POST', '/record', record)).body;
    expect(trials).not.toEqual([]);
    expect(trials).toEqual(referenceTrials(reference, record));
  });
});
