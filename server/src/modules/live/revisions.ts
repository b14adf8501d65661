import { sql, type SQL } from 'drizzle-orm';
import type { Database } from '../../db/client.js';
import { isAnyUuid } from '../../db/conditions.js';
import { cachePreparedQuery } from '../../db/prepared-query.js';
import { shares, type ShareRow } from '../../db/schema/live.js';
import type { Dependencies } from '../../dependencies.js';

export type ShareVersion = Pick<ShareRow, 'id' | 'revision' | 'lastMessageSeq'>;

export const nextRevision = sql`${shares.revision} + 1`;

const getVersionQuery = cachePreparedQuery((db) =>
  db
    .select({ id: shares.id, revision: shares.revision, lastMessageSeq: shares.lastMessageSeq })
    .from(shares)
    .where(isAnyUuid(shares.id, sql.placeholder('shareIds')))
    .prepare('list_share_versions'),
);

export function listShareVersions(db: Database, shareIds: string[]): Promise<ShareVersion[]> {
  return getVersionQuery(db).execute({ shareIds });
}

export async function emitShareChanges(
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
  await emitShareChanges(dependencies, changedShares);
}
