// Finds the lists in a JSON document that could be tables, however deep a wrapper holds them.
import { BadFile, quotedMessage } from '../badFile';
import { MAX_ROWS, MAX_TICKERS } from '../files/limits';
import { findColumn, plainName } from '../reading/columnNames';
import { countOf } from '../reading/rows';
import { looksLikeTime } from '../reading/times';
import { zoneOffset } from '../series/openingTimes';
import { checkGridSize, type CellGrid } from './grid';

type JsonObject = Record<string, unknown>;
type Metadata = Pick<CellGrid, 'ticker' | 'zone'>;
type Cells = Pick<CellGrid, 'header' | 'rows'>;

const MAX_DEPTH = 8;
const METADATA_KEY = /^meta/i;
const CLOSES_KEY = /^[^a-z]*$|^(data|values|series|chart)$|[Pp]rices?$|[Cc]loses?$/;
const PLURAL = /^(date|time|open|high|low|close|price|volume)s$/i;
const MESSAGE_KEY = /error|message|msg|^(note|information|description|detail|reason)$/i;

const isList = (value: unknown): value is unknown[] => Array.isArray(value);
const isScalar = (value: unknown): boolean => typeof value !== 'object' || value === null;
const isObject = (value: unknown): value is JsonObject => !isScalar(value) && !isList(value);
const isColumn = (value: unknown): value is unknown[] =>
  isList(value) && value.length > 0 && isScalar(value[0]);

