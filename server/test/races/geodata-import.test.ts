import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { describe, expect, it } from 'vitest';
import { importGeodata } from '../../src/modules/races/geodata-import.js';
import {
  correctSharedRoute,
  getSharedCourse,
  getSharedRoute,
  savePublicRaces,
} from '../../src/modules/races/public-races.js';
import { createDirectory } from '../support/geodata.js';
import { defineSampleRace } from '../support/races.js';
import { createMarker, sampleTrack, toGpx, toKml } from '../support/route-files.js';
import { startTestServer } from '../support/server.js';

const { db } = await startTestServer();

/** Creates two races, and a directory with the route file of the first. */
async function setUpDirectory() {
  const raceId = randomUUID();
  const directory = createDirectory({ [`routes/${raceId}.gpx`]: toGpx([sampleTrack]) });
  const writeRoute = (id: string, content: string, extension = 'gpx') =>
    writeFile(join(directory, 'routes', `${id}.${extension}`), content);
  await savePublicRaces(db, 'catalog', [
    defineSampleRace({ raceId }),
    defineSampleRace({ raceId: 'other' }),
  ]);
  const lines: string[] = [];
  const runImport = () => importGeodata(db, directory, (line) => lines.push(line));
  return { raceId, writeRoute, runImport, lines };
}

describe('importGeodata', () => {
  it('reports a bad file and imports the others', async () => {
    const { raceId, writeRoute, runImport } = await setUpDirectory();
    await writeRoute('other', '');
    expect((await runImport()).failures).toEqual(['other.gpx: This file is empty.']);
    expect((await getSharedCourse(db, raceId))?.geometry).toBe('route');
  });

  it('reports a second file for one race', async () => {
    const { raceId, writeRoute, runImport } = await setUpDirectory();
    await writeRoute(raceId, toKml(sampleTrack), 'kml');
    expect((await runImport()).failures).toEqual([
      `${raceId}.kml: ${raceId}.gpx also has the race id ${raceId}`,
    ]);
  });

  it('counts every file and names those without a catalog entry', async () => {
    const { writeRoute, runImport, lines } = await setUpDirectory();
    await writeRoute('unlisted-5k', toGpx([sampleTrack]));
    await runImport();
    expect(lines).toEqual([
      'Routes: 2 files, 1 imported, 0 unchanged, 1 skipped, 0 failed',
      'Skipped, because catalog/races/ has no entry: unlisted-5k',
    ]);
  });

  it('gives a course a new version when its file changes', async () => {
    const { raceId, writeRoute, runImport } = await setUpDirectory();
    await runImport();
    const before = await getSharedCourse(db, raceId);
    await writeRoute(raceId, toGpx([sampleTrack], [createMarker('Water', [0, 900])]));
    await runImport();
    expect((await getSharedCourse(db, raceId))?.version).not.toBe(before?.version);
  });

  it('keeps a corrected route through a catalog change and an unchanged import', async () => {
    const { raceId, runImport } = await setUpDirectory();
    await runImport();
    const corrected = { ...(await getSharedRoute(db, raceId))!, pois: [] };
    await correctSharedRoute(db, raceId, corrected);
    await savePublicRaces(db, 'catalog', [
      defineSampleRace({ raceId, notes: { surface: 'Paved' } }),
    ]);
    await runImport();
    expect(await getSharedRoute(db, raceId)).toEqual(corrected);
  });

  it('refuses a directory without routes or places', async () => {
    await expect(importGeodata(db, join(tmpdir(), randomUUID()), () => undefined)).rejects.toThrow(
      /neither a routes\/ nor a poi\/ directory/,
    );
  });
});
