import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { ne, sql } from 'drizzle-orm';
import type { Database } from '../../db/client.js';
import { selectRows } from '../../db/select-rows.js';
import { landmarks, nearbyImports, neighborhoods } from '../../db/schema/nearby.js';
import { decodeText } from '../courses/data-files.js';
import { getErrorMessage } from '../courses/error-message.js';
import { LANDMARK_FILE_NAME, parseLandmarkFile } from './landmark-file.js';
import { NEIGHBORHOOD_FILE_NAME, parseNeighborhoodFile } from './neighborhood-file.js';

/** Increment when the parsers' output changes, so that unchanged files are imported again. */
const PARSER_REVISION = 3;

const PLACE_FILES = [
  { fileName: LANDMARK_FILE_NAME, table: landmarks, parseFile: parseLandmarkFile },
  { fileName: NEIGHBORHOOD_FILE_NAME, table: neighborhoods, parseFile: parseNeighborhoodFile },
];

type PlaceFile = (typeof PLACE_FILES)[number];

/** Returns whether the hash changed. The row lock makes a concurrent import wait for this one. */
async function saveContentHash(db: Database, fileName: string, bytes: Buffer): Promise<boolean> {
  const contentHash = createHash('sha256').update(`${PARSER_REVISION}`).update(bytes).digest('hex');
  const changedRows = await db
    .insert(nearbyImports)
    .values({ fileName, contentHash })
    .onConflictDoUpdate({
      target: nearbyImports.fileName,
      set: { contentHash },
      setWhere: ne(nearbyImports.contentHash, contentHash),
    })
    .returning();
  return changedRows.length > 0;
}

/** Replaces the file's table in one transaction, so a bad file leaves the earlier rows in place. */
function importPlaceFile(db: Database, file: PlaceFile, bytes: Buffer): Promise<string> {
  return db.transaction(async (transaction) => {
    if (!(await saveContentHash(transaction, file.fileName, bytes))) return 'unchanged';
    const rows = file.parseFile(decodeText(bytes));
    await transaction.delete(file.table);
    await transaction.insert(file.table).select(selectRows(file.table, rows));
    await transaction.execute(sql`analyze ${file.table}`);
    return `${rows.length} imported`;
  });
}

/** Imports the directory's landmarks and neighborhoods. Each file is optional. */
export async function importNearbyPlaces(
  db: Database,
  directory: string,
  onProgress: (line: string) => void,
): Promise<{ failures: string[] }> {
  const failures: string[] = [];
  for (const file of PLACE_FILES) {
    const filePath = path.join(directory, file.fileName);
    if (!existsSync(filePath)) continue;
    try {
      onProgress(`${file.fileName}: ${await importPlaceFile(db, file, await readFile(filePath))}`);
    } catch (error) {
      failures.push(`${file.fileName}: ${getErrorMessage(error)}`);
    }
  }
  return { failures };
}
