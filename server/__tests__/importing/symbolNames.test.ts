import { expect, test } from 'vitest';
import { readListings } from '../../src/importing/listings';
import { namerWith } from './support';

function idOf(path: string, options = {}, label = '') {
  const [stem, ...folders] = path.split('/').reverse();
  return namerWith(options).symbolId({ stem, folders }, label);
}

test.each(
  Object.entries({
    'BTC-USD': 'crypto:BTC',
    'BTCUSDT-1h-2023-01': 'crypto:BTC',
    XBTUSD_1440: 'crypto:BTC',
    Binance_BTCUSDT_d: 'crypto:BTC',
    'BINANCE_BTCUSDT, 1D': 'crypto:BTC',
    'Bitcoin Cash Historical Data': 'crypto:BCH',
    btc: 'crypto:BTC',
    DOTUSD: 'crypto:DOT',
    NEWCOINUSDT: 'crypto:NEWCOIN',
    'USDT-USD': 'crypto:USDT',
    PYUSD: 'stock:PYUSD',
    ETHBTC: 'crypto:ETH-BTC',
    'BTC-EUR': 'crypto:BTC-EUR',
    EURUSD1440: 'stock:EURUSD',
    WBTC: 'crypto:WBTC',
    ABNB: 'stock:ABNB',
    GBTC: 'stock:GBTC',
    STX: 'stock:STX',
    'STX-USD': 'crypto:STX',
    'crypto-1d/STX': 'crypto:STX',
    'cryptocurrencies/btc.v': 'crypto:BTC',
    'crypto/stocks/COMP': 'stock:COMP',
    'aapl.us': 'stock:AAPL',
    'comp.us': 'stock:COMP',
    aapl_us_d: 'stock:AAPL',
    'AAPL (1)': 'stock:AAPL',
    daily_IBM: 'stock:IBM',
    'Apple Stock Price History': 'stock:AAPL',
    'BRK-B': 'stock:BRK.B',
    'BAC-PL': 'stock:BAC-PL',
    'BAJAJ-AUTO.NS': 'stock:BAJAJ-AUTO.NS',
    '0700.HK': 'stock:0700.HK',
    '^GSPC': 'stock:^GSPC',
    'GC=F': 'stock:GC=F',
    D: 'stock:D',
    'NSE-TATAGLOBAL': 'stock:TATAGLOBAL',
    'nse-tataglobal': 'stock:TATAGLOBAL',
    'XETR_DLY_SAP, 1D': 'stock:SAP',
    'NEWBOURSE_ACME, 60_a45be': 'stock:ACME',
    'OKX_BTCUSDT, 1D': 'crypto:BTC',
    'BYBIT_ETHUSDT.P, 60': 'crypto:ETH',
    NEWSITE_BTCUSDT_1h: 'crypto:BTC',
    'BTC_USD, 1D': 'crypto:BTC',
    'ASX_DLY_SOL, 1D': 'stock:SOL',
    'TSE_7203, 1D': 'stock:7203',
    'NSE_BAJAJ_AUTO, 1D': 'stock:BAJAJ-AUTO',
    SSE_600000: 'stock:600000',
    'MSFT.USUSD_Candlestick_1_D_BID_01.01.2019-31.12.2019': 'stock:MSFT',
    'BTCUSD_Candlestick_1_Hour_ASK_01.01.2019-31.12.2019': 'crypto:BTC',
    MacroTrends_Data_Download_AAPL: 'stock:AAPL',
    Somesite_AAPL: 'stock:AAPL',
    'Quote-Equity-ACME-EQ-15-01-2024-to-26-01-2024': 'stock:ACME',
    '15-01-2024-TO-26-01-2024-ACME-ALL-N': 'stock:ACME',
    'Acme Corporation (ACME) Stock Price': 'stock:ACME',
    'Прошлые данные - SBER': 'stock:SBER',
    'XRP_USDT_USDT-1h-futures': 'crypto:XRP',
    ACME_train: 'stock:ACME',
    AAPL_TRAIN: 'stock:AAPL',
    BRK_B: 'stock:BRK.B',
    CME_daily: 'stock:CME',
    MOEX: 'stock:MOEX',
  }),
)('%s is %s', (path, id) => {
  expect(idOf(path)).toBe(id);
});

test.each([
  'prices',
  'HistoricalData_1749',
  'On Holding Stock Price History',
  'NSE_daily',
  'NEWBOURSE-ACME',
  'AAPL_MSFT',
  'HDFC Bank Stock Price History',
  'Siemens AG Stock Price History',
])('%s names no ticker', (stem) => {
  expect(() => idOf(stem)).toThrow(/--ticker/);
});

test('options come before a column, and a column before the name', () => {
  expect(idOf('MSFT', {}, 'AAPL')).toBe('stock:AAPL');
  expect(idOf('MSFT', { ticker: 'IBM' }, 'AAPL')).toBe('stock:IBM');
  expect(idOf('BTC', { kind: 'stock' })).toBe('stock:BTC');
  expect(idOf('STX-USD', { ticker: 'STX' })).toBe('crypto:STX');
  expect(idOf('STX-USD', {}, 'STX')).toBe('crypto:STX');
});

test('symbols.csv is read in any column order, and a bad row is named', () => {
  expect(readListings('Name;Symbol;Kind;Rank\nAcme, Inc.;acme;;7\nNew Coin;NEW;Crypto;\n')).toEqual({
    'stock:ACME': { name: 'Acme, Inc.', rank: 7 },
    'crypto:NEW': { name: 'New Coin', rank: null },
  });
  expect(() => readListings('ticker,kind,name,rank\nA,bond,A,1')).toThrow(/line 2: the kind “bond”/);
  expect(() => readListings('ticker,kind,name,rank\nA,stock,Acme, Inc.,1')).toThrow(
    /line 2: a name with a comma/,
  );
});
