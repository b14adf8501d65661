import {
  buildQuestion,
  coachRun,
  getElapsedSec,
  getTimestampMs,
  runUntil,
  type CoachRunOptions,
} from '../../test/coachRun';
import { buildCourse } from '../../test/fixtures/courses';
import { PHRASE_SETS } from '../coach/phrases';
import { COACH_IDS, NEUTRAL_VOICE } from '../coach/roster';

const course = buildCourse({
  pois: [
    { kind: 'neighborhood', distM: 100, title: 'Northside' },
    { kind: 'water', distM: 2000 },
    { kind: 'toilet', distM: 3700 },
  ],
  hills: [{ startDistM: 3200, endDistM: 3600, avgGradePct: 2 }],
  notes: { wind: 'Exposed by the river' },
});
const race = { course, goalTimeSec: 3000 };

/** Asks at 1,200 m, six minutes in. */
function getAnswer(text: string, options: CoachRunOptions) {
  return coachRun({ events: [buildQuestion(360.1, text)], sampleIntervalSec: 10, ...options })
    .getCallouts('answer')
    .at(-1);
}

describe('answers', () => {
  it.each([
    ['where is the next aid station', 'next_aid', 'Water in eight hundred meters.'],
    ['I need a bathroom', 'next_toilet', 'Toilets in two point five kilometers.'],
    ['any hills', 'next_hill', "Hill in two kilometers. It's four hundred meters at two percent."],
    ['how fast am I going', 'pace', 'Five minutes per kilometer, on pace. Right on plan.'],
    ['how far to go', 'distance_left', 'Eight point eight kilometers to go.'],
    ['how long has it been', 'elapsed_time', 'Six minutes on the race clock.'],
    ['where am I', 'location', "You're in Northside, one point two kilometers in."],
    ['will it be windy', 'other', 'Exposed by the river.'],
    ['', 'other', "I didn't catch that. Ask me about pace, water or hills."],
  ])('answers "%s"', (question, intent, text) => {
    expect(getAnswer(question, race)).toMatchObject({
      intent,
      text,
      timestampMs: getTimestampMs(360.1),
    });
  });

  it('projects the finish both at this pace and as likely', () => {
    expect(getAnswer('what will I finish in', race)?.text).toMatch(
      /^At this pace, fifty minutes\. .*likely/i,
    );
  });

  it('answers a question button', () => {
    const run = coachRun({
      ...race,
      events: [{ type: 'question', intent: 'next_aid', timestampMs: getTimestampMs(360) }],
    });

    expect(run.getTexts('answer')).toEqual(['Water in eight hundred meters.']);
  });

  it('gives the distance to the top during a climb', () => {
    const run = coachRun({
      course,
      phases: [runUntil(3500)],
      events: [buildQuestion(1020, 'how long is this hill')],
    });

    expect(run.getTexts('answer')[0]).toMatch(/^Two hundred meters to the top\./);
  });

  it('tells a stopped runner that they are stopped', () => {
    const phases = [runUntil(1000), { speedMps: 0, durationSec: 90 }];

    expect(getAnswer('pace', { phases })?.text).toMatch(/^You're stopped\./);
  });

  describe.each([
    'next water',
    'next toilet',
    'next hill',
    'heart rate',
    'where am I',
    'is there shade',
  ])('the question "%s", without data', (question) => {
    it.each([
      ['a race', { course: buildCourse({ elevation: [] }) }],
      ['a Quick Run', {}],
    ])('gets "I don\'t know" in %s', (_mode, options) => {
      expect(getAnswer(question, options)?.text).toContain("I don't know");
    });
  });

  it.each([
    ['who won the game', 'replyUnknown'],
    ['this hill is killing me', 'replyTired'],
    ['I feel great', 'replyUpbeat'],
    ['thanks', 'replyThanks'],
  ] as const)('replies to "%s" in character', (text, remarkKey) => {
    expect(PHRASE_SETS.roast.remarks[remarkKey]).toContain(
      getAnswer(text, { coachId: 'roast' })?.text,
    );
  });

  it('says that a distance dates from before a signal loss', () => {
    const phases = [runUntil(1000), { ...runUntil(1400), hasSignal: false }];

    expect(getAnswer('next water', { course, phases })?.text).toBe(
      "Water in one kilometer. That's from before I lost GPS.",
    );
  });

  it.each([
    ['how far to go', "You've finished."],
    ['finish time', 'You finished in five minutes.'],
    ['pace', "You've finished. Averaging five minutes per kilometer."],
  ])('answers "%s" after the finish', (question, expected) => {
    expect(getAnswer(question, { course: buildCourse({ distanceM: 1000 }) })?.text).toBe(expected);
  });

  it.each(['I feel all wibbly', 'that man over there is acting up', 'my thingy is going haywire'])(
    'says how to get help when it does not understand "%s"',
    (text) => {
      expect(getAnswer(text, { coachId: 'roast' })?.text).toMatch(/get help, or call nine one one/);
    },
  );

  it('does not joke about a cramp', () => {
    expect(getAnswer('I have a cramp', { coachId: 'roast' })?.text).toMatch(/^Ease off/);
  });
});

describe('repeat', () => {
  it('says the last line again', () => {
    const { callouts } = coachRun({
      events: [buildQuestion(10, 'what'), buildQuestion(20, 'what')],
    });

    expect(callouts.slice(1, 3).map(({ text }) => text)).toEqual([
      callouts[0]?.text,
      callouts[0]?.text,
    ]);
  });

  it('does not present a passed turn as current', () => {
    const run = coachRun({
      course: buildCourse({ pois: [{ kind: 'turn', direction: 'left', distM: 300 }] }),
      phases: [runUntil(450)],
      events: [buildQuestion(120, 'say again')],
    });

    expect(run.getTexts('answer')).toEqual([expect.stringMatching(/^Earlier I said: Left turn/)]);
  });

  it('updates a distance that has gone stale', () => {
    const run = coachRun({
      course,
      phases: [runUntil(1900)],
      events: [buildQuestion(540, 'say again')],
    });

    expect(run.getTexts('answer')).toEqual(['Water in two hundred meters.']);
  });
});

describe('mute by voice', () => {
  it('silences the coach', () => {
    const { callouts } = coachRun({ events: [buildQuestion(20, 'be quiet')] });

    expect(callouts.at(-1)?.intent).toBe('mute');
  });

  it('ends when the runner asks', () => {
    const run = coachRun({ events: [buildQuestion(20, 'be quiet'), buildQuestion(60, 'unmute')] });

    expect(run.getTexts('split')).toHaveLength(1);
  });
});

describe('distress', () => {
  const events = [buildQuestion(100, 'my chest hurts')];

  it.each(COACH_IDS)('gets the same neutral, interrupting answer from the %s coach', (coachId) => {
    expect(
      coachRun({ coachId, events, sampleIntervalSec: 10 }).getCallouts('safety'),
    ).toMatchObject([
      {
        intent: 'distress',
        interrupts: true,
        voice: NEUTRAL_VOICE,
        text: expect.stringMatching(/^Stop now.*medical staff or call nine one one/),
      },
    ]);
  });

  it.each([
    ['someone is following me', /^Get to a safe place/],
    ["it's like a knife in my chest", /^Stop now/],
  ])('answers "%s" with %s', (text, expected) => {
    expect(coachRun({ events: [buildQuestion(100, text)] }).getTexts('safety')[0]).toMatch(
      expected,
    );
  });

  it('leaves only bare facts in a neutral voice for the rest of the run', () => {
    const { callouts } = coachRun({
      ...race,
      coachId: 'roast',
      phases: [runUntil(2500, 400)],
      events,
    });
    const laterLines = callouts.filter((callout) => getElapsedSec(callout) > 100);

    expect(laterLines).toMatchObject(
      [
        'Kilometer one in six forty.',
        'Water in four hundred meters.',
        'Kilometer two in six forty. Total, thirteen minutes.',
        'Hill in eight hundred meters.',
      ].map((text) => ({ text, voice: NEUTRAL_VOICE })),
    );
  });
});
