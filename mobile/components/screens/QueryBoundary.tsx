import type { ReactNode } from 'react';
import { LoadingPlaceholder } from '@/components/ui/LoadingPlaceholder';
import { EmptyView } from '@/components/ui/EmptyView';
import { describeFailure, failureCode } from '@/services/api/failure';

interface QueryBoundaryProps<Data> {
  query: { data: Data | undefined; error: unknown; isFetching: boolean; refetch: () => unknown };
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Shows a query's data if there is any, and else its skeleton or its failure in plain words. */
export function QueryBoundary<Data>({
  query,
  skeleton = <LoadingPlaceholder />,
  children,
}: QueryBoundaryProps<Data>): ReactNode {
  if (query.data !== undefined) return children(query.data);
  if (!query.error || query.isFetching) return skeleton;
  return (
    <EmptyView
      icon={failureCode(query.error) === 'offline' ? 'wifi' : 'exclamation'}
      {...describeFailure(query.error, () => void query.refetch())}
    />
  );
}
