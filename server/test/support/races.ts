import { assignPoiIds, createEmptyCourse } from '../../src/modules/courses/compose.js';
import type { CourseContent } from '../../src/modules/courses/schemas.js';
import type { RaceDefinition } from '../../src/modules/races/public-races.js';
import { getPosition } from './route-files.js';

export const SAMPLE_RACE_ID = 'prairie-5k';

/** The catalog's outline of the race whose route is sampleTrack. */
export function buildSampleOutline(fields: Partial<CourseContent> = {}): CourseContent {
  const raceId = fields.raceId ?? SAMPLE_RACE_ID;
  return {
    ...createEmptyCourse(raceId, 5000),
    points: [
      { raceId, seq: 0, distM: 0, eleM: 100, ...getPosition([0, 0]) },
      { raceId, seq: 1, distM: 5000, eleM: 140, ...getPosition([2000, 3000]) },
    ],
    elevation: [
      { distM: 0, eleM: 100 },
      { distM: 5000, eleM: 140 },
    ],
    hills: [
      {
        raceId,
        startDistM: 1100,
        endDistM: 2100,
        gainM: 40,
        avgGradePct: 4,
        isHardest: true,
        name: 'Mill Hill',
      },
    ],
    pois: assignPoiIds(raceId, [
      { kind: 'water', distM: 2500, title: 'Water and ice', ...getPosition([1000, 1500]) },
      {
        kind: 'landmark',
        distM: 4000,
        title: 'Old Mill',
        fact: 'It is old.',
        ...getPosition([1000, 3050]),
      },
    ]),
    aidStatus: 'expected',
    ...fields,
  };
}

export function defineSampleRace(fields: Partial<CourseContent> = {}): RaceDefinition {
  const course = buildSampleOutline(fields);
  return {
    facts: {
      id: course.raceId,
      name: 'Prairie 5K',
      aliases: [],
      date: '2030-05-04',
      isDateExpected: false,
      startsAt: '2030-05-04T13:00:00.000Z',
      timeZone: 'America/Chicago',
      city: 'Maroa',
      state: 'IL',
    },
    course,
  };
}
