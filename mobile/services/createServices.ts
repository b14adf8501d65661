import { focusManager, onlineManager } from '@tanstack/react-query';

import type { Platform } from '../platform';
import { createAuthService, type AuthService } from './auth/authService';
import { createSessionManager, type SessionManager } from './auth/sessionManager';
import { createCoreServices, type AppConfig, type CoreServices } from './coreServices';
import { createPendingShareCodeStore, type PendingShareCodeStore } from './live/pendingShareCode';

export interface Services
  extends CoreServices, Pick<SessionManager, 'accountStore' | 'sessionStore'> {
  auth: AuthService;
  pendingShareCodeStore: PendingShareCodeStore;
  /** Resolves once the stored session and its active run are restored. */
  restored: Promise<void>;
}

/** Starts the app's services. They need no React tree, so a background launch resumes a run. */
export function createServices(platform: Platform, config: AppConfig): Services {
  const core = createCoreServices(platform, config);
  const sessions = createSessionManager(core);
  const { accountStore, sessionStore } = sessions;

  platform.connectivity.subscribe((isOnline) => {
    core.networkStore.setState({ isOnline });
    onlineManager.setOnline(isOnline);
  });

  // Restoring is repeated on these events because storage may have been unreadable at launch.
  platform.appState.subscribe((isForeground) => {
    focusManager.setFocused(isForeground);
    core.scheduler.checkDeadlines();
    if (isForeground) void sessions.restoreSession();
  });

  platform.location.setListener(async (samples) => {
    await sessions.restoreSession();
    const saved = accountStore.getState().runController.handleSamples(samples);
    // Not after `saved`: without timers, only this check ends the wait for a write that hangs.
    core.scheduler.checkDeadlines();
    await saved;
  });

  return {
    ...core,
    accountStore,
    sessionStore,
    auth: createAuthService(core, sessions),
    pendingShareCodeStore: createPendingShareCodeStore(platform.storage),
    restored: sessions.restoreSession(),
  };
}
