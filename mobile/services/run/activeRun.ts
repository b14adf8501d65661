import type { Callout, RunEvent } from '../../engine';
import { getRunProgress } from '../../engine/tracking';
import type { Platform } from '../../platform';
import { logFailure } from '../logFailure';
import type { Scheduler } from '../scheduler';
import type { SpeechQueue } from '../speech/speechQueue';
import { finalizeRun, type FinalizeDependencies } from './finalizeRun';
import type { LoadedRun } from './loadRun';
import { reduceEvents } from './reduceEvents';
import { createRunRecorder } from './runRecorder';
import { hasEnded } from './runState';
import { toApiCallout } from './runUpload';
import type { RunListener, RunOutput } from './types';

/** Bounds the number of samples that a relaunch replays. */
const CHECKPOINT_INTERVAL_MS = 10_000;
const SAVE_TIMEOUT_MS = 2000;
/** These events recur, so one that is lost in a kill needs no checkpoint of its own. */
const PERIODIC_EVENT_TYPES: RunEvent['type'][] = [
  'location',
  'tick',
  'heartRate',
  'nearby',
  'speechDelayed',
  'speechEnded',
  'headphonesMissing',
];

export interface ActiveRun {
  /** Applies `events` synchronously, and resolves once their effects are in storage. */
  applyEvents(events: RunEvent[]): Promise<void>;
  /** Ignores later events, and resolves once no write is in progress. */
  stopRun(): Promise<void>;
}

export interface ActiveRunDependencies extends FinalizeDependencies {
  platform: Platform;
  scheduler: Scheduler;
  speechQueue: SpeechQueue;
}

export function createActiveRun(
  run: LoadedRun,
  listener: Required<RunListener>,
  dependencies: ActiveRunDependencies,
): ActiveRun {
  const { platform, scheduler, speechQueue, syncQueue } = dependencies;
  const { clock, context, header, record } = run;
  const recorder = createRunRecorder(run, syncQueue);
  let checkpointTimeMs = 0;
  let lastSave = Promise.resolve();
  let queuedCalloutCount = 0;
  let isStopped = false;

  const hasRunEnded = (): boolean => hasEnded(run.state.tracking.status);

  function toRunTime(events: RunEvent[]): RunEvent[] {
    const { offsetMs } = clock.getState();
    return events.map((event) => ({ ...event, timestampMs: event.timestampMs + offsetMs }));
  }

  function publishUpdate(output: RunOutput): void {
    if (isStopped) return;
    const { id, title, race } = header;
    const { tracking, coach } = run.state;
    const timestampMs = clock.getTimeMs();
    const progress = getRunProgress(tracking, context, timestampMs);
    const snapshot = { id, title, raceId: race?.id ?? null, course: context.course };
    listener.onUpdate({ ...output, run: { ...snapshot, timestampMs, progress, coach } });
  }

  function isCheckpointDue(events: RunEvent[], { callouts, transitions }: RunOutput): boolean {
    const ageMs = clock.getTimeMs() - checkpointTimeMs;
    return (
      callouts.length + transitions.length > 0 ||
      events.some(({ type }) => !PERIODIC_EVENT_TYPES.includes(type)) ||
      (ageMs >= CHECKPOINT_INTERVAL_MS && events.some(({ type }) => type === 'location'))
    );
  }

  function waitForSave(save: Promise<void>): Promise<void> {
    lastSave = scheduler.applyTimeout(save, SAVE_TIMEOUT_MS).catch(logFailure('Saving the run'));
    return lastSave;
  }

  async function speakCallout(callout: Callout): Promise<void> {
    if (isStopped) return;
    queuedCalloutCount += 1;
    const isComplete = await speechQueue.speakUtterance(callout);
    queuedCalloutCount -= 1;
    if (isComplete) listener.onCalloutSpoken(callout);
    if (queuedCalloutCount > 0) return;
    await applyEvents([{ type: 'speechEnded', timestampMs: platform.clock.getTimeMs() }]);
  }

  async function applyEvents(events: RunEvent[]): Promise<void> {
    if (isStopped || hasRunEnded()) return;
    const { state, output } = reduceEvents(run.state, toRunTime(events), context);
    run.state = state;
    output.samples.forEach(record.samples.appendItem);
    output.callouts.map(toApiCallout).forEach(record.callouts.appendItem);
    const isLastUpdate = hasRunEnded();
    if (!isLastUpdate) publishUpdate(output);

    // Saving before speaking ensures that no callout is repeated after a kill.
    if (isCheckpointDue(events, output)) {
      checkpointTimeMs = clock.getTimeMs();
      await waitForSave(recorder.saveRun());
    } else if (output.samples.length > 0) {
      await waitForSave(recorder.saveSamples());
    }
    output.callouts.forEach((callout) => void speakCallout(callout));
    if (!isLastUpdate) return;

    // The end is published last, so that the summary exists when a screen asks for it.
    await finalizeRun(run, dependencies);
    publishUpdate(output);
  }

  return {
    applyEvents,
    stopRun() {
      isStopped = true;
      return lastSave;
    },
  };
}
