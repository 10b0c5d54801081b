import type { ReactElement } from 'react';
import { Page } from '@/components/screens/Page';

export function EchoScreen(): ReactElement {
  return <Page title="Echo">{null}</Page>;
}
