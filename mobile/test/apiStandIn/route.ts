import type { Response, Router } from 'express';

import type { ErrorBody } from '../../api/types.gen';

type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';

/**
 * Declares a route by the generated types of its operation, such as `<GetRunData, GetRunResponse>`.
 * A result of null is a 404, and undefined is a 204.
 */
export type AddRoute = <Data extends { url: string }, Result = void>(
  method: Method,
  url: Data['url'],
  handleRequest: (request: Required<Data>) => Result | null,
) => void;

export function sendError(response: Response, status: number, code: string, message = code): void {
  response.status(status).json({ error: { code, message } } satisfies ErrorBody);
}

export function bindRouter(router: Router): AddRoute {
  return (method, url, handleRequest) => {
    router[method](url.replace(/\{(\w+)\}/g, ':$1'), ({ body, params, query }, response) => {
      const request: unknown = { url, body, path: params, query };
      const result = handleRequest(request as Parameters<typeof handleRequest>[0]);
      if (result === null) sendError(response, 404, 'not_found');
      else if (result === undefined) response.status(204).end();
      else response.json(result);
    });
  };
}
