import type { ErrorCode, Schemas } from './types';

/** The server answered with an error status. */
export class ApiError extends Error {
  readonly status: number;
  readonly code: ErrorCode;
  readonly fieldNames: string[];

  constructor(status: number, body: Schemas['ErrorResponse']) {
    super(body.detail);
    this.status = status;
    this.code = body.code;
    this.fieldNames = Object.keys(body.fields ?? {});
  }
}

/** The server was unreachable or too slow. It may or may not have received the request. */
export class OfflineError extends Error {}

export function hasErrorCode(error: unknown, code: ErrorCode): boolean {
  return error instanceof ApiError && error.code === code;
}

export function isAccessError(error: unknown): error is ApiError {
  return error instanceof ApiError && (error.status === 403 || error.status === 404);
}
