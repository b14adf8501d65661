import CheapRuler from 'cheap-ruler';
import { describe, expect, it } from 'vitest';
import { listDistances } from '../../src/modules/courses/series.js';
import { createProfile, parseRoute, toGpx } from '../support/route-files.js';

const AMBASSADOR_MIDSPAN: [number, number] = [-83.0741, 42.312];
const LEE_MIDSPAN: [number, number] = [-77.4504, 37.5308];

/** A 5 km line due north that passes `center` at 2,500 m, eastM to its side. */
function parseCrossing(
  center: [number, number],
  getElevation: (distM: number) => number,
  eastM = 0,
) {
  const ruler = new CheapRuler(center[1], 'meters');
  const track = listDistances(5000, 20).map((distM) => {
    const [lon, lat] = ruler.offset(center, eastM, distM - 2500);
    return { lat, lon, ele: getElevation(distM) };
  });
  return parseRoute(toGpx([track]));
}

describe('a known bridge', () => {
  const getTerrain = createProfile([0, 182], [5000, 183]);

  it('becomes a hill that ends at mid-span', async () => {
    expect((await parseCrossing(AMBASSADOR_MIDSPAN, getTerrain)).hills).toMatchObject([
      { endDistM: 2500, gainM: expect.closeTo(38, -0.5) },
    ]);
  });

  it('leaves a route along the shore flat', async () => {
    expect((await parseCrossing(AMBASSADOR_MIDSPAN, getTerrain, 300)).hills).toEqual([]);
  });

  it("keeps a watch's own measurement of the climb", async () => {
    const getAltitude = createProfile([1400, 150], [2500, 190], [3600, 150]);
    const route = await parseCrossing(AMBASSADOR_MIDSPAN, getAltitude);
    const shoreRoute = await parseCrossing(AMBASSADOR_MIDSPAN, getAltitude, 300);
    expect(route.elevation).toEqual(shoreRoute.elevation);
  });

  it('is level when it has no crest, so its far bank is no hill', async () => {
    const getValley = createProfile([1800, 40], [2300, 15], [2800, 15], [3200, 45]);
    expect((await parseCrossing(LEE_MIDSPAN, getValley)).hills).toEqual([]);
  });
});
