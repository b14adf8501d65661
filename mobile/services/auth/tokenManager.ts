import { z } from 'zod';

import { logOut, refreshSession } from '../../api/sdk.gen';
import type { TokenStorage } from '../../platform/storage';
import type { ApiClient, TokenSource } from '../api/apiClient';
import { ApiError, hasStatus } from '../api/errors';
import { logFailure } from '../logFailure';

const FORMAT_VERSION = 1;

const tokensSchema = z.object({ accessToken: z.string(), refreshToken: z.string() });
const storedTokensSchema = tokensSchema.extend({
  version: z.literal(FORMAT_VERSION),
  userId: z.string(),
});

type Tokens = z.infer<typeof tokensSchema>;

export interface TokenManager extends TokenSource {
  saveTokens(tokens: Tokens): Promise<void>;
  /** Deletes the tokens and, when online, revokes them. Later requests are refused. */
  revokeTokens(): Promise<void>;
}

interface Dependencies {
  userId: string;
  publicApi: ApiClient;
  tokenStorage: TokenStorage;
  onSessionExpired(): void;
}

export function createTokenManager(dependencies: Dependencies): TokenManager {
  const { userId, publicApi, tokenStorage, onSessionExpired } = dependencies;
  let tokens: Tokens | null = null;
  let hasUnsavedTokens = false;
  let hasSessionEnded = false;
  let pendingRefresh: Promise<string> | null = null;

  function expireSession(): never {
    if (!hasSessionEnded) onSessionExpired();
    hasSessionEnded = true;
    throw new ApiError(401, { error: { code: 'unauthorized', message: 'The session has ended' } });
  }

  /** A keychain error rejects without ending the session, so the next request reads again. */
  async function getTokens(): Promise<Tokens> {
    if (hasSessionEnded) expireSession();
    if (tokens) return tokens;
    const json = await tokenStorage.readTokens();
    const storedTokens = storedTokensSchema.safeParse(json && JSON.parse(json)).data;
    if (storedTokens?.userId !== userId) expireSession();
    tokens ??= storedTokens;
    return tokens;
  }

  async function saveTokens({ accessToken, refreshToken }: Tokens): Promise<void> {
    if (hasSessionEnded) return;
    tokens = { accessToken, refreshToken };
    hasUnsavedTokens = false;
    try {
      await tokenStorage.writeTokens(
        JSON.stringify({ version: FORMAT_VERSION, userId, ...tokens }),
      );
    } catch (error) {
      hasUnsavedTokens = true;
      logFailure('Writing the tokens')(error);
    }
  }

  async function getAccessToken(): Promise<string> {
    const currentTokens = await getTokens();
    if (hasUnsavedTokens) await saveTokens(currentTokens);
    return currentTokens.accessToken;
  }

  async function rotateTokens(rejectedToken: string): Promise<string> {
    const { accessToken, refreshToken } = await getTokens();
    if (accessToken !== rejectedToken) return accessToken;
    try {
      const session = await publicApi.sendRequest((options) =>
        refreshSession({ ...options, body: { refreshToken } }),
      );
      await saveTokens(session);
      return session.accessToken;
    } catch (error) {
      if (hasStatus(error, 401)) expireSession();
      throw error;
    }
  }

  function refreshAccessToken(rejectedToken: string): Promise<string> {
    pendingRefresh ??= rotateTokens(rejectedToken).finally(() => {
      pendingRefresh = null;
    });
    return pendingRefresh;
  }

  async function revokeTokens(): Promise<void> {
    const refreshToken = hasSessionEnded ? undefined : tokens?.refreshToken;
    hasSessionEnded = true;
    await tokenStorage.deleteTokens().catch(logFailure('Deleting the tokens'));
    if (!refreshToken) return;
    // Signing out must not wait for the network. An unrevoked token expires on the server.
    void Promise.allSettled([
      publicApi.sendRequest((options) => logOut({ ...options, body: { refreshToken } })),
    ]);
  }

  return { getAccessToken, refreshAccessToken, saveTokens, revokeTokens };
}
