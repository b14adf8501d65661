import { getAccount } from '../../api/sdk.gen';
import { buildUser } from '../../test/fixtures/api';
import { buildCourse } from '../../test/fixtures/courses';
import { launchApp, TEST_LOGIN, type TestApp } from '../../test/launchApp';
import { muteWarnings } from '../../test/muteWarnings';
import {
  finishRun,
  getProgress,
  launchIntoQuickRun,
  launchWithRace,
  setOnline,
  startRace,
} from '../../test/startRun';
import { NetworkError } from '../api/errors';

const fetchUser = (app: TestApp) => app.getAccount().api.sendRequest(getAccount<true>);
const getSession = (app: TestApp) => app.services.sessionStore.getState();

function revokeSession({ server }: TestApp) {
  server.data.accessToken = 'newer-token';
  server.injectFault('POST /auth/refresh', { status: 401, code: 'invalid_refresh_token' });
}

/** Ends with the app signed out and one run that the server has not received. */
async function expireSessionDuringRun() {
  const app = await launchApp();
  revokeSession(app);
  await app.getAccount().runController.prepareRun({ race: null });
  await app.simulator.advanceSeconds(30);
  await finishRun(app);
  app.getAccount().runController.dismissRun();
  await app.platform.waitUntilIdle();
  return app;
}

describe('sign-in', () => {
  it('rejects with the status and code of a refused login', async () => {
    const app = await launchApp({ signsIn: false });
    app.server.injectFault('POST /auth/login', { status: 401, code: 'invalid_credentials' });

    await expect(app.services.auth.signIn(TEST_LOGIN)).rejects.toMatchObject({
      status: 401,
      code: 'invalid_credentials',
    });
    expect(getSession(app).status).toBe('signedOut');
  });

  it("signs up with the units of the phone's locale", async () => {
    const app = await launchApp({ signsIn: false, conditions: { localeUnits: 'mi' } });

    await app.services.auth.signUp({ ...TEST_LOGIN, displayName: 'Test Runner' });

    expect(app.server.data.user.units).toBe('mi');
  });

  it('signs in with a platform credential that carries the nonce of the server', async () => {
    const app = await launchApp({ signsIn: false });
    app.platform.identity.requestCredential = async ({ provider, createNonce }) => ({
      flow: 'idToken',
      provider,
      idToken: 'id-token',
      nonce: await createNonce(),
    });

    await app.services.auth.signInWithProvider('apple');

    expect(app.server.getRequests('POST /auth/platform')).toMatchObject([
      { body: { nonce: 'nonce' } },
    ]);
    expect(getSession(app).status).toBe('signedIn');
  });

  it('restores the session on an offline launch', async () => {
    const app = await launchApp();

    const relaunchedApp = await launchApp({ ...app.killApp(), conditions: { isOnline: false } });

    expect(getSession(relaunchedApp).status).toBe('signedIn');
  });
});

describe('token refresh', () => {
  it('refreshes once for concurrent requests', async () => {
    const app = await launchApp();
    app.server.data.accessToken = 'newer-token';

    await Promise.all([fetchUser(app), fetchUser(app), fetchUser(app)]);

    expect(app.server.getRequests('POST /auth/refresh')).toHaveLength(1);
  });

  it('keeps the session when the response to a refresh is lost', async () => {
    const app = await launchApp();
    app.server.data.accessToken = 'newer-token';
    app.server.injectFault('POST /auth/refresh', 'lostResponse', 1);

    await expect(fetchUser(app)).rejects.toThrow(NetworkError);

    expect(await fetchUser(app)).toEqual(buildUser());
  });

  it('restores the run and keeps the session while the keychain is unreadable', async () => {
    const app = await launchIntoQuickRun();
    let readTokens!: jest.SpyInstance;

    const relaunchedApp = await launchApp({
      ...app.killApp(),
      preparePlatform({ tokenStorage }) {
        readTokens = jest.spyOn(tokenStorage, 'readTokens').mockRejectedValue(new Error('Locked'));
      },
    });

    expect(getProgress(relaunchedApp).state).toBe('running');
    readTokens.mockRestore();
    expect(await fetchUser(relaunchedApp)).toEqual(buildUser());
  });

  it('writes rotated tokens again after a keychain write fails', async () => {
    muteWarnings();
    const app = await launchApp();
    app.server.data.accessToken = 'newer-token';
    jest.spyOn(app.platform.tokenStorage, 'writeTokens').mockRejectedValueOnce(new Error('Locked'));

    await fetchUser(app);
    await fetchUser(app);

    expect(await app.platform.tokenStorage.readTokens()).toContain('refresh-newer-token');
  });
});

