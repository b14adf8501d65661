import { promisify } from 'node:util';
import express, { type Request, type RequestHandler, type Response } from 'express';
import { getMaxBodyBytes, type Route } from './route.js';
import { parseInput } from './validation.js';

type BodyReader = (request: Request, response: Response) => Promise<unknown>;

function createBodyParser(route: Route): RequestHandler {
  const limit = getMaxBodyBytes(route);
  if (route.body === 'binary') return express.raw({ limit, type: () => true });
  return route.isFormEncoded ? express.urlencoded({ limit }) : express.json({ limit });
}

export function createBodyReader(route: Route): BodyReader {
  const parseBody = promisify(createBodyParser(route));
  return async (request, response) => {
    if (!route.body) return undefined;
    await parseBody(request, response);
    if (route.body === 'binary') return request.body ?? Buffer.alloc(0);
    return parseInput(route.body, request.body, 'body');
  };
}
