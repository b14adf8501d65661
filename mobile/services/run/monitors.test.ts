import type { HeartRateBackfill } from '../../api/types.gen';
import { buildCourse } from '../../test/fixtures/courses';
import { launchApp } from '../../test/launchApp';
import {
  finishRun,
  getProgress,
  launchIntoQuickRun,
  launchWithRace,
  startRace,
} from '../../test/startRun';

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

describe('audio', () => {
  it('warns once about missing headphones, also across a relaunch, and keeps speaking', async () => {
    const app = await launchIntoQuickRun({ conditions: { hasHeadphones: false } });
    await app.simulator.advanceSeconds(60);
    const relaunchedApp = await launchApp(app.killApp());
    await relaunchedApp.simulator.advanceToDistance(1100);

    const spokenTexts = [...app.getSpokenTexts(), ...relaunchedApp.getSpokenTexts()];
    expect(spokenTexts.filter((text) => /headphones/i.test(text))).toHaveLength(1);
    expect(relaunchedApp.getSpokenTexts()).not.toEqual([]);
  });

  it('restores music that the system left ducked', async () => {
    const app = await launchIntoQuickRun();
    await app.simulator.advanceSeconds(15);

    app.platform.device.setState({ isMusicDucked: true });
    await app.simulator.advanceSeconds(5);

    expect(app.platform.device.getState().isMusicDucked).toBe(false);
  });
});

describe('nearby places', () => {
  it('announces a landmark beside the path of a Quick Run', async () => {
    const landmark = {
      id: 'landmark-1',
      title: 'Test Tower',
      fact: 'It is tall.',
      lat: 42.3526,
      lon: -71.0749,
      distanceM: 300,
      isNotable: true,
    };
    const nearby = { radiusM: 2000, landmarks: [landmark], neighborhoods: [] };
    const app = await launchIntoQuickRun({ data: { nearby } });

    await app.simulator.advanceToDistance(500);

    expect(app.getSpokenTexts()).toContainEqual(expect.stringContaining('Test Tower'));
  });

  it('fetches again after half the radius', async () => {
    const app = await launchIntoQuickRun();

    await app.simulator.advanceToDistance(900);
    expect(app.server.getRequests('GET /nearby')).toHaveLength(1);
    await app.simulator.advanceToDistance(1300);
    expect(app.server.getRequests('GET /nearby')).toHaveLength(2);
  });

  it('keeps coaching and retries once a minute when the fetch fails', async () => {
    const app = await launchIntoQuickRun();
    app.server.injectFault('GET /nearby', { status: 500 });

    await app.simulator.advanceSeconds(360);

    expect(app.server.getRequests('GET /nearby')).toHaveLength(6);
    expect(app.getSpokenTexts()).toContainEqual(expect.stringMatching(/kilometer/i));
  });

  it('fetches nothing in a race', async () => {
    const app = await launchWithRace(buildCourse());
    await startRace(app);

    await app.simulator.advanceSeconds(60);

    expect(app.server.getRequests('GET /nearby')).toEqual([]);
  });
});
