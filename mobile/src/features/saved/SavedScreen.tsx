import type { ReactElement } from 'react';
import { Page } from '@/components/screens/Page';

export function SavedScreen(): ReactElement {
  return <Page title="Saved">{null}</Page>;
}
