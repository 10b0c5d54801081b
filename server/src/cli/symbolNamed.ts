import { Refusal } from '@echoes/core';
import type { Archive, ArchiveSymbol } from '../archive';
import { SymbolDirectory } from '../market/directory';

const SUGGESTIONS = 3;

/** Finds the one symbol with this ticker or id, in any letter case. */
export function symbolNamed({ symbols }: Archive, name: string): ArchiveSymbol {
  const found = symbols.filter(({ id, ticker }) =>
    [id, ticker].some((known) => known.toUpperCase() === name.toUpperCase()),
  );
  if (found.length === 1) return found[0];
  if (found.length > 1) {
    throw new Refusal('bad_request', `${name} could be ${found.map(({ id }) => id).join(' or ')}. Name one.`);
  }
  const near = new SymbolDirectory(symbols).search(name).symbols.slice(0, SUGGESTIONS);
  const hint =
    near.length > 0
      ? `Did you mean ${near.map(({ ticker }) => ticker).join(' or ')}?`
      : '"echoes list" shows them all.';
  throw new Refusal('unknown_symbol', `There is no symbol ${name}. ${hint}`);
}
