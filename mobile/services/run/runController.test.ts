import { MS_PER_HOUR } from '../../lib/units';
import { buildUser } from '../../test/fixtures/api';
import { buildCourse } from '../../test/fixtures/courses';
import { launchApp, type TestApp } from '../../test/launchApp';
import {
  enterCorral,
  finishRun,
  getProgress,
  isTrackingLocation,
  launchIntoQuickRun,
  launchWithRace,
  setOnline,
  startRace,
} from '../../test/startRun';

const COURSE = buildCourse({ distanceM: 1000, pois: [{ kind: 'water', distM: 600 }] });

const listRunKeys = (app: TestApp) =>
  [...app.storedItems.keys()].filter((key) => /runs\//i.test(key));

describe('starting', () => {
  it('waits in the corral until the runner crosses the start line', async () => {
    const app = await launchWithRace(COURSE);
    await enterCorral(app);
    await app.simulator.advanceSeconds(20);
    expect(getProgress(app).state).toBe('corral');

    app.simulator.setControls({ gait: 'run' });
    await app.simulator.advanceToDistance(50);

    expect(app.server.data.runs).toMatchObject([{ state: 'running', raceId: COURSE.raceId }]);
  });

  it('creates one run for a double tap', async () => {
    const app = await launchApp();
    const { prepareRun } = app.getAccount().runController;

    await Promise.all([prepareRun({ race: null }), prepareRun({ race: null })]);
    await app.getAccount().syncAccount();

    expect(app.server.data.runs).toHaveLength(1);
  });

  it('creates no run when location updates cannot start', async () => {
    const app = await launchApp();
    jest.spyOn(app.platform.location, 'startUpdates').mockRejectedValue(new Error('Denied'));

    await expect(app.getAccount().runController.prepareRun({ race: null })).rejects.toThrow(
      'Denied',
    );

    expect(listRunKeys(app)).toEqual([]);
  });

  it('uses a coach that was chosen offline', async () => {
    const app = await launchApp({ data: { user: buildUser({ coachId: 'hype' }) } });
    const { runController, syncQueue } = app.getAccount();
    await setOnline(app, false);
    await syncQueue.enqueueWrite({ kind: 'updateAccount', update: { coachId: 'strict' } });

    await runController.prepareRun({ race: null });
    await app.simulator.advanceSeconds(1);

    expect(app.platform.device.getState().spokenLines[0]?.voice.voiceId).toBe('strict');
  });

  it('leaves nothing behind when the runner leaves the corral', async () => {
    const app = await launchWithRace(COURSE);
    await enterCorral(app);
    await app.simulator.advanceSeconds(10);

    await app.getAccount().runController.leaveCorral();

    expect(listRunKeys(app)).toEqual([]);
    expect(app.server.data.runs).toEqual([]);
    expect(isTrackingLocation(app)).toBe(false);
  });

  it('stops GPS after 8 h in the corral', async () => {
    const app = await launchWithRace(COURSE);
    await enterCorral(app);

    app.platform.clock.advanceTime(8 * MS_PER_HOUR);
    await app.platform.waitUntilIdle();

    expect(isTrackingLocation(app)).toBe(false);
  });
});

describe('running', () => {
  it('uploads the samples once a minute', async () => {
    const app = await launchIntoQuickRun();

    await app.simulator.advanceSeconds(200);

    expect(app.server.getRequests(/samples$/)).toHaveLength(3);
  });

  it('reports a pause to the server', async () => {
    const app = await launchIntoQuickRun();

    await app.getAccount().runController.dispatchEvent({ type: 'pause' });
    await app.platform.waitUntilIdle();

    expect(app.server.data.runs).toMatchObject([{ state: 'paused' }]);
  });

  it('stops the current line and restores the music on mute', async () => {
    const app = await launchIntoQuickRun();
    await app.platform.waitUntilIdle();
    expect(app.platform.device.getState().isMusicDucked).toBe(true);

    await app.getAccount().runController.dispatchEvent({ type: 'mute', isMuted: true });
    await app.platform.waitUntilIdle();

    expect(app.platform.device.getState().isMusicDucked).toBe(false);
  });

  it('tells a subscriber when a message has been spoken', async () => {
    const app = await launchIntoQuickRun();
    const { dispatchEvent, subscribe } = app.getAccount().runController;
    const onCalloutSpoken = jest.fn();
    subscribe({ onCalloutSpoken });

    const message = { id: 'message-1', senderId: 'sender-1', senderName: 'Supporter', text: 'Go!' };
    await dispatchEvent({ type: 'message', message });
    await app.simulator.advanceSeconds(45);

    expect(onCalloutSpoken).toHaveBeenCalledWith(
      expect.objectContaining({ messageId: 'message-1' }),
    );
  });

  it('updates the screens only while the app is in the foreground', async () => {
    const app = await launchIntoQuickRun();
    const onVisibleUpdate = jest.fn();
    app.platform.device.setState({ isForeground: false });
    app.getAccount().visibleRunStore.subscribe(onVisibleUpdate);

    await app.simulator.advanceSeconds(30);
    app.platform.device.setState({ isForeground: true });

    expect(onVisibleUpdate).toHaveBeenCalledTimes(1);
    expect(app.getAccount().visibleRunStore.getState().run?.progress.timerSec).toBe(30);
  });
});

describe('finishing', () => {
  it('opens, starts and finishes a race offline, and uploads all of it later', async () => {
    const onlineApp = await launchWithRace(COURSE);
    const app = await launchApp({ ...onlineApp.killApp(), conditions: { isOnline: false } });
    await startRace(app, 330);
    await app.simulator.advanceToDistance(1100);

    await setOnline(await launchApp(app.killApp(3600)), true);

    const { runs, samples } = app.server.data;
    expect(runs).toMatchObject([
      {
        state: 'finished',
        isComplete: true,
        distanceM: 1000,
        summary: { goalTimeSec: 330, splits: { km: [{ durationSec: 320 }] } },
        callouts: expect.arrayContaining([expect.objectContaining({ kind: 'aid' })]),
        badgeCodes: expect.arrayContaining(['first_run', 'first_race']),
      },
    ]);
    expect(samples.get(runs[0]!.id)?.size).toBeGreaterThan(310);
  });

  it('deletes the samples from the phone once they are uploaded', async () => {
    const app = await launchIntoQuickRun();
    await app.simulator.advanceSeconds(90);

    await finishRun(app);
    await app.getAccount().syncAccount();

    expect(listRunKeys(app)).toEqual([]);
  });

  it('keeps GPS on for the finish callout and then stops it', async () => {
    const app = await launchIntoQuickRun();
    await app.simulator.advanceSeconds(30);
    await finishRun(app);
    app.getAccount().runController.dismissRun();

    await app.simulator.advanceSeconds(15);
    expect(isTrackingLocation(app)).toBe(true);
    await app.simulator.advanceSeconds(15);
    expect(isTrackingLocation(app)).toBe(false);
  });

  it('awards the first-run badge once, also for two offline runs', async () => {
    const app = await launchApp();
    await setOnline(app, false);
    for (let runIndex = 0; runIndex < 2; runIndex++) {
      await app.getAccount().runController.prepareRun({ race: null });
      await app.simulator.advanceToDistance(1100);
      await finishRun(app);
    }

    await setOnline(app, true);

    expect(app.server.data.runs.flatMap(({ badgeCodes }) => badgeCodes)).toEqual(['first_run']);
  });

  it('uploads what the coach learned from the run', async () => {
    const app = await launchIntoQuickRun();
    await app.simulator.advanceToDistance(3100);

    await finishRun(app);
    await app.getAccount().syncAccount();

    expect(app.server.data.memory).not.toEqual([]);
  });
});
