import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildRunDetail } from '../test/fixtures/api';
import type { LaunchOptions } from '../test/launchApp';
import { renderApp } from '../test/renderApp';

async function openHistory(data: LaunchOptions['data']) {
  const app = await renderApp({ data });
  fireEvent.press(await screen.findByLabelText('History'));
  return app;
}

async function selectRowAction(title: string, actionName: string) {
  fireEvent(await screen.findByText(title), 'accessibilityAction', { nativeEvent: { actionName } });
}

async function typeRunName(name: string) {
  await selectRowAction('Morning Run', 'Rename');
  fireEvent.changeText(await screen.findByLabelText('Run name'), name);
}

describe('HistoryScreen', () => {
  it('deletes a run offline and syncs the delete after reconnecting', async () => {
    const app = await openHistory({ runs: [buildRunDetail(), buildRunDetail({ title: 'Tempo' })] });
    await screen.findByText('2 runs · 10.0 km · 1 hr 0 min');
    await app.setDevice({ isOnline: false });

    await selectRowAction('Tempo', 'Delete');
    fireEvent.press(await screen.findByText('Delete run'));

    expect(await screen.findByText('1 run · 5.0 km · 30 min')).toBeOnTheScreen();
    await app.setDevice({ isOnline: true });
    await waitFor(() => expect(app.server.data.runs).toMatchObject([{ title: 'Morning Run' }]));
  });

  it('offers to keep a typed name when the rename sheet is dismissed', async () => {
    const app = await openHistory({ runs: [buildRunDetail()] });
    await typeRunName(' River loop ');

    fireEvent.press(screen.getByLabelText('Close'));
    fireEvent.press(await screen.findByText('Keep it'));

    await waitFor(() => expect(app.server.data.runs).toMatchObject([{ title: 'River loop' }]));
  });

  it('rejects a blank name', async () => {
    await openHistory({ runs: [buildRunDetail()] });
    await typeRunName('  ');

    fireEvent.press(screen.getByText('Save name'));

    expect(screen.getByText('Enter a name of up to 120 characters.')).toBeOnTheScreen();
  });

  it('shows the totals of a run whose details are not on the phone', async () => {
    const app = await openHistory({ runs: [buildRunDetail()] });
    const row = await screen.findByText('Morning Run');
    await app.setDevice({ isOnline: false });

    fireEvent.press(row);

    expect(await screen.findByText('You’re offline')).toBeOnTheScreen();
    expect(screen.getByLabelText('Pace 6:00 /km')).toBeOnTheScreen();
  });
});
