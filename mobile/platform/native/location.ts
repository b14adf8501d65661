import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { PermissionsAndroid, Platform } from 'react-native';

import type { LocationSample } from '../../engine/tracking';
import { colors } from '../../theme';
import type { LocationListener, LocationPermission, LocationSource } from '../location';
import { toPermissionStatus } from './permissions';

/** The system stores this name, so changing it ends a run that spans an app update. */
const TASK_NAME = 'run-location';
const SAMPLE_INTERVAL_MS = 1000;
/** Android delivers each background batch as a job, and Android 16 limits the daily job time. */
const ANDROID_BATCH_INTERVAL_MS = 3000;

let listener: LocationListener | null = null;

/** iOS reports an unknown value as negative, and Android as zero. */
function toPositiveOrNull(value: number | null): number | null {
  return value !== null && value > 0 ? value : null;
}

function toSample({ coords, timestamp }: Location.LocationObject): LocationSample {
  const hasAltitude = coords.altitude !== 0 && (coords.altitudeAccuracy ?? 0) >= 0;
  return {
    timestampMs: Math.round(timestamp),
    lat: coords.latitude,
    lon: coords.longitude,
    accuracyM: toPositiveOrNull(coords.accuracy),
    speedMps: toPositiveOrNull(coords.speed),
    altitudeM: hasAltitude ? coords.altitude : null,
  };
}

// At module scope, because a background launch unregisters a task that the bundle has not defined.
defineTask<{ locations?: Location.LocationObject[] } | null>(TASK_NAME, async ({ data }) => {
  const samples = (data?.locations ?? []).map(toSample);
  // An error has no locations. Its empty batch still lets the services check their deadlines.
  await listener?.(samples.filter(({ accuracyM }) => accuracyM !== null));
});

async function getPermission(): Promise<LocationPermission> {
  if (!(await Location.hasServicesEnabledAsync())) return 'disabled';
  const response = await Location.getForegroundPermissionsAsync();
  const status = toPermissionStatus(response);
  if (status !== 'granted') return status;
  const isPrecise = response.ios?.accuracy === 'full' || response.android?.accuracy === 'fine';
  if (!isPrecise) return 'approximate';
  return (await Location.getBackgroundPermissionsAsync()).granted ? 'always' : 'foreground';
}

/** Asks for one level at a time, so that the ready check explains Always before its prompt. */
async function requestPermission(): Promise<LocationPermission> {
  const response =
    (await getPermission()) === 'foreground'
      ? await Location.requestBackgroundPermissionsAsync()
      : await Location.requestForegroundPermissionsAsync();
  if (response.granted && Platform.OS === 'android') {
    // A refusal only hides the foreground service's notification.
    await PermissionsAndroid.request('android.permission.POST_NOTIFICATIONS');
  }
  return getPermission();
}

/** Repeating the call restarts an Android foreground service that the system has stopped. */
function startUpdates(): Promise<void> {
  return Location.startLocationUpdatesAsync(TASK_NAME, {
    accuracy: Location.Accuracy.BestForNavigation,
    activityType: Location.ActivityType.Fitness,
    timeInterval: SAMPLE_INTERVAL_MS,
    distanceInterval: 0,
    deferredUpdatesInterval: Platform.OS === 'android' ? ANDROID_BATCH_INTERVAL_MS : 0,
    // The native default is true, contrary to the docs; iOS would stop updates in the corral.
    pausesUpdatesAutomatically: false,
    showsBackgroundLocationIndicator: true,
    foregroundService: {
      notificationTitle: 'Milecall is tracking your run',
      notificationBody: 'Your coach keeps going while the phone is locked.',
      notificationColor: colors.primaryDeep,
      killServiceOnDestroy: false,
    },
  });
}

async function stopUpdates(): Promise<void> {
  if (await Location.hasStartedLocationUpdatesAsync(TASK_NAME)) {
    await Location.stopLocationUpdatesAsync(TASK_NAME);
  }
}

export const locationSource: LocationSource = {
  getPermission,
  requestPermission,
  startUpdates,
  stopUpdates,
  setListener(newListener) {
    listener = newListener;
  },
};