/** One document, or one on each line. */
export function parseJson(fileText: string): unknown {
  // Python writes a missing number as NaN.
  const text = fileText.replace(/(?<=[:,[\s])NaN(?=\s*[,\]}])/g, 'null');
  // Checked first, since parsing builds every value at once. A row may take two lists or objects.
  if (text.length > MAX_ROWS)
    checkGridSize((countOf(text, '[') + countOf(text, '{')) / 2, countOf(text, ','));
  const lines = /^\s*[[{].*[\]}][ \t\r]*\n\s*[[{]/.test(text.slice(0, 10_000));
  try {
    return lines
      ? text.split('\n').flatMap((line) => (line.trim() ? [JSON.parse(line) as unknown] : []))
      : JSON.parse(text);
  } catch (error) {
    const unclosed = countOf(text, '[') + countOf(text, '{') > countOf(text, ']') + countOf(text, '}');
    throw new BadFile(
      unclosed
        ? 'its JSON is cut short; download it again.'
        : `it is not valid JSON (${(error as Error).message.replace(/\s+/g, ' ')}).`,
    );
  }
}

export function jsonGrids(json: unknown): CellGrid[] {
  const grids: CellGrid[] = [];
  const visit = (value: unknown, name: string, outer: Metadata, depth: number): void => {
    if (isScalar(value) || depth > MAX_DEPTH) return;
    const metadata = isObject(value) ? metadataIn(value, outer) : outer;
    const cells = isList(value) ? listCells(value) : objectCells(value as JsonObject);
    if (cells) grids.push({ name, ...metadata, ...cells });
    else if (isList(value)) for (const item of value) visit(item, name, metadata, depth + 1);
    else {
      for (const [key, item] of Object.entries(value as JsonObject)) {
        // In { "AAPL": { "bars": […] } } the outer key is the one that tells tables apart.
        const keepsName = /[a-z]/.test(key) && /^[^a-z]+$/.test(name);
        visit(item, keepsName ? name : key, metadata, depth + 1);
      }
    }
    if (grids.length > MAX_TICKERS)
      throw new BadFile(`it passes the limit of ${MAX_TICKERS} tables in a file.`);
  };
  visit(json, '', {}, 0);
  // Pairs of a time and a volume or a profit look just like closes, so their key must vouch for them.
  return grids.filter(
    ({ name, header, rows }) =>
      header !== undefined || rows.slice(0, 1)[0].length > 2 || CLOSES_KEY.test(name),
  );
}

/** Services answer with a message in place of prices when a key is wrong or a quota is spent. */
export function noPricesIn(json: unknown, grids: CellGrid[]): BadFile {
  const message = messageIn(json, false, 0);
  if (message) return new BadFile(`it holds no prices, only the message ${quotedMessage(message)}.`);
  const names = grids.find(({ header }) => header)?.header?.join(', ');
  return new BadFile(
    `its JSON holds no list of dates and closes${names ? `; the first list has ${quotedMessage(names)}` : ''}.`,
  );
}

function messageIn(value: unknown, isMessage: boolean, depth: number): string | undefined {
  if (typeof value === 'string') return isMessage && !/^(ok|success)$/i.test(value) ? value : undefined;
  if (isScalar(value) || depth > 3 || (isList(value) && !isMessage)) return undefined;
  const parts = Object.entries(value as JsonObject).map(([key, item]) =>
    messageIn(item, isMessage || MESSAGE_KEY.test(key), depth + 1),
  );
  return parts.filter(Boolean).join(': ');
}

function metadataIn(object: JsonObject, outer: Metadata): Metadata {
  const metadata = object[Object.keys(object).find((key) => METADATA_KEY.test(key)) ?? ''];
  const texts = [object, isObject(metadata) ? metadata : {}]
    .flatMap((part) => Object.entries(part))
    .filter((entry): entry is [string, string] => typeof entry[1] === 'string' && entry[1] !== '');
  const ticker = texts.find(([key]) => /^(symbol|ticker|instrument|pair|datasetcode)$/.test(plainName(key)));
  // An abbreviation such as IST names several zones.
  const zone = texts.find(
    ([key, text]) =>
      /^(timezone|exchangetimezonename)$/.test(plainName(key)) &&
      text.includes('/') &&
      !Number.isNaN(zoneOffset(text, 0)),
  );
  return { ticker: ticker?.[1].toUpperCase() ?? outer.ticker, zone: zone?.[1] ?? outer.zone };
}

function listCells(list: unknown[]): Cells | undefined {
  if (list.length === 0) return undefined;
  if (list.every(isList)) return isColumn(list[0]) ? { rows: list } : undefined;
  const records = list.filter(isObject);
  return records.length > 0 && !holdsList(records[0], 0) ? recordCells(records) : undefined;
}

/** Whether an object wraps further lists. A list of words, such as tags, may belong to a row. */
function holdsList(value: unknown, depth: number): boolean {
  if (isList(value)) return value.length > 0 && (typeof value[0] !== 'string' || looksLikeTime(value[0]));
  return isObject(value) && depth < 3 && Object.values(value).some((item) => holdsList(item, depth + 1));
}

/** Objects as rows. The fields of a nested object, as in { time, mid: { o, h, l, c } }, count as the row's own. */
function recordCells(records: JsonObject[]): Cells {
  const columns = new Map<string, number>();
  const fill = (row: unknown[], record: JsonObject, depth: number): unknown[] => {
    const nested: JsonObject[] = [];
    for (const key in record) {
      const value = record[key];
      if (isObject(value)) nested.push(value);
      else row[columns.get(key) ?? columns.set(key, columns.size).size - 1] ??= value;
    }
    checkGridSize(records.length, records.length * columns.size);
    if (depth < 2) for (const inner of nested) fill(row, inner, depth + 1);
    return row;
  };
  const rows = records.map((record) => fill([], record, 0));
  for (const row of rows) row.length = columns.size;
  return { header: [...columns.keys()], rows };
}

function objectCells(object: JsonObject): Cells | undefined {
  return (
    rowsUnderNames(object) ??
    coinGeckoChart(object) ??
    rowsByDate(object) ??
    columnsByIndex(object) ??
    parallelArrays(object)
  );
}

/** { columns: […], data: [[…], …] }, with the dates perhaps apart in an `index`, as pandas writes them. */
function rowsUnderNames(object: JsonObject): Cells | undefined {
  const names = object.columns ?? object.column_names ?? object.fields ?? object.header ?? object.headers;
  const rows = Object.values(object).find(
    (value): value is unknown[][] =>
      value !== names && isList(value) && value.length > 0 && value.every(isList),
  );
  if (!isList(names) || !rows) return undefined;
  const header = names.map((name) => (isObject(name) ? name.name : isList(name) ? name.join('_') : name));
  const { index } = object;
  if (!isList(index)) return { header, rows };
  return { header: ['', ...header], rows: rows.map((row, i) => [index[i], ...row]) };
}

/** The header is that of CoinGecko's CSV, which marks the prices as snapshots. */
function coinGeckoChart({ prices, total_volumes: volumes }: JsonObject): Cells | undefined {
  if (!isList(prices) || !isList(volumes)) return undefined;
  const volumeAt = new Map(volumes.filter(isList).map(([time, volume]) => [time, volume]));
  const rows = prices.filter(isList).map(([time, price]) => [time, price, volumeAt.get(time)]);
  return { header: ['snapped_at', 'price', 'total_volume'], rows };
}

/** { "2024-01-15": { open, … }, … }, or with a close alone for each date, or by row numbers. */
function rowsByDate(object: JsonObject): Cells | undefined {
  const dates = Object.keys(object);
  if (dates.length === 0 || holdsList(object[dates[0]], 0)) return undefined;
  if (dates[0] === '0') return listCells(Object.values(object));
  if (!looksLikeTime(dates[0])) return undefined;
  return recordCells(
    Object.entries(object).map(([date, row]) => (isObject(row) ? { date, ...row } : { date, close: row })),
  );
}

/** { Close: { "1705276800000": 100, … }, … }, which is what pandas writes by default. */
function columnsByIndex(object: JsonObject): Cells | undefined {
  const columns = Object.values(object);
  if (columns.length === 0 || !columns.every(isObject)) return undefined;
  const index = Object.keys(columns[0]);
  const [first = ''] = index;
  if (!/^-?\d/.test(first) || !columns.every((column) => first in column && isScalar(column[first])))
    return undefined;
  checkGridSize(index.length, index.length * columns.length);
  return {
    header: ['', ...Object.keys(object)],
    rows: index.map((key) => [key, ...columns.map((column) => column[key])]),
  };
}

/** { t: […], o: […], … }. The prices may lie deeper than their times, as Yahoo's do. */
function parallelArrays(object: JsonObject): Cells | undefined {
  const keys = Object.keys(object).filter((key) => isColumn(object[key]));
  const times = object[keys[findColumn(keys.map(singularName), 'date')]];
  if (!isColumn(times)) return undefined;
  const columns = new Map<string, unknown[]>();
  const gather = (value: unknown, key: string, depth: number): void => {
    if (isColumn(value)) {
      if (value.length !== times.length && findColumn([singularName(key)], 'close') < 0) return;
      if (columns.has(key)) throw new BadFile(`it has several lists named ${quotedMessage(key)}.`);
      if (value.length !== times.length)
        throw new BadFile(`it has ${times.length} times and ${value.length} closes.`);
      columns.set(key, value);
    } else if (!isScalar(value) && depth <= 4 && !METADATA_KEY.test(key)) {
      for (const [inner, item] of Object.entries(value as JsonObject)) gather(item, inner, depth + 1);
    }
  };
  gather(object, '', 0);
  const lists = [...columns.values()];
  return {
    header: [...columns.keys()].map((key) => key.replace(PLURAL, '$1')),
    rows: times.map((_, i) => lists.map((list) => list[i])),
  };
}

function singularName(key: string): string {
  return plainName(key.replace(PLURAL, '$1'));
}
