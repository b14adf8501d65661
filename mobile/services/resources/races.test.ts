import { roundTo } from '../../lib/math';
import { buildRaceDetail } from '../../test/fixtures/api';
import { launchApp } from '../../test/launchApp';
import { raceCatalogResource } from './races';

/** The maximum of 40 points, about a kilometer apart as in a marathon. */
const THUMBNAIL = Array.from({ length: 40 }, (_, index) => ({
  lat: roundTo(47.61234 - index * 0.00713, 5),
  lon: roundTo(-122.33217 - index * 0.01031, 5),
}));

it('reads a catalog of 1,500 races after an offline relaunch', async () => {
  const detail = buildRaceDetail();
  const races = Array.from({ length: 1500 }, (_, index) => ({
    ...detail.race,
    id: `test-city-international-marathon-${index}`,
    name: `Test City International Marathon ${index}`,
    thumbnail: THUMBNAIL,
  }));
  const app = await launchApp();
  await app.getAccount().resourceCache.storeData(raceCatalogResource, races);

  const relaunchedApp = await launchApp({ ...app.killApp(), conditions: { isOnline: false } });

  const storedRaces = await relaunchedApp.getAccount().resourceCache.readData(raceCatalogResource);
  expect(storedRaces).toHaveLength(races.length);
  expect(storedRaces!.at(-1)).toEqual(races.at(-1));
});
