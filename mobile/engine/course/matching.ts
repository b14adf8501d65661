import { z } from 'zod';

import type { LatLon } from '../../api/types.gen';
import type { Vector } from '../../lib/geo';
import { interpolate } from '../../lib/math';
import { type Candidate, findBestCandidate, type PlanarRoute } from './candidates';

const WINDOW_MARGIN_M = 60;
/** Noise delays the heading at a turnaround, which leaves the return leg farther ahead. */
const WINDOW_MARGIN_PER_NOISE_M = 15;
/** Meters added to the expected distance per reversed meter, so that a return leg takes over. */
const RETURN_LEG_RATE = 2;
/** A larger difference between the route and the GPS distance means that the course is reordered. */
const MAX_CORRECTION_M = 1500;
/** The same limit before the first match, where no detour can explain a difference. */
const MAX_FIRST_CORRECTION_M = 500;
const MAX_OFF_COURSE_MARGIN_M = 3000;
/** Meters of margin per unconfirmed meter: after an early turnaround the error grows this fast. */
const WINDOW_GROWTH_RATE = 3;
export const MAX_RUNNING_SPEED_MPS = 7;
const MAX_LEAD_M = 55;
/** The cosine of 60 degrees. */
const MIN_ALIGNMENT = 0.5;
/** A difference between the estimate and the route is removed in about this time. */
const CORRECTION_TIME_SEC = 5;
const CORRECTION_TIME_PER_NOISE_SEC = 3;
const OFF_COURSE_DISTANCE_M = 150;
const MAX_CONTRARY_STEP_M = 55;
const REJOIN_DISTANCE_M = 80;
const SHIFTED_REJOIN_DISTANCE_M = 1000;
const MAX_ON_ROUTE_CONTRARY_M = 75;

export const courseMatchSchema = z.object({
  /** The estimated position along the course. */
  distM: z.number(),
  /** The search window reaches this far behind and ahead of `distM`. */
  behindM: z.number(),
  aheadM: z.number(),
  status: z.enum(['confirmed', 'unconfirmed', 'reacquiring', 'offCourse']),
  /** Distance covered against `status`: away from the route or, when off course, along it. */
  contraryM: z.number(),
  hasMatched: z.boolean(),
  /** On a reordered course, `distM` minus the race distance. Otherwise 0. */
  shiftM: z.number(),
  /** In heavy noise, how far `distM` has fallen back from its maximum. Otherwise 0. */
  reversedM: z.number().default(0),
});
type CourseMatch = z.infer<typeof courseMatchSchema>;

interface MatchInput {
  position: LatLon;
  heading: Vector | null;
  noiseM: number;
  isNoisy: boolean;
  /** GPS distance and time since the previous fix. */
  stepM: number;
  stepSec: number;
  /** The likely distance along the route; it differs from `stepM` where GPS is poor or absent. */
  expectedStepM: number;
}

export function createCourseMatch(distM: number): CourseMatch {
  return {
    distM,
    behindM: WINDOW_MARGIN_M,
    aheadM: WINDOW_MARGIN_M,
    status: 'unconfirmed',
    contraryM: 0,
    hasMatched: false,
    shiftM: 0,
    reversedM: 0,
  };
}

export function getRaceDistanceM({ distM, shiftM }: CourseMatch): number {
  return Math.max(distM - shiftM, 0);
}

/** Whether the route's next turn can be trusted. A corner or a few stray fixes do not change it. */
export function isOnRoute({ status, hasMatched, contraryM, shiftM }: CourseMatch): boolean {
  if (shiftM !== 0) return false;
  if (status === 'confirmed') return true;
  return status === 'unconfirmed' && hasMatched && contraryM < MAX_ON_ROUTE_CONTRARY_M;
}

/** Extends the window to every point that a runner can reach in `gapSec`. */
export function widenMatchWindow(match: CourseMatch, gapSec: number): CourseMatch {
  return {
    ...match,
    aheadM: match.aheadM + gapSec * MAX_RUNNING_SPEED_MPS,
    status: match.status === 'offCourse' ? 'offCourse' : 'reacquiring',
    contraryM: 0,
    reversedM: 0,
  };
}

export function matchCoursePosition(
  match: CourseMatch,
  input: MatchInput,
  route: PlanarRoute,
): CourseMatch {
  const { distM, reversedM } = match;
  // In heavy noise a standing runner seems to head in every direction, so a known leg is kept.
  const isLegKnownInNoise = input.isNoisy && match.status === 'confirmed';
  const extraAheadM = WINDOW_MARGIN_PER_NOISE_M * input.noiseM + WINDOW_GROWTH_RATE * reversedM;
  const candidate = findBestCandidate(route, {
    position: input.position,
    heading: input.heading,
    isLegKnownInNoise,
    noiseM: input.noiseM,
    expectedDistM: distM + input.expectedStepM + RETURN_LEG_RATE * reversedM,
    minDistM: distM - match.behindM,
    maxDistM: distM + input.stepM + match.aheadM + extraAheadM,
  });
  if (match.status === 'offCourse') return updateRejoin(match, candidate, input);
  if (!candidate) return updateUnmatched(match, input.stepM);
  if (isLegKnownInNoise) return followCandidate(match, candidate, input);
  return updateMatched(match, candidate, input);
}

