import { compareAsc } from 'date-fns/compareAsc';
import { min } from 'date-fns/min';
import { and, desc, eq, gt, inArray, lte, or, sql } from 'drizzle-orm';
import type { Database } from '../../db/client.js';
import { coachMemories, users } from '../../db/schema/users.js';
import type { Dependencies } from '../../dependencies.js';
import { MAX_FACT_COUNT, type CoachMemory } from './schemas.js';

const NEWEST_FIRST = [desc(coachMemories.updatedAt), coachMemories.key];

export async function listFacts(db: Database, userId: string): Promise<CoachMemory[]> {
  const rows = await db
    .select()
    .from(coachMemories)
    .where(eq(coachMemories.userId, userId))
    .orderBy(...NEWEST_FIRST);
  return rows.map(({ key, value, updatedAt }) => ({
    key,
    value,
    updatedAt: updatedAt.toISOString(),
  }));
}

/** One upsert cannot change a row twice, so only the newest fact of each key is sent. */
async function upsertFacts(db: Database, userId: string, facts: CoachMemory[]): Promise<void> {
  if (facts.length === 0) return;
  const rows = facts
    .map((fact) => ({ ...fact, userId, updatedAt: new Date(fact.updatedAt) }))
    .sort((first, second) => compareAsc(first.updatedAt, second.updatedAt));
  const newestRowsByKey = new Map(rows.map((row) => [row.key, row]));
  await db
    .insert(coachMemories)
    .values([...newestRowsByKey.values()])
    .onConflictDoUpdate({
      target: [coachMemories.userId, coachMemories.key],
      set: { value: sql`excluded.value`, updatedAt: sql`excluded.updated_at` },
      setWhere: sql`${coachMemories.updatedAt} <= excluded.updated_at`,
    });
}

async function deleteExcessFacts(db: Database, userId: string): Promise<void> {
  const isOwn = eq(coachMemories.userId, userId);
  const excessKeys = db
    .select({ key: coachMemories.key })
    .from(coachMemories)
    .where(isOwn)
    .orderBy(...NEWEST_FIRST)
    .offset(MAX_FACT_COUNT);
  await db.delete(coachMemories).where(and(isOwn, inArray(coachMemories.key, excessKeys)));
}

/** Merges by key, where the newer fact wins. Facts from before the last reset are ignored. */
export function mergeFacts(
  db: Database,
  userId: string,
  facts: CoachMemory[],
): Promise<CoachMemory[]> {
  return db.transaction(async (transaction) => {
    const [user] = await transaction
      .select({ memoryResetAt: users.memoryResetAt })
      .from(users)
      .where(eq(users.id, userId))
      .for('no key update');
    const resetAtMs = user?.memoryResetAt?.getTime() ?? 0;

    const newFacts = facts.filter((fact) => Date.parse(fact.updatedAt) > resetAtMs);
    await upsertFacts(transaction, userId, newFacts);
    await deleteExcessFacts(transaction, userId);
    return listFacts(transaction, userId);
  });
}

export async function deleteFact(db: Database, userId: string, key: string): Promise<void> {
  await db
    .delete(coachMemories)
    .where(and(eq(coachMemories.userId, userId), eq(coachMemories.key, key)));
}

/** Keeps the facts from between `resetAt` and now, so a delayed or retried reset loses none. */
export async function resetMemory(
  { db, clock }: Dependencies,
  userId: string,
  resetAt?: string,
): Promise<void> {
  const now = clock.now();
  // A `resetAt` in the future would block the facts of every other phone until then.
  const cutoff = min([resetAt ?? now, now]);
  const isObsolete = or(lte(coachMemories.updatedAt, cutoff), gt(coachMemories.updatedAt, now));
  await db.transaction(async (transaction) => {
    await transaction
      .update(users)
      .set({ memoryResetAt: sql`greatest(${users.memoryResetAt}, ${cutoff})` })
      .where(eq(users.id, userId));
    await transaction
      .delete(coachMemories)
      .where(and(eq(coachMemories.userId, userId), isObsolete));
  });
}
