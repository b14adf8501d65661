import { min } from 'date-fns/min';
import { and, desc, eq, inArray, sql } from 'drizzle-orm';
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

async function upsertFact(db: Database, userId: string, fact: CoachMemory): Promise<void> {
  const updatedAt = new Date(fact.updatedAt);
  await db
    .insert(coachMemories)
    .values({ ...fact, userId, updatedAt })
    .onConflictDoUpdate({
      target: [coachMemories.userId, coachMemories.key],
      set: { value: fact.value, updatedAt },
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

    for (const fact of facts) {
      if (Date.parse(fact.updatedAt) > resetAtMs) await upsertFact(transaction, userId, fact);
    }
    await deleteExcessFacts(transaction, userId);
    return listFacts(transaction, userId);
  });
}

export async function deleteFact(db: Database, userId: string, key: string): Promise<void> {
  await db
    .delete(coachMemories)
    .where(and(eq(coachMemories.userId, userId), eq(coachMemories.key, key)));
}

export async function resetMemory(
  { db, clock }: Dependencies,
  userId: string,
  resetAt?: string,
): Promise<void> {
  // A phone whose clock is ahead must not block the facts of every other phone until then.
  const memoryResetAt = min([resetAt ?? clock.now(), clock.now()]);
  await db.transaction(async (transaction) => {
    await transaction.update(users).set({ memoryResetAt }).where(eq(users.id, userId));
    await transaction.delete(coachMemories).where(eq(coachMemories.userId, userId));
  });
}
