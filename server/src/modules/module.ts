import type { Server } from 'node:http';
import type { z } from 'zod';
import type { Dependencies } from '../dependencies.js';
import type { Route } from '../http/route.js';

/** Periodic work that runs in one process of the deployment at a time. */
export interface Job {
  name: string;
  cron: string;
  run(dependencies: Dependencies): Promise<unknown>;
}

export type StopFunction = () => Promise<void>;

export interface ServerModule {
  name: string;
  routes: Route[];
  /** OpenAPI components that no route mentions, such as Socket.IO payloads. */
  schemas?: z.ZodType[];
  jobs?: Job[];
  /** Loads data at start-up, after the migrations and in one process at a time. */
  prepare?(dependencies: Dependencies): Promise<unknown>;
  /** Subscribes to events or joins the HTTP server. The result is called at shutdown. */
  attach?(
    dependencies: Dependencies,
    httpServer: Server,
  ): StopFunction | void | Promise<StopFunction | void>;
}
