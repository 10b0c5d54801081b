import { FLAG_FILTERS, tickerOf, type MatchFilters } from '@echoes/core';
import { t } from 'i18next';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { FILTER_KEYS, filtersOf } from '@/lib/findings';
import { formatCandleDate } from '@/lib/format';
import { rememberSearch } from './searchSettings';

/** More symbols than this are counted instead. */
const SYMBOLS_NAMED = 4;

export const yearOf = (time: number): number => new Date(time).getUTCFullYear();
export const yearStart = (year: number): number => Date.UTC(year, 0);
export const yearEnd = (year: number): number => yearStart(year + 1) - 1;

/** The app sets whole years, but a link may hold any date. */
function limitName(time: number | undefined, edgeOf: (year: number) => number): string | undefined {
  if (time === undefined) return undefined;
  return time === edgeOf(yearOf(time)) ? `${yearOf(time)}` : formatCandleDate(time, '1d');
}

function datesName({ fromT, toT }: MatchFilters): string | undefined {
  const [from, to] = [limitName(fromT, yearStart), limitName(toT, yearEnd)];
  if (from === to) return from;
  if (from && to) return `${from}–${to}`;
  return from ? t('matches.filters.since', { from }) : to && t('matches.filters.until', { to });
}

interface ActiveFilter {
  name: string;
  /** The filters that are left without it. */
  others: MatchFilters;
}

/** `ticker` is the window's own. */
export function listFilters(filters: MatchFilters, ticker: string): ActiveFilter[] {
  const { scope = 'all', symbolIds = [] } = filters;
  const active: ActiveFilter[] = [];
  const add = (name: string, off: MatchFilters): void =>
    void active.push({ name, others: filtersOf({ ...filters, ...off }) });

  if (scope !== 'all') add(t(`matches.filters.scope.${scope}`, { ticker }), { scope: 'all' });
  if (symbolIds.length > SYMBOLS_NAMED)
    add(t('matches.filters.symbolCount', { total: symbolIds.length }), { symbolIds: [] });
  else
    for (const id of symbolIds) add(tickerOf(id), { symbolIds: symbolIds.filter((other) => other !== id) });
  const dates = datesName(filters);
  if (dates) add(dates, { fromT: undefined, toT: undefined });
  for (const flag of FLAG_FILTERS)
    if (filters[flag]) add(t(`matches.filters.${flag}.name`), { [flag]: false });
  return active;
}

export function filterNames(filters: MatchFilters, ticker: string): string[] {
  return listFilters(filters, ticker).map(({ name }) => name);
}

/** Replaces the filters in this screen's address, and remembers them for the next search. */
export function useSetFilters(): (filters: MatchFilters) => void {
  const navigation = useAppNavigation();
  return (filters) => {
    navigation.setParams(Object.fromEntries(FILTER_KEYS.map((key) => [key, filters[key]])));
    rememberSearch({ filters });
  };
}
