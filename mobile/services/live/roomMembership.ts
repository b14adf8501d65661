import type { Unsubscribe } from '../../platform/common';
import type { Scheduler } from '../scheduler';
import { createBackoff } from '../backoff';
import type { LiveConnection } from './connection';
import { isPermanentError } from './protocol';

const BACKOFF_KEY = 'join';

interface RoomHandlers {
  joinRoom(): Promise<void>;
  leaveRoom(): Promise<unknown>;
  onError?(error: Error): void;
}

/**
 * Keeps the socket open and in a room until the returned function is called. The server forgets a
 * socket that disconnects, so the join is repeated after each connect and each transient error.
 */
export function startRoomMembership(
  { connection, scheduler }: { connection: LiveConnection; scheduler: Scheduler },
  handlers: RoomHandlers,
): Unsubscribe {
  const { joinRoom, leaveRoom, onError } = handlers;
  const backoff = createBackoff(scheduler, attemptJoin);
  let isStopped = false;

  const isActive = (): boolean => !isStopped && connection.store.getState().status === 'connected';

  function attemptJoin(): void {
    if (!isActive()) return;
    joinRoom().catch((error: Error) => {
      if (!isActive()) return;
      onError?.(error);
      if (!isPermanentError(error)) backoff.startDelay(BACKOFF_KEY);
    });
  }

  const unsubscribe = connection.store.subscribe(() => {
    backoff.resetAllDelays();
    attemptJoin();
  });
  connection.setSocketNeeded(handlers, true);
  attemptJoin();

  return () => {
    isStopped = true;
    unsubscribe();
    backoff.resetAllDelays();
    // A socket that cannot send this has left the room by disconnecting.
    void Promise.allSettled([leaveRoom()]);
    connection.setSocketNeeded(handlers, false);
  };
}
