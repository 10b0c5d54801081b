// What a file's name says: the words that may be its ticker, and the date of a list of one day.
import { BadFile } from './badFile';
import type { DateOrder } from './options';
import { looksLikeTime } from './reading/times';

/** Words in file names that name no instrument. */
const STOP_WORD = new RegExp(
  '^(HISTORICAL(DATA|PRICES|QUOTES)?|HIST(ORY)?|DATA(SET)?|PRICES?|QUOTES?|STOCKS?|SHARES?|EQUITY|CANDLES|KLINES|BARS|' +
    'OHLCV?|CLOSES?|EXPORT|DOWNLOAD|TABLE|CHART|DAILY|HOURLY|INTRADAY|EOD|(UN)?ADJ(USTED)?|RAW|CLEAN(ED)?|FULL|FINAL|' +
    'LATEST|COPY|OF|UPDATE|STDIN|RESULTS?|RESPONSE|VALUES|SHEET\\d*|FUTURES|BINANCE(US)?|BITSTAMP|BITFINEX|BITGET|' +
    'BITTREX|COINBASE|GEMINI|KRAKEN|KUCOIN|BYBIT|OKE?X|MEXC|HUOBI|POLONIEX|COINMARKETCAP|COINGECKO|YAHOO|YFINANCE|' +
    'MACROTRENDS|STOOQ|QUANDL|WIKI|FREDGRAPH|NASDAQ|NYSE|AMEX|BATS|DLY|ПРОШЛЫЕ|ДАННЫЕ|\\d+(M|MIN|H|D|DAY|HOUR)|\\(\\d+\\))$',
  'i',
);
/** Those whose tickers are numbers, and then the rest. Several are tickers themselves when they stand alone. */
const NUMBERED_EXCHANGE = /^(BSE|BOM|SSE|SZSE|HKEX|TSE|TWSE|KRX|TADAWUL)$/i;
const EXCHANGE =
  /^(NSE|XETRA?|FWB|FSE|LSE|TSXV?|ASX|NZX|SGX|SIX|JSE|BME|GPW|BIST|MOEX|EURONEXT|BMFBOVESPA|ARCA|OTC|CBOE|CME|COMEX|NYMEX|XNAS|XNYS|XNSE|XLON|TVC|OANDA)$/i;

/** XETR_DLY_SAP, 1D: an exchange, perhaps its feed, the ticker and the timeframe. */
const TRADINGVIEW =
  /^([A-Z\d]+)(?:_(?:DLY|DL|EOD|MINI|IDC))*_([A-Z\d._&]+)!?,[ _]?(?:\d+[SDWM]?|[DWM])(?![A-Za-z\d])/;
/** MSFT.USUSD_Candlestick_1_D_BID: the ticker, then its country or class and its currency. */
const DUKASCOPY = /^([A-Z\d.]+?)(?:\.([A-Z]{2,3})[A-Z]{3})?_Candlestick_/;

export interface NameWords {
  /** Less dates, timeframes, sites and exchanges. */
  words: string[];
  /** The name places the ticker on a stock exchange, or in a country. */
  isStock: boolean;
}

/** `isQuote` says whether a word is a currency, which makes a pair with the word before it. */
export function wordsOfName(stem: string, isQuote: (word: string) => boolean): NameWords {
  const chart = TRADINGVIEW.exec(stem);
  if (chart && (isSiteWord(chart[1]) || !isQuote(chart[2])))
    return { words: [chart[2].replaceAll('_', '-')], isStock: isExchange(chart[1]) };
  const feed = DUKASCOPY.exec(stem);
  if (feed) return { words: [feed[1]], isStock: feed[2] !== undefined };

  const name = stem
    .replace(/_us_[dh]$/i, '.us')
    // NSE's series before the dates, and the currency in which a future settles.
    .replace(/-(EQ|BE|ALL)(-N)?(?=-\d|$)|(?<=_USD[TC]?)_USD[TC]?(?=-)|历史数据/g, '');
  const all: string[] = [];
  for (const [, mark, word] of name.matchAll(/(^|[-_ ,:]+)([^-_ ,:]+)/g)) {
    // A pair (BTC_USD) is one word, and so is a share with its class or exchange (BRK-B, BAJAJ-AUTO.NS).
    const pair = mark.length === 1 && isQuote(word.toUpperCase());
    const suffix =
      mark === '-'
        ? /^([a-z]|[A-Z]{1,2})$|[A-Za-z]\.[A-Za-z]+$/.test(word)
        : mark === '_' && /^[ABC]$/.test(word);
    const last = all.length - 1;
    if ((pair || suffix) && last >= 0 && !isSiteWord(all[last])) all[last] += `-${word}`;
    else all.push(word);
  }
  const isTimeframe = (word: string, at: number): boolean => at > 0 && /^[DHM]\d*$/i.test(word);
  const isNumber = (word: string): boolean => /^[\d.]+$/.test(word);
  const isLink = (word: string, at: number): boolean => /^to$/i.test(word) && isNumber(all[at - 1] ?? '');
  const kept = all.filter((word, at) => !STOP_WORD.test(word) && !isLink(word, at) && !/^\d+-TO$/.test(word));
  if (kept.length === 2 && NUMBERED_EXCHANGE.test(kept[0]) && /^(?!(19|20)\d\d$)\d{1,6}$/.test(kept[1]))
    return { words: [kept[1]], isStock: true };
  const words = kept.filter((word) => !isNumber(word));
  const isStock = isExchange(words[0] ?? '') && words.length > 1;
  return { words: words.slice(isStock ? 1 : 0).filter((word, at) => !isTimeframe(word, at)), isStock };
}

export function isExchange(word: string): boolean {
  return EXCHANGE.test(word) || NUMBERED_EXCHANGE.test(word);
}

function isSiteWord(word: string): boolean {
  return STOP_WORD.test(word) || isExchange(word);
}

const DATE_IN_NAME =
  /(?<!\d)(\d{4}([-_.])\d\d?\2\d\d?|\d\d?([-_.])\d\d?\3(\d{4}|\d\d)|\d\d?[-_ ]?[a-z]{3}[-_ ]?(\d{4}|\d\d)|\d{8}|\d{6})(?!\d)/gi;

/** For a table with no date column. The order is given where the exchange's way of naming files fixes it. */
export function dateInName(stem: string): { date: string; order?: DateOrder } {
  const dates = (stem.match(DATE_IN_NAME) ?? [])
    .map((date) => date.replaceAll('_', '-'))
    .filter(looksLikeTime);
  if (new Set(dates).size !== 1) {
    throw new BadFile(
      'it has no date column, and its name does not give one date. Put the date in its name, as in 2024-01-31.csv.',
    );
  }
  return { date: dates[0], order: /^EQ(_ISINCODE_)?\d{6}/i.test(stem) ? 'dmy' : undefined };
}
