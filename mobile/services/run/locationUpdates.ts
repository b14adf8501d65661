import type { Platform } from '../../platform';
import type { Unsubscribe } from '../../platform/common';
import { logFailure } from '../logFailure';
import type { Scheduler } from '../scheduler';

/** Location updates keep a locked phone awake for the finish callout and the last uploads. */
const STOP_DELAY_MS = 30_000;
/** Turning location on in Android's Quick Settings causes no event, so it is polled. */
const LOCATION_OFF_POLL_INTERVAL_MS = 1000;

interface LocationUpdates {
  startUpdates(): Promise<void>;
  /** Does nothing in the background, where Android refuses a start. */
  resumeUpdates(): void;
  /** Resumes updates whenever the app is opened or location is turned on. */
  resumeInForeground(): Unsubscribe;
  stopUpdates(): Promise<void>;
  scheduleStop(): void;
  isStopScheduled(): boolean;
}

export function createLocationUpdates(
  { appState, location }: Pick<Platform, 'appState' | 'location'>,
  scheduler: Scheduler,
): LocationUpdates {
  let cancelDeadline: Unsubscribe | null = null;
  let isLocationOff = false;

  function cancelScheduledStop(): void {
    cancelDeadline?.();
    cancelDeadline = null;
  }

  function stopUpdates(): Promise<void> {
    cancelScheduledStop();
    return location.stopUpdates().catch(logFailure('Stopping location updates'));
  }

  /** While location is off, a start on Android would silently cancel the existing request. */
  async function startUnlessLocationIsOff(): Promise<void> {
    isLocationOff = (await location.getPermission()) === 'disabled';
    if (!isLocationOff) await location.startUpdates();
  }

  function resumeUpdates(): void {
    if (!appState.isForeground()) return;
    startUnlessLocationIsOff().catch(logFailure('Resuming location updates'));
  }

  function resumeInForeground(): Unsubscribe {
    const unsubscribe = appState.subscribe(resumeUpdates);
    const stopPolling = scheduler.setRepeatingDeadline(LOCATION_OFF_POLL_INTERVAL_MS, () => {
      if (isLocationOff) resumeUpdates();
    });
    return () => {
      unsubscribe();
      stopPolling();
    };
  }

  return {
    startUpdates() {
      cancelScheduledStop();
      return location.startUpdates();
    },
    resumeUpdates,
    resumeInForeground,
    stopUpdates,
    scheduleStop() {
      cancelDeadline ??= scheduler.setDeadline(STOP_DELAY_MS, () => void stopUpdates());
    },
    isStopScheduled: () => cancelDeadline !== null,
  };
}
