import { trackRun } from '../../dev/simulation/trackRun';
import { buildLapCourse, buildOutlineCourse } from '../../test/fixtures/courses';
import {
  expectNear,
  getTimestampMs,
  getTransitions,
  mergeEvents,
  simulatePhases,
  STRAIGHT_COURSE,
} from '../../test/fixtures/tracking';

describe('signal gap', () => {
  const course = buildLapCourse();
  const running = { speedMps: 4, durationSec: 150 };
  const tunnel = [
    running,
    { speedMps: 4, durationSec: 120, hasSignal: false },
    { speedMps: 4, durationSec: 1 },
  ];
  const inputs = mergeEvents(simulatePhases(tunnel, { points: course.points }), {
    type: 'tick',
    timestampMs: getTimestampMs(260),
  });
  const run = trackRun(inputs, { course, goalTimeSec: 1500 });

  it('is a lost signal, not a pause', () => {
    expect(run.history.at(-2)).toMatchObject({
      state: 'running',
      signal: 'lost',
      movingTimeSec: 260,
    });
  });

  it('is not judged as slow', () => {
    expect(run.history.at(-2)!.paceSecPerKm).toBeNull();
    expectNear(run.history.at(-2)!.secondsAhead, 0, 1);
  });

  it('is reported once at each end', () => {
    expect(run.transitions.map(({ type }) => type)).toEqual([
      'signalLost',
      'signalRestored',
      'split',
    ]);
  });

  it('is credited along the route at the first fix after it', () => {
    expectNear(run.progress.distanceM, 271 * 4, 2);
  });

  it('is credited as a straight line without a route', () => {
    expectNear(trackRun(simulatePhases(tunnel)).progress.distanceM, 271 * 4, 1);
  });

  it('is credited when it began during an automatic pause', () => {
    const phases = [running, { speedMps: 0, durationSec: 30 }, ...tunnel.slice(1)];
    const { progress } = trackRun(simulatePhases(phases, { points: course.points }), { course });

    expect(progress.state).toBe('running');
    expectNear(progress.distanceM, 271 * 4, 2);
  });

  it('marks the splits passed within it as stale', () => {
    const samples = simulatePhases([
      running,
      { speedMps: 4, durationSec: 200, hasSignal: false },
      running,
    ]);

    expect(getTransitions(trackRun(samples), 'split')[0]).toMatchObject({
      isStale: true,
      split: { durationSec: 250 },
    });
  });
});

describe('marker correction', () => {
  const course = buildOutlineCourse({ pois: [{ kind: 'water', distM: 2500 }] });
  const samples = simulatePhases([{ speedMps: 5, untilDistM: 1800 }]);
  const correction = {
    type: 'markerCorrection',
    timestampMs: getTimestampMs(340),
    units: 'mi',
  } as const;

  it('continues from the nearest marker', () => {
    const { progress } = trackRun(mergeEvents(samples, correction), { course });

    expect(progress.distanceM).toBeCloseTo(1709.3, 0);
    expect(progress.nextAid?.distanceM).toBeCloseTo(790.7, 0);
  });

  it('does not repeat a split after moving the distance back', () => {
    const run = trackRun(mergeEvents(samples, correction), { course });

    expect(getTransitions(run, 'split').filter(({ units }) => units === 'mi')).toHaveLength(1);
  });

  it('is ignored when the nearest marker is the start', () => {
    const run = trackRun(mergeEvents(samples, { ...correction, timestampMs: getTimestampMs(60) }), {
      course,
    });

    expect(run.progress.distanceM).toBeCloseTo(1800, 0);
  });

  it('is ignored on a route', () => {
    expect(
      trackRun(mergeEvents(samples, correction), { course: STRAIGHT_COURSE }).progress.distanceM,
    ).toBeCloseTo(1800, 0);
  });
});
