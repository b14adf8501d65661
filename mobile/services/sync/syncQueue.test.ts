import { buildRunDetail } from '../../test/fixtures/api';
import { launchApp, type TestApp } from '../../test/launchApp';
import { muteWarnings } from '../../test/muteWarnings';
import { finishRun, launchIntoQuickRun, setOnline } from '../../test/startRun';
import { waitUntil } from '../../test/waitUntil';
import type { CachedQuery } from '../resources/resourceCache';
import { flattenRunPages, runListQuery } from '../resources/runs';
import { userResource } from '../resources/user';
import type { Write } from './writes';

const UNITS_WRITE: Write = { kind: 'updateAccount', update: { units: 'mi' } };

const getSyncState = (app: TestApp) => app.getAccount().syncQueue.store.getState();

const readData = <T>(app: TestApp, query: CachedQuery<T>) =>
  app.getAccount().resourceCache.readData(query, getSyncState(app).pendingWrites);

const listRuns = async (app: TestApp) => flattenRunPages((await readData(app, runListQuery))!);

async function enqueueWrite(app: TestApp, write: Write) {
  await app.getAccount().syncQueue.enqueueWrite(write);
  await app.platform.waitUntilIdle();
}

describe('delivery', () => {
  it('sends a write that was queued offline before a kill', async () => {
    const app = await launchApp();
    await setOnline(app, false);
    await enqueueWrite(app, UNITS_WRITE);

    await setOnline(await launchApp(app.killApp()), true);

    expect(app.server.data.user.units).toBe('mi');
  });

  it('keeps a stored write through a launch that cannot list storage keys', async () => {
    muteWarnings();
    const firstApp = await launchApp();
    await setOnline(firstApp, false);
    await enqueueWrite(firstApp, UNITS_WRITE);
    const secondApp = await launchApp({
      ...firstApp.killApp(1),
      preparePlatform: ({ storage }) =>
        jest.spyOn(storage, 'getAllKeys').mockRejectedValue(new Error('I/O error')),
    });
    await enqueueWrite(secondApp, { kind: 'updateAccount', update: { coachId: 'chill' } });

    await setOnline(await launchApp(secondApp.killApp(1)), true);

    expect(firstApp.server.data.user).toMatchObject({ units: 'mi', coachId: 'chill' });
  });

  it('sends the writes for one resource in order', async () => {
    const run = buildRunDetail();
    const app = await launchApp({ data: { runs: [run] } });
    app.server.injectFault(/^PATCH/, { status: 503 }, 1);
    const { id: runId, updatedAt } = run;

    await enqueueWrite(app, { kind: 'renameRun', runId, updatedAt, title: 'First' });
    await enqueueWrite(app, { kind: 'renameRun', runId, updatedAt, title: 'Second' });
    await app.simulator.advanceSeconds(5);

    expect(app.server.data.runs).toMatchObject([{ title: 'Second' }]);
  });

  it('doubles the delay between retries', async () => {
    const app = await launchApp();
    app.server.injectFault('PATCH /account', { status: 503 });

    await enqueueWrite(app, UNITS_WRITE);
    await app.simulator.advanceSeconds(30);

    // With jitter, the fifth attempt is at 15 to 30 s and the sixth at 31 to 62 s.
    expect(app.server.getRequests('PATCH /account')).toHaveLength(5);
  });

  it.each(['lostResponse', 'captivePortal', { status: 429 }, { status: 500 }] as const)(
    'retries after the fault %j',
    async (fault) => {
      const run = buildRunDetail();
      const app = await launchApp({ data: { runs: [run] } });
      app.server.injectFault(/^DELETE/, fault, 1);

      await enqueueWrite(app, { kind: 'deleteRun', runId: run.id });
      await app.simulator.advanceSeconds(3);

      expect(app.server.getRequests(/^DELETE/)).toHaveLength(2);
      expect(getSyncState(app)).toEqual({ pendingWrites: [], notices: [] });
    },
  );

  it('retries a request that gets no response within its timeout', async () => {
    const app = await launchApp();
    app.server.injectFault('PATCH /account', 'slow', 1);
    await app.getAccount().syncQueue.enqueueWrite(UNITS_WRITE);
    await waitUntil(() => app.server.getRequests('PATCH /account').length > 0);

    app.platform.clock.advanceTime(20_000);
    await app.simulator.advanceSeconds(3);

    expect(app.server.data.user.units).toBe('mi');
  });

  it('repeats a sample batch unchanged while newer samples are queued', async () => {
    const app = await launchIntoQuickRun();
    app.server.injectFault(/samples$/, 'lostResponse');

    await app.simulator.advanceSeconds(200);

    const requests = app.server.getRequests(/samples$/);
    expect(requests.at(-1)).toEqual(requests[0]);
  });

  it('retries at once when the phone reconnects during a failing attempt', async () => {
    const app = await launchApp();
    await setOnline(app, false);
    await app.getAccount().syncQueue.enqueueWrite(UNITS_WRITE);

    await setOnline(app, true);

    expect(app.server.data.user.units).toBe('mi');
  });

  it('sends other resources while one keeps failing', async () => {
    const run = buildRunDetail();
    const app = await launchApp({ data: { runs: [run] } });
    app.server.injectFault('PATCH /account', { status: 500 });

    await enqueueWrite(app, UNITS_WRITE);
    await enqueueWrite(app, { kind: 'deleteRun', runId: run.id });

    expect(app.server.data.runs).toEqual([]);
  });

  it('sends a write that cannot be stored', async () => {
    muteWarnings();
    const app = await launchApp();
    jest.spyOn(app.platform.storage, 'setItem').mockRejectedValue(new Error('Disk full'));

    await enqueueWrite(app, UNITS_WRITE);

    expect(app.server.data.user.units).toBe('mi');
  });
});

