import type { Hill, LatLon, Poi } from '../../api/types.gen';
import type { Units } from '../../lib/units';
import type { FinishProjection } from '../pacing/projection';
import type { CompletedSplit } from '../pacing/splits';
import type { RunContext } from './context';
import type { Motion } from './gait';
import type { RunSample } from './samples';
import type { TrackingState } from './state';

export type RunStatus = TrackingState['status'];
export type PauseCause = 'auto' | 'manual';
export type SignalQuality = 'searching' | 'good' | 'weak' | 'lost';

/** One GPS fix. A null or absent value is unknown. */
export interface LocationSample extends LatLon {
  timestampMs: number;
  accuracyM: number | null;
  speedMps?: number | null;
  altitudeM?: number | null;
}

export type TrackingEvent =
  | ({ type: 'location' } & LocationSample)
  | { type: 'tick'; timestampMs: number }
  | { type: 'start'; timestampMs: number }
  | { type: 'pause'; timestampMs: number }
  | { type: 'resume'; timestampMs: number }
  | { type: 'finish'; timestampMs: number }
  | { type: 'goalChange'; timestampMs: number; goalTimeSec: number | null }
  | { type: 'markerCorrection'; timestampMs: number; units: Units }
  | { type: 'heartRate'; timestampMs: number; heartRateBpm: number };

export type TrackingTransition =
  | { type: 'started'; cause: 'manual' | 'startLine' }
  /** The clock restarted at the start line. Earlier samples are no longer part of the run. */
  | { type: 'restarted' }
  | { type: 'paused'; cause: PauseCause }
  | { type: 'resumed'; cause: PauseCause }
  /** Emitted once in a manual pause. */
  | { type: 'movingWhilePaused' }
  /** Emitted for both units. `isStale`: the mark was passed a while ago, in a signal gap. */
  | { type: 'split'; units: Units; split: CompletedSplit; isStale: boolean }
  | { type: 'signalLost' }
  | { type: 'signalRestored' }
  | { type: 'offCourse' }
  | { type: 'backOnCourse' }
  | { type: 'goalChanged'; goalTimeSec: number | null }
  | { type: 'distanceCorrected'; distanceM: number }
  | { type: 'finished'; cause: 'manual' | 'finishLine'; isComplete: boolean }
  | { type: 'abandoned' };

export interface TrackingResult {
  state: TrackingState;
  transitions: TrackingTransition[];
  /** The sample to store, if the event was an accepted fix of a started run. */
  sample: RunSample | null;
}

/**
 * The result under construction. `state` is a shallow copy: the reducer's steps assign its fields
 * and never modify the objects that those fields hold.
 */
export interface TrackingDraft extends TrackingResult {
  context: RunContext;
}

export interface UpcomingPoi {
  poi: Poi;
  distanceM: number;
}

export interface UpcomingHill {
  hill: Hill;
  distanceM: number;
}

/** The snapshot of a run that the coach, the screens and live tracking read. */
export interface RunProgress extends PacingProgress, CourseProgress {
  state: RunStatus;
  pauseCause: PauseCause | null;
  startedAtMs: number | null;
  endedAtMs: number | null;
  /** Whether finishing now counts as the whole race. Always true in a Quick Run. */
  isComplete: boolean;

  position: LatLon | null;
  signal: SignalQuality;
  motion: Motion;
  motionDurationSec: number;
  /** Declared in setup, or recognized from three regular cycles. */
  hasWalkRunPattern: boolean;
  /** Null unless a watch supplied a value recently. */
  heartRateBpm: number | null;

  distanceM: number;
  remainingDistanceM: number | null;
  elapsedTimeSec: number;
  movingTimeSec: number;
  /** The time to show and speak: elapsed time in a race, moving time in a Quick Run. */
  timerSec: number;
  /** Null while stopped, without signal and in the first seconds. */
  paceSecPerKm: number | null;
  averagePaceSecPerKm: number | null;
  lastSplit: Record<Units, CompletedSplit | null>;
}

export interface PacingProgress {
  goalTimeSec: number | null;
  /** Goal ÷ distance; after a new goal, remaining time ÷ remaining distance. */
  targetPaceSecPerKm: number | null;
  /** The pace plan at this point of the course. */
  plannedPaceSecPerKm: number | null;
  /** Negative when behind the plan. */
  secondsAhead: number | null;
  projection: FinishProjection | null;
}

export interface CourseProgress {
  /** Comparable with a course's `distM`. `distanceM` converges to it after a detour. */
  courseDistanceM: number;
  /** The runner is following the route. False without a route. */
  isOnRoute: boolean;
  isOffCourse: boolean;
  /** True in a race without a route or off course, where `markerCorrection` applies. */
  canCorrectDistance: boolean;
  /** Null outside the corral. */
  distanceToStartM: number | null;
  gradePct: number | null;
  /** On a climb of 3% or more, or within 200 m past its crest. */
  hasHillLeniency: boolean;
  currentHill: Hill | null;
  nextHill: UpcomingHill | null;
  /** The next point of kind `water` or `aid`. */
  nextAid: UpcomingPoi | null;
  nextToilet: UpcomingPoi | null;
  /** Null unless `isOnRoute`. */
  nextTurn: UpcomingPoi | null;
}
