import type { Unsubscribe } from './common';

export interface Clock {
  /** Epoch milliseconds. */
  getTimeMs(): number;
  /** Best effort: Android suspends JavaScript timers in the background. */
  startInterval(callback: () => void, intervalMs: number): Unsubscribe;
}
