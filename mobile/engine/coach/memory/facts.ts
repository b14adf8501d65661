import { z } from 'zod';

import type { CoachMemory } from '../../../api/types.gen';

export const MAX_FACT_COUNT = 50;

const positiveSchema = z.number().positive();

/** A stored memory's `value` is one of these, as JSON. */
export const factSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('usual_pace'), paceSecPerKm: positiveSchema }),
  z.object({ type: z.literal('longest_run'), distanceM: positiveSchema }),
  z.object({ type: z.literal('start_habit'), isFast: z.boolean() }),
  z.object({ type: z.literal('finish_habit'), isFading: z.boolean() }),
  z.object({ type: z.literal('hills'), isDisliked: z.boolean() }),
  z.object({
    type: z.literal('run_walk'),
    intervals: z.object({ runSec: positiveSchema, walkSec: positiveSchema }).nullable(),
  }),
  z.object({ type: z.literal('best'), distanceM: positiveSchema, timeSec: positiveSchema }),
  z.object({
    type: z.literal('course'),
    raceId: z.string(),
    raceName: z.string(),
    timeSec: positiveSchema,
  }),
  z.object({ type: z.literal('dedication'), dedicatee: z.string() }),
]);

export type Fact = z.infer<typeof factSchema>;
type FactOfType<Type extends Fact['type']> = Extract<Fact, { type: Type }>;

function getFactKey(fact: Fact): string {
  if (fact.type === 'best') return `best:${fact.distanceM}`;
  if (fact.type === 'course') return `course:${fact.raceId}`;
  return fact.type;
}

/** Null for a value that this release does not know, such as one written by a later release. */
export function parseFact(entry: CoachMemory): Fact | null {
  try {
    return factSchema.parse(JSON.parse(entry.value));
  } catch {
    return null;
  }
}

export function parseFacts(memory: readonly CoachMemory[]): Fact[] {
  return memory.map(parseFact).filter((fact) => fact !== null);
}

export function findFact<Type extends Fact['type']>(
  facts: readonly Fact[],
  type: Type,
): FactOfType<Type> | undefined {
  return facts.find((fact): fact is FactOfType<Type> => fact.type === type);
}

/** Bests are kept per 100 m, so that 21,097 m and 21,098 m are the same race distance. */
export function roundBestDistanceM(distanceM: number): number {
  return Math.round(distanceM / 100) * 100;
}

/** Leaves out the results of other courses and distances. */
export function selectRelevantFacts(
  memory: readonly CoachMemory[],
  race: { id: string; distanceM: number } | null,
): Fact[] {
  return parseFacts(memory).filter((fact) => {
    if (fact.type === 'course') return fact.raceId === race?.id;
    if (fact.type === 'best') return race && fact.distanceM === roundBestDistanceM(race.distanceM);
    return true;
  });
}

/** Adds or replaces `facts`, newest first, and evicts the stalest beyond `MAX_FACT_COUNT`. */
export function mergeFacts(
  memory: readonly CoachMemory[],
  facts: readonly Fact[],
  updatedAtMs: number,
): CoachMemory[] {
  const updatedAt = new Date(updatedAtMs).toISOString();
  const entriesByKey = new Map(memory.map((entry) => [entry.key, entry]));
  for (const fact of facts) {
    const key = getFactKey(fact);
    entriesByKey.set(key, { key, value: JSON.stringify(fact), updatedAt });
  }
  return [...entriesByKey.values()]
    .sort((a, b) => Date.parse(b.updatedAt) - Date.parse(a.updatedAt))
    .slice(0, MAX_FACT_COUNT);
}
