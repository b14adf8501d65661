import { buildRaceDetail } from '../../test/fixtures/api';
import { buildCourse } from '../../test/fixtures/courses';
import { launchApp, type TestApp } from '../../test/launchApp';
import { muteWarnings } from '../../test/muteWarnings';
import { enterCorral, finishRun, launchWithRace, setOnline, startRace } from '../../test/startRun';
import { profileRacesResource } from './profileRaces';
import { getRaceDetailResource } from './races';

const COURSE = buildCourse({
  distanceM: 3000,
  pois: [{ kind: 'water', distM: 2000 }],
  hills: [{ startDistM: 1000, endDistM: 1500, avgGradePct: 5 }],
});
const { race: RACE } = buildRaceDetail(COURSE);

const getVersions = (app: TestApp) => app.getAccount().courseCache.store.getState().versions;

async function publishNewVersion(app: TestApp) {
  app.server.data.races = [buildRaceDetail({ ...COURSE, version: 'v2' })];
  await app.getAccount().resourceCache.fetchData(profileRacesResource, 0);
  await app.platform.waitUntilIdle();
}

describe('course cache', () => {
  it('downloads the course and its tiles when a race is added', async () => {
    const app = await launchApp({ data: { races: [buildRaceDetail(COURSE)] } });

    await app.getAccount().syncQueue.enqueueWrite({
      kind: 'saveProfileRace',
      race: RACE,
      update: { raceId: RACE.id },
      addedAt: '2026-04-20T14:00:00.000Z',
    });
    await app.platform.waitUntilIdle();

    expect(getVersions(app)).toEqual({ [RACE.id]: 'v1' });
    expect(app.platform.device.getState().tilePackNames).toEqual([`${RACE.id}@v1`]);
  });

  it('reads back every layer of the course after an offline relaunch', async () => {
    const points = COURSE.points.map((point, index) =>
      index < 10 ? point : { ...point, surface: 'gravel', shadePct: index % 3, eleM: null },
    );
    const app = await launchWithRace({ ...COURSE, points });

    const relaunchedApp = await launchApp({ ...app.killApp(), conditions: { isOnline: false } });

    expect(await relaunchedApp.getAccount().courseCache.readCourse(RACE)).toEqual({
      ...COURSE,
      points,
    });
  });

  it('defers the tiles until the app is in the foreground', async () => {
    const app = await launchWithRace(COURSE, { conditions: { isForeground: false } });
    await app.platform.waitUntilIdle();
    expect(app.platform.device.getState().tilePackNames).toEqual([]);

    app.platform.device.setState({ isForeground: true });
    await app.platform.waitUntilIdle();

    expect(app.platform.device.getState().tilePackNames).toEqual([`${RACE.id}@v1`]);
  });

  it('replaces the course and its tiles with a new version', async () => {
    const app = await launchWithRace(COURSE);

    await publishNewVersion(app);

    expect(getVersions(app)).toEqual({ [RACE.id]: 'v2' });
    expect(app.platform.device.getState().tilePackNames).toEqual([`${RACE.id}@v2`]);
  });

  it('postpones a new version until the run has ended', async () => {
    const app = await launchWithRace(COURSE);
    await startRace(app);
    await app.simulator.advanceSeconds(30);

    await publishNewVersion(app);
    expect(getVersions(app)).toEqual({ [RACE.id]: 'v1' });
    await finishRun(app);
    await app.getAccount().syncAccount();
    expect(getVersions(app)).toEqual({ [RACE.id]: 'v2' });
  });

  it('restores a run with the course that it started with', async () => {
    const app = await launchWithRace(COURSE);
    await startRace(app);
    await publishNewVersion(app);
    await app.getAccount().resourceCache.fetchData(getRaceDetailResource(RACE.id), 0);

    const relaunchedApp = await launchApp(app.killApp());

    expect(relaunchedApp.simulator.getRun()?.course?.version).toBe('v1');
  });

  it('deletes the course and its tiles when the race is removed', async () => {
    const app = await launchWithRace(COURSE);

    await app.getAccount().syncQueue.enqueueWrite({ kind: 'removeProfileRace', raceId: RACE.id });
    await app.platform.waitUntilIdle();

    expect(JSON.stringify([...app.storedItems])).not.toContain(RACE.id);
    expect(app.platform.device.getState().tilePackNames).toEqual([]);
  });

  it('keeps the course when its tiles cannot be downloaded', async () => {
    muteWarnings();
    const app = await launchWithRace(COURSE, {
      preparePlatform: ({ map }) =>
        jest.spyOn(map, 'downloadTilePack').mockRejectedValue(new Error('Tile limit')),
    });

    expect(getVersions(app)).toEqual({ [RACE.id]: 'v1' });
  });

  it('coaches by distance when the course was never downloaded', async () => {
    const app = await launchApp({ data: { races: [buildRaceDetail(COURSE)] } });
    await setOnline(app, false);

    await enterCorral(app);

    expect(app.simulator.getRun()?.course).toMatchObject({ geometry: 'outline', distanceM: 3000 });
  });
});
