import { startApiServer } from './apiServer';
import { exportWebApp, serveWebApp } from './webApp';

/** Starts the API on a temporary database, and serves the app. Returns the teardown. */
export default async function setUpServers(): Promise<() => Promise<void>> {
  const cleanupSteps: (() => Promise<unknown>)[] = [];
  async function tearDown(): Promise<void> {
    for (const runStep of cleanupSteps.reverse()) await runStep();
  }

  try {
    // The server is an ES module, and this file is CommonJS.
    const { createTemporaryDatabase } = await import('../../../server/dev/database.js');
    const database = await createTemporaryDatabase();
    cleanupSteps.push(database.drop);

    const apiServer = await startApiServer(database.url);
    cleanupSteps.push(apiServer.stop);
    process.env.E2E_API_URL = apiServer.url;

    if (!process.env.E2E_REUSE_EXPORT) await exportWebApp();
    const appServer = await serveWebApp();
    cleanupSteps.push(appServer.stop);
    process.env.E2E_APP_URL = appServer.url;
  } catch (error) {
    await tearDown();
    throw error;
  }
  return tearDown;
}
