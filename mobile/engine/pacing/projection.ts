import type { Course } from '../../api/types.gen';
import { clamp, interpolate } from '../../lib/math';
import { getClimbTotals, type GradeSegment } from '../course/grades';
import { CLIMB_SEC_PER_GAIN_M } from './plan';
import {
  applyWeights,
  getSlowdownFeatures,
  type RaceHistory,
  type SlowdownModel,
  STAGE_INTERVAL_M,
} from './slowdown';
import models from './slowdownModels.json';

const MIN_PROJECTION_DISTANCE_M = 400;
const MIN_MARATHON_MODEL_DISTANCE_M = 30_000;
/** Bounds for a race unlike any that was fitted: 14% faster to 82% slower than so far. */
const MIN_SLOWDOWN = -0.15;
const MAX_SLOWDOWN = 0.6;
/** Climbing explains at most this share of the time so far. */
const MAX_CLIMB_TIME_FRACTION = 0.5;

const RACE_MODELS = new Map<string, SlowdownModel>(Object.entries(models.races));

/** Finish times in elapsed seconds. */
export interface FinishProjection {
  /** "At this pace": the average pace so far, held to the finish. */
  atPaceSec: number;
  /** Accounts for late-race slowing and the climbs to come. */
  likelySec: number;
  /** `lowSec` to `highSec` is the 80% range. */
  lowSec: number;
  highSec: number;
}

type ProjectedRace = Pick<Course, 'raceId' | 'distanceM'>;

export function projectFinish(
  race: ProjectedRace,
  grades: readonly GradeSegment[],
  history: RaceHistory,
): FinishProjection | null {
  const distanceM = Math.min(history.distanceM, race.distanceM);
  const elapsedSec = history.getElapsedSec(history.distanceM);
  if (distanceM < MIN_PROJECTION_DISTANCE_M || elapsedSec <= 0) return null;

  // A race's own model was fitted with its hills; a general model is given the times without them.
  const raceModel = RACE_MODELS.get(race.raceId);
  const getClimbSec = (distM: number): number =>
    raceModel || grades.length === 0
      ? 0
      : getClimbTotals(grades, distM).gainM * CLIMB_SEC_PER_GAIN_M;
  const getLevelSec = (distM: number): number => {
    const timeSec = history.getElapsedSec(distM);
    return timeSec - Math.min(getClimbSec(distM), timeSec * MAX_CLIMB_TIME_FRACTION);
  };
  const { slowdown, lowOffset, highOffset } = predictSlowdown(
    raceModel ?? getGeneralModel(race.distanceM),
    race.distanceM,
    { distanceM, getElapsedSec: getLevelSec },
  );

  const remainingRatio = race.distanceM / distanceM - 1;
  const remainingSec =
    getLevelSec(distanceM) * remainingRatio + getClimbSec(race.distanceM) - getClimbSec(distanceM);
  return {
    atPaceSec: elapsedSec * (1 + remainingRatio),
    likelySec: elapsedSec + remainingSec * Math.exp(slowdown),
    lowSec: elapsedSec + remainingSec * Math.exp(slowdown + lowOffset),
    highSec: elapsedSec + remainingSec * Math.exp(slowdown + highOffset),
  };
}

function getGeneralModel(raceDistanceM: number): SlowdownModel {
  return raceDistanceM >= MIN_MARATHON_MODEL_DISTANCE_M ? models.marathon : models.halfMarathon;
}

/** Blends the two stages around the same fraction of the race, so that no checkpoint causes a jump. */
function predictSlowdown(
  { stages, distanceM: modelDistanceM }: SlowdownModel,
  raceDistanceM: number,
  history: RaceHistory,
): { slowdown: number; lowOffset: number; highOffset: number } {
  const scale = raceDistanceM / modelDistanceM;
  const stagePosition = clamp(
    history.distanceM / scale / STAGE_INTERVAL_M - 1,
    0,
    stages.length - 1,
  );
  const index = Math.floor(stagePosition);
  const fraction = stagePosition - index;
  const earlier = stages[index]!;
  const later = stages[index + 1] ?? earlier;
  const earlierSlowdown = applyWeights(earlier.weights, getSlowdownFeatures(history, index + 1));
  const laterSlowdown =
    fraction > 0 ? applyWeights(later.weights, getSlowdownFeatures(history, index + 2)) : 0;
  const slowdown = interpolate(earlierSlowdown, laterSlowdown, fraction);
  return {
    // Runners slow less in a race that is shorter than the model's.
    slowdown: clamp(slowdown, MIN_SLOWDOWN, MAX_SLOWDOWN) * Math.min(scale, 1),
    lowOffset: interpolate(earlier.lowOffset, later.lowOffset, fraction),
    highOffset: interpolate(earlier.highOffset, later.highOffset, fraction),
  };
}
