import NetInfo from '@react-native-community/netinfo';
import { getPowerStateAsync } from 'expo-battery';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState } from 'react-native';

import { appState, battery, createConnectivity, keepAwake } from './device';

jest.mock('react-native', () => ({
  AppState: { currentState: 'active', addEventListener: jest.fn() },
}));
jest.mock('@react-native-community/netinfo', () => ({
  addEventListener: jest.fn(),
  configure: jest.fn(),
}));
jest.mock('expo-battery', () => ({ BatteryState: { CHARGING: 2 }, getPowerStateAsync: jest.fn() }));
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-haptics', () => ({}));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));
jest.mock('expo-localization', () => ({}));

describe('appState', () => {
  it('reports only changes between the foreground and the background', () => {
    const listener = jest.fn();
    appState.subscribe(listener);
    const [, emitChange] = AppState.addEventListener.mock.lastCall;

    ['inactive', 'active', 'inactive', 'background', 'active'].forEach(emitChange);

    expect(listener.mock.calls).toEqual([[false], [true]]);
  });
});

describe('battery', () => {
  it('reports a negative level as unknown', async () => {
    getPowerStateAsync.mockResolvedValue({ batteryLevel: -1, batteryState: 0, lowPowerMode: true });

    expect(await battery.getStatus()).toEqual({
      level: null,
      isCharging: false,
      isLowPowerMode: true,
    });
  });
});

describe('connectivity', () => {
  it('disables the reachability request to a third party', () => {
    createConnectivity();

    expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
  });

  it.each([
    [true, true],
    [null, true],
    [false, false],
  ])('reports isConnected %s as isOnline %s', (isConnected, expected) => {
    const listener = jest.fn();
    createConnectivity().subscribe(listener);
    const [emitState] = NetInfo.addEventListener.mock.lastCall;

    emitState({ isConnected, isInternetReachable: false });

    expect(listener).toHaveBeenCalledWith(expected);
  });
});

describe('keepAwake', () => {
  it('releases one lock without releasing another', () => {
    const activeTags = new Set();
    activateKeepAwakeAsync.mockImplementation(async (tag) => activeTags.add(tag));
    deactivateKeepAwake.mockImplementation(async (tag) => activeTags.delete(tag));
    const releaseLock = keepAwake.acquireLock();
    keepAwake.acquireLock();

    releaseLock();

    expect(activeTags.size).toBe(1);
  });
});
