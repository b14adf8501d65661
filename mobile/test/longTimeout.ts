import { MS_PER_MINUTE } from '../lib/units';

/** For a test that simulates hours of a run or loads the whole app, which a busy machine slows. */
export const LONG_TEST_TIMEOUT_MS = 5 * MS_PER_MINUTE;
