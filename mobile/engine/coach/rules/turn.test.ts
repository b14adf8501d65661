import { replayRun } from '../../../dev/replay/replayRun';
import { simulateRun } from '../../../dev/simulation/simulateRun';
import { coachRun, runUntil } from '../../../test/coachRun';
import { buildCourse, type CourseOptions } from '../../../test/fixtures/courses';
import { NEUTRAL_VOICE } from '../roster';

const left = { kind: 'turn', direction: 'left' } as const;
const right = { kind: 'turn', direction: 'right' } as const;

function getTurnTexts(pois: CourseOptions['pois'], distanceM = 10_000) {
  return coachRun({ course: buildCourse({ pois, distanceM }) }).getTexts('turn');
}

describe('turn callouts', () => {
  it('names the street, with its numerals in words', () => {
    expect(getTurnTexts([{ ...right, distM: 600, street: '59th Street' }])).toEqual([
      'Right turn onto fifty-ninth Street in one hundred meters. Take the short line.',
    ]);
  });

  it('merges turns within 100 m', () => {
    expect(
      getTurnTexts([
        { ...right, distM: 600 },
        { ...left, distM: 680 },
      ]),
    ).toEqual([expect.stringContaining('Right turn in one hundred meters, then left.')]);
  });

  it('counts a long chain of turns', () => {
    const turns = [600, 650, 700, 750].map((distM) => ({ ...left, distM }));

    expect(getTurnTexts(turns)).toEqual([expect.stringContaining('then three more in a row')]);
  });

  it('announces separate turns without a cooldown', () => {
    expect(
      getTurnTexts([
        { ...right, distM: 600 },
        { ...left, distM: 750 },
      ]),
    ).toEqual([
      expect.stringContaining('Right turn in one hundred meters. A left follows.'),
      'Left turn in one hundred meters.',
    ]);
  });

  it('previews a turn in the same direction as another one', () => {
    const turns = [600, 750].map((distM) => ({ ...left, distM }));

    expect(getTurnTexts(turns)[0]).toContain('Another left follows.');
  });

  it('skips a gentle bend', () => {
    expect(getTurnTexts([{ ...left, distM: 600, angleDeg: 25 }])).toEqual([]);
  });

  it('describes the last turn in full with the one just before it', () => {
    const turns = [
      { ...right, distM: 900 },
      { ...left, distM: 1090, street: 'Main Street' },
    ];

    expect(getTurnTexts(turns, 2000)).toEqual([
      expect.stringContaining('Then the last turn, a left onto Main Street.'),
      expect.stringContaining('Left turn onto Main Street in one hundred meters. Last turn.'),
    ]);
  });

  it('marks the last turn before the finish', () => {
    expect(getTurnTexts([{ ...left, distM: 1400 }], 2000)[0]).toContain('Last turn.');
  });
});

describe('when the runner leaves the route', () => {
  const course = buildCourse({ pois: [{ ...left, distM: 1400 }] });
  const detour = buildCourse({
    path: [
      { x: 0, y: 0 },
      { x: 0, y: 500 },
      { x: 2000, y: 500 },
    ],
  });
  const { state } = coachRun({ course, phases: [] });
  const rows = simulateRun({ points: detour.points, phases: [runUntil(2000)] });
  const { callouts } = replayRun({ state, course, rows, events: [] });

  it('gives one neutral notice that defers to the marshals', () => {
    expect(callouts.filter(({ kind }) => kind === 'safety')).toMatchObject([
      { text: expect.stringContaining('follow the marshals'), voice: NEUTRAL_VOICE },
    ]);
  });

  it('announces no turns', () => {
    expect(callouts.map(({ kind }) => kind)).not.toContain('turn');
  });
});
