import type { HeartRateReading } from '../engine/tracking';
import type { PermissionStatus } from './common';

/** `unavailable` means that the device has no health store. */
export type HeartRatePermission = PermissionStatus | 'unavailable';

export interface HeartRateSource {
  getPermission(): Promise<HeartRatePermission>;
  requestPermission(): Promise<HeartRatePermission>;
  /** Readings that the watch has delivered so far, oldest first. Requires permission `granted`. */
  getReadings(fromMs: number, toMs: number): Promise<HeartRateReading[]>;
}
