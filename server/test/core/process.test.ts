import { spawn } from 'node:child_process';
import { once } from 'node:events';
import http from 'node:http';
import net from 'node:net';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createTemporaryDatabase } from '../../dev/database.js';
import { listenOnLoopback } from '../support/loopback.js';
import { TEST_ENVIRONMENT } from '../support/server.js';

function spawnEntry(path: string, environment: NodeJS.ProcessEnv) {
  const child = spawn(process.execPath, ['--import', 'tsx', path], { env: environment });
  onTestFinished(() => void child.kill('SIGKILL'));
  const lines = createInterface({ input: child.stdout })[Symbol.asyncIterator]();

  async function waitForLog(message: string) {
    for (let line = await lines.next(); !line.done; line = await lines.next()) {
      const entry = JSON.parse(line.value);
      if (entry.msg === message) return entry;
    }
    throw new Error(`The process ended before it logged "${message}"`);
  }
  const exitCode = once(child, 'exit').then(([code]) => code);
  return { child, waitForLog, exitCode, stderr: text(child.stderr) };
}

describe('the production entry', () => {
  it('serves an empty database, and finishes a request in progress on SIGTERM', async () => {
    const database = await createTemporaryDatabase();
    onTestFinished(database.drop);
    const entry = spawnEntry('src/index.ts', {
      ...TEST_ENVIRONMENT,
      DATABASE_URL: database.url,
      LOG_LEVEL: 'info',
    });
    const { port } = await entry.waitForLog('Listening');

    const headers = { 'Content-Type': 'application/json', Expect: '100-continue' };
    const request = http.request(`http://127.0.0.1:${port}/auth/signup`, {
      method: 'POST',
      headers,
    });
    await once(request, 'continue');
    entry.child.kill('SIGTERM');
    await entry.waitForLog('Shutting down');
    request.end(
      JSON.stringify({ email: 'late@example.com', password: 'a password', displayName: 'Late' }),
    );

    const [response] = await once(request, 'response');
    expect(response.resume().statusCode).toBe(201);
    expect(await entry.exitCode).toBe(0);
  });
});

describe('the dev entry', () => {
  it('prints one line that names DATABASE_URL when the database is unreachable', async () => {
    const listener = net.createServer((socket) => socket.destroy());
    onTestFinished(() => void listener.close());
    const databaseUrl = `postgres://user:secret@127.0.0.1:${await listenOnLoopback(listener)}/db`;
    const entry = spawnEntry('dev/index.ts', { DATABASE_URL: databaseUrl });

    expect(await entry.stderr).toMatch(
      /^Cannot connect to PostgreSQL at 127.+set DATABASE_URL.+\n$/,
    );
    expect(await entry.exitCode).toBe(1);
  });
});
