import { MS_PER_MINUTE, SEC_PER_MINUTE } from '../../../lib/units';
import { getSpokenAtMs, type Candidate, type Situation } from '../situation';
import { spellInteger } from '../speech/numbers';

const FIRST_REPORT_SEC = 10 * SEC_PER_MINUTE;
const REPORT_INTERVAL_MS = 20 * MS_PER_MINUTE;
const MIN_REPORTED_CHANGE_BPM = 5;

export function describeHeartRate(heartRateBpm: number): string {
  return `Heart rate ${spellInteger(Math.round(heartRateBpm))}`;
}

export function getHeartRateDueAtMs({ coach }: Situation): number {
  return getSpokenAtMs(coach, 'heart_rate') + REPORT_INTERVAL_MS;
}

/** Reports without judging, because the coach does not know the runner's zones. */
export function proposeHeartRate({ coach, progress }: Situation): Candidate | null {
  const { heartRateBpm, timerSec } = progress;
  if (heartRateBpm === null || timerSec < FIRST_REPORT_SEC) return null;
  const changeBpm = Math.round(heartRateBpm - (coach.reportedHeartRateBpm ?? heartRateBpm));
  const change =
    Math.abs(changeBpm) < MIN_REPORTED_CHANGE_BPM
      ? ''
      : `, ${changeBpm > 0 ? 'up' : 'down'} ${spellInteger(Math.abs(changeBpm))}`;
  return {
    kind: 'heart_rate',
    fact: `${describeHeartRate(heartRateBpm)}${change}.`,
    remarkKey: 'heartRate',
    stateUpdate: { reportedHeartRateBpm: heartRateBpm },
  };
}
