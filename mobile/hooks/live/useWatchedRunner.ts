import { useStore } from 'zustand';

import type { LatLon, LiveSnapshot } from '../../api/types.gen';
import { advanceSnapshot } from '../../services/live/watchedRunner';
import { useFollow } from '../data/useFollows';
import { useNow } from '../useNow';
import { useLiveClient, useVisibleWatch } from './useLiveClient';

const CLOCK_INTERVAL_MS = 5000;

interface WatchResult {
  /** Its `serverTimeMs` and `state` are current, also when no event has arrived for a while. */
  snapshot: LiveSnapshot | undefined;
  trail: LatLon[] | undefined;
  error: Error | undefined;
}

export function useWatchedRunner(code: string): WatchResult {
  const { store, watchRunner } = useLiveClient().spectator;
  useVisibleWatch(watchRunner, code);
  const runner = useStore(store, ({ runners }) => runners[code]);
  const error = useStore(store, ({ errors }) => errors[code]);
  const listedSnapshot = useFollow(code);
  const serverTimeMs = useNow(CLOCK_INTERVAL_MS) + (runner?.clockOffsetMs ?? 0);

  const isListNewer = (listedSnapshot?.serverTimeMs ?? 0) > (runner?.snapshot.serverTimeMs ?? 0);
  const snapshot = isListNewer ? listedSnapshot : runner?.snapshot;
  return {
    snapshot: snapshot && advanceSnapshot(snapshot, serverTimeMs),
    trail: runner?.trail,
    error,
  };
}