describe('optimistic data', () => {
  it('keeps a pending change across a refetch', async () => {
    const app = await launchApp();
    app.server.injectFault('PATCH /account', { status: 503 });
    await enqueueWrite(app, UNITS_WRITE);

    await app.getAccount().resourceCache.fetchData(userResource, 0);

    expect(await readData(app, userResource)).toMatchObject({ units: 'mi' });
  });

  it('keeps an acknowledged change on an offline relaunch', async () => {
    const app = await launchApp();
    await enqueueWrite(app, UNITS_WRITE);

    const relaunchedApp = await launchApp({ ...app.killApp(), conditions: { isOnline: false } });

    expect(await readData(relaunchedApp, userResource)).toMatchObject({ units: 'mi' });
  });
});

describe('rejection', () => {
  async function sendRefusedWriteBefore(nextWrite: Write) {
    const app = await launchApp();
    await setOnline(app, false);
    await enqueueWrite(app, { kind: 'updateAccount', update: { displayName: 'Refused' } });
    await enqueueWrite(app, nextWrite);
    app.server.injectFault('PATCH /account', { status: 400, code: 'display_name_rejected' }, 1);
    await setOnline(app, true);
    return app;
  }

  it('rolls the write back', async () => {
    const app = await sendRefusedWriteBefore(UNITS_WRITE);

    expect(await readData(app, userResource)).toMatchObject({ displayName: 'Test Runner' });
  });

  it('tells the runner', async () => {
    const app = await sendRefusedWriteBefore(UNITS_WRITE);

    expect(getSyncState(app).notices).toEqual([expect.stringContaining('display name')]);
  });

  it('sends the next write', async () => {
    const app = await sendRefusedWriteBefore(UNITS_WRITE);

    expect(app.server.data.user.units).toBe('mi');
  });

  it('keeps a notice across a relaunch', async () => {
    const app = await launchApp();
    app.server.injectFault('PATCH /account', { status: 400 });
    await enqueueWrite(app, UNITS_WRITE);

    const relaunchedApp = await launchApp(app.killApp());

    expect(getSyncState(relaunchedApp).notices).toEqual(["Your settings couldn't be saved."]);
  });

  it('keeps a refused run in the history and uploads it once the server accepts it', async () => {
    const app = await launchIntoQuickRun();
    await app.simulator.advanceSeconds(30);
    const removeFault = app.server.injectFault('POST /runs', { status: 400 });
    await finishRun(app);
    await app.platform.waitUntilIdle();
    expect(await listRuns(app)).toMatchObject([{ state: 'finished' }]);

    removeFault();
    await app.getAccount().syncAccount();

    expect(app.server.data.runs).toMatchObject([{ state: 'finished' }]);
  });
});

describe('deleted runs', () => {
  it('never uploads a run that was deleted offline, and erases its track', async () => {
    const app = await launchApp();
    await setOnline(app, false);
    await app.getAccount().runController.prepareRun({ race: null });
    await app.simulator.advanceSeconds(90);
    await finishRun(app);
    const runId = app.simulator.getRun()!.id;

    await enqueueWrite(app, { kind: 'deleteRun', runId });
    await setOnline(app, true);

    expect(app.server.getRequests(/^POST \/runs/)).toEqual([]);
    expect(JSON.stringify([...app.storedItems])).not.toContain(runId);
  });

  it('silently drops the writes for a run that another phone deleted', async () => {
    const app = await launchIntoQuickRun();
    await app.simulator.advanceSeconds(30);
    await finishRun(app);
    await app.getAccount().syncAccount();
    const { id: runId, updatedAt } = app.server.data.runs[0]!;
    app.server.injectFault(/^PATCH/, { status: 410, code: 'run_deleted' });

    await enqueueWrite(app, { kind: 'renameRun', runId, updatedAt, title: 'Renamed' });

    expect(await listRuns(app)).toEqual([]);
    expect(getSyncState(app)).toEqual({ pendingWrites: [], notices: [] });
  });
});
