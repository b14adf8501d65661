import { buildCourse } from '../../test/fixtures/courses';
import { buildShare } from '../../test/fixtures/live';
import { launchApp, type TestApp } from '../../test/launchApp';
import { launchIntoSharedRun } from '../../test/sharedRun';
import {
  enterCorral,
  finishRun,
  getProgress,
  launchIntoQuickRun,
  launchWithRace,
  setOnline,
} from '../../test/startRun';
import { waitUntil } from '../../test/waitUntil';

const getSamples = ({ server }: TestApp) => server.sockets.getPayloads('sample');

function setSharing({ getAccount }: TestApp, isSharing: boolean) {
  return getAccount().syncQueue.enqueueWrite({
    kind: 'saveShare',
    update: { raceId: null, isSharing },
  });
}

describe('a shared run', () => {
  it('emits a position every 2 s', async () => {
    const app = await launchIntoSharedRun();

    await app.simulator.advanceSeconds(20);
    await waitUntil(() => getSamples(app).length >= 10);

    expect(getSamples(app).map(({ t }) => t - getSamples(app)[0]!.t)).toEqual(
      Array.from({ length: 10 }, (_, index) => index * 2000),
    );
  });

  it('marks a paused runner as stopped', async () => {
    const app = await launchIntoSharedRun();
    await app.simulator.advanceSeconds(10);

    await app.getAccount().runController.dispatchEvent({ type: 'pause' });
    await app.simulator.advanceSeconds(40);

    expect(getSamples(app).at(-1)).toMatchObject({ isStopped: true });
  });

  it('emits nothing in the corral', async () => {
    const course = buildCourse();
    const app = await launchWithRace(course, {
      data: { shares: [buildShare({ raceId: course.raceId })] },
    });

    await enterCorral(app);
    await app.simulator.advanceSeconds(40);

    expect(app.server.sockets.getPayloads('run:join')).toHaveLength(1);
    expect(getSamples(app)).toEqual([]);
  });

  it('emits nothing while the GPS signal is lost', async () => {
    const app = await launchIntoSharedRun();
    await app.simulator.advanceSeconds(10);

    app.simulator.setControls({ gps: 'lost' });
    await app.simulator.advanceSeconds(120);

    expect(app.platform.clock.getTimeMs() - getSamples(app).at(-1)!.t).toBeGreaterThan(60_000);
  });

  it('sends the newest position before the backlog after 20 minutes offline', async () => {
    const app = await launchIntoSharedRun();
    await setOnline(app, false);
    await app.simulator.advanceSeconds(1200);
    const uploadCounts: number[] = [];
    app.server.sockets.responders.sample = () => {
      uploadCounts.push(app.server.getRequests(/samples$/).length);
      return { data: null };
    };

    await setOnline(app, true);

    expect(getSamples(app)).toMatchObject([{ distanceM: Math.round(getProgress(app).distanceM) }]);
    expect(uploadCounts).toEqual([0]);
    expect([...app.server.data.samples.values()][0]!.size).toBeGreaterThan(1140);
  });

  it('closes the socket at the finish', async () => {
    const app = await launchIntoSharedRun();

    await finishRun(app);

    expect(app.getAccount().live.connection.store.getState().status).toBe('closed');
  });
});

describe('the sharing switch', () => {
  it('opens no socket while it is off', async () => {
    const app = await launchIntoQuickRun();

    await app.simulator.advanceSeconds(20);

    expect(app.server.sockets.getConnectionCount()).toBe(0);
  });

  it('reports the same splits as the summary when it is turned on late', async () => {
    const app = await launchIntoQuickRun();
    await app.simulator.advanceToDistance(2100);

    await setSharing(app, true);
    await app.simulator.advanceSeconds(4);
    await finishRun(app);
    await app.getAccount().syncAccount();

    const { km, mi } = app.server.data.runs[0]!.summary!.splits;
    expect(getSamples(app)[0]!.stats!.splitsSec).toEqual({
      km: [km[0]!.durationSec, km[1]!.durationSec],
      mi: [mi[0]!.durationSec],
    });
  });

  it('stops positions before the server has confirmed', async () => {
    const app = await launchIntoSharedRun();
    app.server.injectFault('PUT /shares', { status: 503 });

    await setSharing(app, false);
    await app.simulator.advanceSeconds(20);

    expect(getSamples(app)).toEqual([]);
  });

  it('stays off after an offline relaunch', async () => {
    const firstApp = await launchIntoSharedRun();
    await setOnline(firstApp, false);
    await setSharing(firstApp, false);

    const app = await launchApp(firstApp.killApp());
    await setOnline(app, true);
    await app.simulator.advanceSeconds(20);

    expect(getSamples(app)).toEqual([]);
    expect(app.server.data.shares).toMatchObject([{ isSharing: false }]);
  });

  it('reaches the server before a run that was queued earlier', async () => {
    const app = await launchApp({ data: { shares: [buildShare()] } });
    await setOnline(app, false);
    await app.getAccount().runController.prepareRun({ race: null });
    await setSharing(app, false);

    await setOnline(app, true);

    const requests = app.server.getRequests(/^(PUT \/shares|POST \/runs)$/);
    expect(requests.map(({ route }) => route)).toEqual(['PUT /shares', 'POST /runs']);
  });
});
