import { subDays } from 'date-fns/subDays';
import { subMinutes } from 'date-fns/subMinutes';
import { and, between, eq, notExists, sql } from 'drizzle-orm';
import type { Database } from '../../db/client.js';
import { courseContributions, courseObservations } from '../../db/schema/course-accuracy.js';
import { races } from '../../db/schema/races.js';
import { runs } from '../../db/schema/runs.js';
import { users } from '../../db/schema/users.js';
import { selectRows } from '../../db/select-rows.js';
import type { Route } from '../courses/route.js';
import { readSamples } from '../runs/samples.js';
import { MIN_RUN_COUNT, observeRun, sumObservations, type Observation } from './observations.js';

/** A phone may upload its last samples after it reports the finish. */
const UPLOAD_GRACE_MINUTES = 30;
const MAX_RUN_AGE_DAYS = 7;
const MAX_BATCH_RUN_COUNT = 100;
/** A random sample of this size bounds the job: a field of 60,000 would take an hour of CPU. */
const MAX_RUN_COUNT_PER_JOB = 1000;

export interface RaceDay {
  raceId: string;
  raceDate: string;
}

interface PendingRun {
  runId: string;
  userId: string;
}

/** Lists the uncounted runs of consenting users in catalog races, at most one for each user. */
export function listPendingRaceDays(
  db: Database,
  now: Date,
): Promise<(RaceDay & { pendingRuns: PendingRun[] })[]> {
  const raceDate = sql<string>`(${runs.startedAt} at time zone ${races.timeZone})::date`;
  const contributions = db
    .select()
    .from(courseContributions)
    .where(
      and(
        eq(courseContributions.userId, runs.userId),
        eq(courseContributions.raceId, races.id),
        eq(courseContributions.raceDate, raceDate),
      ),
    );
  const pending = db
    .selectDistinctOn([runs.userId, races.id, raceDate], {
      raceId: races.id,
      raceDate: raceDate.as('race_date'),
      run: sql`json_build_object('runId', ${runs.id}, 'userId', ${runs.userId})`.as('run'),
    })
    .from(runs)
    .innerJoin(users, and(eq(users.id, runs.userId), eq(users.contributesCourseData, true)))
    .innerJoin(races, and(eq(races.id, runs.raceId), eq(races.origin, 'catalog')))
    .where(
      and(
        eq(runs.state, 'finished'),
        eq(runs.isComplete, true),
        between(
          runs.lastActivityAt,
          subDays(now, MAX_RUN_AGE_DAYS),
          subMinutes(now, UPLOAD_GRACE_MINUTES),
        ),
        notExists(contributions),
      ),
    )
    .as('pending');
  const shuffledRuns = sql`array_agg(${pending.run} order by random())`;
  return db
    .select({
      raceId: pending.raceId,
      raceDate: pending.raceDate,
      pendingRuns: sql<PendingRun[]>`to_json((${shuffledRuns})[:${MAX_RUN_COUNT_PER_JOB}])`,
    })
    .from(pending)
    .groupBy((columns) => [columns.raceId, columns.raceDate]);
}

async function saveBatch(
  db: Database,
  raceDay: RaceDay,
  observationsByUserId: Map<string, Observation[]>,
): Promise<void> {
  const totals = sumObservations([...observationsByUserId.values()].flat());
  const contributions = [...observationsByUserId.keys()].map((userId) => ({ userId, ...raceDay }));
  const { raceId, raceDate, distM, lat, lon, runCount, walkingCount } = courseObservations;
  await db.transaction(async (transaction) => {
    await transaction.insert(courseContributions).values(contributions);
    await transaction
      .insert(courseObservations)
      .select(
        selectRows(
          courseObservations,
          totals.map((total) => ({ ...raceDay, ...total })),
        ),
      )
      .onConflictDoUpdate({
        target: [raceId, raceDate, distM, lat, lon],
        set: {
          runCount: sql`${runCount} + excluded.run_count`,
          walkingCount: sql`${walkingCount} + excluded.walking_count`,
        },
      });
  });
}

/** Batches are of even size, so that the last one is not too small to count. */
function splitIntoBatches(pendingRuns: PendingRun[]): PendingRun[][] {
  const batchCount = Math.ceil(pendingRuns.length / MAX_BATCH_RUN_COUNT);
  return Array.from({ length: batchCount }, (_, batchIndex) =>
    pendingRuns.filter((_run, index) => index % batchCount === batchIndex),
  );
}

/** Stores runs only as sums of MIN_RUN_COUNT or more. Returns the number of runs counted. */
export async function collectObservations(
  db: Database,
  raceDay: RaceDay,
  route: Route,
  pendingRuns: PendingRun[],
): Promise<number> {
  let runCount = 0;
  for (const batch of splitIntoBatches(pendingRuns)) {
    const observationsByUserId = new Map<string, Observation[]>();
    for (const { runId, userId } of batch) {
      const observations = observeRun(await readSamples(db, runId), route);
      if (observations.length > 0) observationsByUserId.set(userId, observations);
    }
    if (observationsByUserId.size < MIN_RUN_COUNT) continue;
    await saveBatch(db, raceDay, observationsByUserId);
    runCount += observationsByUserId.size;
  }
  return runCount;
}
