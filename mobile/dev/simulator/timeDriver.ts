import { MS_PER_SEC } from '../../lib/units';
import type { FakeDevice } from '../fakes/device';
import type { Simulator } from './simulator';

const FRAME_INTERVAL_MS = 100;
/** Bounds the work of one frame, so that a slow machine lowers the speed instead of freezing. */
const MAX_FRAME_DURATION_SEC = 10;

interface TimeDriver {
  isRealTime(): boolean;
  /** Runs `advance` with the phone locked, which skips the rendering of each second. */
  skipAhead(advance: () => Promise<void>): Promise<void>;
}

/** Advances the simulator continuously, at `timeScale` times the real time. */
export function startTimeDriver(simulator: Simulator, device: FakeDevice): TimeDriver {
  let skipCount = 0;
  let frameStartMs = Date.now();

  async function runFrame(): Promise<void> {
    const elapsedMs = Date.now() - frameStartMs;
    frameStartMs += elapsedMs;
    const timeScale = skipCount > 0 ? 0 : simulator.store.getState().timeScale;
    if (timeScale === 1) {
      await simulator.advanceRealTime(elapsedMs);
    } else if (timeScale > 0) {
      const durationSec = (elapsedMs * timeScale) / MS_PER_SEC;
      await simulator.advanceSeconds(Math.min(durationSec, MAX_FRAME_DURATION_SEC));
    }
    setTimeout(runFrame, FRAME_INTERVAL_MS);
  }

  async function skipAhead(advance: () => Promise<void>): Promise<void> {
    skipCount += 1;
    device.setState({ isForeground: false });
    try {
      await advance();
    } finally {
      skipCount -= 1;
      device.setState({ isForeground: skipCount === 0 });
    }
  }

  void runFrame();
  return {
    isRealTime: () => skipCount === 0 && simulator.store.getState().timeScale === 1,
    skipAhead,
  };
}
