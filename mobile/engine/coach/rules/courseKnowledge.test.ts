import type { CoursePoint, Nearby } from '../../../api/types.gen';
import { offsetPosition } from '../../../lib/geo';
import { coachRun, getTimestampMs, runUntil } from '../../../test/coachRun';
import { buildCourse, buildOutlineCourse, COURSE_ORIGIN } from '../../../test/fixtures/courses';

function buildCourseWithStretch(conditions: Partial<CoursePoint>) {
  const course = buildCourse();
  const points = course.points.map((point) =>
    point.distM >= 500 && point.distM < 1100 ? { ...point, ...conditions } : point,
  );
  return { ...course, points };
}

describe('course knowledge', () => {
  it('tells the fact of a landmark', () => {
    const pois = [
      { kind: 'landmark', distM: 700, title: 'Old Mill', fact: 'It opened in 1912.' } as const,
    ];

    expect(coachRun({ course: buildCourse({ pois }) }).getTexts('landmark')).toEqual([
      'Coming up, Old Mill. It opened in nineteen twelve.',
    ]);
  });

  it('introduces a neighborhood only on the first visit', () => {
    const area = { kind: 'neighborhood', title: 'Northside', fact: 'It has a mill.' } as const;
    const pois = [
      { ...area, distM: 200 },
      { ...area, distM: 1000 },
    ];

    expect(coachRun({ course: buildCourse({ pois }) }).getTexts('neighborhood')).toEqual([
      'This is Northside. It has a mill.',
      'Back in Northside.',
    ]);
  });

  it('announces a change in the crowd', () => {
    const course = buildCourse({ pois: [{ kind: 'crowd', distM: 500, crowdLevel: 3 }] });

    expect(coachRun({ course }).getTexts('crowd')).toEqual([
      'Expect big crowds here. Noise is not a pace plan.',
    ]);
  });

  it.each([
    ['surface', { surface: 'Gravel' }, 'Surface change: gravel for six hundred meters.'],
    ['shade', { shadePct: 80 }, 'Shade for six hundred meters.'],
    ['wind', { windExposure: 'high' }, 'Open to the wind for six hundred meters.'],
  ] as const)('announces a stretch of %s', (kind, conditions, fact) => {
    const run = coachRun({ course: buildCourseWithStretch(conditions) });

    expect(run.getTexts(kind)).toEqual([expect.stringContaining(fact)]);
  });

  it('does not announce the opening surface as a change', () => {
    const course = buildCourse();
    const points = course.points.map((point, index) =>
      index === 0 ? point : { ...point, surface: 'Asphalt' },
    );

    expect(coachRun({ course: { ...course, points } }).getTexts('surface')).toEqual([]);
  });

  it('says where past runners slowed', () => {
    const historicalSplits = [
      { raceId: 'test-race', distM: 1200, medianPaceSecPerKm: 330, percentile: 50 },
      { raceId: 'test-race', distM: 5000, medianPaceSecPerKm: 345, percentile: 50 },
    ];

    expect(coachRun({ course: buildCourse({ historicalSplits }) }).getTexts('history')).toEqual([
      expect.stringContaining('Most runners slow here, by about fifteen seconds a kilometer.'),
    ]);
  });

  it('invents nothing on a course without facts', () => {
    const { callouts } = coachRun({ course: buildCourse(), phases: [runUntil(10_050)] });

    expect(new Set(callouts.map(({ kind }) => kind))).toEqual(
      new Set(['start', 'split', 'milestone', 'banter', 'finish']),
    );
  });
});

describe('the corral briefing', () => {
  const waiting = { tapsStart: false, phases: [{ speedMps: 0, durationSec: 400 }] };

  it('covers the distance, hills, water, goal and conditions', () => {
    const course = buildCourse({
      pois: [
        { kind: 'water', distM: 3000 },
        { kind: 'aid', distM: 7000 },
      ],
      hills: [{ startDistM: 6200, endDistM: 6600, avgGradePct: 4, name: 'Mill Hill' }],
      notes: { wind: 'Exposed by the river' },
    });

    expect(coachRun({ ...waiting, course, goalTimeSec: 3000 }).getTexts('briefing')).toEqual([
      'Test Race: ten kilometers. Check your laces. Then check them again.',
      'One climb on my map. It is Mill Hill, at kilometer six point two.',
      'Two water stops. The first is at kilometer three.',
      "Your goal is fifty minutes. That's five minutes per kilometer, on average.",
      'Wind: Exposed by the river.',
    ]);
  });

  it('admits what it does not know', () => {
    const texts = coachRun({ ...waiting, course: buildOutlineCourse() }).getTexts('briefing');

    expect(texts.filter((text) => text.startsWith("I don't know"))).toHaveLength(2);
  });
});

describe('places near a Quick Run', () => {
  const getPosition = (x: number, y: number) => offsetPosition(COURSE_ORIGIN, { x, y });
  const landmark = { fact: 'It ground flour.', distanceM: 0, isNotable: true };
  const ring = [
    getPosition(-99, 500),
    getPosition(99, 500),
    getPosition(0, 2000),
    getPosition(-99, 500),
  ];
  const nearby: Nearby = {
    radiusM: 2000,
    landmarks: [
      { ...landmark, id: 'mill', title: 'Old Mill', ...getPosition(40, 1300) },
      { ...landmark, id: 'far', title: 'Far Mill', ...getPosition(900, 300) },
      { ...landmark, id: 'home', title: 'A House', ...getPosition(0, 300), isNotable: false },
    ],
    neighborhoods: [
      {
        id: 'north',
        title: 'Northside',
        ...getPosition(0, 900),
        isCurrent: false,
        boundary: [ring],
      },
    ],
  };
  const run = coachRun({
    events: Array.from({ length: 14 }, (_, index) => ({
      type: 'nearby',
      nearby,
      timestampMs: getTimestampMs(10 + index * 30),
    })),
  });

  it('announces a neighborhood once, on entering it', () => {
    expect(run.getCallouts('neighborhood')).toMatchObject([
      {
        text: expect.stringMatching(/^This is Northside\./),
        triggerDistM: expect.closeTo(550, -2),
      },
    ]);
  });

  it('announces only notable landmarks that the runner passes', () => {
    expect(run.getTexts('landmark')).toEqual(["You're near Old Mill. It ground flour."]);
  });
});
