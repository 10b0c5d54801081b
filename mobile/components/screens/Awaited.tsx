import type { ReactNode } from 'react';
import { Bones } from '@/components/ui/Bones';
import { Vacancy } from '@/components/ui/Vacancy';
import { describeFailure, failureCode } from '@/services/api/failure';

interface AwaitedProps<Data> {
  query: { data: Data | undefined; error: unknown; isFetching: boolean; refetch: () => unknown };
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Shows a query's data if there is any, and else its skeleton or its failure in plain words. */
export function Awaited<Data>({ query, skeleton = <Bones />, children }: AwaitedProps<Data>): ReactNode {
  if (query.data !== undefined) return children(query.data);
  if (!query.error || query.isFetching) return skeleton;
  return (
    <Vacancy
      glyph={failureCode(query.error) === 'offline' ? 'wifi' : 'exclamation'}
      {...describeFailure(query.error, () => void query.refetch())}
    />
  );
}
