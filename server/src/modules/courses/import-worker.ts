import { importRoute, type ImportResult } from './import-route.js';
import type { ImportOptions } from './import-schemas.js';
import { RouteFileError } from './route-file-error.js';

export interface ImportTask {
  bytes: Uint8Array;
  options?: ImportOptions;
}

/** An error loses its class on the way between threads, so a refusal is returned as data. */
export type ImportTaskResult = ImportResult | { refusal: string };

export default async function runImportTask({
  bytes,
  options,
}: ImportTask): Promise<ImportTaskResult> {
  try {
    return await importRoute(bytes, options);
  } catch (error) {
    if (error instanceof RouteFileError) return { refusal: error.message };
    throw error;
  }
}
