import type { ReactElement } from 'react';
import { Page } from '@/components/screens/Page';

export function AlertsScreen(): ReactElement {
  return <Page title="Alerts">{null}</Page>;
}
