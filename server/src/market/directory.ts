import type { MarketSymbol, SymbolKind } from '@echoes/core';
import type { ArchiveSymbol } from '../archive/types';

const MAX_RESULTS = 30;
const PICKS_PER_KIND = 8;

interface Entry {
  symbol: MarketSymbol;
  ticker: string;
  /** The name from each of its words onwards: "waltdisney", "disney". */
  nameTails: string[];
}

/** Lower-case words without accents or punctuation, so that "brk.b" finds BRK-B and "estee" Estée Lauder. */
function wordsOf(text: string): string[] {
  const plain = text.normalize('NFKD').replace(/\p{M}/gu, '').toLowerCase();
  return plain.match(/[\p{L}\p{N}]+/gu) ?? [];
}

function toEntry({ id, kind, ticker, name, providerId, coverage }: ArchiveSymbol): Entry {
  const words = wordsOf(name);
  return {
    symbol: { id, kind, ticker, name, providerId, coverage },
    ticker: wordsOf(ticker).join(''),
    nameTails: words.map((_, index) => words.slice(index).join('')),
  };
}

/** The ways in which a query can fit a symbol, best first. */
const FITS: ((entry: Entry, typed: string, words: string[]) => boolean)[] = [
  ({ ticker }, typed) => ticker === typed,
  ({ nameTails }, typed) => nameTails[0] === typed,
  ({ ticker, nameTails }, typed) => ticker.startsWith(typed) || nameTails[0]?.startsWith(typed),
  ({ symbol, ticker }, typed) => symbol.kind === 'crypto' && typed.replace(/usdt?$/, '') === ticker,
  ({ ticker, nameTails }, _, words) =>
    words.every((word) => word === ticker || nameTails.some((tail) => tail.startsWith(word))),
  ({ ticker, nameTails }, typed) => ticker.includes(typed) || nameTails[0]?.includes(typed),
];

/** The largest first, then the unranked with the longest history. */
function byProminence(a: ArchiveSymbol, b: ArchiveSymbol): number {
  const rank = (symbol: ArchiveSymbol): number => symbol.rank ?? Number.MAX_SAFE_INTEGER;
  const days = (symbol: ArchiveSymbol): number => symbol.coverage['1d']?.count ?? 0;
  return rank(a) - rank(b) || days(b) - days(a);
}

/** One for each company, since its classes of share have all but the same chart. */
function picksOf(ordered: readonly ArchiveSymbol[], kind: SymbolKind): ArchiveSymbol[] {
  const byCompany = new Map<string, ArchiveSymbol>();
  for (const symbol of ordered.filter((one) => one.kind === kind && !one.pegged)) {
    const company = symbol.name.replace(/ \(Class \w\)$/, '');
    if (!byCompany.has(company)) byCompany.set(company, symbol);
  }
  return [...byCompany.values()].slice(0, PICKS_PER_KIND);
}

/** Finds the symbols of one archive by id, ticker or name. */
export class SymbolDirectory {
  private readonly entries: Map<string, Entry>;
  private readonly popular: MarketSymbol[];

  constructor(symbols: readonly ArchiveSymbol[]) {
    const ordered = symbols.toSorted(byProminence);
    this.entries = new Map(ordered.map((symbol) => [symbol.id, toEntry(symbol)]));
    this.popular = [...picksOf(ordered, 'crypto'), ...picksOf(ordered, 'stock')].map(({ id }) =>
      this.symbolOf(id),
    );
  }

  /** Best first; the popular picks for a blank query. */
  search(query: string): MarketSymbol[] {
    if (query.trim() === '') return this.popular;
    const words = wordsOf(query);
    if (words.length === 0) return [];
    const typed = words.join('');
    return [...this.entries.values()]
      .map((entry) => ({ entry, fit: FITS.findIndex((fits) => fits(entry, typed, words)) }))
      .filter(({ fit }) => fit >= 0)
      .sort((a, b) => a.fit - b.fit)
      .slice(0, MAX_RESULTS)
      .map(({ entry }) => entry.symbol);
  }

  /** For an id that the archive has. */
  symbolOf(symbolId: string): MarketSymbol {
    return this.entries.get(symbolId)!.symbol;
  }
}
