import type { AudioSession } from './audio';
import type { Clock } from './clock';
import type {
  AppStateSource,
  Battery,
  Connectivity,
  Haptics,
  IdGenerator,
  KeepAwake,
  Locale,
  SystemSettings,
} from './device';
import type { FilePicker, Sharing } from './files';
import type { HeartRateSource } from './heartRate';
import type { IdentityProvider } from './identity';
import type { LocationSource } from './location';
import type { MapRenderer } from './map';
import type { SocketFactory } from './socket';
import type { SpeechRecognizer, SpeechSynthesizer } from './speech';
import type { KeyValueStorage, TokenStorage } from './storage';

/** Everything that the app needs from the phone. Each entry supplies its own implementation. */
export interface Platform {
  appState: AppStateSource;
  audio: AudioSession;
  battery: Battery;
  clock: Clock;
  connectivity: Connectivity;
  createSocket: SocketFactory;
  fetch: typeof fetch;
  filePicker: FilePicker;
  haptics: Haptics;
  heartRate: HeartRateSource;
  identity: IdentityProvider;
  ids: IdGenerator;
  keepAwake: KeepAwake;
  locale: Locale;
  location: LocationSource;
  map: MapRenderer;
  recognizer: SpeechRecognizer;
  sharing: Sharing;
  storage: KeyValueStorage;
  synthesizer: SpeechSynthesizer;
  systemSettings: SystemSettings;
  tokenStorage: TokenStorage;
}
