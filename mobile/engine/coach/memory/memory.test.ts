import {
  buildQuestion,
  coachRun,
  getTimestampMs,
  runUntil,
  type CoachRunOptions,
} from '../../../test/coachRun';
import { buildCourse } from '../../../test/fixtures/courses';
import { reviewRun } from '../../reviewRun';
import { PHRASE_SETS } from '../phrases';
import { findFact, mergeFacts, parseFacts, type Fact } from './facts';

const course = buildCourse({
  distanceM: 5000,
  hills: [{ startDistM: 2000, endDistM: 2300, avgGradePct: 4 }],
});

function learnFromRun(options: CoachRunOptions) {
  return reviewRun({ ...coachRun(options), memory: options.memory ?? [] }).memory;
}

describe('a second race', () => {
  const memory = learnFromRun({
    course,
    phases: [runUntil(1000, 270), runUntil(3500, 300), runUntil(5020, 340)],
    events: [
      buildQuestion(500, 'I really hate hills'),
      buildQuestion(700, "I'm running this for my dad"),
    ],
  });
  const secondRace = { course, memory, phases: [runUntil(5020, 290)] };
  const run = coachRun(secondRace);

  it('is coached with what the first one taught', () => {
    expect(run.getTexts('memory').map((text) => text.split('.')[0])).toEqual([
      'Last time you started too fast',
      'Last time here: twenty-five minutes thirty seconds',
      'Last time you faded late, so stay smooth now',
      'You told me you run for your dad',
    ]);
  });

  it('acknowledges a dislike of hills', () => {
    expect(run.getTexts('hill')[0]).toContain(PHRASE_SETS.strict.remarks.dislikedHill[0]);
  });

  it('announces a new best', () => {
    expect(run.getTexts('finish')[0]).toContain('A new best.');
  });

  it('unlearns a habit that the runner has corrected', () => {
    expect(parseFacts(learnFromRun(secondRace))).toContainEqual({
      type: 'start_habit',
      isFast: false,
    });
  });

  it('keeps the best time after a slower race', () => {
    const facts = parseFacts(learnFromRun({ ...secondRace, phases: [runUntil(5020, 330)] }));

    expect(findFact(facts, 'best')?.timeSec).toBe(1530);
  });
});

describe('a second Quick Run', () => {
  it('is compared with the usual pace', () => {
    const memory = learnFromRun({ phases: [runUntil(3000, 330)] });

    expect(coachRun({ memory, phases: [runUntil(2000, 310)] }).getTexts('memory')).toEqual([
      'Your usual pace is five thirty per kilometer. Today is twenty seconds quicker.',
    ]);
  });

  it('is told when it becomes the longest', () => {
    const memory = learnFromRun({ phases: [runUntil(1500)] });

    expect(coachRun({ memory, phases: [runUntil(2500)] }).getTexts('memory')).toContainEqual(
      expect.stringContaining('your longest run'),
    );
  });
});

describe('learning', () => {
  it('measures the run/walk intervals', () => {
    const cycle = [
      { speedMps: 3, durationSec: 240 },
      { speedMps: 1.4, durationSec: 60 },
    ];
    const memory = learnFromRun({ phases: [...cycle, ...cycle, ...cycle, ...cycle] });

    expect(findFact(parseFacts(memory), 'run_walk')?.intervals).toEqual({
      runSec: 240,
      walkSec: 60,
    });
  });

  it('learns nothing from a run under a kilometer', () => {
    expect(learnFromRun({ phases: [runUntil(600)] })).toEqual([]);
  });

  it('records no result for a race that was ended early', () => {
    const memory = learnFromRun({
      course,
      events: [{ type: 'finish', timestampMs: getTimestampMs(440) }],
    });

    expect(memory.map(({ key }) => key)).toEqual(['usual_pace', 'longest_run']);
  });
});

describe('stored facts', () => {
  const buildResult = (index: number): Fact => ({
    type: 'course',
    raceId: `race-${index}`,
    raceName: 'Race',
    timeSec: 3000,
  });

  it('evicts the stalest beyond 50', () => {
    const stalest = mergeFacts([], [buildResult(0)], 1000);
    const memory = mergeFacts(
      stalest,
      Array.from({ length: 50 }, (_, index) => buildResult(index + 1)),
      2000,
    );

    expect(memory).toHaveLength(50);
    expect(memory).not.toContainEqual(stalest[0]);
  });

  it('keeps, but does not use, a value that it cannot read', () => {
    const entry = { key: 'shoes', value: 'red', updatedAt: '2026-01-01T00:00:00Z' };
    const memory = mergeFacts([entry], [buildResult(1)], 0);

    expect(memory).toContainEqual(entry);
    expect(parseFacts(memory)).toEqual([buildResult(1)]);
  });
});
