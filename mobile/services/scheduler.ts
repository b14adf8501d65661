import type { Clock } from '../platform/clock';
import type { Unsubscribe } from '../platform/common';
import { logFailure } from './logFailure';
import { createMonotonicClock } from './monotonicClock';

const CHECK_INTERVAL_MS = 250;

/**
 * The services' replacement for JavaScript timers, which Android suspends in the background. A
 * deadline fires from whichever comes first: the clock's interval or a call to `checkDeadlines`.
 */
export interface Scheduler {
  setDeadline(delayMs: number, callback: () => void): Unsubscribe;
  /** Intervals that elapse without a check collapse into one call. */
  setRepeatingDeadline(intervalMs: number, callback: () => void): Unsubscribe;
  /** Rejects unless `promise` settles within `timeoutMs`. */
  applyTimeout<T>(promise: Promise<T>, timeoutMs: number): Promise<T>;
  checkDeadlines(): void;
}

interface Deadline {
  dueAtMs: number;
  intervalMs: number | null;
  callback: () => void;
}

/** An exception in a timer would crash a release build, and with it the run. */
function invokeCallback(callback: () => void): void {
  try {
    callback();
  } catch (error) {
    logFailure('A deadline callback')(error);
  }
}

export function createScheduler(clock: Clock): Scheduler {
  const { getTimeMs } = createMonotonicClock(clock);
  const deadlines = new Set<Deadline>();
  let stopInterval: Unsubscribe | null = null;

  function addDeadline(deadline: Deadline): Unsubscribe {
    deadlines.add(deadline);
    stopInterval ??= clock.startInterval(checkDeadlines, CHECK_INTERVAL_MS);
    return () => removeDeadline(deadline);
  }

  function removeDeadline(deadline: Deadline): void {
    deadlines.delete(deadline);
    if (deadlines.size > 0) return;
    stopInterval?.();
    stopInterval = null;
  }

  function checkDeadlines(): void {
    const nowMs = getTimeMs();
    for (const deadline of [...deadlines]) {
      const { dueAtMs, intervalMs, callback } = deadline;
      if (dueAtMs > nowMs || !deadlines.has(deadline)) continue;
      if (intervalMs === null) removeDeadline(deadline);
      else deadline.dueAtMs = nowMs + intervalMs - ((nowMs - dueAtMs) % intervalMs);
      invokeCallback(callback);
    }
  }

  function setDeadline(delayMs: number, callback: () => void): Unsubscribe {
    return addDeadline({ dueAtMs: getTimeMs() + delayMs, intervalMs: null, callback });
  }

  function setRepeatingDeadline(intervalMs: number, callback: () => void): Unsubscribe {
    return addDeadline({ dueAtMs: getTimeMs() + intervalMs, intervalMs, callback });
  }

  function applyTimeout<T>(promise: Promise<T>, timeoutMs: number): Promise<T> {
    return new Promise((resolve, reject) => {
      const cancelDeadline = setDeadline(timeoutMs, () =>
        reject(new Error(`The operation exceeded timeoutMs ${timeoutMs}`)),
      );
      promise.then(resolve, reject).then(cancelDeadline);
    });
  }

  return { setDeadline, setRepeatingDeadline, applyTimeout, checkDeadlines };
}
