import type { ReactElement } from 'react';
import { Page } from '@/components/screens/Page';

export function SettingsScreen(): ReactElement {
  return <Page title="Settings">{null}</Page>;
}
