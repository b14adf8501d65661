import { describe, expect, it } from 'vitest';
import { loadCatalog, readEntries } from '../../src/modules/catalog/entries.js';
import { createDirectory } from '../support/geodata.js';
import { buildEntry, ORIGIN } from './support.js';

const catalog = await loadCatalog();

function readEntryText(text: string) {
  return readEntries(createDirectory({ 'prairie-5k.json': text }));
}

describe('the catalog', () => {
  it('has at least 150 races', () => {
    expect(catalog.length).toBeGreaterThanOrEqual(150);
  });

  it('covers 10Ks, half marathons and marathons', () => {
    expect(new Set(catalog.map(({ distanceM }) => distanceM))).toEqual(
      new Set([10_000, 21_097.5, 42_195]),
    );
  });

  it('has at least 25 races with ten or more written landmarks', () => {
    const detailed = catalog.filter(({ landmarks }) => (landmarks?.items.length ?? 0) >= 10);
    expect(detailed.length).toBeGreaterThanOrEqual(25);
  });

  it('gives each alias to one race', () => {
    const aliases = catalog.flatMap((entry) => entry.aliases.map((alias) => alias.toLowerCase()));
    expect(aliases).toEqual([...new Set(aliases)]);
  });
});

describe('readEntries', () => {
  const { schedule } = buildEntry();

  it('reads a file with a byte order mark', async () => {
    expect(await readEntryText(`\uFEFF${JSON.stringify(buildEntry())}`)).toEqual([buildEntry()]);
  });

  it('names a file that is not JSON', async () => {
    await expect(readEntryText('{ "id":')).rejects.toThrow(/prairie-5k\.json: /);
  });

  it.each([
    ['a misspelled layer', { toilet: {} }, 'Unrecognized key: "toilet"'],
    ['a layer without a source', { wind: { note: 'Calm.', year: null } }, 'wind.source'],
    [
      'an id that is not the file name',
      { id: 'other' },
      'id is "other"; it must match the file name',
    ],
    [
      'an unknown time zone',
      { schedule: { ...schedule, timeZone: 'Central' } },
      'schedule.timeZone: must be an IANA zone',
    ],
    [
      'a station past the finish',
      { aid: { ...ORIGIN, waterMiles: [4] } },
      'aid has an item at 6437 m, past the finish',
    ],
    [
      'a missing mile marker',
      { elevation: { ...ORIGIN, gainM: 0, mileMarkersM: [1, 1] } },
      'mileMarkersM.length is 2; expected 5',
    ],
    [
      'a name without a hill',
      { hillNames: { ...ORIGIN, items: [{ name: 'Mill Hill', distM: 9 }] } },
      '"Mill Hill" at 9 m, which is on no hill',
    ],
  ])('refuses %s', async (_, fields, message) => {
    await expect(readEntryText(JSON.stringify({ ...buildEntry(), ...fields }))).rejects.toThrow(
      message,
    );
  });
});
