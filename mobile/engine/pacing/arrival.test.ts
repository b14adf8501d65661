import { buildCourse } from '../../test/fixtures/courses';
import { createRunContext } from '../tracking';
import { getArrivalTimeSec } from './arrival';

const context = createRunContext(buildCourse());
const status = { distanceM: 4000, elapsedTimeSec: 1200, projectedFinishSec: 3120 };

describe('getArrivalTimeSec', () => {
  it('equals the projected finish at the finish', () => {
    expect(getArrivalTimeSec(context, status, 10_000)).toBeCloseTo(3120);
  });

  it('puts more of the slowing in the second half of what remains', () => {
    const arrivalSec = getArrivalTimeSec(context, status, 7000);

    expect(arrivalSec).toBeGreaterThan(2100);
    expect(arrivalSec).toBeLessThan(2160);
  });

  it('is later beyond a climb', () => {
    const hilly = createRunContext(
      buildCourse({ hills: [{ startDistM: 5000, endDistM: 6000, avgGradePct: 5 }] }),
    );

    expect(getArrivalTimeSec(hilly, status, 6000)).toBeCloseTo(
      getArrivalTimeSec(context, status, 6000)! + 40,
    );
  });

  it('spreads the finish time evenly before the start', () => {
    expect(
      getArrivalTimeSec(context, { ...status, distanceM: 0, elapsedTimeSec: 0 }, 5000),
    ).toBeCloseTo(1560);
  });

  it('is null for a point that the runner has passed', () => {
    expect(getArrivalTimeSec(context, status, 3000)).toBeNull();
  });

  it('is null without a projection', () => {
    expect(getArrivalTimeSec(context, { ...status, projectedFinishSec: null }, 7000)).toBeNull();
  });
});
