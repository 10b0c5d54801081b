import type { ReactElement } from 'react';
import { Page } from '@/components/screens/Page';

export function FrameScreen(): ReactElement {
  return <Page title="Frame">{null}</Page>;
}