describe('session expiry', () => {
  it('signs out when the server has ended the session', async () => {
    const app = await launchApp();
    revokeSession(app);

    await expect(fetchUser(app)).rejects.toMatchObject({ status: 401 });
    await app.platform.waitUntilIdle();

    expect(getSession(app)).toEqual({ status: 'signedOut', isExpired: true });
  });

  it('does not interrupt a run', async () => {
    const app = await launchIntoQuickRun();
    revokeSession(app);

    await app.simulator.advanceSeconds(90);

    expect(app.server.getRequests('POST /auth/refresh')).toHaveLength(1);
    expect(getSession(app).status).toBe('signedIn');
    expect(getProgress(app).distanceM).toBeGreaterThan(250);
  });

  it('does not interrupt a run that is still being restored', async () => {
    const app = await launchIntoQuickRun();
    await setOnline(app, false);
    // An unsent cheer opens the socket at launch, and its handshake finds no tokens.
    app.getAccount().live.outbox.sendReaction({ code: '7KQ4MX92TD', emoji: '🔥' });
    await app.platform.tokenStorage.deleteTokens();
    await app.platform.waitUntilIdle();

    const relaunchedApp = await launchApp({
      ...app.killApp(),
      conditions: { isOnline: true },
      preparePlatform({ storage, waitUntilIdle }) {
        const { getAllKeys } = storage;
        storage.getAllKeys = () => waitUntilIdle().then(getAllKeys);
      },
    });

    expect(relaunchedApp.simulator.getRun()).toMatchObject({ progress: { state: 'running' } });
  });

  it('uploads the queued run when the same user signs in again', async () => {
    const app = await expireSessionDuringRun();

    await app.services.auth.signIn(TEST_LOGIN);
    await app.getAccount().syncAccount();

    expect(app.server.data.runs).toMatchObject([{ state: 'finished' }]);
  });

  it("does not send one user's queue as another user", async () => {
    const app = await expireSessionDuringRun();
    app.server.data.user = buildUser({ id: crypto.randomUUID() });

    await app.services.auth.signIn(TEST_LOGIN);
    await app.getAccount().syncAccount();

    expect(app.server.data.runs).toEqual([]);
  });
});

describe('sign-out', () => {
  it('clears storage, tiles and tracking, also offline', async () => {
    const app = await launchWithRace(buildCourse());
    await startRace(app);
    await setOnline(app, false);
    await app.simulator.advanceSeconds(70);

    await app.services.auth.signOut();
    await app.simulator.advanceSeconds(5);

    expect([...app.storedItems.keys()]).toEqual([]);
    expect(app.platform.device.getState()).toMatchObject({
      tilePackNames: [],
      isTrackingLocation: false,
    });
  });

  it('deletes the last exported file', async () => {
    const { platform, services } = await launchApp();
    await platform.sharing.shareFile({
      name: 'data.json',
      mimeType: 'application/json',
      content: '{}',
    });

    await services.auth.signOut();

    expect(platform.device.getState().sharedFiles).toEqual([]);
  });

  it('revokes the refresh token', async () => {
    const app = await launchApp();

    await app.services.auth.signOut();
    await app.platform.waitUntilIdle();

    expect(app.server.getRequests('POST /auth/logout')).toMatchObject([
      { body: { refreshToken: 'refresh-access-token' } },
    ]);
  });

  it('keeps the session when deleting the account fails', async () => {
    const app = await launchApp();
    app.server.injectFault('DELETE /account', { status: 503 });

    await expect(app.services.auth.deleteAccount()).rejects.toMatchObject({ status: 503 });

    expect(getSession(app).status).toBe('signedIn');
  });

  it('clears the phone once the account is deleted', async () => {
    const app = await launchApp();

    await app.services.auth.deleteAccount();

    expect([...app.storedItems.keys()]).toEqual([]);
  });
});
