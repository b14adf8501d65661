import { once } from 'node:events';
import http from 'node:http';
import type { AddressInfo } from 'node:net';
import { createApp } from './app.js';
import { withAdvisoryLock } from './db/client.js';
import { migrateDatabase } from './db/migrate.js';
import type { Dependencies } from './dependencies.js';
import { modules } from './modules/index.js';
import type { StopFunction } from './modules/module.js';

// Longer than the 60 s idle timeout of common load balancers, which must close first.
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
const IDLE_CONNECTION_POLL_MS = 50;

interface RunningServer {
  port: number;
  /** Refuses new connections and waits for the requests in progress. */
  close: StopFunction;
}

/** Applies pending migrations, then loads each module's data, such as the race catalog. */
export async function prepareDatabase(dependencies: Dependencies): Promise<void> {
  const { databaseUrl } = dependencies.config;
  await migrateDatabase(databaseUrl);
  await withAdvisoryLock(databaseUrl, 'prepare', async () => {
    for (const module of modules) await module.prepare?.(dependencies);
  });
}

async function closeHttpServer(httpServer: http.Server): Promise<void> {
  // close() ends only the connections that are idle at that moment.
  const timer = setInterval(() => httpServer.closeIdleConnections(), IDLE_CONNECTION_POLL_MS);
  await once(httpServer.close(), 'close');
  clearInterval(timer);
}

/** Serves every module on `config.port`. */
export async function createServer(dependencies: Dependencies): Promise<RunningServer> {
  const routes = modules.flatMap((module) => module.routes);
  const httpServer = http.createServer(
    { keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS },
    createApp(routes, dependencies),
  );
  const stopFunctions = await Promise.all(
    modules.map(async (module) => module.attach?.(dependencies, httpServer)),
  );

  const { host, port } = dependencies.config;
  await once(httpServer.listen({ host, port }), 'listening');
  return {
    port: (httpServer.address() as AddressInfo).port,
    async close() {
      await Promise.all([
        closeHttpServer(httpServer),
        ...stopFunctions.map(async (stop) => stop?.()),
      ]);
    },
  };
}
