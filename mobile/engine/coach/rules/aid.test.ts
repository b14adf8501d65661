import { coachRun, runUntil } from '../../../test/coachRun';
import { buildCourse } from '../../../test/fixtures/courses';

const water = { kind: 'water', distM: 1200 } as const;
const course = buildCourse({ pois: [water] });

describe('aid callouts', () => {
  it('says nothing 450 m before water', () => {
    expect(coachRun({ course, phases: [runUntil(750)] }).getTexts('aid')).toEqual([]);
  });

  it('speaks exactly one callout on advancing to 390 m before water', () => {
    expect(coachRun({ course, phases: [runUntil(810)] }).getTexts('aid')).toEqual([
      'Water in four hundred meters. Pick a cup. Commit.',
    ]);
  });

  it('does not repeat the callout during a slow approach', () => {
    expect(coachRun({ course, phases: [runUntil(1300, 480)] }).getTexts('aid')).toHaveLength(1);
  });

  it('merges two stations that are under 60 s apart', () => {
    const run = coachRun({ course: buildCourse({ pois: [water, { kind: 'aid', distM: 1350 }] }) });

    expect(run.getTexts('aid')).toEqual([
      expect.stringContaining(
        'Water in four hundred meters, and more one hundred fifty meters later.',
      ),
    ]);
  });

  it('mentions toilets at the same stop', () => {
    const run = coachRun({
      course: buildCourse({ pois: [water, { kind: 'toilet', distM: 1200 }] }),
    });

    expect(run.getTexts('aid')[0]).toMatch(/^Water and toilets in /);
  });

  it('announces unconfirmed data as expected', () => {
    const run = coachRun({ course: { ...course, aidStatus: 'expected' }, units: 'mi' });

    expect(run.getTexts('aid')[0]).toMatch(/^Water expected in a quarter mile\./);
  });

  it('computes the distance when it speaks', () => {
    const phases = [runUntil(700), { ...runUntil(1000), hasSignal: false }, runUntil(1300)];

    expect(coachRun({ course, phases }).getTexts('aid')[0]).toMatch(/^Water in two hundred meters/);
  });

  it('drops a station that was passed without a signal', () => {
    const phases = [runUntil(700), { ...runUntil(1250), hasSignal: false }, runUntil(1500)];

    expect(coachRun({ course, phases }).getTexts('aid')).toEqual([]);
  });
});
