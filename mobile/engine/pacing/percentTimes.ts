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
  const intervalM = raceDistanceM / PERCENT_COUNT;
  const getTotals = (index: number): TimedDistance => {
    const timerSec = timesSec[index];
    const distanceM = index * intervalM;
    return timerSec === undefined || distanceM >= current.distanceM
      ? current
      : { distanceM, timerSec };
  };
  const index = Math.min(Math.floor(distM / intervalM), timesSec.length - 1);
  return getCrossingTimeSec(getTotals(index), getTotals(index + 1), distM);
}
