import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { z } from 'zod';
import {
  isConnectionError,
  isDeadlock,
  isForeignKeyViolation,
  unwrapQueryError,
} from '../db/errors.js';
import { HttpError, RateLimitError } from '../http/errors.js';

/** What Express and its body parsers throw for a malformed request. */
const parserErrorSchema = z.object({
  status: z.number().min(400).max(499),
  message: z.string(),
  limit: z.number().optional(),
});

export function toHttpError(error: unknown): HttpError {
  if (error instanceof HttpError) return error;

  const { data: parserError } = parserErrorSchema.safeParse(error);
  if (parserError?.limit) {
    const message = `The request body is too large; the maximum is ${parserError.limit} bytes`;
    return new HttpError(413, 'body_too_large', message);
  }
  if (parserError) return new HttpError(parserError.status, 'invalid_request', parserError.message);

  if (isForeignKeyViolation(error)) {
    return new HttpError(409, 'conflict', 'A resource that the request refers to was deleted');
  }
  if (isConnectionError(error) || isDeadlock(error)) {
    return new HttpError(503, 'unavailable', 'The service is unavailable; retry later');
  }
  return new HttpError(500, 'internal_error', 'The server failed to handle the request');
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, _request, response, next) => {
    // Express closes the connection and prints the error, which must not hold query parameters.
    if (response.headersSent) return next(unwrapQueryError(error));

    const httpError = toHttpError(error);
    if (httpError.status >= 500) {
      logger.error({ err: error, operationId: response.locals.operationId }, 'Request failed');
    }
    if (httpError instanceof RateLimitError) {
      response.set('Retry-After', String(httpError.retryAfterSec));
    }
    response.status(httpError.status).set('Cache-Control', 'no-store').json(httpError.toBody());
  };
}
