import { z } from 'zod';

const errorDetailSchema = z
  .object({ path: z.string(), message: z.string() })
  .meta({ id: 'ErrorDetail' });

export const errorBodySchema = z
  .object({
    error: z.object({
      code: z.string(),
      message: z.string(),
      details: z.array(errorDetailSchema).optional(),
    }),
  })
  .meta({ id: 'ErrorBody' });

type ErrorDetail = z.infer<typeof errorDetailSchema>;
export type ErrorBody = z.infer<typeof errorBodySchema>;

/** An expected failure. Its `code` and `message` are sent to the client. */
export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly details?: ErrorDetail[],
  ) {
    super(message);
  }

  toBody(): ErrorBody {
    return { error: { code: this.code, message: this.message, details: this.details } };
  }
}

/** Also the answer for another user's resource, so that its existence stays private. */
export class NotFoundError extends HttpError {
  constructor(resourceName: string) {
    super(404, 'not_found', `${resourceName} was not found`);
  }
}

export class RateLimitError extends HttpError {
  constructor(
    message: string,
    readonly retryAfterSec: number,
  ) {
    super(429, 'rate_limited', message);
  }
}
