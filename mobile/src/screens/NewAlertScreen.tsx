import type { ReactElement } from 'react';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { NewAlertForm } from '@/src/features/alerts';

export function NewAlertScreen(): ReactElement {
  const navigation = useAppNavigation();
  return <NewAlertForm onAdded={() => navigation.popTo('Tabs', { screen: 'Alerts' })} />;
}
