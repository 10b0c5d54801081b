import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Bones } from '@/components/ui/Bones';
import { Vacancy } from '@/components/ui/Vacancy';
import { failureCode, isTransient } from '@/services/api/failure';

interface AwaitedProps<Data> {
  query: { data: Data | undefined; error: unknown; isFetching: boolean; refetch: () => unknown };
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Shows a query's data if there is any, and else its skeleton or its failure in plain words. */
export function Awaited<Data>({ query, skeleton = <Bones />, children }: AwaitedProps<Data>): ReactNode {
  const { t } = useTranslation();
  if (query.data !== undefined) return children(query.data);
  if (!query.error || query.isFetching) return skeleton;
  const code = failureCode(query.error);
  return (
    <Vacancy
      glyph={code === 'offline' ? 'wifi' : 'exclamation'}
      title={t(`failure.${code}.title`)}
      hint={t(`failure.${code}.hint`)}
      action={
        isTransient(query.error)
          ? { label: t('common.retry'), onPress: () => void query.refetch() }
          : undefined
      }
    />
  );
}
