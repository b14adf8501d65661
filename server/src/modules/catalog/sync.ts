import type { Database } from '../../db/client.js';
import { savePublicRaces, type RaceDefinition } from '../races/public-races.js';
import { loadCatalog } from './entries.js';
import { buildOutlineCourse } from './outline.js';
import { getNextEdition, getYear } from './schedule.js';
import type { CatalogEntry } from './schemas.js';

function defineRace(entry: CatalogEntry, now: Date): RaceDefinition {
  const { id, name, aliases, city, state } = entry;
  const edition = getNextEdition(entry.schedule, now);
  return {
    facts: { id, name, aliases, city, state, ...edition },
    course: buildOutlineCourse(entry, getYear(edition.date)),
  };
}

/** Writes the entries that changed, with each race's next date as of `now`. */
export async function syncCatalog(db: Database, now: Date): Promise<void> {
  const definitions = (await loadCatalog()).map((entry) => defineRace(entry, now));
  await savePublicRaces(db, 'catalog', definitions);
}
