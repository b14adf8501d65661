import { eq } from 'drizzle-orm';
import type { Database } from '../../db/client.js';
import { badges, type RunRow } from '../../db/schema/runs.js';
import type { Badge, BadgeCode } from './schemas.js';

/** The table's unique indexes drop a retry, and a first-time badge that a second phone repeats. */
export async function awardBadges(db: Database, run: RunRow, codes: BadgeCode[]): Promise<void> {
  if (run.state !== 'finished' || codes.length === 0) return;
  const earnedAt = run.endedAt ?? run.startedAt;
  await db
    .insert(badges)
    .values(codes.map((code) => ({ userId: run.userId, runId: run.id, code, earnedAt })))
    .onConflictDoNothing();
}

export async function listBadges(db: Database, userId: string): Promise<Badge[]> {
  const rows = await db
    .select()
    .from(badges)
    .where(eq(badges.userId, userId))
    .orderBy(badges.earnedAt, badges.code);
  return rows.map((row) => ({ ...row, earnedAt: row.earnedAt.toISOString() }));
}
