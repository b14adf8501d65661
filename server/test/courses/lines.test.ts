import { describe, expect, it } from 'vitest';
import { importRoute } from '../../src/modules/courses/import-route.js';
import { getDistanceM } from '../../src/modules/courses/polyline.js';
import { drawTrack, getPosition, parseRoute, sampleTrack, toGpx } from '../support/route-files.js';

function drawNorthward(fromM: number, toM: number, eastM = 0) {
  return drawTrack(
    [
      [eastM, fromM],
      [eastM, toM],
    ],
    undefined,
    100,
  );
}

describe('scaling', () => {
  it('ends the points at the certified distance', async () => {
    const route = await parseRoute(toGpx([drawNorthward(0, 7200)]), { distanceM: 7000 });
    expect(route.points.at(-1)?.distM).toBe(7000);
  });

  it('resamples a line of two points every 25 m', async () => {
    const route = await parseRoute(toGpx([[getPosition([0, 0]), getPosition([0, 5000])]]));
    expect(route.points).toHaveLength(201);
  });

  it.each([
    [10_290, 10_000],
    [20_700, 21_097.5],
    [6500, 6500],
  ])('gives a %d m line without a certified distance %d m', async (lengthM, expectedM) => {
    const route = await parseRoute(toGpx([drawNorthward(0, lengthM)]));
    expect(route.distanceM).toBe(expectedM);
  });

  it('refuses the route of another distance', async () => {
    await expect(parseRoute(toGpx([sampleTrack]), { distanceM: 10_000 })).rejects.toThrow(
      'This route measures 3.1 mi (5.0 km), but the race is 6.2 mi (10.0 km).',
    );
  });

  it('refuses a line that is too short for a race', async () => {
    await expect(parseRoute(toGpx([drawNorthward(0, 300)]))).rejects.toThrow(/A race must be/);
  });

  it.each([
    ['a point at 0, 0', { lat: 0, lon: 0 }],
    ['a GPS outlier', getPosition([900, 500])],
  ])('ignores %s', async (_name, position) => {
    const route = await parseRoute(toGpx([sampleTrack.toSpliced(25, 0, position)]));
    expect(route).toEqual(await parseRoute(toGpx([sampleTrack])));
  });
});

describe('a file with several lines', () => {
  const twoRaces = toGpx([drawNorthward(0, 5000), drawNorthward(0, 10_000, 500)]);

  it('asks which line, longest first', async () => {
    expect(await importRoute(Buffer.from(twoRaces))).toEqual({
      question: {
        kind: 'line',
        lines: [
          { id: '2', name: 'Track 2', lengthM: 10_000 },
          { id: '1', name: 'Track 1', lengthM: 5000 },
        ],
      },
    });
  });

  it('uses the line that lineId names', async () => {
    expect((await parseRoute(twoRaces, { lineId: '1' })).distanceM).toBe(5000);
  });

  it('uses the only line of the certified distance', async () => {
    const route = await parseRoute(twoRaces, { distanceM: 10_000 });
    expect(getDistanceM(route.points[0]!, getPosition([500, 0]))).toBeLessThan(2);
  });

  it('joins lines in the order that they connect', async () => {
    const parts = [drawNorthward(7000, 10_000), drawNorthward(0, 3000), drawNorthward(3000, 7000)];
    const route = await parseRoute(toGpx(parts), { distanceM: 10_000 });
    expect(route).toEqual(await parseRoute(toGpx([drawNorthward(0, 10_000)])));
  });

  it('cuts the first line where the second branches off', async () => {
    const branch = drawTrack([
      [0, 5000],
      [5000, 5000],
    ]);
    const route = await parseRoute(toGpx([drawNorthward(0, 5400), branch]), { distanceM: 10_000 });
    expect(route.pois.map((poi) => poi.direction)).toEqual(['right']);
  });

  it('does not ask about two copies of one line', async () => {
    expect((await parseRoute(toGpx([sampleTrack, sampleTrack]))).distanceM).toBe(5000);
  });
});
