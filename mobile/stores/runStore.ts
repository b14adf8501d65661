import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Course } from '../api/types.gen';
import type { CoachState } from '../engine/coach/state';
import type { RunProgress } from '../engine/tracking';
import type { Unsubscribe } from '../platform/common';
import type { AppStateSource } from '../platform/device';

export interface RunSnapshot {
  id: string;
  title: string;
  raceId: string | null;
  /** The course as it was when the run was prepared. Null in a Quick Run. */
  course: Course | null;
  /** The time of `progress`. It never decreases, even if the phone's clock is set back. */
  timestampMs: number;
  progress: RunProgress;
  coach: CoachState;
}

interface RunStoreState {
  /** A run that has ended stays here until it is dismissed. */
  run: RunSnapshot | null;
}

export type RunStore = StoreApi<RunStoreState>;

export function createRunStore(): RunStore {
  return createStore<RunStoreState>(() => ({ run: null }));
}

/** Copies `source` to `target`, except while the app is in the background. */
export function mirrorInForeground(
  source: RunStore,
  target: RunStore,
  appState: AppStateSource,
): Unsubscribe[] {
  const copyState = (): void => {
    if (appState.isForeground()) target.setState(source.getState(), true);
  };
  target.setState(source.getState(), true);
  return [source.subscribe(copyState), appState.subscribe(copyState)];
}
