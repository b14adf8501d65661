import { randomUUID } from 'node:crypto';
import supertest from 'supertest';
import { afterAll } from 'vitest';
import { loadConfig } from '../../src/config.js';
import { users } from '../../src/db/schema/users.js';
import { closeDependencies, createDependencies, type Adapters } from '../../src/dependencies.js';
import type { Mail } from '../../src/mailer.js';
import { createSession } from '../../src/modules/auth/sessions.js';
import { createServer } from '../../src/server.js';
import { createTestDatabase } from './database.js';

interface TestServerOptions {
  /** With DATABASE_URL, the server uses that database instead of a clone of its own. */
  environment?: Record<string, string>;
  adapters?: Partial<Adapters>;
}

/** node-postgres takes from these whatever DATABASE_URL omits, also in a child process. */
const POSTGRES_VARIABLES = Object.entries(process.env).filter(([name]) => /^(PG|USER$)/.test(name));

export const TEST_ENVIRONMENT = {
  ...Object.fromEntries(POSTGRES_VARIABLES),
  JWT_SECRET: 'a-secret-that-only-the-tests-use',
  HOST: '127.0.0.1',
  PORT: '0',
  LOG_LEVEL: 'error',
};

/** Follows real time, plus an offset. Access tokens expire by real time alone. */
function createTestClock() {
  let offsetMs = 0;
  return {
    now: () => new Date(Date.now() + offsetMs),
    advance(durationMs: number) {
      offsetMs += durationMs;
    },
  };
}

/** Starts the whole server on loopback, without jobs or the catalog. The caller closes it. */
export async function createTestServer({ environment, adapters }: TestServerOptions = {}) {
  const database = environment?.DATABASE_URL ? undefined : await createTestDatabase();
  const config = loadConfig({ ...TEST_ENVIRONMENT, DATABASE_URL: database?.url, ...environment });
  const clock = createTestClock();
  const sentMails: Mail[] = [];
  const mailer = { send: async (mail: Mail) => void sentMails.push(mail) };
  const dependencies = createDependencies(config, { clock, mailer, ...adapters });
  const server = await createServer(dependencies);
  const url = `http://127.0.0.1:${server.port}`;

  function createClient(accessToken: string) {
    return supertest.agent(url).auth(accessToken, { type: 'bearer' });
  }

  /** Inserts a signed-in user directly, which skips the cost of hashing a password. */
  async function signUp(fields: Partial<typeof users.$inferInsert> = {}) {
    const id = fields.id ?? randomUUID();
    await dependencies.db
      .insert(users)
      .values({ id, email: `${id}@example.com`, displayName: 'Test Runner', ...fields });
    const { user, accessToken, refreshToken } = await createSession(dependencies, id);
    return { ...user, accessToken, refreshToken, api: createClient(accessToken) };
  }

  async function close() {
    await server.close();
    await closeDependencies(dependencies);
    await database?.drop();
  }

  const { db } = dependencies;
  return {
    url,
    api: supertest(url),
    dependencies,
    db,
    clock,
    mailer,
    sentMails,
    createClient,
    signUp,
    close,
  };
}

/** One server for a test file: `const server = await startTestServer()` at the top level. */
export async function startTestServer(options?: TestServerOptions) {
  const server = await createTestServer(options);
  afterAll(server.close);
  return server;
}

export type TestServer = Awaited<ReturnType<typeof createTestServer>>;
export type TestUser = Awaited<ReturnType<TestServer['signUp']>>;
