import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { PermissionsAndroid, Platform } from 'react-native';

import { locationSource } from './location';

jest.mock('react-native', () => ({ Platform: {}, PermissionsAndroid: { request: jest.fn() } }));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-location', () => ({
  Accuracy: {},
  ActivityType: {},
  getBackgroundPermissionsAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  hasStartedLocationUpdatesAsync: jest.fn(),
  requestBackgroundPermissionsAsync: jest.fn(async () => ({ granted: true })),
  requestForegroundPermissionsAsync: jest.fn(async () => ({ granted: true })),
  startLocationUpdatesAsync: jest.fn(),
  stopLocationUpdatesAsync: jest.fn(),
}));

const [[taskName, executeTask]] = defineTask.mock.calls;
const PRECISE = { granted: true, android: { accuracy: 'fine' } };

function buildLocation(coords = {}) {
  return {
    timestamp: 1000.4,
    coords: {
      latitude: 42,
      longitude: -71,
      accuracy: 5,
      speed: 3,
      altitude: -20,
      altitudeAccuracy: 4,
      ...coords,
    },
  };
}

async function deliverTaskData(data) {
  const listener = jest.fn();
  locationSource.setListener(listener);
  await executeTask({ data });
  return listener.mock.calls[0][0];
}

function setPermissions({ foreground = PRECISE, hasBackground = false, isEnabled = true }) {
  Location.hasServicesEnabledAsync.mockResolvedValue(isEnabled);
  Location.getForegroundPermissionsAsync.mockResolvedValue(foreground);
  Location.getBackgroundPermissionsAsync.mockResolvedValue({ granted: hasBackground });
}

beforeEach(() => {
  jest.clearAllMocks();
  Platform.OS = 'android';
});

describe('the background task', () => {
  it('converts a location to a sample with a whole timestampMs', async () => {
    expect(await deliverTaskData({ locations: [buildLocation()] })).toEqual([
      { timestampMs: 1000, lat: 42, lon: -71, accuracyM: 5, speedMps: 3, altitudeM: -20 },
    ]);
  });

  it.each([-1, 0, null])('drops a location with accuracy %s', async (accuracy) => {
    expect(await deliverTaskData({ locations: [buildLocation({ accuracy })] })).toEqual([]);
  });

  it.each([
    { speed: -1, altitudeAccuracy: -1 },
    { speed: 0, altitude: 0 },
  ])('treats %j as an unknown speed and altitude', async (coords) => {
    const [sample] = await deliverTaskData({ locations: [buildLocation(coords)] });

    expect(sample).toMatchObject({ speedMps: null, altitudeM: null });
  });

  it('delivers an empty batch for a location error', async () => {
    expect(await deliverTaskData(null)).toEqual([]);
  });

  it('ends only after the listener has stored the batch', async () => {
    let isStored = false;
    locationSource.setListener(async () => {
      await new Promise(setImmediate);
      isStored = true;
    });

    await executeTask({ data: { locations: [buildLocation()] } });

    expect(isStored).toBe(true);
  });
});

describe('startUpdates', () => {
  it('starts the defined task so that neither standing still nor a swipe stops it', async () => {
    await locationSource.startUpdates();

    expect(Location.startLocationUpdatesAsync.mock.lastCall).toMatchObject([
      taskName,
      { pausesUpdatesAutomatically: false, foregroundService: { killServiceOnDestroy: false } },
    ]);
  });

  it.each([
    ['android', 3000],
    ['ios', 0],
  ])('defers background locations on %s by %i ms', async (os, expectedIntervalMs) => {
    Platform.OS = os;

    await locationSource.startUpdates();

    const [, options] = Location.startLocationUpdatesAsync.mock.lastCall;
    expect(options.deferredUpdatesInterval).toBe(expectedIntervalMs);
  });
});

describe('stopUpdates', () => {
  it.each([
    [true, 1],
    [false, 0],
  ])('with hasStarted %s, unregisters the task %i times', async (hasStarted, expectedCount) => {
    Location.hasStartedLocationUpdatesAsync.mockResolvedValue(hasStarted);

    await locationSource.stopUpdates();

    expect(Location.stopLocationUpdatesAsync).toHaveBeenCalledTimes(expectedCount);
  });
});

describe('permissions', () => {
  it.each([
    ['disabled', { isEnabled: false }],
    ['undetermined', { foreground: { granted: false, canAskAgain: true } }],
    ['denied', { foreground: { granted: false, canAskAgain: false } }],
    ['approximate', { foreground: { granted: true, android: { accuracy: 'coarse' } } }],
    ['approximate', { foreground: { granted: true, ios: { accuracy: 'reduced' } } }],
    ['foreground', { foreground: { granted: true, ios: { accuracy: 'full' } } }],
    ['always', { hasBackground: true }],
  ])('reports %s for %j', async (expected, permissions) => {
    setPermissions(permissions);

    expect(await locationSource.getPermission()).toBe(expected);
  });

  it('first requests foreground access and the notification', async () => {
    setPermissions({ foreground: { granted: false, canAskAgain: true } });

    await locationSource.requestPermission();

    expect(Location.requestForegroundPermissionsAsync).toHaveBeenCalled();
    expect(PermissionsAndroid.request).toHaveBeenCalledWith(
      'android.permission.POST_NOTIFICATIONS',
    );
    expect(Location.requestBackgroundPermissionsAsync).not.toHaveBeenCalled();
  });

  it('requests background access once foreground access is granted', async () => {
    setPermissions({ foreground: PRECISE });

    await locationSource.requestPermission();

    expect(Location.requestBackgroundPermissionsAsync).toHaveBeenCalled();
  });
});
