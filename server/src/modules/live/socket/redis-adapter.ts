import { once } from 'node:events';
import { createShardedAdapter } from '@socket.io/redis-adapter';
import type { Redis } from 'ioredis';
import type { Logger } from 'pino';

interface RedisAdapterConnection {
  adapter: ReturnType<typeof createShardedAdapter>;
  close(): Promise<void>;
}

async function closeClient(client: Redis): Promise<void> {
  if (client.status === 'ready') await client.quit();
  else client.disconnect();
}

/** The sharded adapter has a channel for each room, so a process receives only its own rooms. */
export async function connectRedisAdapter(
  redis: Redis,
  logger: Logger,
): Promise<RedisAdapterConnection> {
  // A broadcast reaches local sockets only after its publish settles, so that must fail quickly.
  const publisher = redis.duplicate({ enableOfflineQueue: false });
  // A rejected subscription is an unhandled rejection in the adapter, so commands never time out.
  // The ready check would fail, and reject them all, if a room were joined during a reconnection.
  const subscriber = redis.duplicate({
    commandTimeout: undefined,
    maxRetriesPerRequest: null,
    enableReadyCheck: false,
  });
  const clients = [publisher, subscriber];
  for (const client of clients) {
    client.on('error', (error) => logger.warn({ err: error }, 'Redis adapter connection failed'));
  }
  await Promise.allSettled(clients.map((client) => once(client, 'ready')));

  return {
    adapter: createShardedAdapter(publisher, subscriber),
    async close() {
      await Promise.allSettled(clients.map(closeClient));
    },
  };
}
