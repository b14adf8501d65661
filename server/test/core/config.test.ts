import { describe, expect, it } from 'vitest';
import { loadConfig } from '../../src/config.js';
import { createPlatformProviders } from '../../src/modules/auth/platform/providers.js';

const REQUIRED = { DATABASE_URL: 'postgres://localhost/milecall', JWT_SECRET: 'x'.repeat(32) };

describe('loadConfig', () => {
  it('has no default for the database or the secret', () => {
    expect(() => loadConfig({})).toThrow(
      'Invalid configuration: DATABASE_URL: must be set; JWT_SECRET: must be set',
    );
  });

  it('treats an empty variable as unset', () => {
    expect(loadConfig({ ...REQUIRED, PORT: '', REDIS_URL: '' })).toMatchObject({
      port: 3000,
      redisUrl: undefined,
    });
  });

  it.each([
    [{ JWT_SECRET: 'short' }, 'JWT_SECRET: needs 32 or more characters'],
    [{ DATABASE_URL: 'mysql://localhost' }, 'DATABASE_URL: must start with postgres://'],
    [{ PORT: 'http' }, 'PORT: '],
    [{ SMTP_URL: 'smtp://localhost' }, 'MAIL_FROM: must be set with SMTP_URL'],
    [{ APPLE_BUNDLE_ID: 'app.milecall' }, 'APPLE_PRIVATE_KEY: must be set with APPLE_BUNDLE_ID'],
    [{ GOOGLE_WEB_CLIENT_ID: 'web' }, 'PUBLIC_URL: must be set with GOOGLE_WEB_CLIENT_ID'],
  ])('refuses %j', (variables, expectedMessage) => {
    expect(() => loadConfig({ ...REQUIRED, ...variables })).toThrow(expectedMessage);
  });
});

it('refuses an APPLE_PRIVATE_KEY that is not a key', () => {
  const apple = { teamId: 'TEAM', keyId: 'KEY', privateKey: 'AuthKey.p8' };
  expect(() => createPlatformProviders({ apple, google: {} })).toThrow('APPLE_PRIVATE_KEY');
});
