import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Course } from '../api/types.gen';
import type { CoachState } from '../engine/coach/state';
import type { RunProgress } from '../engine/tracking';

export interface RunSnapshot {
  id: string;
  title: string;
  raceId: string | null;
  /** The course as it was when the run was prepared. Null in a Quick Run. */
  course: Course | null;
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
