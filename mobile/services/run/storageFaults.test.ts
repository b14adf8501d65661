import { buildCourse } from '../../test/fixtures/courses';
import { launchApp, type LaunchOptions } from '../../test/launchApp';
import { muteWarnings } from '../../test/muteWarnings';
import {
  finishRun,
  getDistanceErrorM,
  getProgress,
  launchIntoQuickRun,
  raceToDistance,
  setOnline,
} from '../../test/startRun';

const COURSE = buildCourse({ distanceM: 5000, pois: [{ kind: 'water', distM: 1200 }] });

function truncateDocuments(options: LaunchOptions, keyPattern: RegExp) {
  const storedItems = options.storedItems!;
  const matchingItems = [...storedItems].filter(([key]) => keyPattern.test(key));
  expect(matchingItems).not.toEqual([]);
  matchingItems.forEach(([key, json]) => storedItems.set(key, json.slice(0, json.length / 2)));
  return options;
}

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
    const app = await raceToDistance(COURSE, 500);

    const relaunchedApp = await launchApp(truncateDocuments(app.killApp(), keyPattern));
    await relaunchedApp.simulator.advanceToDistance(850);

    expect(getDistanceErrorM(relaunchedApp)).toBeLessThan(10);
    expect(getProgress(relaunchedApp).startedAtMs).toBeCloseTo(getProgress(app).startedAtMs!, -3);
    expect(relaunchedApp.getSpokenTexts()).toContainEqual(expect.stringMatching(/water/i));
  });

  it('coaches, finishes and uploads a run while every write fails', async () => {
    const app = await raceToDistance(COURSE, 100);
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
    const app = await raceToDistance(COURSE, 750);
    app.platform.clock.suspendTimers();
    jest.spyOn(app.platform.storage, 'setItem').mockReturnValue(new Promise(() => undefined));
    const { emitSamples } = app.platform.location;
    app.platform.location.emitSamples = async (samples) => void emitSamples(samples);

    await app.simulator.advanceToDistance(850);

    expect(app.getSpokenTexts()).toContainEqual(expect.stringMatching(/water/i));
  });

  it('uploads a batch that was unreadable at its first attempt', async () => {
    const app = await launchIntoQuickRun();
    await setOnline(app, false);
    await app.simulator.advanceSeconds(30);
    await finishRun(app);
    const getItem = jest
      .spyOn(app.platform.storage, 'getItem')
      .mockRejectedValue(new Error('I/O error'));
    await setOnline(app, true);

    getItem.mockRestore();
    await app.getAccount().syncAccount();

    expect([...app.server.data.samples.values()][0]?.size).toBe(30);
  });

  it('keeps GPS on while storage is unreadable, and then restores the run', async () => {
    const app = await raceToDistance(COURSE, 200);
    let getItem!: jest.SpyInstance;
    const relaunchedApp = await launchApp({
      ...app.killApp(),
      preparePlatform({ device, storage }) {
        device.setState({ isTrackingLocation: true });
        getItem = jest.spyOn(storage, 'getItem').mockRejectedValue(new Error('Locked'));
      },
    });
    await relaunchedApp.platform.location.emitSamples([]);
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
