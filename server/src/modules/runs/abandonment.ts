import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { max } from 'date-fns/max';
import { subHours } from 'date-fns/subHours';
import { and, eq, lt } from 'drizzle-orm';
import { runs, type RunRow } from '../../db/schema/runs.js';
import type { Dependencies } from '../../dependencies.js';
import { isRunActive, withRunLock } from './rows.js';
import { readSamples } from './samples.js';
import { MAX_DURATION_SEC, type TrackSample } from './schemas.js';

const INACTIVITY_TIMEOUT_HOURS = 6;

function sumMovingTimeSec(samples: TrackSample[]): number {
  let movingTimeMs = 0;
  samples.forEach((sample, index) => {
    const previous = samples[index - 1];
    if (previous?.moving && sample.moving)
      movingTimeMs += Date.parse(sample.t) - Date.parse(previous.t);
  });
  return Math.round(movingTimeMs / 1000);
}

function chooseDurationSec(uploadedSec: number, sampledSec: number): number {
  return Math.min(Math.max(uploadedSec, sampledSec), MAX_DURATION_SEC);
}

/** The phone never sent final totals, so they are derived from the samples. */
function getFinalTotals(run: RunRow, samples: TrackSample[]): Partial<RunRow> {
  const lastSample = samples.at(-1);
  const endedAt = max([run.updatedAt, lastSample?.t ?? run.startedAt]);
  return {
    endedAt,
    distanceM: Math.max(run.distanceM, lastSample?.distanceM ?? 0),
    elapsedTimeSec: chooseDurationSec(
      run.elapsedTimeSec,
      differenceInSeconds(endedAt, run.startedAt),
    ),
    movingTimeSec: chooseDurationSec(run.movingTimeSec, sumMovingTimeSec(samples)),
  };
}

export async function abandonInactiveRuns({ db, clock, events }: Dependencies): Promise<void> {
  const isInactive = and(
    isRunActive,
    lt(runs.lastActivityAt, subHours(clock.now(), INACTIVITY_TIMEOUT_HOURS)),
  );

  for (const candidate of await db.select().from(runs).where(isInactive)) {
    const totals = getFinalTotals(candidate, await readSamples(db, candidate.id));
    // The condition is checked again, because an upload may have arrived since the select.
    const [run] = await withRunLock(db, candidate.id, (transaction) =>
      transaction
        .update(runs)
        .set({ ...totals, state: 'abandoned' })
        .where(and(eq(runs.id, candidate.id), isInactive))
        .returning(),
    );
    if (run) await events.emit('runStateChanged', { run, previousState: candidate.state });
  }
}
