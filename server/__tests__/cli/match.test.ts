import Papa from 'papaparse';
import { describe, expect, it } from 'vitest';
import { runEchoes, scratchFolder } from '../../../testing/product';
import { asReference, loadReference, referenceMatch, referenceTrials } from '../../../testing/reference';
import { openArchive, type Archive } from '../../src/archive';
import { endSchema } from '../../src/cli/options';
import { symbolNamed } from '../../src/cli/symbolNamed';
import { seriesOf } from '../../src/market/series';

const DATA_DIR = scratchFolder();
const reference = await loadReference(seriesOf(await openArchive(DATA_DIR)));
const match = (words: string) => runEchoes(['match', ...words.split(' ')], { DATA_DIR, TZ: 'Asia/Tokyo' });

/** The 40 trading days up to Friday 10 October 2008. */
const CRASH = {
  symbolId: 'stock:SPX',
  timeframe: '1d',
  startT: Date.UTC(2008, 7, 15),
  endT: Date.UTC(2008, 9, 10),
  length: 40,
  horizon: 20,
} as const;

describe('echoes match', () => {
  it('prints the ranked echoes, their statistics, the baseline and the warning', async () => {
    const { matches, baseline } = referenceMatch(reference, CRASH);
    const risen = matches.slice(0, 20).filter(({ forwardReturnPct }) => forwardReturnPct > 0).length;
    const { exitCode, stdout } = await match('spx --end 2008-10-12');
    const [heading, table, statistics, warning] = stdout.trim().split('\n\n');
    expect(exitCode).toBe(0);
    expect(heading).toContain('(stock:SPX), 40 × 1d, 2008-08-15 to 2008-10-10');
    const day = (time) => new Date(time).toISOString().slice(0, 10);
    expect(
      table
        .split('\n')
        .slice(1)
        .map((row) => row.trim().split(/ +/).slice(1, 5)),
    ).toEqual(
      matches.map((echo) => [
        echo.symbolId,
        day(echo.startT),
        day(echo.endT),
        `${echo.similarity.toFixed(1)}%`,
      ]),
    );
    expect(statistics).toContain(`${risen} of 20 rose (up ${risen * 5}%, down ${100 - risen * 5}%)`);
    expect(statistics).toContain(`Baseline: ${Math.round(baseline.upPct)}%`);
    expect(warning).toContain('Not financial advice');
  });

  it('prints as JSON what the reference finds under the filters', async () => {
    const options = '--length 21 --horizon 10 --symbols spx,NDX --from 1998 --to 2002 --same-ending --json';
    const answer = JSON.parse((await match(`stock:SPX --end 2015-09-30 ${options}`)).stdout);
    const window = {
      ...CRASH,
      startT: Date.UTC(2015, 8, 1),
      endT: Date.UTC(2015, 8, 30),
      length: 21,
      horizon: 10,
    } as const;
    const filters = {
      symbolIds: ['stock:SPX', 'stock:NDX'],
      fromT: Date.UTC(1998),
      toT: Date.UTC(2002, 11, 31),
      sameEnding: true,
    };
    const expected = referenceMatch(reference, { ...window, filters });
    expect(answer.matches).not.toEqual([]);
    expect(asReference(answer, expected)).toEqual(expected);
  });

  it('prints one CSV for several tickers, and goes on past those that it refuses', async () => {
    const { exitCode, stdout, stderr } = await match('SPX NOPE BTC NDX --end 2008-10-10 --csv');
    const { data } = Papa.parse(stdout.trim(), { header: true, dynamicTyping: true });
    expect(data).toMatchObject(
      ['stock:SPX', 'stock:NDX'].flatMap((symbolId) =>
        referenceMatch(reference, { ...CRASH, symbolId }).matches.map((echo) => ({
          window_symbol: symbolId,
          symbol: echo.symbolId,
          move_pct: expect.closeTo(echo.forwardReturnPct, 5),
        })),
      ),
    );
    expect([exitCode, stderr]).toEqual([1, expect.stringMatching(/^error: .*NOPE.*\nerror: .*BTC.*\n$/)]);
  });

  it.each([
    ['--from 2001-01-01 --to 2001-01-20', 'No close echoes'],
    ['--scope crypto --earlier-only', 'No prices lie within the filters'],
  ])('says so when it finds nothing with %s', async (options, words) => {
    expect(await match(`SPX --end 2008-10-10 ${options}`)).toMatchObject({
      exitCode: 0,
      stdout: expect.stringContaining(words),
    });
  });

  it.each([
    ['bitcoin', /no symbol bitcoin\. Did you mean BTC\?/],
    ['BTC --length 15', /--length must be a whole number from 20 to 120/],
    ['BTC --horizon 30', /10, 20, 40/],
    ['BTC --end 2025-02-30', /--end must be a date/],
    ['BTC --end 2020-01-01', /Not enough history/],
    ['BTC --from 2003 --to 2002', /--from must not come after --to/],
    ['BTC --symbols SPX,NOPE', /no symbol NOPE/],
    ['BTC --json --csv', /cannot be used with/],
    ['BTC --timeframe 4h', /no 4h prices/],
  ])('refuses %s in one line', async (words, reason) => {
    const { exitCode, stdout, stderr } = await match(words);
    expect([exitCode, stdout, stderr.trim().split('\n')]).toEqual([1, '', [expect.stringMatching(reason)]]);
  });

  it.each([
    ['2024-03-05', '2024-03-05T23:59:59.999Z'],
    ['2024-03-05T14:30', '2024-03-05T14:30:00.000Z'],
    ['2024-03-05T14:30Z', '2024-03-05T14:30:00.000Z'],
    ['2024-03-05T14:30:00Z', '2024-03-05T14:30:00.000Z'],
    ['2024-03-05T09:30:00-05:00', '2024-03-05T14:30:00.000Z'],
  ])('reads --end %s', (text, time) => {
    expect(endSchema.parse(text)).toBe(Date.parse(time));
  });

  it('does not guess between a stock and a coin of one ticker', () => {
    const symbols = ['crypto:STX', 'stock:STX'].map((id) => ({ id, ticker: 'STX' }));
    const archive = { symbols } as unknown as Archive;
    expect(() => symbolNamed(archive, 'stx')).toThrow('crypto:STX or stock:STX');
    expect(symbolNamed(archive, 'stock:stx').id).toBe('stock:STX');
  });
});

it('echoes record prints the trials of the reference, as JSON, CSV and text', async () => {
  const record = async (...more) =>
    (await runEchoes(['record', 'btc', '--horizon', '40', ...more], { DATA_DIR })).stdout;
  const trials = referenceTrials(reference, {
    symbolId: 'crypto:BTC',
    timeframe: '1d',
    length: 40,
    horizon: 40,
  });
  expect(trials).not.toEqual([]);
  expect(JSON.parse(await record('--json'))).toMatchObject({ symbolId: 'crypto:BTC', trials });
  expect(
    Papa.parse((await record('--csv')).trim(), { header: true, dynamicTyping: true }).data,
  ).toMatchObject(
    trials.map(({ range, realisedPct }) => ({
      p90: expect.closeTo(range.p90, 5),
      realised_pct: expect.closeTo(realisedPct, 5),
    })),
  );
  expect(await record()).toMatch(
    new RegExp(`In ${trials.length} trials[^]*no better than chance[^]*Not financial advice`),
  );
});
