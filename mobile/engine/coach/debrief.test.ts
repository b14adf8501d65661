import {
  buildQuestion,
  coachRun,
  getTimestampMs,
  runUntil,
  type CoachRunOptions,
} from '../../test/coachRun';
import { buildCourse } from '../../test/fixtures/courses';
import { reviewRun } from '../reviewRun';
import { PHRASE_SETS } from './phrases';

const race = { course: buildCourse({ distanceM: 4000 }), goalTimeSec: 1200 };

function getDebrief(options: CoachRunOptions) {
  return reviewRun({ ...coachRun(options), memory: [] }).summary.debrief;
}

describe('the debrief', () => {
  it('gives the facts, then the verdict in character', () => {
    expect(getDebrief({ ...race, phases: [runUntil(3000), runUntil(4020, 270)] })).toBe(
      '4.0 km in 19:30, 0:30 under your goal. The second half was 0:30 faster than the first. ' +
        `Your fastest was kilometer 4, in 4:30. ${PHRASE_SETS.strict.remarks.debriefGoalMet[0]}`,
    );
  });

  it('does not compare a race that was ended early with its goal', () => {
    const debrief = getDebrief({
      ...race,
      coachId: 'roast',
      events: [{ type: 'finish', timestampMs: getTimestampMs(420) }],
    });

    expect(debrief).toMatch(/^1\.4 km in 7:00, at 5:0\d \/km\. No roast today\./);
  });

  it('drops the character after distress', () => {
    const debrief = getDebrief({ coachId: 'roast', events: [buildQuestion(200, 'I feel dizzy')] });

    expect(debrief).toMatch(/get checked by a medical professional before you run again\.$/);
  });

  it('describes a run without any distance', () => {
    const debrief = getDebrief({
      phases: [],
      events: [{ type: 'finish', timestampMs: getTimestampMs(5) }],
    });

    expect(debrief).toMatch(/^0\.0 km in 0:0\d\. /);
  });
});
