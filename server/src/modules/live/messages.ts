import { and, eq, isNull, or, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../../db/client.js';
import { shares, spectatorMessages, type MessageRow, type ShareRow } from '../../db/schema/live.js';
import type { Dependencies } from '../../dependencies.js';
import { HttpError, NotFoundError } from '../../http/errors.js';
import type { RateLimit } from '../../rate-limiter.js';
import { getUser } from '../account/users.js';
import { followRunner, isOnCourse } from './follows.js';
import { containsProfanity } from './profanity.js';
import { emitShareChanges } from './revisions.js';
import type { SentMessage } from './schemas.js';
import type { ClientPayload } from './socket/schemas.js';
import { findCheerRecipient } from './squad-members.js';

const TEXT_RATE_LIMIT: RateLimit = { name: 'messages', maxCount: 10, windowSec: 60 };
const REACTION_RATE_LIMIT: RateLimit = { name: 'reactions', maxCount: 30, windowSec: 60 };
const MAX_MESSAGE_COUNT_PER_SENDER = 500;

interface Draft {
  id: string;
  senderId: string;
  isFromSquad: boolean;
  text?: string;
  emoji?: string;
  pinnedDistM?: number;
}

type Recipient = Pick<ShareRow, 'id' | 'runId'>;
type RejectionReason = NonNullable<SentMessage['rejectionReason']>;

/** Matches a share's messages that belong to `runId`, or to no run yet. */
export function isMessageForRun(shareId: string, runId: string | null): SQL | undefined {
  return and(
    eq(spectatorMessages.shareId, shareId),
    or(isNull(spectatorMessages.runId), runId ? eq(spectatorMessages.runId, runId) : undefined),
  );
}

function getStatus({ spokenAt, deliveredAt }: MessageRow): SentMessage['status'] {
  if (spokenAt) return 'spoken';
  return deliveredAt ? 'delivered' : 'queued';
}

export function toMessageContent(row: MessageRow): Omit<SentMessage, 'status' | 'rejectionReason'> {
  return {
    id: row.id,
    text: row.text,
    emoji: row.emoji,
    pinnedDistM: row.pinnedDistM,
    createdAt: row.createdAt.toISOString(),
    spokenAt: row.spokenAt?.toISOString() ?? null,
  };
}

export function toSentMessage(row: MessageRow): SentMessage {
  return { ...toMessageContent(row), status: getStatus(row), rejectionReason: null };
}

function toRejectedMessage(draft: Draft, rejectionReason: RejectionReason, now: Date): SentMessage {
  const { id, text = null, emoji = null, pinnedDistM = null } = draft;
  const createdAt = now.toISOString();
  return {
    id,
    text,
    emoji,
    pinnedDistM,
    createdAt,
    spokenAt: null,
    status: 'rejected',
    rejectionReason,
  };
}

export async function listSentMessages(
  db: Database,
  senderId: string,
  share: Recipient,
): Promise<SentMessage[]> {
  const rows = await db
    .select()
    .from(spectatorMessages)
    .where(and(eq(spectatorMessages.senderId, senderId), isMessageForRun(share.id, share.runId)))
    .orderBy(spectatorMessages.seq);
  return rows.map(toSentMessage);
}

async function findStoredMessage(
  db: Database,
  { id, senderId }: Draft,
): Promise<MessageRow | undefined> {
  const [row] = await db
    .select()
    .from(spectatorMessages)
    .where(and(eq(spectatorMessages.id, id), eq(spectatorMessages.senderId, senderId)));
  return row;
}

/** The share stays locked until the commit, so its messages commit in `seq` order. */
function insertMessage(
  { db, clock }: Dependencies,
  shareId: string,
  draft: Draft,
): Promise<MessageRow> {
  return db.transaction(async (transaction) => {
    const { displayName: senderName } = await getUser(transaction, draft.senderId);
    const [share] = await transaction
      .update(shares)
      .set({ lastMessageSeq: sql`${shares.lastMessageSeq} + 1` })
      .where(eq(shares.id, shareId))
      .returning({ seq: shares.lastMessageSeq, runId: shares.runId });
    if (!share) throw new NotFoundError('Share');

    const runId = draft.pinnedDistM === undefined ? share.runId : null;
    const [insertedRow] = await transaction
      .insert(spectatorMessages)
      .values({ ...draft, shareId, seq: share.seq, runId, senderName, createdAt: clock.now() })
      .onConflictDoNothing()
      .returning();
    const row = insertedRow ?? (await findStoredMessage(transaction, draft));
    if (!row) throw new HttpError(409, 'conflict', `id ${draft.id} is in use by another sender`);
    return row;
  });
}

async function findRejectionReason(
  db: Database,
  recipient: Recipient,
  draft: Draft,
): Promise<RejectionReason | null> {
  if (draft.text && containsProfanity(draft.text)) return 'profanity';
  const sentCount = await db.$count(
    spectatorMessages,
    and(
      eq(spectatorMessages.senderId, draft.senderId),
      isMessageForRun(recipient.id, recipient.runId),
    ),
  );
  return sentCount >= MAX_MESSAGE_COUNT_PER_SENDER ? 'too_many_messages' : null;
}

/** A retry of a stored message returns it before any check, whatever has changed since. */
async function sendDraft(
  dependencies: Dependencies,
  draft: Draft,
  findRecipient: () => Promise<Recipient | RejectionReason>,
): Promise<SentMessage> {
  const { db, clock, rateLimiter } = dependencies;
  const storedRow = await findStoredMessage(db, draft);
  if (storedRow) return toSentMessage(storedRow);

  await rateLimiter.consume(draft.text ? TEXT_RATE_LIMIT : REACTION_RATE_LIMIT, draft.senderId);
  const recipient = await findRecipient();
  if (typeof recipient === 'string') return toRejectedMessage(draft, recipient, clock.now());
  const rejectionReason = await findRejectionReason(db, recipient, draft);
  if (rejectionReason) return toRejectedMessage(draft, rejectionReason, clock.now());

  const row = await insertMessage(dependencies, recipient.id, draft);
  await emitShareChanges(dependencies, [recipient]);
  return toSentMessage(row);
}

export function sendMessage(
  dependencies: Dependencies,
  senderId: string,
  { code, ...content }: ClientPayload<'message' | 'reaction'>,
): Promise<SentMessage> {
  const draft: Draft = { ...content, senderId, isFromSquad: false };
  return sendDraft(dependencies, draft, async () => {
    const { share, snapshot } = await followRunner(dependencies, senderId, code);
    if (snapshot.state === 'ended') return 'sharing_ended';
    if (draft.pinnedDistM !== undefined && !isOnCourse(snapshot, draft.pinnedDistM))
      return 'outside_course';
    return share;
  });
}

export function sendSquadCheer(
  dependencies: Dependencies,
  senderId: string,
  { id, raceId, memberId, emoji }: ClientPayload<'squad:cheer'>,
): Promise<SentMessage> {
  return sendDraft(dependencies, { id, emoji, senderId, isFromSquad: true }, async () => {
    const recipient = await findCheerRecipient(dependencies, raceId, senderId, memberId);
    return recipient ?? 'sharing_ended';
  });
}
