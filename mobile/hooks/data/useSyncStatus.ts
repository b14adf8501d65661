import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { Write } from '../../services/sync/writes';
import { useAccountServices, useServices } from '../useServices';

interface SyncNotices {
  /** One sentence for each write that the server refused. */
  notices: string[];
  dismissNotice: (notice: string) => void;
}

export function useIsOnline(): boolean {
  return useStore(useServices().networkStore, ({ isOnline }) => isOnline);
}

function getUnsyncedRunIds(writes: Write[]): string[] {
  const runIds = writes.flatMap((write) =>
    write.kind === 'saveRun' || write.kind === 'uploadSamples' ? write.runId : [],
  );
  return [...new Set(runIds)];
}

/** The runs that signing out would lose in whole or in part. */
export function useUnsyncedRunIds(): string[] {
  return useStore(
    useAccountServices().syncQueue.store,
    useShallow(({ pendingWrites }) => getUnsyncedRunIds(pendingWrites)),
  );
}

export function useHasUnsyncedChanges(): boolean {
  const { store } = useAccountServices().syncQueue;
  return useStore(store, ({ pendingWrites }) => pendingWrites.length > 0);
}

export function useSyncNotices(): SyncNotices {
  const { store, dismissNotice } = useAccountServices().syncQueue;
  return { notices: useStore(store, (state) => state.notices), dismissNotice };
}
