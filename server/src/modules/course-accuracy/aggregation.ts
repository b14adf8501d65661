import { and, eq } from 'drizzle-orm';
import type { Database } from '../../db/client.js';
import { courseCorrections, courseObservations } from '../../db/schema/course-accuracy.js';
import { getSharedCourse, getSharedRoute } from '../races/public-races.js';
import { collectObservations, listPendingRaceDays, type RaceDay } from './collection.js';
import { detectCorrections, SAME_CORRECTION_TOLERANCE_M, type Correction } from './detection.js';
import { MIN_RUN_COUNT } from './observations.js';

function isSameCorrection(a: Correction, b: Correction): boolean {
  const gapM = Math.max(a.startDistM, b.startDistM) - Math.min(a.endDistM, b.endDistM);
  return a.kind === b.kind && gapM <= SAME_CORRECTION_TOLERANCE_M;
}

/** Replaces a race day's pending corrections. One that an operator has reviewed does not return. */
async function proposeCorrections(db: Database, { raceId, raceDate }: RaceDay): Promise<void> {
  const course = await getSharedCourse(db, raceId);
  if (!course) return;
  const observations = await db
    .select()
    .from(courseObservations)
    .where(and(eq(courseObservations.raceId, raceId), eq(courseObservations.raceDate, raceDate)));
  const corrections = detectCorrections(observations, course);
  const isRaceDay = and(
    eq(courseCorrections.raceId, raceId),
    eq(courseCorrections.raceDate, raceDate),
  );
  await db.transaction(async (transaction) => {
    await transaction
      .delete(courseCorrections)
      .where(and(isRaceDay, eq(courseCorrections.status, 'pending')));
    const reviewed = await transaction.select().from(courseCorrections).where(isRaceDay);
    for (const correction of corrections) {
      if (reviewed.some((other) => isSameCorrection(correction, other))) continue;
      await transaction.insert(courseCorrections).values({ raceId, raceDate, ...correction });
    }
  });
}

/** Counts newly finished runs, then proposes corrections for the race days that gained any. */
export async function aggregateCourseData(db: Database, now: Date): Promise<void> {
  for (const { pendingRuns, ...raceDay } of await listPendingRaceDays(db, now)) {
    if (pendingRuns.length < MIN_RUN_COUNT) continue;
    const route = await getSharedRoute(db, raceDay.raceId);
    const runCount = route ? await collectObservations(db, raceDay, route, pendingRuns) : 0;
    if (runCount > 0) await proposeCorrections(db, raceDay);
  }
}
