import { addMinutes } from 'date-fns/addMinutes';
import { and, eq, gt } from 'drizzle-orm';
import { jwtVerify, SignJWT } from 'jose';
import { z } from 'zod';
import type { Config } from '../../../config.js';
import { platformCodes } from '../../../db/schema/auth.js';
import type { Dependencies } from '../../../dependencies.js';
import { HttpError } from '../../../http/errors.js';
import type {
  AuthSession,
  BrowserCallback,
  BrowserCredential,
  BrowserStart,
  PlatformIdentity,
  ProviderName,
} from '../schemas.js';
import { createRandomToken, deriveKey, hashToken } from '../secrets.js';
import { encryptGrant } from './grants.js';
import { signInWithIdentity } from './identities.js';
import { consumeNonce, createNonce } from './nonces.js';
import {
  createInvalidCredentialError,
  exchangeAuthorizationCode,
  getProviderClient,
  verifyIdToken,
} from './provider-client.js';

const APP_REDIRECT_URI = 'milecall://auth';
const APP_CODE_TTL_MINUTES = 2;

/** Signed and sent through the provider as OAuth `state`. It expires with its nonce. */
interface FlowState extends BrowserStart {
  provider: ProviderName;
  nonce: string;
}

const appleUserSchema = z.object({
  name: z.object({ firstName: z.string().default(''), lastName: z.string().default('') }),
});

function getCallbackUri(config: Config): string {
  return `${config.publicUrl}/auth/platform/callback`;
}

function signFlowState(config: Config, flow: FlowState): Promise<string> {
  return new SignJWT({ ...flow })
    .setProtectedHeader({ alg: 'HS256' })
    .sign(deriveKey(config, 'browser-state'));
}

async function readFlowState(config: Config, signedState: string): Promise<FlowState> {
  try {
    const key = deriveKey(config, 'browser-state');
    return (await jwtVerify<FlowState>(signedState, key, { algorithms: ['HS256'] })).payload;
  } catch {
    throw createInvalidCredentialError('state was not issued by this server');
  }
}

/** Apple sends the name once, as JSON beside the code, and never in the ID token. */
function readAppleName(userJson = ''): string | undefined {
  try {
    const { name } = appleUserSchema.parse(JSON.parse(userJson));
    return `${name.firstName} ${name.lastName}`;
  } catch {
    return undefined;
  }
}

/** Step 1 of the Android flow. Returns the provider's sign-in page. */
export async function startBrowserFlow(
  dependencies: Dependencies,
  providerName: ProviderName,
  start: BrowserStart,
): Promise<string> {
  const { provider, clientId } = getProviderClient(dependencies, providerName, 'browserClientId');
  const nonce = await createNonce(dependencies);
  const query = new URLSearchParams({
    client_id: clientId,
    redirect_uri: getCallbackUri(dependencies.config),
    response_type: 'code',
    response_mode: 'form_post',
    scope: provider.scope,
    nonce,
    state: await signFlowState(dependencies.config, { ...start, provider: providerName, nonce }),
  });
  // Apple requires a space in `scope` to be percent-encoded.
  return `${provider.authorizationUrl}?${query.toString().replaceAll('+', '%20')}`;
}

async function confirmIdentity(
  dependencies: Dependencies,
  flow: FlowState,
  providerCode: string,
): Promise<PlatformIdentity> {
  const { config } = dependencies;
  const client = getProviderClient(dependencies, flow.provider, 'browserClientId');
  await consumeNonce(dependencies, flow.nonce);
  const tokens = await exchangeAuthorizationCode(client, providerCode, getCallbackUri(config));
  const identity = await verifyIdToken(client, tokens.idToken, flow.nonce);
  return { ...identity, encryptedGrant: await encryptGrant(config, client, tokens.refreshToken) };
}

async function issueAppCode(
  { db, clock }: Dependencies,
  identity: PlatformIdentity,
  codeChallenge: string,
): Promise<string> {
  const code = createRandomToken();
  const expiresAt = addMinutes(clock.now(), APP_CODE_TTL_MINUTES);
  await db
    .insert(platformCodes)
    .values({ codeHash: hashToken(code), codeChallenge, identity, expiresAt });
  return code;
}

async function getCallbackResult(
  dependencies: Dependencies,
  flow: FlowState,
  callback: BrowserCallback,
): Promise<{ code: string } | { error: string }> {
  if (!callback.code) return { error: 'access_denied' };
  try {
    const identity = await confirmIdentity(dependencies, flow, callback.code);
    identity.displayName ??= readAppleName(callback.user);
    return { code: await issueAppCode(dependencies, identity, flow.codeChallenge) };
  } catch (error) {
    if (!(error instanceof HttpError)) throw error;
    dependencies.logger.warn({ err: error, provider: flow.provider }, 'Browser sign-in failed');
    return { error: error.code };
  }
}

/** Step 2: handles the provider's answer. Returns the link that reopens the app. */
export async function completeBrowserFlow(
  dependencies: Dependencies,
  callback: BrowserCallback,
): Promise<string> {
  const flow = await readFlowState(dependencies.config, callback.state);
  const result = await getCallbackResult(dependencies, flow, callback);
  const query = new URLSearchParams({ ...result, state: flow.state });
  return `${APP_REDIRECT_URI}?${query.toString()}`;
}

/** Step 3. Any app can register the link's scheme, so the code is useless without the verifier. */
export async function redeemAppCode(
  dependencies: Dependencies,
  { code, codeVerifier }: BrowserCredential,
): Promise<AuthSession> {
  const [redeemed] = await dependencies.db
    .delete(platformCodes)
    .where(
      and(
        eq(platformCodes.codeHash, hashToken(code)),
        eq(platformCodes.codeChallenge, hashToken(codeVerifier)),
        gt(platformCodes.expiresAt, dependencies.clock.now()),
      ),
    )
    .returning();
  if (!redeemed)
    throw createInvalidCredentialError('code is used or expired, or codeVerifier is wrong');
  return signInWithIdentity(dependencies, redeemed.identity);
}
