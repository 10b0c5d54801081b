import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StackRoutes } from '@/constants/routes';
import { MatchesView } from './MatchesView';
import { SearchGate } from './SearchGate';

export function MatchesScreen({ route }: NativeStackScreenProps<StackRoutes, 'Matches'>): ReactElement {
  const { t } = useTranslation();
  return (
    <SearchGate title={t('matches.untitled')} params={route.params}>
      {(search) => <MatchesView search={search} />}
    </SearchGate>
  );
}
