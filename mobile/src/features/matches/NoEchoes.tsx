import { MIN_SIMILARITY, type MatchFilters } from '@echoes/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyView } from '@/components/ui/EmptyView';
import type { SearchParams } from '@/constants/routes';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { FILTER_KEYS, filtersOf } from '@/lib/findings';
import { frameOf } from './searchParams';

const NO_FILTERS: MatchFilters = Object.fromEntries(FILTER_KEYS.map((key) => [key, undefined]));

export function NoEchoes({ search }: { search: SearchParams }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const filtered = Object.keys(filtersOf(search)).length > 0;
  const clear = { label: t('matches.filters.clear'), onPress: () => navigation.setParams(NO_FILTERS) };
  const reframe = {
    label: t('matches.reframe'),
    onPress: () => navigation.popTo('Frame', frameOf(search)),
  };
  return (
    <EmptyView
      icon="search"
      title={t('matches.none')}
      hint={t(filtered ? 'matches.noneFilteredHint' : 'matches.noneHint', { floor: MIN_SIMILARITY })}
      action={filtered ? clear : reframe}
    />
  );
}
