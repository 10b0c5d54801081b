import type { TFunction } from 'i18next';
import { formatMove } from '@/lib/format';
import type { Workspace } from './workspace';

export function describeStanding(
  t: TFunction,
  { status, realisedMovePct, followed, window }: Workspace,
): string {
  if (realisedMovePct !== null) return t('saved.playedOut', { move: formatMove(realisedMovePct) });
  if (status === 'played_out') return t('saved.noOutcome');
  return t('saved.pending', { passed: followed.length, horizon: window.horizon });
}
