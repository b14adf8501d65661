import { and, eq, isNotNull, type SQL } from 'drizzle-orm';
import type { Database } from '../../db/client.js';
import { profileRaces } from '../../db/schema/races.js';
import { HttpError, NotFoundError } from '../../http/errors.js';
import { listRaceViews } from './queries.js';
import type { AidStation, ProfileRace, ProfileRaceUpdate, RaceDetail } from './schemas.js';
import { getRace, getRaceDetail } from './service.js';

function matchProfileEntry(userId: string, raceId: string): SQL | undefined {
  return and(eq(profileRaces.userId, userId), eq(profileRaces.raceId, raceId));
}

export async function listProfileRaces(
  db: Database,
  userId: string,
  filter: SQL = isNotNull(profileRaces.raceId),
): Promise<ProfileRace[]> {
  const views = await listRaceViews(db, userId, filter);
  return views.flatMap(({ race, profileEntry }) => {
    if (!profileEntry) return [];
    const addedAt = profileEntry.addedAt.toISOString();
    const waveStartsAt = profileEntry.waveStartsAt?.toISOString() ?? null;
    return { ...profileEntry, addedAt, waveStartsAt, race };
  });
}

/** Adds the race to the profile if needed. Undefined fields keep their value. */
export async function upsertProfileEntry(
  db: Database,
  entry: typeof profileRaces.$inferInsert,
): Promise<void> {
  await db
    .insert(profileRaces)
    .values(entry)
    .onConflictDoUpdate({ target: [profileRaces.userId, profileRaces.raceId], set: entry });
}

export async function saveProfileRace(
  db: Database,
  userId: string,
  { waveStartsAt, ...update }: ProfileRaceUpdate,
): Promise<ProfileRace> {
  await getRace(db, userId, update.raceId);
  await upsertProfileEntry(db, {
    ...update,
    userId,
    waveStartsAt: typeof waveStartsAt === 'string' ? new Date(waveStartsAt) : waveStartsAt,
  });
  const [saved] = await listProfileRaces(db, userId, eq(profileRaces.raceId, update.raceId));
  if (!saved) throw new NotFoundError('Race');
  return saved;
}

export async function removeProfileRace(
  db: Database,
  userId: string,
  raceId: string,
): Promise<void> {
  await db.delete(profileRaces).where(matchProfileEntry(userId, raceId));
}

export async function confirmAidStations(
  db: Database,
  userId: string,
  raceId: string,
  stations: AidStation[],
): Promise<RaceDetail> {
  const { distanceM } = await getRace(db, userId, raceId);
  const pastFinish = stations.find((station) => station.distM > distanceM);
  if (pastFinish) {
    const message = `distM is ${pastFinish.distM}; the maximum for this race is ${distanceM}`;
    throw new HttpError(400, 'invalid_request', message);
  }
  const uniqueStations = new Map(
    stations.map((station) => [`${station.kind}:${station.distM}`, station]),
  );
  await upsertProfileEntry(db, {
    userId,
    raceId,
    aidStations: { formatVersion: 1, stations: [...uniqueStations.values()] },
  });
  return getRaceDetail(db, userId, raceId);
}

export async function resetAidStations(
  db: Database,
  userId: string,
  raceId: string,
): Promise<RaceDetail> {
  await db.update(profileRaces).set({ aidStations: null }).where(matchProfileEntry(userId, raceId));
  return getRaceDetail(db, userId, raceId);
}
