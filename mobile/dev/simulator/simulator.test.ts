import { buildCourse, buildOutlineCourse } from '../../test/fixtures/courses';
import { enterCorral, getProgress, launchWithRace, startRace } from '../../test/startRun';

describe('simulator', () => {
  it.each([
    [{ paceSecPerKm: 250 }, { paceSecPerKm: expect.closeTo(250, -1) }],
    [{ gait: 'walk' }, { motion: 'walking' }],
    [{ gait: 'stop' }, { state: 'paused' }],
    [{ gps: 'lost' }, { signal: 'lost' }],
    [{ gps: 'weak' }, { signal: 'weak' }],
    [{ isOffCourse: true }, { isOffCourse: true }],
  ] as const)('shows the controls %j in the run', async (controls, expectedProgress) => {
    const app = await launchWithRace(buildCourse({ distanceM: 2000 }));
    await startRace(app);
    await app.simulator.advanceToDistance(100);

    app.simulator.setControls(controls);
    await app.simulator.advanceSeconds(180);

    expect(getProgress(app)).toMatchObject(expectedProgress);
  });

  it('runs a race without a route once Start is tapped', async () => {
    const app = await launchWithRace(buildOutlineCourse());
    await enterCorral(app);

    await app.getAccount().runController.dispatchEvent({ type: 'start' });
    await app.simulator.advanceSeconds(160);

    expect(getProgress(app).distanceM).toBeCloseTo(500, -2);
  });
});
