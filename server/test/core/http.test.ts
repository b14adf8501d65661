import { gzipSync } from 'node:zlib';
import { sql } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { createLogger } from '../../src/logger.js';
import { startTestServer } from '../support/server.js';

const logLines: string[] = [];
const logger = createLogger('info', { write: (line) => logLines.push(line) });
const server = await startTestServer({ adapters: { logger, mailer: null } });
const user = await server.signUp();

describe('error responses', () => {
  it('answers an unknown route in the error format', async () => {
    const { body } = await server.api.get('/unknown').expect(404);
    expect(body).toEqual({ error: { code: 'not_found', message: 'Route was not found' } });
  });

  it('answers 400 to malformed JSON', async () => {
    const { body } = await user.api.patch('/account').type('json').send('{"units":').expect(400);
    expect(body.error.code).toBe('invalid_request');
  });

  it('answers 400 to a malformed path', async () => {
    expect((await user.api.get('/runs/%E0%A4%A')).status).toBe(400);
  });

  it('states the limit for an oversized body', async () => {
    const { body } = await user.api
      .patch('/account')
      .send({ displayName: 'x'.repeat(70_000) })
      .expect(413);
    expect(body.error.message).toBe('The request body is too large; the maximum is 65536 bytes');
  });

  it('applies the body limit after decompression', async () => {
    const response = await fetch(`${server.url}/auth/login`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json', 'Content-Encoding': 'gzip' },
      body: gzipSync(JSON.stringify({ email: 'x'.repeat(10_000_000) })),
    });
    expect(response.status).toBe(413);
  });
});

describe('rate limits', () => {
  it('limits one user without affecting another at the same address', async () => {
    const limitedUser = await server.signUp();
    for (let index = 0; index < 10; index += 1)
      await limitedUser.api.get('/account/export').expect(200);
    expect((await limitedUser.api.get('/account/export')).body.error).toEqual({
      code: 'rate_limited',
      message: 'Too many exports; the maximum is 10 in 3600 s',
    });
    expect((await user.api.get('/account/export')).status).toBe(200);
  });
});

describe('response headers', () => {
  it('forbids caching and sniffing, and allows no other origin', async () => {
    const { headers } = await user.api.get('/account').set('Origin', 'https://example.com');
    expect(headers).toMatchObject({
      'cache-control': 'no-store',
      'x-content-type-options': 'nosniff',
    });
    expect(headers).not.toHaveProperty('access-control-allow-origin');
  });
});

describe('logs', () => {
  it('records a request without its URL, headers or body', async () => {
    await user.api.get('/nearby?lat=42.3497&lon=-71.0786');
    await expect.poll(() => logLines.at(-1)).toContain('getNearby');
    expect(Object.keys(JSON.parse(String(logLines.at(-1)))).join()).toBe(
      'level,time,pid,hostname,method,operationId,status,durationMs,msg',
    );
  });

  it('records a failed query without its parameters', async () => {
    await server.db
      .execute(sql`select ${42.3497} from missing_table`)
      .catch((error) => logger.error({ err: error }, 'Query failed'));
    expect(logLines.at(-1)).toContain('missing_table');
    expect(logLines.at(-1)).not.toContain('42.3497');
  });
});

describe('a server without a mailer or providers', () => {
  it('offers neither password reset nor platform sign-in', async () => {
    const unavailable = { iosClientId: null, hasBrowserFlow: false };
    const { body } = await server.api.get('/auth/options');
    expect(body).toEqual({ hasPasswordReset: false, apple: unavailable, google: unavailable });
  });

  it.each([
    ['/auth/password-reset', { email: 'runner@example.com' }],
    ['/auth/platform', { flow: 'idToken', provider: 'apple', idToken: 'token', nonce: 'nonce' }],
  ])('answers not_configured to %s', async (path, body) => {
    expect((await server.api.post(path).send(body)).body.error.code).toBe('not_configured');
  });
});
