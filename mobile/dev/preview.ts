import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';

import type { Platform } from '../platform';
import { createServices, type Services } from '../services/createServices';
import { createFakePlatform } from './fakes';
import type { FakeDevice } from './fakes/device';
import {
  createAudibleAudioSession,
  createAudibleSynthesizer,
  previewFilePicker,
} from './previewAdapters';
import type { SimulatorHandle } from './simulator/handle';
import { createSimulator, type Simulator } from './simulator/simulator';
import { persistSnapshots, readSnapshot } from './simulator/snapshot';
import { startTimeDriver } from './simulator/timeDriver';

const API_PORT = 3000;

export interface Preview {
  device: FakeDevice;
  handle: SimulatorHandle;
  services: Services;
  simulator: Simulator;
}

/** By default, the dev server runs on the machine that serves the bundle. */
function getApiUrl(): string {
  const bundleHost =
    Constants.expoConfig?.hostUri?.split(':')[0] ?? globalThis.location?.hostname ?? 'localhost';
  return process.env.EXPO_PUBLIC_API_URL ?? `http://${bundleHost}:${API_PORT}`;
}

/** Starts the app's services on a simulated phone that has real storage, sound and network. */
async function startPreview(): Promise<Preview> {
  const snapshot = await readSnapshot(AsyncStorage);
  const defaults = globalThis.milecallSimulatorDefaults;
  const fakePlatform = createFakePlatform({
    startMs: Date.now() + (snapshot?.clockOffsetMs ?? 0),
    conditions: snapshot?.conditions ?? defaults?.conditions,
    storage: AsyncStorage,
  });
  const { device } = fakePlatform;
  let isAudible = (): boolean => false;
  const platform: Platform = {
    ...fakePlatform,
    audio: createAudibleAudioSession(fakePlatform.audio),
    filePicker: previewFilePicker,
    ids: { createUuid: randomUUID },
    synthesizer: createAudibleSynthesizer(fakePlatform.synthesizer, () => isAudible()),
  };

  const services = createServices(platform, { apiUrl: getApiUrl() });
  const simulator = createSimulator(fakePlatform, services, snapshot?.state ?? defaults?.controls);
  await services.restored;
  persistSnapshots(simulator, fakePlatform);
  const driver = startTimeDriver(simulator, device);
  isAudible = () => driver.isRealTime() && simulator.store.getState().isSoundOn;

  const handle: SimulatorHandle = {
    setControls: simulator.setControls,
    setConditions: (conditions) => device.setState(conditions),
    advanceSeconds: (durationSec) => driver.skipAhead(() => simulator.advanceSeconds(durationSec)),
    advanceToDistance: (distM) => driver.skipAhead(() => simulator.advanceToDistance(distM)),
    getDevice: device.getState,
    getRun: simulator.getRun,
    signIn: (email, password) => services.auth.signIn({ email, password }),
    syncAccount: () => services.accountStore.getState().syncAccount(),
  };
  globalThis.milecallSimulator = handle;
  return { device, handle, services, simulator };
}

/** Outside the component modules, so that Fast Refresh does not start a second set of services. */
export const previewPromise = startPreview();
