import { beforeEach, describe, expect, it } from 'vitest';
import { landmarks, nearbyImports, neighborhoods } from '../../src/db/schema/nearby.js';
import { importNearbyPlaces } from '../../src/modules/nearby/import.js';
import type { Nearby } from '../../src/modules/nearby/schemas.js';
import { createDirectory, toLandmarkCsv, toNeighborhoodGeoJson } from '../support/geodata.js';
import { getPosition } from '../support/route-files.js';
import { startTestServer } from '../support/server.js';

const server = await startTestServer();
const user = await server.signUp();

const LANDMARKS = 'poi/landmarks.csv';
const NEIGHBORHOODS = 'poi/neighborhoods.geojson';
const BRIDGE_CSV = toLandmarkCsv([['Mill Bridge', [0, 500]]]);

beforeEach(async () => {
  for (const table of [landmarks, neighborhoods, nearbyImports]) await server.db.delete(table);
});

async function importFiles(files: Record<string, string>) {
  const lines: string[] = [];
  const { failures } = await importNearbyPlaces(server.db, createDirectory(files), (line) =>
    lines.push(line),
  );
  return { lines, failures };
}

async function fetchNearby(position = getPosition([0, 0])): Promise<Nearby> {
  return (await user.api.get('/nearby').query(position).expect(200)).body;
}

async function fetchLandmarkTitles() {
  return (await fetchNearby()).landmarks.map(({ title }) => title);
}

describe('GET /nearby', () => {
  it('ranks a distant notable landmark above a close private house', async () => {
    await importFiles({
      [LANDMARKS]: toLandmarkCsv([
        ['Amos Hale House', [0, 50]],
        ['Mill Bridge', [0, 1900]],
      ]),
    });
    expect((await fetchNearby()).landmarks).toMatchObject([
      { title: 'Mill Bridge', distanceM: 1900, isNotable: true },
      { title: 'Amos Hale House', distanceM: 50, isNotable: false },
    ]);
  });

  it('leaves out landmarks beyond radiusM', async () => {
    await importFiles({ [LANDMARKS]: toLandmarkCsv([['Mill Bridge', [1500, 1500]]]) });
    expect(await fetchLandmarkTitles()).toEqual([]);
  });

  it('lists a district once, without its boundary changes', async () => {
    await importFiles({
      [LANDMARKS]: toLandmarkCsv([
        ['Elm Historic District', [0, 300]],
        ['Elm Historic District (Boundary Increase)', [0, 600]],
      ]),
    });
    expect(await fetchLandmarkTitles()).toEqual(['Elm Historic District']);
  });

  it('returns at most 40 landmarks', async () => {
    await importFiles({
      [LANDMARKS]: toLandmarkCsv(
        Array.from({ length: 60 }, (_, index) => [`Site ${index}`, [0, index * 60 - 1800]]),
      ),
    });
    expect(await fetchLandmarkTitles()).toHaveLength(40);
  });

  it('lists the smallest containing neighborhood first, then those around', async () => {
    await importFiles({
      [NEIGHBORHOODS]: toNeighborhoodGeoJson([
        ['Next Door', [1000, 0], [2000, 1000]],
        ['Whole Town', [-3000, -3000], [3000, 3000]],
        ['Old Quarter', [-100, -100], [900, 900]],
        ['Far Away', [5000, 0], [6000, 1000]],
      ]),
    });
    expect((await fetchNearby()).neighborhoods).toMatchObject([
      { title: 'Old Quarter', isCurrent: true },
      { title: 'Whole Town', isCurrent: false },
      { title: 'Next Door', isCurrent: false },
    ]);
  });

  it("answers with the catalog's landmarks when nothing is imported", async () => {
    const nearby = await fetchNearby({ lat: 42.3465, lon: -71.0975 });
    expect(nearby.landmarks[0]).toMatchObject({
      title: 'Fenway Park',
      fact: 'The Red Sox have played here since 1912.',
    });
  });

  it('answers with the nearest town when nothing is imported', async () => {
    const nearby = await fetchNearby({ lat: 42.2297, lon: -71.5182 });
    expect(nearby.neighborhoods[0]).toMatchObject({
      title: 'Hopkinton',
      isCurrent: true,
      boundary: [],
    });
  });

  it.each([
    { lat: 30, lon: -40 },
    { lat: 90, lon: 180 },
  ])('answers with empty lists at $lat, $lon', async (position) => {
    expect(await fetchNearby(position)).toMatchObject({ landmarks: [], neighborhoods: [] });
  });

  it.each(['lon=1', 'lat=&lon=1', 'lat=91&lon=1', 'lat=north&lon=1', 'lat=1&lat=2&lon=1'])(
    'refuses the query %s',
    async (query) => {
      const { body } = await user.api.get(`/nearby?${query}`).expect(400);
      expect(body.error.message).toMatch(/^lat: /);
    },
  );
});

describe('importNearbyPlaces', () => {
  it('skips an unchanged file', async () => {
    await importFiles({ [LANDMARKS]: BRIDGE_CSV });
    expect((await importFiles({ [LANDMARKS]: BRIDGE_CSV })).lines).toEqual([
      `${LANDMARKS}: unchanged`,
    ]);
  });

  it('replaces the rows of a changed file', async () => {
    await importFiles({ [LANDMARKS]: BRIDGE_CSV });
    await importFiles({ [LANDMARKS]: toLandmarkCsv([['Town Hall', [0, 200]]]) });
    expect(await fetchLandmarkTitles()).toEqual(['Town Hall']);
  });

  it('imports once when two processes start together', async () => {
    const results = await Promise.all([
      importFiles({ [LANDMARKS]: BRIDGE_CSV }),
      importFiles({ [LANDMARKS]: BRIDGE_CSV }),
    ]);
    expect(results.flatMap(({ lines }) => lines).sort()).toEqual([
      `${LANDMARKS}: 1 imported`,
      `${LANDMARKS}: unchanged`,
    ]);
  });

  it('refuses a name with markup', async () => {
    const csv = toLandmarkCsv([['<b>Mill Bridge</b>', [0, 500]]]);
    expect((await importFiles({ [LANDMARKS]: csv })).failures).toEqual([
      `${LANDMARKS}: data row 1: name: must not contain markup or control characters`,
    ]);
  });

  it('reports a bad file and continues with the next', async () => {
    const result = await importFiles({
      [LANDMARKS]: `${BRIDGE_CSV}\n1,Town Hall,1980-01-01,,,-89`,
      [NEIGHBORHOODS]: toNeighborhoodGeoJson([['Old Quarter', [0, 0], [900, 900]]]),
    });
    expect(result).toEqual({
      failures: [expect.stringContaining(`${LANDMARKS}: data row 2: latitude: `)],
      lines: [`${NEIGHBORHOODS}: 1 imported`],
    });
  });

  it('keeps the earlier rows when a file is bad', async () => {
    await importFiles({ [LANDMARKS]: BRIDGE_CSV });
    await importFiles({ [LANDMARKS]: '<html>Not found</html>' });
    expect(await fetchLandmarkTitles()).toEqual(['Mill Bridge']);
  });
});
