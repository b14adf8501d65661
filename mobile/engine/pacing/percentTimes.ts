import { interpolate } from '../../lib/math';
import { getCrossingTimeSec, type TimedDistance } from './splits';

const PERCENT_COUNT = 100;

/** Appends the time of each hundredth of the race that ends between two consecutive samples. */
export function recordPercentTimes(
  timesSec: number[],
  from: TimedDistance,
  to: TimedDistance,
  raceDistanceM: number,
): number[] {
  const intervalM = raceDistanceM / PERCENT_COUNT;
  let recorded = timesSec;
  while (recorded.length < PERCENT_COUNT && recorded.length * intervalM <= to.distanceM) {
    const timeSec = getCrossingTimeSec(from, to, recorded.length * intervalM);
    recorded = [...recorded, Math.round(timeSec)];
  }
  return recorded;
}

/** The elapsed time at `distM`, which lies between the start and `current`. */
export function getPastTimeSec(
  timesSec: readonly number[],
  current: TimedDistance,
  raceDistanceM: number,
  distM: number,
): number {
  if (distM >= current.distanceM) return current.timerSec;
  const intervalM = raceDistanceM / PERCENT_COUNT;
  const index = Math.min(Math.floor(distM / intervalM), timesSec.length - 1);
  const startM = index * intervalM;
  const isRecorded = index + 1 < timesSec.length && startM + intervalM < current.distanceM;
  const lengthM = isRecorded ? intervalM : current.distanceM - startM;
  const endSec = isRecorded ? timesSec[index + 1]! : current.timerSec;
  return interpolate(timesSec[index]!, endSec, (distM - startM) / lengthM);
}
