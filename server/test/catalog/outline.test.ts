import { describe, expect, it } from 'vitest';
import { buildOutlineCourse } from '../../src/modules/catalog/outline.js';
import type { CatalogEntry } from '../../src/modules/catalog/schemas.js';
import { getElevationAt } from '../../src/modules/courses/elevation.js';
import { isStation } from '../../src/modules/courses/stations.js';
import { getPosition } from '../support/route-files.js';
import { buildEntry, ORIGIN } from './support.js';

const buildCourse = (fields?: Partial<CatalogEntry>) =>
  buildOutlineCourse(buildEntry(fields), 2027);

const HILL_LAYERS = {
  elevation: { ...ORIGIN, gainM: 20, mileMarkersM: [100, 100, 120, 120, 120] },
  hills: {
    ...ORIGIN,
    items: [
      {
        startDistM: 2000,
        endDistM: 2400,
        gainM: 20,
        avgGradePct: 5,
        isHardest: true,
        baseEleM: 100,
      },
    ],
  },
  hillNames: { source: 'model-written', year: 2027, items: [{ name: 'Mill Hill', distM: 2200 }] },
};

describe('buildOutlineCourse', () => {
  it('draws the outline from the start through the named points to the finish', () => {
    const mill = { title: 'Old Mill', fact: 'It is old.', distM: 3000, ...getPosition([0, 3000]) };
    expect(buildCourse({ landmarks: { ...ORIGIN, items: [mill] } })).toMatchObject({
      geometry: 'outline',
      points: [getPosition([0, 0]), getPosition([0, 3000]), getPosition([2000, 3000])],
    });
  });

  it('leaves unknown layers empty', () => {
    expect(buildCourse()).toEqual(
      expect.objectContaining({
        elevation: [],
        elevationGainM: null,
        hills: [],
        historicalSplits: [],
        aidStatus: 'unknown',
        notes: {},
      }),
    );
  });

  it('keeps the grade of a hill that lies between two mile markers', () => {
    const { elevation } = buildCourse(HILL_LAYERS);
    expect(getElevationAt(elevation, 2300) - getElevationAt(elevation, 2200)).toBe(5);
  });

  it('names the hill that contains the distance of a name', () => {
    expect(buildCourse(HILL_LAYERS).hills).toMatchObject([{ name: 'Mill Hill', startDistM: 2000 }]);
  });

  it('reports the source and year of each layer', () => {
    expect(buildCourse(HILL_LAYERS).sources.filter(({ layer }) => layer === 'hills')).toEqual([
      { layer: 'hills', source: 'example.com', year: 2026 },
      { layer: 'hills', source: 'model-written', year: 2027 },
    ]);
  });

  it('joins gel to the water station beside it', () => {
    const { pois } = buildCourse({ aid: { ...ORIGIN, waterMiles: [1, 2], gelMiles: [1.8] } });
    expect(pois.filter(isStation)).toMatchObject([
      { kind: 'water', distM: 1609, title: 'Water' },
      { kind: 'aid', distM: 3219, title: 'Water and gel' },
    ]);
  });

  it('promises no water where a source lists only gel', () => {
    const course = buildCourse({ aid: { ...ORIGIN, gelMiles: [1, 2.5] } });
    expect(course.pois.filter(isStation)).toEqual([]);
    expect(course).toMatchObject({
      aidStatus: 'unknown',
      notes: { aid: 'Gel at miles 1 and 2.5.' },
    });
  });

  it.each([
    [2025, 'current'],
    [2024, 'expected'],
    [null, 'expected'],
  ])('rates aid data of year %s as %s for a race in 2027', (year, expected) => {
    expect(buildCourse({ aid: { ...ORIGIN, year, waterMiles: [1] } }).aidStatus).toBe(expected);
  });
});
