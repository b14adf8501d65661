import * as Speech from 'expo-speech';
import { Platform } from 'react-native';

import type { Voice } from '../../engine/coach/roster';
import type { SpeechSynthesizer } from '../speech';

/** A network voice sends the text to its vendor and fails offline. */
function isOfflineEnglishVoice({ identifier, language }: Speech.Voice): boolean {
  return language.startsWith('en') && !identifier.endsWith('-network');
}

function findVoiceIdentifier(voice: Voice, installedVoices: Speech.Voice[]): string | undefined {
  const candidates = installedVoices.filter(isOfflineEnglishVoice);
  for (const preferredName of voice.preferredNames) {
    const matches = candidates.filter(({ name }) =>
      name.toLowerCase().includes(preferredName.toLowerCase()),
    );
    const match =
      matches.find(({ quality }) => quality === Speech.VoiceQuality.Enhanced) ?? matches[0];
    if (match) return match.identifier;
  }
  return undefined;
}

/** Android passes the value to `Locale(language)`, which does not parse a region. */
function toPlatformLanguage(languageTag: string): string {
  return Platform.OS === 'android' ? languageTag.replace(/-.*/, '') : languageTag;
}

function speakUtterance(text: string, voice: Voice, voiceIdentifier?: string): Promise<void> {
  return new Promise((resolve, reject) => {
    Speech.speak(text, {
      voice: voiceIdentifier,
      language: toPlatformLanguage(voice.language),
      rate: voice.rate,
      pitch: voice.pitch,
      useApplicationAudioSession: true,
      onDone: resolve,
      onStopped: resolve,
      onError: reject,
    });
  });
}

export function createSpeechSynthesizer(): SpeechSynthesizer {
  let installedVoices: Speech.Voice[] = [];
  let stopCount = 0;

  return {
    async speakText(text, voice) {
      const initialStopCount = stopCount;
      const speakUnlessStopped = async (voiceIdentifier?: string): Promise<void> => {
        if (stopCount === initialStopCount) await speakUtterance(text, voice, voiceIdentifier);
      };

      if (installedVoices.length === 0) {
        installedVoices = await Speech.getAvailableVoicesAsync().catch(() => []);
      }
      // Android also lists voices whose data is not downloaded, so the default voice is the retry.
      await speakUnlessStopped(findVoiceIdentifier(voice, installedVoices)).catch(() =>
        speakUnlessStopped(),
      );
    },

    stopSpeaking() {
      stopCount += 1;
      // On iOS, a timeout is the only sign that the voice has been uninstalled.
      installedVoices = [];
      return Speech.stop();
    },
  };
}
