import { randomUUID } from 'node:crypto';
import { subDays } from 'date-fns/subDays';
import { and, eq, lt } from 'drizzle-orm';
import type { Database } from '../../db/client.js';
import { routeDrafts } from '../../db/schema/races.js';
import type { Dependencies } from '../../dependencies.js';
import { HttpError } from '../../http/errors.js';
import { addVersion, createEmptyCourse } from '../courses/compose.js';
import { mergeRoute } from '../courses/merge-route.js';
import { formatLength, listDistanceOptions } from '../courses/distances.js';
import { createImportPool } from '../courses/import-pool.js';
import type { ImportResult } from '../courses/import-route.js';
import type { ImportOptions } from '../courses/import-schemas.js';
import { getDistanceM } from '../courses/polyline.js';
import { RouteFileError } from '../courses/route-file-error.js';
import { routeSchema, type Route } from '../courses/route.js';
import { getClamped } from '../courses/series.js';
import type { Race, RouteDraftQuery, RoutePreview } from './schemas.js';
import { getRace, loadCourseContent } from './service.js';

const UPLOAD_THREAD_COUNT = 2;
const MAX_QUEUED_UPLOAD_COUNT = 16;
const MAX_START_OFFSET_M = 50_000;
/** A route that starts this much closer to the race's finish than to its start is reversed. */
const MIN_REVERSAL_M = 5000;
const DRAFT_RETENTION_DAYS = 1;

const uploadPool = createImportPool(UPLOAD_THREAD_COUNT);

function createRefusal(message: string): HttpError {
  return new HttpError(422, 'invalid_route_file', message);
}

async function parseUpload(bytes: Uint8Array, options: ImportOptions): Promise<ImportResult> {
  if (uploadPool.getQueueSize() >= MAX_QUEUED_UPLOAD_COUNT) {
    throw new HttpError(
      503,
      'import_busy',
      'Many routes are being imported. Try again in a minute.',
    );
  }
  try {
    return await uploadPool.importRoute(bytes, options);
  } catch (error) {
    throw error instanceof RouteFileError ? createRefusal(error.message) : error;
  }
}

export function assertRouteFitsRace(route: Route, race: Race): void {
  if (route.distanceM !== race.distanceM) {
    throw createRefusal(
      `This route is ${formatLength(route.distanceM)}, but the race is ${formatLength(race.distanceM)}.`,
    );
  }
  const start = getClamped(route.points, 0);
  const offsetM = getDistanceM(start, { lat: race.startLat, lon: race.startLon });
  if (offsetM > MAX_START_OFFSET_M) {
    throw createRefusal(`This route starts ${formatLength(offsetM)} away from ${race.name}.`);
  }
  const finishOffsetM = getDistanceM(start, { lat: race.finishLat, lon: race.finishLon });
  if (offsetM - finishOffsetM > MIN_REVERSAL_M) {
    throw createRefusal(`This route runs backward: it starts at the finish of ${race.name}.`);
  }
}

export async function createRouteDraft(
  { db, clock }: Dependencies,
  userId: string,
  bytes: Uint8Array,
  { raceId, ...options }: RouteDraftQuery,
): Promise<RoutePreview> {
  const race = raceId === undefined ? undefined : await getRace(db, userId, raceId);
  const result = await parseUpload(bytes, {
    ...options,
    distanceM: race?.distanceM ?? options.distanceM,
  });
  if ('question' in result) return result;

  const { route, name, measuredDistanceM } = result;
  if (race) assertRouteFitsRace(route, race);
  const row = { userId, id: randomUUID(), route, createdAt: clock.now() };
  await db
    .insert(routeDrafts)
    .values(row)
    .onConflictDoUpdate({ target: routeDrafts.userId, set: row });

  const base = race
    ? await loadCourseContent(db, race.id, null)
    : createEmptyCourse(row.id, route.distanceM);
  return {
    draft: {
      id: row.id,
      name,
      measuredDistanceM,
      distanceOptionsM: race ? [race.distanceM] : listDistanceOptions(measuredDistanceM),
      hasElevation: route.elevation.length > 0,
      course: addVersion(mergeRoute(base, route)),
    },
  };
}

/** A saved draft stays until it expires, so that a retried save succeeds. */
export async function getDraftRoute(db: Database, userId: string, draftId: string): Promise<Route> {
  const [draft] = await db
    .select({ route: routeDrafts.route })
    .from(routeDrafts)
    .where(and(eq(routeDrafts.userId, userId), eq(routeDrafts.id, draftId)));
  if (!draft)
    throw new HttpError(404, 'draft_expired', 'This preview has expired. Choose the file again.');
  return routeSchema.parse(draft.route);
}

export async function deleteExpiredDrafts({ db, clock }: Dependencies): Promise<void> {
  await db
    .delete(routeDrafts)
    .where(lt(routeDrafts.createdAt, subDays(clock.now(), DRAFT_RETENTION_DAYS)));
}
