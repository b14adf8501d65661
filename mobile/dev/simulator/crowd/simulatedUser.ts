import { logIn, signUp } from '../../../api/sdk.gen';
import { authorizeApiClient, type ApiClient } from '../../../services/api/apiClient';
import { hasStatus } from '../../../services/api/errors';
import { createCoreServices } from '../../../services/coreServices';
import { createLiveConnection, type LiveConnection } from '../../../services/live/connection';
import type { Scheduler } from '../../../services/scheduler';
import { createFakePlatform } from '../../fakes';

const PASSWORD = 'milecall-simulated';

/** Another phone on the same server. It lives in real time and stays online. */
export interface SimulatedUser {
  api: ApiClient;
  connection: LiveConnection;
  scheduler: Scheduler;
}

const REAL_CLOCK = {
  getTimeMs: Date.now,
  startInterval(callback: () => void, intervalMs: number): () => void {
    const timer = setInterval(callback, intervalMs);
    return () => clearInterval(timer);
  },
};

/** Creates the account on first use. */
export async function signInSimulatedUser(
  apiUrl: string,
  email: string,
  displayName: string,
): Promise<SimulatedUser> {
  const platform = { ...createFakePlatform(), clock: REAL_CLOCK };
  const core = createCoreServices(platform, { apiUrl });
  const { publicApi, scheduler } = core;
  const body = { email, password: PASSWORD };
  let accessToken = '';

  async function refreshAccessToken(): Promise<string> {
    const session = await publicApi
      .sendRequest((options) => logIn({ ...options, body }))
      .catch((error) => {
        if (!hasStatus(error, 401)) throw error;
        return publicApi.sendRequest((options) =>
          signUp({ ...options, body: { ...body, displayName } }),
        );
      });
    accessToken = session.accessToken;
    return accessToken;
  }

  await refreshAccessToken();
  const tokens = { getAccessToken: async () => accessToken, refreshAccessToken };
  return {
    api: authorizeApiClient(publicApi, tokens),
    connection: createLiveConnection(core, tokens),
    scheduler,
  };
}
