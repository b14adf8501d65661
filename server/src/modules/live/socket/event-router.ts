import type { Logger } from 'pino';
import type { z } from 'zod';
import { HttpError, type ErrorBody } from '../../../http/errors.js';
import { parseInput } from '../../../http/validation.js';
import { toHttpError } from '../../../middleware/error-handler.js';
import { RateLimiter, type RateLimit } from '../../../rate-limiter.js';
import { KeyedQueue } from './keyed-queue.js';
import { clientEventSchemas, type ClientEventName, type ClientPayload } from './schemas.js';
import type { LiveSocket } from './types.js';

const EVENT_RATE_LIMIT: RateLimit = { name: 'socket events', maxCount: 300, windowSec: 10 };

/** These have a queue of their own, so that a sample never waits for another event's query. */
const RUNNER_EVENT_NAMES: ClientEventName[] = ['run:join', 'run:leave', 'sample'];

type Payloads = { [Name in ClientEventName]: ClientPayload<Name> };
type Acknowledgement = { data: unknown } | ErrorBody;

export type EventHandlers = {
  [Name in ClientEventName]: (socket: LiveSocket, payload: Payloads[Name]) => unknown;
};

const payloadSchemas: { [Name in ClientEventName]: z.ZodType<Payloads[Name]> } = clientEventSchemas;

function isClientEventName(eventName: unknown): eventName is ClientEventName {
  return typeof eventName === 'string' && Object.hasOwn(payloadSchemas, eventName);
}

export function toErrorBody(error: unknown, logger: Logger): ErrorBody {
  const httpError = toHttpError(error);
  if (httpError.status >= 500) logger.error({ err: error }, 'Socket request failed');
  return httpError.toBody();
}

/** Rate limits, validates and acknowledges a socket's events, and handles them in order. */
export class EventRouter {
  private readonly runnerQueue = new KeyedQueue();
  private readonly defaultQueue = new KeyedQueue();
  // A socket belongs to one process, so its count needs no round trip to Redis.
  private readonly rateLimiter = new RateLimiter(null);

  constructor(
    private readonly handlers: EventHandlers,
    private readonly removeSessions: (socket: LiveSocket) => void,
    private readonly logger: Logger,
  ) {}

  addSocket(socket: LiveSocket): void {
    socket.on('disconnect', () => this.removeSessions(socket));
    socket.onAny((eventName: unknown, ...parameters: unknown[]) => {
      const acknowledge = parameters.at(-1);
      void this.routeEvent(socket, eventName, parameters[0]).then((acknowledgement) => {
        if (typeof acknowledge === 'function') acknowledge(acknowledgement);
      });
    });
  }

  async waitUntilIdle(): Promise<void> {
    await Promise.all([this.runnerQueue.waitUntilIdle(), this.defaultQueue.waitUntilIdle()]);
  }

  private async routeEvent(
    socket: LiveSocket,
    eventName: unknown,
    input: unknown,
  ): Promise<Acknowledgement> {
    try {
      await this.rateLimiter.consume(EVENT_RATE_LIMIT, socket.id);
      if (!isClientEventName(eventName))
        throw new HttpError(400, 'unknown_event', 'The event name is not part of the protocol');
      return { data: (await this.enqueueEvent(socket, eventName, input)) ?? null };
    } catch (error) {
      return toErrorBody(error, this.logger);
    } finally {
      // A handler may have registered a session after the disconnect.
      if (socket.disconnected) this.removeSessions(socket);
    }
  }

  private enqueueEvent<Name extends ClientEventName>(
    socket: LiveSocket,
    eventName: Name,
    input: unknown,
  ): Promise<unknown> {
    const payload = parseInput<z.ZodType<Payloads[Name]>>(
      payloadSchemas[eventName],
      input,
      'payload',
    );
    const queue = RUNNER_EVENT_NAMES.includes(eventName) ? this.runnerQueue : this.defaultQueue;
    return queue.run(socket.id, () => this.handlers[eventName](socket, payload));
  }
}