function updateMatched(match: CourseMatch, candidate: Candidate, input: MatchInput): CourseMatch {
  if (isAligned(candidate)) return confirmCandidate(match, candidate, input);
  if (candidate.alignment === null || match.status === 'reacquiring') {
    return followCandidate(match, candidate, input);
  }
  const advanced = advanceByGps(match, input.expectedStepM);
  const isReversing = candidate.alignment <= -MIN_ALIGNMENT;
  // A standing runner's heading crosses the route; the estimate must not run ahead.
  const maxDistM = candidate.distM + MAX_LEAD_M;
  return { ...advanced, distM: isReversing ? candidate.distM : Math.min(advanced.distM, maxDistM) };
}

function isAligned({ alignment }: Candidate): boolean {
  return alignment !== null && alignment >= MIN_ALIGNMENT;
}

function getCorrectedDistM(match: CourseMatch, candidate: Candidate, input: MatchInput): number {
  if (match.status === 'reacquiring' || match.status === 'offCourse') return candidate.distM;
  const isReturnLeg = match.reversedM > 0 && candidate.distM - match.distM > WINDOW_MARGIN_M;
  if (isReturnLeg) return candidate.distM;
  const correctionSec = CORRECTION_TIME_SEC + CORRECTION_TIME_PER_NOISE_SEC * input.noiseM;
  const gain = Math.min(input.stepSec / correctionSec, 1);
  return interpolate(match.distM + input.expectedStepM, candidate.distM, gain);
}

/** Narrows the window to the estimate and the candidate. */
function confirmCandidate(
  match: CourseMatch,
  candidate: Candidate,
  input: MatchInput,
): CourseMatch {
  const distM = getCorrectedDistM(match, candidate, input);
  return {
    distM,
    behindM: WINDOW_MARGIN_M + Math.max(distM - candidate.distM, 0),
    aheadM: WINDOW_MARGIN_M + Math.max(candidate.distM - distM, 0),
    status: 'confirmed',
    contraryM: 0,
    hasMatched: true,
    shiftM: match.shiftM,
    reversedM: 0,
  };
}

/** Without a heading the candidate may lie on the wrong leg, so a gap's window stays open. */
function followCandidate(match: CourseMatch, candidate: Candidate, input: MatchInput): CourseMatch {
  const distM = getCorrectedDistM(match, candidate, input);
  if (match.status !== 'reacquiring') {
    const reversedM = input.isNoisy ? Math.max(match.reversedM + match.distM - distM, 0) : 0;
    return { ...match, distM, reversedM };
  }
  return { ...match, distM, behindM: match.behindM + Math.max(distM - match.distM, 0) };
}

function getMaxCorrectionM({ hasMatched }: CourseMatch): number {
  return hasMatched ? MAX_CORRECTION_M : MAX_FIRST_CORRECTION_M;
}

function advanceByGps(match: CourseMatch, stepM: number): CourseMatch {
  const maxMarginM =
    match.status === 'offCourse' ? MAX_OFF_COURSE_MARGIN_M : getMaxCorrectionM(match);
  const growthM = Math.abs(stepM) * WINDOW_GROWTH_RATE;
  const growMargin = (marginM: number): number =>
    Math.max(marginM, Math.min(marginM + growthM, maxMarginM));
  return {
    ...match,
    distM: Math.max(match.distM + stepM, 0),
    behindM: growMargin(match.behindM),
    aheadM: growMargin(match.aheadM),
    status: match.status === 'confirmed' ? 'unconfirmed' : match.status,
  };
}

function updateUnmatched(match: CourseMatch, stepM: number): CourseMatch {
  const advanced = advanceByGps(match, stepM);
  // One inaccurate fix at a tunnel exit must not count as the tunnel's whole length.
  const contraryM = match.contraryM + Math.min(stepM, MAX_CONTRARY_STEP_M);
  if (contraryM < OFF_COURSE_DISTANCE_M) return { ...advanced, contraryM };
  return {
    ...advanced,
    distM: getRaceDistanceM(advanced),
    shiftM: 0,
    status: 'offCourse',
    contraryM: 0,
  };
}

function updateRejoin(
  match: CourseMatch,
  candidate: Candidate | null,
  input: MatchInput,
): CourseMatch {
  const advanced = advanceByGps(match, input.stepM);
  if (!candidate || !isAligned(candidate)) return { ...advanced, contraryM: 0 };
  const contraryM = match.contraryM + input.stepM;
  const shiftM = candidate.distM - advanced.distM;
  const isShifted = Math.abs(shiftM) > getMaxCorrectionM(match);
  const requiredM = isShifted ? SHIFTED_REJOIN_DISTANCE_M : REJOIN_DISTANCE_M;
  if (contraryM < requiredM) return { ...advanced, contraryM };
  return { ...confirmCandidate(match, candidate, input), shiftM: isShifted ? shiftM : 0 };
}
