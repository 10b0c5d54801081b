import type { ReactElement } from 'react';
import { LastSearch, ShapeResults } from '@/src/features/shapes';

export function ShapeResultsScreen(): ReactElement {
  return <LastSearch>{(query, response) => <ShapeResults query={query} response={response} />}</LastSearch>;
}
