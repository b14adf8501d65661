import { limitPointCount } from '../courses/polyline.js';
import type { Course, CoursePoint } from '../courses/schemas.js';
import { getClamped } from '../courses/series.js';

const MAX_PREVIEW_POINT_COUNT = 300;

function startsSection(point: CoursePoint, previous: CoursePoint): boolean {
  return (
    point.surface !== previous.surface ||
    point.shadePct !== previous.shadePct ||
    point.windExposure !== previous.windExposure
  );
}

/** Keeps what a runner needs to judge a race, without the data that only coaching uses. */
export function createPreview(course: Course): Course {
  const shapePoints = new Set(limitPointCount(course.points, MAX_PREVIEW_POINT_COUNT));
  return {
    ...course,
    version: `${course.version}-preview`,
    points: course.points.filter(
      (point, index) =>
        shapePoints.has(point) || startsSection(point, getClamped(course.points, index - 1)),
    ),
    pois: course.pois
      .filter(({ kind }) => kind !== 'turn')
      .map((poi) => ({ ...poi, fact: undefined })),
  };
}
