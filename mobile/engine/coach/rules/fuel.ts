import { MS_PER_MINUTE, SEC_PER_MINUTE } from '../../../lib/units';
import { getSpokenAtMs, type Candidate, type Situation } from '../situation';
import { spellRoundedDuration } from '../speech/quantities';

const FUEL_INTERVAL_MS = 35 * MS_PER_MINUTE;
const FIRST_RACE_REMINDER_SEC = 35 * SEC_PER_MINUTE;
/** A Quick Run has no known length, so fuel matters only once it has become a long run. */
const FIRST_QUICK_RUN_REMINDER_SEC = 60 * SEC_PER_MINUTE;
const MIN_RACE_DISTANCE_M = 15_000;
const MIN_REMAINING_DISTANCE_M = 3000;

export function getFuelDueAtMs({ coach }: Situation): number {
  return getSpokenAtMs(coach, 'fuel') + FUEL_INTERVAL_MS;
}

export function proposeFuel({ course, progress }: Situation): Candidate | null {
  const isDue = course
    ? course.distanceM >= MIN_RACE_DISTANCE_M &&
      course.distanceM - progress.distanceM >= MIN_REMAINING_DISTANCE_M &&
      progress.timerSec >= FIRST_RACE_REMINDER_SEC
    : progress.timerSec >= FIRST_QUICK_RUN_REMINDER_SEC;
  if (!isDue || progress.currentHill) return null;
  return {
    kind: 'fuel',
    fact: `Fuel check at ${spellRoundedDuration(progress.timerSec)}.`,
    remarkKey: 'fuel',
  };
}
