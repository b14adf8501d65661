import { coachRun, runUntil } from '../../../test/coachRun';
import { buildCourse } from '../../../test/fixtures/courses';

const firstHill = { startDistM: 1200, endDistM: 1600, avgGradePct: 4 };

describe('hill callouts', () => {
  it('announces the approach, the climb and the crest once each', () => {
    const run = coachRun({ course: buildCourse({ hills: [firstHill] }), phases: [runUntil(1900)] });

    expect(run.getTexts('hill', 'hill_climb', 'hill_crest')).toEqual([
      'Hill in eight hundred meters. This is what the training was for.',
      'Climbing: four hundred meters at four percent. Shorten the stride. Hold the effort.',
      "That's the top. Run over it. No sightseeing.",
    ]);
  });

  it('names the hardest of several climbs', () => {
    const hills = [
      firstHill,
      { startDistM: 2600, endDistM: 3200, avgGradePct: 5, name: 'Mill Hill' },
    ];
    const run = coachRun({ course: buildCourse({ hills }), units: 'mi', phases: [runUntil(1900)] });

    expect(run.getTexts('hill')[1]).toMatch(/^Mill Hill, the hardest climb, in half a mile\./);
  });

  it('tells the next hill apart from the one under way', () => {
    const hills = [firstHill, { startDistM: 2200, endDistM: 2400, avgGradePct: 3 }];

    expect(coachRun({ course: buildCourse({ hills }) }).getTexts('hill')[1]).toMatch(
      /^Another hill in /,
    );
  });
});
