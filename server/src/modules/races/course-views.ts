import { assignPoiIds, replaceSources } from '../courses/compose.js';
import { limitPointCount } from '../courses/polyline.js';
import type { Course, CourseContent, CoursePoint } from '../courses/schemas.js';
import { getClamped } from '../courses/series.js';
import { createStation, isStation } from '../courses/waypoints.js';
import type { AidStation } from './schemas.js';

const MAX_PREVIEW_POINT_COUNT = 300;

export function applyAidStations(course: CourseContent, stations: AidStation[]): CourseContent {
  // An unchanged station keeps its title, which may say what it offers.
  const confirmed = stations.map(
    ({ kind, distM }) =>
      course.pois.find((poi) => poi.kind === kind && poi.distM === distM) ??
      createStation(course.points, kind, distM),
  );
  const otherPois = course.pois.filter((poi) => !isStation(poi));
  return {
    ...course,
    pois: assignPoiIds(course.raceId, [...otherPois, ...confirmed]),
    aidStatus: 'confirmed',
    sources: replaceSources(course.sources, ['aid', 'toilets'], {
      source: 'Confirmed by you',
      year: null,
    }),
  };
}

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
