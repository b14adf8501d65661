import type { LocationSample } from '../engine/tracking';

/**
 * `always` is precise background access and `foreground` is precise access while the app is in use.
 * `disabled` means that location services are off for the whole device.
 */
export type LocationPermission =
  'always' | 'foreground' | 'approximate' | 'denied' | 'disabled' | 'undetermined';

export type LocationListener = (samples: LocationSample[]) => Promise<void>;

export interface LocationSource {
  getPermission(): Promise<LocationPermission>;
  requestPermission(): Promise<LocationPermission>;
  /** Idempotent. Rejects on Android while the app is in the background. */
  startUpdates(): Promise<void>;
  /** Idempotent. */
  stopUpdates(): Promise<void>;
  /** The background task awaits `listener`, which resolves once the batch is in storage. */
  setListener(listener: LocationListener): void;
}
