import type { RunSnapshot } from '../../stores/runStore';
import type { DeviceConditions, DeviceState } from '../fakes/device';
import type { SimulatorControls } from './controls';
import type { Crowd } from './crowd';

/** The simulator as the overlay and Playwright control it. Every value is serializable. */
export interface SimulatorHandle extends Crowd {
  setControls(controls: Partial<SimulatorControls>): void;
  setConditions(conditions: Partial<DeviceConditions>): void;
  /** Skips ahead as fast as possible, silently and with the phone locked. */
  advanceSeconds(durationSec: number): Promise<void>;
  /** Skips ahead until the runner is `distM` along the route or the run has ended. */
  advanceToDistance(distM: number): Promise<void>;
  /** Includes the log of spoken lines and whether the music is ducked. */
  getDevice(): DeviceState;
  getRun(): RunSnapshot | null;
  signIn(email: string, password: string): Promise<void>;
  /** Sends the queued writes and downloads the profile's courses. */
  syncAccount(): Promise<void>;
}

/** Initial values for a browser that has no stored simulator state. */
export interface SimulatorDefaults {
  controls?: Partial<SimulatorControls>;
  conditions?: Partial<DeviceConditions>;
  /** Lets one web export reach a server on any port. Applies on every launch. */
  apiUrl?: string;
}

declare global {
  var milecallSimulator: SimulatorHandle;
  var milecallSimulatorDefaults: SimulatorDefaults | undefined;
}
