import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { readJsonFile } from '../courses/data-files.js';
import type { CatalogEntry } from './schemas.js';
import { catalogEntrySchema } from './validation.js';

export const CATALOG_DIRECTORY = fileURLToPath(new URL('../../../catalog/races', import.meta.url));

let catalog: Promise<CatalogEntry[]> | undefined;

async function readEntry(filePath: string): Promise<CatalogEntry> {
  const entry = await readJsonFile(filePath, catalogEntrySchema);
  if (path.basename(filePath) !== `${entry.id}.json`) {
    throw new Error(`${filePath}: id is "${entry.id}"; it must match the file name`);
  }
  return entry;
}

export async function readEntries(directory: string): Promise<CatalogEntry[]> {
  const fileNames = (await readdir(directory)).filter((name) => name.endsWith('.json')).sort();
  const entries: CatalogEntry[] = [];
  for (const fileName of fileNames) entries.push(await readEntry(path.join(directory, fileName)));
  return entries;
}

/** The repository's entries, read and validated once per process. */
export function loadCatalog(): Promise<CatalogEntry[]> {
  catalog ??= readEntries(CATALOG_DIRECTORY);
  return catalog;
}
