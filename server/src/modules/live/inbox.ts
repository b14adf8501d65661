import {
  and,
  eq,
  getTableColumns,
  gt,
  inArray,
  isNotNull,
  isNull,
  not,
  sql,
  type SQL,
} from 'drizzle-orm';
import type { Database } from '../../db/client.js';
import { cachePreparedQuery } from '../../db/prepared-query.js';
import {
  follows,
  shares,
  spectatorMessages,
  type MessageRow,
  type ShareRow,
} from '../../db/schema/live.js';
import { users } from '../../db/schema/users.js';
import type { Dependencies } from '../../dependencies.js';
import { getOwnRun } from '../runs/rows.js';
import { hasBlocked } from './access.js';
import { isMessageForRun, toMessageContent } from './messages.js';
import type { MessageReceipt, RaceInbox, SpectatorMessage, SupporterSpot } from './schemas.js';
import { findShare } from './shares.js';

export function toSpectatorMessage(row: MessageRow): SpectatorMessage {
  const { seq, runId, senderId, senderName, isFromSquad } = row;
  return { ...toMessageContent(row), seq, runId, senderId, senderName, isFromSquad };
}

async function listMessages(
  db: Database,
  runnerId: string,
  condition: SQL | undefined,
): Promise<SpectatorMessage[]> {
  const rows = await db
    .select()
    .from(spectatorMessages)
    .where(and(condition, not(hasBlocked(runnerId, spectatorMessages.senderId))))
    .orderBy(spectatorMessages.seq);
  return rows.map(toSpectatorMessage);
}

export function listUnspokenMessages(
  db: Database,
  share: ShareRow,
  runId: string,
  cursor: number,
): Promise<SpectatorMessage[]> {
  const isPending = and(gt(spectatorMessages.seq, cursor), isNull(spectatorMessages.spokenAt));
  return listMessages(db, share.userId, and(isMessageForRun(share.id, runId), isPending));
}

export async function listRunMessages(
  db: Database,
  userId: string,
  runId: string,
): Promise<SpectatorMessage[]> {
  await getOwnRun(db, userId, runId);
  return listMessages(db, userId, eq(spectatorMessages.runId, runId));
}

const getSpotQuery = cachePreparedQuery((db) =>
  db
    .select({
      supporterId: users.id,
      supporterName: users.displayName,
      distM: sql<number>`${follows.spotDistM}`,
    })
    .from(follows)
    .innerJoin(users, eq(users.id, follows.userId))
    .where(
      and(
        eq(follows.shareId, sql.placeholder('id')),
        eq(follows.code, sql.placeholder('code')),
        isNotNull(follows.spotDistM),
        not(hasBlocked(sql.placeholder('userId'), follows.userId)),
      ),
    )
    .orderBy(follows.spotDistM)
    .prepare('list_spots'),
);

export function listSpots(db: Database, { id, code, userId }: ShareRow): Promise<SupporterSpot[]> {
  return getSpotQuery(db).execute({ id, code, userId });
}

export async function getRaceInbox(
  db: Database,
  userId: string,
  raceId: string,
): Promise<RaceInbox> {
  const share = await findShare(db, userId, raceId);
  if (!share) return { pinnedMessages: [], spots: [] };

  const isPinned = and(
    isNotNull(spectatorMessages.pinnedDistM),
    isNull(spectatorMessages.spokenAt),
  );
  return {
    pinnedMessages: await listMessages(db, userId, and(isMessageForRun(share.id, null), isPinned)),
    spots: await listSpots(db, share),
  };
}

/** Ignores ids that are not the runner's, and never moves a status backward. */
export async function saveReceipt(
  { db, clock, events }: Dependencies,
  runnerId: string,
  { messageIds, spokenAt }: MessageReceipt,
): Promise<void> {
  const deliveredAt = sql`coalesce(${spectatorMessages.deliveredAt}, ${clock.now()})`;
  const runId = sql`coalesce(${spectatorMessages.runId}, ${shares.runId})`;
  const messages = await db
    .update(spectatorMessages)
    .set(spokenAt ? { deliveredAt, runId, spokenAt: new Date(spokenAt) } : { deliveredAt })
    .from(shares)
    .where(
      and(
        inArray(spectatorMessages.id, messageIds),
        eq(shares.id, spectatorMessages.shareId),
        eq(shares.userId, runnerId),
        isNull(spokenAt ? spectatorMessages.spokenAt : spectatorMessages.deliveredAt),
      ),
    )
    .returning(getTableColumns(spectatorMessages));
  await events.emit('messageStatusChanged', { messages });
}
