import type { Course } from '../../api/types.gen';
import { roundTo } from '../../lib/math';
import { getElevationChangeM } from './lookup';

const SEGMENT_LENGTH_M = 50;
const MIN_CLIMB_GRADE_PCT = 3;
const LENIENCY_PAST_CREST_M = 200;

/** Sums over the climbs of 3% or more. */
export interface ClimbTotals {
  lengthM: number;
  gainM: number;
}

export interface GradeSegment {
  startDistM: number;
  gradePct: number | null;
  hasLeniency: boolean;
  climbsBefore: ClimbTotals;
}

export function buildGradeSegments(course: Course): GradeSegment[] {
  const segments: GradeSegment[] = [];
  let climbsBefore: ClimbTotals = { lengthM: 0, gainM: 0 };
  let leniencyEndDistM = 0;
  for (let startDistM = 0; startDistM < course.distanceM; startDistM += SEGMENT_LENGTH_M) {
    const endDistM = Math.min(startDistM + SEGMENT_LENGTH_M, course.distanceM);
    const gradePct = measureGradePct(course, startDistM, endDistM);
    if (isClimb(gradePct)) leniencyEndDistM = endDistM + LENIENCY_PAST_CREST_M;
    const hasLeniency = startDistM < leniencyEndDistM;
    const segment = { startDistM, gradePct, hasLeniency, climbsBefore };
    segments.push(segment);
    climbsBefore = sumClimbs(segment, endDistM);
  }
  return segments;
}

export function getGradeSegment(segments: readonly GradeSegment[], distM: number): GradeSegment {
  const index = Math.floor(distM / SEGMENT_LENGTH_M);
  return segments[index] ?? segments[index < 0 ? 0 : segments.length - 1]!;
}

/** The climbs from the start to `distM`. */
export function getClimbTotals(segments: readonly GradeSegment[], distM: number): ClimbTotals {
  return sumClimbs(getGradeSegment(segments, distM), distM);
}

function isClimb(gradePct: number | null): boolean {
  return gradePct !== null && gradePct >= MIN_CLIMB_GRADE_PCT;
}

/** A steep hill has one grade from foot to crest; elsewhere the elevation profile decides. */
function measureGradePct(course: Course, startDistM: number, endDistM: number): number | null {
  const middleDistM = (startDistM + endDistM) / 2;
  const hill = course.hills.find(
    (candidate) => candidate.startDistM <= middleDistM && middleDistM < candidate.endDistM,
  );
  if (hill && isClimb(hill.avgGradePct)) return hill.avgGradePct;
  const changeM = getElevationChangeM(course.elevation, startDistM, endDistM);
  if (changeM === null) return hill?.avgGradePct ?? null;
  return roundTo((changeM / (endDistM - startDistM)) * 100, 2);
}

function sumClimbs(segment: GradeSegment, distM: number): ClimbTotals {
  const { gradePct, climbsBefore } = segment;
  if (gradePct === null || gradePct < MIN_CLIMB_GRADE_PCT) return climbsBefore;
  const lengthM = distM - segment.startDistM;
  return {
    lengthM: climbsBefore.lengthM + lengthM,
    gainM: climbsBefore.gainM + (lengthM * gradePct) / 100,
  };
}
