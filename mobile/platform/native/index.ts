import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform as OperatingSystem } from 'react-native';

import type { Platform } from '..';
import { createSocketIoSocket } from '../socketIo';
import { createAudioSession } from './audioSession';
import {
  appState,
  battery,
  clock,
  createConnectivity,
  haptics,
  ids,
  keepAwake,
  locale,
} from './device';
import { filePicker, sharing } from './files';
import { createHealthConnectSource } from './healthConnect';
import { healthKitSource } from './healthKit';
import { identityProvider } from './identity';
import { locationSource } from './location';
import { createMapRenderer } from './map/mapRenderer';
import { speechRecognizer } from './recognizer';
import { createSpeechSynthesizer } from './synthesizer';
import { systemSettings } from './systemSettings';
import { tokenStorage } from './tokenStorage';

/** Needs no Activity and shows no prompt, because a background launch calls it too. */
export function createNativePlatform(mapboxToken: string | null): Platform {
  return {
    appState,
    audio: createAudioSession(),
    battery,
    clock,
    connectivity: createConnectivity(),
    createSocket: createSocketIoSocket,
    fetch,
    filePicker,
    haptics,
    heartRate: OperatingSystem.OS === 'ios' ? healthKitSource : createHealthConnectSource(),
    identity: identityProvider,
    ids,
    keepAwake,
    locale,
    location: locationSource,
    map: createMapRenderer(mapboxToken),
    recognizer: speechRecognizer,
    sharing,
    storage: AsyncStorage,
    synthesizer: createSpeechSynthesizer(),
    systemSettings,
    tokenStorage,
  };
}
