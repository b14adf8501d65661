import { startApiServer, type RunningServer } from './apiServer';
import { exportWebApp, serveWebApp } from './webApp';

async function startAppServer(): Promise<RunningServer> {
  if (!process.env.E2E_REUSE_EXPORT) await exportWebApp();
  return serveWebApp();
}

function getUrl(result: PromiseSettledResult<RunningServer>): string {
  if (result.status === 'rejected') throw result.reason;
  return result.value.url;
}

/** Starts the API on a temporary database, and serves the app. Returns the teardown. */
export default async function setUpServers(): Promise<() => Promise<void>> {
  // The server is an ES module, and this file is CommonJS.
  const { createTemporaryDatabase } = await import('../../../server/dev/database.js');
  const database = await createTemporaryDatabase();
  const [apiResult, appResult] = await Promise.allSettled([
    startApiServer(database.url),
    startAppServer(),
  ]);

  async function tearDown(): Promise<void> {
    for (const result of [apiResult, appResult]) {
      if (result.status === 'fulfilled') await result.value.stop();
    }
    await database.drop();
  }

  try {
    process.env.E2E_API_URL = getUrl(apiResult);
    process.env.E2E_APP_URL = getUrl(appResult);
  } catch (error) {
    await tearDown();
    throw error;
  }
  return tearDown;
}
