import { MIN_SIMILARITY, type Searched } from '@echoes/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyView } from '@/components/ui/EmptyView';
import type { SearchParams } from '@/constants/routes';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { filtersOf } from '@/lib/findings';
import { useSetFilters } from './filters';
import { frameOf } from './searchParams';

export function NoEchoes({ search, searched }: { search: SearchParams; searched?: Searched }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const setFilters = useSetFilters();
  const filtered = Object.keys(filtersOf(search)).length > 0;
  const cause = !filtered ? 'shape' : searched?.symbols === 0 ? 'noPrices' : 'filters';
  const clear = { label: t('matches.filters.clear'), onPress: () => setFilters({}) };
  const reframe = { label: t('matches.reframe'), onPress: () => navigation.popTo('Frame', frameOf(search)) };
  return (
    <EmptyView
      icon="search"
      title={t(`matches.none.${cause}.title`)}
      hint={t(`matches.none.${cause}.hint`, { floor: MIN_SIMILARITY })}
      action={filtered ? clear : reframe}
    />
  );
}
