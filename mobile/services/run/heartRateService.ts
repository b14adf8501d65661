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

  function getReadings(fromMs: number, toMs: number): Promise<HeartRateReading[]> {
    return scheduler.applyTimeout(queryHealthStore(fromMs, toMs), READ_TIMEOUT_MS).catch(() => []);
  }

  function updateBackfills(
    update: (backfills: Backfill[]) => Backfill[] | Promise<Backfill[]>,
  ): Promise<void> {
    return runSerially(async () => {
      const backfills = await documents.readDocument(BACKFILLS_KEY, z.array(backfillSchema));
      await documents.writeDocument(BACKFILLS_KEY, await update(backfills ?? []));
    });
  }

  async function uploadNewReadings(backfill: Backfill): Promise<Backfill> {
    const { runId, fromMs, toMs, uploadedReadingCount } = backfill;
    const readings = downsampleReadings(await getReadings(fromMs, toMs)).map(
      ({ timestampMs, heartRateBpm }) => ({ t: toIsoString(timestampMs), hr: heartRateBpm }),
    );
    if (readings.length <= uploadedReadingCount) return backfill;
    await syncQueue.enqueueWrite({ kind: 'backfillHeartRate', runId, backfill: { readings } });
    return { ...backfill, uploadedReadingCount: readings.length };
  }

  function uploadLateReadings(): Promise<void> {
    return updateBackfills(async (backfills) => {
      const minEndMs = platform.clock.getTimeMs() - BACKFILL_WINDOW_MS;
      const updatedBackfills = await Promise.all(backfills.map(uploadNewReadings));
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
