// Works out which symbol some candles belong to.
import { kindOf, tickerOf, toSymbolId, type SymbolKind } from '@echoes/core';
import type { Catalogue } from '../archive/catalogue';
import { BadFile, quoted } from './badFile';
import type { PriceFile } from './files/priceFiles';
import type { ImportOptions } from './options';

/** It cannot begin as a spreadsheet formula does. */
const TICKER = /^(?=.{1,24}$)\^?[A-Z\d]+([.=&_-]{1,2}[A-Z\d]+)*$/;

const DOLLARS = ['USD', 'USDT', 'USDC', 'BUSD', 'TUSD', 'FDUSD'];
const CURRENCIES =
  'USD EUR GBP JPY CHF CAD AUD NZD CNY CNH HKD SGD KRW INR SEK NOK PLN TRY BRL MXN ZAR'.split(' ');
const METALS = ['XAU', 'XAG', 'XPT', 'XPD'];
const QUOTES = [...new Set([...DOLLARS, ...CURRENCIES, 'BTC', 'XBT', 'ETH', 'BNB'])];
/** Coins whose own ticker ends as a pair does. */
const DOLLAR_COINS = ['PYUSD', 'RLUSD', 'CRVUSD', ...DOLLARS];
const KRAKEN_TICKERS = new Map([
  ['XBT', 'BTC'],
  ['XDG', 'DOGE'],
]);

/** Words in file names that name no instrument. */
const STOP_WORD = new RegExp(
  '^(HISTORICAL(DATA|PRICES|QUOTES)?|HISTORY|DATA|PRICES?|QUOTES?|STOCKS?|SHARES?|CANDLES|KLINES|OHLCV?|EXPORT|' +
    'DOWNLOAD|TABLE|CHART|DAILY|HOURLY|INTRADAY|ADJUSTED|COPY|OF|UPDATE|STDIN|BINANCE(US)?|BITSTAMP|BITFINEX|' +
    'COINBASE|GEMINI|KRAKEN|BYBIT|COINMARKETCAP|YAHOO|NASDAQ|NYSE|AMEX|BATS|DLY|\\d+(M|MIN|H|D)|\\(\\d+\\))$',
  'i',
);

interface ParsedTicker {
  ticker: string;
  /** What the way it is written shows. */
  kind?: SymbolKind;
}

export function checkTicker(ticker: string, line?: number): string {
  if (TICKER.test(ticker)) return ticker;
  throw new BadFile(
    `${quoted(ticker)} is not a ticker, which is up to 24 letters and digits, with any of . - _ = & between them.`,
    line,
  );
}

export class SymbolNamer {
  constructor(
    private readonly catalogue: Catalogue,
    private readonly options: Pick<ImportOptions, 'kind' | 'ticker'>,
  ) {}

  /** `label` is the ticker as the file's rows or header write it, or ''. */
  symbolId(file: Pick<PriceFile, 'stem' | 'folders'>, label: string, line?: number): string {
    const [stated, written, named] = [
      this.stated(),
      label ? this.read(label) : undefined,
      this.fromName(file.stem),
    ];
    const reading = stated ?? written ?? named;
    if (!reading) throw new BadFile('neither a column nor its name gives a ticker. Give one with --ticker.');
    // What the file's name shows holds for another ticker only where that was given in its place.
    const shownByName = stated || named?.ticker === reading.ticker ? named?.kind : undefined;
    const shown =
      this.options.kind ?? reading.kind ?? written?.kind ?? shownByName ?? kindOfFolders(file.folders);
    // Stooq marks its coins with .V, which elsewhere is the Venture exchange.
    const ticker = shown === 'crypto' ? reading.ticker.replace(/\.V$/, '') : reading.ticker;
    const kind = shown ?? (this.lists('crypto', ticker) && !this.lists('stock', ticker) ? 'crypto' : 'stock');
    return toSymbolId(kind, checkTicker(ticker, reading === written ? line : undefined));
  }

  /** Whether `--ticker` picks this one of a file's several instruments. */
  isChosen(label: string): boolean {
    return label === this.options.ticker || this.read(label).ticker === this.stated()?.ticker;
  }

  private lists(kind: SymbolKind, ticker: string): boolean {
    return this.catalogue.has(toSymbolId(kind, ticker));
  }

  private isListed(ticker: string): boolean {
    return this.lists('stock', ticker) || this.lists('crypto', ticker);
  }

  /** The option is taken at its word, unless it spells a listed symbol another way. */
  private stated(): ParsedTicker | undefined {
    const { ticker } = this.options;
    if (ticker === undefined) return undefined;
    const reading = this.read(ticker);
    return this.lists(reading.kind ?? 'stock', reading.ticker) ? reading : { ...reading, ticker };
  }

