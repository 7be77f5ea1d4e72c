import type { ErrorResponse } from './generated';

const UNAVAILABLE_STATUSES = [429, 502, 503, 504];

/** The server responded with an error. `message` is written for the user. */
export class ApiError extends Error {
  readonly code: string;
  readonly field: string | null;

  constructor(
    readonly status: number,
    body: Partial<ErrorResponse> | null,
  ) {
    super(body?.message ?? 'Ledgerline is unavailable right now. Try again in a moment.');
    this.code = body?.code ?? 'unknown';
    this.field = body?.field ?? null;
  }
}

/** No response arrived, so a write may or may not have been applied. */
export class NetworkError extends Error {
  constructor(reason: 'timeout' | 'unreachable') {
    super(
      reason === 'timeout'
        ? 'This is taking too long. Check your connection and try again.'
        : 'Can’t reach Ledgerline. Check your connection and try again.',
    );
  }
}

/** The phone itself refused or failed. `message` is written for the user. */
export class DeviceError extends Error {}

/** Returns whether the same request can succeed later without any change. */
export function isTransientError(error: unknown): boolean {
  return (
    error instanceof NetworkError ||
    (error instanceof ApiError && UNAVAILABLE_STATUSES.includes(error.status))
  );
}

export function getErrorMessage(error: unknown): string {
  return error instanceof ApiError || error instanceof NetworkError || error instanceof DeviceError
    ? error.message
    : 'Something went wrong. Try again.';
}
