import { createFakePlatform, type FakePlatform, type FakePlatformOptions } from '../dev/fakes';
import { createMemoryStorage } from '../dev/fakes/storage';
import { createSimulator, type Simulator, type SimulatorState } from '../dev/simulator/simulator';
import { MS_PER_SEC } from '../lib/units';
import type { AccountServices } from '../services/accountServices';
import { createServices, type Services } from '../services/createServices';
import { startApiStandIn, type ApiStandIn } from './apiStandIn';
import type { StandInData } from './apiStandIn/data';
import { registerCleanup } from './cleanup';

export const TEST_LOGIN = { email: 'runner@example.com', password: 'test-password' };

export interface LaunchOptions extends Pick<FakePlatformOptions, 'conditions' | 'startMs'> {
  /** The initial data of a new stand-in. */
  data?: Partial<StandInData>;
  server?: ApiStandIn;
  /** Whether to sign in after the launch. The default is true. */
  signsIn?: boolean;
  simulatorState?: Partial<SimulatorState>;
  storedItems?: Map<string, string>;
  /** Runs before the services are created, for replacing or spying on a fake. */
  preparePlatform?(platform: FakePlatform): void;
}

export interface TestApp {
  platform: FakePlatform;
  server: ApiStandIn;
  services: Services;
  simulator: Simulator;
  /** The phone's storage. */
  storedItems: Map<string, string>;
  getAccount(): AccountServices;
  getSpokenTexts(): string[];
  /** Cuts the app off from storage and network. Launch with the result to reopen the same phone. */
  killApp(downtimeSec?: number): LaunchOptions;
}

/** Starts the app's services, without a React tree, on a fake phone and against the stand-in. */
export async function launchApp(options: LaunchOptions = {}): Promise<TestApp> {
  const { signsIn = true, startMs, storedItems = new Map() } = options;
  const server = options.server ?? (await startApiStandIn(options.data));
  const storage = createMemoryStorage(storedItems);
  const platform = createFakePlatform({ conditions: options.conditions, startMs, storage });
  options.preparePlatform?.(platform);
  const services = createServices(platform, { apiUrl: server.url });
  const simulator = createSimulator(platform, services, {
    gps: 'exact',
    ...options.simulatorState,
  });
  const getAccount = services.accountStore.getState;
  registerCleanup(() => void getAccount().closeAccount());

  await services.restored;
  if (signsIn) await services.auth.signIn(TEST_LOGIN);
  await platform.waitUntilIdle();

  function killApp(downtimeSec = 0): LaunchOptions {
    const { isOnline, isForeground, hasHeadphones } = platform.device.getState();
    const relaunchOptions = {
      server,
      signsIn: false,
      conditions: { isOnline, isForeground, hasHeadphones },
      startMs: platform.clock.getTimeMs() + downtimeSec * MS_PER_SEC,
      simulatorState: simulator.store.getState(),
      storedItems: new Map(storedItems),
    };
    platform.device.setState({ isOnline: false });
    return relaunchOptions;
  }

  const getSpokenTexts = () => platform.device.getState().spokenLines.map(({ text }) => text);
  return {
    platform,
    server,
    services,
    simulator,
    storedItems,
    getAccount,
    getSpokenTexts,
    killApp,
  };
}
