import type { SymbolKind } from '@echoes/core';
import type { StoredTimeframe } from '../archive/timeframes';

export const DATE_ORDERS = ['dmy', 'mdy', 'ymd'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

export const DECIMAL_MARKS = ['point', 'comma'] as const;
export type DecimalMark = (typeof DECIMAL_MARKS)[number];

/** What the operator says of the files. Whatever is left out is worked out from each file. */
export interface ImportOptions {
  kind?: SymbolKind;
  ticker?: string;
  timeframe?: StoredTimeframe;
  dateOrder?: DateOrder;
  decimal?: DecimalMark;
  /** An IANA time zone or a fixed offset, for times that state none. */
  zone?: string;
  replace?: boolean;
}
