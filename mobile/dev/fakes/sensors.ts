import type { HeartRateReading, LocationSample } from '../../engine/tracking';
import type { HeartRateSource } from '../../platform/heartRate';
import type { LocationListener, LocationPermission, LocationSource } from '../../platform/location';
import type { FakeDevice } from './device';

const PROMPTABLE_PERMISSIONS: LocationPermission[] = ['undetermined', 'foreground'];

export interface FakeLocationSource extends LocationSource {
  /** Delivers one batch while updates are started, and waits as the background task would. */
  emitSamples(samples: LocationSample[]): Promise<void>;
}

export function createFakeLocationSource(device: FakeDevice): FakeLocationSource {
  let listener: LocationListener | null = null;
  return {
    getPermission: async () => device.getState().locationPermission,
    async requestPermission() {
      if (PROMPTABLE_PERMISSIONS.includes(device.getState().locationPermission)) {
        device.setState({ locationPermission: 'always' });
      }
      return device.getState().locationPermission;
    },
    // As on Android, a start while location is off ends the earlier request and reports no error.
    startUpdates: async () =>
      device.setState(({ locationPermission }) => ({
        isTrackingLocation: locationPermission !== 'disabled',
      })),
    stopUpdates: async () => device.setState({ isTrackingLocation: false }),
    setListener(newListener) {
      listener = newListener;
    },
    async emitSamples(samples) {
      if (device.getState().isTrackingLocation) await listener?.(samples);
    },
  };
}

export interface FakeHeartRateSource extends HeartRateSource {
  /** Writes to the health store, as a watch does. */
  addReadings(readings: HeartRateReading[]): void;
}

export function createFakeHeartRateSource(device: FakeDevice): FakeHeartRateSource {
  const sortedReadings: HeartRateReading[] = [];

  /** Searches from the end, because a run reads and writes only its newest readings. */
  function findFirstIndexFrom(timestampMs: number): number {
    let index = sortedReadings.length;
    while (index > 0 && sortedReadings[index - 1]!.timestampMs >= timestampMs) index -= 1;
    return index;
  }

  return {
    getPermission: async () => device.getState().heartRatePermission,
    async requestPermission() {
      if (device.getState().heartRatePermission === 'undetermined') {
        device.setState({ heartRatePermission: 'granted' });
      }
      return device.getState().heartRatePermission;
    },
    getReadings: async (fromMs, toMs) =>
      sortedReadings
        .slice(findFirstIndexFrom(fromMs))
        .filter(({ timestampMs }) => timestampMs <= toMs),
    addReadings(readings) {
      for (const reading of readings) {
        sortedReadings.splice(findFirstIndexFrom(reading.timestampMs), 0, reading);
      }
    },
  };
}
