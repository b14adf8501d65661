import { assignPoiIds, replaceSources } from '../courses/compose.js';
import type { CourseContent } from '../courses/schemas.js';
import { createStation, isStation } from '../courses/stations.js';
import type { AidStation } from './schemas.js';

/** Replaces the course's stations with those that a runner confirmed. */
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
