import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { afterAll, describe, expect, it, onTestFinished, vi } from 'vitest';
import { startRedis } from '../../dev/redis.js';
import { connectRedis } from '../../src/dependencies.js';
import { createLogger } from '../../src/logger.js';
import { connectRedisAdapter } from '../../src/modules/live/socket/redis-adapter.js';

const logger = createLogger('error');
const redisServer = await startRedis();
const redis = connectRedis(redisServer.url, logger);

afterAll(async () => {
  redis.disconnect();
  await redisServer.stop();
});

describe("the adapter's subscriber", () => {
  it('becomes ready although a room is joined during its reconnection', async () => {
    const duplicate = vi.spyOn(redis, 'duplicate');
    onTestFinished((await connectRedisAdapter(redis, logger)).close);
    const subscriber = duplicate.mock.results[1].value;

    const subscription = new Promise((resolve) =>
      subscriber.once('connect', () => resolve(subscriber.ssubscribe(randomUUID()))),
    );
    subscriber.disconnect(true);
    await Promise.all([subscription, once(subscriber, 'ready')]);
    expect(subscriber.status).toBe('ready');
  });
});
