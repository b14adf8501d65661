import { and, eq, isNotNull, isNull, lte, not, or, sql } from 'drizzle-orm';
import type { Database } from '../../db/client.js';
import { cachePreparedQuery } from '../../db/prepared-query.js';
import { follows, shares, squadLinks, type ShareRow } from '../../db/schema/live.js';
import { users } from '../../db/schema/users.js';
import type { Dependencies } from '../../dependencies.js';
import { NotFoundError } from '../../http/errors.js';
import { getRace } from '../races/service.js';
import { hasBlocked, isShareOpen } from './access.js';
import { emitShareChanges, nextRevision } from './revisions.js';
import { linkRun } from './run-link.js';
import type { Share, ShareRevocation, ShareUpdate } from './schemas.js';
import { generateShareCode, parseShareCode } from './share-code.js';

const getShareQuery = cachePreparedQuery((db) => {
  const isForRace = sql`${shares.raceId} is not distinct from ${sql.placeholder('raceId')}`;
  return db
    .select()
    .from(shares)
    .where(and(eq(shares.userId, sql.placeholder('userId')), isForRace))
    .prepare('find_share');
});

export async function findShare(
  db: Database,
  userId: string,
  raceId: string | null,
): Promise<ShareRow | undefined> {
  const [share] = await getShareQuery(db).execute({ userId, raceId });
  return share;
}

/** Returns the user's share for `raceId`. A new share has sharing off. */
export async function ensureShare(
  db: Database,
  userId: string,
  raceId: string | null,
): Promise<ShareRow> {
  const existingShare = await findShare(db, userId, raceId);
  if (existingShare) return existingShare;

  if (raceId !== null) await getRace(db, userId, raceId);
  const [share] = await db
    .insert(shares)
    .values({ userId, raceId, code: generateShareCode() })
    .onConflictDoNothing()
    .returning();
  return share ?? ensureShare(db, userId, raceId);
}

export async function listShares(
  { db, clock }: Dependencies,
  userId: string,
  baseUrl: string,
): Promise<Share[]> {
  const rows = await db
    .select({ share: shares, isInSquad: squadLinks.sharing })
    .from(shares)
    .leftJoin(
      squadLinks,
      and(eq(squadLinks.userId, shares.userId), eq(squadLinks.raceId, shares.raceId)),
    )
    .where(eq(shares.userId, userId));
  const followers = await db
    .select({ code: follows.code, id: users.id, displayName: users.displayName })
    .from(shares)
    .innerJoin(follows, eq(follows.shareId, shares.id))
    .innerJoin(users, eq(users.id, follows.userId))
    .where(and(eq(shares.userId, userId), not(hasBlocked(userId, users.id))))
    .orderBy(follows.createdAt);

  return rows.map(({ share, isInSquad }) => ({
    raceId: share.raceId,
    code: share.code,
    url: `${baseUrl}/live/${share.code}`,
    isSharing: isShareOpen(share, clock.now()),
    isInSquad,
    followers: followers.filter((follower) => follower.code === share.code),
  }));
}

async function getShare(
  dependencies: Dependencies,
  { userId, raceId }: ShareRow,
  baseUrl: string,
): Promise<Share> {
  const userShares = await listShares(dependencies, userId, baseUrl);
  const share = userShares.find((candidate) => candidate.raceId === raceId);
  if (!share) throw new NotFoundError('Share');
  return share;
}

/** Forgets the previous run, so that turning sharing on never reveals a run that has ended. */
async function startSharing(dependencies: Dependencies, shareId: string): Promise<void> {
  const now = dependencies.clock.now();
  await dependencies.db
    .update(shares)
    .set({
      sharingSince: now,
      runId: null,
      runPhase: null,
      accessEndsAt: null,
      revision: nextRevision,
    })
    .where(
      and(eq(shares.id, shareId), or(isNull(shares.sharingSince), lte(shares.accessEndsAt, now))),
    );
  await linkRun(dependencies, shareId);
}

async function stopSharing({ db }: Dependencies, shareId: string): Promise<void> {
  await db
    .update(shares)
    .set({ sharingSince: null, revision: nextRevision })
    .where(eq(shares.id, shareId));
}

export async function saveShare(
  dependencies: Dependencies,
  userId: string,
  { raceId, isSharing, isInSquad }: ShareUpdate,
  baseUrl: string,
): Promise<Share> {
  const share = await ensureShare(dependencies.db, userId, raceId);
  if (raceId !== null && isInSquad !== undefined) {
    await dependencies.db
      .insert(squadLinks)
      .values({ userId, raceId, sharing: isInSquad })
      .onConflictDoUpdate({
        target: [squadLinks.userId, squadLinks.raceId],
        set: { sharing: isInSquad },
      });
  }
  if (isSharing) await startSharing(dependencies, share.id);
  else await stopSharing(dependencies, share.id);

  await emitShareChanges(dependencies, [share]);
  return getShare(dependencies, share, baseUrl);
}

/** Replaces the code only while it is current, so a retry keeps the replacement. */
export async function revokeShareCode(
  dependencies: Dependencies,
  userId: string,
  revocation: ShareRevocation,
  baseUrl: string,
): Promise<Share> {
  const share = await findShare(dependencies.db, userId, revocation.raceId);
  const code = parseShareCode(revocation.code);
  if (!share || !code) throw new NotFoundError('Share');

  await dependencies.db
    .update(shares)
    .set({ code: generateShareCode(), revision: nextRevision })
    .where(and(eq(shares.id, share.id), eq(shares.code, code)));
  await emitShareChanges(dependencies, [share]);
  return getShare(dependencies, share, baseUrl);
}

/** Turns off each share whose access period has ended, which evicts its watchers. */
export async function stopExpiredShares(dependencies: Dependencies): Promise<void> {
  const expiredShares = await dependencies.db
    .update(shares)
    .set({ sharingSince: null, revision: nextRevision })
    .where(and(isNotNull(shares.sharingSince), lte(shares.accessEndsAt, dependencies.clock.now())))
    .returning({ id: shares.id });
  await emitShareChanges(dependencies, expiredShares);
}
