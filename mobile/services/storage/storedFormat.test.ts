import { SIMULATION_START_MS } from '../../dev/simulation/simulateRun';
import storageVersion1 from '../../test/fixtures/storageVersion1.json';
import { launchApp } from '../../test/launchApp';
import { setOnline } from '../../test/startRun';
import { profileRacesResource } from '../resources/profileRaces';

/**
 * The fixture is an offline phone with a paused race, an unsent Quick Run and an unsent setting.
 * Installed apps hold data in this format, so a failure calls for a migration, not a new fixture.
 */
function launchOnStoredData() {
  return launchApp({
    signsIn: false,
    conditions: { isOnline: false },
    startMs: SIMULATION_START_MS + 60_000,
    storedItems: new Map(Object.entries(storageVersion1)),
  });
}

describe('storage format 1', () => {
  it('resumes the active run', async () => {
    const { simulator } = await launchOnStoredData();

    expect(simulator.getRun()).toMatchObject({
      course: { distanceM: 300 },
      progress: { state: 'paused', goalTimeSec: 100, distanceM: expect.closeTo(50, -1) },
    });
  });

  it('opens the downloaded course', async () => {
    const { courseCache, resourceCache } = (await launchOnStoredData()).getAccount();

    const profileRaces = await resourceCache.readData(profileRacesResource);

    expect(await courseCache.readCourse(profileRaces![0]!.race)).toMatchObject({
      geometry: 'route',
      pois: [{ kind: 'water', distM: 200 }],
    });
  });

  it('sends the queued writes', async () => {
    const app = await launchOnStoredData();

    await setOnline(app, true);

    const { runs, samples, user } = app.server.data;
    const quickRun = runs.find(({ mode }) => mode === 'quick')!;
    expect(quickRun.state).toBe('finished');
    expect(samples.get(quickRun.id)?.size).toBeGreaterThanOrEqual(10);
    expect(user.units).toBe('mi');
  });
});
