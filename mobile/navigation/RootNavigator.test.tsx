import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { ActiveRunScreen } from '../screens/ActiveRunScreen';
import { CorralScreen } from '../screens/CorralScreen';
import { HomeScreen } from '../screens/HomeScreen';
import { RunSummaryScreen } from '../screens/RunSummaryScreen';
import { SpectatorScreen } from '../screens/SpectatorScreen';
import { buildCourse } from '../test/fixtures/courses';
import { launchApp, TEST_LOGIN } from '../test/launchApp';
import { muteWarnings } from '../test/muteWarnings';
import { renderApp } from '../test/renderApp';
import { enterCorral, finishRun, launchIntoQuickRun, launchWithRace } from '../test/startRun';

const SHARE_CODE = '7KQ4M-X92TD';

const isMounted = (Screen) => screen.UNSAFE_queryByType(Screen) !== null;

async function findRouteParams(Screen) {
  const { props } = await waitFor(() => screen.UNSAFE_getByType(Screen));
  return props.route.params;
}

async function renderRunWithExpiredSession() {
  muteWarnings();
  const app = await launchIntoQuickRun();
  app.server.data.accessToken = 'rotated';
  app.server.injectFault('POST /auth/refresh', { status: 401, code: 'invalid_refresh_token' });
  await app.simulator.advanceSeconds(90);
  return renderApp(app);
}

describe('a run', () => {
  it('replaces the tabs with the corral', async () => {
    const app = await renderApp(await launchWithRace(buildCourse()));

    await act(() => enterCorral(app));

    expect([CorralScreen, HomeScreen].map(isMounted)).toEqual([true, false]);
  });

  it('is the only screen after a relaunch', async () => {
    const app = await launchIntoQuickRun();
    await app.simulator.advanceSeconds(30);

    await renderApp(await launchApp(app.killApp()));

    expect([ActiveRunScreen, HomeScreen].map(isMounted)).toEqual([true, false]);
  });

  it('leads to its summary even when the session has expired', async () => {
    const app = await renderRunWithExpiredSession();
    const runId = app.simulator.getRun().id;

    await act(() => finishRun(app));

    expect(await findRouteParams(RunSummaryScreen)).toEqual({ runId });
  });

  it('defers the sign-in of an expired session until its summary is closed', async () => {
    const app = await renderRunWithExpiredSession();
    await act(() => finishRun(app));

    fireEvent.press(await screen.findByLabelText('Back'));

    expect(await screen.findByText(/Please sign in again/)).toBeOnTheScreen();
  });
});

describe('a share link', () => {
  it('opens the spectator view after sign-up', async () => {
    jest.mocked(Linking.getInitialURL).mockResolvedValueOnce(`milecall://live/${SHARE_CODE}`);
    const { services } = await renderApp({ signsIn: false });
    await screen.findByText(/follow your runner live/);

    await act(() => services.auth.signUp({ ...TEST_LOGIN, displayName: 'Sam' }));

    expect(await findRouteParams(SpectatorScreen)).toEqual({ shareCode: SHARE_CODE });
  });

  it('opens the spectator view when the app was killed before sign-up', async () => {
    jest.mocked(Linking.getInitialURL).mockResolvedValueOnce(`milecall://live/${SHARE_CODE}`);
    const app = await renderApp({ signsIn: false });
    await screen.findByText(/follow your runner live/);
    screen.unmount();

    const { services } = await renderApp(await launchApp(app.killApp()));
    await act(() => services.auth.signUp({ ...TEST_LOGIN, displayName: 'Sam' }));

    expect(await findRouteParams(SpectatorScreen)).toEqual({ shareCode: SHARE_CODE });
  });

  it('opens the spectator view while the app is running', async () => {
    const addEventListener = jest.mocked(Linking.addEventListener).mockClear();
    await renderApp();
    const url = `https://example.com/live/${SHARE_CODE}?from=sms`;

    await act(async () => addEventListener.mock.calls.forEach(([, listener]) => listener({ url })));

    expect(await findRouteParams(SpectatorScreen)).toEqual({ shareCode: SHARE_CODE });
  });
});

it('shows a toast for a write that the server refuses', async () => {
  muteWarnings();
  const { server, getAccount } = await renderApp();
  server.injectFault('PATCH /account', { status: 400 });

  await act(() =>
    getAccount().syncQueue.enqueueWrite({ kind: 'updateAccount', update: { units: 'mi' } }),
  );

  expect(await screen.findByText("Your settings couldn't be saved.")).toBeOnTheScreen();
});
