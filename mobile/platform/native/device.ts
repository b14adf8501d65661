import NetInfo from '@react-native-community/netinfo';
import { BatteryState, getPowerStateAsync } from 'expo-battery';
import { randomUUID } from 'expo-crypto';
import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getLocales } from 'expo-localization';
import { AppState, type AppStateStatus } from 'react-native';

import type { Clock } from '../clock';
import type {
  AppStateSource,
  Battery,
  Connectivity,
  HapticPattern,
  Haptics,
  IdGenerator,
  KeepAwake,
  Locale,
} from '../device';

const HAPTIC_EFFECTS: Record<HapticPattern, () => Promise<void>> = {
  selection: () => selectionAsync(),
  light: () => impactAsync(ImpactFeedbackStyle.Light),
  medium: () => impactAsync(ImpactFeedbackStyle.Medium),
  heavy: () => impactAsync(ImpactFeedbackStyle.Heavy),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
};

/** iOS is `inactive` while the app is visible under a prompt or Control Center. */
function isForegroundStatus(status: AppStateStatus): boolean {
  return status === 'active' || status === 'inactive';
}

export const appState: AppStateSource = {
  isForeground: () => isForegroundStatus(AppState.currentState),
  subscribe(listener) {
    let isForeground = appState.isForeground();
    const subscription = AppState.addEventListener('change', (status) => {
      if (isForegroundStatus(status) === isForeground) return;
      isForeground = !isForeground;
      listener(isForeground);
    });
    return () => subscription.remove();
  },
};

export const battery: Battery = {
  async getStatus() {
    const { batteryLevel, batteryState, lowPowerMode } = await getPowerStateAsync();
    return {
      level: batteryLevel < 0 ? null : batteryLevel,
      isCharging: batteryState === BatteryState.CHARGING,
      isLowPowerMode: lowPowerMode,
    };
  },
};

export const clock: Clock = {
  getTimeMs: () => Date.now(),
  startInterval(callback, intervalMs) {
    const interval = setInterval(callback, intervalMs);
    return () => clearInterval(interval);
  },
};

export function createConnectivity(): Connectivity {
  // By default, NetInfo on iOS requests a Google URL every minute.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    // An unknown state counts as online, so that requests are attempted.
    subscribe: (listener) =>
      NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}

export const haptics: Haptics = {
  // A phone without a vibrator rejects the call.
  playPattern: (pattern) => void Promise.allSettled([HAPTIC_EFFECTS[pattern]()]),
};

export const ids: IdGenerator = { createUuid: () => randomUUID() };

export const keepAwake: KeepAwake = {
  acquireLock() {
    // Both calls reject on Android once the Activity is destroyed, when there is no screen to keep on.
    const tag = randomUUID();
    void Promise.allSettled([activateKeepAwakeAsync(tag)]);
    return () => void Promise.allSettled([deactivateKeepAwake(tag)]);
  },
};

export const locale: Locale = {
  getDistanceUnits: () => (getLocales()[0].measurementSystem === 'metric' ? 'km' : 'mi'),
};
