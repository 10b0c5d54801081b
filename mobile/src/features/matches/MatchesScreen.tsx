import type { ReactElement } from 'react';
import { Page } from '@/components/screens/Page';

export function MatchesScreen(): ReactElement {
  return <Page title="Matches">{null}</Page>;
}
