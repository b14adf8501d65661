import { buildCourse } from '../../test/fixtures/courses';
import { launchApp, type LaunchOptions, type TestApp } from '../../test/launchApp';
import { muteWarnings } from '../../test/muteWarnings';
import {
  enterCorral,
  finishRun,
  getProgress,
  launchIntoQuickRun,
  launchWithRace,
  setOnline,
  startRace,
} from '../../test/startRun';

const COURSE = buildCourse({ distanceM: 5000, pois: [{ kind: 'water', distM: 1200 }] });
const HOUR_SEC = 3600;

async function raceToDistance(distM: number) {
  const app = await launchWithRace(COURSE);
  await startRace(app);
  await app.simulator.advanceToDistance(distM);
  return app;
}

function truncateDocuments(options: LaunchOptions, keyPattern: RegExp) {
  const storedItems = options.storedItems!;
  const matchingItems = [...storedItems].filter(([key]) => keyPattern.test(key));
  expect(matchingItems).not.toEqual([]);
  matchingItems.forEach(([key, json]) => storedItems.set(key, json.slice(0, json.length / 2)));
  return options;
}

function getDistanceErrorM(app: TestApp) {
  return Math.abs(getProgress(app).distanceM - app.simulator.store.getState().motion.runner.distM);
}

describe('re-entry', () => {
  it('resumes with the prior distance and restarts GPS', async () => {
    const app = await raceToDistance(500);

    const relaunchedApp = await launchApp(app.killApp());

    expect(getDistanceErrorM(relaunchedApp)).toBeLessThan(10);
    expect(relaunchedApp.platform.device.getState().isTrackingLocation).toBe(true);
  });

  it('returns to the corral', async () => {
    const app = await launchWithRace(COURSE);
    await enterCorral(app, 1500);

    const relaunchedApp = await launchApp(app.killApp(60));

    expect(getProgress(relaunchedApp)).toMatchObject({ state: 'corral', goalTimeSec: 1500 });
  });

  it('credits a gap of 10 minutes and skips the station that was passed in it', async () => {
    const app = await raceToDistance(500);

    const relaunchedApp = await launchApp(app.killApp(600));
    await relaunchedApp.simulator.advanceSeconds(30);

    expect(getDistanceErrorM(relaunchedApp)).toBeLessThan(10);
    expect(relaunchedApp.getSpokenTexts().join(' ')).not.toMatch(/water/i);
  });

  it('stays paused', async () => {
    const app = await raceToDistance(200);
    await app.getAccount().runController.dispatchEvent({ type: 'pause' });

    const relaunchedApp = await launchApp(app.killApp(600));

    expect(getProgress(relaunchedApp)).toMatchObject({ state: 'paused', pauseCause: 'manual' });
  });

  it('speaks a message that was queued before the kill', async () => {
    const app = await launchIntoQuickRun();
    const message = {
      id: 'message-1',
      senderId: 'sender-1',
      senderName: 'Supporter',
      text: 'Flying!',
    };
    await app.getAccount().runController.dispatchEvent({ type: 'message', message });

    const relaunchedApp = await launchApp(app.killApp(5));
    await relaunchedApp.simulator.advanceSeconds(45);

    expect(relaunchedApp.getSpokenTexts()).toContainEqual(expect.stringContaining('Flying!'));
  });

  it.each(['tick', 'pause'] as const)('abandons and uploads a run 6 h after a %s', async (type) => {
    const app = await raceToDistance(500);
    await app.getAccount().runController.dispatchEvent({ type });

    const relaunchedApp = await launchApp(app.killApp(6 * HOUR_SEC + 60));
    await relaunchedApp.getAccount().syncAccount();

    expect(app.server.data.runs).toMatchObject([
      { state: 'abandoned', distanceM: expect.closeTo(500, -1.5) },
    ]);
    expect(relaunchedApp.getSpokenTexts()).toEqual([]);
  });

  it('stops location updates that outlive their run', async () => {
    const app = await launchApp();
    await app.platform.location.startUpdates();

    await app.simulator.advanceSeconds(1);

    expect(app.platform.device.getState().isTrackingLocation).toBe(false);
  });
});

