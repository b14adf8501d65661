import type { RateLimit } from '../../rate-limiter.js';

/** Per address, so it allows for a race's field signing in behind one carrier address. */
export const SIGN_IN_RATE_LIMIT: RateLimit = {
  name: 'sign-in requests',
  maxCount: 3000,
  windowSec: 60,
};
