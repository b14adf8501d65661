import { setAudioModeAsync, setIsAudioActiveAsync, type AudioMode } from 'expo-audio';
import { Platform } from 'react-native';
import { isHeadphonesConnected } from 'react-native-device-info';

import type { AudioClip, AudioSession } from '../audio';
import { playAudio } from './playAudio';

/** Lasts 60 s and does not loop, so the music returns even if `restoreMusic` is never called. */
const SILENT_CLIP: AudioClip = require('../../assets/audio/silence.mp3');

const AUDIO_MODE: Partial<AudioMode> = {
  playsInSilentMode: true,
  shouldPlayInBackground: true,
  interruptionMode: 'duckOthers',
};

export function createAudioSession(): AudioSession {
  let isModeSet = false;
  let duckController: AbortController | null = null;
  let clipController: AbortController | null = null;

  async function activateSession(): Promise<void> {
    // Recognition changes the iOS category. On Android, each call also resets the audio route.
    if (Platform.OS === 'ios' || !isModeSet) await setAudioModeAsync(AUDIO_MODE);
    isModeSet = true;
    await setIsAudioActiveAsync(true);
  }

  async function deactivateIdleSession(): Promise<void> {
    if (!duckController && !clipController) await setIsAudioActiveAsync(false);
  }

  return {
    async duckMusic() {
      duckController?.abort();
      duckController = new AbortController();
      const { signal } = duckController;
      await activateSession();
      // Only a player requests audio focus on Android. If it fails, the line is still spoken.
      if (Platform.OS === 'android') void Promise.allSettled([playAudio(SILENT_CLIP, signal)]);
    },

    restoreMusic() {
      duckController?.abort();
      duckController = null;
      return deactivateIdleSession();
    },

    hasHeadphones: () => isHeadphonesConnected(),

    async playClip(clip) {
      clipController?.abort();
      const controller = new AbortController();
      clipController = controller;
      try {
        await activateSession();
        await playAudio(clip, controller.signal);
      } finally {
        if (clipController === controller) clipController = null;
        // iOS rejects this while the output drains, but still deactivates the session.
        await Promise.allSettled([deactivateIdleSession()]);
      }
    },

    stopClip: () => clipController?.abort(),
  };
}
