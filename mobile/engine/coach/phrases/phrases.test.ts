import { MARATHON_M } from '../../../lib/units';
import { coachRun, getElapsedSec, getGapsSec, runUntil } from '../../../test/coachRun';
import { buildCourse } from '../../../test/fixtures/courses';
import { COACH_IDS, COACHES } from '../roster';
import { estimateDurationMs, fitsInLine, MAX_LINE_WORD_COUNT } from '../speech/sentences';
import { PHRASE_SETS } from './index';

const marathon = buildCourse({ distanceM: MARATHON_M });
const allPhrases = Object.values(PHRASE_SETS).flatMap(({ remarks, banter }) =>
  [...Object.values(remarks), ...Object.values(banter)].flat(),
);

function findRepeats(lines: string[]) {
  return lines.filter((line, index) => lines.indexOf(line) !== index);
}

function buildMarathon(hourCount: number) {
  const phases = [runUntil(MARATHON_M + 20, (hourCount * 3_600_000) / MARATHON_M)];
  return { course: marathon, calloutFrequency: 'high', phases, sampleIntervalSec: 15 } as const;
}

describe('phrase sets', () => {
  it('share no banter between coaches', () => {
    const lines = Object.values(PHRASE_SETS).flatMap(({ banter }) => Object.values(banter).flat());

    expect(findRepeats(lines)).toEqual([]);
  });

  it.each(COACH_IDS)('repeat no sentence of four words or more within the %s set', (coachId) => {
    const { remarks, banter } = PHRASE_SETS[coachId];
    const sentences = [...Object.values(remarks), ...Object.values(banter)]
      .flat()
      .flatMap((phrase) => phrase.split(/[.!?] ?/))
      .filter((sentence) => sentence.split(' ').length >= 4);

    expect(findRepeats(sentences)).toEqual([]);
  });

  it('fit every phrase in a line', () => {
    expect(allPhrases.filter((phrase) => !fitsInLine(phrase))).toEqual([]);
  });

  it('write numbers as words', () => {
    expect(allPhrases.filter((phrase) => /\d/.test(phrase))).toEqual([]);
  });

  it('mention no body size, age or identity', () => {
    const pattern =
      /\b(fat|skinny|chubby|overweight|diet|your (weight|age)|girl|boy|m[ae]n|wom[ae]n|lady|grandma)\b/i;

    expect(allPhrases.filter((phrase) => pattern.test(phrase))).toEqual([]);
  });

  it('keep races and units out of general banter', () => {
    const lines = Object.values(PHRASE_SETS).flatMap(({ banter }) => [
      ...banter.general,
      ...banter.recovering,
    ]);

    expect(
      lines.filter((line) =>
        /\b(race|bib|finish line|crowd|volunteer|mile|kilometer)s?\b/i.test(line),
      ),
    ).toEqual([]);
  });
});

describe.each(COACH_IDS)('the %s coach', (coachId) => {
  const callouts = coachRun({ ...buildMarathon(4), coachId }).getCallouts('banter');

  it('repeats no banter in a four-hour marathon on high frequency', () => {
    expect(findRepeats(callouts.map(({ text }) => text))).toEqual([]);
  });

  it('has banter for the whole of that marathon', () => {
    expect(Math.max(...getGapsSec(callouts))).toBeLessThan(180);
    expect(getElapsedSec(callouts.at(-1)!)).toBeGreaterThan(4 * 3600 - 180);
  });

  it('speaks in its own voice', () => {
    expect(new Set(callouts.map(({ voice }) => voice))).toEqual(new Set([COACHES[coachId].voice]));
  });

  it('speaks the longest line in under 8 s', () => {
    const line = Array(MAX_LINE_WORD_COUNT).fill('word').join(' ');

    expect(estimateDurationMs(line, COACHES[coachId].voice)).toBeLessThan(8000);
  });
});

describe('banter', () => {
  const slowMarathon = coachRun(buildMarathon(5));

  it('goes quiet in a five-hour marathon rather than repeat', () => {
    expect(findRepeats(slowMarathon.getTexts('banter'))).toEqual([]);
  });

  it('uses no race lines in a Quick Run', () => {
    const run = coachRun({
      coachId: 'strict',
      calloutFrequency: 'high',
      phases: [runUntil(12_000)],
      sampleIntervalSec: 15,
    });
    const { general, quickRun } = PHRASE_SETS.strict.banter;

    expect([...general, ...quickRun]).toEqual(expect.arrayContaining(run.getTexts('banter')));
  });

  it('calls for a last effort only in the last kilometer of a marathon', () => {
    const { closing } = PHRASE_SETS.strict.banter;
    const first = slowMarathon.getCallouts('banter').find(({ text }) => closing.includes(text));

    expect(first?.triggerDistM).toBeGreaterThan(MARATHON_M - 1000);
  });

  it('differs between runs with different seeds', () => {
    const [first, second] = [1, 2].map((seed) =>
      coachRun({ seed, calloutFrequency: 'high' }).getTexts('banter'),
    );

    expect(first).not.toEqual(second);
  });

  it('consoles a runner who fades late in a race', () => {
    const phases = [runUntil(6000), runUntil(8500, 345)];
    const run = coachRun({
      course: buildCourse(),
      goalTimeSec: 3000,
      calloutFrequency: 'high',
      phases,
    });

    expect(run.getTexts('banter')).toContain(PHRASE_SETS.strict.banter.fading[0]);
  });

  it('talks about the climb while on one', () => {
    const course = buildCourse({ hills: [{ startDistM: 100, endDistM: 1400, avgGradePct: 4 }] });
    const [line] = coachRun({ course, calloutFrequency: 'high' }).getTexts('banter');

    expect(PHRASE_SETS.strict.banter.climbing).toContain(line);
  });
});
