import type { Course, LatLon } from '../../../api/types.gen';
import { getDistanceM } from '../../../lib/geo';
import { clamp } from '../../../lib/math';
import { METERS_PER_UNIT, type Units } from '../../../lib/units';

const STEPS_PER_UNIT = 10;

export function getStepM(units: Units): number {
  return METERS_PER_UNIT[units] / STEPS_PER_UNIT;
}

/** The nearest tenth of a mile or kilometer that lies on the course. */
export function snapToCourseMark(distM: number, course: Course, units: Units): number {
  const stepM = getStepM(units);
  return clamp(Math.round(distM / stepM), 1, Math.floor(course.distanceM / stepM)) * stepM;
}

/** The whole mile or kilometer halfway between the runner and the finish. */
export function getDefaultMarkM(coveredM: number, course: Course, units: Units): number {
  const unitM = METERS_PER_UNIT[units];
  const midpointM = (coveredM + course.distanceM) / 2;
  return snapToCourseMark(Math.ceil(midpointM / unitM) * unitM, course, units);
}

export function findNearestDistM({ points }: Course, coordinate: LatLon): number {
  return points.reduce((nearest, point) =>
    getDistanceM(point, coordinate) < getDistanceM(nearest, coordinate) ? point : nearest,
  ).distM;
}
