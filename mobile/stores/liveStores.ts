import { createStore, type StoreApi } from 'zustand/vanilla';

import type { LatLon, LiveSnapshot, SpectatorMessage, Squad } from '../api/types.gen';

export interface RunnerState {
  /** `connecting`: sharing is on, but positions are not reaching the server. */
  status: 'off' | 'connecting' | 'live';
  watcherCount: number;
  /** The texts and reactions of the active run, oldest first. */
  messages: SpectatorMessage[];
}

export type RunnerStore = StoreApi<RunnerState>;

export function createRunnerStore(): RunnerStore {
  return createStore<RunnerState>(() => ({ status: 'off', watcherCount: 0, messages: [] }));
}

export interface WatchedRunner {
  snapshot: LiveSnapshot;
  /** The server's clock minus the phone's. */
  clockOffsetMs: number;
  /** The path of a Quick Run since watching began. */
  trail: LatLon[];
}

/** Both records are keyed by share code. */
interface WatchState {
  runners: Partial<Record<string, WatchedRunner>>;
  errors: Partial<Record<string, Error>>;
}

export type WatchStore = StoreApi<WatchState>;

export function createWatchStore(): WatchStore {
  return createStore<WatchState>(() => ({ runners: {}, errors: {} }));
}

export interface SquadState {
  squad: Squad | null;
  hasFailed: boolean;
}

export type SquadStore = StoreApi<SquadState>;

export function createSquadStore(): SquadStore {
  return createStore<SquadState>(() => ({ squad: null, hasFailed: false }));
}
