import { existsSync } from 'node:fs';
import { readdir } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import { basename, join, parse } from 'node:path';
import { z } from 'zod';
import { raceIdSchema } from '../../http/fields.js';
import { readJsonFile } from './data-files.js';
import { getErrorMessage } from './error-message.js';
import { createImportPool } from './import-pool.js';
import type { RouteImporter } from './import-route.js';
import { importOptionsSchema, type ImportOptions } from './import-schemas.js';
import { isRouteFileName } from './readers/archive.js';
import type { Route } from './route.js';

const MANIFEST_FILE_NAME = 'manifest.json';
const MAX_THREAD_COUNT = 4;

const manifestEntrySchema = importOptionsSchema.extend({
  file: z.string(),
  raceSlug: raceIdSchema.optional(),
  source: z.string().optional(),
  courseYear: z.int().nullish(),
});

type ManifestEntry = z.infer<typeof manifestEntrySchema>;

export interface RouteEntry {
  path: string;
  raceId: string;
  options: ImportOptions;
  origin: Route['origin'];
}

export function getRaceIdFromPath(path: string): string {
  return parse(path).name.toLowerCase();
}

async function readManifest(directory: string): Promise<ManifestEntry[]> {
  const path = join(directory, MANIFEST_FILE_NAME);
  return existsSync(path) ? readJsonFile(path, z.array(manifestEntrySchema)) : [];
}

/** Lists the manifest's files, then the other route files, whose name is their race id. */
async function listRouteEntries(directory: string): Promise<RouteEntry[]> {
  const manifest = await readManifest(directory);
  const unlisted = (await readdir(directory))
    .filter((file) => isRouteFileName(file) && !manifest.some((entry) => entry.file === file))
    .sort()
    .map((file): ManifestEntry => ({ file }));
  return [...manifest, ...unlisted].map(({ file, raceSlug, source, courseYear, ...options }) => ({
    path: join(directory, file),
    raceId: raceSlug ?? getRaceIdFromPath(file),
    options,
    origin: source === undefined ? undefined : { source, year: courseYear ?? null },
  }));
}

/** Calls processEntry for each route file, several at a time. Returns one line per failure. */
export async function processRouteDirectory(
  directory: string,
  processEntry: (entry: RouteEntry, importRoute: RouteImporter) => Promise<void>,
): Promise<string[]> {
  const pendingEntries = (await listRouteEntries(directory)).values();
  const threadCount = Math.min(availableParallelism(), MAX_THREAD_COUNT);
  const pool = createImportPool(threadCount);
  const failures: string[] = [];
  const pathsByRaceId = new Map<string, string>();
  const processUniqueEntry = async (entry: RouteEntry): Promise<void> => {
    const otherPath = pathsByRaceId.get(entry.raceId);
    if (otherPath) throw new Error(`${basename(otherPath)} also has the race id ${entry.raceId}`);
    pathsByRaceId.set(entry.raceId, entry.path);
    await processEntry(entry, pool.importRoute);
  };
  const consumeEntries = async (): Promise<void> => {
    for (const entry of pendingEntries) {
      await processUniqueEntry(entry).catch((error: unknown) => {
        failures.push(`${basename(entry.path)}: ${getErrorMessage(error)}`);
      });
    }
  };
  await Promise.all(Array.from({ length: threadCount }, consumeEntries));
  await pool.close();
  return failures.sort();
}
