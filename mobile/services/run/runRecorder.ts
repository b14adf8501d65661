import type { RunState } from '../../engine';
import type { TrackingState } from '../../engine/tracking';
import { createSerialExecutor } from '../serialExecutor';
import type { SyncQueue } from '../sync/syncQueue';
import { MAX_BATCH_SAMPLE_COUNT } from '../sync/writes';
import type { LoadedRun } from './loadRun';
import { hasEnded } from './runState';
import { toRunUpload } from './runUpload';

/** One minute of samples. */
const MIN_BATCH_SAMPLE_COUNT = 60;

type UploadCursor = Pick<LoadedRun, 'queuedSampleCount' | 'reportKey'>;

interface RunRecorder {
  /** Stores the run's new samples, callouts and state, and queues their uploads. Never rejects. */
  saveRun(): Promise<void>;
  /** Stores only the new samples, which a relaunch replays onto the last checkpoint. */
  saveSamples(): Promise<void>;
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

export function createRunRecorder(run: LoadedRun, syncQueue: SyncQueue): RunRecorder {
  const { header, record } = run;
  const runSerially = createSerialExecutor();
  const getUploadCursor = (): UploadCursor => ({
    queuedSampleCount: run.queuedSampleCount,
    reportKey: run.reportKey,
  });
  let storedCursor = getUploadCursor();

  async function enqueueStateChange(state: RunState): Promise<void> {
    const reportKey = getReportKey(state.tracking);
    if (state.tracking.status === 'corral' || reportKey === run.reportKey) return;
    run.reportKey = reportKey;
    const upload = toRunUpload({ ...run, state });
    await syncQueue.enqueueWrite({ kind: 'saveRun', runId: header.id, run: upload });
  }

  // The checkpoint goes last: whatever precedes it is repeated harmlessly after a kill.
  async function saveRun(): Promise<void> {
    const { state } = run;
    const sampleCount = record.samples.getLength();
    await record.samples.flushChunks();
    await record.callouts.flushChunks();
    if (!hasEnded(state.tracking.status)) {
      await enqueueStateChange(state);
      const isBatchDue = sampleCount - run.queuedSampleCount >= MIN_BATCH_SAMPLE_COUNT;
      if (isBatchDue) await Promise.all(enqueueSamples(run, syncQueue));
    }
    // An upload that is queued only in memory must be queued again after a kill.
    if (await syncQueue.saveQueue()) storedCursor = getUploadCursor();
    const clock = run.clock.getState();
    await record.writeCheckpoint({ header, state, clock, sampleCount, ...storedCursor });
  }

  return {
    saveRun: () => runSerially(saveRun),
    saveSamples: () => runSerially(record.flushRecord),
  };
}
