import type { Platform } from '../../platform';
import type { SocketFactory } from '../../platform/socket';
import { createSocketIoSocket } from '../../platform/socketIo';
import type { KeyValueStorage } from '../../platform/storage';
import { SIMULATION_START_MS } from '../simulation/simulateRun';
import { createFakeAudioSession, createFakeRecognizer, createFakeSynthesizer } from './audio';
import { createFakeClock, type FakeClock } from './clock';
import { createFakeDevice, type DeviceConditions, type FakeDevice } from './device';
import { createFakeNetwork, type FakeNetwork } from './network';
import {
  createFakeHeartRateSource,
  createFakeLocationSource,
  type FakeHeartRateSource,
  type FakeLocationSource,
} from './sensors';
import { createFakeTokenStorage, createMemoryStorage } from './storage';
import { createFakeMapRenderer, createFakeSystemServices } from './system';

export interface FakePlatform extends Platform, FakeNetwork {
  clock: FakeClock;
  heartRate: FakeHeartRateSource;
  location: FakeLocationSource;
  /** Sets the phone's conditions and records the app's effects on it. */
  device: FakeDevice;
}

export interface FakePlatformOptions {
  startMs?: number;
  conditions?: Partial<DeviceConditions>;
  /** Pass the storage of an earlier platform to relaunch the app on the same phone. */
  storage?: KeyValueStorage;
  sendRequest?: typeof fetch;
  createSocket?: SocketFactory;
}

export function createFakePlatform({
  startMs = SIMULATION_START_MS,
  conditions = {},
  storage = createMemoryStorage(),
  sendRequest = fetch,
  createSocket = createSocketIoSocket,
}: FakePlatformOptions = {}): FakePlatform {
  const clock = createFakeClock(startMs);
  const device = createFakeDevice(conditions);
  return {
    ...createFakeNetwork(device, sendRequest, createSocket),
    ...createFakeSystemServices(device),
    audio: createFakeAudioSession(device, clock),
    clock,
    device,
    heartRate: createFakeHeartRateSource(device),
    identity: { requestCredential: async () => null, getSupportedProviders: () => [] },
    location: createFakeLocationSource(device),
    map: createFakeMapRenderer(device),
    recognizer: createFakeRecognizer(device),
    storage,
    synthesizer: createFakeSynthesizer(device, clock),
    tokenStorage: createFakeTokenStorage(storage),
  };
}
