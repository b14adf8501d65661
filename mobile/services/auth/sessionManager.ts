import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AuthSession } from '../../api/types.gen';
import { createSessionStore, type SessionStore } from '../../stores/sessionStore';
import { createAccountServices, type AccountServices } from '../accountServices';
import type { CoreServices } from '../coreServices';
import { userResource } from '../resources/user';
import { createSerialExecutor } from '../serialExecutor';
import { createDocumentStore } from '../storage/documentStore';

const SESSION_KEY = 'session';
/** Owns the empty services that hooks read while nobody is signed in. */
const ANONYMOUS_USER_ID = 'anonymous';

/** Kept outside the keychain, so that a run is restored even when the keychain is inaccessible. */
const storedSessionSchema = z.object({ userId: z.string() });

export interface SessionManager {
  sessionStore: SessionStore;
  accountStore: StoreApi<AccountServices>;
  restoreSession(): Promise<void>;
  startSession(session: AuthSession): Promise<void>;
  /** Deletes everything that the phone holds of the account. */
  endSession(): Promise<void>;
}

export function createSessionManager(core: CoreServices): SessionManager {
  const documents = createDocumentStore(core.platform.storage, 'device/');
  const runSerially = createSerialExecutor();
  const sessionStore = createSessionStore();
  const anonymousAccount = createAccountServices(core, ANONYMOUS_USER_ID, () => undefined);
  const accountStore = createStore(() => anonymousAccount);

  async function openAccount(userId: string, session?: AuthSession): Promise<void> {
    const account: AccountServices = createAccountServices(core, userId, () =>
      closeAccountAfterRun(account),
    );
    if (session) {
      await account.tokens.saveTokens(session);
      await account.resourceCache.storeData(userResource, session.user);
      await documents.writeDocument(SESSION_KEY, { userId });
    }
    await account.openAccount();
    accountStore.setState(account, true);
    sessionStore.setState({ status: 'signedIn', isExpired: false });
  }

  async function closeAccount(account: AccountServices, isExpired: boolean): Promise<void> {
    if (accountStore.getState() !== account || account === anonymousAccount) return;
    sessionStore.setState({ status: 'signedOut', isExpired });
    accountStore.setState(anonymousAccount, true);
    await documents.removeDocuments([SESSION_KEY]);
    await account.closeAccount();
  }

  function closeAccountAfterRun(account: AccountServices): void {
    // Serialized, because the session can expire while `openAccount` is still restoring the run.
    const closeIfIdle = (): Promise<void> =>
      runSerially(async () => {
        if (!account.runStore.getState().run) await closeAccount(account, true);
      });
    account.runStore.subscribe(({ run }) => !run && void closeIfIdle());
    void closeIfIdle();
  }

  async function restoreSession(): Promise<void> {
    if (sessionStore.getState().status === 'signedIn') return;
    const storedSession = await documents.readDocument(SESSION_KEY, storedSessionSchema);
    if (storedSession) await openAccount(storedSession.userId);
    else sessionStore.setState({ status: 'signedOut' });
  }

  async function endSession(): Promise<void> {
    const account = accountStore.getState();
    await closeAccount(account, false);
    await account.deleteLocalData();
  }

  return {
    sessionStore,
    accountStore,
    restoreSession: () => runSerially(restoreSession),
    startSession: (session) => runSerially(() => openAccount(session.user.id, session)),
    endSession: () => runSerially(endSession),
  };
}
