import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { Router, type Request, type RequestHandler, type Response } from 'express';
import type { Dependencies } from '../dependencies.js';
import { authenticateAccessToken } from '../modules/auth/access-tokens.js';
import { createBodyReader } from './body.js';
import { getRateLimit, getSuccessStatus, type Route } from './route.js';
import { parseInput } from './validation.js';

function getBearerToken(request: Request): string | undefined {
  return request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
}

async function sendResult(route: Route, result: unknown, response: Response): Promise<void> {
  const status = getSuccessStatus(route);
  response.status(status).set({ 'Cache-Control': 'no-store', ...route.headers });

  if (route.response === undefined) response.end();
  else if (route.response === 'html') response.type('html').send(result);
  else if (route.response === 'redirect') response.redirect(status, String(result));
  else if (result instanceof Readable) await pipeline(result, response.type('json'));
  // Parsing strips undeclared fields, so a database column cannot leak by accident.
  else response.json(route.response.parse(result));
}

function createRequestHandler(route: Route, dependencies: Dependencies): RequestHandler {
  const readBody = createBodyReader(route);

  return async (request, response) => {
    response.locals.operationId = route.operationId;
    const clientAddress = request.ip ?? 'unknown';
    const session =
      route.access === 'public'
        ? undefined
        : await authenticateAccessToken(dependencies, getBearerToken(request));
    await dependencies.rateLimiter.consume(getRateLimit(route), session?.userId ?? clientAddress);

    // The body is read last, so a refused request costs no upload buffer.
    const routeRequest = {
      userId: session?.userId,
      clientAddress,
      baseUrl: dependencies.config.publicUrl ?? `${request.protocol}://${request.host}`,
      params: route.params && parseInput(route.params, request.params, 'params'),
      query: route.query && parseInput(route.query, request.query, 'query'),
      body: await readBody(request, response),
    };
    await sendResult(route, await route.handler(routeRequest, dependencies), response);
  };
}

export function createRouter(routes: Route[], dependencies: Dependencies): Router {
  const router = Router();
  for (const route of routes) {
    router[route.method](route.path, createRequestHandler(route, dependencies));
  }
  return router;
}
