import type { Logger } from 'pino';
import type { MessageRow } from './db/schema/live.js';
import type { RunRow } from './db/schema/runs.js';

interface EventPayloads {
  /** `previousState` is null for a run's first upload. */
  runStateChanged: { run: RunRow; previousState: RunRow['state'] | null };
  runDeleted: { run: RunRow };
  accountDeleted: { userId: string };
  sessionRevoked: { sessionId: string };
  shareChanged: { shareId: string };
  messageStatusChanged: { messages: MessageRow[] };
}

type EventName = keyof EventPayloads;
type Listener<Name extends EventName> = (payload: EventPayloads[Name]) => unknown;

/** In-process notifications between modules, emitted after the change is committed. */
export class EventBus {
  private readonly listeners: { [Name in EventName]: Listener<Name>[] } = {
    runStateChanged: [],
    runDeleted: [],
    accountDeleted: [],
    sessionRevoked: [],
    shareChanged: [],
    messageStatusChanged: [],
  };

  constructor(private readonly logger: Logger) {}

  on<Name extends EventName>(name: Name, listener: Listener<Name>): void {
    this.listeners[name].push(listener);
  }

  /** Waits for every listener. A failure is only logged, because the change is committed. */
  async emit<Name extends EventName>(name: Name, payload: EventPayloads[Name]): Promise<void> {
    for (const listener of this.listeners[name]) {
      try {
        await listener(payload);
      } catch (error) {
        this.logger.error({ err: error, eventName: name }, 'Event listener failed');
      }
    }
  }
}
