import type { ErrorCode } from '@echoes/core';

export type FailureCode = ErrorCode | 'offline' | 'unreachable' | 'insecure_address';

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
