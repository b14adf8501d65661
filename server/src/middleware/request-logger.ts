import type { RequestHandler } from 'express';
import type { Logger } from 'pino';

/** Logs the operation instead of the URL, which can hold a share code or coordinates. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const startMs = performance.now();
    response.on('finish', () => {
      const entry = {
        method: request.method,
        operationId: response.locals.operationId,
        status: response.statusCode,
        durationMs: Math.round(performance.now() - startMs),
      };
      logger.info(entry, 'Request completed');
    });
    next();
  };
}
