import * as engine from '../../engine/reduceRun';
import { SEC_PER_HOUR } from '../../lib/units';
import { registerCleanup } from '../../test/cleanup';
import { buildCourse } from '../../test/fixtures/courses';
import { launchApp } from '../../test/launchApp';
import { muteWarnings } from '../../test/muteWarnings';
import {
  enterCorral,
  getDistanceErrorM,
  getProgress,
  launchIntoQuickRun,
  launchWithRace,
  raceToDistance,
} from '../../test/startRun';

const COURSE = buildCourse({ distanceM: 5000, pois: [{ kind: 'water', distM: 1200 }] });

describe('re-entry', () => {
  it('resumes with the prior distance', async () => {
    const app = await raceToDistance(COURSE, 500);

    const relaunchedApp = await launchApp(app.killApp());

    expect(getDistanceErrorM(relaunchedApp)).toBeLessThan(10);
  });

  it('resumes when the engine fails on a replayed sample', async () => {
    muteWarnings();
    const app = await launchIntoQuickRun();
    await app.simulator.advanceSeconds(25);
    const reduceRun = jest.spyOn(engine, 'reduceRun').mockImplementationOnce(() => {
      throw new Error('Engine fault');
    });
    registerCleanup(() => reduceRun.mockRestore());

    const relaunchedApp = await launchApp(app.killApp());

    expect(reduceRun.mock.calls[0]![1].type).toBe('location');
    expect(getDistanceErrorM(relaunchedApp)).toBeLessThan(10);
  });

  it('returns to the corral', async () => {
    const app = await launchWithRace(COURSE);
    await enterCorral(app, 1500);

    const relaunchedApp = await launchApp(app.killApp(60));

    expect(getProgress(relaunchedApp)).toMatchObject({ state: 'corral', goalTimeSec: 1500 });
  });

  it('credits a gap of 10 minutes', async () => {
    const app = await raceToDistance(COURSE, 500);

    const relaunchedApp = await launchApp(app.killApp(600));
    await relaunchedApp.simulator.advanceSeconds(30);

    expect(getDistanceErrorM(relaunchedApp)).toBeLessThan(10);
  });

  it('does not announce a station that was passed in the gap', async () => {
    const app = await raceToDistance(COURSE, 500);

    const relaunchedApp = await launchApp(app.killApp(600));
    await relaunchedApp.simulator.advanceSeconds(30);

    expect(relaunchedApp.getSpokenTexts().join(' ')).not.toMatch(/water/i);
  });

  it('stays paused', async () => {
    const app = await raceToDistance(COURSE, 200);
    await app.getAccount().runController.dispatchEvent({ type: 'pause' });

    const relaunchedApp = await launchApp(app.killApp(600));

    expect(getProgress(relaunchedApp)).toMatchObject({ state: 'paused', pauseCause: 'manual' });
  });

  it('speaks a message that was queued before the kill', async () => {
    const app = await launchIntoQuickRun();
    const message = {
      id: 'message-1',
      senderId: 'sender-1',
      senderName: 'Supporter',
      text: 'Flying!',
    };
    await app.getAccount().runController.dispatchEvent({ type: 'message', message });

    const relaunchedApp = await launchApp(app.killApp(5));
    await relaunchedApp.simulator.advanceSeconds(45);

    expect(relaunchedApp.getSpokenTexts()).toContainEqual(expect.stringContaining('Flying!'));
  });

  it.each(['tick', 'pause'] as const)('abandons and uploads a run 6 h after a %s', async (type) => {
    const app = await raceToDistance(COURSE, 500);
    await app.getAccount().runController.dispatchEvent({ type });

    const relaunchedApp = await launchApp(app.killApp(6 * SEC_PER_HOUR + 60));
    await relaunchedApp.getAccount().syncAccount();

    expect(app.server.data.runs).toMatchObject([
      { state: 'abandoned', distanceM: expect.closeTo(500, -1.5) },
    ]);
  });

  it('speaks nothing when it abandons a run', async () => {
    const app = await launchIntoQuickRun();

    const relaunchedApp = await launchApp(app.killApp(6 * SEC_PER_HOUR + 60));

    expect(getProgress(relaunchedApp).state).toBe('abandoned');
    expect(relaunchedApp.getSpokenTexts()).toEqual([]);
  });
});
