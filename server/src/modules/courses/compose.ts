import { createHash } from 'node:crypto';
import type { RoutePoi } from './route.js';
import type { Course, CourseContent, CourseSource, Poi } from './schemas.js';
import { sortByDistance } from './series.js';

const VERSION_LENGTH = 12;

export function hashContent(...values: unknown[]): string {
  return createHash('sha256').update(JSON.stringify(values)).digest('hex').slice(0, VERSION_LENGTH);
}

export function addVersion(content: CourseContent): Course {
  return { version: hashContent(content), ...content };
}

export function createEmptyCourse(raceId: string, distanceM: number): CourseContent {
  return {
    raceId,
    distanceM,
    geometry: 'outline',
    points: [],
    elevation: [],
    elevationGainM: null,
    pois: [],
    hills: [],
    historicalSplits: [],
    aidStatus: 'unknown',
    notes: {},
    sources: [],
  };
}

export function assignPoiIds(raceId: string, pois: RoutePoi[]): Poi[] {
  return sortByDistance(pois).map((poi, index) => ({ ...poi, id: `${poi.kind}-${index}`, raceId }));
}

export function replaceSources(
  sources: CourseSource[],
  layers: CourseSource['layer'][],
  origin: Omit<CourseSource, 'layer'>,
): CourseSource[] {
  const keptSources = sources.filter((source) => !layers.includes(source.layer));
  return [...keptSources, ...layers.map((layer) => ({ layer, ...origin }))];
}
