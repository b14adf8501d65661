import { getDocumentAsync } from 'expo-document-picker';
import * as Speech from 'expo-speech';

import type { Platform } from '../platform';
import type { AudioSession } from '../platform/audio';
import type { FilePicker } from '../platform/files';
import { playAudio } from '../platform/native/playAudio';
import { createSpeechSynthesizer } from '../platform/native/synthesizer';
import type { SpeechSynthesizer } from '../platform/speech';

/** Adds the real voice to `silentSynthesizer`, which still logs each line. */
export function createAudibleSynthesizer(
  silentSynthesizer: SpeechSynthesizer,
  isAudible: () => boolean,
): SpeechSynthesizer {
  const realSynthesizer = createSpeechSynthesizer();
  let hasVoice = false;
  // This never resolves in a browser that has no voices.
  void Speech.getAvailableVoicesAsync().then((voices) => (hasVoice = voices.length > 0));

  return {
    speakText(text, voice) {
      const silentPlayback = silentSynthesizer.speakText(text, voice);
      if (!hasVoice || !isAudible()) return silentPlayback;
      return realSynthesizer.speakText(text, voice).catch(() => silentPlayback);
    },
    async stopSpeaking() {
      await silentSynthesizer.stopSpeaking();
      if (hasVoice) await realSynthesizer.stopSpeaking();
    },
  };
}

/** Adds real clip playback to `silentSession`. */
function createAudibleAudioSession(silentSession: AudioSession): AudioSession {
  let clipController: AbortController | null = null;
  return {
    ...silentSession,
    playClip(clip) {
      clipController?.abort();
      clipController = new AbortController();
      return playAudio(clip, clipController.signal);
    },
    stopClip: () => clipController?.abort(),
  };
}

const browserFilePicker: FilePicker = {
  async pickFile() {
    const asset = (await getDocumentAsync({ base64: false })).assets?.[0];
    if (!asset) return null;
    const content = await (await fetch(asset.uri)).blob();
    return { name: asset.name, sizeBytes: content.size, content };
  },
};

export function createBrowserAdapters(fakePlatform: Platform): Partial<Platform> {
  return { audio: createAudibleAudioSession(fakePlatform.audio), filePicker: browserFilePicker };
}
