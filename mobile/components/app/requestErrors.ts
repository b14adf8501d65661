import { hasStatus, isRejection, NetworkError } from '../../services/api/errors';

/** The server words its refusals for the runner; other failures are not. */
export function describeRequestError(error: Error): string {
  if (error instanceof NetworkError)
    return 'Couldn’t reach Milecall. Check your connection and try again.';
  if (hasStatus(error, 429)) return 'Too many tries. Wait a few minutes and try again.';
  return isRejection(error)
    ? error.message
    : 'Something went wrong on our side. Try again in a moment.';
}
