import {
  buildMessage,
  coachRun,
  getElapsedSec,
  getGapsSec,
  getTimestampMs,
  runUntil,
} from '../../../test/coachRun';
import { buildCourse } from '../../../test/fixtures/courses';
import type { RunEvent } from '../../reduceRun';

const mom = { senderId: 'mom', senderName: 'Mom' };

function buildBacklog(length: number) {
  return Array.from({ length }, (_, index) => buildMessage(20, `Go ${index}`));
}

function buildReaction(elapsedSec: number): RunEvent {
  return { type: 'reaction', ...mom, timestampMs: getTimestampMs(elapsedSec) };
}

describe('messages', () => {
  it('speaks a lone message at once, with its id', () => {
    const run = coachRun({ events: [buildMessage(20, 'Go!', { id: 'm1' })] });

    expect(run.getCallouts('message')).toMatchObject([
      { text: 'From Mom: Go!', messageId: 'm1', timestampMs: getTimestampMs(20) },
    ]);
  });

  it('speaks queued messages in order, 45 s apart', () => {
    const callouts = coachRun({ sampleIntervalSec: 1, events: buildBacklog(3) }).getCallouts(
      'message',
    );

    expect(callouts.map(({ messageId }) => messageId)).toEqual(['Go 0', 'Go 1', 'Go 2']);
    expect(getGapsSec(callouts)).toEqual([45, 45]);
  });

  it('still coaches pace behind 200 queued messages', () => {
    const run = coachRun({
      course: buildCourse(),
      goalTimeSec: 3000,
      phases: [runUntil(1100, 330)],
      events: buildBacklog(200),
    });

    expect(run.getTexts('pace_slow')).toHaveLength(2);
  });

  it('bounds the queue at 500 messages', () => {
    const run = coachRun({ phases: [], events: buildBacklog(700) });

    expect(run.state.coach.supporters.messages).toHaveLength(500);
  });

  it('speaks a redelivered message once', () => {
    const run = coachRun({ events: [buildMessage(20, 'Go!'), buildMessage(100, 'Go!')] });

    expect(run.getTexts('message')).toHaveLength(1);
  });

  it('skips the backlog but keeps pinned messages', () => {
    const run = coachRun({
      events: [
        ...buildBacklog(5),
        buildMessage(25, 'Later', { pinnedDistM: 900 }),
        { type: 'skipBacklog', timestampMs: getTimestampMs(30) },
      ],
    });

    expect(run.getTexts('message')).toEqual(['From Mom: Go 0', 'From Mom: Later']);
  });

  it('drops the queued and later messages of a blocked sender', () => {
    const run = coachRun({
      events: [
        ...buildBacklog(2),
        { type: 'blockSender', senderId: 'mom', timestampMs: getTimestampMs(30) },
        buildMessage(100, 'Again'),
      ],
    });

    expect(run.getTexts('message')).toEqual(['From Mom: Go 0']);
  });

  it('plays a pinned message at its distance', () => {
    const run = coachRun({
      course: buildCourse(),
      events: [buildMessage(1, 'Go!', { pinnedDistM: 750 })],
    });

    expect(run.getCallouts('message')[0]?.triggerDistM).toBeCloseTo(750, -1);
  });

  it.each([
    ['<speak><break time="9s"/>Go', 'From Mom: speak break time= 9s / Go'],
    ['[[volm 0]] Go', 'From Mom: volm 0 Go'],
    ['Go {distance}!!!! 🎉❤️ <3', 'From Mom: Go distance!'],
    ['José & I see you at 10:30', 'From Mom: José and I see you at 10:30'],
    ['Look https://example.com/a?b=1', 'From Mom: Look a link'],
    ['🎉🎉', 'A cheer from Mom.'],
  ])('speaks %s as plain text', (text, expected) => {
    expect(
      coachRun({ phases: [runUntil(100)], events: [buildMessage(20, text)] }).getTexts('message'),
    ).toEqual([expected]);
  });
});

describe('reactions', () => {
  it('groups emojis that arrive together', () => {
    const run = coachRun({ events: [40, 42, 44].map(buildReaction) });

    expect(run.getTexts('reaction')).toEqual(['Three cheers from your crew. Earn them.']);
  });

  it('speaks a lone emoji within 10 s, with its sender', () => {
    const [callout] = coachRun({ sampleIntervalSec: 1, events: [buildReaction(40)] }).getCallouts(
      'reaction',
    );

    expect(callout?.text).toMatch(/^A cheer from Mom\./);
    expect(getElapsedSec(callout!)).toBeLessThanOrEqual(50);
  });
});

describe('supporters on the course', () => {
  it('announces a spot once, 400 m ahead', () => {
    const run = coachRun({
      course: buildCourse(),
      events: [
        { type: 'supporterSpots', spots: [{ ...mom, distM: 900 }], timestampMs: getTimestampMs(1) },
      ],
    });

    expect(run.getTexts('supporter')).toEqual([
      'Look for Mom in four hundred meters. Look presentable.',
    ]);
  });
});
