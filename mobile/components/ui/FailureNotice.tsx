import type { ReactElement } from 'react';
import { describeFailure } from '@/services/api/failure';
import { Notice } from './Notice';

export function FailureNotice({ error, onRetry }: { error: unknown; onRetry?: () => void }): ReactElement {
  return <Notice {...describeFailure(error, onRetry)} />;
}
