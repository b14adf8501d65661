import { clamp } from '../../lib/math';
import { METERS_PER_UNIT, type Units } from '../../lib/units';
import type { PlanarRoute } from '../course/candidates';
import {
  getRaceDistanceM,
  matchCoursePosition,
  MAX_RUNNING_SPEED_MPS,
  widenMatchWindow,
} from '../course/matching';
import type { RunContext } from './context';
import type { Fix } from './sampleFilter';
import { isActive, type TrackingState } from './state';
import { getHeading, isNoisy } from './track';
import type { TrackingDraft } from './types';

/** The distance converges to the course position, at no less than this share of the runner's speed. */
const MIN_CONVERGENCE_RATE = 0.5;
const MAX_CATCH_UP_SPEED_MPS = 4;
/** In heavy noise it catches up at this multiple of the match's own progress. */
const NOISY_CATCH_UP_RATE = 2;
/** A route file or a fix among tall buildings can be a block off; that is not a changed course. */
const OFF_COURSE_NOTICE_M = 300;
/** A runner who tapped Start this far behind the line is not yet off course. */
const MAX_START_APPROACH_M = 1000;

interface Step {
  fix: Fix;
  /** The odometer's change; negative when a stop removes drift. */
  distanceM: number;
  durationSec: number;
  endsSignalGap: boolean;
}

export function advanceDistance(draft: TrackingDraft, step: Step): void {
  const { state } = draft;
  const { route } = draft.context;
  if (state.setup.mode === 'quick' && state.pause?.cause === 'manual') return;

  if (route && step.endsSignalGap) state.match = widenMatchWindow(state.match, step.durationSec);
  if (route && !state.movement.stopAnchor) {
    advanceOnRoute(state, step, route);
    updateOffCourse(draft, step.distanceM);
  } else if (!route || !isNoisy(state.movement.track)) {
    // In heavy noise a match does not follow the odometer, so it has none of its drift to remove.
    shiftDistance(state, step.distanceM);
  }
}

export function canCorrectDistance(state: TrackingState, { course, route }: RunContext): boolean {
  return course !== null && (route === null || state.isOffCourse) && isActive(state);
}

/** The kilometer or mile marker nearest to `distanceM`; null where that is the start. */
export function getNearestMarkerDistM(distanceM: number, units: Units): number | null {
  const markerIndex = Math.round(distanceM / METERS_PER_UNIT[units]);
  return markerIndex > 0 ? markerIndex * METERS_PER_UNIT[units] : null;
}

export function correctDistance(draft: TrackingDraft, units: Units): void {
  const { state, context } = draft;
  if (!context.course || !canCorrectDistance(state, context)) return;
  const distanceM = getNearestMarkerDistM(state.match.distM, units);
  if (distanceM === null || distanceM > context.course.distanceM) return;
  state.distanceM = distanceM;
  state.match = { ...state.match, distM: distanceM };
  draft.transitions.push({ type: 'distanceCorrected', distanceM });
}

function shiftDistance(state: TrackingState, changeM: number): void {
  state.match = { ...state.match, distM: Math.max(state.match.distM + changeM, 0) };
  if (state.pause?.cause !== 'manual') state.distanceM = Math.max(state.distanceM + changeM, 0);
}

/** In heavy noise the odometer stalls and leaps, and across a gap it sees only a straight line. */
function estimateStepM({ lastTotals, movement }: TrackingState, step: Step): number {
  const atAverageSpeedM =
    (lastTotals.distanceM / Math.max(lastTotals.timerSec, 1)) * step.durationSec;
  if (step.endsSignalGap) return Math.max(step.distanceM, atAverageSpeedM);
  return isNoisy(movement.track) ? atAverageSpeedM : step.distanceM;
}

function advanceOnRoute(state: TrackingState, step: Step, route: PlanarRoute): void {
  const previous = state.match;
  const { track } = state.movement;
  const input = {
    position: step.fix,
    heading: getHeading(track),
    noiseM: track.noiseM,
    isNoisy: isNoisy(track),
    stepM: step.distanceM,
    stepSec: step.durationSec,
    expectedStepM: estimateStepM(state, step),
  };
  state.match = matchCoursePosition(previous, input, route);
  if (state.pause?.cause === 'manual') return;

  const distM = getRaceDistanceM(state.match);
  if (previous.status === 'reacquiring') {
    state.distanceM = distM;
    return;
  }
  const advanceM = distM - getRaceDistanceM(previous);
  if (input.isNoisy && previous.status === 'confirmed') {
    // A standing runner who is matched to the return leg makes no progress, and gains no distance.
    const maxProgressM = MAX_RUNNING_SPEED_MPS * step.durationSec;
    const progressM = clamp(advanceM - previous.reversedM, 0, maxProgressM);
    state.distanceM += clamp(distM - state.distanceM, 0, NOISY_CATCH_UP_RATE * progressM);
    return;
  }
  const minStepM = clamp(advanceM, 0, step.distanceM) * MIN_CONVERGENCE_RATE;
  const maxStepM = step.distanceM + MAX_CATCH_UP_SPEED_MPS * step.durationSec;
  state.distanceM += clamp(distM - state.distanceM, minStepM, maxStepM);
}

function updateOffCourse({ state, transitions }: TrackingDraft, stepM: number): void {
  const { status, hasMatched } = state.match;
  state.offCourseM = status === 'offCourse' ? state.offCourseM + stepM : 0;
  if (status === 'offCourse') state.totalOffCourseM += stepM;
  const isOffCourse = state.offCourseM > (hasMatched ? OFF_COURSE_NOTICE_M : MAX_START_APPROACH_M);
  if (isOffCourse === state.isOffCourse) return;
  state.isOffCourse = isOffCourse;
  transitions.push({ type: isOffCourse ? 'offCourse' : 'backOnCourse' });
}
