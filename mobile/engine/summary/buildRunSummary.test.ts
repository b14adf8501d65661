import { getSum } from '../../lib/math';
import { MARATHON_M } from '../../lib/units';
import { buildCourse, buildLapCourse } from '../../test/fixtures/courses';
import {
  expectNear,
  getTimestampMs,
  getTransitions,
  simulatePhases,
  trackFinishedRun,
} from '../../test/fixtures/tracking';
import { buildRunSummary, buildThumbnail } from '.';

const course = buildCourse({
  distanceM: 3500,
  hills: [{ startDistM: 1000, endDistM: 2000, avgGradePct: 4 }],
});
const samples = simulatePhases(
  [
    { speedMps: 4, untilDistM: 1400 },
    { speedMps: 0, durationSec: 90 },
    { speedMps: 4, untilDistM: 3550 },
  ],
  { noiseSigmaM: 3 },
);
const race = trackFinishedRun(samples, { course, goalTimeSec: 900 });
const quickRun = trackFinishedRun(samples);

describe.each([
  ['race', race],
  ['Quick Run', quickRun],
])('the splits of a %s', (_, run) => {
  const { splits } = buildRunSummary(run);

  it.each(['km', 'mi'] as const)('equal the spoken splits in %s', (units) => {
    const spoken = getTransitions(run, 'split').filter((transition) => transition.units === units);

    expect(spoken.map(({ split }) => split)).toMatchObject(splits[units].slice(0, -1));
  });

  it('sum to its time and distance', () => {
    expect(getSum(splits.mi.map(({ durationSec }) => durationSec))).toBe(
      Math.round(run.progress.timerSec),
    );
    expect(getSum(splits.mi.map(({ distanceM }) => distanceM))).toBeCloseTo(
      run.progress.distanceM,
      1,
    );
  });
});

describe('buildRunSummary', () => {
  it('counts a stop in a race split but not in a Quick Run split', () => {
    expectNear(buildRunSummary(race).splits.km[1]!.durationSec, 340, 3);
    expectNear(buildRunSummary(quickRun).splits.km[1]!.durationSec, 250, 5);
  });

  it('has planned splits that sum to the goal', () => {
    expect(getSum(buildRunSummary(race).splits.km.map((split) => split.plannedDurationSec!))).toBe(
      900,
    );
  });

  it('leaves a stop out of the pace profile', () => {
    expect(
      Math.max(...buildRunSummary(race).profile.map(({ paceSecPerKm }) => paceSecPerKm!)),
    ).toBeLessThan(300);
  });

  it('counts only the climbing done in a race that ended early', () => {
    const run = trackFinishedRun(simulatePhases([{ speedMps: 4, untilDistM: 1500 }]), { course });

    expectNear(buildRunSummary(run).elevationGainM, 20, 2);
  });

  it('takes the elevation gain of a Quick Run from altitude, without its noise', () => {
    const withAltitude = samples.map((sample, index) => ({
      ...sample,
      altitudeM: Math.min(sample.trueDistM, 1000) * 0.03 + 1.5 * Math.sin(index / 12),
    }));

    expectNear(buildRunSummary(trackFinishedRun(withAltitude)).elevationGainM, 30, 3);
  });

  it('leaves unknown values null', () => {
    expect(buildRunSummary(quickRun)).toMatchObject({
      averageHr: null,
      maxHr: null,
      elevationGainM: null,
      goalTimeSec: null,
    });
  });

  it('includes heart rate that the watch delivers after the run', () => {
    const run = trackFinishedRun(simulatePhases([{ speedMps: 4, durationSec: 99 }]));
    const heartRates = [
      { timestampMs: getTimestampMs(75), heartRateBpm: 160 },
      { timestampMs: getTimestampMs(25), heartRateBpm: 140 },
    ];

    expect(buildRunSummary({ ...run, heartRates })).toMatchObject({ averageHr: 150, maxHr: 160 });
  });

  it('leaves out the samples from before a restart', () => {
    const early = simulatePhases(
      [
        { speedMps: 1, untilDistM: 0 },
        { speedMps: 4, untilDistM: 1200 },
      ],
      { startDistM: -300 },
    );
    const { profile, route } = buildRunSummary(trackFinishedRun(early, { course }));

    expect(profile[1]!.paceSecPerKm).toBe(250);
    expect(route[0]!.lat).toBeGreaterThanOrEqual(course.points[0]!.lat);
  });

  it('summarizes a run without samples', () => {
    const summary = buildRunSummary(trackFinishedRun([{ type: 'tick', timestampMs: 0 }]));

    expect(summary).toMatchObject({ splits: { km: [], mi: [] }, profile: [], route: [] });
  });

  it('limits the profile and the route of a noisy marathon', () => {
    const { points } = buildCourse({ distanceM: MARATHON_M });
    const marathon = simulatePhases([{ speedMps: 4, untilDistM: MARATHON_M }], {
      points,
      noiseSigmaM: 20,
    });
    const { profile, route } = buildRunSummary(
      trackFinishedRun(marathon.filter((_, index) => index % 5 === 0)),
    );

    expect(profile).toHaveLength(240);
    expect(route.length).toBeLessThanOrEqual(500);
  });
});

describe('buildThumbnail', () => {
  it('keeps the ends and the corners of a lap', () => {
    const lap = simulatePhases([{ speedMps: 5, untilDistM: 2000 }], {
      points: buildLapCourse().points,
    });

    expect(buildThumbnail(lap)).toHaveLength(6);
  });
});
