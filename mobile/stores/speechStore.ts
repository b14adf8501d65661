import { createStore, type StoreApi } from 'zustand/vanilla';

export type TalkBackStatus = 'idle' | 'listening' | 'transcribing';

export interface SpeechState {
  /** The line that is being spoken. */
  spokenText: string | null;
  talkBackStatus: TalkBackStatus;
}

export type SpeechStore = StoreApi<SpeechState>;

export function createSpeechStore(): SpeechStore {
  return createStore<SpeechState>(() => ({ spokenText: null, talkBackStatus: 'idle' }));
}
