import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StackRoutes } from '@/constants/routes';
import { ShareMatchesButton } from '@/src/features/export';
import { MatchesView, SearchGate } from '@/src/features/matches';
import { RecordLink } from '@/src/features/record';

export function MatchesScreen({ route }: NativeStackScreenProps<StackRoutes, 'Matches'>): ReactElement {
  const { t } = useTranslation();
  return (
    <SearchGate title={t('matches.untitled')} params={route.params}>
      {(search) => (
        <MatchesView
          search={search}
          shareButton={(answer) => <ShareMatchesButton search={search} answer={answer} />}
          recordLink={<RecordLink search={search} />}
        />
      )}
    </SearchGate>
  );
}
