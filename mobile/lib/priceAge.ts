import { DAY_MS } from '@echoes/core';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { t } from 'i18next';
import { formatCandleDate } from './format';

/** "12 days old", once the newest candle is over a week old. */
export function priceAge(lastT: number): string | null {
  const now = Date.now();
  if (Math.floor((now - lastT) / DAY_MS) <= 7) return null;
  return t('market.age', { span: formatDistanceStrict(now, lastT, { roundingMethod: 'floor' }) });
}

/** "6 Dec 2024 · 12 days old", or the date alone while it is recent. */
export function dateWithAge(lastT: number): string {
  return [formatCandleDate(lastT, '1d'), priceAge(lastT)].filter(Boolean).join(' · ');
}
