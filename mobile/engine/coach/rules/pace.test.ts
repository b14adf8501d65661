import {
  buildQuestion,
  coachRun,
  getElapsedSec,
  getGapsSec,
  getTimestampMs,
  runUntil,
} from '../../../test/coachRun';
import { buildCourse } from '../../../test/fixtures/courses';

const race = { course: buildCourse(), goalTimeSec: 3000 };
const hillCourse = buildCourse({ hills: [{ startDistM: 500, endDistM: 2500, avgGradePct: 5 }] });

describe('pace callouts', () => {
  it('reports a slow pace with its drift', () => {
    const run = coachRun({ ...race, phases: [runUntil(800, 330)] });

    expect(run.getTexts('pace_slow')).toEqual([
      'Five thirty per kilometer, thirty seconds slower than plan. Close it up. Gradually.',
    ]);
  });

  it.each([
    ['4% with a clean signal', 70, 312, {}],
    ['10% with a clean signal', 70, 330, {}],
    ['10% with 3 m of noise', 90, 330, { noiseSigmaM: 3 }],
    ['6% with 3 m of noise and a reported speed', 80, 318, { noiseSigmaM: 3, reportsSpeed: true }],
  ])('reminds of a drift of %s after 60 to %i s', (_case, maxDelaySec, paceSecPerKm, signal) => {
    const phases = [runUntil(600), runUntil(900, paceSecPerKm)];
    const [reminder] = coachRun({ ...race, ...signal, phases }).getCallouts('pace_slow');

    expect(getElapsedSec(reminder!) - 180).toBeGreaterThanOrEqual(60);
    expect(getElapsedSec(reminder!) - 180).toBeLessThanOrEqual(maxDelaySec);
  });

  it('tolerates a drift under 3%', () => {
    expect(coachRun({ ...race, phases: [runUntil(2000, 307)] }).getTexts('pace_slow')).toEqual([]);
  });

  it.each([30, 56])('tolerates a drift that lasts %i s', (durationSec) => {
    const phases = [runUntil(810), { speedMps: 1000 / 330, durationSec }, runUntil(1500)];

    expect(coachRun({ ...race, phases }).getTexts('pace_slow')).toEqual([]);
  });

  it.each([1, 2, 3])('does not judge a steady pace under 3 m of GPS noise, seed %i', (seed) => {
    const run = coachRun({ ...race, phases: [runUntil(8000)], noiseSigmaM: 3, seed });

    expect(run.getTexts('pace_slow', 'pace_fast')).toEqual([]);
  });

  it('doubles the interval between reminders', () => {
    const run = coachRun({ ...race, phases: [runUntil(3500, 315)] });

    expect(getGapsSec(run.getCallouts('pace_slow'))).toEqual(
      [120, 240, 480].map((sec) => expect.closeTo(sec, -1)),
    );
  });

  it('warns of a fast start within two minutes', () => {
    const [warning] = coachRun({ ...race, phases: [runUntil(450, 270)] }).getCallouts('pace_fast');

    expect(warning?.text).toContain('thirty seconds faster than plan. Not the plan.');
    expect(getElapsedSec(warning!)).toBeLessThan(120);
  });

  it('does not tell off a runner who is making up lost time', () => {
    const run = coachRun({ ...race, phases: [runUntil(1500, 330), runUntil(2000, 285)] });

    expect(run.getTexts('pace_fast')).toEqual([expect.stringMatching(/faster than plan\.$/)]);
  });

  it('leaves a finishing kick alone', () => {
    const run = coachRun({ ...race, phases: [runUntil(9000), runUntil(9900, 260)] });

    expect(run.getTexts('pace_fast')).toEqual([]);
  });

  it('confirms a corrected pace once', () => {
    const run = coachRun({ ...race, phases: [runUntil(700, 330), runUntil(2500)] });

    expect(run.getTexts('pace_steady')).toEqual([
      'Back on pace: five minutes per kilometer. Good. Stay there.',
    ]);
  });

  it('does not judge pace without a goal', () => {
    const run = coachRun({
      course: race.course,
      phases: [runUntil(800, 250), runUntil(2000, 400)],
    });

    expect(run.getTexts('pace_slow', 'pace_fast', 'pace_steady')).toEqual([]);
  });

  it('does not judge the running intervals of a run/walk plan', () => {
    const run = coachRun({
      ...race,
      runWalk: { runSec: 240, walkSec: 60 },
      phases: [runUntil(900, 270)],
    });

    expect(run.getTexts('pace_fast')).toEqual([]);
  });

  it('does not judge pace across a tunnel', () => {
    const phases = [runUntil(800), { ...runUntil(1200), hasSignal: false }, runUntil(1800)];

    expect(coachRun({ ...race, phases }).getTexts('pace_slow', 'pace_fast')).toEqual([]);
  });

  it.each([320, 420])(
    'speaks no "too slow" line at %i s/km on a 5% grade with a 300 s/km target',
    (paceSecPerKm) => {
      const phases = [runUntil(500), runUntil(2690, paceSecPerKm)];
      const { callouts } = coachRun({ ...race, course: hillCourse, phases });
      const onHill = callouts.filter(({ triggerDistM }) => triggerDistM > 500);

      expect(
        onHill.filter(({ kind, text }) => kind === 'pace_slow' || /slower|behind/.test(text)),
      ).toEqual([]);
    },
  );
});

