import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { TestApp } from '../test/launchApp';
import { renderApp } from '../test/renderApp';
import { finishRun, launchIntoQuickRun } from '../test/startRun';

async function openSettings(launchedApp?: TestApp) {
  const app = await renderApp(launchedApp);
  fireEvent.press(await screen.findByLabelText('You'));
  return app;
}

describe('YouScreen', () => {
  it('saves changed settings to the account', async () => {
    const app = await openSettings();

    fireEvent.press(await screen.findByText('Miles'));
    fireEvent.press(screen.getByText('High'));

    await waitFor(() =>
      expect(app.server.data.user).toMatchObject({ units: 'mi', calloutFrequency: 'high' }),
    );
  });

  it('opens the privacy summary', async () => {
    await openSettings();

    fireEvent.press(await screen.findByText('How your data is used'));

    expect(await screen.findByText(/The audio never leaves it/)).toBeOnTheScreen();
  });

  it("does not share a captive portal's page as the data export", async () => {
    const app = await openSettings();
    app.server.injectFault('GET /account/export', 'captivePortal');

    fireEvent.press(await screen.findByText('Export my data'));

    expect(await screen.findByText(/Check your connection/)).toBeOnTheScreen();
    expect(app.platform.device.getState().sharedFiles).toEqual([]);
  });

  it('warns before signing out with an unsynced run', async () => {
    const app = await launchIntoQuickRun();
    app.platform.device.setState({ isOnline: false });
    await finishRun(app);
    app.getAccount().runController.dismissRun();
    await openSettings(app);

    fireEvent.press(await screen.findByText('Sign out'));

    expect(await screen.findByText('1 run not synced yet')).toBeOnTheScreen();
  });

  it('warns before signing out with an unsynced setting', async () => {
    const app = await openSettings();
    await app.setDevice({ isOnline: false });
    fireEvent.press(await screen.findByText('Miles'));

    fireEvent.press(screen.getByText('Sign out'));

    expect(await screen.findByText('Changes not synced yet')).toBeOnTheScreen();
  });

  it('deletes the account after confirmation', async () => {
    const app = await openSettings();

    fireEvent.press(await screen.findByText('Delete account'));
    fireEvent.press(await screen.findByText('Delete everything'));

    expect(await screen.findByText('Create an account')).toBeOnTheScreen();
    expect(app.server.getRequests('DELETE /account')).toHaveLength(1);
  });
});
