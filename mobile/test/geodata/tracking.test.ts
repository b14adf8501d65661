import {
  listCertifiedRecordings,
  measureRecordingErrorPct,
  measureRouteAccuracy,
  readRecording,
} from '../../dev/bench/recordedAccuracy';
import {
  measureDistanceErrorPct,
  measurePositionErrorsM,
  simulateNoisyRace,
} from '../../dev/bench/simulatedAccuracy';
import { getQuantile } from '../../dev/bench/statistics';
import { buildRouteCourse, listRoutes, readRoutePoints } from '../../dev/data/geodata';
import { trackRun } from '../../dev/simulation/trackRun';
import { getMean } from '../../lib/math';

function getRoute(raceId: string) {
  return listRoutes().find(({ raceSlug }) => raceSlug === raceId)!;
}

describe('recordings on their routes', () => {
  it.each([
    ['boston-marathon-2016.csv', 'boston-marathon'],
    ['houston-marathon-2026.csv', 'houston-marathon'],
  ])('measures %s within 0.2%%, with no jump at the finish', (file, raceId) => {
    const { errorPct, finishJumpM } = measureRouteAccuracy(
      file,
      buildRouteCourse(getRoute(raceId)),
    );

    expect(errorPct).toBeLessThan(0.2);
    expect(Math.abs(finishJumpM)).toBeLessThan(20);
  });

  it.each([
    ['twin-cities-marathon-2014.csv', 'twin-cities-marathon'],
    ['little-rock-marathon-2012.csv', 'little-rock-marathon'],
  ])('beats the baseline on the changed course of %s, with no false turn', (file, raceId) => {
    const result = measureRouteAccuracy(file, buildRouteCourse(getRoute(raceId)));

    expect(result.errorPct).toBeLessThan(result.baselineErrorPct);
    expect(result.turnCalloutCount).toBeGreaterThan(0);
    expect(result.falseTurnCalloutCount).toBe(0);
  });
});

describe('recordings without a route', () => {
  it('measures certified races with a mean error under 1%', () => {
    const errorsPct = listCertifiedRecordings().map(
      ({ file, trueDistanceM }) => measureRecordingErrorPct(file, trueDistanceM).engine,
    );

    expect(getMean(errorsPct)).toBeLessThan(1);
  });

  it('measures 7,200 m on a track within 1.5%', () => {
    expect(measureRecordingErrorPct('track-400m-garmin-track-mode.csv', 7200).engine).toBeLessThan(
      1.5,
    );
  });

  it('pauses a phone that stands still, with less than 5 m', () => {
    const { progress } = trackRun(readRecording('stationary-phone.csv'));

    expect(progress.state).toBe('paused');
    expect(progress.distanceM).toBeLessThan(5);
  });

  it.each([
    ['run-walk-half-marathon.csv', true],
    ['krakow-half-marathon-2025.csv', false],
  ])('sets hasWalkRunPattern for %s to %s', (file, expected) => {
    expect(trackRun(readRecording(file)).progress.hasWalkRunPattern).toBe(expected);
  });
});

describe.each(['big-apple-half-marathon', 'hyannis-marathon', 'chicago-marathon'])(
  'a simulated race on %s',
  (raceId) => {
    const route = getRoute(raceId);
    const samples = simulateNoisyRace(readRoutePoints(route), 1);

    it('has a p95 position error within 30 m, and none of 150 m', () => {
      const errorsM = measurePositionErrorsM(samples, buildRouteCourse(route)).engine;

      expect(getQuantile(errorsM, 0.95)).toBeLessThanOrEqual(30);
      expect(getQuantile(errorsM, 1)).toBeLessThan(150);
    });

    it('has half the baseline error without the route', () => {
      const { engine, baseline } = measureDistanceErrorPct(samples);

      expect(engine).toBeLessThan(baseline / 2);
    });
  },
);
