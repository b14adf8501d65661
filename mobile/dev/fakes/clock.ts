import type { Clock } from '../../platform/clock';

export interface FakeClock extends Clock {
  /** Moves the time and then calls each interval's callback once, unless timers are suspended. */
  advanceTime(durationMs: number): void;
  /** Stops intervals from firing, as Android does in the background. */
  suspendTimers(): void;
}

export function createFakeClock(startMs: number): FakeClock {
  const callbacks = new Set<() => void>();
  let nowMs = startMs;
  let areTimersSuspended = false;

  return {
    getTimeMs: () => nowMs,
    startInterval(callback) {
      callbacks.add(callback);
      return () => callbacks.delete(callback);
    },
    advanceTime(durationMs) {
      nowMs += durationMs;
      if (!areTimersSuspended) [...callbacks].forEach((callback) => callback());
    },
    suspendTimers() {
      areTimersSuspended = true;
    },
  };
}
