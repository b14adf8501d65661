import { generateKeyPairSync, randomUUID } from 'node:crypto';
import http from 'node:http';
import express from 'express';
import { exportJWK, generateKeyPair, SignJWT, type JWTPayload } from 'jose';
import { afterAll } from 'vitest';
import { createPlatformProviders } from '../../src/modules/auth/platform/providers.js';
import { listenOnLoopback } from '../support/loopback.js';

export const ISSUERS = {
  apple: 'https://appleid.apple.com',
  google: 'https://accounts.google.com',
};
export const IOS_CLIENT_IDS = { apple: 'app.milecall', google: 'google-ios' };
export const BROWSER_CLIENT_IDS = { apple: 'app.milecall.service', google: 'google-web' };

function createProviders(url: string, applePrivateKey: string) {
  const endpoints = {
    authorizationUrl: `${url}/authorize`,
    tokenUrl: `${url}/token`,
    keySetUrl: `${url}/keys`,
  };
  return createPlatformProviders(
    {
      apple: {
        bundleId: IOS_CLIENT_IDS.apple,
        serviceId: BROWSER_CLIENT_IDS.apple,
        teamId: 'TEAM',
        keyId: 'KEY',
        privateKey: applePrivateKey,
      },
      google: {
        iosClientId: IOS_CLIENT_IDS.google,
        webClientId: BROWSER_CLIENT_IDS.google,
        webClientSecret: 'secret',
      },
    },
    { apple: { ...endpoints, revocationUrl: `${url}/revoke` }, google: endpoints },
  );
}

/** Serves a key set, a token endpoint and a revocation endpoint for both providers. */
export async function startFakeProvider() {
  const signingKeys = await generateKeyPair('RS256');
  const appleTeamKeys = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const idTokensByCode = new Map<string, string>();
  const revocation = { status: 200, requests: [] as Record<string, string>[] };

  const app = express().use(express.urlencoded());
  app.get('/keys', async (_request, response) => {
    response.json({ keys: [await exportJWK(signingKeys.publicKey)] });
  });
  app.post('/token', ({ body }, response) => {
    const idToken = idTokensByCode.get(body.code);
    if (idToken) response.json({ id_token: idToken, refresh_token: `grant-for-${body.code}` });
    else response.status(400).json({ error: 'invalid_grant' });
  });
  app.post('/revoke', ({ body }, response) => {
    revocation.requests.push(body);
    response.sendStatus(revocation.status);
  });
  const httpServer = http.createServer(app);
  const url = `http://127.0.0.1:${await listenOnLoopback(httpServer)}`;
  afterAll(() => void httpServer.close());

  function signIdToken(claims: JWTPayload, privateKey = signingKeys.privateKey) {
    const exp = Math.floor(Date.now() / 1000) + 600;
    return new SignJWT({ sub: randomUUID(), exp, ...claims })
      .setProtectedHeader({ alg: 'RS256' })
      .sign(privateKey);
  }

  async function issueCode(claims: JWTPayload = {}) {
    const code = randomUUID();
    idTokensByCode.set(code, await signIdToken(claims));
    return code;
  }

  const applePrivateKey = String(appleTeamKeys.privateKey.export({ type: 'pkcs8', format: 'pem' }));
  const platformProviders = createProviders(url, applePrivateKey);
  return {
    platformProviders,
    appleTeamKey: appleTeamKeys.publicKey,
    revocation,
    signIdToken,
    issueCode,
  };
}
