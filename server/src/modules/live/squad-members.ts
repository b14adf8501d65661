import { and, eq, gt, isNotNull, sql, type SQL } from 'drizzle-orm';
import { isAnyUuid } from '../../db/conditions.js';
import { blocks, livePositions, shares, squadLinks } from '../../db/schema/live.js';
import { users } from '../../db/schema/users.js';
import type { Dependencies } from '../../dependencies.js';
import { HttpError } from '../../http/errors.js';
import type { ClientPayload } from './socket/schemas.js';
import { SquadRoster, type SquadViewer } from './squad-roster.js';

const MAX_PINNED_COUNT = 20;

export interface MemberRow {
  id: string;
  displayName: string;
  distanceM: number;
  /** Null before the member's first sample. */
  receivedAtMs: number | null;
}

const distanceM = sql`coalesce(${livePositions.distanceM}, 0)`;

/** Selects `columns` of the runners with an active, shared run at the race who chose Squad. */
async function selectMembers<Row>(
  { db, clock }: Dependencies,
  raceId: string,
  columns: SQL,
  condition?: SQL,
): Promise<Row[]> {
  const isMember = and(
    eq(squadLinks.raceId, raceId),
    eq(squadLinks.sharing, true),
    eq(shares.raceId, raceId),
    eq(shares.runPhase, 'running'),
    isNotNull(shares.runId),
    isNotNull(shares.sharingSince),
    gt(shares.accessEndsAt, clock.now()),
  );
  const { rows } = await db.execute(sql`
    select ${columns} from ${squadLinks}
    join ${shares} on ${shares.userId} = ${squadLinks.userId}
    left join ${livePositions} on ${livePositions.runId} = ${shares.runId}
    where ${and(isMember, condition)}`);
  return rows as Row[];
}

/** Reads two JSON arrays, because decoding one row per member of a large race blocks the process. */
export async function readRoster(dependencies: Dependencies, raceId: string): Promise<SquadRoster> {
  const [row] = await selectMembers<{ ids: string[] | null; distancesM: number[] | null }>(
    dependencies,
    raceId,
    sql`json_agg(${squadLinks.id} order by ${distanceM}) as ids,
      json_agg(${distanceM} order by ${distanceM}) as "distancesM"`,
  );
  return new SquadRoster(row?.ids ?? [], row?.distancesM ?? []);
}

export function listMembers(
  dependencies: Dependencies,
  raceId: string,
  memberIds: string[],
): Promise<MemberRow[]> {
  const columns = sql`${squadLinks.id}, ${distanceM} as "distanceM",
    ${livePositions.receivedAtMs} as "receivedAtMs",
    (select ${users.displayName} from ${users} where ${users.id} = ${shares.userId}) as "displayName"`;
  return selectMembers(dependencies, raceId, columns, isAnyUuid(squadLinks.id, memberIds));
}

/** Omits a user who is not a member. */
export function listViewers(
  dependencies: Dependencies,
  raceId: string,
  userIds: string[],
): Promise<SquadViewer[]> {
  const hiddenUserIds = sql`array(
    select ${blocks.blockedUserId} from ${blocks} where ${blocks.userId} = ${shares.userId}
    union all
    select ${blocks.userId} from ${blocks} where ${blocks.blockedUserId} = ${shares.userId}
  )`;
  const hiddenMemberIds = sql`array(
    select ${squadLinks.id} from ${squadLinks}
    where ${squadLinks.raceId} = ${raceId} and ${squadLinks.userId} = any(${hiddenUserIds})
  )`;
  const columns = sql`${squadLinks.id}, ${distanceM} as "distanceM", ${shares.userId} as "userId",
    ${squadLinks.pinnedMemberIds} as "pinnedMemberIds", ${hiddenMemberIds} as "hiddenMemberIds"`;
  return selectMembers(dependencies, raceId, columns, isAnyUuid(squadLinks.userId, userIds));
}

/** Returns the member's share only if the sender is a member too and neither blocks the other. */
export async function findCheerRecipient(
  dependencies: Dependencies,
  raceId: string,
  senderId: string,
  memberId: string,
): Promise<{ id: string; runId: string } | undefined> {
  const [sender] = await listViewers(dependencies, raceId, [senderId]);
  if (!sender || sender.hiddenMemberIds.includes(memberId)) return undefined;
  const [share] = await selectMembers<{ id: string; runId: string }>(
    dependencies,
    raceId,
    sql`${shares.id}, ${shares.runId} as "runId"`,
    eq(squadLinks.id, memberId),
  );
  return share;
}

export async function savePin(
  dependencies: Dependencies,
  userId: string,
  { raceId, memberId, isPinned }: ClientPayload<'squad:pin'>,
): Promise<void> {
  const { db } = dependencies;
  const isOwnLink = and(eq(squadLinks.userId, userId), eq(squadLinks.raceId, raceId));
  const [link] = await db.select().from(squadLinks).where(isOwnLink);
  let pinnedMemberIds = link?.pinnedMemberIds.filter((id) => id !== memberId) ?? [];
  if (isPinned) pinnedMemberIds.push(memberId);

  // A member who has left is not listed and cannot be unpinned, so that pin is dropped here.
  if (pinnedMemberIds.length > MAX_PINNED_COUNT) {
    const activeMembers = await listMembers(dependencies, raceId, pinnedMemberIds);
    pinnedMemberIds = activeMembers.map((member) => member.id);
  }
  if (pinnedMemberIds.length > MAX_PINNED_COUNT) {
    throw new HttpError(409, 'too_many_pins', `The maximum is ${MAX_PINNED_COUNT} pinned members`);
  }
  await db.update(squadLinks).set({ pinnedMemberIds }).where(isOwnLink);
}
