import { cpSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { describe, expect, it } from 'vitest';
import { z } from 'zod';
import { buildCatalog } from '../../src/modules/catalog/build/build-catalog.js';
import { CATALOG_DIRECTORY, loadCatalog, readEntries } from '../../src/modules/catalog/entries.js';
import { parseCsv } from '../../src/modules/courses/csv.js';
import { detectCorrections } from '../../src/modules/course-accuracy/detection.js';
import {
  MIN_RUN_COUNT,
  observeRun,
  sumObservations,
} from '../../src/modules/course-accuracy/observations.js';
import { buildStandaloneCourse } from '../../src/modules/courses/merge-route.js';
import { addDistances } from '../../src/modules/courses/polyline.js';
import { readRouteFile } from '../../src/modules/courses/route-file.js';
import { sumValues } from '../../src/modules/courses/series.js';
import { createDirectory } from '../support/geodata.js';

const geodataDirectory = z.string('Set GEODATA_DIRECTORY').parse(process.env.GEODATA_DIRECTORY);
const BUILD_TIMEOUT_MS = 180_000;

function readTrace(fileName: string) {
  const [, ...rows] = parseCsv(
    readFileSync(path.join(geodataDirectory, 'traces', fileName), 'utf8'),
  );
  const positions = rows.map(([timestampMs, lat, lon]) => ({
    t: new Date(Number(timestampMs)).toISOString(),
    lat: Number(lat),
    lon: Number(lon),
  }));
  return addDistances(positions).map(({ distM }, index) => ({
    ...positions[index]!,
    distanceM: distM,
    accuracyM: null,
    moving: true,
  }));
}

/** The share of the route that is corrected when a whole group runs one recording's line. */
async function measureOffsetShare(raceId: string, year: number) {
  const route = await readRouteFile(path.join(geodataDirectory, 'routes', `${raceId}.gpx`));
  const observations = observeRun(readTrace(`${raceId}-${year}.csv`), route);
  const totals = sumObservations(Array(MIN_RUN_COUNT).fill(observations).flat());
  const corrections = detectCorrections(totals, buildStandaloneCourse(raceId, route));
  return sumValues(corrections.map((item) => item.endDistM - item.startDistM)) / route.distanceM;
}

describe('catalog:build', () => {
  it('reproduces the committed entries', { timeout: BUILD_TIMEOUT_MS }, async () => {
    const outputDirectory = createDirectory();
    cpSync(CATALOG_DIRECTORY, outputDirectory, { recursive: true });
    const report = await buildCatalog(geodataDirectory, outputDirectory, new Date('2027-01-10'));
    expect(report.failures).toEqual([]);
    expect(await readEntries(outputDirectory)).toEqual(await loadCatalog());
  });
});

describe('route offsets in real recordings', () => {
  it.each([
    ['boston-marathon', 2016],
    ['houston-marathon', 2026],
  ])('stay under one percent of %s, which its recording follows', async (raceId, year) => {
    expect(await measureOffsetShare(raceId, year)).toBeLessThan(0.01);
  });
});
