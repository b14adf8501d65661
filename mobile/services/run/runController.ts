import type { RunEvent } from '../../engine';
import type { LocationSample } from '../../engine/tracking';
import { MS_PER_HOUR } from '../../lib/units';
import type { Unsubscribe } from '../../platform/common';
import { createSerialExecutor } from '../serialExecutor';
import { createActiveRun, type ActiveRun, type ActiveRunDependencies } from './activeRun';
import type { LoadedRun } from './loadRun';
import { createLocationEventMapper } from './locationEvents';
import { createLocationUpdates } from './locationUpdates';
import { startMonitors, type MonitorDependencies } from './monitors';
import { createRunRepository, type RepositoryDependencies, type RunRequest } from './runRepository';
import { hasEnded } from './runState';
import type { RunCommand, RunListener, RunUpdate } from './types';

/** A run that is never started must not keep GPS on indefinitely. */
const MAX_CORRAL_DURATION_MS = 8 * MS_PER_HOUR;

export interface RunController {
  /** Enters the corral, or starts a Quick Run. Rejects if location updates cannot start. */
  prepareRun(request: RunRequest): Promise<void>;
  /** Resolves once the event's effects are in storage. Ignored without an active run. */
  dispatchEvent(command: RunCommand): Promise<void>;
  handleSamples(samples: LocationSample[]): Promise<void>;
  /** Discards a run that has not started. */
  leaveCorral(): Promise<void>;
  /** Removes an ended run from the run store. It stays in History. */
  dismissRun(): void;
  subscribe(listener: RunListener): Unsubscribe;
  restoreRun(): Promise<void>;
  /** Stops tracking and speech, and leaves the run in storage. */
  stopRun(): Promise<void>;
}

type Dependencies = ActiveRunDependencies & MonitorDependencies & RepositoryDependencies;

export function createRunController(dependencies: Dependencies): RunController {
  const { platform, runStorage, runStore, scheduler, speechQueue } = dependencies;
  const repository = createRunRepository(dependencies);
  const locationUpdates = createLocationUpdates(platform, scheduler);
  const toLocationEvents = createLocationEventMapper();
  const runSerially = createSerialExecutor();
  const listeners = new Set<RunListener>();
  let activeRun: ActiveRun | null = null;
  let cleanups: Unsubscribe[] = [];

  function detachRun(): void {
    cleanups.splice(0).forEach((cleanUp) => cleanUp());
    activeRun = null;
  }

  function handleUpdate(update: RunUpdate): void {
    if (hasEnded(update.run.progress.state)) {
      detachRun();
      locationUpdates.scheduleStop();
    }
    runStore.setState({ run: update.run });
    listeners.forEach((listener) => listener.onUpdate?.(update));
  }

  function attachRun(run: LoadedRun): void {
    const listener: Required<RunListener> = {
      onUpdate: handleUpdate,
      onCalloutSpoken: (callout) => listeners.forEach((each) => each.onCalloutSpoken?.(callout)),
    };
    const corralEndMs = run.header.createdAtMs + MAX_CORRAL_DURATION_MS;
    activeRun = createActiveRun(run, listener, dependencies);
    cleanups = [
      startMonitors(dispatchEvent, dependencies),
      locationUpdates.resumeInForeground(),
      scheduler.setDeadline(corralEndMs - platform.clock.getTimeMs(), () => void leaveCorral()),
    ];
  }

  async function dispatchEvent(command: RunCommand): Promise<void> {
    if (command.type === 'mute' && command.isMuted) speechQueue.clearQueue();
    const event: RunEvent = { timestampMs: platform.clock.getTimeMs(), ...command };
    await activeRun?.applyEvents([event]);
  }

  async function prepareRun(request: RunRequest): Promise<void> {
    if (activeRun) return;
    await locationUpdates.startUpdates();
    attachRun(await repository.createRun(request));
    await dispatchEvent({ type: request.race ? 'tick' : 'start' });
  }

  async function restoreRun(): Promise<void> {
    const run = activeRun ? null : await repository.loadUnfinishedRun();
    if (!run) return;
    attachRun(run);
    await dispatchEvent({ type: 'tick' });
    if (activeRun) locationUpdates.resumeUpdates();
  }

  /** Locations without a run mean that storage was unreadable, or that updates were never stopped. */
  async function restoreRunOrStopUpdates(): Promise<void> {
    await restoreRun();
    if (!activeRun && (await runStorage.isReadable())) await locationUpdates.stopUpdates();
  }

  async function handleSamples(samples: LocationSample[]): Promise<void> {
    if (!activeRun && !locationUpdates.isStopScheduled())
      await runSerially(restoreRunOrStopUpdates);
    await activeRun?.applyEvents(toLocationEvents(samples, platform.clock.getTimeMs()));
  }

  async function stopRun(): Promise<void> {
    const pendingSave = activeRun?.stopRun();
    detachRun();
    speechQueue.clearQueue();
    runStore.setState({ run: null });
    await Promise.all([pendingSave, locationUpdates.stopUpdates()]);
  }

  function leaveCorral(): Promise<void> {
    return runSerially(async () => {
      const { run } = runStore.getState();
      if (run?.progress.state !== 'corral') return;
      await stopRun();
      await runStorage.deleteRecord(run.id);
    });
  }

  return {
    prepareRun: (request) => runSerially(() => prepareRun(request)),
    dispatchEvent,
    handleSamples,
    leaveCorral,
    dismissRun() {
      if (!activeRun) runStore.setState({ run: null });
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    restoreRun: () => runSerially(restoreRun),
    stopRun: () => runSerially(stopRun),
  };
}
