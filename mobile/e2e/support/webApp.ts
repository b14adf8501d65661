import { execFile } from 'node:child_process';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import express from 'express';

import type { RunningServer } from './apiServer';

const DEV_ENTRY_DIRECTORY = path.resolve(__dirname, '../../dev');
const EXPORT_DIRECTORY = path.join(DEV_ENTRY_DIRECTORY, 'dist');

export async function exportWebApp(): Promise<void> {
  await promisify(execFile)(
    process.execPath,
    [
      require.resolve('expo/bin/cli'),
      'export',
      '--platform',
      'web',
      '--no-minify',
      '--max-workers',
      String(availableParallelism()),
    ],
    {
      cwd: DEV_ENTRY_DIRECTORY,
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  );
}

/** Serves the export on a free loopback port. Any other path opens the app, as a deep link does. */
export async function serveWebApp(): Promise<RunningServer> {
  const server = express()
    .use(express.static(EXPORT_DIRECTORY))
    .use((_request, response) => response.sendFile('index.html', { root: EXPORT_DIRECTORY }))
    .listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  return { url: `http://127.0.0.1:${port}`, stop: () => once(server.close(), 'close') };
}
