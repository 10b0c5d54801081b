import { kindOf, tickerOf, type MarketSymbol, type SymbolKind, type SymbolsResponse } from '@echoes/core';
import MiniSearch from 'minisearch';
import type { ArchiveSymbol } from '../archive';
import { ALIASES, type Catalogue } from '../archive/catalogue';

const MAX_RESULTS = 30;
const MAX_MISSING = 5;
const PICKS_PER_KIND = 8;

/** Shorter words are too often one letter from another company's. */
const TYPO_MIN_LETTERS = 5;

/** Words that people add to a name or leave out of it: "Microsoft Corporation", "amazon.com", "apple stock". */
const FILLER_WORDS = new Set(
  `the and inc incorporated corp corporation co company ltd limited plc holdings com
   stock stocks share shares price chart coin token crypto`.split(/\s+/),
);

type Listed = SymbolsResponse['missing'][number];

interface Entry {
  listed: Listed;
  ticker: string;
  /** Its name and aliases with no spaces, each with and without its filler words. */
  names: string[];
}

interface SearchIndex {
  /** The most prominent first. */
  entries: Entry[];
  words: MiniSearch;
}

/** Lower-case words without accents or punctuation, so that "brk.b" finds BRK-B and "estee" Estée Lauder. */
function wordsOf(text: string): string[] {
  const plain = text
    .normalize('NFKD')
    .replace(/[\p{M}'’]/gu, '')
    .toLowerCase();
  return plain.match(/[\p{L}\p{N}]+/gu) ?? [];
}

function keywordsOf(text: string): string[] {
  const words = wordsOf(text);
  const keywords = words.filter((word) => !FILLER_WORDS.has(word));
  return keywords.length > 0 ? keywords : words;
}

function buildSearchIndex(all: readonly Listed[]): SearchIndex {
  const words = new MiniSearch({
    fields: ['ticker', 'names'],
    tokenize: wordsOf,
    searchOptions: { combineWith: 'AND' },
  });
  const entries = all.map((listed) => {
    const names = [listed.name, ...(ALIASES[listed.id] ?? [])];
    const ticker = wordsOf(listed.ticker).join('');
    words.add({ id: listed.id, ticker, names: names.join(' ') });
    return {
      listed,
      ticker,
      names: names.flatMap((name) => [wordsOf(name).join(''), keywordsOf(name).join('')]),
    };
  });
  return { entries, words };
}

/** Best first. A typo is forgiven only where nothing fits as it was typed. */
function findListed({ entries, words }: SearchIndex, query: string): Listed[] {
  const keywords = keywordsOf(query);
  const [whole, typed] = [wordsOf(query).join(''), keywords.join('')];
  if (typed === '') return [];
  const idsWithEveryWord = (options: Parameters<MiniSearch['search']>[1]): Set<unknown> =>
    new Set(words.search([...new Set(keywords)].join(' '), options).map(({ id }): unknown => id));

  const byWords = idsWithEveryWord({ prefix: true });
  const unpaired = typed.replace(/usdt?$/, '');
  const fits: ((entry: Entry) => boolean)[] = [
    ({ ticker }) => ticker === whole,
    ({ ticker }) => ticker === typed,
    ({ names }) => names.includes(typed),
    ({ ticker, names }) => ticker.startsWith(typed) || names.some((name) => name.startsWith(typed)),
    ({ listed, ticker }) => listed.kind === 'crypto' && ticker === unpaired,
    ({ listed }) => byWords.has(listed.id),
    ({ ticker, names }) => ticker.includes(typed) || names.some((name) => name.includes(typed)),
  ];
  const found = new Set(fits.flatMap((fit) => entries.filter(fit)));
  if (found.size > 0) return Array.from(found, ({ listed }) => listed);

  const misspelt = idsWithEveryWord({
    fields: ['names'],
    fuzzy: (word) => word.length >= TYPO_MIN_LETTERS && 0.2,
  });
  return entries.map(({ listed }) => listed).filter(({ id }) => misspelt.has(id));
}

function byRank(a: { rank: number | null }, b: { rank: number | null }): number {
  return (a.rank ?? Number.MAX_SAFE_INTEGER) - (b.rank ?? Number.MAX_SAFE_INTEGER);
}

/** The largest first, then the unranked with the longest history. */
function byProminence(a: ArchiveSymbol, b: ArchiveSymbol): number {
  const days = (symbol: ArchiveSymbol): number => symbol.coverage['1d']?.count ?? 0;
  return byRank(a, b) || days(b) - days(a);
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

/** Finds the symbols of one archive by id, ticker or name, and those of the catalogue that it lacks. */
export class SymbolDirectory {
  private readonly held: Map<string, MarketSymbol>;
  private readonly popular: MarketSymbol[];
  private index?: SearchIndex;

  constructor(
    symbols: readonly ArchiveSymbol[],
    private readonly catalogue: Catalogue = new Map(),
  ) {
    const ordered = symbols.toSorted(byProminence);
    this.held = new Map(
      ordered.map(({ id, kind, ticker, name, providerId, coverage }) => [
        id,
        { id, kind, ticker, name, providerId, coverage },
      ]),
    );
    this.popular = [...picksOf(ordered, 'crypto'), ...picksOf(ordered, 'stock')].map(({ id }) =>
      this.find(id)!,
    );
  }

  /** Best first; the popular picks for a blank query. */
  search(query: string): Pick<SymbolsResponse, 'symbols' | 'missing'> {
    if (query.trim() === '') return { symbols: this.popular, missing: [] };
    this.index ??= buildSearchIndex([...this.held.values(), ...this.lacking()]);
    const found = findListed(this.index, query);
    return {
      symbols: found.flatMap(({ id }) => this.find(id) ?? []).slice(0, MAX_RESULTS),
      missing: found.filter(({ id }) => !this.held.has(id)).slice(0, MAX_MISSING),
    };
  }

  find(symbolId: string): MarketSymbol | undefined {
    return this.held.get(symbolId);
  }

  private lacking(): Listed[] {
    return [...this.catalogue]
      .filter(([id]) => !this.held.has(id))
      .sort(([, a], [, b]) => byRank(a, b))
      .map(([id, { name }]) => ({ id, kind: kindOf(id), ticker: tickerOf(id), name }));
  }
}
