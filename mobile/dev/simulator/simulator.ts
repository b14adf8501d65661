import { createStore, type StoreApi } from 'zustand/vanilla';

import { MS_PER_SEC } from '../../lib/units';
import type { Services } from '../../services/createServices';
import { hasEnded } from '../../services/run/runState';
import { createSerialExecutor } from '../../services/serialExecutor';
import type { RunSnapshot } from '../../stores/runStore';
import type { FakePlatform } from '../fakes';
import { DEFAULT_CONTROLS, type SimulatorControls } from './controls';
import { advanceMotion, createMotion, getMotionSample, getSpeedMps, type Motion } from './motion';
import { getSimulatedRoute } from './route';

const SAMPLE_INTERVAL_MS = 1000;
const CORRAL_DIST_M = -20;

/** Plain JSON, so that it can be stored across a reload. */
export interface SimulatorState extends SimulatorControls {
  runId: string | null;
  motion: Motion;
}

export interface Simulator {
  store: StoreApi<SimulatorState>;
  getRun(): RunSnapshot | null;
  setControls(controls: Partial<SimulatorControls>): void;
  /** Moves the clock and the runner a second at a time, and lets the app react to each second. */
  advanceSeconds(durationSec: number): Promise<void>;
  /** Advances until the runner is `distM` along the route or the run has ended. */
  advanceToDistance(distM: number): Promise<void>;
  /** Like `advanceSeconds` for at most one second, but does not wait for the network. */
  advanceRealTime(durationMs: number): Promise<void>;
}

/** Moves a runner along the course of whichever run the app starts on `platform`. */
export function createSimulator(
  platform: FakePlatform,
  { accountStore }: Services,
  initialState: Partial<SimulatorState> = {},
): Simulator {
  const { clock } = platform;
  const runSerially = createSerialExecutor();
  const store = createStore<SimulatorState>(() => ({
    ...DEFAULT_CONTROLS,
    runId: null,
    motion: createMotion(clock.getTimeMs(), 0),
    ...initialState,
  }));
  let route = getSimulatedRoute(null);

  const getRun = (): RunSnapshot | null => accountStore.getState().runStore.getState().run;

  function followRun(run: RunSnapshot | null, previousRun: RunSnapshot | null): void {
    if (!run) return;
    const isInCorral = run.progress.state === 'corral';
    if (run.id !== previousRun?.id) route = getSimulatedRoute(run.course);
    if (run.id !== store.getState().runId) {
      const motion = createMotion(clock.getTimeMs(), isInCorral ? CORRAL_DIST_M : 0);
      store.setState({ runId: run.id, motion, gait: isInCorral ? 'stop' : 'run' });
    } else if (previousRun?.progress.state === 'corral' && !isInCorral) {
      store.setState(({ gait }) => ({ gait: gait === 'stop' ? 'run' : gait }));
    }
  }

  accountStore.subscribe(({ runStore }) => {
    followRun(runStore.getState().run, null);
    runStore.subscribe(({ run }, previousState) => followRun(run, previousState.run));
  });

  async function advanceStep(durationMs: number): Promise<void> {
    clock.advanceTime(durationMs);
    const state = store.getState();
    const unsampledMs = clock.getTimeMs() - state.motion.runner.timestampMs;
    if (unsampledMs < SAMPLE_INTERVAL_MS) return;

    const motion = advanceMotion(state.motion, route, state, Math.floor(unsampledMs / MS_PER_SEC));
    store.setState({ motion });
    const { heartRateBpm } = state;
    const { timestampMs } = motion.runner;
    if (heartRateBpm) platform.heartRate.addReadings([{ timestampMs, heartRateBpm }]);
    const sample = getMotionSample(motion, route, state);
    if (sample) await platform.location.emitSamples([sample]);
  }

  /** Waiting for the network keeps requests from timing out in accelerated time. */
  async function advanceWhile(getRemainingMs: () => number): Promise<void> {
    await platform.waitUntilIdle();
    while (getRemainingMs() > 0) {
      await advanceStep(Math.min(getRemainingMs(), SAMPLE_INTERVAL_MS));
      await platform.waitUntilIdle();
    }
  }

  function getRemainingMsToDistance(distM: number): number {
    const run = getRun();
    const state = store.getState();
    if (!run || hasEnded(run.progress.state) || state.motion.runner.distM >= distM) return 0;
    if (getSpeedMps(state) === 0)
      throw new Error(`gait is 'stop', so distM ${distM} is unreachable`);
    return Infinity;
  }

  return {
    store,
    getRun,
    setControls: (controls) => store.setState(controls),
    advanceSeconds: (durationSec) =>
      runSerially(() => {
        const endMs = clock.getTimeMs() + Math.round(durationSec * MS_PER_SEC);
        return advanceWhile(() => endMs - clock.getTimeMs());
      }),
    advanceToDistance: (distM) =>
      runSerially(() => advanceWhile(() => getRemainingMsToDistance(distM))),
    advanceRealTime: (durationMs) => runSerially(() => advanceStep(durationMs)),
  };
}
