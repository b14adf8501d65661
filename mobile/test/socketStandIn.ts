import type { Server as HttpServer } from 'node:http';

import { Server, type Socket } from 'socket.io';

import type * as Api from '../api/types.gen';
import { SIMULATION_START_MS } from '../dev/simulation/simulateRun';
import { MS_PER_HOUR } from '../lib/units';
import type {
  Acknowledgement,
  EventName,
  RequestName,
  RequestPayload,
} from '../services/live/protocol';
import type { StandInData } from './apiStandIn/data';
import { registerCleanup } from './cleanup';
import { buildMessage, SHARE_CODE } from './fixtures/live';

/** Longer than any test, because heartbeats run in real time. */
const PING_INTERVAL_MS = MS_PER_HOUR;

/** A result of undefined withholds the acknowledgement. */
type Responder<Name extends RequestName> = (
  payload: RequestPayload<Name>,
  socket: Socket,
) => Acknowledgement<Name> | undefined;

type Responders = { [Name in RequestName]: Responder<Name> };

/** A Socket.IO server that replays canned events and has none of the real server's rules. */
export interface SocketStandIn {
  /** Tests replace entries to change an acknowledgement. */
  responders: Responders;
  replayEvents(eventName: EventName, payloads: unknown[]): void;
  getPayloads<Name extends RequestName>(eventName: Name): RequestPayload<Name>[];
  getConnectionCount(): number;
  /** Closes each transport without a disconnect packet, as a server restart does. */
  dropConnections(): void;
}

export function buildErrorBody(code: string): Api.ErrorBody {
  return { error: { code, message: code } };
}

export function buildSentMessage(fields: Partial<Api.SentMessage>): Api.SentMessage {
  return { ...buildMessage(fields), status: 'queued', rejectionReason: null, ...fields };
}

function createResponders(data: StandInData): Responders {
  const acknowledge = () => ({ data: null });
  const sentMessages = new Map<string, Api.SentMessage>();
  const acknowledgeMessage = (fields: { id: string }) => {
    const message = buildSentMessage(fields);
    sentMessages.set(message.id, message);
    return { data: message };
  };
  const getSquad = ({ raceId }: Api.SquadRequest) => ({
    data: {
      raceId,
      isMember: true,
      memberCount: data.squadMembers.length,
      members: data.squadMembers,
      serverTimeMs: SIMULATION_START_MS,
    },
  });

  return {
    'run:join'({ raceId, cursor }, socket) {
      for (const message of data.messages) {
        if (message.seq > cursor) socket.emit('message', message);
      }
      const isSharing = data.shares.some((share) => share.raceId === raceId && share.isSharing);
      return { data: { code: SHARE_CODE, isSharing, spots: data.spots } };
    },
    watch({ code }) {
      const snapshot = data.snapshots.find((each) => each.code === code);
      return snapshot
        ? { data: { snapshot, messages: [...sentMessages.values()] } }
        : buildErrorBody('not_found');
    },
    'squad:pin'({ raceId, memberId, isPinned }) {
      data.squadMembers = data.squadMembers.map((member) =>
        member.id === memberId ? { ...member, isPinned } : member,
      );
      return getSquad({ raceId });
    },
    'squad:watch': getSquad,
    message: acknowledgeMessage,
    reaction: acknowledgeMessage,
    'squad:cheer': acknowledgeMessage,
    'run:leave': acknowledge,
    'squad:unwatch': acknowledge,
    receipt: acknowledge,
    sample: acknowledge,
    unwatch: acknowledge,
  };
}

export function attachSocketStandIn(httpServer: HttpServer, data: StandInData): SocketStandIn {
  const io = new Server(httpServer, {
    transports: ['websocket'],
    serveClient: false,
    pingInterval: PING_INTERVAL_MS,
  });
  const responders = createResponders(data);
  const payloadsByName = new Map<RequestName, never[]>();
  const getPayloads = (eventName: RequestName) => payloadsByName.get(eventName) ?? [];

  io.use(({ handshake }, next) => {
    const refusal = Object.assign(new Error('unauthorized'), {
      data: buildErrorBody('unauthorized'),
    });
    next(handshake.auth.token === data.accessToken ? undefined : refusal);
  });
  io.on('connection', (socket) =>
    socket.onAny((eventName: RequestName, payload: never, sendAcknowledgement) => {
      payloadsByName.set(eventName, getPayloads(eventName));
      getPayloads(eventName).push(payload);
      const acknowledgement = responders[eventName](payload, socket);
      if (acknowledgement) sendAcknowledgement?.(acknowledgement);
    }),
  );
  const dropConnections = () => io.sockets.sockets.forEach(({ conn }) => conn.close());
  registerCleanup(() => io.engine.close());

  return {
    responders,
    getPayloads,
    dropConnections,
    getConnectionCount: () => io.sockets.sockets.size,
    replayEvents: (eventName, payloads) =>
      payloads.forEach((payload) => io.emit(eventName, payload)),
  };
}
