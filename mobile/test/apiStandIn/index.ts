import { once } from 'node:events';
import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';

import express, { type RequestHandler } from 'express';

import { registerCleanup } from '../cleanup';
import { attachSocketStandIn, type SocketStandIn } from '../socketStandIn';
import { createStandInData, type StandInData } from './data';
import { createFaultInjector, matchesRoute, type FaultInjector } from './faults';
import { addLiveRoutes } from './liveRoutes';
import { bindRouter, sendError, type AddRoute } from './route';
import { addApiRoutes } from './routes';

interface RecordedRequest {
  /** "METHOD /path". */
  route: string;
  body: unknown;
  query: unknown;
}

/** An in-memory server with the API's routes and none of its rules. It closes after the test. */
export interface ApiStandIn extends Pick<FaultInjector, 'injectFault'> {
  url: string;
  data: StandInData;
  httpServer: Server;
  sockets: SocketStandIn;
  /** Adds a route that takes precedence over the built-in ones. */
  addRoute: AddRoute;
  getRequests(pattern: string | RegExp): RecordedRequest[];
}

function requireAccessToken(data: StandInData): RequestHandler {
  return ({ headers, path }, response, next) => {
    const isAuthorized = headers.authorization === `Bearer ${data.accessToken}`;
    if (isAuthorized || path.startsWith('/auth/')) next();
    else sendError(response, 401, 'unauthorized');
  };
}

export async function startApiStandIn(initialData: Partial<StandInData> = {}): Promise<ApiStandIn> {
  const data = createStandInData(initialData);
  const requests: RecordedRequest[] = [];
  const { applyFaults, injectFault } = createFaultInjector();
  const testRouter = express.Router();
  const apiRouter = express.Router();
  addApiRoutes(bindRouter(apiRouter), data);
  addLiveRoutes(bindRouter(apiRouter), data);

  const recordRequest: RequestHandler = ({ method, path, body, query }, _response, next) => {
    requests.push({ route: `${method} ${path}`, body, query: { ...query } });
    next();
  };
  const httpServer = express()
    .use(express.json({ limit: '5mb' }), express.raw(), recordRequest, applyFaults)
    .use(requireAccessToken(data), testRouter, apiRouter)
    .use((_request, response) => sendError(response, 404, 'not_found'))
    .listen(0, '127.0.0.1');
  // Closing an idle connection would race with the next request on a slow machine.
  httpServer.keepAliveTimeout = 0;
  await once(httpServer, 'listening');
  registerCleanup(() => {
    httpServer.close();
    httpServer.closeAllConnections();
  });

  return {
    url: `http://127.0.0.1:${(httpServer.address() as AddressInfo).port}`,
    data,
    httpServer,
    sockets: attachSocketStandIn(httpServer, data),
    addRoute: bindRouter(testRouter),
    injectFault,
    getRequests: (pattern) => requests.filter(({ route }) => matchesRoute(pattern, route)),
  };
}
