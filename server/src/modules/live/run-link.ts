import { addHours } from 'date-fns/addHours';
import { min } from 'date-fns/min';
import { subHours } from 'date-fns/subHours';
import { and, eq, gt, gte, isNotNull, isNull, or, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../../db/client.js';
import { isAnyUuid } from '../../db/conditions.js';
import { shares, spectatorMessages, type ShareRow } from '../../db/schema/live.js';
import { runs, type RunRow } from '../../db/schema/runs.js';
import type { Dependencies } from '../../dependencies.js';
import { isRunActive } from '../runs/rows.js';
import { isShareOpen } from './access.js';
import { saveFinishPosition } from './finish-position.js';
import { notifyFollowers } from './notifications.js';
import { emitShareChanges, nextRevision } from './revisions.js';

const ACCESS_AFTER_START_HOURS = 12;
const ACCESS_AFTER_FINISH_HOURS = 2;

const currentRunPhase = sql<ShareRow['runPhase']>`replace(${runs.state}, 'paused', 'running')`;

/** The id of the run that a share should show: the newest of its linked run and its new runs. */
function selectCurrentRunId(now: Date): SQL {
  const isInProgress = and(
    isRunActive,
    gt(runs.startedAt, subHours(now, ACCESS_AFTER_START_HOURS)),
  );
  // Both clocks must agree: a phone whose clock is fast must not reveal its previous run.
  const isFinishedOffline = and(
    eq(runs.state, 'finished'),
    isNull(runs.shareCode),
    gte(runs.startedAt, shares.sharingSince),
    gt(runs.lastActivityAt, shares.sharingSince),
  );
  return sql`(
    select ${runs.id} from ${runs}
    where ${runs.userId} = ${shares.userId}
      and ${runs.raceId} is not distinct from ${shares.raceId}
      and ${or(eq(runs.id, shares.runId), isInProgress, isFinishedOffline)}
    order by ${runs.startedAt} desc
    limit 1
  )`;
}

const isLinkOutdated = and(
  isNotNull(shares.sharingSince),
  sql`(${shares.runId}, ${shares.runPhase}) is distinct from (${runs.id}, ${currentRunPhase})`,
);

/** Times from the phone count as `now` at the latest, so a wrong clock cannot extend access. */
function getAccessEnd(share: ShareRow, run: RunRow, now: Date): Date {
  const limits = [addHours(min([run.startedAt, now]), ACCESS_AFTER_START_HOURS)];
  if (share.runId === run.id && share.accessEndsAt) limits.push(share.accessEndsAt);
  if (run.state === 'abandoned') limits.push(now);
  if (run.state === 'finished') {
    limits.push(addHours(min([run.endedAt ?? now, now]), ACCESS_AFTER_FINISH_HOURS));
  }
  return min(limits);
}

/** An unspoken pinned message stays unassigned until the race is completed, to survive a false start. */
async function assignMessages(db: Database, shareId: string, run: RunRow): Promise<void> {
  const isRaceCompleted = run.state === 'finished' && run.isComplete;
  const isDue = isRaceCompleted
    ? undefined
    : or(isNull(spectatorMessages.pinnedDistM), isNotNull(spectatorMessages.spokenAt));
  await db
    .update(spectatorMessages)
    .set({ runId: run.id })
    .where(and(eq(spectatorMessages.shareId, shareId), isNull(spectatorMessages.runId), isDue));
}

/** Returns the run as it was before linking, or undefined when the link was up to date. */
async function saveLink(db: Database, shareId: string, now: Date): Promise<RunRow | undefined> {
  const [share] = await db.select().from(shares).where(eq(shares.id, shareId)).for('update');
  if (!share || !isShareOpen(share, now)) return undefined;

  const [link] = await db
    .select({ run: runs, runPhase: currentRunPhase })
    .from(shares)
    .innerJoin(runs, eq(runs.id, selectCurrentRunId(now)))
    .where(and(eq(shares.id, shareId), isLinkOutdated));
  if (!link) return undefined;

  const { run, runPhase } = link;
  const accessEndsAt = getAccessEnd(share, run, now);
  await db
    .update(shares)
    .set({ runId: run.id, runPhase, accessEndsAt, revision: nextRevision })
    .where(eq(shares.id, shareId));
  await db.update(runs).set({ shareCode: share.code }).where(eq(runs.id, run.id));
  await assignMessages(db, shareId, run);
  if (run.state === 'finished') await saveFinishPosition(db, run, now);
  return run;
}

/** Brings a share up to date with its owner's runs. Idempotent. */
export async function linkRun(dependencies: Dependencies, shareId: string): Promise<void> {
  const { db, clock } = dependencies;
  const run = await db.transaction((transaction) => saveLink(transaction, shareId, clock.now()));
  if (!run) return;

  await emitShareChanges(dependencies, [{ id: shareId }]);
  if (run.state === 'finished') await notifyFollowers(dependencies, shareId, 'finished');
  else if (run.shareCode === null) await notifyFollowers(dependencies, shareId, 'started');
}

/**
 * Links the runs that were saved just before a process or the database failed. Without `shareIds`
 * it checks every share that is turned on.
 */
export async function repairLinks(dependencies: Dependencies, shareIds?: string[]): Promise<void> {
  if (shareIds?.length === 0) return;
  const outdatedShares = await dependencies.db
    .select({ id: shares.id })
    .from(shares)
    .innerJoin(runs, eq(runs.id, selectCurrentRunId(dependencies.clock.now())))
    .where(and(shareIds && isAnyUuid(shares.id, shareIds), isLinkOutdated));
  for (const { id } of outdatedShares) await linkRun(dependencies, id);
}

/** The foreign key has already cleared `runId`. `accessEndsAt` is kept, so sharing still expires. */
export async function unlinkDeletedRun(dependencies: Dependencies, userId: string): Promise<void> {
  const changedShares = await dependencies.db
    .update(shares)
    .set({ runPhase: null, revision: nextRevision })
    .where(and(eq(shares.userId, userId), isNull(shares.runId), isNotNull(shares.runPhase)))
    .returning({ id: shares.id });
  await emitShareChanges(dependencies, changedShares);
}
