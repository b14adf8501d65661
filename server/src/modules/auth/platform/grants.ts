import { eq } from 'drizzle-orm';
import { EncryptJWT, jwtDecrypt } from 'jose';
import type { Config } from '../../../config.js';
import { platformIdentities } from '../../../db/schema/auth.js';
import type { Dependencies } from '../../../dependencies.js';
import { deriveKey } from '../secrets.js';
import { postForm, type ProviderClient } from './provider-client.js';

/** Encrypts a provider's refresh token, if the provider requires its revocation later. */
export async function encryptGrant(
  config: Config,
  { provider, clientId }: ProviderClient,
  refreshToken?: string,
): Promise<string | undefined> {
  if (!provider.revocationUrl || !refreshToken) return undefined;
  return new EncryptJWT({ clientId, refreshToken })
    .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
    .encrypt(deriveKey(config, 'provider-grant'));
}

async function revokeGrant(
  { config, platformProviders }: Dependencies,
  identity: typeof platformIdentities.$inferSelect,
): Promise<void> {
  const provider = platformProviders[identity.provider];
  if (!provider?.revocationUrl || !identity.encryptedGrant) return;

  const { payload } = await jwtDecrypt<{ clientId: string; refreshToken: string }>(
    identity.encryptedGrant,
    deriveKey(config, 'provider-grant'),
  );
  await postForm({ provider, clientId: payload.clientId }, provider.revocationUrl, {
    token: payload.refreshToken,
    token_type_hint: 'refresh_token',
  });
}

/** A failure is only logged: a provider's outage must not keep a user's data on this server. */
export async function revokeGrants(dependencies: Dependencies, userId: string): Promise<void> {
  const { db, logger } = dependencies;
  const identities = await db
    .select()
    .from(platformIdentities)
    .where(eq(platformIdentities.userId, userId));
  for (const identity of identities) {
    await revokeGrant(dependencies, identity).catch((error: unknown) => {
      logger.warn({ err: error, provider: identity.provider }, 'Grant revocation failed');
    });
  }
}
