import { DAY_MS } from '@echoes/core';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { t } from 'i18next';

/** "12 days old", once the newest candle is over a week old. */
export function priceAge(lastT: number): string | null {
  const now = Date.now();
  if (Math.floor((now - lastT) / DAY_MS) <= 7) return null;
  return t('market.age', { span: formatDistanceStrict(now, lastT, { roundingMethod: 'floor' }) });
}
