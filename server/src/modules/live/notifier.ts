import { getUserRoom } from './socket/rooms.js';
import type { ServerPayload } from './socket/schemas.js';
import type { LiveServer } from './socket/types.js';

export type LiveNotification = ServerPayload<'notification'>;

export interface Notifier {
  /** Called once, before the first `send`. */
  register(io: LiveServer): void;
  send(userId: string, payload: LiveNotification): void;
}

/** Reaches every connected device of a user. There is no push vendor. */
export function createSocketNotifier(): Notifier {
  let server: LiveServer | undefined;
  return {
    register(io) {
      server = io;
    },
    send(userId, payload) {
      server?.to(getUserRoom(userId)).emit('notification', payload);
    },
  };
}
