import type { ShapeQuery, ShapeResponse } from '@echoes/core';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryBoundary } from '@/components/screens/QueryBoundary';
import { Page } from '@/components/screens/Page';
import { EmptyView } from '@/components/ui/EmptyView';
import { shapeMatchesQuery } from './queries';
import { useShapeHistory } from './usage';

interface LastSearchProps {
  children: (query: ShapeQuery, response: ShapeResponse) => ReactNode;
}

/** Loads the results of the last shape search, which cost nothing to see again. */
export function LastSearch({ children }: LastSearchProps): ReactElement {
  const query = useShapeHistory(({ lastQuery }) => lastQuery);
  return query ? <Loaded query={query}>{children}</Loaded> : <NoSearch />;
}

function Loaded({ query, children }: LastSearchProps & { query: ShapeQuery }): ReactNode {
  const { t } = useTranslation();
  const results = useQuery(shapeMatchesQuery(query));
  if (results.data) return children(query, results.data);
  return (
    <Page title={t('tabs.Shapes')}>
      <QueryBoundary query={results}>{() => null}</QueryBoundary>
    </Page>
  );
}

export function NoSearch(): ReactElement {
  const { t } = useTranslation();
  return (
    <Page title={t('tabs.Shapes')}>
      <EmptyView icon="pencil" title={t('shapes.gone')} hint={t('shapes.goneHint')} />
    </Page>
  );
}
