import type { Database } from '../../db/client.js';
import { raceRoutes, type races } from '../../db/schema/races.js';
import type { LatLon } from '../../http/fields.js';
import { hashContent } from '../courses/compose.js';
import { limitPointCount } from '../courses/polyline.js';
import type { Route } from '../courses/route.js';
import type { CourseContent } from '../courses/schemas.js';
import type { Race } from './schemas.js';
import type { StoredCourse } from './stored-formats.js';

const MAX_THUMBNAIL_POINT_COUNT = 40;

export interface RaceDefinition {
  facts: Pick<
    Race,
    | 'id'
    | 'name'
    | 'aliases'
    | 'date'
    | 'isDateExpected'
    | 'startsAt'
    | 'timeZone'
    | 'city'
    | 'state'
  >;
  course: CourseContent;
}

type RouteRow = typeof raceRoutes.$inferInsert;

function createThumbnail(points: LatLon[]): LatLon[] {
  return limitPointCount(points, MAX_THUMBNAIL_POINT_COUNT).map(({ lat, lon }) => ({ lat, lon }));
}

export function buildRaceRow(
  origin: Race['origin'],
  { facts, course }: RaceDefinition,
): typeof races.$inferInsert {
  const baseCourse: StoredCourse = { formatVersion: 1, course };
  const baseVersion = hashContent(baseCourse);
  const { surface, shade, wind } = course.notes;
  return {
    ...facts,
    origin,
    startsAt: facts.startsAt === null ? null : new Date(facts.startsAt),
    distanceM: course.distanceM,
    baseCourse,
    baseVersion,
    thumbnail: createThumbnail(course.points),
    hasRoute: course.geometry === 'route',
    hasSurfaceData:
      Boolean(surface ?? shade ?? wind) || course.points.some((point) => point.surface),
    definitionHash: hashContent(facts, baseVersion),
  };
}

export function buildRouteColumns(route: Route): Pick<RouteRow, 'route' | 'version' | 'thumbnail'> {
  return { route, version: hashContent(route), thumbnail: createThumbnail(route.points) };
}

export async function upsertRoute(
  db: Database,
  fields: Pick<RouteRow, 'raceId' | 'ownerId' | 'route' | 'sourceHash'>,
): Promise<void> {
  const row = { ...fields, ...buildRouteColumns(fields.route) };
  await db
    .insert(raceRoutes)
    .values(row)
    .onConflictDoUpdate({ target: [raceRoutes.raceId, raceRoutes.ownerId], set: row });
}
