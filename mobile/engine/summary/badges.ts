import type { BadgeCode } from '../../api/types.gen';
import { getMean } from '../../lib/math';
import { getDurationSec, HALF_MARATHON_M, MARATHON_M, METERS_PER_KM } from '../../lib/units';
import { MAX_WALKING_SPEED_MPS, type RunSample } from '../tracking';
import { isRunComplete } from '../tracking/lifecycle';
import { trimSamples, getFinalTotals, getTimerSecAt, type RecordedRun } from './recordedRun';
import { buildSplits } from './splits';

const MIN_NEGATIVE_SPLIT_DISTANCE_M = 2000;
const MIN_NEGATIVE_SPLIT_MARGIN_SEC = 1;
const MIN_EVEN_PACING_SPLIT_COUNT = 5;
const EVEN_PACING_TOLERANCE = 0.05;
const RACE_DISTANCE_TOLERANCE = 0.01;
/** A shorter dip below running speed may be GPS noise. */
const MIN_WALK_DURATION_MS = 20_000;

const BADGE_RULES: Record<BadgeCode, (run: RecordedRun) => boolean> = {
  first_run: ({ state }) => state.distanceM > 0,
  first_race: ({ context }) => context.course !== null,
  negative_split: isNegativeSplit,
  hardest_climb: hasRunHardestClimb,
  goal_met: hasMetGoal,
  finished_10k: (run) => hasRaceDistance(run, 10_000),
  finished_half: (run) => hasRaceDistance(run, HALF_MARATHON_M),
  finished_marathon: (run) => hasRaceDistance(run, MARATHON_M),
  even_pacing: isEvenlyPaced,
};

/** Every badge that this run qualifies for, whether or not the runner already holds it. */
export function getEarnedBadgeCodes(recorded: RecordedRun): BadgeCode[] {
  const { state, context } = recorded;
  if (state.status !== 'finished') return [];
  const run = trimSamples(recorded);
  const allCodes = Object.keys(BADGE_RULES) as BadgeCode[];
  const codes: BadgeCode[] = isRunComplete(state, context) ? allCodes : ['first_run'];
  return codes.filter((code) => BADGE_RULES[code](run));
}

function isNegativeSplit(run: RecordedRun): boolean {
  const { distanceM, timerSec } = getFinalTotals(run.state);
  if (distanceM < MIN_NEGATIVE_SPLIT_DISTANCE_M) return false;
  const firstHalfSec = getTimerSecAt(run, distanceM / 2);
  return firstHalfSec - (timerSec - firstHalfSec) >= MIN_NEGATIVE_SPLIT_MARGIN_SEC;
}

/** Only the goal from the start counts, since a later one can be set to any time. */
function hasMetGoal({ state, context }: RecordedRun): boolean {
  const { goalTimeSec } = state.setup;
  if (!context.course || goalTimeSec === null) return false;
  return Math.round(getFinalTotals(state).timerSec) <= goalTimeSec;
}

function hasRaceDistance({ context: { course } }: RecordedRun, distanceM: number): boolean {
  return course !== null && Math.abs(course.distanceM / distanceM - 1) <= RACE_DISTANCE_TOLERANCE;
}

function isEvenlyPaced(run: RecordedRun): boolean {
  const durationsSec = buildSplits(run, 'km')
    .filter(({ distanceM }) => distanceM === METERS_PER_KM)
    .map(({ durationSec }) => durationSec);
  const meanSec = getMean(durationsSec);
  return (
    durationsSec.length >= MIN_EVEN_PACING_SPLIT_COUNT &&
    durationsSec.every(
      (durationSec) => Math.abs(durationSec / meanSec - 1) <= EVEN_PACING_TOLERANCE,
    )
  );
}

function hasRunHardestClimb({ context, samples }: RecordedRun): boolean {
  const hill = context.course?.hills.find(({ isHardest }) => isHardest);
  if (!hill) return false;
  const footIndex = samples.findIndex(({ distanceM }) => distanceM > hill.startDistM);
  const crestIndex = samples.findIndex(({ distanceM }) => distanceM >= hill.endDistM);
  return crestIndex >= 0 && !hasWalked(samples.slice(Math.max(footIndex - 1, 0), crestIndex + 1));
}

function hasWalked(samples: readonly RunSample[]): boolean {
  let endIndex = 0;
  return samples.some((start) => {
    const endMs = start.timestampMs + MIN_WALK_DURATION_MS;
    while ((samples[endIndex]?.timestampMs ?? Infinity) < endMs) endIndex++;
    const end = samples[endIndex];
    if (!end) return !start.moving;
    const durationSec = getDurationSec(start.timestampMs, end.timestampMs);
    return (
      !start.moving || (end.distanceM - start.distanceM) / durationSec <= MAX_WALKING_SPEED_MPS
    );
  });
}
