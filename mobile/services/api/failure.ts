import type { ErrorCode } from '@echoes/core';
import { t } from 'i18next';

type FailureCode = ErrorCode | 'offline' | 'unreachable' | 'insecure_address';

export class ApiFailure extends Error {
  constructor(
    readonly code: FailureCode,
    readonly status: number | null = null,
  ) {
    super(code);
  }
}

export function failureCode(error: unknown): FailureCode {
  return error instanceof ApiFailure ? error.code : 'internal';
}

/** False when the server understood and declined, so that asking again would change nothing. */
export function isTransient(error: unknown): boolean {
  const status = error instanceof ApiFailure ? error.status : null;
  return status === null || status === 429 || status >= 500;
}

interface FailureWords {
  title: string;
  hint: string;
  action?: { label: string; onPress: () => void };
}

/** A failed call in plain words, with the retry where one could help. */
export function describeFailure(error: unknown, retry?: () => void): FailureWords {
  const code = failureCode(error);
  return {
    title: t(`failure.${code}.title`),
    hint: t(`failure.${code}.hint`),
    action: retry && isTransient(error) ? { label: t('common.retry'), onPress: retry } : undefined,
  };
}
