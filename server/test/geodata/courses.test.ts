import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { beforeAll, describe, expect, it } from 'vitest';
import { z } from 'zod';
import { loadCatalog } from '../../src/modules/catalog/entries.js';
import { syncCatalog } from '../../src/modules/catalog/sync.js';
import { readRouteFile } from '../../src/modules/courses/route-file.js';
import type { Route } from '../../src/modules/courses/route.js';
import type { Course } from '../../src/modules/courses/schemas.js';
import { hasWater } from '../../src/modules/courses/stations.js';
import { importGeodata } from '../../src/modules/races/geodata-import.js';
import { getSharedCourse } from '../../src/modules/races/public-races.js';
import { startTestServer } from '../support/server.js';

const geodataDirectory = z.string('Set GEODATA_DIRECTORY').parse(process.env.GEODATA_DIRECTORY);
const IMPORT_TIMEOUT_MS = 300_000;
const NEWTON = { fromM: 25_000, toM: 35_000 };
const server = await startTestServer();

function readRoute(raceId: string) {
  return readRouteFile(join(geodataDirectory, 'routes', `${raceId}.gpx`));
}

function readSample(...[file, options]: Parameters<typeof readRouteFile>) {
  return readRouteFile(join(geodataDirectory, 'import-samples', file), options);
}

function listHillsIn(route: Route, { fromM, toM }: typeof NEWTON) {
  return route.hills.filter((hill) => hill.startDistM >= fromM && hill.endDistM <= toM);
}

describe('published routes', () => {
  it("finds Boston's four Newton hills, of which the last is the hardest climb", async () => {
    const hills = listHillsIn(await readRoute('boston-marathon'), NEWTON);
    expect(hills.map((hill) => hill.isHardest)).toEqual([false, false, false, true]);
  });

  it("finds Boston's right onto Hereford and left onto Boylston", async () => {
    const lastTurns = (await readRoute('boston-marathon')).pois.filter((poi) => poi.distM > 40_000);
    expect(lastTurns.map((turn) => turn.direction)).toEqual(['right', 'left']);
  });

  it("finds Hurricane Point as Big Sur's hardest climb", async () => {
    const hills = listHillsIn(await readRoute('big-sur-marathon'), { fromM: 15_500, toM: 19_500 });
    expect(hills).toMatchObject([{ isHardest: true }]);
  });

  it('finds no hill in Chicago', async () => {
    expect((await readRoute('chicago-marathon')).hills).toEqual([]);
  });

  it('finds no hill where Twin Cities crosses the Mississippi', async () => {
    const route = await readRoute('twin-cities-marathon');
    expect(listHillsIn(route, { fromM: 25_000, toM: 32_000 })).toEqual([]);
  });

  it("finds the climb to Summit Avenue as Twin Cities' hardest", async () => {
    const route = await readRoute('twin-cities-marathon');
    expect(listHillsIn(route, { fromM: 32_000, toM: 38_000 })).toMatchObject([{ isHardest: true }]);
  });

  it("finds Honolulu's return over Diamond Head", async () => {
    const route = await readRoute('honolulu-marathon');
    expect(listHillsIn(route, { fromM: 37_000, toM: 41_000 })).toHaveLength(1);
  });

  it.each([
    ['detroit-free-press-marathon', { fromM: 3500, toM: 5100 }],
    ['miami-marathon', { fromM: 500, toM: 1200 }],
  ])('finds the bridge of %s as its hardest climb', async (raceId, range) => {
    expect(listHillsIn(await readRoute(raceId), range)).toMatchObject([{ isHardest: true }]);
  });

  it("finds no hill at the far bank of Richmond's Lee Bridge", async () => {
    const route = await readRoute('richmond-marathon');
    expect(listHillsIn(route, { fromM: 24_000, toM: 26_500 })).toEqual([]);
  });
});

describe('the imported catalog', () => {
  let failures: string[];
  const courses: Course[] = [];

  beforeAll(async () => {
    await syncCatalog(server.db, new Date());
    ({ failures } = await importGeodata(server.db, geodataDirectory, () => undefined));
    for (const { id } of await loadCatalog()) courses.push((await getSharedCourse(server.db, id))!);
  }, IMPORT_TIMEOUT_MS);

  function listRaceIds(predicate: (course: Course) => boolean) {
    return courses.filter(predicate).map(({ raceId }) => raceId);
  }

  it('has no failed file', () => {
    expect(failures).toEqual([]);
  });

  it('has a route for every race', () => {
    expect(listRaceIds(({ geometry }) => geometry !== 'route')).toEqual([]);
  });

  it('has no course over 60 kB compressed', () => {
    expect(listRaceIds((course) => gzipSync(JSON.stringify(course)).length > 60_000)).toEqual([]);
  });

  it('keeps every hill name', async () => {
    const expectedNames = (await loadCatalog()).flatMap(({ hillNames }) => hillNames?.items ?? []);
    const names = courses.flatMap(({ hills }) => hills.flatMap(({ name }) => name ?? []));
    expect(names.sort()).toEqual(expectedNames.map(({ name }) => name).sort());
  });
});

describe('import samples', () => {
  it.each([
    ['boston-marathon.geojson', 42_195, 27, true],
    ['boston-marathon-2016.fit', 42_195, 0, true],
    ['cherry-blossom-10-mile.kml', 16_093.4, 0, false],
    ['crescent-city-classic-10k-2018.tcx', 10_000, 0, true],
    ['des-moines-marathon.gpx', 42_195, 0, true],
    ['ely-marathon.kml', 42_195, 0, false],
    ['jackson-hole-half-marathon.gpx', 21_097.5, 7, true],
    ['santa-monica-classic-5k.gpx', 5000, 0, true],
  ])('reads %s as %d m with %d stations', async (file, distanceM, stationCount, hasElevation) => {
    const route = await readSample(file);
    expect({
      distanceM: route.distanceM,
      stationCount: route.pois.filter(hasWater).length,
      hasElevation: route.elevation.length > 0,
    }).toEqual({ distanceM, stationCount, hasElevation });
  });

  it("finds no hill outside Newton in a watch's GPS altitude of Boston", async () => {
    const route = await readSample('boston-marathon-2016.fit');
    expect(route.hills).not.toEqual([]);
    expect(listHillsIn(route, NEWTON)).toEqual(route.hills);
  });

  it('asks about elevation in feet', async () => {
    await expect(readSample('adirondack-marathon.geojson')).rejects.toThrow(/feet or meters/);
  });

  it("asks which of Charlotte's lines is the course", async () => {
    await expect(readSample('charlotte-marathon.kml')).rejects.toThrow(/Which line/);
  });

  it("joins Charlotte's halves, and lists more passes than its ten stations", async () => {
    const route = await readSample('charlotte-marathon.kml', { distanceM: 42_195 });
    expect(route.pois.filter(hasWater).length).toBeGreaterThan(10);
  });
});
