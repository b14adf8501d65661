import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type * as Api from '../../api/types.gen';
import type { Unsubscribe } from '../../platform/common';
import { toIsoString } from '../isoTime';
import { createSerialExecutor } from '../serialExecutor';
import { createBackoff } from '../backoff';
import type { LiveDependencies } from './dependencies';
import {
  applyServerStatus,
  createOutgoingMessage,
  isLocalOnly,
  outgoingMessageSchema,
  type OutgoingMessage,
  type PendingRequest,
} from './outgoingMessage';
import { isPermanentError } from './protocol';

const DOCUMENT_KEY = 'outgoingMessages';
const MAX_PENDING_COUNT = 100;
/** Leaves room for rejected messages, which stay until their sender dismisses them. */
const MAX_STORED_COUNT = 2 * MAX_PENDING_COUNT;

/** Each send function returns false, and queues nothing, when too many messages are unsent. */
export interface MessageOutbox {
  store: StoreApi<{ messages: OutgoingMessage[] }>;
  sendText(request: Omit<Api.MessageRequest, 'id'>): boolean;
  sendReaction(request: Omit<Api.ReactionRequest, 'id'>): boolean;
  sendSquadCheer(request: Omit<Api.SquadCheerRequest, 'id'>): boolean;
  /** Replaces what is known of the messages that the server holds for `code`. */
  setStoredMessages(code: string, messages: Api.SentMessage[]): void;
  removeMessages(isRemoved: (message: OutgoingMessage) => boolean): void;
  startOutbox(): Unsubscribe[];
}

/** Sends texts and cheers in order. They survive a relaunch, and a retry repeats the same id. */
export function createMessageOutbox(dependencies: LiveDependencies): MessageOutbox {
  const { connection, documents, platform, scheduler } = dependencies;
  const store = createStore<{ messages: OutgoingMessage[] }>(() => ({ messages: [] }));
  const runSerially = createSerialExecutor();
  // Keyed by event name: texts and reactions have separate rate limits.
  const backoff = createBackoff(scheduler, () => void sendNextRequest());

  let isSending = false;

  const getMessages = (): OutgoingMessage[] => store.getState().messages;
  const listPendingRequests = (): PendingRequest[] =>
    getMessages().flatMap(({ pendingRequest }) => pendingRequest ?? []);

  function setMessages(messages: OutgoingMessage[]): void {
    store.setState({ messages });
    void runSerially(() =>
      documents.writeDocument(
        DOCUMENT_KEY,
        getMessages().filter(isLocalOnly).slice(-MAX_STORED_COUNT),
      ),
    );
    connection.setSocketNeeded(store, listPendingRequests().length > 0);
    void sendNextRequest();
  }

  function updateMessage(id: string, update: (message: OutgoingMessage) => OutgoingMessage): void {
    setMessages(getMessages().map((message) => (message.id === id ? update(message) : message)));
  }

  function applyStatus(update: Api.SentMessage): void {
    updateMessage(update.id, (message) => applyServerStatus(message, update));
  }

  async function sendNextRequest(): Promise<void> {
    const request = listPendingRequests().find(({ eventName }) => !backoff.isDelayed(eventName));
    if (!request || isSending || connection.store.getState().status !== 'connected') return;
    isSending = true;
    try {
      applyStatus(await connection.sendRequest(request.eventName, request.payload));
      backoff.resetDelay(request.eventName);
    } catch (error) {
      if (!isPermanentError(error)) return backoff.startDelay(request.eventName);
      updateMessage(request.payload.id, (message) => ({
        ...message,
        status: 'rejected',
        pendingRequest: null,
      }));
    } finally {
      isSending = false;
      void sendNextRequest();
    }
  }

  function enqueueRequest(request: PendingRequest): boolean {
    if (listPendingRequests().length >= MAX_PENDING_COUNT) return false;
    const createdAt = toIsoString(platform.clock.getTimeMs());
    setMessages([...getMessages(), createOutgoingMessage(request, createdAt)]);
    return true;
  }

  function addId<Request>(request: Request): Request & { id: string } {
    return { ...request, id: platform.ids.createUuid() };
  }

  function setStoredMessages(code: string, sentMessages: Api.SentMessage[]): void {
    const storedIds = new Set(sentMessages.map(({ id }) => id));
    const otherMessages = getMessages().filter(
      (message) =>
        !storedIds.has(message.id) && (message.recipientId !== code || isLocalOnly(message)),
    );
    setMessages([
      ...otherMessages.filter(({ pendingRequest }) => !pendingRequest),
      ...sentMessages.map((message) => ({ ...message, recipientId: code, pendingRequest: null })),
      ...otherMessages.filter(({ pendingRequest }) => pendingRequest),
    ]);
  }

  async function restoreMessages(): Promise<void> {
    const messages = await documents.readDocument(DOCUMENT_KEY, z.array(outgoingMessageSchema));
    if (messages?.length) setMessages([...messages, ...getMessages()]);
  }

  return {
    store,
    sendText: (request) => enqueueRequest({ eventName: 'message', payload: addId(request) }),
    sendReaction: (request) => enqueueRequest({ eventName: 'reaction', payload: addId(request) }),
    sendSquadCheer: (request) =>
      enqueueRequest({ eventName: 'squad:cheer', payload: addId(request) }),
    setStoredMessages,
    removeMessages: (isRemoved) =>
      setMessages(getMessages().filter((message) => !isRemoved(message))),

    startOutbox() {
      void runSerially(restoreMessages);
      return [
        connection.subscribeToEvent('message:status', applyStatus),
        connection.store.subscribe(() => {
          backoff.resetAllDelays();
          void sendNextRequest();
        }),
        backoff.resetAllDelays,
      ];
    },
  };
}
