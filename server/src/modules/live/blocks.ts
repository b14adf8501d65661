import { and, eq } from 'drizzle-orm';
import type { Database } from '../../db/client.js';
import { blocks, follows, shares, spectatorMessages } from '../../db/schema/live.js';
import { users } from '../../db/schema/users.js';
import type { Dependencies } from '../../dependencies.js';
import { reviseShares } from './revisions.js';
import type { Supporter } from './schemas.js';

/** Whether `supporterId` follows the runner or has sent them a message. */
async function isSupporter(db: Database, runnerId: string, supporterId: string): Promise<boolean> {
  const followedShares = db
    .select({ id: shares.id })
    .from(follows)
    .innerJoin(shares, eq(shares.id, follows.shareId))
    .where(and(eq(follows.userId, supporterId), eq(shares.userId, runnerId)));
  const messagedShares = db
    .select({ id: shares.id })
    .from(spectatorMessages)
    .innerJoin(shares, eq(shares.id, spectatorMessages.shareId))
    .where(and(eq(spectatorMessages.senderId, supporterId), eq(shares.userId, runnerId)));
  const rows = await followedShares.unionAll(messagedShares).limit(1);
  return rows.length > 0;
}

export function listBlockedSupporters(db: Database, userId: string): Promise<Supporter[]> {
  return db
    .select({ id: users.id, displayName: users.displayName })
    .from(blocks)
    .innerJoin(users, eq(users.id, blocks.blockedUserId))
    .where(eq(blocks.userId, userId))
    .orderBy(users.displayName);
}

/** Ignores an id that is not a supporter's, so the block list cannot reveal a stranger's name. */
export async function blockSupporter(
  dependencies: Dependencies,
  userId: string,
  supporterId: string,
): Promise<void> {
  if (!(await isSupporter(dependencies.db, userId, supporterId))) return;
  await reviseShares(dependencies, eq(shares.userId, userId), (transaction) =>
    transaction.insert(blocks).values({ userId, blockedUserId: supporterId }).onConflictDoNothing(),
  );
}

export async function unblockSupporter(
  dependencies: Dependencies,
  userId: string,
  supporterId: string,
): Promise<void> {
  await reviseShares(dependencies, eq(shares.userId, userId), (transaction) =>
    transaction
      .delete(blocks)
      .where(and(eq(blocks.userId, userId), eq(blocks.blockedUserId, supporterId))),
  );
}
