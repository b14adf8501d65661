import { act, render } from '@testing-library/react-native';

import { App } from '../App';
import type { DeviceState } from '../dev/fakes/device';
import { launchApp, type LaunchOptions, type TestApp } from './launchApp';

export interface RenderedApp extends TestApp {
  setDevice(state: Partial<DeviceState>): Promise<void>;
  advanceSeconds(durationSec: number): Promise<void>;
  advanceToDistance(distM: number): Promise<void>;
}

/** Renders the whole app. To inject faults or start a run first, pass the result of `launchApp`. */
export async function renderApp(source: LaunchOptions | TestApp = {}): Promise<RenderedApp> {
  const app = 'services' in source ? source : await launchApp(source);
  render(<App services={app.services} />);
  await act(app.platform.waitUntilIdle);

  return {
    ...app,
    setDevice: (state) => act(async () => app.platform.device.setState(state)),
    advanceSeconds: (durationSec) => act(() => app.simulator.advanceSeconds(durationSec)),
    advanceToDistance: (distM) => act(() => app.simulator.advanceToDistance(distM)),
  };
}
