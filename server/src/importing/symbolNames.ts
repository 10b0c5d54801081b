// Works out which symbol some candles belong to.
import { kindOf, tickerOf, toSymbolId, type SymbolKind } from '@echoes/core';
import type { Catalogue } from '../archive/catalogue';
import { BadFile, quoted } from './badFile';
import { isExchange, wordsOfName } from './fileNames';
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

  /** `label` is the ticker as the file's rows or header write it, or ''. `tableKind` is what its columns show. */
  symbolId(
    file: Pick<PriceFile, 'stem' | 'folders'>,
    label: string,
    line?: number,
    tableKind?: SymbolKind,
  ): string {
    const [stated, written, named] = [
      this.stated(),
      label ? this.read(label) : undefined,
      this.fromName(file.stem),
    ];
    const reading = stated ?? written ?? named;
    if (!reading)
      throw new BadFile('neither a column nor its name gives one clear ticker. Give it with --ticker.');
    // What the file's name shows holds for another ticker only where that was given in its place.
    const shownByName = stated || named?.ticker === reading.ticker ? named?.kind : undefined;
    const shown =
      this.options.kind ??
      tableKind ??
      reading.kind ??
      written?.kind ??
      shownByName ??
      kindOfFolders(file.folders);
    // Stooq marks its coins with .V, which elsewhere is the Venture exchange.
    const ticker = shown === 'crypto' ? reading.ticker.replace(/\.V$/, '') : reading.ticker;
    const kind = shown ?? (this.lists('crypto', ticker) && !this.lists('stock', ticker) ? 'crypto' : 'stock');
    return toSymbolId(kind, checkTicker(ticker, reading === written ? line : undefined));
  }

  /** Whether `--ticker` picks this one of a file's several instruments. */
  isChosen(label: string): boolean {
    return label === this.options.ticker || this.read(label).ticker === this.stated()?.ticker;
  }

  /** The ticker of a sheet's name, a key or a file's name, if it is listed, a pair or in capitals, and not just a word. */
  clearTickerIn(name: string): string | undefined {
    const parsed = this.fromName(name);
    if (!parsed || /^(\d{1,3}|(19|20)\d\d)$/.test(name)) return undefined;
    return this.isKnown(parsed) || name.includes(parsed.ticker) ? parsed.ticker : undefined;
  }

  /** Words above numbers, with no column named as a close, may be tickers or the unknown names of other figures. */
  checkTickersAbove(labels: string[], stem: string): void {
    const isTicker = (label: string): boolean =>
      label === label.toUpperCase() || this.isListed(label.toUpperCase());
    if (labels.filter(isTicker).length <= labels.length / 2) {
      throw new BadFile(
        `found no close column in ${quoted(labels.join(', '))}. If these are tickers, write them in capitals.`,
      );
    }
    if (labels.length > 1) return;
    const label = labels[0].toUpperCase();
    const [written, named] = [this.read(label), this.clearTickerIn(stem)];
    if (
      this.options.ticker !== undefined ||
      this.isKnown(written) ||
      (named ?? written.ticker) === written.ticker
    )
      return;
    throw new BadFile(
      `its name gives the ticker ${named}, and its only prices stand under ${quoted(label)}. ` +
        'If they are closes, give their ticker with --ticker.',
    );
  }

  private isKnown({ ticker, kind }: ParsedTicker): boolean {
    return kind !== undefined || this.isListed(ticker);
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
    // Less an exchange, a spreadsheet's mark for text, the .P of a perpetual future and Kraken's X and Z.
    const text = label
      .replace(/^[A-Z]+:|^'|(?<=USD[TC]?)\.P$/g, '')
      .replace(/^X([A-Z]{3})Z(USD|EUR|GBP|CAD|JPY)$/, '$1/$2');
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
    const whole = stem.toUpperCase();
    if (this.isListed(whole) || isExchange(whole) || /^\d+(\.[A-Z]+)?$/.test(whole)) return this.read(whole);
    const { words, isStock } = wordsOfName(stem, (word) => QUOTES.includes(word));
    const parsed = this.amongWords(words);
    return parsed && isStock ? { kind: parsed.kind ?? 'stock', ticker: parsed.ticker } : parsed;
  }

  /** Undefined where two words could each be the ticker: a wrong guess would splice two companies into one series. */
  private amongWords(words: string[]): ParsedTicker | undefined {
    const parse = (word: string): ParsedTicker =>
      this.read(word.toUpperCase().replace(/(?<=^[A-Z]{6})(1440|60|30|15|5|1)$|\(\d+\)$|[()]/g, ''));
    if (words.length === 0) return undefined;
    const first = parse(words[0]);
    if (words.length === 1 && this.isKnown(first)) return first;
    const named = this.withName(words.join(' ').toUpperCase());
    if (named || words.length === 1) return named ?? (isExchange(words[0]) ? undefined : first);

    const bracketed = words.find(
      (word) => /^\([A-Z][A-Z.]*\)$/.test(word) && !QUOTES.includes(word.slice(1, -1)),
    );
    if (bracketed) return parse(bracketed);
    // "On Holding" is a company's name, and not the ticker ON.
    const isProse = (word: string): boolean => /^[A-Z][a-z]/.test(word);
    const marked = words
      .filter((word) => !isProse(word))
      .map(parse)
      .filter(({ kind }) => kind);
    if (marked.length > 0) return marked.length === 1 ? marked[0] : undefined;

    const inCapitals = (word: string): boolean => /^[^a-z]*[A-Z][^a-z]*$/.test(word);
    const rivals = words.slice(1).filter(inCapitals).map(parse);
    const listed = rivals.filter(({ ticker }) => this.isListed(ticker));
    if (!isProse(words[0]) && this.isListed(first.ticker)) return listed.length === 0 ? first : undefined;
    if (inCapitals(words[0])) return rivals.length === 0 && !isProse(words[1]) ? first : undefined;
    // A letter or two after a name is more often a share class or a legal form.
    return rivals.length === 1 && listed[0]?.ticker.length > 2 ? listed[0] : undefined;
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

function kindOfFolders(folders: string[]): SymbolKind | undefined {
  for (const folder of folders) {
    const coins = /(^|[^a-z])crypto(s|currency|currencies)?($|[^a-z])/i.test(folder);
    const stocks = /(^|[^a-z])(stocks|etfs|equities)($|[^a-z])/i.test(folder);
    if (coins !== stocks) return coins ? 'crypto' : 'stock';
  }
  return undefined;
}
