import { and, eq, isNull, notExists, notInArray, type SQL } from 'drizzle-orm';
import type { Database } from '../../db/client.js';
import { profileRaces, raceRoutes, races } from '../../db/schema/races.js';
import { routeSchema, type Route } from '../courses/route.js';
import type { Course } from '../courses/schemas.js';
import { buildRaceRow, buildRouteColumns, type RaceDefinition } from './rows.js';
import { findFullDetail } from './service.js';

export type { RaceDefinition };

/** A race that is no longer defined stays for as long as a runner has it on their profile. */
async function deleteUndefinedRaces(
  db: Database,
  origin: 'catalog' | 'demo',
  definedIds: string[],
): Promise<void> {
  const profileEntries = db.select().from(profileRaces).where(eq(profileRaces.raceId, races.id));
  await db
    .delete(races)
    .where(
      and(eq(races.origin, origin), notInArray(races.id, definedIds), notExists(profileEntries)),
    );
}

/** Makes `definitions` the whole set of races of one origin. Imported routes are kept. */
export async function savePublicRaces(
  db: Database,
  origin: 'catalog' | 'demo',
  definitions: RaceDefinition[],
): Promise<void> {
  const rows = definitions.map((definition) => buildRaceRow(origin, definition));
  const stored = await db
    .select({ hash: races.definitionHash })
    .from(races)
    .where(eq(races.origin, origin));
  const storedHashes = new Set(stored.map(({ hash }) => hash));
  for (const row of rows.filter(({ definitionHash }) => !storedHashes.has(definitionHash))) {
    await db.insert(races).values(row).onConflictDoUpdate({ target: races.id, set: row });
  }
  await deleteUndefinedRaces(
    db,
    origin,
    rows.map(({ id }) => id),
  );
}

function matchSharedRoute(raceId: string): SQL | undefined {
  return and(eq(raceRoutes.raceId, raceId), isNull(raceRoutes.ownerId));
}

/** Returns the course without any user's own route or stations. */
export async function getSharedCourse(db: Database, raceId: string): Promise<Course | null> {
  return (await findFullDetail(db, null, raceId))?.course ?? null;
}

export async function getSharedRoute(db: Database, raceId: string): Promise<Route | null> {
  const [row] = await db
    .select({ route: raceRoutes.route })
    .from(raceRoutes)
    .where(matchSharedRoute(raceId));
  return row ? routeSchema.parse(row.route) : null;
}

/** sourceHash stays, so the correction lasts until the route's file changes. */
export async function correctSharedRoute(
  db: Database,
  raceId: string,
  route: Route,
): Promise<void> {
  await db.update(raceRoutes).set(buildRouteColumns(route)).where(matchSharedRoute(raceId));
}
