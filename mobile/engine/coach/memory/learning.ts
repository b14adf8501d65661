import { getMean, interpolate } from '../../../lib/math';
import { getPaceSecPerKm } from '../../../lib/units';
import { getTimerSecAt, type RecordedRun } from '../../summary/recordedRun';
import { MAX_WALKING_SPEED_MPS, type RunProgress, type RunSample } from '../../tracking';
import type { CoachState } from '../state';
import { findFact, roundBestDistanceM, type Fact } from './facts';

const MIN_LEARNING_DISTANCE_M = 1000;
const MIN_HABIT_DISTANCE_M = 3000;
/** The weight of the latest run in the usual pace. */
const USUAL_PACE_WEIGHT = 0.3;
const OPENING_FRACTION = 0.2;
const CLOSING_FRACTION = 0.25;
const FAST_START_RATIO = 0.96;
const FADE_RATIO = 1.05;
const GAIT_WINDOW_SEC = 10;
const INTERVAL_STEP_SEC = 15;

type RunWalkIntervals = Extract<Fact, { type: 'run_walk' }>['intervals'];

/** A run that has ended, without its warm-up. */
export interface EndedRun {
  recorded: RecordedRun;
  progress: RunProgress;
  coach: CoachState;
}

/** The pace after `splitFraction` of the distance, divided by the pace before it. */
function getPaceRatio({ recorded, progress }: EndedRun, splitFraction: number): number {
  const beforeSec = getTimerSecAt(recorded, progress.distanceM * splitFraction);
  return (progress.timerSec - beforeSec) / (1 - splitFraction) / (beforeSec / splitFraction);
}

function learnUsualPace({ coach, progress, recorded }: EndedRun): Fact[] {
  const previous = findFact(coach.rememberedFacts, 'usual_pace');
  // A race is no usual effort, but it is better than knowing nothing.
  if (recorded.context.course && previous) return [];
  const latestSecPerKm = getPaceSecPerKm(progress.distanceM, progress.movingTimeSec);
  const usualSecPerKm = previous?.paceSecPerKm ?? latestSecPerKm;
  const paceSecPerKm = Math.round(interpolate(usualSecPerKm, latestSecPerKm, USUAL_PACE_WEIGHT));
  return [{ type: 'usual_pace', paceSecPerKm }];
}

function learnLongestRun({ coach, progress }: EndedRun): Fact[] {
  const longestM = findFact(coach.rememberedFacts, 'longest_run')?.distanceM ?? 0;
  const distanceM = Math.round(progress.distanceM);
  return distanceM > longestM ? [{ type: 'longest_run', distanceM }] : [];
}

function learnHabits(run: EndedRun): Fact[] {
  if (run.progress.distanceM < MIN_HABIT_DISTANCE_M || run.coach.hasReportedDistress) return [];
  return [
    { type: 'start_habit', isFast: 1 / getPaceRatio(run, OPENING_FRACTION) < FAST_START_RATIO },
    { type: 'finish_habit', isFading: getPaceRatio(run, 1 - CLOSING_FRACTION) > FADE_RATIO },
  ];
}

/** The lengths of the alternating periods of running and walking. */
function listGaitPeriods(
  samples: readonly RunSample[],
): { isWalking: boolean; durationSec: number }[] {
  const periods: { isWalking: boolean; durationSec: number }[] = [];
  let windowStart = samples[0];
  for (const sample of samples) {
    const durationSec = sample.timerSec - (windowStart?.timerSec ?? 0);
    if (!windowStart || durationSec < GAIT_WINDOW_SEC) continue;
    const speedMps = (sample.distanceM - windowStart.distanceM) / durationSec;
    const isWalking = speedMps <= MAX_WALKING_SPEED_MPS;
    const current = periods.at(-1);
    if (current?.isWalking === isWalking) current.durationSec += durationSec;
    else periods.push({ isWalking, durationSec });
    windowStart = sample;
  }
  return periods;
}

function measureIntervals(samples: readonly RunSample[]): RunWalkIntervals {
  const periods = listGaitPeriods(samples);
  const getTypicalSec = (isWalking: boolean): number => {
    const matching = periods.filter((period) => period.isWalking === isWalking);
    const meanSec = getMean(matching.map(({ durationSec }) => durationSec));
    return Math.round(meanSec / INTERVAL_STEP_SEC) * INTERVAL_STEP_SEC;
  };
  return periods.length < 2 ? null : { runSec: getTypicalSec(false), walkSec: getTypicalSec(true) };
}

function learnRunWalk({ coach, progress, recorded }: EndedRun): Fact[] {
  const intervals = progress.hasWalkRunPattern
    ? (recorded.state.setup.runWalk ?? measureIntervals(recorded.samples))
    : null;
  const previous = findFact(coach.rememberedFacts, 'run_walk')?.intervals;
  return intervals || previous ? [{ type: 'run_walk', intervals }] : [];
}

function learnResults({ coach, progress, recorded }: EndedRun): Fact[] {
  const { course } = recorded.context;
  if (!course || !progress.isComplete || progress.state !== 'finished') return [];
  const timeSec = Math.round(progress.timerSec);
  const bestSec = findFact(coach.rememberedFacts, 'best')?.timeSec ?? Infinity;
  return [
    { type: 'course', raceId: course.raceId, raceName: coach.raceName ?? 'This race', timeSec },
    {
      type: 'best',
      distanceM: roundBestDistanceM(course.distanceM),
      timeSec: Math.min(timeSec, bestSec),
    },
  ];
}

const LEARNERS = [learnUsualPace, learnLongestRun, learnHabits, learnRunWalk, learnResults];

export function learnFacts(run: EndedRun): Fact[] {
  const isLongEnough = run.progress.distanceM >= MIN_LEARNING_DISTANCE_M;
  const measuredFacts = isLongEnough ? LEARNERS.flatMap((learn) => learn(run)) : [];
  return [...measuredFacts, ...run.coach.statedFacts];
}
