import { and, desc, eq, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../../db/client.js';
import { cachePreparedQuery } from '../../db/prepared-query.js';
import {
  follows,
  livePositions,
  shares,
  type FollowRow,
  type PositionRow,
  type ShareRow,
} from '../../db/schema/live.js';
import { profileRaces, races } from '../../db/schema/races.js';
import { runs, type RunRow } from '../../db/schema/runs.js';
import { users } from '../../db/schema/users.js';
import type { Dependencies } from '../../dependencies.js';
import { hasBlocked, isShareOpen } from './access.js';
import type { LivePosition, LiveSnapshot } from './schemas.js';

const STALE_AFTER_MS = 60_000;

interface SnapshotRow {
  follow: FollowRow;
  share: ShareRow;
  isBlocked: boolean;
  runnerName: string;
  race: Pick<typeof races.$inferSelect, keyof NonNullable<LiveSnapshot['race']>> | null;
  bib: string | null;
  goalTimeSec: number | null;
  waveStartsAt: Date | null;
  run: Pick<RunRow, 'state' | 'startedAt' | 'isComplete'> | null;
  position: PositionRow | null;
}

/** What one follower may see of one share. */
export interface FollowView {
  userId: string;
  share: ShareRow;
  snapshot: LiveSnapshot;
}

interface SnapshotQuery {
  execute(values: Record<string, unknown>): Promise<SnapshotRow[]>;
}

function prepareSnapshotQuery(db: Database, queryName: string, condition?: SQL): SnapshotQuery {
  const { id, name, date, startsAt, timeZone, distanceM } = races;
  return db
    .select({
      follow: follows,
      share: shares,
      isBlocked: hasBlocked(shares.userId, follows.userId),
      runnerName: users.displayName,
      race: { id, name, date, startsAt, timeZone, distanceM },
      bib: profileRaces.bib,
      goalTimeSec: profileRaces.goalTimeSec,
      waveStartsAt: profileRaces.waveStartsAt,
      run: { state: runs.state, startedAt: runs.startedAt, isComplete: runs.isComplete },
      position: livePositions,
    })
    .from(follows)
    .innerJoin(shares, eq(shares.id, follows.shareId))
    .innerJoin(users, eq(users.id, shares.userId))
    .leftJoin(races, eq(races.id, shares.raceId))
    .leftJoin(
      profileRaces,
      and(eq(profileRaces.userId, shares.userId), eq(profileRaces.raceId, shares.raceId)),
    )
    .leftJoin(runs, eq(runs.id, shares.runId))
    .leftJoin(livePositions, eq(livePositions.runId, shares.runId))
    .where(condition)
    .orderBy(desc(follows.createdAt))
    .prepare(queryName);
}

const isByUser = eq(follows.userId, sql.placeholder('userId'));
const getUserQuery = cachePreparedQuery((db) =>
  prepareSnapshotQuery(db, 'list_user_follows', isByUser),
);
const getCodeQuery = cachePreparedQuery((db) =>
  prepareSnapshotQuery(db, 'find_follow', and(isByUser, eq(follows.code, sql.placeholder('code')))),
);
const getShareQuery = cachePreparedQuery((db) =>
  prepareSnapshotQuery(db, 'list_share_follows', eq(follows.shareId, sql.placeholder('shareId'))),
);

function hasAccess({ follow, share, isBlocked, run }: SnapshotRow, now: Date): boolean {
  return (
    isShareOpen(share, now) &&
    follow.code === share.code &&
    !isBlocked &&
    run?.state !== 'abandoned'
  );
}

function getMotionState(
  receivedAtMs: number,
  isStopped: boolean,
  nowMs: number,
): LiveSnapshot['state'] {
  if (nowMs - receivedAtMs > STALE_AFTER_MS) return 'stale';
  return isStopped ? 'stopped' : 'running';
}

function getState({ run, position }: SnapshotRow, nowMs: number): LiveSnapshot['state'] {
  if (!run) return 'waiting';
  if (run.state === 'finished') return 'finished';
  if (position) return getMotionState(position.receivedAtMs, position.isStopped, nowMs);
  return getMotionState(run.startedAt.getTime(), run.state === 'paused', nowMs);
}

function toLiveRace({ race, waveStartsAt }: SnapshotRow): LiveSnapshot['race'] {
  return race && { ...race, startsAt: (waveStartsAt ?? race.startsAt)?.toISOString() ?? null };
}

function toLivePosition(row: PositionRow): LivePosition {
  return {
    t: row.t,
    receivedAtMs: row.receivedAtMs,
    lat: row.lat,
    lon: row.lon,
    distanceM: row.distanceM,
    paceSecPerKm: row.paceSecPerKm,
    elapsedSec: row.elapsedSec,
    isStopped: row.isStopped,
    isOffCourse: row.isOffCourse,
    stats: row.stats ?? undefined,
  };
}

/** Keeps only the fields that identify the entry in a follower's list. */
export function toEndedSnapshot({
  code,
  runnerName,
  race,
  serverTimeMs,
}: LiveSnapshot): LiveSnapshot {
  return {
    code,
    state: 'ended',
    runnerName,
    race: race && { ...race, startsAt: null },
    bib: null,
    goalTimeSec: null,
    startedAt: null,
    isComplete: false,
    position: null,
    spotDistM: null,
    serverTimeMs,
  };
}

/** Replaces the stored position of a run in progress with one that is not yet saved. */
export function applyPosition(snapshot: LiveSnapshot, position: LivePosition): LiveSnapshot {
  if (!['running', 'stopped', 'stale'].includes(snapshot.state)) return snapshot;
  return {
    ...snapshot,
    state: getMotionState(
      position.receivedAtMs,
      position.isStopped ?? false,
      snapshot.serverTimeMs,
    ),
    position: { ...position, stats: position.stats ?? snapshot.position?.stats },
  };
}

function toSnapshot(row: SnapshotRow, now: Date): LiveSnapshot {
  const snapshot = {
    code: row.follow.code,
    state: getState(row, now.getTime()),
    runnerName: row.runnerName,
    race: toLiveRace(row),
    bib: row.bib,
    goalTimeSec: row.goalTimeSec,
    startedAt: row.run?.startedAt.toISOString() ?? null,
    isComplete: row.run?.isComplete ?? false,
    position: row.position && toLivePosition(row.position),
    spotDistM: row.follow.spotDistM,
    serverTimeMs: now.getTime(),
  };
  return hasAccess(row, now) ? snapshot : toEndedSnapshot(snapshot);
}

function toFollowView(row: SnapshotRow, now: Date): FollowView {
  return { userId: row.follow.userId, share: row.share, snapshot: toSnapshot(row, now) };
}

export async function findFollowView(
  { db, clock }: Dependencies,
  userId: string,
  code: string,
): Promise<FollowView | undefined> {
  const [row] = await getCodeQuery(db).execute({ userId, code });
  return row && toFollowView(row, clock.now());
}

export async function listFollowerViews(
  { db, clock }: Dependencies,
  shareId: string,
): Promise<FollowView[]> {
  const rows = await getShareQuery(db).execute({ shareId });
  return rows.map((row) => toFollowView(row, clock.now()));
}

export async function listFollows(
  { db, clock }: Dependencies,
  userId: string,
): Promise<LiveSnapshot[]> {
  const rows = await getUserQuery(db).execute({ userId });
  return rows.map((row) => toSnapshot(row, clock.now()));
}
