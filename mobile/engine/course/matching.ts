import { z } from 'zod';

import type { LatLon } from '../../api/types.gen';
import type { Vector } from '../../lib/geo';
import { interpolate } from '../../lib/math';
import { type Candidate, findBestCandidate } from './candidates';
import type { RoutePoint } from './lookup';

const WINDOW_MARGIN_M = 60;
const MAX_WINDOW_MARGIN_M = 2000;
/** Meters of margin per unconfirmed meter: after an early turnaround the error grows this fast. */
const WINDOW_GROWTH_RATE = 3;
const MAX_GAP_SPEED_MPS = 7;
const MAX_OFFSET_M = 55;
const OFFSET_PER_NOISE_M = 5;
/** The cosine of 60 degrees. */
const MIN_ALIGNMENT = 0.5;
/** A difference between the estimate and the route is removed over about this distance. */
const CORRECTION_DISTANCE_M = 20;
const OFF_COURSE_DISTANCE_M = 150;
const REJOIN_DISTANCE_M = 80;

export const courseMatchSchema = z.object({
  /** The estimated position along the course. */
  distM: z.number(),
  /** The search window reaches this far behind and ahead of `distM`. */
  behindM: z.number(),
  aheadM: z.number(),
  status: z.enum(['onRoute', 'unconfirmed', 'reacquiring', 'offCourse']),
  /** Distance covered against `status`: away from the route or, when off course, along it. */
  contraryM: z.number(),
});
export type CourseMatch = z.infer<typeof courseMatchSchema>;

export interface MatchInput {
  position: LatLon;
  heading: Vector | null;
  noiseM: number;
  /** GPS distance since the previous fix. */
  stepM: number;
  /** The likely distance since the previous fix, which exceeds `stepM` after a signal gap. */
  expectedStepM: number;
}

export function createCourseMatch(distM: number): CourseMatch {
  return {
    distM,
    behindM: WINDOW_MARGIN_M,
    aheadM: WINDOW_MARGIN_M,
    status: 'unconfirmed',
    contraryM: 0,
  };
}

/** Extends the window to every point that a runner can reach in `gapSec`. */
export function widenMatchWindow(match: CourseMatch, gapSec: number): CourseMatch {
  return {
    ...match,
    aheadM: match.aheadM + gapSec * MAX_GAP_SPEED_MPS,
    status: match.status === 'offCourse' ? 'offCourse' : 'reacquiring',
    contraryM: 0,
  };
}

export function matchCoursePosition(
  match: CourseMatch,
  input: MatchInput,
  route: readonly RoutePoint[],
): CourseMatch {
  const candidate = findBestCandidate(route, {
    position: input.position,
    heading: input.heading,
    expectedDistM: match.distM + input.expectedStepM,
    minDistM: match.distM - match.behindM,
    maxDistM: match.distM + input.stepM + match.aheadM,
    maxOffsetM: MAX_OFFSET_M + OFFSET_PER_NOISE_M * input.noiseM,
  });
  const { stepM } = input;
  if (match.status === 'offCourse') return updateOffCourse(match, candidate, stepM);
  if (!candidate) return updateUnmatched(match, stepM);
  if (isAligned(candidate)) return confirmCandidate(match, candidate, stepM);
  if (candidate.alignment === null || match.status === 'reacquiring') {
    return followCandidate(match, candidate, stepM);
  }
  const isReversing = candidate.alignment <= -MIN_ALIGNMENT;
  return advanceByGps(match, isReversing ? -stepM : stepM);
}

function isAligned({ alignment }: Candidate): boolean {
  return alignment !== null && alignment >= MIN_ALIGNMENT;
}

function getCorrectedDistM(match: CourseMatch, candidate: Candidate, stepM: number): number {
  if (match.status === 'reacquiring' || match.status === 'offCourse') return candidate.distM;
  const gain = Math.min(stepM / CORRECTION_DISTANCE_M, 1);
  return interpolate(match.distM + stepM, candidate.distM, gain);
}

/** Narrows the window to the estimate and the candidate. */
function confirmCandidate(match: CourseMatch, candidate: Candidate, stepM: number): CourseMatch {
  const distM = getCorrectedDistM(match, candidate, stepM);
  return {
    distM,
    behindM: WINDOW_MARGIN_M + Math.max(distM - candidate.distM, 0),
    aheadM: WINDOW_MARGIN_M + Math.max(candidate.distM - distM, 0),
    status: 'onRoute',
    contraryM: 0,
  };
}

/** Without a heading the candidate may lie on the wrong leg, so a gap's window stays open. */
function followCandidate(match: CourseMatch, candidate: Candidate, stepM: number): CourseMatch {
  const distM = getCorrectedDistM(match, candidate, stepM);
  if (match.status !== 'reacquiring') return { ...match, distM };
  return { ...match, distM, behindM: match.behindM + Math.max(distM - match.distM, 0) };
}

function advanceByGps(match: CourseMatch, stepM: number): CourseMatch {
  const growMargin = (marginM: number): number =>
    marginM >= MAX_WINDOW_MARGIN_M ? marginM : marginM + Math.abs(stepM) * WINDOW_GROWTH_RATE;
  return {
    ...match,
    distM: Math.max(match.distM + stepM, 0),
    behindM: growMargin(match.behindM),
    aheadM: growMargin(match.aheadM),
    status: match.status === 'onRoute' ? 'unconfirmed' : match.status,
  };
}

function updateUnmatched(match: CourseMatch, stepM: number): CourseMatch {
  const advanced = advanceByGps(match, stepM);
  // One inaccurate fix at a tunnel exit must not count as the tunnel's whole length.
  const contraryM = match.contraryM + Math.min(stepM, MAX_OFFSET_M);
  if (contraryM < OFF_COURSE_DISTANCE_M) return { ...advanced, contraryM };
  return { ...advanced, status: 'offCourse', contraryM: 0 };
}

function updateOffCourse(
  match: CourseMatch,
  candidate: Candidate | null,
  stepM: number,
): CourseMatch {
  if (!candidate || !isAligned(candidate)) return { ...advanceByGps(match, stepM), contraryM: 0 };
  const contraryM = match.contraryM + stepM;
  if (contraryM < REJOIN_DISTANCE_M) return { ...advanceByGps(match, stepM), contraryM };
  return confirmCandidate(match, candidate, stepM);
}
