import type { BadgeCode, RunUpload } from '../../api/types.gen';
import { zRunUpload } from '../../api/zod.gen';
import { reviewRun } from '../../engine';
import { buildThumbnail, getEarnedBadgeCodes } from '../../engine/summary';
import { trimSamples } from '../../engine/summary/recordedRun';
import { logFailure } from '../logFailure';
import { badgesResource } from '../resources/badges';
import { memoryResource } from '../resources/memory';
import type { ResourceCache } from '../resources/resourceCache';
import type { SyncQueue } from '../sync/syncQueue';
import type { Write } from '../sync/writes';
import type { HeartRateService } from './heartRateService';
import type { LoadedRun } from './loadRun';
import { enqueueSamples } from './runRecorder';
import { toRunUpload } from './runUpload';

const ONE_TIME_BADGE_CODES: BadgeCode[] = ['first_run', 'first_race'];

export interface FinalizeDependencies {
  heartRateService: HeartRateService;
  resourceCache: ResourceCache;
  syncQueue: SyncQueue;
}

/** The writes that add the summary, transcript, badges and coach memory to `upload`. */
async function buildReviewWrites(
  { record, state, context }: LoadedRun,
  upload: RunUpload,
  { heartRateService, resourceCache, syncQueue }: FinalizeDependencies,
): Promise<Write[]> {
  const startedAtMs = Date.parse(upload.startedAt);
  const { pendingWrites } = syncQueue.store.getState();
  const [samples, callouts, heartRates, memory = [], badges = []] = await Promise.all([
    record.samples.readAll(),
    record.callouts.readAll(),
    heartRateService.getReadings(startedAtMs, state.tracking.endedAtMs ?? startedAtMs),
    resourceCache.readData(memoryResource, pendingWrites),
    resourceCache.readData(badgesResource, pendingWrites),
  ]);

  const recordedRun = trimSamples({ state: state.tracking, context, samples });
  const review = reviewRun({ state, context, samples, heartRates, memory });
  const isRepeatedBadge = (code: BadgeCode): boolean =>
    ONE_TIME_BADGE_CODES.includes(code) &&
    badges.some((badge) => badge.code === code && badge.runId !== upload.id);

  const run = zRunUpload.parse({
    ...upload,
    thumbnail: buildThumbnail(recordedRun.samples),
    summary: review.summary,
    callouts: callouts.filter(({ t }) => Date.parse(t) >= startedAtMs),
    badgeCodes: getEarnedBadgeCodes(recordedRun).filter((code) => !isRepeatedBadge(code)),
  });
  return [
    { kind: 'saveRun', runId: run.id, run },
    { kind: 'saveMemory', facts: review.memory },
  ];
}

/** Queues everything that an ended run uploads. It is repeated on launch until it has completed. */
export async function finalizeRun(
  run: LoadedRun,
  dependencies: FinalizeDependencies,
): Promise<void> {
  const { heartRateService, syncQueue } = dependencies;
  const upload = toRunUpload(run);

  const writes = await buildReviewWrites(run, upload, dependencies).catch((error): Write[] => {
    logFailure('Summarizing the run')(error);
    return [{ kind: 'saveRun', runId: upload.id, run: upload }];
  });
  const areStored = await Promise.all([
    ...writes.map(syncQueue.enqueueWrite),
    ...enqueueSamples(run, syncQueue),
    syncQueue.enqueueWrite({ kind: 'pruneRun', runId: upload.id }),
  ]);
  await heartRateService.scheduleBackfill(upload);
  if (areStored.every(Boolean)) await run.record.closeRecord();
}
