// The sentences that Echo and its exports share.
import { moveAtScale, PRESET_IDS, tickerOf, type MatchFilters } from '@echoes/core';
import { t } from 'i18next';
import type { Findings } from '@/lib/findings';
import { formatSignedPct } from '@/lib/format';
import { filterNames } from '@/src/features/matches';

/** The user's ticker, or the name of the shape that was searched for. */
export function subjectName(subject: Findings['subject']): string {
  if (subject.kind === 'window') return tickerOf(subject.window.symbolId);
  const preset = PRESET_IDS.find((id) => id === subject.presetId);
  return t(preset ? `shapes.preset.${preset}` : 'echo.drawn');
}

/** "ED moved +4.2%; +28.0% at PLTR’s size" */
export function echoMoveText(subject: Findings['subject'], match: Findings['matches'][number]): string {
  const { ticker, forwardReturnPct, scale } = match;
  const [move, scaled] = [forwardReturnPct, moveAtScale(forwardReturnPct, scale)].map(formatSignedPct);
  const name = subjectName(subject);
  const form = move === scaled ? 'plain' : name === ticker ? 'sameSymbol' : 'scaled';
  return t(`echo.moved.${form}`, { ticker, move, scaled, name });
}

/** "−2.1% to +4.0%" */
export function spanText(lowPct: number, highPct: number): string {
  return t('echo.span', { low: formatSignedPct(lowPct), high: formatSignedPct(highPct) });
}

/** "Filters: Coins · Earlier only", or null with none. */
export function filtersText(filters: MatchFilters | undefined, ticker: string): string | null {
  const names = filterNames(filters ?? {}, ticker);
  return names.length === 0 ? null : t('echo.filters', { names: names.join(' · ') });
}
