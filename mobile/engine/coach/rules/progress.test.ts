import { coachRun, getTimestampMs, runUntil } from '../../../test/coachRun';
import { buildCourse } from '../../../test/fixtures/courses';
import { reviewRun } from '../../reviewRun';
import { PHRASE_SETS } from '../phrases';
import { spellSplitTime } from '../speech/quantities';

const race = { course: buildCourse(), goalTimeSec: 3000 };
const { remarks } = PHRASE_SETS.strict;

describe('splits', () => {
  it('gives the time and the margin', () => {
    const run = coachRun({ ...race, phases: [runUntil(2100, 295)] });

    expect(run.getTexts('split')[1]).toBe(
      'Kilometer two in four fifty-five. Ten seconds ahead overall.',
    );
  });

  it('gives the total time when there is no goal', () => {
    expect(coachRun({ phases: [runUntil(2100)] }).getTexts('split')[1]).toBe(
      'Kilometer two in five minutes. Total, ten minutes.',
    );
  });

  it('speaks the times that the summary saves', () => {
    const run = coachRun({ phases: [runUntil(3300, 317.4)], noiseSigmaM: 3 });
    const savedSplits = reviewRun({ ...run, memory: [] }).summary.splits.km.slice(0, 3);

    expect(run.getTexts('split')).toEqual(
      savedSplits.map(({ durationSec }) =>
        expect.stringContaining(` in ${spellSplitTime(durationSec)}.`),
      ),
    );
  });

  it('praises a split that is on plan', () => {
    expect(coachRun({ ...race, phases: [runUntil(3100)] }).getTexts('split')[2]).toContain(
      remarks.splitOnPlan[0],
    );
  });

  it('withholds praise when a slow split has only used up a lead', () => {
    const run = coachRun({ ...race, phases: [runUntil(2000, 280), runUntil(3100, 340)] });

    expect(run.getTexts('split')[2]).toMatch(/Right on plan\.$/);
  });

  it('does not praise a lead that comes from a fast start', () => {
    const run = coachRun({ ...race, phases: [runUntil(3100, 280)] });

    expect(run.getTexts('split')[2]).not.toContain(remarks.splitAhead[0]);
  });
});

describe('milestones', () => {
  it('gives the halfway time to the second, although the split is spoken first', () => {
    const [text] = coachRun({ ...race, phases: [runUntil(5200, 304)] }).getTexts('milestone');

    expect(text).toMatch(/^Halfway in twenty-five minutes twenty seconds\./);
  });

  it('counts down a race', () => {
    const texts = coachRun({ ...race, phases: [runUntil(10_050)] }).getTexts('milestone');

    expect(texts.map((text) => text.split('.')[0])).toEqual([
      'Halfway in twenty-five minutes',
      'Three kilometers to go',
      'One kilometer to go',
      'Four hundred meters to go',
    ]);
  });
});

describe('fuel reminders', () => {
  it('come every 35 minutes in a half marathon', () => {
    const run = coachRun({
      course: buildCourse({ distanceM: 21_098 }),
      phases: [runUntil(15_000)],
    });

    expect(run.getTexts('fuel')).toEqual([
      expect.stringContaining('at thirty-five minutes'),
      expect.stringMatching(/at one hour (ten|eleven)/),
    ]);
  });

  it('are left out of a 10K', () => {
    expect(coachRun({ ...race, phases: [runUntil(6500, 400)] }).getTexts('fuel')).toEqual([]);
  });
});

describe('heart rate', () => {
  it('is reported when a watch supplies it', () => {
    const run = coachRun({
      phases: [runUntil(2500)],
      events: Array.from({ length: 150 }, (_, index) => ({
        type: 'heartRate',
        heartRateBpm: 152,
        timestampMs: getTimestampMs(index * 5),
      })),
    });

    expect(run.getTexts('heart_rate')).toEqual([
      expect.stringMatching(/^Heart rate one hundred fifty-two\./),
    ]);
  });
});
