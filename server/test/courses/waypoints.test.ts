import { describe, expect, it } from 'vitest';
import { isStation } from '../../src/modules/courses/stations.js';
import { createMarker, drawTrack, parseRoute, sampleTrack, toGpx } from '../support/route-files.js';

const outAndBack = drawTrack([
  [0, 0],
  [0, 5000],
  [8, 0],
]);

async function listStations(
  track: typeof sampleTrack,
  ...markers: ReturnType<typeof createMarker>[]
) {
  return (await parseRoute(toGpx([track], markers))).pois.filter(isStation);
}

describe('waypoint labels', () => {
  it.each([
    ['Water 3', ['water']],
    ['WATER_STOP', ['water']],
    ['Water2', ['water']],
    ['Aid Station', ['aid']],
    ['Water and Gatorade', ['aid']],
    ['Porta-Potties', ['toilet']],
    ['Hydration / restrooms', ['water', 'toilet']],
    ['Toilets, no water', ['toilet']],
    ['First Aid', []],
    ['Water Tower', []],
    ['Water Station', ['water']],
    ['Mile 2', []],
  ])('reads "%s" as %j', async (name, expected) => {
    const stations = await listStations(sampleTrack, createMarker(name, [5, 500]));
    expect(stations.map((station) => station.kind)).toEqual(expected);
  });
});

describe('station positions', () => {
  it('lists a station on both legs of an out-and-back', async () => {
    const stations = await listStations(outAndBack, createMarker('Water', [4, 2000]));
    expect(stations.map((station) => station.distM)).toEqual([2000, 8000]);
  });

  it('lists only the leg that the label names', async () => {
    const stations = await listStations(outAndBack, createMarker('Water, mile 5', [4, 2000]));
    expect(stations.map((station) => station.distM)).toEqual([8000]);
  });

  it('does not list a station again from the next street', async () => {
    const aroundBlock = drawTrack([
      [0, 0],
      [0, 5000],
      [80, 5000],
      [80, 0],
    ]);
    expect(await listStations(aroundBlock, createMarker('Water', [0, 2000]))).toHaveLength(1);
  });

  it('merges tables on both sides of the road', async () => {
    const tables = [createMarker('Water', [-8, 500]), createMarker('Water', [8, 540])];
    expect(await listStations(sampleTrack, ...tables)).toHaveLength(1);
  });

  it('ignores a station that is off the route', async () => {
    expect(await listStations(sampleTrack, createMarker('Water', [400, 500]))).toEqual([]);
  });
});
