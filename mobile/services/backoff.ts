import type { Unsubscribe } from '../platform/common';
import type { Scheduler } from './scheduler';

const INITIAL_DELAY_MS = 2000;
const MAX_DELAY_MS = 120_000;
/** Spreads the retries of a whole field of runners after a server outage. */
const MAX_JITTER_FRACTION = 0.5;

/** Exponential backoff, tracked separately for each key. */
interface Backoff {
  isDelayed(key: string): boolean;
  startDelay(key: string, fixedDelayMs?: number): void;
  resetDelay(key: string): void;
  resetAllDelays(): void;
}

function getDelayMs(failureCount: number): number {
  const delayMs = Math.min(INITIAL_DELAY_MS * 2 ** failureCount, MAX_DELAY_MS);
  return delayMs * (1 - Math.random() * MAX_JITTER_FRACTION);
}

export function createBackoff(scheduler: Scheduler, onDelayEnded: () => void): Backoff {
  const failureCounts = new Map<string, number>();
  const activeDelays = new Map<string, Unsubscribe>();

  function startDelay(key: string, fixedDelayMs?: number): void {
    const failureCount = failureCounts.get(key) ?? 0;
    failureCounts.set(key, failureCount + 1);
    const cancelDelay = scheduler.setDeadline(fixedDelayMs ?? getDelayMs(failureCount), () => {
      activeDelays.delete(key);
      onDelayEnded();
    });
    activeDelays.set(key, cancelDelay);
  }

  function resetDelay(key: string): void {
    activeDelays.get(key)?.();
    activeDelays.delete(key);
    failureCounts.delete(key);
  }

  return {
    isDelayed: (key) => activeDelays.has(key),
    startDelay,
    resetDelay,
    resetAllDelays: () => [...failureCounts.keys()].forEach(resetDelay),
  };
}
