import { and, asc, eq, getTableColumns, isNull, or, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Database } from '../../db/client.js';
import { profileRaces, raceRoutes, races } from '../../db/schema/races.js';
import type { LatLon } from '../../http/fields.js';
import { hashContent } from '../courses/compose.js';
import { getClamped } from '../courses/series.js';
import type { Race } from './schemas.js';

const sharedRoutes = alias(raceRoutes, 'shared_routes');
const ownRoutes = alias(raceRoutes, 'own_routes');

/** A race as one user sees it. */
export interface RaceView {
  race: Race;
  /** The user's own route, or else the shared one. */
  routeId: string | null;
  hasOwnRoute: boolean;
  profileEntry: typeof profileRaces.$inferSelect | null;
}

const viewColumns = {
  facts: {
    id: races.id,
    origin: races.origin,
    name: races.name,
    aliases: races.aliases,
    date: races.date,
    isDateExpected: races.isDateExpected,
    startsAt: races.startsAt,
    timeZone: races.timeZone,
    city: races.city,
    state: races.state,
    distanceM: races.distanceM,
    hasRoute: races.hasRoute,
    hasSurfaceData: races.hasSurfaceData,
  },
  baseVersion: races.baseVersion,
  ownRouteId: ownRoutes.id,
  sharedRouteId: sharedRoutes.id,
  routeVersion: sql<string | null>`coalesce(${ownRoutes.version}, ${sharedRoutes.version})`,
  thumbnail: sql<
    LatLon[]
  >`coalesce(${ownRoutes.thumbnail}, ${sharedRoutes.thumbnail}, ${races.thumbnail})`,
  profileEntry: getTableColumns(profileRaces),
};

/** Lists the public races and userId's private ones by date. A null userId matches no owner. */
export async function listRaceViews(
  db: Database,
  userId: string | null,
  filter?: SQL,
): Promise<RaceView[]> {
  const user = sql`${userId}`;
  const rows = await db
    .select(viewColumns)
    .from(races)
    .leftJoin(sharedRoutes, and(eq(sharedRoutes.raceId, races.id), isNull(sharedRoutes.ownerId)))
    .leftJoin(ownRoutes, and(eq(ownRoutes.raceId, races.id), eq(ownRoutes.ownerId, user)))
    .leftJoin(profileRaces, and(eq(profileRaces.raceId, races.id), eq(profileRaces.userId, user)))
    .where(and(or(isNull(races.ownerId), eq(races.ownerId, user)), filter))
    .orderBy(asc(races.date), asc(races.name));

  return rows.map(({ facts, thumbnail, profileEntry, ...row }) => {
    const routeId = row.ownRouteId ?? row.sharedRouteId;
    const start = getClamped(thumbnail, 0);
    const finish = getClamped(thumbnail, Infinity);
    const race: Race = {
      ...facts,
      startsAt: facts.startsAt?.toISOString() ?? null,
      startLat: start.lat,
      startLon: start.lon,
      finishLat: finish.lat,
      finishLon: finish.lon,
      thumbnail,
      hasRoute: facts.hasRoute || routeId !== null,
      courseVersion: hashContent(row.baseVersion, row.routeVersion, profileEntry?.aidStations),
    };
    return { race, routeId, hasOwnRoute: row.ownRouteId !== null, profileEntry };
  });
}

export async function findRaceView(
  db: Database,
  userId: string | null,
  raceId: string,
): Promise<RaceView | undefined> {
  const [view] = await listRaceViews(db, userId, eq(races.id, raceId));
  return view;
}
