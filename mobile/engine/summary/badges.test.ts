import type { RunPhase } from '../../dev/simulation/simulateRun';
import { type TrackOptions, trackRun } from '../../dev/simulation/trackRun';
import { HALF_MARATHON_M, MARATHON_M } from '../../lib/units';
import { buildCourse } from '../../test/fixtures/courses';
import {
  getTimestampMs,
  mergeEvents,
  simulatePhases,
  trackFinishedRun,
} from '../../test/fixtures/tracking';
import { getEarnedBadgeCodes } from '.';

const course = buildCourse({
  distanceM: 3000,
  hills: [{ startDistM: 1000, endDistM: 1600, avgGradePct: 5 }],
});
const TO_FINISH = { speedMps: 4, untilDistM: 3000 };

function getCodes(phases: RunPhase[], options: TrackOptions = { course }) {
  const samples = simulatePhases(phases).filter((_, index) => index % 5 === 0);
  return getEarnedBadgeCodes(trackFinishedRun(samples, options));
}

describe('getEarnedBadgeCodes', () => {
  it('gives a short Quick Run only first_run', () => {
    expect(getCodes([{ speedMps: 4, untilDistM: 400 }], {})).toEqual(['first_run']);
  });

  it('gives nothing for a run that is not finished', () => {
    expect(getEarnedBadgeCodes(trackRun(simulatePhases([TO_FINISH])))).toEqual([]);
  });

  it('gives a steady race first_run, first_race and hardest_climb', () => {
    expect(getCodes([TO_FINISH])).toEqual(['first_run', 'first_race', 'hardest_climb']);
  });

  it('gives no race badge for a race ended early', () => {
    expect(getCodes([{ speedMps: 4, untilDistM: 2500 }], { course, goalTimeSec: 900 })).toEqual([
      'first_run',
    ]);
  });

  it('gives negative_split for a faster second half', () => {
    expect(getCodes([{ speedMps: 3.9, untilDistM: 1500 }, TO_FINISH])).toContain('negative_split');
  });

  it.each([
    ['walk', 1.4],
    ['stop', 0],
  ])('withholds hardest_climb after a %s on it', (_, speedMps) => {
    expect(
      getCodes([{ speedMps: 4, untilDistM: 1300 }, { speedMps, durationSec: 30 }, TO_FINISH]),
    ).not.toContain('hardest_climb');
  });

  it('gives hardest_climb despite a walk elsewhere', () => {
    expect(
      getCodes([{ speedMps: 4, untilDistM: 2000 }, { speedMps: 1.4, durationSec: 30 }, TO_FINISH]),
    ).toContain('hardest_climb');
  });

  it.each([
    [750, true],
    [749, false],
  ])('with a goal of %s s and a time of 750 s, includes goal_met: %s', (goalTimeSec, expected) => {
    expect(getCodes([TO_FINISH], { course, goalTimeSec }).includes('goal_met')).toBe(expected);
  });

  it('withholds goal_met for a goal relaxed in mid-race', () => {
    const inputs = mergeEvents(simulatePhases([TO_FINISH]), {
      type: 'goalChange',
      timestampMs: getTimestampMs(600),
      goalTimeSec: 900,
    });

    expect(
      getEarnedBadgeCodes(trackFinishedRun(inputs, { course, goalTimeSec: 700 })),
    ).not.toContain('goal_met');
  });

  it.each([
    [10_000, 'finished_10k'],
    [HALF_MARATHON_M, 'finished_half'],
    [MARATHON_M, 'finished_marathon'],
  ])('gives a race of %s m only %s', (distanceM, expected) => {
    const codes = getCodes([{ speedMps: 6, untilDistM: distanceM }], {
      course: buildCourse({ distanceM }),
    });

    expect(codes.filter((code) => code.startsWith('finished_'))).toEqual([expected]);
  });

  it.each([
    [3.9, true],
    [3.4, false],
  ])('for 3 km at 4 m/s and 2 km at %s m/s, includes even_pacing: %s', (speedMps, expected) => {
    expect(getCodes([TO_FINISH, { speedMps, untilDistM: 5100 }], {}).includes('even_pacing')).toBe(
      expected,
    );
  });
});
