import { trackRun } from '../../dev/simulation/trackRun';
import { buildCourse, buildLapCourse, buildOutAndBackCourse } from '../../test/fixtures/courses';
import { expectNear, getTransitions, simulatePhases } from '../../test/fixtures/tracking';

const course = buildCourse({ distanceM: 5000 });

describe('a start that was not observed', () => {
  it.each([
    ['straight', 200, course],
    ['straight', 2000, course],
    ['out-and-back', 1500, buildOutAndBackCourse()],
    ['lap', 900, buildLapCourse()],
  ])('is dated back on the %s course when the signal returns at %i m', (_, untilDistM, course) => {
    const samples = simulatePhases(
      [
        { speedMps: 0, durationSec: 20 },
        { speedMps: 0, durationSec: 600, hasSignal: false },
        { speedMps: 3, untilDistM, hasSignal: false },
        { speedMps: 3, untilDistM: 3000 },
      ],
      { points: course.points, startDistM: -40, noiseSigmaM: 3 },
    );
    const { progress } = trackRun(samples, { course, tapsStart: false });

    expectNear(progress.distanceM, 3000, 20);
    expectNear(progress.elapsedTimeSec, 1000, 20);
  });

  it('is dated back after a position jump across the line', () => {
    const samples = simulatePhases([{ speedMps: 3, untilDistM: 600 }], { startDistM: -60 });
    const laggingSamples = samples.map((sample) =>
      sample.trueDistM < 30 ? { ...samples[0]!, timestampMs: sample.timestampMs } : sample,
    );
    const { progress } = trackRun(laggingSamples, { course, tapsStart: false });

    expectNear(progress.elapsedTimeSec, 200, 1);
  });

  it('is not assumed for a runner who stands beside the course', () => {
    const samples = simulatePhases([{ speedMps: 0, durationSec: 1800 }], {
      startDistM: 200,
      noiseSigmaM: 20,
    });

    expect(trackRun(samples, { course, tapsStart: false }).progress.state).toBe('corral');
  });

  it('is not assumed for a runner who comes to the start along the last leg', () => {
    const outAndBack = buildOutAndBackCourse();
    const samples = simulatePhases([{ speedMps: 2, untilDistM: 4950 }], {
      points: outAndBack.points,
      startDistM: 3000,
    });

    expect(trackRun(samples, { course: outAndBack, tapsStart: false }).progress.state).toBe(
      'corral',
    );
  });

  it('is replaced by the observed crossing after a warm-up on the course', () => {
    const phases = [
      { speedMps: 3, untilDistM: 900 },
      { speedMps: -3, untilDistM: -60 },
      { speedMps: 3, untilDistM: 300 },
    ];
    const run = trackRun(simulatePhases(phases, { startDistM: 450 }), { course, tapsStart: false });

    expectNear(run.progress.elapsedTimeSec, 100, 1);
  });
});

describe('a finish inside a signal gap', () => {
  function trackGap(gapStartDistM: number, gapEndDistM: number) {
    const phases = [
      { speedMps: 4, untilDistM: gapStartDistM },
      { speedMps: 4, untilDistM: gapEndDistM, hasSignal: false },
      { speedMps: 0, durationSec: 600, hasSignal: false },
      { speedMps: 0, durationSec: 30 },
    ];
    return trackRun(simulatePhases(phases), { course });
  }

  it.each([5040, 5400])('is dated at the average pace when the signal returns at %i m', (distM) => {
    const { progress } = trackGap(4600, distM);

    expect(progress).toMatchObject({ state: 'finished', isComplete: true, distanceM: 5000 });
    expectNear(progress.elapsedTimeSec, 1250, 2);
  });

  it('completes the last split', () => {
    const splits = getTransitions(trackGap(4600, 5040), 'split');

    expect(splits.filter(({ units }) => units === 'km')).toHaveLength(5);
  });

  it('is not assumed for a runner who reappears before the line', () => {
    expect(trackGap(4600, 4900).progress.state).not.toBe('finished');
  });

  it('is not assumed for a runner who reappears on a last loop beside the line', () => {
    const path = [
      { x: 0, y: 0 },
      { x: 0, y: 3000 },
      { x: 70, y: 3000 },
      { x: 70, y: 2800 },
    ];
    const loopCourse = buildCourse({ path });
    const phases = [
      { speedMps: 4, untilDistM: 2700 },
      { speedMps: 0.2, untilDistM: 2780, hasSignal: false },
      { speedMps: 0, durationSec: 5 },
    ];
    const samples = simulatePhases(phases, { points: loopCourse.points });

    expect(trackRun(samples, { course: loopCourse }).progress.state).not.toBe('finished');
  });

  it('is not assumed when the gap began over 1 km from the line', () => {
    expect(trackGap(3800, 5400).progress.state).not.toBe('finished');
  });
});
