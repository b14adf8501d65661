import { z } from 'zod';

import type { SpectatorMessage, SupporterSpot } from '../../api/types.gen';
import { zSpectatorMessage } from '../../api/zod.gen';
import type { RunnerStore } from '../../stores/liveStores';
import type { RunSnapshot } from '../../stores/runStore';
import { blockedSupportersResource, getRaceInboxResource } from '../resources/shares';
import type { RunCommand } from '../run/types';
import { createSerialExecutor } from '../serialExecutor';
import { createChunkedLog } from '../storage/chunkedLog';
import type { LiveDependencies } from './dependencies';

const MESSAGES_PER_CHUNK = 20;
const MAX_MESSAGES_PER_RECEIPT = 500;

/** Passes each message of one run to the engine exactly once, also across a relaunch. */
export interface RunInbox {
  /** The `seq` up to which every message from the socket is stored. */
  getCursor(): Promise<number>;
  setSpots(spots: SupporterSpot[]): void;
  markSpoken(messageId: string, spokenAt: string): void;
  closeInbox(): void;
}

function toMessageCommand(message: SpectatorMessage): RunCommand {
  const { id, senderId, senderName, text, pinnedDistM } = message;
  if (text === null) return { type: 'reaction', senderId, senderName };
  return { type: 'message', message: { id, senderId, senderName, text, pinnedDistM } };
}

function toSpotsCommand(spots: SupporterSpot[]): RunCommand {
  return {
    type: 'supporterSpots',
    spots: spots.map(({ supporterId, supporterName, distM }) => ({
      senderId: supporterId,
      senderName: supporterName,
      distM,
    })),
  };
}

export function openRunInbox(
  dependencies: LiveDependencies,
  { id: runId, raceId }: RunSnapshot,
  store: RunnerStore,
): RunInbox {
  const { connection, documents, resourceCache, runController, syncQueue } = dependencies;
  const cursorKey = `runs/${runId}/messageCursor`;
  const log = createChunkedLog<SpectatorMessage>({
    documents,
    keyPrefix: `runs/${runId}/messages/`,
    chunkSize: MESSAGES_PER_CHUNK,
    itemSchema: zSpectatorMessage,
  });
  const runSerially = createSerialExecutor();
  const messagesById = new Map<string, SpectatorMessage>();
  const receivedMessages: SpectatorMessage[] = [];
  let cursor = 0;
  let isClosed = false;

  function enqueueTask(task: () => Promise<void>): void {
    void runSerially(async () => (isClosed ? undefined : task()));
  }

  function publishMessages(messages: SpectatorMessage[]): void {
    for (const message of messages) {
      // A pinned message is listed at the time when it was spoken.
      if (message.pinnedDistM !== null) messagesById.delete(message.id);
      messagesById.set(message.id, message);
    }
    if (!isClosed) store.setState({ messages: [...messagesById.values()] });
  }

  async function recordMessages(messages: SpectatorMessage[]): Promise<void> {
    if (isClosed) return;
    publishMessages(messages);
    messages.forEach(log.appendItem);
    await log.flushChunks();
  }

  async function addMessages(messages: SpectatorMessage[]): Promise<void> {
    const uniqueMessages = new Map(messages.map((message) => [message.id, message]));
    const newMessages = [...uniqueMessages.values()].filter(({ id }) => !messagesById.has(id));
    await Promise.all(newMessages.map(toMessageCommand).map(runController.dispatchEvent));
    await recordMessages(newMessages);
  }

  /** Loads what was downloaded before the race, so that it plays without a connection. */
  async function addCachedInbox(): Promise<void> {
    const inbox = raceId && (await resourceCache.readData(getRaceInboxResource(raceId)));
    if (!inbox) return;
    const { pendingWrites } = syncQueue.store.getState();
    const blockedSupporters = await resourceCache.readData(
      blockedSupportersResource,
      pendingWrites,
    );
    const blockedIds = new Set(blockedSupporters?.map(({ id }) => id));
    const spots = inbox.spots.filter(({ supporterId }) => !blockedIds.has(supporterId));
    await runController.dispatchEvent(toSpotsCommand(spots));
    await addMessages(inbox.pinnedMessages.filter(({ senderId }) => !blockedIds.has(senderId)));
    await documents.writeDocument(cursorKey, cursor);
  }

  async function restoreInbox(): Promise<void> {
    await log.restoreTail();
    publishMessages(await log.readRange(0));
    const storedCursor = await documents.readDocument(cursorKey, z.int());
    if (storedCursor === null) await addCachedInbox();
    else cursor = storedCursor;
  }

  // The cursor is written last: after a kill, the server replays whatever precedes it.
  async function storeReceivedMessages(): Promise<void> {
    const messages = receivedMessages.splice(0, MAX_MESSAGES_PER_RECEIPT);
    if (messages.length === 0) return;
    await addMessages(messages);
    if (isClosed) return;
    cursor = Math.max(cursor, ...messages.map(({ seq }) => seq));
    await documents.writeDocument(cursorKey, cursor);
    const receipt = { messageIds: messages.map(({ id }) => id) };
    connection
      .sendRequest('receipt', receipt)
      .catch(() => syncQueue.enqueueWrite({ kind: 'saveReceipt', receipt }));
  }

  enqueueTask(restoreInbox);
  const unsubscribe = connection.subscribeToEvent('message', (message) => {
    receivedMessages.push(message);
    enqueueTask(storeReceivedMessages);
  });

  return {
    getCursor: () => runSerially(async () => cursor),
    setSpots: (spots) => enqueueTask(() => runController.dispatchEvent(toSpotsCommand(spots))),
    markSpoken: (messageId, spokenAt) =>
      enqueueTask(async () => {
        const message = messagesById.get(messageId);
        if (message) await recordMessages([{ ...message, spokenAt }]);
      }),
    closeInbox() {
      isClosed = true;
      unsubscribe();
      store.setState({ messages: [] });
    },
  };
}
