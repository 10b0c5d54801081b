import type { ShapeQuery, ShapeResponse } from '@echoes/core';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Awaited } from '@/components/screens/Awaited';
import { Page } from '@/components/screens/Page';
import { Vacancy } from '@/components/ui/Vacancy';
import { shapeMatchesQuery } from '@/hooks/queries/shapes';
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
      <Awaited query={results}>{() => null}</Awaited>
    </Page>
  );
}

export function NoSearch(): ReactElement {
  const { t } = useTranslation();
  return (
    <Page title={t('tabs.Shapes')}>
      <Vacancy glyph="pencil" title={t('shapes.gone')} hint={t('shapes.goneHint')} />
    </Page>
  );
}
