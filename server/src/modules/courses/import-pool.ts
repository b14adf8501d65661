import { extname } from 'node:path';
import { Piscina } from 'piscina';
import { getErrorCode } from '../../db/errors.js';
import type { RouteImporter } from './import-route.js';
import type { ImportTask, ImportTaskResult } from './import-worker.js';
import { RouteFileError } from './route-file-error.js';

const IMPORT_TIMEOUT_MS = 60_000;
const THREAD_IDLE_TIMEOUT_MS = 300_000;
const THREAD_HEAP_LIMIT_MB = 2048;
const TYPESCRIPT_LOADER_URL = new URL('register-tsx.mjs', import.meta.url).href;

interface ImportPool {
  importRoute: RouteImporter;
  getQueueSize(): number;
  close(): Promise<void>;
}

/** Imports routes in worker threads, which start on first use and stop when idle. */
export function createImportPool(threadCount: number): ImportPool {
  const extension = extname(import.meta.url);
  const pool = new Piscina<ImportTask, ImportTaskResult>({
    filename: new URL(`import-worker${extension}`, import.meta.url).href,
    execArgv: extension === '.ts' ? ['--import', TYPESCRIPT_LOADER_URL] : [],
    minThreads: 0,
    maxThreads: threadCount,
    idleTimeout: THREAD_IDLE_TIMEOUT_MS,
    resourceLimits: { maxOldGenerationSizeMb: THREAD_HEAP_LIMIT_MB },
  });

  const importRoute: RouteImporter = async (bytes, options) => {
    const signal = AbortSignal.timeout(IMPORT_TIMEOUT_MS);
    const result = await pool.run({ bytes, options }, { signal }).catch((error: unknown) => {
      if (!signal.aborted && getErrorCode(error) !== 'ERR_WORKER_OUT_OF_MEMORY') throw error;
      return { refusal: 'This file took too long to read. Try again, or export only the course.' };
    });
    if ('refusal' in result) throw new RouteFileError(result.refusal);
    return result;
  };
  return { importRoute, getQueueSize: () => pool.queueSize, close: () => pool.destroy() };
}
