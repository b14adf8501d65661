import { spawn } from 'node:child_process';
import { once } from 'node:events';
import net, { type AddressInfo } from 'node:net';
import { createInterface } from 'node:readline';

interface RedisServer {
  url: string;
  stop(): Promise<void>;
}

async function findFreePort(): Promise<number> {
  const listener = net.createServer().listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address() as AddressInfo;
  await once(listener.close(), 'close');
  return port;
}

/** For tests and benchmarks: the server at REDIS_URL, or else a temporary one on loopback. */
export async function startRedis(): Promise<RedisServer> {
  if (process.env.REDIS_URL) return { url: process.env.REDIS_URL, stop: () => Promise.resolve() };

  const port = String(await findFreePort());
  const child = spawn('redis-server', ['--bind', '127.0.0.1', '--port', port, '--save', '']);
  await once(child, 'spawn').catch((cause: unknown) => {
    throw new Error('Cannot start redis-server; install it, or set REDIS_URL', { cause });
  });
  const exit = once(child, 'exit');
  async function stop(): Promise<void> {
    child.kill();
    await exit;
  }

  for await (const line of createInterface({ input: child.stdout })) {
    if (line.includes('Ready to accept connections'))
      return { url: `redis://127.0.0.1:${port}`, stop };
  }
  throw new Error('redis-server exited before it accepted connections');
}
