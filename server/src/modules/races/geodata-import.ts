import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { and, eq, isNull } from 'drizzle-orm';
import type { Database } from '../../db/client.js';
import { raceRoutes, races } from '../../db/schema/races.js';
import type { RouteImporter } from '../courses/import-route.js';
import { processRouteDirectory, type RouteEntry } from '../courses/route-directory.js';
import { readRouteBytes, requireRoute } from '../courses/route-file.js';
import { importNearbyPlaces } from '../nearby/import.js';
import { upsertRoute } from './rows.js';

/** Increase this when the importer's output changes, so that unchanged files are imported again. */
const IMPORTER_REVISION = 4;
const PROGRESS_INTERVAL = 25;

type ImportOutcome = 'imported' | 'unchanged';

interface StoredRace {
  id: string;
  distanceM: number;
  sourceHash: string | null;
}

async function listPublicRaces(db: Database): Promise<Map<string, StoredRace>> {
  const rows = await db
    .select({ id: races.id, distanceM: races.distanceM, sourceHash: raceRoutes.sourceHash })
    .from(races)
    .leftJoin(raceRoutes, and(eq(raceRoutes.raceId, races.id), isNull(raceRoutes.ownerId)))
    .where(isNull(races.ownerId));
  return new Map(rows.map((row) => [row.id, row]));
}

async function importEntry(
  db: Database,
  race: StoredRace,
  entry: RouteEntry,
  importRoute: RouteImporter,
): Promise<ImportOutcome> {
  const options = { ...entry.options, distanceM: race.distanceM };
  const bytes = await readRouteBytes(entry.path);
  const settings = JSON.stringify([IMPORTER_REVISION, options, entry.origin]);
  const sourceHash = createHash('sha256').update(settings).update(bytes).digest('hex');
  if (sourceHash === race.sourceHash) return 'unchanged';
  const route = { ...requireRoute(await importRoute(bytes, options)), origin: entry.origin };
  await upsertRoute(db, { raceId: race.id, ownerId: null, route, sourceHash });
  return 'imported';
}

export async function importRoutes(
  db: Database,
  directory: string,
  onProgress: (line: string) => void,
): Promise<string[]> {
  const publicRaces = await listPublicRaces(db);
  const counts: Record<ImportOutcome, number> = { imported: 0, unchanged: 0 };
  const skippedIds: string[] = [];
  const failures = await processRouteDirectory(directory, async (entry, importRoute) => {
    const race = publicRaces.get(entry.raceId);
    if (!race) {
      skippedIds.push(entry.raceId);
      return;
    }
    const outcome = await importEntry(db, race, entry, importRoute);
    counts[outcome] += 1;
    if (outcome === 'imported' && counts.imported % PROGRESS_INTERVAL === 0) {
      onProgress(`Routes: ${counts.imported} imported so far`);
    }
  });
  const fileCount = counts.imported + counts.unchanged + skippedIds.length + failures.length;
  onProgress(
    `Routes: ${fileCount} files, ${counts.imported} imported, ${counts.unchanged} unchanged, ` +
      `${skippedIds.length} skipped, ${failures.length} failed`,
  );
  if (skippedIds.length > 0) {
    onProgress(`Skipped, because catalog/races/ has no entry: ${skippedIds.sort().join(', ')}`);
  }
  return failures;
}

/** Loads `routes/` and `poi/`. A bad file becomes a line in `failures`; the rest still load. */
export async function importGeodata(
  db: Database,
  directory: string,
  onProgress: (line: string) => void,
): Promise<{ failures: string[] }> {
  const routeDirectory = join(directory, 'routes');
  const hasRoutes = existsSync(routeDirectory);
  if (!hasRoutes && !existsSync(join(directory, 'poi'))) {
    throw new Error(`${directory} has neither a routes/ nor a poi/ directory`);
  }
  const routeFailures = hasRoutes ? await importRoutes(db, routeDirectory, onProgress) : [];
  const nearby = await importNearbyPlaces(db, directory, onProgress);
  const failures = [...routeFailures, ...nearby.failures];
  failures.forEach((failure) => onProgress(`Failed: ${failure}`));
  return { failures };
}
