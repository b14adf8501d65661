import type { Platform } from '../platform';
import { createNetworkStore, type NetworkStore } from '../stores/networkStore';
import { createSpeechStore, type SpeechStore } from '../stores/speechStore';
import { createApiClient, type ApiClient } from './api/apiClient';
import { createScheduler, type Scheduler } from './scheduler';
import { createSpeechQueue, type SpeechQueue } from './speech/speechQueue';

export interface AppConfig {
  apiUrl: string;
}

/** The services that do not depend on who is signed in. */
export interface CoreServices {
  config: AppConfig;
  platform: Platform;
  networkStore: NetworkStore;
  speechStore: SpeechStore;
  publicApi: ApiClient;
  scheduler: Scheduler;
  speechQueue: SpeechQueue;
}

export function createCoreServices(platform: Platform, config: AppConfig): CoreServices {
  const scheduler = createScheduler(platform.clock);
  const speechStore = createSpeechStore();
  return {
    config,
    platform,
    networkStore: createNetworkStore(),
    speechStore,
    publicApi: createApiClient({ apiUrl: config.apiUrl, fetch: platform.fetch, scheduler }),
    scheduler,
    speechQueue: createSpeechQueue({ platform, scheduler, speechStore }),
  };
}
