import lookUpTimeZone from '@photostructure/tz-lookup';
import { and, eq, ne } from 'drizzle-orm';
import type { Database } from '../../db/client.js';
import { raceRoutes, races } from '../../db/schema/races.js';
import { HttpError, NotFoundError } from '../../http/errors.js';
import { assignPoiIds, createEmptyCourse } from '../courses/compose.js';
import type { Route } from '../courses/route.js';
import { getClamped } from '../courses/series.js';
import { listNearestTowns } from '../nearby/towns.js';
import { upsertProfileEntry } from './profile-races.js';
import { assertRouteFitsRace, getDraftRoute } from './route-drafts.js';
import { findRoutePlaces } from './route-places.js';
import { buildRaceRow, upsertRoute, type RaceDefinition } from './rows.js';
import type { NewRace, RaceDetail } from './schemas.js';
import { getRace, getRaceDetail } from './service.js';

const MAX_PRIVATE_RACE_COUNT = 100;

async function attachRoute(
  db: Database,
  userId: string,
  raceId: string,
  route: Route,
): Promise<void> {
  await upsertRoute(db, { raceId, ownerId: userId, route });
  await upsertProfileEntry(db, { userId, raceId });
}

export async function saveRaceRoute(
  db: Database,
  userId: string,
  raceId: string,
  draftId: string,
): Promise<RaceDetail> {
  const race = await getRace(db, userId, raceId);
  const route = await getDraftRoute(db, userId, draftId);
  assertRouteFitsRace(route, race);
  await db.transaction((transaction) => attachRoute(transaction, userId, raceId, route));
  return getRaceDetail(db, userId, raceId);
}

export async function removeRaceRoute(
  db: Database,
  userId: string,
  raceId: string,
): Promise<RaceDetail> {
  const race = await getRace(db, userId, raceId);
  if (race.origin === 'private') {
    throw new HttpError(
      409,
      'route_required',
      'This race has no other route. Delete the race instead.',
    );
  }
  await db
    .delete(raceRoutes)
    .where(and(eq(raceRoutes.raceId, raceId), eq(raceRoutes.ownerId, userId)));
  return getRaceDetail(db, userId, raceId);
}

async function definePrivateRace(
  db: Database,
  { draftId, name, date }: NewRace,
  route: Route,
): Promise<RaceDefinition> {
  const start = getClamped(route.points, 0);
  const [town] = await listNearestTowns(getClamped(route.points, Infinity));
  const pois = assignPoiIds(draftId, await findRoutePlaces(db, route));
  return {
    facts: {
      id: draftId,
      name,
      aliases: [],
      date,
      isDateExpected: false,
      startsAt: null,
      timeZone: lookUpTimeZone(start.lat, start.lon),
      city: town?.name ?? '',
      state: town?.state ?? '',
    },
    course: { ...createEmptyCourse(draftId, route.distanceM), pois },
  };
}

/** The race takes its draft's id, so a retried request does not create a second race. */
export async function createPrivateRace(
  db: Database,
  userId: string,
  newRace: NewRace,
): Promise<RaceDetail> {
  const route = await getDraftRoute(db, userId, newRace.draftId);
  const isOtherOwnRace = and(eq(races.ownerId, userId), ne(races.id, newRace.draftId));
  if ((await db.$count(races, isOtherOwnRace)) >= MAX_PRIVATE_RACE_COUNT) {
    const message = `You have ${MAX_PRIVATE_RACE_COUNT} imported races. Delete one to add another.`;
    throw new HttpError(409, 'too_many_races', message);
  }
  const definition = await definePrivateRace(db, newRace, route);
  const row = { ...buildRaceRow('private', definition), ownerId: userId };
  await db.transaction(async (transaction) => {
    await transaction.insert(races).values(row).onConflictDoUpdate({ target: races.id, set: row });
    await attachRoute(transaction, userId, row.id, route);
  });
  return getRaceDetail(db, userId, row.id);
}

export async function deletePrivateRace(
  db: Database,
  userId: string,
  raceId: string,
): Promise<void> {
  const result = await db.delete(races).where(and(eq(races.id, raceId), eq(races.ownerId, userId)));
  if (result.rowCount === 0) throw new NotFoundError('Race');
}
