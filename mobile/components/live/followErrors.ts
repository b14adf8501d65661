import { ApiError } from '../../services/api/errors';
import { SocketError } from '../../services/live/protocol';
import { describeRequestError } from '../app/requestErrors';

export const WRONG_CODE_MESSAGE = 'No runner has that code. Check it, or ask them for a new link.';

const MESSAGES_BY_CODE: Partial<Record<string, string>> = {
  not_found: WRONG_CODE_MESSAGE,
  rate_limited: 'Too many codes tried. Wait ten minutes and try again.',
  too_many_follows: 'You follow as many runners as Milecall allows. Unfollow one first.',
};

export function describeFollowError(error: Error): string {
  const hasCode = error instanceof ApiError || error instanceof SocketError;
  return (hasCode && MESSAGES_BY_CODE[error.code]) || describeRequestError(error);
}
