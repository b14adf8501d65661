import { createStore, type StoreApi } from 'zustand/vanilla';

import { zErrorBody } from '../../api/zod.gen';
import type { Unsubscribe } from '../../platform/common';
import type { TokenSource } from '../api/apiClient';
import { NetworkError } from '../api/errors';
import type { CoreServices } from '../coreServices';
import { logFailure } from '../logFailure';
import {
  ACKNOWLEDGEMENT_SCHEMAS,
  EVENT_SCHEMAS,
  SocketError,
  type EventName,
  type RequestName,
  type RequestPayload,
  type RequestResult,
  type ServerEvents,
} from './protocol';

/** Socket.IO reconnects sooner by itself, but only while JavaScript timers run. */
export const RECONNECT_INTERVAL_MS = 15_000;
const ACKNOWLEDGEMENT_TIMEOUT_MS = 15_000;

/** `failed` lasts from an unsuccessful attempt or a lost connection until the next success. */
type ConnectionStatus = 'closed' | 'connected' | 'failed';

/** The account's one socket. It is open while a consumer needs it and the phone is online. */
export interface LiveConnection {
  store: StoreApi<{ status: ConnectionStatus }>;
  setSocketNeeded(consumer: object, isNeeded: boolean): void;
  /** Closes the socket permanently. */
  closeSocket(): void;
  /** Attempts to connect now instead of at the next deadline. */
  retryConnection(): void;
  /** Resolves with the validated acknowledgement. Rejects with SocketError or NetworkError. */
  sendRequest<Name extends RequestName>(
    eventName: Name,
    payload: RequestPayload<Name>,
  ): Promise<RequestResult<Name>>;
  emitVolatile<Name extends RequestName>(eventName: Name, payload: RequestPayload<Name>): void;
  /** `listener` receives only valid payloads. */
  subscribeToEvent<Name extends EventName>(
    eventName: Name,
    listener: (payload: ServerEvents[Name]) => void,
  ): Unsubscribe;
}

export function createLiveConnection(
  { config, networkStore, platform, scheduler }: CoreServices,
  tokens: TokenSource,
): LiveConnection {
  const store = createStore<{ status: ConnectionStatus }>(() => ({ status: 'closed' }));
  const eventListeners = new Set<(eventName: string, payload: unknown) => void>();
  const consumers = new Set<object>();
  const unsubscribeFromNetwork = networkStore.subscribe(updateSocket);
  let isClosed = false;
  let cancelReconnection: Unsubscribe | null = null;
  let handshakeToken: string | undefined;
  let canRefreshToken = true;

  const socket = platform.createSocket(config.apiUrl, {
    async getToken() {
      handshakeToken = await tokens.getAccessToken().catch(() => undefined);
      return handshakeToken;
    },
    onConnect: () => store.setState({ status: 'connected' }),
    onDisconnect: () => store.setState({ status: 'failed' }),
    onConnectError: (errorBody) => void handleConnectError(errorBody),
    onEvent: (eventName, payload) =>
      eventListeners.forEach((listener) => listener(eventName, payload)),
  });

  const isConnected = (): boolean => store.getState().status === 'connected';

  async function handleConnectError(errorBody: unknown): Promise<void> {
    const isUnauthorized = zErrorBody.safeParse(errorBody).data?.error.code === 'unauthorized';
    if (isUnauthorized && handshakeToken && canRefreshToken) {
      canRefreshToken = false;
      await Promise.allSettled([tokens.refreshAccessToken(handshakeToken)]);
      retryConnection();
    } else {
      store.setState({ status: 'failed' });
    }
  }

  function retryConnection(): void {
    if (cancelReconnection && !isConnected()) socket.openConnection();
  }

  function updateSocket(): void {
    const shouldBeOpen = !isClosed && consumers.size > 0 && networkStore.getState().isOnline;
    if (shouldBeOpen && !cancelReconnection) {
      cancelReconnection = scheduler.setRepeatingDeadline(RECONNECT_INTERVAL_MS, () => {
        canRefreshToken = true;
        retryConnection();
      });
      socket.openConnection();
    } else if (!shouldBeOpen && cancelReconnection) {
      cancelReconnection();
      cancelReconnection = null;
      socket.closeConnection();
      store.setState({ status: 'closed' });
    }
  }

  async function awaitAcknowledgement(eventName: RequestName, payload: object): Promise<unknown> {
    if (!isConnected()) throw new Error(`The socket is not connected for event ${eventName}`);
    // A timeout means a half-open connection. Replacing it also rejects the acknowledgement.
    const cancelTimeout = scheduler.setDeadline(ACKNOWLEDGEMENT_TIMEOUT_MS, () => {
      if (isConnected()) socket.openConnection();
    });
    return socket.emitWithAck(eventName, payload).finally(cancelTimeout);
  }

  return {
    store,
    retryConnection,

    setSocketNeeded(consumer, isNeeded) {
      if (isNeeded) consumers.add(consumer);
      else consumers.delete(consumer);
      updateSocket();
    },

    closeSocket() {
      isClosed = true;
      unsubscribeFromNetwork();
      updateSocket();
    },

    async sendRequest(eventName, payload) {
      const acknowledgement = await awaitAcknowledgement(eventName, payload)
        .then((response) => ACKNOWLEDGEMENT_SCHEMAS[eventName].parse(response))
        .catch((error) => Promise.reject(new NetworkError(error)));
      if ('error' in acknowledgement) throw new SocketError(acknowledgement);
      return acknowledgement.data;
    },

    emitVolatile(eventName, payload) {
      if (isConnected()) socket.emitVolatile(eventName, payload);
    },

    subscribeToEvent(eventName, listener) {
      const handleEvent = (receivedName: string, payload: unknown): void => {
        if (receivedName !== eventName) return;
        const result = EVENT_SCHEMAS[eventName].safeParse(payload);
        if (result.success) listener(result.data);
        else logFailure(`Validating the ${eventName} event`)(result.error);
      };
      eventListeners.add(handleEvent);
      return () => eventListeners.delete(handleEvent);
    },
  };
}
