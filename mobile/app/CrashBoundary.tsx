import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { Page } from '@/components/screens/Page';
import { EmptyView } from '@/components/ui/EmptyView';
import { queryCache } from '@/services/queryCache';

/** Keeps a screen's crash to that screen. Back and the tabs go on working. */
export function CrashBoundary({ children }: { children: ReactNode }): ReactElement {
  return (
    // A cached answer may be the cause, so the screen starts again without the ones that it held.
    <ErrorBoundary
      FallbackComponent={CrashPage}
      onReset={() => queryCache.removeQueries({ type: 'inactive' })}
    >
      {children}
    </ErrorBoundary>
  );
}

function CrashPage({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Page title={t('crash.page')}>
      <EmptyView
        icon="exclamation"
        title={t('crash.title')}
        hint={t('crash.hint')}
        action={{ label: t('common.retry'), onPress: () => resetErrorBoundary() }}
      />
    </Page>
  );
}
