import type { HeartRateBackfill } from '../../api/types.gen';
import { launchApp, type TestApp } from '../../test/launchApp';
import { finishRun, getProgress, launchIntoQuickRun } from '../../test/startRun';

function delayQueries({ platform, services }: TestApp, delayMs: number) {
  const { getReadings } = platform.heartRate;
  platform.heartRate.getReadings = async (fromMs, toMs) => {
    await new Promise<void>((resolve) => services.scheduler.setDeadline(delayMs, resolve));
    return getReadings(fromMs, toMs);
  };
}

describe('heart rate', () => {
  it('shows a reading until it is 60 s old', async () => {
    const app = await launchIntoQuickRun({ simulatorState: { heartRateBpm: 150 } });
    await app.simulator.advanceSeconds(10);
    app.simulator.setControls({ heartRateBpm: null });

    await app.simulator.advanceSeconds(60);
    expect(getProgress(app).heartRateBpm).toBe(150);
    await app.simulator.advanceSeconds(1);
    expect(getProgress(app).heartRateBpm).toBeNull();
  });

  it('does not query the health store before permission is granted', async () => {
    const app = await launchApp({ conditions: { heartRatePermission: 'undetermined' } });
    const getReadings = jest.spyOn(app.platform.heartRate, 'getReadings');

    await app.getAccount().runController.prepareRun({ race: null });
    await app.simulator.advanceSeconds(10);
    await finishRun(app);

    expect(getReadings).not.toHaveBeenCalled();
  });

  it('summarizes readings that arrive just before the finish', async () => {
    const app = await launchIntoQuickRun();
    const timestampMs = app.platform.clock.getTimeMs() + 10_000;
    await app.simulator.advanceSeconds(120);
    app.platform.heartRate.addReadings([{ timestampMs, heartRateBpm: 162 }]);

    await finishRun(app);
    await app.getAccount().syncAccount();

    expect(app.server.data.runs[0]?.summary?.maxHr).toBe(162);
  });

  it('uploads readings that arrive an hour after the finish, once', async () => {
    const app = await launchIntoQuickRun();
    const timestampMs = app.platform.clock.getTimeMs() + 10_000;
    await app.simulator.advanceSeconds(30);
    await finishRun(app);
    const relaunchedApp = await launchApp(app.killApp(3600));

    relaunchedApp.platform.heartRate.addReadings([{ timestampMs, heartRateBpm: 162 }]);
    await relaunchedApp.getAccount().syncAccount();
    await relaunchedApp.getAccount().syncAccount();

    const body: HeartRateBackfill = {
      readings: [{ t: new Date(timestampMs).toISOString(), hr: 162 }],
    };
    expect(app.server.getRequests(/heart-rate$/)).toMatchObject([{ body }]);
  });

  it('uploads late readings from a query that takes 10 s', async () => {
    const app = await launchIntoQuickRun({ simulatorState: { heartRateBpm: 150 } });
    await app.simulator.advanceSeconds(30);
    await finishRun(app);
    delayQueries(app, 10_000);

    await app.simulator.advanceSeconds(41);

    expect(app.server.getRequests(/heart-rate$/)).toHaveLength(1);
  });

  it('finishes a run while the query for an earlier run is pending', async () => {
    const app = await launchIntoQuickRun();
    const { heartRateService, runController } = app.getAccount();
    await finishRun(app);
    await runController.prepareRun({ race: null });
    delayQueries(app, 10_000);
    void heartRateService.uploadLateReadings();

    void finishRun(app);
    await app.simulator.advanceSeconds(4);

    expect(getProgress(app).state).toBe('finished');
  });

  it('does not upload a late reading of 255 bpm', async () => {
    const app = await launchIntoQuickRun();
    const timestampMs = app.platform.clock.getTimeMs() + 10_000;
    await app.simulator.advanceSeconds(30);
    await finishRun(app);

    app.platform.heartRate.addReadings([{ timestampMs, heartRateBpm: 255 }]);
    await app.simulator.advanceSeconds(31);

    expect(app.server.getRequests(/heart-rate$/)).toEqual([]);
  });
});
