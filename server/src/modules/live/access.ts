import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { blocks, type ShareRow } from '../../db/schema/live.js';

/** Whether sharing is on and no time limit has passed. */
export function isShareOpen(share: ShareRow, now: Date): boolean {
  return share.sharingSince !== null && (share.accessEndsAt === null || share.accessEndsAt > now);
}

export function hasBlocked(
  runnerId: SQLWrapper | string,
  viewerId: SQLWrapper | string,
): SQL<boolean> {
  return sql`exists (
    select from ${blocks}
    where ${blocks.userId} = ${runnerId} and ${blocks.blockedUserId} = ${viewerId}
  )`;
}
