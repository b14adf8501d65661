import type { RunProfilePoint } from '../../api/types.gen';
import { getMean, roundTo } from '../../lib/math';
import { getPaceSecPerKm } from '../../lib/units';
import { getElevationAt } from '../course/lookup';
import type { RunSample } from '../tracking';
import { MAX_GRACE_PERIOD_MS } from '../tracking/track';
import type { RecordedRun } from './recordedRun';

const MAX_PROFILE_POINT_COUNT = 240;
/** Over a shorter interval, pace is mostly GPS noise. */
const MIN_INTERVAL_M = 100;
/** A smaller rise or dip is noise. GPS altitude wanders more than a course profile. */
const COURSE_ELEVATION_THRESHOLD_M = 1;
const GPS_ALTITUDE_THRESHOLD_M = 4;

interface Interval {
  samples: RunSample[];
  movingM: number;
  movingSec: number;
}

/** Moving pace, elevation and heart rate at the middle of equal intervals of the run. */
export function buildProfile(run: RecordedRun): RunProfilePoint[] {
  const { distanceM } = run.state;
  const elevation = run.context.course?.elevation ?? [];
  const count = Math.min(Math.floor(distanceM / MIN_INTERVAL_M), MAX_PROFILE_POINT_COUNT);

  return groupByInterval(run, count).map(({ samples, movingM, movingSec }, index) => {
    const distM = ((index + 0.5) * distanceM) / count;
    const eleM = getElevationAt(elevation, distM) ?? getKnownMean(samples, 'altitudeM');
    const hr = getKnownMean(samples, 'hr');
    const hasPace = movingM > 0 && movingSec > 0;
    return {
      distM: Math.round(distM),
      paceSecPerKm: hasPace ? Math.round(getPaceSecPerKm(movingM, movingSec)) : null,
      eleM: eleM === null ? null : roundTo(eleM, 1),
      hr: hr === null ? null : Math.round(hr),
    };
  });
}

export function getElevationGainM(
  { state, context }: RecordedRun,
  profile: readonly RunProfilePoint[],
): number | null {
  const { course } = context;
  if (course && course.elevationGainM !== null && state.distanceM >= course.distanceM) {
    return course.elevationGainM;
  }
  const elevationsM = profile.flatMap(({ eleM }) => eleM ?? []);
  if (elevationsM.length === 0) return null;
  const isFromCourse = course !== null && course.elevation.length > 0;
  const thresholdM = isFromCourse ? COURSE_ELEVATION_THRESHOLD_M : GPS_ALTITUDE_THRESHOLD_M;
  return Math.round(sumRisesM(elevationsM, thresholdM));
}

function groupByInterval({ state, samples }: RecordedRun, count: number): Interval[] {
  const intervals = Array.from({ length: count }, (): Interval => ({
    samples: [],
    movingM: 0,
    movingSec: 0,
  }));
  let nextPauseMs = Infinity;
  for (let sampleIndex = samples.length - 1; sampleIndex >= 0 && count > 0; sampleIndex--) {
    const sample = samples[sampleIndex]!;
    const index = Math.floor((sample.distanceM / state.distanceM) * count);
    const interval = intervals[Math.min(index, count - 1)]!;
    interval.samples.push(sample);

    // The samples of the grace period before a pause are marked as moving, but are part of it.
    if (!sample.moving) nextPauseMs = sample.timestampMs;
    const previous = samples[sampleIndex - 1];
    if (previous?.moving && nextPauseMs - sample.timestampMs > MAX_GRACE_PERIOD_MS) {
      interval.movingM += sample.distanceM - previous.distanceM;
      interval.movingSec += sample.timerSec - previous.timerSec;
    }
  }
  return intervals;
}

function getKnownMean(samples: readonly RunSample[], field: 'altitudeM' | 'hr'): number | null {
  const values = samples.flatMap((sample) => sample[field] ?? []);
  return values.length > 0 ? getMean(values) : null;
}

/** Sums each climb from its foot to its crest, ignoring reversals below `thresholdM`. */
function sumRisesM(elevationsM: readonly number[], thresholdM: number): number {
  let gainM = 0;
  let extremeM = elevationsM[0]!;
  let isClimbing = false;
  for (const eleM of elevationsM) {
    const changeM = eleM - extremeM;
    const isReversal: boolean = changeM > 0 !== isClimbing;
    if (isReversal && Math.abs(changeM) < thresholdM) continue;
    gainM += Math.max(changeM, 0);
    extremeM = eleM;
    isClimbing = changeM > 0;
  }
  return gainM;
}
