import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { afterAll, describe, expect, it, onTestFinished } from 'vitest';
import { startRedis } from '../../dev/redis.js';
import { connectRedis } from '../../src/dependencies.js';
import { RateLimitError } from '../../src/http/errors.js';
import { createLogger } from '../../src/logger.js';
import { RateLimiter } from '../../src/rate-limiter.js';

const LIMIT = { name: 'test requests', maxCount: 1, windowSec: 60 };

const redisServer = await startRedis();
afterAll(redisServer.stop);

async function connectClient() {
  const redis = connectRedis(redisServer.url, createLogger('error'));
  await once(redis, 'ready');
  onTestFinished(() => redis.disconnect());
  return redis;
}

describe('RateLimiter with Redis', () => {
  it('shares its counters between processes', async () => {
    const key = randomUUID();
    await new RateLimiter(await connectClient()).consume(LIMIT, key);
    await expect(new RateLimiter(await connectClient()).consume(LIMIT, key)).rejects.toThrow(
      RateLimitError,
    );
  });

  it('accepts a request while the connection is stalled', async () => {
    const redis = await connectClient();
    const blockingCommand = expect(redis.blpop(randomUUID(), 0)).rejects.toThrow('timed out');
    await expect(new RateLimiter(redis).consume(LIMIT, randomUUID())).resolves.toBeUndefined();
    await blockingCommand;
  });

  it('counts in memory while Redis is unreachable', async () => {
    const redis = await connectClient();
    const rateLimiter = new RateLimiter(redis);
    redis.disconnect();
    await rateLimiter.consume(LIMIT, 'key');
    await expect(rateLimiter.consume(LIMIT, 'key')).rejects.toThrow(RateLimitError);
  });
});
