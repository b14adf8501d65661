import { randomUUID } from 'node:crypto';
import { Redis } from 'ioredis';
import { afterAll, describe, expect, it, onTestFinished } from 'vitest';
import { startRedis } from '../../dev/redis.js';
import { RateLimitError } from '../../src/http/errors.js';
import { RateLimiter } from '../../src/rate-limiter.js';

const LIMIT = { name: 'test requests', maxCount: 1, windowSec: 60 };

const redisServer = await startRedis();
afterAll(redisServer.stop);

async function connectRedis() {
  const redis = new Redis(redisServer.url, { lazyConnect: true });
  await redis.connect();
  onTestFinished(() => redis.disconnect());
  return redis;
}

describe('RateLimiter with Redis', () => {
  it('shares its counters between processes', async () => {
    const key = randomUUID();
    await new RateLimiter(await connectRedis()).consume(LIMIT, key);
    await expect(new RateLimiter(await connectRedis()).consume(LIMIT, key)).rejects.toThrow(
      RateLimitError,
    );
  });

  it('counts in memory while Redis is unreachable', async () => {
    const redis = await connectRedis();
    const rateLimiter = new RateLimiter(redis);
    redis.disconnect();
    await rateLimiter.consume(LIMIT, 'key');
    await expect(rateLimiter.consume(LIMIT, 'key')).rejects.toThrow(RateLimitError);
  });
});
