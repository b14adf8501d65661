import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { KeyValueStorage } from '../../platform/storage';
import { createDocumentStore } from '../storage/documentStore';

const DOCUMENT_KEY = 'pendingShareCode';

/** The code of a share link that was opened and waits for a sign-in or the end of a run. */
interface PendingShareCodeState {
  shareCode: string | null;
}

export type PendingShareCodeStore = StoreApi<PendingShareCodeState>;

/** The code is kept in storage, because the system may kill the app in the middle of a sign-up. */
export function createPendingShareCodeStore(storage: KeyValueStorage): PendingShareCodeStore {
  const documents = createDocumentStore(storage, 'device/');
  const store = createStore<PendingShareCodeState>(() => ({ shareCode: null }));

  store.subscribe(({ shareCode }) => {
    if (shareCode === null) void documents.removeDocuments([DOCUMENT_KEY]);
    else void documents.writeDocument(DOCUMENT_KEY, shareCode);
  });

  void documents.readDocument(DOCUMENT_KEY, z.string()).then((shareCode) => {
    // A link that was opened during the read is newer than the stored one.
    const isUnchanged = store.getState() === store.getInitialState();
    if (shareCode !== null && isUnchanged) store.setState({ shareCode });
  });

  return store;
}
