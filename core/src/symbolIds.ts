import type { SymbolKind } from './market';

export function toSymbolId(kind: SymbolKind, ticker: string): string {
  return `${kind}:${ticker}`;
}

export function kindOf(symbolId: string): SymbolKind {
  return symbolId.startsWith('crypto:') ? 'crypto' : 'stock';
}

export function tickerOf(symbolId: string): string {
  return symbolId.slice(symbolId.indexOf(':') + 1);
}
