import { act, waitFor } from '@testing-library/react-native';

import { buildRunDetail } from '../../test/fixtures/api';
import { launchApp, type TestApp } from '../../test/launchApp';
import { renderWithServices } from '../../test/renderWithServices';
import { finishRun, launchIntoQuickRun } from '../../test/startRun';
import { useDeleteRun, useRenameRun, useRunDetail, useRuns } from './useRuns';

async function renderRunList(app: TestApp) {
  const list = renderWithServices(app, () => ({
    ...useRuns(),
    renameRun: useRenameRun(),
    deleteRun: useDeleteRun(),
  }));
  await waitFor(() => expect(list.current.isPending).toBe(false));
  return list;
}

describe('useRuns', () => {
  it('loads older runs a page at a time', async () => {
    const runs = Array.from({ length: 45 }, () => buildRunDetail());
    const list = await renderRunList(await launchApp({ data: { runs } }));
    expect(list.current.data).toHaveLength(30);

    act(() => list.current.fetchNextPage());

    await waitFor(() => expect(list.current.data).toHaveLength(45));
    expect(list.current.hasNextPage).toBe(false);
  });

  it('loads a page that is requested during a refetch', async () => {
    const runs = Array.from({ length: 45 }, () => buildRunDetail());
    const list = await renderRunList(await launchApp({ data: { runs } }));

    void list.current.refetch();
    list.current.fetchNextPage();

    await waitFor(() => expect(list.current.data).toHaveLength(45));
  });

  it('refetches at most three pages', async () => {
    const runs = Array.from({ length: 120 }, () => buildRunDetail());
    const list = await renderRunList(await launchApp({ data: { runs } }));
    for (const expectedCount of [60, 90, 120]) {
      act(() => list.current.fetchNextPage());
      await waitFor(() => expect(list.current.data).toHaveLength(expectedCount));
    }

    await list.current.refetch();

    await waitFor(() => expect(list.current.data).toHaveLength(90));
  });

  it("lists a run that is not uploaded above the server's runs", async () => {
    const olderRun = buildRunDetail();
    const app = await launchIntoQuickRun({ data: { runs: [olderRun] } });
    app.server.injectFault('POST /runs', { status: 503 });
    await finishRun(app);

    const list = await renderRunList(app);

    const expectedIds = [app.simulator.getRun()!.id, olderRun.id];
    await waitFor(() => expect(list.current.data?.map(({ id }) => id)).toEqual(expectedIds));
  });

  it('shows an offline rename and delete after an offline relaunch', async () => {
    const runs = [buildRunDetail(), buildRunDetail()];
    const app = await launchApp({ data: { runs } });
    const list = await renderRunList(app);
    app.platform.device.setState({ isOnline: false });
    list.current.renameRun(runs[0]!.id, 'Renamed');
    list.current.deleteRun(runs[1]!.id);
    await app.platform.waitUntilIdle();

    const restoredList = await renderRunList(await launchApp(app.killApp()));

    expect(restoredList.current).toMatchObject({ isError: false, data: [{ title: 'Renamed' }] });
  });

  it('reports an error when nothing is cached and the request fails', async () => {
    const app = await launchApp();
    app.server.injectFault('GET /runs', { status: 500 });

    expect((await renderRunList(app)).current.isError).toBe(true);
  });

  it('erases the stored details of a run that another phone deleted', async () => {
    const run = buildRunDetail();
    const app = await launchApp({ data: { runs: [run] } });
    const list = await renderRunList(app);
    renderWithServices(app, () => useRunDetail(run.id));
    await waitFor(() => expect([...app.storedItems.keys()].join()).toContain(run.id));

    app.server.data.runs = [];
    await list.current.refetch();

    await waitFor(() => expect(JSON.stringify([...app.storedItems])).not.toContain(run.id));
  });
});
