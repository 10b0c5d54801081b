import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StackRoutes } from '@/constants/routes';
import { SearchGate } from '@/src/features/matches';
import { RecordView } from '@/src/features/record';

export function RecordScreen({ route }: NativeStackScreenProps<StackRoutes, 'Record'>): ReactElement {
  const { t } = useTranslation();
  return (
    <SearchGate title={t('record.untitled')} params={route.params}>
      {(search) => <RecordView search={search} />}
    </SearchGate>
  );
}
