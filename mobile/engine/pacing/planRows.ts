import type { Course } from '../../api/types.gen';
import { getPaceSecPerKm, METERS_PER_UNIT, type Units } from '../../lib/units';
import { buildGradeSegments } from '../course/grades';
import { getElevationChangeM } from '../course/lookup';
import {
  createStartGoal,
  getPlannedDurationSec,
  getPlannedTimeSec,
  type PacePlan,
  type PacingStrategy,
} from './plan';
import { MIN_SPLIT_DISTANCE_M } from './splits';

export interface PlanRow {
  /** Starts at 1. */
  index: number;
  endDistM: number;
  distanceM: number;
  durationSec: number;
  paceSecPerKm: number;
  elapsedSec: number;
  elevationChangeM: number | null;
}

/** The pace plan for each kilometer or mile. The last row may be shorter. */
export function getPlanRows(
  course: Course,
  setup: { goalTimeSec: number; pacingStrategy: PacingStrategy },
  units: Units,
): PlanRow[] {
  const plan: PacePlan = {
    goal: createStartGoal(setup.goalTimeSec),
    strategy: setup.pacingStrategy,
    distanceM: course.distanceM,
    grades: buildGradeSegments(course),
  };
  const unitM = METERS_PER_UNIT[units];
  const rowCount = Math.ceil((course.distanceM - MIN_SPLIT_DISTANCE_M) / unitM);

  return Array.from({ length: rowCount }, (_, offset) => {
    const index = offset + 1;
    const startDistM = offset * unitM;
    const endDistM = index === rowCount ? course.distanceM : index * unitM;
    const distanceM = endDistM - startDistM;
    const endSec = getPlannedTimeSec(plan, endDistM);
    return {
      index,
      endDistM,
      distanceM,
      durationSec: getPlannedDurationSec(plan, startDistM, endDistM),
      paceSecPerKm: getPaceSecPerKm(distanceM, endSec - getPlannedTimeSec(plan, startDistM)),
      elapsedSec: Math.round(endSec),
      elevationChangeM: getElevationChangeM(course.elevation, startDistM, endDistM),
    };
  });
}
