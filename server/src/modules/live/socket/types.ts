import type { Server, Socket } from 'socket.io';
import type { ClientEventName, ServerEventName, ServerPayload } from './schemas.js';

/** Arguments are unknown until they are validated. */
type ClientEvents = Record<ClientEventName, (...parameters: unknown[]) => void>;

type ServerEvents = { [Name in ServerEventName]: (payload: ServerPayload<Name>) => void };

/** Sent between the processes of a deployment. */
interface ClusterEvents {
  shareChanged(shareId: string): void;
  accountDeleted(): void;
}

interface SocketData {
  userId: string;
  sessionId: string;
  /** The room in which this socket is the runner. */
  runnerRoom?: string;
}

export type LiveServer = Server<ClientEvents, ServerEvents, ClusterEvents, SocketData>;
export type LiveSocket = Socket<ClientEvents, ServerEvents, ClusterEvents, SocketData>;
