import { Redis } from 'ioredis';
import type pg from 'pg';
import type { Logger } from 'pino';
import type { Config } from './config.js';
import { createPool, createPooledDatabase, type Database } from './db/client.js';
import { EventBus } from './events.js';
import { createLogger } from './logger.js';
import { createSmtpMailer, type Mailer } from './mailer.js';
import {
  createPlatformProviders,
  type PlatformProviders,
} from './modules/auth/platform/providers.js';
import { createSocketNotifier, type Notifier } from './modules/live/notifier.js';
import { RateLimiter } from './rate-limiter.js';

// Every request waits for its rate limit counter, so a stalled connection must fail quickly.
const REDIS_COMMAND_TIMEOUT_MS = 2000;

interface Clock {
  now(): Date;
}

/** The parts that the dev entry and tests may replace. */
export interface Adapters {
  clock: Clock;
  logger: Logger;
  mailer: Mailer | null;
  notifier: Notifier;
  platformProviders: PlatformProviders;
}

export interface Dependencies extends Adapters {
  config: Config;
  db: Database;
  pool: pg.Pool;
  redis: Redis | null;
  events: EventBus;
  rateLimiter: RateLimiter;
}

export function connectRedis(redisUrl: string, logger: Logger): Redis {
  return new Redis(redisUrl, { commandTimeout: REDIS_COMMAND_TIMEOUT_MS }).on('error', (error) => {
    logger.warn({ err: error }, 'Redis connection failed');
  });
}

export function createDependencies(config: Config, adapters: Partial<Adapters> = {}): Dependencies {
  const logger = adapters.logger ?? createLogger(config.logLevel);
  const pool = createPool(config.databaseUrl, logger);
  const redis = config.redisUrl ? connectRedis(config.redisUrl, logger) : null;
  return {
    config,
    logger,
    pool,
    redis,
    db: createPooledDatabase(pool),
    events: new EventBus(logger),
    rateLimiter: new RateLimiter(redis),
    clock: { now: () => new Date() },
    mailer: config.smtp ? createSmtpMailer(config.smtp) : null,
    platformProviders: createPlatformProviders(config),
    notifier: createSocketNotifier(),
    ...adapters,
  };
}

export async function closeDependencies({ pool, redis }: Dependencies): Promise<void> {
  redis?.disconnect();
  await pool.end();
}
