import type { ErrorBody } from '../../api/types.gen';

const TRANSIENT_CLIENT_STATUSES = [401, 408, 429];

/** An error response from the Milecall server. */
export class ApiError extends Error {
  readonly code: string;
  readonly details: ErrorBody['error']['details'];

  constructor(
    readonly status: number,
    { error }: ErrorBody,
  ) {
    super(error.message);
    this.code = error.code;
    this.details = error.details;
  }
}

/** No connection, a timeout, or a response from something else, such as a captive portal. */
export class NetworkError extends Error {
  constructor(cause: unknown) {
    super('The request received no valid response from the server', { cause });
  }
}

export function hasStatus(error: unknown, status: number): boolean {
  return error instanceof ApiError && error.status === status;
}

/** Whether the server would give the same refusal if the request were repeated. */
export function isRejection(error: unknown): error is ApiError {
  return (
    error instanceof ApiError &&
    error.status < 500 &&
    !TRANSIENT_CLIENT_STATUSES.includes(error.status)
  );
}
