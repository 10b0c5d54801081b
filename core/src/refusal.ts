export const ERROR_STATUS = {
  bad_request: 400,
  not_found: 404,
  unknown_symbol: 404,
  no_prices: 404,
  too_large: 413,
  window_mismatch: 422,
  not_enough_history: 422,
  flat_window: 422,
  broken_window: 422,
  pegged_symbol: 422,
  flat_shape: 422,
  alert_limit: 422,
  rate_limited: 429,
  internal: 500,
  busy: 503,
  database_unavailable: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS;

/** A request that we decline for a documented reason; its message is fit to show. */
export class Refusal extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
  ) {
    super(message);
  }

  toJSON(): { code: ErrorCode; message: string } {
    return { code: this.code, message: this.message };
  }
}
