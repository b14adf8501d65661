import { MS_PER_HOUR, MS_PER_MINUTE, SEC_PER_HOUR } from '../../lib/units';
import { launchApp, type TestApp } from '../../test/launchApp';
import { launchIntoSharedRun } from '../../test/sharedRun';
import { getProgress, launchIntoQuickRun } from '../../test/startRun';

/** The simulated runner covers 375 m in 120 s. */
const PROGRESS_AFTER_TWO_MINUTES = {
  state: 'running',
  distanceM: expect.closeTo(375, -1),
  elapsedTimeSec: expect.closeTo(120, -0.5),
};

/** Later samples carry the clock's new time, as on iOS. */
function syncRunnerToClock({ platform, simulator }: TestApp) {
  simulator.store.setState(({ motion }) => ({
    motion: { ...motion, runner: { ...motion.runner, timestampMs: platform.clock.getTimeMs() } },
  }));
}

function setClockBack(app: TestApp) {
  app.platform.clock.advanceTime(-MS_PER_HOUR);
  syncRunnerToClock(app);
}

function offsetSampleTimes({ platform }: TestApp, getOffsetMs: (sampleIndex: number) => number) {
  const { emitSamples } = platform.location;
  let sampleIndex = 0;
  platform.location.emitSamples = ([sample]) =>
    emitSamples([{ ...sample!, timestampMs: sample!.timestampMs + getOffsetMs(sampleIndex++) }]);
}

describe("when the phone's clock is set back an hour", () => {
  it('keeps counting distance and time', async () => {
    const app = await launchIntoQuickRun();
    await app.simulator.advanceSeconds(60);

    setClockBack(app);
    await app.simulator.advanceSeconds(60);

    expect(getProgress(app)).toMatchObject(PROGRESS_AFTER_TWO_MINUTES);
  });

  it('keeps counting if that happened while the app was not running', async () => {
    const app = await launchIntoQuickRun();
    await app.simulator.advanceSeconds(60);
    await app.getAccount().runController.dispatchEvent({ type: 'mute', isMuted: true });

    const relaunchedApp = await launchApp(app.killApp(-SEC_PER_HOUR));
    syncRunnerToClock(relaunchedApp);
    await relaunchedApp.simulator.advanceSeconds(60);

    expect(getProgress(relaunchedApp)).toMatchObject(PROGRESS_AFTER_TWO_MINUTES);
  });

  it('publishes positions in time order, which the server requires', async () => {
    const app = await launchIntoSharedRun();
    await app.simulator.advanceSeconds(10);

    setClockBack(app);
    await app.simulator.advanceSeconds(40);

    const timesMs = app.server.sockets.getPayloads('sample').map(({ t }) => t);
    expect(timesMs.length).toBeGreaterThan(15);
    expect(timesMs).toEqual([...timesMs].sort((a, b) => a - b));
  });
});

describe("when sample times differ from the phone's clock", () => {
  it.each([
    ['one sample is a day', (index: number) => (index === 10 ? 24 * MS_PER_HOUR : 0)],
    ['every sample is an hour', () => MS_PER_HOUR],
  ])('keeps tracking if %s ahead', async (_description, getOffsetMs) => {
    const app = await launchIntoQuickRun();
    offsetSampleTimes(app, getOffsetMs);

    await app.simulator.advanceToDistance(200);

    expect(getProgress(app)).toMatchObject({
      state: 'running',
      distanceM: expect.closeTo(200, -1),
    });
  });

  it('tracks all but the first 10 s if every sample is five minutes behind', async () => {
    const app = await launchIntoQuickRun();
    offsetSampleTimes(app, () => -5 * MS_PER_MINUTE);

    await app.simulator.advanceSeconds(130);

    expect(getProgress(app)).toMatchObject({ signal: 'good', distanceM: expect.closeTo(375, -1) });
  });

  it('discards a cached fix that is delivered repeatedly', async () => {
    const app = await launchIntoQuickRun();
    offsetSampleTimes(app, (index) => -5 * MS_PER_MINUTE - index * 1000);

    await app.simulator.advanceSeconds(60);

    expect(getProgress(app).distanceM).toBe(0);
  });
});
