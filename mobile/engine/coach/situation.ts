import type { Course } from '../../api/types.gen';
import { METERS_PER_KM, type Units } from '../../lib/units';
import type { Intent } from '../talk-back/intents';
import type { RunProgress } from '../tracking';
import type { CalloutKind } from './callout';
import type { CourseCues } from './cues/courseCues';
import type { RemarkKey } from './phrases/types';
import type { CoachState } from './state';

/** A runner whose intended speed is below this crosses the 1.9 m/s walking limit all the time. */
const MIN_RUNNING_INTENT_MPS = 2.2;
const FATIGUE_MIN_FRACTION = 0.55;

/** Everything that a rule may read. */
export interface Situation {
  coach: CoachState;
  progress: RunProgress;
  /** Null in a Quick Run. */
  course: Course | null;
  cues: CourseCues;
  /** How far the measurements can be trusted. `noiseM` is the jitter between consecutive fixes. */
  gps: { noiseM: number; hasReportedSpeed: boolean };
  units: Units;
  nowMs: number;
}

/** A line that a rule proposes. */
export interface Candidate {
  kind: CalloutKind;
  /** Spoken first, in the same words by every coach. Empty if the line is only a remark. */
  fact: string;
  remarkKey?: RemarkKey;
  /** Time since the last line of this kind; the default is 60 s. */
  cooldownMs?: number;
  /** The course distance of the last item that the line covers. */
  announcedDistM?: number;
  /** The line is spoken at most once in a run. */
  onceId?: string;
  intent?: Intent;
  messageId?: string;
  /** Applied if the line is spoken. */
  stateUpdate?: Partial<CoachState>;
}

export type Rule = (situation: Situation) => Candidate | null;

export function getSpokenCount(coach: CoachState, kind: CalloutKind): number {
  return coach.spokenCounts[kind] ?? 0;
}

/** When the last line of `kind` was spoken; negative infinity if there has been none. */
export function getSpokenAtMs(coach: CoachState, kind: CalloutKind): number {
  return coach.spokenAtMs[kind] ?? -Infinity;
}

/** The share of the race that is done, from 0 to 1. Null in a Quick Run. */
export function getRaceFraction({ course, progress }: Situation): number | null {
  return course && progress.distanceM / course.distanceM;
}

/** From here on, slowing is fatigue rather than inattention. */
export function isLateInRace(situation: Situation): boolean {
  return (getRaceFraction(situation) ?? 0) > FATIGUE_MIN_FRACTION;
}

export function isOnClimb(progress: RunProgress): boolean {
  return progress.hasHillLeniency || progress.currentHill !== null;
}

/** Whether the runner is walking although their own normal pace is a run. */
export function isWalkBreak(progress: RunProgress): boolean {
  if (progress.motion !== 'walking') return false;
  const intendedPaceSecPerKm = progress.targetPaceSecPerKm ?? progress.averagePaceSecPerKm;
  const intendedSpeedMps = intendedPaceSecPerKm ? METERS_PER_KM / intendedPaceSecPerKm : 0;
  return progress.hasWalkRunPattern || intendedSpeedMps >= MIN_RUNNING_INTENT_MPS;
}
