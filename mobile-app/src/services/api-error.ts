import type { ErrorCode } from '@core/api/errors';

/** A call that did not succeed. `unreachable` means no answer came, so the server may or may not have acted. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode | 'unreachable',
    /** 0 when no answer came. */
    readonly status: number,
    /** The rest of the error's body, such as `field`, `balance` or `rows`. */
    readonly details: Record<string, unknown> = {},
  ) {
    super(code);
  }
}

export function isUnreachable(error: unknown): boolean {
  return error instanceof ApiError && error.code === 'unreachable';
}

/** The record was deleted or is no longer this user's to see, so a copy of it should not be shown either. */
export function isGone(error: unknown): boolean {
  return error instanceof ApiError && (error.status === 403 || error.status === 404);
}