describe('a goal that is out of reach', () => {
  const slowRace = { ...race, phases: [runUntil(5000, 360)] };
  const ignored = coachRun(slowRace);
  const offerSec = getElapsedSec(ignored.getCallouts('goal_offer')[0]!);
  const untilOffer = [{ speedMps: 1000 / 360, durationSec: offerSec + 30 }];

  it('gets one offer of a new goal', () => {
    expect(ignored.getTexts('goal_offer')).toEqual([expect.stringMatching(/New goal: one hour/)]);
  });

  it('does not expect a long stop to recur', () => {
    const phases = [runUntil(2100), { speedMps: 0, durationSec: 240 }, runUntil(2300)];
    const { goalOffer } = coachRun({ ...race, phases }).state.coach;

    expect(goalOffer?.goalTimeSec).toBeLessThanOrEqual(3000 + 240 + 180);
  });

  it('exposes the offer in the state', () => {
    const { goalOffer } = coachRun({ ...race, phases: untilOffer }).state.coach;

    expect(goalOffer?.goalTimeSec).toBeGreaterThanOrEqual(3600);
  });

  it('ends the nagging, even if the offer is ignored', () => {
    const laterLines = ignored.callouts.filter((callout) => getElapsedSec(callout) > offerSec);

    expect(laterLines.filter(({ text }) => /slower than|behind overall/.test(text))).toEqual([]);
  });

  it('withdraws an ignored offer', () => {
    expect(ignored.state.coach.goalOffer).toBeNull();
  });

  it('withdraws a dismissed offer', () => {
    const events = [
      { type: 'goalOfferDismissed' as const, timestampMs: getTimestampMs(offerSec + 10) },
    ];

    expect(coachRun({ ...race, phases: untilOffer, events }).state.coach.goalOffer).toBeNull();
  });

  it('changes the goal when the runner says yes', () => {
    const run = coachRun({
      ...race,
      phases: untilOffer,
      events: [buildQuestion(offerSec + 10, 'Yeah, okay')],
    });

    expect(run.getTexts('answer', 'goal')).toEqual([expect.stringMatching(/^New goal: one hour/)]);
    expect(run.progress.at(-1)?.goalTimeSec).toBeGreaterThanOrEqual(3600);
  });

  it.each(['no thanks', "I'm not okay"])('keeps the goal when the runner says "%s"', (text) => {
    const run = coachRun({
      ...race,
      phases: untilOffer,
      events: [buildQuestion(offerSec + 10, text)],
    });

    expect(run.progress.at(-1)?.goalTimeSec).toBe(3000);
  });
});
