import { createAudioPlayer } from 'expo-audio';
import { getDocumentAsync } from 'expo-document-picker';
import * as Speech from 'expo-speech';

import type { AudioSession } from '../platform/audio';
import type { FilePicker } from '../platform/files';
import type { SpeechSynthesizer } from '../platform/speech';

/** Adds the real voice to `silentSynthesizer`, which still logs each line. */
export function createAudibleSynthesizer(
  silentSynthesizer: SpeechSynthesizer,
  isAudible: () => boolean,
): SpeechSynthesizer {
  let hasVoice = false;
  // This never resolves in a browser that has no voices.
  void Speech.getAvailableVoicesAsync().then((voices) => (hasVoice = voices.length > 0));

  return {
    speakText(text, voice) {
      const silentPlayback = silentSynthesizer.speakText(text, voice);
      if (!hasVoice || !isAudible()) return silentPlayback;
      const { language, rate, pitch } = voice;
      return new Promise((resolve) => {
        const onDone = (): void => resolve();
        const onError = (): void => resolve(silentPlayback);
        Speech.speak(text, { language, rate, pitch, onDone, onStopped: onDone, onError });
      });
    },
    async stopSpeaking() {
      await silentSynthesizer.stopSpeaking();
      if (hasVoice) await Speech.stop();
    },
  };
}

/** Adds real clip playback to `silentSession`. */
export function createAudibleAudioSession(silentSession: AudioSession): AudioSession {
  let stopPlayback: (() => void) | null = null;
  return {
    ...silentSession,
    playClip(clip) {
      stopPlayback?.();
      const player = createAudioPlayer(clip);
      return new Promise((resolve) => {
        stopPlayback = () => {
          stopPlayback = null;
          player.pause();
          player.remove();
          resolve();
        };
        player.addListener('playbackStatusUpdate', ({ didJustFinish }) => {
          if (didJustFinish) stopPlayback?.();
        });
        player.play();
      });
    },
    stopClip: () => stopPlayback?.(),
  };
}

export const previewFilePicker: FilePicker = {
  async pickFile() {
    const asset = (await getDocumentAsync({ base64: false })).assets?.[0];
    if (!asset) return null;
    const content = await (await fetch(asset.uri)).blob();
    return { name: asset.name, sizeBytes: content.size, content };
  },
};
