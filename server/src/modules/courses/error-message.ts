import { unwrapQueryError } from '../../db/errors.js';

/** Falls back to the error's name, because a failed connection's AggregateError has no message. */
export function getErrorMessage(thrown: unknown): string {
  const error = unwrapQueryError(thrown);
  return (error instanceof Error && error.message) || String(error);
}
