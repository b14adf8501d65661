import { createStore, type StoreApi } from 'zustand/vanilla';

export interface SyncState<Write> {
  /** The writes that the server has not acknowledged, oldest first. */
  pendingWrites: Write[];
  /** One sentence for the runner about each write that the server refused. */
  notices: string[];
}

export function createSyncStore<Write>(): StoreApi<SyncState<Write>> {
  return createStore<SyncState<Write>>(() => ({ pendingWrites: [], notices: [] }));
}
