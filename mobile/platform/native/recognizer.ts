import { getLocales } from 'expo-localization';
import {
  ExpoSpeechRecognitionModule as Recognition,
  type ExpoSpeechRecognitionErrorEvent,
  type SetCategoryOptions,
} from 'expo-speech-recognition';
import { Platform } from 'react-native';

import type { RecognitionSupport, SpeechRecognizer } from '../speech';
import { toPermissionStatus } from './permissions';

const ANDROID_LOCALE = 'en-US';
/** Android 13. Earlier versions treat on-device recognition as a preference. */
const MIN_ANDROID_API_LEVEL = 33;
const EXPECTED_ERRORS = ['aborted', 'no-speech'];

/** The library's default would stop the music and switch Bluetooth to call quality. */
const RECORDING_CATEGORY: SetCategoryOptions = {
  category: 'playAndRecord',
  categoryOptions: ['duckOthers', 'defaultToSpeaker', 'allowBluetoothA2DP'],
  mode: 'default',
};

const PLAYBACK_CATEGORY: SetCategoryOptions = {
  category: 'playback',
  categoryOptions: ['duckOthers'],
  mode: 'default',
};

/** A stop before the `start` event would be overtaken on iOS, and leave the microphone on. */
let startState = { hasStarted: false, isStopRequested: false };

/** The English locale for which the system enforces `requiresOnDeviceRecognition`, if any. */
function getOnDeviceLocale(): string | null {
  if (!Recognition.supportsOnDeviceRecognition()) return null;
  if (Platform.OS === 'android') {
    return Platform.Version >= MIN_ANDROID_API_LEVEL ? ANDROID_LOCALE : null;
  }
  // iOS reports support only for the device's locale, and may use the network for another.
  const [{ languageCode, languageTag }] = getLocales();
  return languageCode === 'en' ? languageTag : null;
}

async function getSupport(): Promise<RecognitionSupport> {
  const locale = getOnDeviceLocale();
  if (locale === null) return 'unsupported';
  const { installedLocales } = await Recognition.getSupportedLocales({});
  if (installedLocales.includes(locale)) return 'supported';
  return Platform.OS === 'android' ? 'model_missing' : 'unsupported';
}

/** A recording yields any number of final results, and may end on an interim one. */
function collectTranscript(): Promise<string> {
  const finalTexts: string[] = [];
  let interimText = '';
  let failure: ExpoSpeechRecognitionErrorEvent | null = null;

  return new Promise((resolve, reject) => {
    const subscriptions = [
      Recognition.addListener('start', () => {
        startState.hasStarted = true;
        if (startState.isStopRequested) Recognition.stop();
      }),
      Recognition.addListener('result', ({ isFinal, results }) => {
        const text = results[0]?.transcript.trim();
        if (!text) return;
        if (isFinal) finalTexts.push(text);
        interimText = isFinal ? '' : text;
      }),
      Recognition.addListener('error', (event) => {
        failure ??= event;
      }),
      Recognition.addListener('end', () => {
        subscriptions.forEach((subscription) => subscription.remove());
        const transcript = [...finalTexts, interimText].join(' ').trim();
        if (transcript || !failure || EXPECTED_ERRORS.includes(failure.error)) resolve(transcript);
        else reject(new Error(`Recognition error ${failure.error}: ${failure.message}`));
      }),
    ];
  });
}

function restorePlaybackCategory(): void {
  try {
    Recognition.setCategoryIOS(PLAYBACK_CATEGORY);
  } catch {
    // iOS can refuse this during a phone call. The next `duckMusic` sets the category again.
  }
}

async function recognizeSpeech(contextualStrings: readonly string[]): Promise<string> {
  const locale = getOnDeviceLocale();
  if (locale === null) throw new Error('On-device speech recognition is unavailable');

  startState = { hasStarted: false, isStopRequested: false };
  const transcript = collectTranscript();
  Recognition.start({
    lang: locale,
    requiresOnDeviceRecognition: true,
    // The button ends the recording, so a pause for breath must not.
    continuous: true,
    interimResults: true,
    contextualStrings: [...contextualStrings],
    iosCategory: RECORDING_CATEGORY,
  });
  try {
    return await transcript;
  } finally {
    if (Platform.OS === 'ios') restorePlaybackCategory();
  }
}

function stopRecognition(): void {
  startState.isStopRequested = true;
  if (startState.hasStarted) Recognition.stop();
}

export const speechRecognizer: SpeechRecognizer = {
  getMicrophonePermission: () =>
    Recognition.getMicrophonePermissionsAsync().then(toPermissionStatus),
  requestMicrophonePermission: () =>
    Recognition.requestMicrophonePermissionsAsync().then(toPermissionStatus),
  getSupport,
  async downloadModel() {
    await Recognition.androidTriggerOfflineModelDownload({ locale: ANDROID_LOCALE });
  },
  recognizeSpeech,
  stopRecognition,
  abortRecognition: () => Recognition.abort(),
};
