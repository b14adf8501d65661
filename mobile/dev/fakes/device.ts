import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Voice } from '../../engine/coach/roster';
import type { Units } from '../../lib/units';
import type { PermissionStatus } from '../../platform/common';
import type { SettingsPage } from '../../platform/device';
import type { PickedFile, SharedFile } from '../../platform/files';
import type { HeartRatePermission } from '../../platform/heartRate';
import type { LocationPermission } from '../../platform/location';
import type { RecognitionSupport } from '../../platform/speech';

/** The conditions that a test or the simulator puts the phone in. */
export interface DeviceConditions {
  isOnline: boolean;
  isForeground: boolean;
  hasHeadphones: boolean;
  isMusicPlaying: boolean;
  isOnPhoneCall: boolean;
  locationPermission: LocationPermission;
  microphonePermission: PermissionStatus;
  heartRatePermission: HeartRatePermission;
  recognitionSupport: RecognitionSupport;
  batteryLevel: number;
  isLowPowerMode: boolean;
  localeUnits: Units;
  /** What the recognizer hears while the mic is held. */
  transcript: string;
}

export interface SpokenLine {
  text: string;
  voice: Voice;
  timestampMs: number;
  isMusicDucked: boolean;
}

/** What the app has done to the phone. */
interface DeviceEffects {
  isMusicDucked: boolean;
  isTrackingLocation: boolean;
  isRecording: boolean;
  isPlayingClip: boolean;
  keepAwakeLockCount: number;
  spokenLines: SpokenLine[];
  sharedTexts: string[];
  sharedFiles: SharedFile[];
  tilePackNames: string[];
  openedSettingsPage: SettingsPage | null;
}

export interface DeviceState extends DeviceConditions, DeviceEffects {
  /** The result of the next file selection. */
  pickedFile: PickedFile | null;
}

export type FakeDevice = StoreApi<DeviceState>;

export const DEFAULT_CONDITIONS: DeviceConditions = {
  isOnline: true,
  isForeground: true,
  hasHeadphones: true,
  isMusicPlaying: false,
  isOnPhoneCall: false,
  locationPermission: 'always',
  microphonePermission: 'granted',
  heartRatePermission: 'granted',
  recognitionSupport: 'supported',
  batteryLevel: 0.92,
  isLowPowerMode: false,
  localeUnits: 'mi',
  transcript: 'Where is the next aid station?',
};

export function createFakeDevice(conditions: Partial<DeviceConditions>): FakeDevice {
  return createStore<DeviceState>(() => ({
    ...DEFAULT_CONDITIONS,
    ...conditions,
    pickedFile: null,
    isMusicDucked: false,
    isTrackingLocation: false,
    isRecording: false,
    isPlayingClip: false,
    keepAwakeLockCount: 0,
    spokenLines: [],
    sharedTexts: [],
    sharedFiles: [],
    tilePackNames: [],
    openedSettingsPage: null,
  }));
}

/** Calls `listener` whenever the field `key` of `device` changes. */
export function subscribeToField<Key extends keyof DeviceState>(
  device: FakeDevice,
  key: Key,
  listener: (value: DeviceState[Key]) => void,
): () => void {
  return device.subscribe((state, previousState) => {
    if (state[key] !== previousState[key]) listener(state[key]);
  });
}
