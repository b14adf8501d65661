import type { Course, Hill, Poi } from '../../api/types.gen';

export function getHardestHill(course: Course): Hill | undefined {
  return course.hills.find((hill) => hill.isHardest);
}

/** Every station that has water: water stops and full aid stations. */
export function getWaterStations(course: Course): Poi[] {
  return course.pois.filter(({ kind }) => kind === 'water' || kind === 'aid');
}

export function getPois(course: Course, kind: Poi['kind']): Poi[] {
  return course.pois.filter((poi) => poi.kind === kind);
}

export function findNeighborhoodName(course: Course, distM: number): string | undefined {
  return getPois(course, 'neighborhood')
    .filter((poi) => poi.distM <= distM)
    .at(-1)?.title;
}
