import { describe, expect, it } from 'vitest';
import { ALIASES, catalogueWith } from '../../src/archive/catalogue';
import { SymbolDirectory } from '../../src/market/directory';

function symbol(id, name, rank = null, rest = {}) {
  const [kind, ticker] = id.split(':');
  const coverage = { '1d': { firstT: 0, lastT: 1, count: 500 } };
  return {
    id,
    kind,
    ticker,
    name,
    providerId: ticker,
    coverage,
    rank,
    catalogued: true,
    pegged: false,
    ...rest,
  };
}

const directory = new SymbolDirectory([
  symbol('crypto:BCH', 'Bitcoin Cash', 15),
  symbol('crypto:BTC', 'Bitcoin', 1),
  symbol('crypto:STX', 'Stacks', 40),
  symbol('crypto:USDT', 'Tether', 2, { pegged: true }),
  symbol('crypto:WBTC', 'Wrapped Bitcoin', 10),
  symbol('stock:A', 'Agilent Technologies', 250),
  symbol('stock:AAPL', 'Apple Inc.', 3),
  symbol('stock:AMAT', 'Applied Materials', 50),
  symbol('stock:BRK-B', 'Berkshire Hathaway', 9),
  symbol('stock:DIS', 'Walt Disney Company (The)', 45),
  symbol('stock:EL', 'Estée Lauder', 260),
  symbol('stock:MCD', 'McDonald’s', 40),
  symbol('stock:STX', 'Seagate Technology', 200),
  symbol('stock:T', 'AT&T', 60),
  symbol('stock:^', '^'),
]);
const found = (query) => directory.search(query).symbols.map(({ id }) => id);

describe('symbol search', () => {
  it.each([
    ['BTC', ['crypto:BTC', 'crypto:WBTC']],
    ['bitcoin', ['crypto:BTC', 'crypto:BCH', 'crypto:WBTC']],
    ['bitcoin cash', ['crypto:BCH']],
    ['cash bit', ['crypto:BCH']],
    ['BTC-USD', ['crypto:BTC']],
    ['btcusdt', ['crypto:BTC']],
    ['  apple ', ['stock:AAPL']],
    ['appl', ['stock:AAPL', 'stock:AMAT']],
    ['brk.b', ['stock:BRK-B']],
    ['disney', ['stock:DIS']],
    ['estee', ['stock:EL']],
    ['mcdonalds', ['stock:MCD']],
    ['stx', ['crypto:STX', 'stock:STX']],
    ['zzzz', []],
    ['.*', []],
  ])('finds "%s"', (query, ids) => {
    expect(found(query)).toEqual(ids);
  });

  it('puts a whole ticker or name before larger companies that only begin so', () => {
    expect(found('a').slice(0, 2)).toEqual(['stock:A', 'stock:AAPL']);
    expect(found('AT&T')[0]).toBe('stock:T');
  });

  it('finds a pegged coin, but never picks it', () => {
    expect(found('tether')).toEqual(['crypto:USDT']);
    expect(found('')).not.toContain('crypto:USDT');
  });

  it('picks the top coins, then the eight largest stocks', () => {
    expect(found(' ').join(' ').replace(/\w+:/g, '')).toBe(
      'BTC WBTC BCH STX AAPL BRK-B MCD DIS AMAT T STX A',
    );
  });

  it('picks one class of a company’s shares', () => {
    const classes = new SymbolDirectory([
      symbol('stock:GOOG', 'Alphabet Inc. (Class C)', 3),
      symbol('stock:GOOGL', 'Alphabet Inc. (Class A)', 2),
    ]);
    expect(classes.search('').symbols.map(({ ticker }) => ticker)).toEqual(['GOOGL']);
    expect(classes.search('alphabet').symbols).toHaveLength(2);
  });

  it('picks the longest histories where no rank is known', () => {
    const long = { coverage: { '1d': { firstT: 0, lastT: 1, count: 9000 } } };
    const unranked = new SymbolDirectory([
      symbol('stock:NEW', 'New'),
      symbol('stock:OLD', 'Old', null, long),
    ]);
    expect(unranked.search('').symbols.map(({ ticker }) => ticker)).toEqual(['OLD', 'NEW']);
  });
});

describe('symbol search in the whole catalogue, less Nvidia', () => {
  const catalogue = catalogueWith({});
  const held = [...catalogue]
    .filter(([id]) => id !== 'stock:NVDA')
    .map(([id, { name, rank }]) => symbol(id, name, rank));
  const whole = new SymbolDirectory(held, catalogue);

  it.each(
    Object.entries({
      google: 'GOOGL',
      facebook: 'META',
      ripple: 'XRP',
      binance: 'BNB',
      'johnson and johnson': 'JNJ',
      'amazon.com': 'AMZN',
      'Microsoft Corporation': 'MSFT',
      'apple stock': 'AAPL',
      'ko stock price': 'KO',
      'the home depot': 'HD',
      'eli lilly': 'LLY',
      'jp morgan': 'JPM',
      $TSLA: 'TSLA',
      'usd coin': 'USDC',
      microsft: 'MSFT',
      etherium: 'ETH',
      'proctor and gamble': 'PG',
    }),
  )('puts first for "%s": %s', (query, ticker) => {
    expect(whole.search(query).symbols[0].ticker).toBe(ticker);
  });

  it('puts every ticker first, and finds every name and alias at each letter from the fifth', () => {
    for (const { id, ticker, name } of held) {
      expect(whole.search(ticker).symbols[0].ticker).toBe(ticker);
      for (const text of [name, ...(ALIASES[id] ?? [])]) {
        for (let letters = 5; letters <= text.length; letters++) {
          const typed = text.slice(0, letters);
          expect
            .soft(
              whole.search(typed).symbols.some((one) => one.id === id),
              typed,
            )
            .toBe(true);
        }
      }
    }
    expect(Object.keys(ALIASES).filter((id) => !catalogue.has(id))).toEqual([]);
  });

  it.each(['NVDA', 'nvidia corp'])('says that "%s" has no prices', (query) => {
    expect(whole.search(query)).toEqual({
      symbols: [],
      missing: [{ id: 'stock:NVDA', kind: 'stock', ticker: 'NVDA', name: 'Nvidia' }],
    });
  });
});
