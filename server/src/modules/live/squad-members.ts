import { and, eq, gt, isNotNull, not, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../../db/client.js';
import { blocks, livePositions, shares, squadLinks } from '../../db/schema/live.js';
import { runs } from '../../db/schema/runs.js';
import { users } from '../../db/schema/users.js';
import type { Dependencies } from '../../dependencies.js';
import { HttpError } from '../../http/errors.js';
import { hasBlocked, isRunActive } from './access.js';
import { isAnyUuid } from './revisions.js';
import type { ClientPayload } from './socket/schemas.js';

const MAX_PINNED_COUNT = 20;

export interface MemberRow {
  id: string;
  userId: string;
  shareId: string;
  runId: string;
  displayName: string;
  distanceM: number;
  /** The remaining fields are null before the member's first sample. */
  lat: number | null;
  lon: number | null;
  isOffCourse: boolean | null;
  receivedAtMs: number | null;
}

export interface ViewerSettings {
  userId: string;
  pinnedMemberIds: string[];
  /** Users whom the viewer has blocked, or who have blocked the viewer. */
  hiddenUserIds: string[];
}

/** The runners with an active, shared run at the race who chose Squad, by ascending distance. */
export function listMembers(
  { db, clock }: Dependencies,
  raceId: string,
  condition?: SQL,
): Promise<MemberRow[]> {
  const distanceM = sql<number>`coalesce(${livePositions.distanceM}, 0)`;
  return db
    .select({
      id: squadLinks.id,
      userId: squadLinks.userId,
      shareId: shares.id,
      runId: runs.id,
      displayName: users.displayName,
      distanceM,
      lat: livePositions.lat,
      lon: livePositions.lon,
      isOffCourse: livePositions.isOffCourse,
      receivedAtMs: livePositions.receivedAtMs,
    })
    .from(squadLinks)
    .innerJoin(shares, and(eq(shares.userId, squadLinks.userId), eq(shares.raceId, raceId)))
    .innerJoin(runs, eq(runs.id, shares.runId))
    .innerJoin(users, eq(users.id, squadLinks.userId))
    .leftJoin(livePositions, eq(livePositions.runId, runs.id))
    .where(
      and(
        eq(squadLinks.raceId, raceId),
        eq(squadLinks.sharing, true),
        isNotNull(shares.sharingSince),
        gt(shares.accessEndsAt, clock.now()),
        isRunActive,
        condition,
      ),
    )
    .orderBy(distanceM);
}

export function listMembersById(
  dependencies: Dependencies,
  raceId: string,
  memberIds: string[],
): Promise<MemberRow[]> {
  return listMembers(dependencies, raceId, isAnyUuid(squadLinks.id, memberIds));
}

export async function findMember(
  dependencies: Dependencies,
  raceId: string,
  userId: string,
): Promise<MemberRow | undefined> {
  const [member] = await listMembers(dependencies, raceId, eq(squadLinks.userId, userId));
  return member;
}

/** Returns the member only if the sender is a member too and neither has blocked the other. */
export async function findCheerRecipient(
  dependencies: Dependencies,
  raceId: string,
  senderId: string,
  memberId: string,
): Promise<MemberRow | undefined> {
  if (!(await findMember(dependencies, raceId, senderId))) return undefined;
  const isReachable = and(
    eq(squadLinks.id, memberId),
    not(hasBlocked(squadLinks.userId, senderId)),
    not(hasBlocked(senderId, squadLinks.userId)),
  );
  const [recipient] = await listMembers(dependencies, raceId, isReachable);
  return recipient;
}

export function listViewerSettings(
  db: Database,
  raceId: string,
  userIds: string[],
): Promise<ViewerSettings[]> {
  const hiddenUserIds = sql<string[]>`array(
    select ${blocks.blockedUserId} from ${blocks} where ${eq(blocks.userId, squadLinks.userId)}
    union all
    select ${blocks.userId} from ${blocks} where ${eq(blocks.blockedUserId, squadLinks.userId)}
  )`;
  return db
    .select({
      userId: squadLinks.userId,
      pinnedMemberIds: squadLinks.pinnedMemberIds,
      hiddenUserIds,
    })
    .from(squadLinks)
    .where(and(eq(squadLinks.raceId, raceId), isAnyUuid(squadLinks.userId, userIds)));
}

export async function savePin(
  dependencies: Dependencies,
  userId: string,
  { raceId, memberId, isPinned }: ClientPayload<'squad:pin'>,
): Promise<void> {
  const [settings] = await listViewerSettings(dependencies.db, raceId, [userId]);
  let pinnedMemberIds = settings?.pinnedMemberIds.filter((id) => id !== memberId) ?? [];
  if (isPinned) pinnedMemberIds.push(memberId);

  // A member who has left is not listed and cannot be unpinned, so that pin gives way.
  if (pinnedMemberIds.length > MAX_PINNED_COUNT) {
    const activeMembers = await listMembersById(dependencies, raceId, pinnedMemberIds);
    pinnedMemberIds = activeMembers.map((member) => member.id);
  }
  if (pinnedMemberIds.length > MAX_PINNED_COUNT) {
    throw new HttpError(409, 'too_many_pins', `The maximum is ${MAX_PINNED_COUNT} pinned members`);
  }
  await dependencies.db
    .update(squadLinks)
    .set({ pinnedMemberIds })
    .where(and(eq(squadLinks.userId, userId), eq(squadLinks.raceId, raceId)));
}
