import {
  buildMessage,
  buildQuestion,
  coachRun,
  getElapsedSec,
  getGapsSec,
  getTimestampMs,
  runUntil,
} from '../../test/coachRun';
import { buildCourse } from '../../test/fixtures/courses';
import { COACHES } from './roster';

describe('callout selection', () => {
  it('speaks simultaneous candidates in priority order', () => {
    const course = buildCourse({
      pois: [
        { kind: 'neighborhood', distM: 1250 },
        { kind: 'turn', distM: 1400, direction: 'left' },
        { kind: 'water', distM: 1650 },
      ],
      hills: [{ startDistM: 2000, endDistM: 2400, avgGradePct: 4 }],
    });
    const { callouts } = coachRun({
      course,
      goalTimeSec: 2700,
      phases: [runUntil(1700)],
      events: [
        { type: 'mute', isMuted: true, timestampMs: getTimestampMs(1) },
        buildMessage(100, 'Go!'),
        { type: 'mute', isMuted: false, timestampMs: getTimestampMs(392) },
      ],
    });

    expect(callouts.slice(1, 8).map(({ kind }) => kind)).toEqual([
      'turn',
      'aid',
      'hill',
      'message',
      'pace_slow',
      'neighborhood',
      'banter',
    ]);
  });

  it('keeps 60 s between lines of one kind', () => {
    const pois = [400, 500].map((distM) => ({ kind: 'neighborhood' as const, distM }));
    const run = coachRun({ course: buildCourse({ pois }) });

    expect(getGapsSec(run.getCallouts('neighborhood'))).toEqual([60]);
  });

  it('starts a line only after the previous one has ended', () => {
    const [start, message] = coachRun({ events: [buildMessage(1, 'Go!')] }).callouts;

    expect(message!.timestampMs).toBeGreaterThan(start!.timestampMs + start!.estimatedDurationMs);
  });

  it('starts the next line as soon as speech is reported ended', () => {
    const run = coachRun({
      events: [buildMessage(1, 'Go!'), { type: 'speechEnded', timestampMs: getTimestampMs(2) }],
    });

    expect(run.getCallouts('message').map(getElapsedSec)).toEqual([2]);
  });

  it.each([
    ['low', 300],
    ['normal', 180],
    ['high', 90],
  ] as const)('spaces banter on %s frequency by %i s', (calloutFrequency, intervalSec) => {
    const run = coachRun({ calloutFrequency, units: 'mi', phases: [runUntil(4000)] });

    expect(Math.min(...getGapsSec(run.getCallouts('banter')))).toBe(intervalSec);
  });

  it('is silent while the mic is held', () => {
    const run = coachRun({
      events: [
        { type: 'micHold', isHeld: true, timestampMs: getTimestampMs(30) },
        buildMessage(31, 'Go!'),
        buildQuestion(37, 'pace'),
      ],
    });

    expect(run.getCallouts('answer', 'message').map(({ kind }) => kind)).toEqual([
      'answer',
      'message',
    ]);
  });

  it('resumes when the release of the mic is never reported', () => {
    const run = coachRun({
      sampleIntervalSec: 1,
      events: [
        { type: 'micHold', isHeld: true, timestampMs: getTimestampMs(30) },
        buildMessage(31, 'Go!'),
      ],
    });

    expect(run.getCallouts('message').map(getElapsedSec)).toEqual([42]);
  });

  it('speaks only answers while muted', () => {
    const { callouts } = coachRun({
      events: [
        { type: 'mute', isMuted: true, timestampMs: getTimestampMs(10) },
        buildQuestion(400, 'pace'),
      ],
    });

    expect(callouts.map(({ kind }) => kind)).toEqual(['start', 'answer']);
  });

  it('warns about missing headphones once', () => {
    const run = coachRun({
      events: [20, 200].map((sec) => ({
        type: 'headphonesMissing',
        timestampMs: getTimestampMs(sec),
      })),
    });

    expect(run.getTexts('headphones')).toEqual([
      "No headphones connected, so I'll use the speaker.",
    ]);
  });

  it('follows a change of coach and units in mid-run', () => {
    const settings = { coachId: 'chill', units: 'mi', calloutFrequency: 'low' } as const;
    const run = coachRun({
      phases: [runUntil(1700)],
      events: [{ type: 'settingsChange', settings, timestampMs: getTimestampMs(20) }],
    });

    expect(run.getCallouts('split')).toMatchObject([
      { text: expect.stringMatching(/^Mile one in eight oh three\./), voice: COACHES.chill.voice },
    ]);
  });
});
