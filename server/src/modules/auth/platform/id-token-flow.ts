import type { Dependencies } from '../../../dependencies.js';
import type { AuthSession, IdTokenCredential } from '../schemas.js';
import { encryptGrant } from './grants.js';
import { signInWithIdentity } from './identities.js';
import { consumeNonce } from './nonces.js';
import {
  exchangeAuthorizationCode,
  getProviderClient,
  verifyIdToken,
  type ProviderClient,
} from './provider-client.js';

/** The ID token has already proved the identity, so a failed exchange does not refuse it. */
async function fetchGrant(
  { config, logger }: Dependencies,
  client: ProviderClient,
  authorizationCode?: string,
): Promise<string | undefined> {
  if (!authorizationCode || !client.provider.revocationUrl) return undefined;
  try {
    const { refreshToken } = await exchangeAuthorizationCode(client, authorizationCode);
    return await encryptGrant(config, client, refreshToken);
  } catch (error) {
    logger.warn(
      { err: error, provider: client.provider.name },
      'Authorization code exchange failed',
    );
    return undefined;
  }
}

/** The iOS flow: the app gets the ID token from the provider itself. */
export async function signInWithIdToken(
  dependencies: Dependencies,
  credential: IdTokenCredential,
): Promise<AuthSession> {
  const client = getProviderClient(dependencies, credential.provider, 'iosClientId');
  const identity = await verifyIdToken(client, credential.idToken, credential.nonce);
  await consumeNonce(dependencies, credential.nonce);
  return signInWithIdentity(dependencies, {
    ...identity,
    displayName: identity.displayName ?? credential.displayName,
    encryptedGrant: await fetchGrant(dependencies, client, credential.authorizationCode),
  });
}