  private read(label: string): ParsedTicker {
    const text = label.replace(/^[A-Z]+:/, '');
    if (this.isListed(text) || DOLLAR_COINS.includes(text)) return { ticker: text };
    const pair = this.options.kind === 'stock' ? undefined : this.asPair(text);
    if (pair) return pair;
    const ticker = text.replace(/\.US$/, '');
    const shareClass = ticker.replace(/[-/ ]([A-Z])$/, '.$1');
    if (this.lists('stock', shareClass)) return { ticker: shareClass, kind: 'stock' };
    return {
      ticker: ticker.replace(/^([A-Z\d]+)\/([A-Z]+)$/, '$1-$2'),
      kind: /\.[A-Z]{2}$/.test(text) ? 'stock' : undefined,
    };
  }

  /** A coin priced in dollars is the coin itself. In anything else it is a symbol of its own, such as ETH-BTC. */
  private asPair(text: string): ParsedTicker | undefined {
    const splits = QUOTES.filter((quote) => text.endsWith(quote)).map((quote) => {
      const written = text.slice(0, -quote.length);
      const base = written.replace(/[-/_]$/, '');
      return { base: KRAKEN_TICKERS.get(base) ?? base, quote, marked: base !== written };
    });
    const split =
      splits.find(({ base, marked }) => marked || this.lists('crypto', base)) ??
      splits.find(({ base, quote }) => base.length > 1 && quote.startsWith('USD'));
    if (!split || !/^[A-Z\d]+$/.test(split.base)) return undefined;
    const { base, quote } = split;
    if (CURRENCIES.includes(base) || METALS.includes(base)) return { ticker: base + quote };
    return {
      ticker: DOLLARS.includes(quote) ? base : `${base}-${KRAKEN_TICKERS.get(quote) ?? quote}`,
      kind: 'crypto',
    };
  }

  private fromName(stem: string): ParsedTicker | undefined {
    const name = stem.replace(/_us_[dh]$/i, '.us');
    const whole = name.toUpperCase();
    if (this.isListed(whole) || /^\d+(\.[A-Z]+)?$/.test(whole)) return this.read(whole);
    const [word, ...others] = significantWords(name);
    if (word === undefined) return undefined;
    const reading = this.read(word.toUpperCase().replace(/(?<=^[A-Z]{6})(1440|60|30|15|5|1)$|\(\d+\)$/, ''));
    // "On Holding" is a company's name, and not the ticker ON.
    const inProse = others.length > 0 && /^[A-Z][a-z]/.test(word);
    if (!inProse && (reading.kind || this.isListed(reading.ticker))) return reading;
    const named = this.withName([word, ...others].join(' ').toUpperCase());
    return named ?? (others.length === 0 || word === word.toUpperCase() ? reading : undefined);
  }

  /** As in "Bitcoin Historical Data.csv". */
  private withName(name: string): ParsedTicker | undefined {
    for (const [id, listing] of this.catalogue) {
      if (listing.name.toUpperCase().replace(/,? (INC|CORP|CORPORATION)\.?$/, '') !== name) continue;
      return { ticker: tickerOf(id), kind: kindOf(id) };
    }
    return undefined;
  }
}

/** The words of a file's name, less dates and stop words. */
function significantWords(name: string): string[] {
  const words: string[] = [];
  for (const [, mark, word] of name.matchAll(/(^|[-_ ,]+)([^-_ ,]+)/g)) {
    // A pair (BTC_USD) is one word, and so is a share with its class or exchange (BRK-B, BAJAJ-AUTO.NS).
    const pair = mark.length === 1 && QUOTES.includes(word.toUpperCase());
    const suffix = mark === '-' && /^([a-z]|[A-Z]{1,2})$|[A-Za-z]\.[A-Za-z]+$/.test(word);
    const last = words.length - 1;
    if ((pair || suffix) && last >= 0 && !STOP_WORD.test(words[last])) words[last] += `-${word}`;
    else words.push(word);
  }
  const isTimeframe = (word: string, at: number): boolean => at > 0 && /^[DHM]\d*$/i.test(word);
  return words
    .filter((word) => !STOP_WORD.test(word) && !/^[\d.]+$/.test(word))
    .filter((word, at) => !isTimeframe(word, at));
}

function kindOfFolders(folders: string[]): SymbolKind | undefined {
  for (const folder of folders) {
    const coins = /(^|[^a-z])crypto(s|currency|currencies)?($|[^a-z])/i.test(folder);
    const stocks = /(^|[^a-z])(stocks|etfs|equities)($|[^a-z])/i.test(folder);
    if (coins !== stocks) return coins ? 'crypto' : 'stock';
  }
  return undefined;
}
