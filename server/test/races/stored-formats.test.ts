import { describe, expect, it } from 'vitest';
import { routeSchema } from '../../src/modules/courses/route.js';
import {
  storedCourseSchema,
  storedStationsSchema,
} from '../../src/modules/races/stored-formats.js';

// These literals are rows that databases already hold. Add new versions; never edit these.
const START = { distM: 0, lat: 40, lon: -89 };
const FINISH = { distM: 5000, lat: 40.045, lon: -89 };
const HILL = { startDistM: 1000, endDistM: 2000, gainM: 40, avgGradePct: 4, isHardest: true };

const COURSE_V1 = {
  formatVersion: 1,
  course: {
    raceId: 'race',
    distanceM: 5000,
    geometry: 'outline',
    points: [{ raceId: 'race', seq: 0, eleM: null, ...START }],
    elevation: [{ distM: 0, eleM: 100 }],
    elevationGainM: null,
    pois: [
      {
        id: 'landmark-0',
        raceId: 'race',
        kind: 'landmark',
        title: 'Mill',
        fact: 'It is old.',
        ...START,
      },
    ],
    hills: [{ raceId: 'race', name: 'Mill Hill', ...HILL }],
    historicalSplits: [{ raceId: 'race', distM: 5000, medianPaceSecPerKm: 330, percentile: 50 }],
    aidStatus: 'unknown',
    notes: { surface: 'Paved.' },
    sources: [{ layer: 'route', source: 'example.com', year: null }],
  },
};

const ROUTE_V1 = {
  formatVersion: 1,
  distanceM: 5000,
  points: [START, FINISH],
  elevation: [{ distM: 0, eleM: 100 }],
  hills: [HILL],
  pois: [{ kind: 'turn', title: 'Left turn', direction: 'left', angleDeg: 90, ...START }],
};

const STATIONS_V1 = { formatVersion: 1, stations: [{ distM: 2500, kind: 'water' }] };

describe.each([
  ['base course', storedCourseSchema, COURSE_V1],
  ['route', routeSchema, ROUTE_V1],
  ['station list', storedStationsSchema, STATIONS_V1],
])('a stored %s', (_name, schema, value) => {
  it('opens whole from formatVersion 1', () => {
    expect(schema.parse(value)).toEqual(value);
  });

  it('is refused with an unknown formatVersion', () => {
    expect(() => schema.parse({ ...value, formatVersion: 99 })).toThrow('formatVersion');
  });
});
