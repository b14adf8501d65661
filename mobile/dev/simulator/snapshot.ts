import type { KeyValueStorage } from '../../platform/storage';
import type { FakePlatform } from '../fakes';
import { DEFAULT_CONDITIONS, type DeviceConditions } from '../fakes/device';
import type { Simulator, SimulatorState } from './simulator';

const STORAGE_KEY = 'dev/simulator';

interface SimulatorSnapshot {
  state: SimulatorState;
  conditions: Partial<DeviceConditions>;
  /** How far the simulated clock is ahead of the real one. */
  clockOffsetMs: number;
}

export async function readSnapshot(storage: KeyValueStorage): Promise<SimulatorSnapshot | null> {
  const json = await storage.getItem(STORAGE_KEY);
  return json === null ? null : JSON.parse(json);
}

/** Stores every change, so that a reload acts as a force-quit during which the runner continues. */
export function persistSnapshots(
  simulator: Simulator,
  { clock, device, storage }: FakePlatform,
): void {
  function writeSnapshot(): void {
    const conditions = Object.entries(device.getState()).filter(
      ([key]) => key in DEFAULT_CONDITIONS && key !== 'isForeground',
    );
    const snapshot: SimulatorSnapshot = {
      state: simulator.store.getState(),
      conditions: Object.fromEntries(conditions),
      clockOffsetMs: clock.getTimeMs() - Date.now(),
    };
    void storage.setItem(STORAGE_KEY, JSON.stringify(snapshot));
  }

  simulator.store.subscribe(writeSnapshot);
  device.subscribe(writeSnapshot);
}
