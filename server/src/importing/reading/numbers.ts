import type { DecimalMark } from '../options';

const MAX_LENGTH = 64;
const MISSING = /^(|null|nan|n\/?[ad]|none|nil|undefined|\.|[-–—]+|#[a-z/\d]+[!?]?)$/i;
/** Currency signs and codes, and what spreadsheets put around a number to keep it as text. */
const WRAPPING = /^=?["']|"$|[A-Z]{0,2}\p{Sc}|^(USD|EUR|GBP|CHF)|(USD|EUR|GBP|CHF|PLN|zł)$/gu;
const SUFFIX_EXPONENTS: Record<string, number> = { k: 3, m: 6, b: 9, t: 12 };

const GRAMMARS: Record<DecimalMark, RegExp> = {
  point: /^([+-]?)(\d*|[1-9]\d{0,2}(?:[, '’]\d{2,3})*[, '’]\d{3})(?:\.(\d*))?(?:e([+-]?\d+)| ?([kmbt]))?$/i,
  comma: /^([+-]?)(\d*|[1-9]\d{0,2}(?:[. '’]\d{3})+)(?:,(\d*))?(?:e([+-]?\d+)| ?([kmbt]))?$/i,
};

function unwrap(cell: string): string {
  return cell
    .trim()
    .replace(WRAPPING, '')
    .replace(/\s/g, ' ')
    .replace('−', '-')
    .trim()
    .replace(/^\((.*)\)$/, '-$1');
}

/** NaN for a cell that says it has no value, and undefined for one that is no number. */
export function readNumberCell(cell: string, mark: DecimalMark): number | undefined {
  if (cell.length > MAX_LENGTH) return undefined;
  if (mark === 'point' && /^\d+(\.\d+)?$/.test(cell)) return Number(cell);
  const text = unwrap(cell);
  if (MISSING.test(text)) return NaN;
  const parts = GRAMMARS[mark].exec(text);
  if (!parts) return undefined;
  const [, sign, whole, fraction = '', exponent, suffix] = parts;
  const power = suffix ? SUFFIX_EXPONENTS[suffix.toLowerCase()] : (exponent ?? 0);
  const value = Number(`${sign}${whole.replace(/\D/g, '')}.${fraction}e${power}`);
  return Number.isFinite(value) ? value : undefined;
}

export function looksNumeric(cell: string): boolean {
  return /\d/.test(cell) && (readNumberCell(cell, 'point') ?? readNumberCell(cell, 'comma')) !== undefined;
}

/** The decimal mark that a cell proves, or `either` for one like 1,234 whose value depends on it. */
export function markShownBy(cell: string): DecimalMark | 'either' | undefined {
  const [point, comma] = [readNumberCell(cell, 'point'), readNumberCell(cell, 'comma')];
  if (Object.is(point, comma)) return undefined;
  return comma === undefined ? 'point' : point === undefined ? 'comma' : 'either';
}
