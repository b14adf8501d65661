import type { Unsubscribe } from '../platform/common';
import { createRunStore, mirrorInForeground, type RunStore } from '../stores/runStore';
import { authorizeApiClient, type ApiClient } from './api/apiClient';
import { createTokenManager, type TokenManager } from './auth/tokenManager';
import type { CoreServices } from './coreServices';
import { createLiveClient, type LiveClient } from './live/liveClient';
import { logFailure } from './logFailure';
import { userResource } from './resources/user';
import { createRunController, type RunController } from './run/runController';
import { createTalkBack, type TalkBack } from './speech/talkBack';
import { createDocumentStore, type DocumentStore } from './storage/documentStore';
import { createAccountData, type AccountData } from './sync/accountData';

/** The services of one signed-in account. Each sign-in creates a new set, so nothing carries over. */
export interface AccountServices extends AccountData {
  userId: string;
  api: ApiClient;
  documents: DocumentStore;
  live: LiveClient;
  runController: RunController;
  runStore: RunStore;
  /** The screens' copy of `runStore`, which is frozen so that a locked phone renders nothing. */
  visibleRunStore: RunStore;
  talkBack: TalkBack;
  tokens: TokenManager;
  /** Restores the queue and the active run from storage, then syncs in the background. */
  openAccount(): Promise<void>;
  closeAccount(): Promise<void>;
  deleteLocalData(): Promise<void>;
}

export function createAccountServices(
  core: CoreServices,
  userId: string,
  onSessionExpired: () => void,
): AccountServices {
  const { networkStore, platform, publicApi } = core;
  const { appState, storage, tokenStorage } = platform;
  const documents = createDocumentStore(storage, `accounts/${userId}/`);
  const tokens = createTokenManager({ userId, publicApi, tokenStorage, onSessionExpired });
  const api = authorizeApiClient(publicApi, tokens);
  const runStore = createRunStore();
  const visibleRunStore = createRunStore();
  const data = createAccountData(core, {
    api,
    documents,
    runStore,
    userId,
    waitForLivePosition: () => live.runner.waitForPosition(),
  });
  const runController = createRunController({ ...core, ...data, api, runStore });
  const live: LiveClient = createLiveClient(
    { ...core, ...data, api, documents, runController, runStore },
    tokens,
  );
  let subscriptions: Unsubscribe[] = [];

  async function openAccount(): Promise<void> {
    await Promise.all([
      data.syncQueue.openQueue(),
      data.courseCache.openCache(),
      data.resourceCache.restoreData(userResource),
    ]);
    live.startClient();
    await runController.restoreRun();
    subscriptions = [
      ...mirrorInForeground(runStore, visibleRunStore, appState),
      appState.subscribe((isForeground) => isForeground && void data.syncAccount()),
      networkStore.subscribe(({ isOnline }) => isOnline && void data.syncAccount()),
    ];
    void data.syncAccount();
  }

  async function closeAccount(): Promise<void> {
    subscriptions.forEach((unsubscribe) => unsubscribe());
    data.syncQueue.closeQueue();
    live.stopClient();
    await runController.stopRun();
    documents.closeStore();
  }

  async function deleteLocalData(): Promise<void> {
    await tokens.revokeTokens();
    await documents.removeDocuments(await documents.listKeys(''));
    await platform.sharing.deleteSharedFiles().catch(logFailure('Deleting exported files'));
    await data.courseCache.deleteTilePacks();
  }

  return {
    ...data,
    userId,
    api,
    documents,
    live,
    runController,
    runStore,
    visibleRunStore,
    talkBack: createTalkBack({ ...core, runController }),
    tokens,
    openAccount,
    closeAccount,
    deleteLocalData,
  };
}
