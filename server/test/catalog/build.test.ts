import path from 'node:path';
import { describe, expect, it } from 'vitest';
import { buildCatalog } from '../../src/modules/catalog/build/build-catalog.js';
import { readEntries } from '../../src/modules/catalog/entries.js';
import type { CatalogEntry } from '../../src/modules/catalog/schemas.js';
import { createDirectory, toLandmarkCsv, toNeighborhoodGeoJson } from '../support/geodata.js';
import { getPosition, sampleTrack, toGpx } from '../support/route-files.js';
import { buildEntry, ORIGIN } from './support.js';

const LISTING = {
  file: 'route.gpx',
  raceSlug: 'prairie-5k',
  raceName: 'Prairie 5K',
  city: 'Maroa',
  state: 'IL',
  distanceM: 5000,
  source: 'https://example.com/route.gpx',
};
const FACTS = { date: '2026-11-01', sources: ['https://www.example.com/faq'] };

interface Inputs {
  notes?: string;
  facts?: object;
  existing?: Partial<CatalogEntry>;
}

async function runBuild({ notes, facts, existing }: Inputs = {}) {
  const directory = createDirectory({
    'routes/manifest.json': JSON.stringify([{ ...LISTING, notes }]),
    'routes/route.gpx': toGpx([sampleTrack]),
    'race-facts.json': JSON.stringify({ 'prairie-5k': { ...FACTS, ...facts } }),
    'splits/manifest.json': '[]',
    'poi/landmarks.csv': toLandmarkCsv([
      ['Amos Hale House', [10, 500]],
      ['Mill Bridge', [50, 2000]],
      ['Town Hall', [900, 500]],
      ['Acme Building', [1500, 3010]],
    ]),
    'poi/neighborhoods.geojson': toNeighborhoodGeoJson([
      ['Old Quarter', [-500, -500], [500, 1990]],
      ['Sliver', [-500, 1990], [500, 2090]],
      ['North End', [-500, 2090], [2500, 3500]],
    ]),
    ...(existing && { 'output/prairie-5k.json': JSON.stringify(buildEntry(existing)) }),
  });
  const outputDirectory = path.join(directory, 'output');
  const report = await buildCatalog(directory, outputDirectory, new Date('2027-01-10'));
  const [entry] = await readEntries(outputDirectory);
  return { report, entry };
}

function buildLandmarkLayer(offset: [number, number]) {
  return {
    ...ORIGIN,
    items: [{ title: 'Old Mill', fact: 'It is old.', distM: 3500, ...getPosition(offset) }],
  };
}

describe('buildCatalog', () => {
  it('derives the time zone and the date rule', async () => {
    expect((await runBuild()).entry?.schedule).toEqual({
      ...buildEntry().schedule,
      startTime: undefined,
    });
  });

  it('lists neighborhoods by distance, without those that the route only clips', async () => {
    expect((await runBuild()).entry?.neighborhoods.items).toMatchObject([
      { title: 'Old Quarter', distM: 0 },
      { title: 'North End', distM: 2100 },
    ]);
  });

  it('selects listings beside the route, but no private house or minor building', async () => {
    expect((await runBuild()).entry?.registerLandmarks?.items).toMatchObject([
      { title: 'Mill Bridge' },
    ]);
  });

  it("takes a source's figures but not its sentences", async () => {
    const { entry } = await runBuild({
      facts: { waterMiles: [2], aidYear: 2024, aidRule: 'Cups on the left' },
    });
    expect(entry?.aid).toEqual({ source: 'example.com', year: 2024, waterMiles: [2] });
  });

  it('keeps the written layers of an existing entry', async () => {
    const existing = {
      aliases: ['P5K'],
      aid: { ...ORIGIN, waterMiles: [1.5] },
      shade: { ...ORIGIN, note: 'None.' },
      hillNames: { ...ORIGIN, items: [{ name: 'Mill Hill', distM: 1500 }] },
      neighborhoods: {
        source: 'model-written',
        year: 2027,
        items: [{ title: 'Uptown', distM: 0 }],
      },
    };
    const { report, entry } = await runBuild({ existing, facts: { waterMiles: [2] } });
    expect(report.writtenCount).toBe(1);
    expect(entry).toMatchObject(existing);
  });

  it('adopts a later date', async () => {
    const { entry } = await runBuild({ existing: {}, facts: { date: '2027-11-14' } });
    expect(entry?.schedule).toMatchObject({ date: '2027-11-14', startTime: '08:00' });
  });

  it('moves a written landmark to where the route passes it', async () => {
    const { entry } = await runBuild({ existing: { landmarks: buildLandmarkLayer([1000, 3050]) } });
    expect(entry?.landmarks?.items[0]?.distM).toBeCloseTo(4000, -1);
  });

  it('fails a race whose written landmark is far from the route', async () => {
    const { report } = await runBuild({
      existing: { landmarks: buildLandmarkLayer([1000, 1000]) },
    });
    expect(report.failures).toEqual([
      'prairie-5k: landmark "Old Mill" is over 500 m from the route',
    ]);
  });

  it.each([
    [{ notes: 'CHECK IDENTITY' }, 'the route is marked as doubtful'],
    [{ notes: 'The course may have changed.' }, 'the route is marked as doubtful'],
    [{ facts: { date: undefined } }, 'no recent date'],
    [{ facts: { date: '2019-05-05' } }, 'no recent date'],
  ])('leaves out a race with %o', async (inputs, reason) => {
    expect(await runBuild(inputs)).toMatchObject({
      report: { skipped: [`prairie-5k: ${reason}`] },
      entry: undefined,
    });
  });
});
