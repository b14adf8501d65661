import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import type { Platform } from '../platform';
import { createSocketIoSocket } from '../platform/socketIo';
import { createServices, type Services } from '../services/createServices';
import { getApiUrl } from './apiUrl';
import { createFakePlatform } from './fakes';
import type { FakeDevice } from './fakes/device';
import { createAudibleSynthesizer } from './previewAdapters';
import { createCrowd } from './simulator/crowd';
import type { SimulatorHandle } from './simulator/handle';
import { throttleSamples } from './simulator/sampleThrottle';
import { createSimulator, type Simulator } from './simulator/simulator';
import { persistSnapshots, readSnapshot } from './simulator/snapshot';
import { startTimeDriver } from './simulator/timeDriver';

export interface Preview {
  device: FakeDevice;
  handle: SimulatorHandle;
  services: Services;
  simulator: Simulator;
}

/** Starts the app's services on a simulated phone that has real storage, sound and network. */
export async function startPreview(
  createAdapters: (fakePlatform: Platform) => Partial<Platform>,
): Promise<Preview> {
  const snapshot = await readSnapshot(AsyncStorage);
  const defaults = globalThis.milecallSimulatorDefaults;
  const fakePlatform = createFakePlatform({
    startMs: Date.now() + (snapshot?.clockOffsetMs ?? 0),
    conditions: snapshot?.conditions ?? defaults?.conditions,
    createSocket: throttleSamples(createSocketIoSocket),
    storage: AsyncStorage,
  });
  const { device } = fakePlatform;
  let isAudible = (): boolean => false;
  const platform: Platform = {
    ...fakePlatform,
    ...createAdapters(fakePlatform),
    ids: { createUuid: randomUUID },
    synthesizer: createAudibleSynthesizer(fakePlatform.synthesizer, () => isAudible()),
  };

  const services = createServices(platform, { apiUrl: defaults?.apiUrl ?? getApiUrl() });
  const simulator = createSimulator(fakePlatform, services, snapshot?.state ?? defaults?.controls);
  await services.restored;
  persistSnapshots(simulator, fakePlatform);
  const driver = startTimeDriver(simulator, device);
  isAudible = () => driver.isRealTime() && simulator.store.getState().isSoundOn;

  const handle: SimulatorHandle = {
    ...createCrowd(services, simulator.getRun),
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
