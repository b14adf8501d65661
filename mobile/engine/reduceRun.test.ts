import fc from 'fast-check';

import { replayRun } from '../dev/replay/replayRun';
import { simulateRun } from '../dev/simulation/simulateRun';
import { buildMessage, buildQuestion, coachRun, getTimestampMs, runUntil } from '../test/coachRun';
import { buildCourse } from '../test/fixtures/courses';
import { reduceRun, runStateSchema, type RunState } from './index';

const course = buildCourse({
  pois: [
    { kind: 'water', distM: 1300 },
    { kind: 'water', distM: 2400 },
  ],
  hills: [{ startDistM: 2200, endDistM: 2600, avgGradePct: 4 }],
});
const rows = simulateRun({ points: course.points, phases: [runUntil(3600)] });

function restoreCheckpoint(state: RunState) {
  return runStateSchema.parse(JSON.parse(JSON.stringify(state)));
}

describe('re-entry', () => {
  const { state } = coachRun({
    course,
    goalTimeSec: 3000,
    phases: [runUntil(1100)],
    events: [
      buildQuestion(100, 'I hate hills'),
      buildMessage(320, 'First'),
      buildMessage(321, 'Second'),
    ],
  });

  it('continues identically from a checkpoint', () => {
    const rest = { course, rows: rows.slice(331), events: [] };

    expect(replayRun({ ...rest, state: restoreCheckpoint(state) }).callouts).toEqual(
      replayRun({ ...rest, state }).callouts,
    );
  });

  it('speaks the queued message and nothing stale after ten minutes', () => {
    const { callouts } = replayRun({
      state: restoreCheckpoint(state),
      course,
      rows: rows.slice(990),
      events: [{ type: 'tick', timestampMs: getTimestampMs(988) }],
    });

    expect(callouts.filter(({ kind }) => kind !== 'banter').map(({ text }) => text)).toEqual([
      'From Mom: Second',
    ]);
  });
});

describe('status callouts', () => {
  it('says that the race clock runs during a stop', () => {
    const run = coachRun({ course, phases: [runUntil(500), { speedMps: 0, durationSec: 90 }] });

    expect(run.getTexts('pause')).toEqual(['Paused. The race clock keeps running. At ease.']);
  });

  it('reminds a runner who moves during a manual pause', () => {
    const run = coachRun({ events: [{ type: 'pause', timestampMs: getTimestampMs(100) }] });

    expect(run.getTexts('pause_reminder')).toEqual([expect.stringContaining('still paused')]);
  });

  it('reports two tunnels in a row once', () => {
    const tunnel = { speedMps: 3, durationSec: 120, hasSignal: false };
    const run = coachRun({
      phases: [runUntil(300), tunnel, runUntil(900), tunnel, runUntil(1400)],
    });

    expect(run.getTexts('signal', 'pause')).toEqual([
      "GPS signal lost. I'll add the distance when it's back.",
    ]);
  });

  it('ends with the finish time, even while another line is being spoken', () => {
    const { callouts } = coachRun({
      course: buildCourse({ distanceM: 2000 }),
      goalTimeSec: 620,
      phases: [runUntil(2200)],
      events: [
        buildMessage(599, 'You are nearly there, keep it up all the way'),
        buildMessage(640, 'Late'),
      ],
    });

    expect(callouts.at(-1)?.text).toBe(
      'Finished in ten minutes. Objective met. I am proud of you.',
    );
  });
});

describe('reduceRun', () => {
  const { state, context } = coachRun({ course, goalTimeSec: 3000 });

  it('answers any transcript with one speakable line', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary' }), (text) => {
        const { callouts } = reduceRun(state, buildQuestion(451, text), context);

        expect(callouts).toMatchObject([
          { text: expect.stringMatching(/\w/), intent: expect.any(String) },
        ]);
      }),
      { seed: 1 },
    );
  });

  it('keeps a valid checkpoint after an event without a valid time', () => {
    const result = reduceRun(state, buildQuestion(NaN, 'pace'), context);

    expect(restoreCheckpoint(result.state)).toEqual(result.state);
  });

  it("keeps speaking after the phone's clock is set back", () => {
    const { callouts } = reduceRun(state, buildMessage(-3000, 'Go!'), context);

    expect(callouts).toMatchObject([{ kind: 'message' }]);
  });

  it("keeps the coach's state under 2 KB over a long run", () => {
    const { coach } = coachRun({
      calloutFrequency: 'high',
      phases: [runUntil(30_000)],
      sampleIntervalSec: 15,
    }).state;

    expect(JSON.stringify(coach).length).toBeLessThan(2000);
  });
});
