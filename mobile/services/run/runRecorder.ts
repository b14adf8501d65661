import { getRunProgress, type TrackingState } from '../../engine/tracking';
import type { Clock } from '../../platform/clock';
import { createSerialExecutor } from '../serialExecutor';
import type { SyncQueue } from '../sync/syncQueue';
import { MAX_BATCH_SAMPLE_COUNT } from '../sync/writes';
import type { LoadedRun } from './loadRun';
import { hasEnded } from './runState';
import { toRunUpload } from './runUpload';

/** One minute of samples. */
const MIN_BATCH_SAMPLE_COUNT = 60;

export interface RunRecorder {
  /** Stores the run's new samples, callouts and state, and queues their uploads. Never rejects. */
  saveRun(): Promise<void>;
}

/** Changes whenever the server's copy of an active run must be updated. */
function getReportKey({ status, startedAtMs }: TrackingState): string {
  return `${status}@${startedAtMs}`;
}

/** Queues the upload of the samples that are not queued yet. The writes take effect at once. */
export function enqueueSamples(run: LoadedRun, syncQueue: SyncQueue): Promise<boolean>[] {
  const sampleCount = run.record.samples.getLength();
  const results: Promise<boolean>[] = [];
  while (run.queuedSampleCount < sampleCount) {
    const fromIndex = run.queuedSampleCount;
    const toIndex = Math.min(sampleCount, fromIndex + MAX_BATCH_SAMPLE_COUNT);
    results.push(
      syncQueue.enqueueWrite({ kind: 'uploadSamples', runId: run.header.id, fromIndex, toIndex }),
    );
    run.queuedSampleCount = toIndex;
  }
  return results;
}

export function createRunRecorder(run: LoadedRun, syncQueue: SyncQueue, clock: Clock): RunRecorder {
  const { header, record, context } = run;
  const runSerially = createSerialExecutor();
  let { queuedSampleCount, reportKey } = run;

  async function enqueueStateChange(tracking: TrackingState): Promise<void> {
    const reportKey = getReportKey(tracking);
    if (tracking.status === 'corral' || reportKey === run.reportKey) return;
    run.reportKey = reportKey;
    const nowMs = clock.getTimeMs();
    const upload = toRunUpload(header, getRunProgress(tracking, context, nowMs), nowMs);
    await syncQueue.enqueueWrite({ kind: 'saveRun', runId: header.id, run: upload });
  }

  // The checkpoint goes last: whatever precedes it is repeated harmlessly after a kill.
  async function saveRun(): Promise<void> {
    const { state } = run;
    const sampleCount = record.samples.getLength();
    await record.samples.flushChunks();
    await record.callouts.flushChunks();
    if (!hasEnded(state.tracking.status)) {
      await enqueueStateChange(state.tracking);
      const isBatchDue = sampleCount - run.queuedSampleCount >= MIN_BATCH_SAMPLE_COUNT;
      if (isBatchDue) await Promise.all(enqueueSamples(run, syncQueue));
    }
    // An upload that is queued only in memory must be queued again after a kill.
    if (await syncQueue.saveQueue()) ({ queuedSampleCount, reportKey } = run);
    await record.writeCheckpoint({ header, state, sampleCount, queuedSampleCount, reportKey });
  }

  return { saveRun: () => runSerially(saveRun) };
}
