import type { Redis } from 'ioredis';
import { RateLimiterMemory, RateLimiterRedis, RateLimiterRes } from 'rate-limiter-flexible';
import { RateLimitError } from './http/errors.js';

export interface RateLimit {
  /** A plural noun for the error message. Limits with the same name share their counters. */
  name: string;
  maxCount: number;
  windowSec: number;
}

type CounterStore = RateLimiterMemory | RateLimiterRedis;

/** Counts in Redis when there is one, and in memory without it or while it is unreachable. */
export class RateLimiter {
  private readonly storesByName = new Map<string, CounterStore>();

  constructor(private readonly redis: Redis | null) {}

  /** Counts one use by `key`, and throws RateLimitError past `limit.maxCount`. */
  async consume(limit: RateLimit, key: string): Promise<void> {
    try {
      await this.getStore(limit).consume(key);
    } catch (rejection) {
      if (!(rejection instanceof RateLimiterRes)) throw rejection;
      throw new RateLimitError(
        `Too many ${limit.name}; the maximum is ${limit.maxCount} in ${limit.windowSec} s`,
        Math.ceil(rejection.msBeforeNext / 1000),
      );
    }
  }

  async reset(limit: RateLimit, key: string): Promise<void> {
    await this.getStore(limit).delete(key);
  }

  private getStore(limit: RateLimit): CounterStore {
    const store = this.storesByName.get(limit.name) ?? this.createStore(limit);
    this.storesByName.set(limit.name, store);
    return store;
  }

  private createStore({ name, maxCount, windowSec }: RateLimit): CounterStore {
    const options = { keyPrefix: `rate:${name}`, points: maxCount, duration: windowSec };
    const memoryStore = new RateLimiterMemory(options);
    if (!this.redis) return memoryStore;
    return new RateLimiterRedis({
      ...options,
      storeClient: this.redis,
      insuranceLimiter: memoryStore,
      rejectIfRedisNotReady: true,
    });
  }
}
