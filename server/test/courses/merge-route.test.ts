import { describe, expect, it } from 'vitest';
import { assignPoiIds } from '../../src/modules/courses/compose.js';
import { mergeRoute } from '../../src/modules/courses/merge-route.js';
import { getDistanceM } from '../../src/modules/courses/polyline.js';
import { createStation, hasWater } from '../../src/modules/courses/stations.js';
import { buildSampleOutline, SAMPLE_RACE_ID } from '../support/races.js';
import { drawTrack, getPosition, parseRoute, sampleTrack, toGpx } from '../support/route-files.js';

const route = await parseRoute(toGpx([sampleTrack]));
const changedRoute = await parseRoute(
  toGpx([
    drawTrack([
      [0, 0],
      [-5000, 0],
    ]),
  ]),
);
const outline = buildSampleOutline();

function mergeStations(catalogDistances: number[], fileDistances: number[]) {
  const createStations = (distances: number[]) =>
    distances.map((distM) => createStation(route.points, 'water', distM));
  const base = buildSampleOutline({
    pois: assignPoiIds(SAMPLE_RACE_ID, createStations(catalogDistances)),
  });
  return mergeRoute(base, { ...route, pois: createStations(fileDistances) }).pois.map(
    (poi) => poi.distM,
  );
}

describe('mergeRoute', () => {
  it("adds the turns to the catalog's stations and landmarks", () => {
    expect(mergeRoute(outline, route).pois.map((poi) => poi.title)).toEqual([
      'Water and ice',
      'Right turn',
      'Old Mill',
    ]);
  });

  it('moves a catalog station onto the line', () => {
    const station = mergeRoute(outline, route).pois.find(hasWater)!;
    expect(getDistanceM(station, getPosition([0, 2500]))).toBeLessThan(5);
  });

  it("gives the route's hill the name of the catalog hill that it overlaps", () => {
    expect(mergeRoute(outline, route).hills).toMatchObject([
      { name: 'Mill Hill', startDistM: 1000 },
    ]);
  });

  it("keeps a named hill that the route's elevation lacks", () => {
    expect(mergeRoute(outline, { ...route, hills: [] }).hills).toEqual(outline.hills);
  });

  it('drops a named hill that a changed route does not pass', () => {
    const flatRoute = { ...changedRoute, elevation: [{ distM: 0, eleM: 100 }] };
    expect(mergeRoute(outline, flatRoute).hills).toEqual([]);
  });

  it("keeps the catalog's elevation when the route has none", () => {
    expect(mergeRoute(outline, { ...route, elevation: [], hills: [] }).elevation).toEqual(
      outline.elevation,
    );
  });

  it('keeps a neighborhood whose outline position is far from the route', () => {
    const pois = assignPoiIds(SAMPLE_RACE_ID, [
      { kind: 'neighborhood', distM: 2900, title: 'Millside', ...getPosition([1160, 1740]) },
    ]);
    expect(mergeRoute(buildSampleOutline({ pois }), route).pois[0]).toMatchObject({
      title: 'Millside',
      distM: 2900,
    });
  });

  it('drops a landmark that a changed route does not pass', () => {
    expect(mergeRoute(outline, changedRoute).pois.map((poi) => poi.kind)).toEqual(['water']);
  });

  it("replaces the catalog's stations with a full list from the file", () => {
    expect(mergeStations([1000, 2000, 3000], [1500, 3500])).toEqual([1500, 3500]);
  });

  it("adds a single station from the file to the catalog's list", () => {
    expect(mergeStations([1000, 2000, 3000], [4000])).toEqual([1000, 2000, 3000, 4000]);
  });
});
