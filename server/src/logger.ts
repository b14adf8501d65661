import { pino, type DestinationStream, type Logger } from 'pino';
import { getErrorCode, unwrapQueryError } from './db/errors.js';

const SENSITIVE_KEYS = ['accessToken', 'refreshToken', 'password', 'shareCode', 'lat', 'lon'];

/** Keeps only fields that cannot hold query parameters or row values. */
function serializeError(thrown: unknown): object {
  const error = unwrapQueryError(thrown);
  if (!(error instanceof Error)) return { type: typeof error };
  return {
    type: error.name,
    code: getErrorCode(error),
    message: error.message,
    stack: error.stack,
  };
}

export function createLogger(level: string, destination?: DestinationStream): Logger {
  const redact = SENSITIVE_KEYS.flatMap((key) => [key, `*.${key}`]);
  return pino({ level, redact, serializers: { err: serializeError } }, destination);
}
