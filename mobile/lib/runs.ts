import type { Run, Split } from '../api/types.gen';
import { METERS_PER_UNIT, type Units } from './units';

/** A shorter run is shown as 0.00 miles. */
const MIN_RECORDED_DISTANCE_M = 10;

/** A race's clock runs through stops; a Quick Run counts only the time spent moving. */
export function getRunDurationSec(run: Run): number {
  return run.mode === 'race' ? run.elapsedTimeSec : run.movingTimeSec;
}

export function hasRecordedDistance(run: Run): boolean {
  return run.distanceM >= MIN_RECORDED_DISTANCE_M;
}

export function isCompletedRace(run: Run): boolean {
  return run.mode === 'race' && run.isComplete;
}

/** Null for a run that ended as intended. */
export function getEarlyEndLabel(run: Run): string | null {
  if (run.state === 'abandoned') return 'Unfinished';
  return run.mode === 'race' && !run.isComplete ? 'Ended early' : null;
}

/** False for the remainder after the last whole kilometer or mile. */
export function isWholeSplit({ distanceM }: Split, units: Units): boolean {
  return distanceM >= Math.floor(METERS_PER_UNIT[units]);
}
