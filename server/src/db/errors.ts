import { DrizzleQueryError } from 'drizzle-orm';

const FOREIGN_KEY_VIOLATION = '23503';
const DEADLOCK_DETECTED = '40P01';

// Socket errors, then the SQLSTATE classes for connection failure, shutdown and too many clients.
const CONNECTION_ERROR_CODE =
  /^(ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|EHOSTUNREACH|0800.|57P0.|53300)$/;

// node-postgres gives its own connection errors no code.
const CONNECTION_ERROR_MESSAGE =
  /^(Connection terminated|timeout exceeded when trying to connect|Client has encountered a connection error)/;

/** Returns the driver's error. Drizzle's wrapper repeats the query parameters in its message. */
export function unwrapQueryError(error: unknown): unknown {
  return error instanceof DrizzleQueryError ? error.cause : error;
}

export function getErrorCode(thrown: unknown): string | undefined {
  const error = unwrapQueryError(thrown);
  return error instanceof Error && 'code' in error ? String(error.code) : undefined;
}

export function isForeignKeyViolation(error: unknown): boolean {
  return getErrorCode(error) === FOREIGN_KEY_VIOLATION;
}

export function isDeadlock(error: unknown): boolean {
  return getErrorCode(error) === DEADLOCK_DETECTED;
}

export function isConnectionError(thrown: unknown): boolean {
  const error = unwrapQueryError(thrown);
  return (
    CONNECTION_ERROR_CODE.test(getErrorCode(error) ?? '') ||
    (error instanceof Error && CONNECTION_ERROR_MESSAGE.test(error.message))
  );
}