describe('storage faults', () => {
  beforeEach(muteWarnings);

  it.each([
    ['one checkpoint', /checkpoint\/0$/],
    ['the other checkpoint', /checkpoint\/1$/],
    ['both checkpoints', /checkpoint\//],
    ['the header', /openRuns\//],
    ['the course', /\/course$/],
    ['the last sample chunk', /samples\/2$/],
  ])('continues the run after corruption of %s', async (_description, keyPattern) => {
    const app = await raceToDistance(500);

    const relaunchedApp = await launchApp(truncateDocuments(app.killApp(), keyPattern));
    await relaunchedApp.simulator.advanceToDistance(850);

    expect(getDistanceErrorM(relaunchedApp)).toBeLessThan(10);
    expect(getProgress(relaunchedApp).startedAtMs).toBeCloseTo(getProgress(app).startedAtMs!, -3);
    expect(relaunchedApp.getSpokenTexts()).toContainEqual(expect.stringMatching(/water/i));
  });

  it('coaches, finishes and uploads a run while every write fails', async () => {
    const app = await raceToDistance(100);
    jest.spyOn(app.platform.storage, 'setItem').mockRejectedValue(new Error('Disk full'));

    await app.simulator.advanceToDistance(1050);
    await finishRun(app);
    await app.getAccount().syncAccount();

    const { runs, samples } = app.server.data;
    expect(app.getSpokenTexts()).toContainEqual(expect.stringMatching(/water/i));
    expect(runs[0]?.summary?.splits.km[0]?.durationSec).toBe(320);
    expect(samples.get(runs[0]!.id)?.size).toBeGreaterThan(325);
  });

  it('stores the samples of an outage once writes succeed again', async () => {
    const app = await launchApp();
    await setOnline(app, false);
    const setItem = jest
      .spyOn(app.platform.storage, 'setItem')
      .mockRejectedValue(new Error('Disk full'));
    await app.getAccount().runController.prepareRun({ race: null });
    await app.simulator.advanceSeconds(150);
    setItem.mockRestore();
    await app.simulator.advanceSeconds(5);

    const relaunchedApp = await launchApp(app.killApp());
    await finishRun(relaunchedApp);
    await setOnline(relaunchedApp, true);

    expect([...app.server.data.samples.values()][0]?.size).toBeGreaterThanOrEqual(150);
  });

  it('keeps speaking while a write never completes and timers are suspended', async () => {
    const app = await raceToDistance(750);
    app.platform.clock.suspendTimers();
    jest.spyOn(app.platform.storage, 'setItem').mockReturnValue(new Promise(() => undefined));
    const { emitSamples } = app.platform.location;
    app.platform.location.emitSamples = async (samples) => void emitSamples(samples);

    await app.simulator.advanceToDistance(850);

    expect(app.getSpokenTexts()).toContainEqual(expect.stringMatching(/water/i));
  });

  it('restores the run on the next location when storage was unreadable at launch', async () => {
    const app = await raceToDistance(200);
    let getItem!: jest.SpyInstance;
    const relaunchedApp = await launchApp({
      ...app.killApp(),
      preparePlatform({ device, storage }) {
        device.setState({ isTrackingLocation: true });
        getItem = jest.spyOn(storage, 'getItem').mockRejectedValue(new Error('Locked'));
      },
    });
    expect(relaunchedApp.simulator.getRun()).toBeNull();

    getItem.mockRestore();
    await relaunchedApp.platform.location.emitSamples([]);

    expect(getProgress(relaunchedApp).state).toBe('running');
  });
});

describe('a run that is finished offline with full storage', () => {
  async function finishWithFullStorage() {
    muteWarnings();
    const app = await launchIntoQuickRun();
    await setOnline(app, false);
    await app.simulator.advanceSeconds(10);
    const setItem = jest
      .spyOn(app.platform.storage, 'setItem')
      .mockRejectedValue(new Error('Disk full'));
    await app.simulator.advanceSeconds(140);
    await finishRun(app);
    await app.platform.waitUntilIdle();
    return { app, freeStorage: () => setItem.mockRestore() };
  }

  it('tells the runner', async () => {
    const { app } = await finishWithFullStorage();

    expect(app.getAccount().syncQueue.store.getState().notices).toEqual([
      expect.stringContaining('out of storage'),
    ]);
  });

  it('is not resumed from its last stored checkpoint by a late location', async () => {
    const { app } = await finishWithFullStorage();
    await app.simulator.advanceSeconds(31);

    await app.getAccount().runController.handleSamples([]);
    await app.platform.waitUntilIdle();

    expect(getProgress(app).state).toBe('finished');
  });

  it('survives a kill once storage is available again', async () => {
    const { app, freeStorage } = await finishWithFullStorage();
    freeStorage();
    await app.getAccount().syncAccount();

    await setOnline(await launchApp(app.killApp()), true);

    const { runs, samples } = app.server.data;
    expect(runs).toMatchObject([{ state: 'finished', elapsedTimeSec: 150 }]);
    expect(samples.get(runs[0]!.id)?.size).toBe(150);
  });
});
