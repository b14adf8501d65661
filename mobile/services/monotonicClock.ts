import { z } from 'zod';

import type { Clock } from '../platform/clock';

export const clockStateSchema = z.object({
  timeMs: z.number(),
  /** `timeMs` minus the system time: the sum of the system clock's backward steps. */
  offsetMs: z.number(),
});

type ClockState = z.infer<typeof clockStateSchema>;

/** The system time without its backward steps. A forward step is indistinguishable from sleep. */
export interface MonotonicClock {
  getTimeMs(): number;
  getState(): ClockState;
}

export function createMonotonicClock(
  systemClock: Clock,
  { timeMs, offsetMs }: ClockState = { timeMs: 0, offsetMs: 0 },
): MonotonicClock {
  function getTimeMs(): number {
    const systemTimeMs = systemClock.getTimeMs();
    offsetMs = Math.max(offsetMs, timeMs - systemTimeMs);
    timeMs = systemTimeMs + offsetMs;
    return timeMs;
  }

  return { getTimeMs, getState: () => ({ timeMs: getTimeMs(), offsetMs }) };
}
