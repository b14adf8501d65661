import { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';

import { MS_PER_HOUR } from '../../lib/units';
import type { Clock } from '../../platform/clock';
import { createSyncStore, type SyncState } from '../../stores/syncStore';
import { hasStatus, isRejection } from '../api/errors';
import { createBackoff } from '../backoff';
import type { Scheduler } from '../scheduler';
import type { DocumentStore } from '../storage/documentStore';
import { describeRejection, STORAGE_FULL_NOTICE } from './notices';
import { createOutbox, type OutboxEntry } from './outbox';
import { endsViewerAccess, getOrderingKey, type Write } from './writes';

const NOTICES_KEY = 'syncNotices';
const RUN_DELETED_STATUS = 410;
const REJECTED_RUN_RETRY_DELAY_MS = MS_PER_HOUR;

export interface SyncQueue {
  store: StoreApi<SyncState<Write>>;
  /** Resolves with whether `write` is in storage. It is sent either way. */
  enqueueWrite(write: Write): Promise<boolean>;
  /** Resolves with whether every pending write is in storage. */
  saveQueue(): Promise<boolean>;
  /** Attempts the pending writes now, ignoring their backoff. Never rejects. */
  flushQueue(): Promise<void>;
  dismissNotice(notice: string): Promise<void>;
  openQueue(): Promise<void>;
  closeQueue(): void;
}

interface Dependencies {
  clock: Clock;
  documents: DocumentStore;
  scheduler: Scheduler;
  sendWrite(write: Write): Promise<void>;
  /** Awaited while `write` is still pending, so it runs again if the app is killed meanwhile. */
  onAcknowledged(write: Write): Promise<void>;
}

export function createSyncQueue(dependencies: Dependencies): SyncQueue {
  const { clock, documents, scheduler, sendWrite, onAcknowledged } = dependencies;
  const store = createSyncStore<Write>();
  const outbox = createOutbox(documents, (pendingWrites) => store.setState({ pendingWrites }));
  const backoff = createBackoff(scheduler, startSending);
  let sending: Promise<void> | null = null;
  let isClosed = false;

  function findSendableEntry(): OutboxEntry | undefined {
    if (isClosed) return undefined;
    const urgentEntries = outbox.getEntries().filter(({ write }) => endsViewerAccess(write));
    const entries = urgentEntries.length > 0 ? urgentEntries : outbox.getEntries();
    return entries.find(({ write }) => !backoff.isDelayed(getOrderingKey(write)));
  }

  function startSending(): void {
    const entry = sending ? undefined : findSendableEntry();
    if (!entry) return;
    sending = sendEntry(entry).finally(() => {
      sending = null;
      startSending();
    });
  }

  async function sendEntry(entry: OutboxEntry): Promise<void> {
    try {
      await sendWrite(entry.write);
      await onAcknowledged(entry.write);
      backoff.resetDelay(getOrderingKey(entry.write));
      await outbox.removeEntry(entry);
    } catch (error) {
      if (!isClosed) await handleFailure(entry, error);
    }
  }

  async function handleFailure(entry: OutboxEntry, error: unknown): Promise<void> {
    const { write } = entry;
    if (!isRejection(error)) {
      backoff.startDelay(getOrderingKey(write));
      if (!(await outbox.saveEntries())) await addNotice(STORAGE_FULL_NOTICE);
      return;
    }
    if ('runId' in write && write.kind !== 'deleteRun' && hasStatus(error, RUN_DELETED_STATUS)) {
      await enqueueWrite({ kind: 'deleteRun', runId: write.runId });
      return;
    }
    await addNotice(describeRejection(write, error));
    // The queue holds the only copy of an unsent run, so a refusal must not discard it.
    if (write.kind === 'saveRun') {
      backoff.startDelay(getOrderingKey(write), REJECTED_RUN_RETRY_DELAY_MS);
    } else {
      await outbox.removeEntry(entry);
    }
  }

  async function setNotices(notices: string[]): Promise<void> {
    store.setState({ notices });
    await documents.writeDocument(NOTICES_KEY, notices);
  }

  function addNotice(notice: string): Promise<void> {
    return setNotices([...new Set([...store.getState().notices, notice])]);
  }

  async function enqueueWrite(write: Write): Promise<boolean> {
    const isStored = await outbox.addWrite(write);
    if (write.kind !== 'uploadSamples') backoff.resetDelay(getOrderingKey(write));
    startSending();
    return isStored;
  }

  return {
    store,
    enqueueWrite,
    saveQueue: outbox.saveEntries,

    async flushQueue() {
      // An attempt that began offline would start a new delay after the reset.
      await sending;
      backoff.resetAllDelays();
      startSending();
      while (sending) await sending;
    },

    dismissNotice: (dismissedNotice) =>
      setNotices(store.getState().notices.filter((notice) => notice !== dismissedNotice)),

    async openQueue() {
      // Numbering from the time cannot overwrite a stored entry, even if listing the keys fails.
      await outbox.restoreEntries(clock.getTimeMs());
      const notices = await documents.readDocument(NOTICES_KEY, z.array(z.string()));
      store.setState({ notices: notices ?? [] });
    },

    closeQueue() {
      isClosed = true;
      backoff.resetAllDelays();
    },
  };
}
