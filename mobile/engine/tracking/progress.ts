import type { Poi } from '../../api/types.gen';
import { getDistanceM } from '../../lib/geo';
import { getDurationSec, getPaceSecPerKm } from '../../lib/units';
import { getGradeSegment } from '../course/grades';
import { findIndexAfter } from '../course/lookup';
import { isOnRoute } from '../course/matching';
import { getPastTimeSec } from '../pacing/percentTimes';
import { getPlannedPaceSecPerKm, getPlannedTimeSec, getTargetPaceSecPerKm } from '../pacing/plan';
import { type FinishProjection, projectFinish } from '../pacing/projection';
import { getElapsedTimeSec, getMovingTimeSec, getTimerSec } from './clock';
import type { RunContext } from './context';
import { canCorrectDistance } from './distance';
import { getPacePlan } from './goals';
import { getHeartRateBpm } from './heartRate';
import { isRunComplete } from './lifecycle';
import { getCurrentSpeedMps } from './movement';
import { isActive, type TrackingState } from './state';
import { STOP_SPEED_MPS } from './stops';
import { isNoisy, SIGNAL_TIMEOUT_MS } from './track';
import type {
  CourseProgress,
  PacingProgress,
  RunProgress,
  SignalQuality,
  UpcomingPoi,
} from './types';

const WEAK_SIGNAL_ACCURACY_M = 20;
const MIN_AVERAGE_PACE_DISTANCE_M = 50;

export function getRunProgress(
  state: TrackingState,
  context: RunContext,
  nowMs: number,
): RunProgress {
  const { course } = context;
  const { distanceM } = state;
  const { lastFix } = state.filter;
  const { gait } = state.movement;
  const signal = getSignalQuality(state, nowMs);
  const timerSec = getTimerSec(state, nowMs);
  // The distance dates from the latest fix. Judging it by a later time would count a tunnel as a stop.
  const measuredSec = state.status === 'running' ? state.lastTotals.timerSec : timerSec;

  return {
    state: state.status,
    pauseCause: state.pause?.cause ?? null,
    startedAtMs: state.startedAtMs,
    endedAtMs: state.endedAtMs,
    isComplete: isRunComplete(state, context),

    position: lastFix && { lat: lastFix.lat, lon: lastFix.lon },
    signal,
    motion: gait.motion,
    motionDurationSec: isActive(state) ? Math.max(getDurationSec(gait.sinceMs, nowMs), 0) : 0,
    hasWalkRunPattern: gait.hasPattern || state.setup.runWalk !== null,
    heartRateBpm: getHeartRateBpm(state, nowMs),

    distanceM,
    remainingDistanceM: course && Math.max(course.distanceM - distanceM, 0),
    elapsedTimeSec: getElapsedTimeSec(state, nowMs),
    movingTimeSec: getMovingTimeSec(state, nowMs),
    timerSec,
    paceSecPerKm: signal === 'lost' ? null : getCurrentPaceSecPerKm(state),
    averagePaceSecPerKm:
      distanceM < MIN_AVERAGE_PACE_DISTANCE_M ? null : getPaceSecPerKm(distanceM, measuredSec),
    lastSplit: state.lastSplit,

    ...getPacingProgress(state, context, measuredSec),
    ...getCourseProgress(state, context, signal),
  };
}

function getPacingProgress(
  state: TrackingState,
  context: RunContext,
  measuredSec: number,
): PacingProgress {
  const { distanceM, match } = state;
  const plan = getPacePlan(state, context);
  return {
    goalTimeSec: plan && plan.goal.timeSec,
    targetPaceSecPerKm: plan && getTargetPaceSecPerKm(plan),
    plannedPaceSecPerKm: plan && getPlannedPaceSecPerKm(plan, match.distM),
    secondsAhead: plan && getPlannedTimeSec(plan, distanceM) - measuredSec,
    projection: getProjection(state, context, measuredSec),
  };
}

function getCourseProgress(
  state: TrackingState,
  context: RunContext,
  signal: SignalQuality,
): CourseProgress {
  const { course } = context;
  const { match } = state;
  const { lastFix } = state.filter;
  const grade = course && getGradeSegment(context.grades, match.distM);
  const hills = course?.hills ?? [];
  const nextHill = hills.find((hill) => hill.startDistM > match.distM);
  const start = state.status === 'corral' ? course?.points[0] : undefined;
  const isMatched = isOnRoute(match) && signal !== 'lost';
  return {
    courseDistanceM: match.distM,
    isOnRoute: isMatched,
    isOffCourse: state.isOffCourse,
    canCorrectDistance: canCorrectDistance(state, context),
    distanceToStartM: start && lastFix ? getDistanceM(lastFix, start) : null,
    gradePct: grade && grade.gradePct,
    hasHillLeniency: grade?.hasLeniency ?? false,
    currentHill:
      hills.find((hill) => hill.startDistM <= match.distM && match.distM < hill.endDistM) ?? null,
    nextHill: nextHill ? { hill: nextHill, distanceM: nextHill.startDistM - match.distM } : null,
    nextAid: findNextPoi(context.aidStations, match.distM),
    nextToilet: findNextPoi(context.toilets, match.distM),
    nextTurn: isMatched ? findNextPoi(context.turns, match.distM) : null,
  };
}

function getSignalQuality({ filter, movement }: TrackingState, nowMs: number): SignalQuality {
  const { lastFix } = filter;
  if (!lastFix) return 'searching';
  if (nowMs - lastFix.timestampMs > SIGNAL_TIMEOUT_MS) return 'lost';
  const isWeak = (lastFix.accuracyM ?? 0) > WEAK_SIGNAL_ACCURACY_M || isNoisy(movement.track);
  return isWeak ? 'weak' : 'good';
}

function getCurrentPaceSecPerKm(state: TrackingState): number | null {
  const speedMps = state.status === 'running' ? getCurrentSpeedMps(state.movement) : null;
  return speedMps === null || speedMps < STOP_SPEED_MPS ? null : getPaceSecPerKm(speedMps, 1);
}

function getProjection(
  { distanceM, percentTimesSec }: TrackingState,
  { course, grades }: RunContext,
  timerSec: number,
): FinishProjection | null {
  if (!course) return null;
  const current = { distanceM, timerSec };
  return projectFinish(course, grades, {
    distanceM,
    getElapsedSec: (distM) => getPastTimeSec(percentTimesSec, current, course.distanceM, distM),
  });
}

function findNextPoi(pois: readonly Poi[], distM: number): UpcomingPoi | null {
  const poi = pois[findIndexAfter(pois, distM)];
  return poi ? { poi, distanceM: poi.distM - distM } : null;
}
