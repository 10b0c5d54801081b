// Reads a symbols.csv, with which the operator corrects and extends the catalogue.
import { symbolKindSchema, toSymbolId } from '@echoes/core';
import type { Listing } from '../archive/catalogue';
import { BadFile, notUnicode, quoted } from './badFile';
import type { PriceFile } from './files/priceFiles';
import { findColumn, plainName } from './reading/columnNames';
import { DELIMITERS, eachRow, firstRows, isBlank, withPlainLineEnds } from './reading/rows';
import { checkTicker } from './symbolNames';

const MAX_NAME_LENGTH = 100;

export function isListings({ stem }: PriceFile): boolean {
  return stem.toLowerCase() === 'symbols';
}

export function readListings(fileText: string): Record<string, Listing> {
  const text = withPlainLineEnds(fileText);
  const header = DELIMITERS.flatMap((delimiter) =>
    firstRows(text, delimiter, 10).rows.map(({ cells, line }) => ({
      delimiter,
      line,
      names: cells.map(plainName),
    })),
  ).find(({ names }) => findColumn(names, 'ticker') >= 0 && names.includes('name'));
  if (!header) throw new BadFile('it needs the header ticker,kind,name,rank.');
  const { names } = header;
  const columns = [
    findColumn(names, 'ticker'),
    ...['kind', 'name', 'rank'].map((name) => names.indexOf(name)),
  ];

  const listings: Record<string, Listing> = {};
  eachRow(text, header.delimiter, (cells, line) => {
    if (line <= header.line || isBlank(cells)) return;
    if (!isBlank(cells.slice(names.length)))
      throw new BadFile('a name with a comma in it needs quotes.', line);
    const [tickerCell, kindCell, name, rank] = columns.map((column) => cells[column]?.trim() ?? '');
    const ticker = checkTicker(tickerCell.toUpperCase(), line);
    const kind = symbolKindSchema.safeParse(kindCell.toLowerCase() || 'stock').data;
    if (!kind) throw new BadFile(`the kind ${quoted(kindCell)} is neither stock nor crypto.`, line);
    if (!/^([1-9]\d{0,8}(\.0+)?)?$/.test(rank))
      throw new BadFile(`the rank ${quoted(rank)} is not a whole number from 1.`, line);
    if (name.length > MAX_NAME_LENGTH)
      throw new BadFile(`the name is longer than ${MAX_NAME_LENGTH} characters.`, line);
    if (name.includes('\uFFFD')) throw notUnicode(line);
    listings[toSymbolId(kind, ticker)] = {
      name: name.replace(/[\s\p{Cc}]+/gu, ' ') || ticker,
      rank: rank ? Number(rank) : null,
    };
  });
  return listings;
}
