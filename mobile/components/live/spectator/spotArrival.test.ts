import { createRunContext } from '../../../engine/tracking';
import { formatTimeOfDay } from '../../../lib/format';
import { buildCourse } from '../../../test/fixtures/courses';
import { buildSnapshot } from '../../../test/fixtures/live';
import { describeSpotArrival } from './spotArrival';

const CONTEXT = createRunContext(buildCourse());

describe('describeSpotArrival', () => {
  it('adds the time to the spot to the time of the position', () => {
    expect(describeSpotArrival(CONTEXT, buildSnapshot(), 6000).title).toBe(
      `At your spot around ${formatTimeOfDay('2026-04-20T14:10:00Z')}`,
    );
  });

  it('uses the goal and the start time before the race', () => {
    const snapshot = buildSnapshot({ state: 'waiting', position: null, goalTimeSec: 3000 });

    expect(describeSpotArrival(CONTEXT, snapshot, 5000).title).toBe(
      `At your spot around ${formatTimeOfDay('2026-05-03T13:25:00Z')}`,
    );
  });

  it('gives no time before a race without a goal', () => {
    const snapshot = buildSnapshot({ state: 'waiting', position: null });

    expect(describeSpotArrival(CONTEXT, snapshot, 5000).title).toBe('Your spot');
  });

  it('reports a spot that the runner has passed', () => {
    expect(describeSpotArrival(CONTEXT, buildSnapshot(), 3000).title).toBe(
      'Already past your spot',
    );
  });
});
