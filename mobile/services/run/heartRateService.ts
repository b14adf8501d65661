import { z } from 'zod';

import type { RunUpload } from '../../api/types.gen';
import { isValidHeartRate, type HeartRateReading } from '../../engine/tracking/heartRate';
import { MS_PER_HOUR } from '../../lib/units';
import type { Platform } from '../../platform';
import { toIsoString } from '../isoTime';
import type { Scheduler } from '../scheduler';
import { createSerialExecutor } from '../serialExecutor';
import type { DocumentStore } from '../storage/documentStore';
import type { SyncQueue } from '../sync/syncQueue';

const BACKFILLS_KEY = 'heartRateBackfills';
const READ_TIMEOUT_MS = 3000;
/** No screen waits for a backfill, and a marathon can have 18,000 readings. */
const BACKFILL_READ_TIMEOUT_MS = 60_000;
const BACKFILL_WINDOW_MS = 24 * MS_PER_HOUR;
const BACKFILL_DELAYS_MS = [30_000, 120_000, 600_000];
const BACKFILL_RESOLUTION_MS = 5000;

const backfillSchema = z.object({
  runId: z.string(),
  fromMs: z.number(),
  toMs: z.number(),
  uploadedReadingCount: z.int(),
});

type Backfill = z.infer<typeof backfillSchema>;

/** A watch delivers its readings minutes or hours late, so recent runs are checked again. */
export interface HeartRateService {
  /** Empty without permission, and while the health store is locked. */
  getReadings(fromMs: number, toMs: number): Promise<HeartRateReading[]>;
  scheduleBackfill(run: RunUpload): Promise<void>;
  cancelBackfill(runId: string): Promise<void>;
  uploadLateReadings(): Promise<void>;
}

interface Dependencies {
  documents: DocumentStore;
  platform: Pick<Platform, 'clock' | 'heartRate'>;
  scheduler: Scheduler;
  syncQueue: SyncQueue;
}

function downsampleReadings(readings: HeartRateReading[]): HeartRateReading[] {
  const getBucket = ({ timestampMs }: HeartRateReading): number =>
    Math.floor(timestampMs / BACKFILL_RESOLUTION_MS);
  return [...new Map(readings.map((reading) => [getBucket(reading), reading])).values()];
}

export function createHeartRateService(dependencies: Dependencies): HeartRateService {
  const { documents, platform, scheduler, syncQueue } = dependencies;
  const runSerially = createSerialExecutor();

  async function queryHealthStore(fromMs: number, toMs: number): Promise<HeartRateReading[]> {
    if ((await platform.heartRate.getPermission()) !== 'granted') return [];
    return (await platform.heartRate.getReadings(fromMs, toMs)).filter(isValidHeartRate);
  }

  function getReadings(
    fromMs: number,
    toMs: number,
    timeoutMs = READ_TIMEOUT_MS,
  ): Promise<HeartRateReading[]> {
    return scheduler.applyTimeout(queryHealthStore(fromMs, toMs), timeoutMs).catch(() => []);
  }

  async function readBackfills(): Promise<Backfill[]> {
    return (await documents.readDocument(BACKFILLS_KEY, z.array(backfillSchema))) ?? [];
  }

  function updateBackfills(
    update: (backfills: Backfill[]) => Backfill[] | Promise<Backfill[]>,
  ): Promise<void> {
    return runSerially(async () => {
      await documents.writeDocument(BACKFILLS_KEY, await update(await readBackfills()));
    });
  }

  async function queryRunReadings({
    runId,
    fromMs,
    toMs,
  }: Backfill): Promise<[string, HeartRateReading[]]> {
    return [runId, downsampleReadings(await getReadings(fromMs, toMs, BACKFILL_READ_TIMEOUT_MS))];
  }

  async function uploadNewReadings(
    backfill: Backfill,
    runReadings: HeartRateReading[] = [],
  ): Promise<Backfill> {
    const { runId, uploadedReadingCount } = backfill;
    if (runReadings.length <= uploadedReadingCount) return backfill;
    const readings = runReadings.map(({ timestampMs, heartRateBpm }) => ({
      t: toIsoString(timestampMs),
      hr: heartRateBpm,
    }));
    await syncQueue.enqueueWrite({ kind: 'backfillHeartRate', runId, backfill: { readings } });
    return { ...backfill, uploadedReadingCount: readings.length };
  }

  async function uploadLateReadings(): Promise<void> {
    // The queries precede `updateBackfills`, because the finish of a run waits for its executor.
    const queries = (await readBackfills()).map(queryRunReadings);
    const readingsByRunId = new Map(await Promise.all(queries));
    await updateBackfills(async (backfills) => {
      const minEndMs = platform.clock.getTimeMs() - BACKFILL_WINDOW_MS;
      const updatedBackfills = await Promise.all(
        backfills.map((backfill) =>
          uploadNewReadings(backfill, readingsByRunId.get(backfill.runId)),
        ),
      );
      return updatedBackfills.filter(({ toMs }) => toMs > minEndMs);
    });
  }

  async function scheduleBackfill({ id, startedAt, endedAt }: RunUpload): Promise<void> {
    const fromMs = Date.parse(startedAt);
    const toMs = Date.parse(endedAt ?? startedAt);
    await updateBackfills((backfills) => [
      ...backfills.filter(({ runId }) => runId !== id),
      { runId: id, fromMs, toMs, uploadedReadingCount: 0 },
    ]);
    for (const delayMs of BACKFILL_DELAYS_MS) {
      scheduler.setDeadline(delayMs, () => void uploadLateReadings());
    }
  }

  return {
    getReadings,
    scheduleBackfill,
    cancelBackfill: (id) =>
      updateBackfills((backfills) => backfills.filter(({ runId }) => runId !== id)),
    uploadLateReadings,
  };
}
