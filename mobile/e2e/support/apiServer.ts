import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';

const SERVER_DIRECTORY = path.resolve(__dirname, '../../../server');

export interface RunningServer {
  url: string;
  stop(): Promise<unknown>;
}

/** Runs the server's dev entry on a free loopback port. */
export async function startApiServer(databaseUrl: string): Promise<RunningServer> {
  // No other variable is inherited, so that REDIS_URL or GEODATA_DIRECTORY cannot affect a test.
  const postgresVariables = Object.entries(process.env).filter(([name]) => name.startsWith('PG'));
  const child = spawn(process.execPath, ['--import', 'tsx', 'dev/index.ts'], {
    cwd: SERVER_DIRECTORY,
    env: {
      ...Object.fromEntries(postgresVariables),
      NODE_ENV: 'development',
      DATABASE_URL: databaseUrl,
      HOST: '127.0.0.1',
      PORT: '0',
    },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit');

  function stop(): Promise<unknown> {
    child.kill();
    return exit;
  }

  return new Promise((resolve, reject) => {
    createInterface({ input: child.stdout }).on('line', (line) => {
      const port = /^Milecall API .*:(\d+)$/.exec(line)?.[1];
      if (port) resolve({ url: `http://127.0.0.1:${port}`, stop });
      // The server logs warnings and errors as JSON; they explain a test that failed on a 500.
      if (line.startsWith('{')) console.error(line);
    });
    child.on('exit', (status) => reject(new Error(`The API server exited with status ${status}`)));
  });
}
