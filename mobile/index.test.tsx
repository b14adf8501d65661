import AsyncStorage from '@react-native-async-storage/async-storage';
import { setIsAudioActiveAsync } from 'expo-audio';
import * as Speech from 'expo-speech';
import { defineTask } from 'expo-task-manager';
import { AppState, Platform } from 'react-native';

import { offsetPosition } from './lib/geo';
import { LONG_TEST_TIMEOUT_MS } from './test/longTimeout';
import { launchIntoQuickRun } from './test/startRun';

jest.mock('./App', () => ({}));
jest.mock('@kingstinct/react-native-healthkit', () => ({}));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: (listener) => listener({ isConnected: false }),
}));
jest.mock('@rnmapbox/maps', () => ({}));
jest.mock('expo-audio', () => ({ setAudioModeAsync: jest.fn(), setIsAudioActiveAsync: jest.fn() }));
jest.mock('expo-speech', () => ({
  getAvailableVoicesAsync: async () => [],
  speak: jest.fn((_text, { onDone }) => onDone()),
}));
jest.mock('expo-speech-recognition', () => ({}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('react-native-device-info', () => ({ isHeadphonesConnected: async () => true }));
jest.mock('react-native-health-connect', () => ({}));

const SPEED_MPS = 4;

async function deliverLocations(distanceM) {
  const [, executeTask] = defineTask.mock.lastCall;
  for (let y = 0; y <= distanceM; y += SPEED_MPS) {
    jest.setSystemTime(Date.now() + 1000);
    const { lat, lon } = offsetPosition({ lat: 42, lon: -71 }, { x: 0, y });
    const coords = { latitude: lat, longitude: lon, accuracy: 5, speed: SPEED_MPS, altitude: 0 };
    await executeTask({ data: { locations: [{ timestamp: Date.now(), coords }] } });
  }
}

jest.setTimeout(LONG_TEST_TIMEOUT_MS);

afterEach(() => jest.useRealTimers());

it('coaches a stored run on a headless Android launch, offline and without timers', async () => {
  const app = await launchIntoQuickRun();
  const { storedItems, startMs } = app.killApp();
  await AsyncStorage.multiSet([...storedItems]);
  jest.useFakeTimers({ now: startMs });
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(globalThis, 'fetch').mockRejectedValue(new TypeError('Network request failed'));
  AppState.currentState = 'background';
  process.env.EXPO_PUBLIC_API_URL = 'https://api.example.com';

  jest.requireActual('./index');
  await deliverLocations(1200);

  expect(Speech.speak).toHaveBeenCalledWith(expect.stringMatching(/kilometer/i), expect.anything());
  expect(setIsAudioActiveAsync).toHaveBeenLastCalledWith(false);
});
