import { eq, sql } from 'drizzle-orm';
import type { Database } from '../../db/client.js';
import { raceRoutes, races } from '../../db/schema/races.js';
import { NotFoundError } from '../../http/errors.js';
import { mergeRoute } from '../courses/merge-route.js';
import { routeSchema } from '../courses/route.js';
import type { Course, CourseContent, Poi } from '../courses/schemas.js';
import { applyAidStations } from './confirmed-stations.js';
import { createPreview } from './course-preview.js';
import { findRaceView, listRaceViews, type RaceView } from './queries.js';
import type { Race, RaceDetail } from './schemas.js';
import { storedCourseSchema, storedStationsSchema } from './stored-formats.js';

export async function listRaces(db: Database, userId: string): Promise<Race[]> {
  return (await listRaceViews(db, userId)).map((view) => view.race);
}

export async function getRace(db: Database, userId: string, raceId: string): Promise<Race> {
  const view = await findRaceView(db, userId, raceId);
  if (!view) throw new NotFoundError('Race');
  return view.race;
}

/** Returns the race's base course, merged with a stored route unless routeId is null. */
export async function loadCourseContent(
  db: Database,
  raceId: string,
  routeId: string | null,
): Promise<CourseContent> {
  const [row] = await db
    .select({ baseCourse: races.baseCourse, route: raceRoutes.route })
    .from(races)
    .leftJoin(raceRoutes, eq(raceRoutes.id, sql`${routeId}`))
    .where(eq(races.id, raceId));
  if (!row) throw new NotFoundError('Race');
  const { course } = storedCourseSchema.parse(row.baseCourse);
  return row.route ? mergeRoute(course, routeSchema.parse(row.route)) : course;
}

async function loadCourse(
  db: Database,
  { race, routeId, profileEntry }: RaceView,
): Promise<Course> {
  const content = await loadCourseContent(db, race.id, routeId);
  const storedStations = profileEntry?.aidStations;
  const stations = storedStations && storedStationsSchema.parse(storedStations).stations;
  return {
    ...(stations ? applyAidStations(content, stations) : content),
    version: race.courseVersion,
  };
}

function countPois(course: Course, kind: Poi['kind']): number {
  return course.pois.filter((poi) => poi.kind === kind).length;
}

/** The result has the full course even when isPreview is set. */
export async function findFullDetail(
  db: Database,
  userId: string | null,
  raceId: string,
): Promise<RaceDetail | undefined> {
  const view = await findRaceView(db, userId, raceId);
  if (!view) return undefined;
  const course = await loadCourse(db, view);
  return {
    race: view.race,
    course,
    isPreview: view.profileEntry === null,
    hasOwnRoute: view.hasOwnRoute,
    turnCount: countPois(course, 'turn'),
    landmarkCount: countPois(course, 'landmark'),
  };
}

async function getFullDetail(db: Database, userId: string, raceId: string): Promise<RaceDetail> {
  const detail = await findFullDetail(db, userId, raceId);
  if (!detail) throw new NotFoundError('Race');
  return detail;
}

export async function getRaceDetail(
  db: Database,
  userId: string,
  raceId: string,
): Promise<RaceDetail> {
  const detail = await getFullDetail(db, userId, raceId);
  return detail.isPreview ? { ...detail, course: createPreview(detail.course) } : detail;
}

export async function getCourse(db: Database, userId: string, raceId: string): Promise<Course> {
  return (await getFullDetail(db, userId, raceId)).course;
}
