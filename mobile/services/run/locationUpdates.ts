import type { Unsubscribe } from '../../platform/common';
import type { LocationSource } from '../../platform/location';
import { logFailure } from '../logFailure';
import type { Scheduler } from '../scheduler';

/** Location updates keep a locked phone awake for the finish callout and the last uploads. */
const STOP_DELAY_MS = 30_000;

interface LocationUpdates {
  startUpdates(): Promise<void>;
  stopUpdates(): Promise<void>;
  scheduleStop(): void;
  isStopScheduled(): boolean;
}

export function createLocationUpdates(
  location: LocationSource,
  scheduler: Scheduler,
): LocationUpdates {
  let cancelDeadline: Unsubscribe | null = null;

  function cancelScheduledStop(): void {
    cancelDeadline?.();
    cancelDeadline = null;
  }

  function stopUpdates(): Promise<void> {
    cancelScheduledStop();
    return location.stopUpdates().catch(logFailure('Stopping location updates'));
  }

  return {
    startUpdates() {
      cancelScheduledStop();
      return location.startUpdates();
    },
    stopUpdates,
    scheduleStop() {
      cancelDeadline ??= scheduler.setDeadline(STOP_DELAY_MS, () => void stopUpdates());
    },
    isStopScheduled: () => cancelDeadline !== null,
  };
}
