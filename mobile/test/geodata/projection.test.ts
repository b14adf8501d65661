import { measureProjectionErrors, readMajorTestYears } from '../../dev/bench/projectionErrors';

const checkpoints = measureProjectionErrors(readMajorTestYears());

describe('the finish projection, on years that it was not fitted on', () => {
  it.each([
    [20_000, 1.75],
    [30_000, 2],
    [35_000, 2],
  ])('has an error at %s m that is %s times lower than even pace', (distanceM, expectedRatio) => {
    const errors = checkpoints.find((checkpoint) => checkpoint.distanceM === distanceM)!;

    expect(errors.evenPaceErrorSec / errors.modelErrorSec).toBeGreaterThanOrEqual(expectedRatio);
  });

  it('has a range that covers 70 to 90% of finishers at every checkpoint', () => {
    const coverages = checkpoints.map(({ rangeCoverage }) => rangeCoverage);

    expect(Math.min(...coverages)).toBeGreaterThanOrEqual(0.7);
    expect(Math.max(...coverages)).toBeLessThanOrEqual(0.9);
  });
});
