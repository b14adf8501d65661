import fc from 'fast-check';

import { offsetPosition } from '../../lib/geo';
import { buildCourse, buildOutlineCourse, COURSE_ORIGIN } from '../../test/fixtures/courses';
import { getTimestampMs } from '../../test/fixtures/tracking';
import { trackRun } from '../../dev/simulation/trackRun';
import { zRunSummary } from '../../api/zod.gen';
import { buildRunSummary } from '../summary';
import { reduceTracking, type TrackingEvent, trackingStateSchema } from '.';

const PARAMETERS = { seed: 20_260_420, numRuns: 60 };

const path = [
  { x: 0, y: 0 },
  { x: 0, y: 600 },
  { x: 8, y: 600 },
  { x: 8, y: 0 },
];
const options = fc.constantFrom(
  {},
  { course: buildCourse({ path }), goalTimeSec: 400 },
  { course: buildCourse({ distanceM: 1200 }), tapsStart: false },
  { course: buildOutlineCourse({ distanceM: 1200 }), goalTimeSec: 400 },
);

const anyNumber = fc.oneof(fc.constantFrom(NaN, Infinity, -Infinity, 0, -1, 900), fc.double());
const move = fc.record({
  count: fc.integer({ min: 1, max: 25 }),
  intervalSec: fc.constantFrom(1, 1, 1, 0, 0.2, -1, -30, 7, 200),
  x: fc.constantFrom(0, 0, 0, 1, -2, 400),
  y: fc.constantFrom(0, 0.4, 3, 3, 11, -3, 70, 5000),
});
const command = fc.oneof(
  fc.record({ type: fc.constantFrom('tick', 'start', 'pause', 'resume') }),
  fc.record({ type: fc.constant('goalChange'), goalTimeSec: fc.option(anyNumber) }),
  fc.record({ type: fc.constant('heartRate'), heartRateBpm: anyNumber }),
  fc.record({ type: fc.constant('markerCorrection'), units: fc.constantFrom('km', 'mi') }),
  fc.record({
    type: fc.constant('location'),
    lat: anyNumber,
    lon: anyNumber,
    accuracyM: anyNumber,
    speedMps: anyNumber,
    altitudeM: anyNumber,
  }),
);

/** Stretches of movement with duplicates, reversed time, gaps and jumps, between other events. */
const events = fc
  .array(fc.oneof(move, move, command), { maxLength: 25, size: 'max' })
  .map((steps) => {
    const offset = { x: 0, y: -10 };
    let elapsedSec = 0;
    return steps.flatMap((step): TrackingEvent[] => {
      if ('type' in step) return [{ ...step, timestampMs: getTimestampMs(++elapsedSec) }];
      return Array.from({ length: step.count }, () => {
        offset.x += step.x;
        offset.y += step.y;
        elapsedSec += step.intervalSec;
        const position = offsetPosition(COURSE_ORIGIN, offset);
        return {
          type: 'location',
          timestampMs: getTimestampMs(elapsedSec),
          accuracyM: null,
          ...position,
        };
      });
    });
  });

function listNumbers(value: unknown): number[] {
  if (typeof value === 'number') return [value];
  return value && typeof value === 'object' ? Object.values(value).flatMap(listNumbers) : [];
}

describe('reduceTracking, for any sequence of events', () => {
  it('keeps every figure finite, and distance and time not negative', () => {
    const property = fc.property(events, options, (inputs, runOptions) => {
      const invalid = trackRun(inputs, runOptions).history.find(
        (progress) =>
          !listNumbers(progress).every(Number.isFinite) ||
          progress.distanceM < 0 ||
          progress.movingTimeSec < 0,
      );

      expect(invalid).toBeUndefined();
    });
    fc.assert(property, PARAMETERS);
  });

  it('continues identically from a checkpoint', () => {
    const property = fc.property(events, options, fc.nat(), (inputs, runOptions, index) => {
      const checkpointIndex = 1 + (index % (inputs.length + 1));
      const { state, context } = trackRun(inputs.slice(0, checkpointIndex), runOptions);
      const restored = trackingStateSchema.parse(JSON.parse(JSON.stringify(state)));
      const continued = inputs
        .slice(checkpointIndex)
        .reduce((current, event) => reduceTracking(current, event, context).state, restored);

      expect(JSON.parse(JSON.stringify(continued))).toEqual(
        JSON.parse(JSON.stringify(trackRun(inputs, runOptions).state)),
      );
    });
    fc.assert(property, PARAMETERS);
  });

  it('does not modify the state that it is given', () => {
    const property = fc.property(events, options, (inputs, runOptions) => {
      const middleIndex = Math.ceil(inputs.length / 2);
      const { state, context } = trackRun(inputs.slice(0, middleIndex), runOptions);
      const expected = JSON.stringify(state);
      inputs
        .slice(middleIndex)
        .reduce((current, event) => reduceTracking(current, event, context).state, state);

      expect(JSON.stringify(state)).toBe(expected);
    });
    fc.assert(property, PARAMETERS);
  });

  it('keeps the state under 8 kB', () => {
    const property = fc.property(events, options, (inputs, runOptions) => {
      expect(JSON.stringify(trackRun(inputs, runOptions).state).length).toBeLessThan(8000);
    });
    fc.assert(property, PARAMETERS);
  });

  it('gives a summary that the server accepts', () => {
    const property = fc.property(events, options, (inputs, runOptions) => {
      const summary = buildRunSummary(trackRun(inputs, runOptions));

      expect(
        zRunSummary.safeParse({ ...summary, coachId: 'hype', debrief: '' }).error,
      ).toBeUndefined();
    });
    fc.assert(property, PARAMETERS);
  });
});
