import { existsSync } from 'node:fs';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { getPositionAt } from '../../courses/polyline.js';
import { readRouteFile } from '../../courses/route-file.js';
import { parseFileValue, readJsonFile } from '../../courses/data-files.js';
import { getErrorMessage } from '../../courses/error-message.js';
import { catalogEntryFieldsSchema, type CatalogEntry } from '../schemas.js';
import { catalogEntrySchema } from '../validation.js';
import { EXCLUDED_RACES } from './exclusions.js';
import { buildFactLayers, buildSchedule, mergeSchedules } from './facts.js';
import { formatSource, readGeodata, type Geodata, type RouteListing } from './geodata.js';
import { positionLandmarks, selectRegisterLandmarks } from './landmarks.js';
import { updateNeighborhoods } from './neighborhoods.js';
import { readSplits } from './splits.js';
import { buildTerrainLayers } from './terrain.js';

const UNTRUSTWORTHY_ROUTE_PATTERN = /\bCHECK\b|course may have changed/;

interface BuildReport {
  writtenCount: number;
  /** One line for each race, with the reason. */
  skipped: string[];
  failures: string[];
}

/** Recomputes the measured layers and keeps the rest. Returns undefined for a race with no date. */
async function buildEntry(
  geodata: Geodata,
  listing: RouteListing,
  existing: CatalogEntry | undefined,
  now: Date,
): Promise<CatalogEntry | undefined> {
  const { raceSlug: id, raceName: name, city, state, distanceM } = listing;
  const route = await readRouteFile(path.join(geodata.directory, 'routes', listing.file), {
    distanceM,
  });
  const facts = geodata.factsByRaceId[id] ?? {};
  const start = getPositionAt(route.points, 0);
  const schedule = mergeSchedules(existing?.schedule, buildSchedule(facts, start, now));
  if (!schedule) return undefined;

  const origin = { source: formatSource([listing.source]), year: listing.courseYear };
  const hostArea = { ...origin, items: [{ title: `${city} area`, distM: 0 }] };
  const neighborhoods = await updateNeighborhoods(
    geodata.neighborhoods,
    route,
    existing?.neighborhoods,
  );
  const landmarks = positionLandmarks(existing?.landmarks, route);
  const references = [existing?.references ?? [], listing.source, facts.sources ?? []].flat();
  const defaults = { id, name, aliases: [], city, state, ...buildFactLayers(facts) };
  return {
    ...defaults,
    ...existing,
    distanceM,
    schedule,
    ...buildTerrainLayers(route, origin),
    neighborhoods: neighborhoods ?? hostArea,
    landmarks,
    registerLandmarks: selectRegisterLandmarks(geodata.landmarks, route, landmarks?.items),
    splits: (await readSplits(geodata, listing)) ?? existing?.splits,
    references: [...new Set(references)],
  };
}

/** Returns the reason if the race is left out. */
async function updateEntryFile(
  geodata: Geodata,
  listing: RouteListing,
  outputDirectory: string,
  now: Date,
): Promise<string | undefined> {
  if (UNTRUSTWORTHY_ROUTE_PATTERN.test(listing.notes)) return 'the route is marked as doubtful';
  if (EXCLUDED_RACES.has(listing.raceSlug)) return EXCLUDED_RACES.get(listing.raceSlug);
  const filePath = path.join(outputDirectory, `${listing.raceSlug}.json`);
  const existing = existsSync(filePath)
    ? await readJsonFile(filePath, catalogEntryFieldsSchema)
    : undefined;
  const entry = await buildEntry(geodata, listing, existing, now);
  if (!entry) return 'no recent date';
  await writeFile(filePath, JSON.stringify(parseFileValue(catalogEntrySchema, entry, 'entry')));
  return undefined;
}

/** Writes one entry for each trustworthy, dated route. A failed race keeps its existing file. */
export async function buildCatalog(
  geodataDirectory: string,
  outputDirectory: string,
  now: Date,
): Promise<BuildReport> {
  const geodata = await readGeodata(geodataDirectory);
  const report: BuildReport = { writtenCount: 0, skipped: [], failures: [] };
  await mkdir(outputDirectory, { recursive: true });
  for (const listing of geodata.routeListings) {
    try {
      const skipReason = await updateEntryFile(geodata, listing, outputDirectory, now);
      if (skipReason) report.skipped.push(`${listing.raceSlug}: ${skipReason}`);
      else report.writtenCount += 1;
    } catch (error) {
      report.failures.push(`${listing.raceSlug}: ${getErrorMessage(error)}`);
    }
  }
  return report;
}
