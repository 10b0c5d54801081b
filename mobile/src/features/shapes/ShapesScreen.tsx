import type { ReactElement } from 'react';
import { Page } from '@/components/screens/Page';

export function ShapesScreen(): ReactElement {
  return <Page title="Shapes">{null}</Page>;
}
