import type { Logger } from 'pino';
import type { z } from 'zod';
import { HttpError, RateLimitError, type ErrorBody } from '../../../http/errors.js';
import { parseInput } from '../../../http/validation.js';
import { toHttpError } from '../../../middleware/error-handler.js';
import { KeyedQueue } from './keyed-queue.js';
import { clientEventSchemas, type ClientEventName, type ClientPayload } from './schemas.js';
import type { LiveSocket } from './types.js';

const MAX_EVENT_COUNT = 300;
const EVENT_WINDOW_SEC = 10;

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

function parseEventName(eventName: unknown): ClientEventName {
  if (isClientEventName(eventName)) return eventName;
  throw new HttpError(400, 'unknown_event', 'The event name is not part of the protocol');
}

export function toErrorBody(error: unknown, logger: Logger): ErrorBody {
  const httpError = toHttpError(error);
  if (httpError.status >= 500) logger.error({ err: error }, 'Socket request failed');
  return httpError.toBody();
}

/** A fixed window per socket. The shared RateLimiter costs a timer and promises for each sample. */
function createEventCounter(): () => void {
  let windowEndMs = 0;
  let eventCount = 0;
  return function countEvent() {
    const nowMs = Date.now();
    if (nowMs >= windowEndMs) {
      windowEndMs = nowMs + EVENT_WINDOW_SEC * 1000;
      eventCount = 0;
    }
    if (++eventCount <= MAX_EVENT_COUNT) return;
    const message = `Too many events; the maximum is ${MAX_EVENT_COUNT} in ${EVENT_WINDOW_SEC} s`;
    throw new RateLimitError(message, EVENT_WINDOW_SEC);
  };
}

/** Rate limits, validates and acknowledges a socket's events, and handles them in order. */
export class EventRouter {
  private readonly runnerQueue = new KeyedQueue();
  private readonly defaultQueue = new KeyedQueue();

  constructor(
    private readonly handlers: EventHandlers,
    private readonly removeSessions: (socket: LiveSocket) => void,
    private readonly logger: Logger,
  ) {}

  addSocket(socket: LiveSocket): void {
    const countEvent = createEventCounter();
    socket.on('disconnect', () => this.removeSessions(socket));
    socket.onAny((eventName: unknown, ...parameters: unknown[]) => {
      void this.acknowledgeResult(socket, parameters.at(-1), () => {
        countEvent();
        return this.enqueueEvent(socket, parseEventName(eventName), parameters[0]);
      });
    });
  }

  async waitUntilIdle(): Promise<void> {
    await Promise.all([this.runnerQueue.waitUntilIdle(), this.defaultQueue.waitUntilIdle()]);
  }

  private async acknowledgeResult(
    socket: LiveSocket,
    acknowledge: unknown,
    handleEvent: () => unknown,
  ): Promise<void> {
    let acknowledgement: Acknowledgement;
    try {
      acknowledgement = { data: (await handleEvent()) ?? null };
    } catch (error) {
      acknowledgement = toErrorBody(error, this.logger);
    }
    if (typeof acknowledge === 'function') acknowledge(acknowledgement);
    // The handler may have registered a session after the disconnect.
    if (socket.disconnected) this.removeSessions(socket);
  }

  private enqueueEvent<Name extends ClientEventName>(
    socket: LiveSocket,
    eventName: Name,
    input: unknown,
  ): unknown {
    const payload = parseInput<z.ZodType<Payloads[Name]>>(
      payloadSchemas[eventName],
      input,
      'payload',
    );
    const handlePayload = (): unknown => this.handlers[eventName](socket, payload);
    // A sample's handler is synchronous, so it needs the queue only behind a join in progress.
    if (eventName === 'sample' && this.runnerQueue.isIdle(socket.id)) return handlePayload();

    const queue = RUNNER_EVENT_NAMES.includes(eventName) ? this.runnerQueue : this.defaultQueue;
    return queue.run(socket.id, handlePayload);
  }
}
