import { useStore } from 'zustand';

import { logFailure } from '../../services/logFailure';
import { getTalkBackMode, type TalkBackMode } from '../../services/run/readiness';
import type { TalkBackStatus } from '../../stores/speechStore';
import { useAccountServices, useServices } from '../useServices';
import { useReadiness } from './useReadyCheck';

interface TalkBackControls {
  mode: TalkBackMode;
  status: TalkBackStatus;
  /** Asks for the microphone permission instead, if it was never requested. */
  startListening: () => void;
  stopListening: () => void;
}

export function useTalkBack(): TalkBackControls {
  const { platform, speechStore } = useServices();
  const { talkBack } = useAccountServices();
  const { data: readiness, refetch } = useReadiness();
  const status = useStore(speechStore, (state) => state.talkBackStatus);

  async function requestMicrophone(): Promise<void> {
    await platform.recognizer
      .requestMicrophonePermission()
      .catch(logFailure('Requesting the microphone permission'));
    await refetch();
  }

  function startListening(): void {
    if (readiness?.microphone === 'granted') void talkBack.startListening();
    else void requestMicrophone();
  }

  return {
    mode: readiness ? getTalkBackMode(readiness) : 'hidden',
    status,
    startListening,
    stopListening: talkBack.stopListening,
  };
}

/** The line that the coach is speaking. */
export function useSpokenText(): string | null {
  return useStore(useServices().speechStore, (state) => state.spokenText);
}
