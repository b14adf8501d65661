import { sql, type Column, type SQL } from 'drizzle-orm';
import type { Database } from '../../db/client.js';
import { shares, type ShareRow } from '../../db/schema/live.js';
import type { Dependencies } from '../../dependencies.js';

export type ShareVersion = Pick<ShareRow, 'id' | 'revision' | 'lastMessageSeq'>;

export const nextRevision = sql`${shares.revision} + 1`;

/** Like `inArray`, with one query parameter however many `ids` there are. */
export function isAnyUuid(column: Column, ids: string[]): SQL {
  return sql`${column} = any(${sql.param(ids)}::uuid[])`;
}

export function listShareVersions(db: Database, shareIds: string[]): Promise<ShareVersion[]> {
  return db
    .select({ id: shares.id, revision: shares.revision, lastMessageSeq: shares.lastMessageSeq })
    .from(shares)
    .where(isAnyUuid(shares.id, shareIds));
}

export async function announceShareChanges(
  { events }: Dependencies,
  changedShares: { id: string }[],
): Promise<void> {
  for (const { id } of changedShares) await events.emit('shareChanged', { shareId: id });
}

/** Commits `write` together with a new revision of the shares that match `shareCondition`. */
export async function reviseShares(
  dependencies: Dependencies,
  shareCondition: SQL,
  write: (transaction: Database) => Promise<unknown>,
): Promise<void> {
  const changedShares = await dependencies.db.transaction(async (transaction) => {
    await write(transaction);
    return transaction
      .update(shares)
      .set({ revision: nextRevision })
      .where(shareCondition)
      .returning({ id: shares.id });
  });
  await announceShareChanges(dependencies, changedShares);
}
