import type { Unsubscribe } from './common';

export interface Connectivity {
  /** Calls `listener` with the current state and on every change. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface AppStateSource {
  isForeground(): boolean;
  subscribe(listener: (isForeground: boolean) => void): Unsubscribe;
}

export interface BatteryStatus {
  /** From 0 to 1, or null when unknown. */
  level: number | null;
  isCharging: boolean;
  isLowPowerMode: boolean;
}

export interface Battery {
  getStatus(): Promise<BatteryStatus>;
}

export type HapticPattern = 'selection' | 'light' | 'medium' | 'heavy' | 'success' | 'warning';

export interface Haptics {
  playPattern(pattern: HapticPattern): void;
}

export interface KeepAwake {
  /** Keeps the screen on until the returned function is called. */
  acquireLock(): Unsubscribe;
}

export type SettingsPage = 'app' | 'location' | 'bluetooth' | 'battery' | 'health';

export interface SystemSettings {
  /** Opens the app's own settings page where the system has no link to `page`. */
  openPage(page: SettingsPage): Promise<void>;
}

export interface Locale {
  getDistanceUnits(): 'km' | 'mi';
}

export interface IdGenerator {
  createUuid(): string;
}
