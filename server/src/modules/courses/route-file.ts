import { readFile, stat } from 'node:fs/promises';
import { formatLength } from './distances.js';
import { importRoute, type ImportResult } from './import-route.js';
import type { ImportOptions, ImportQuestion } from './import-schemas.js';
import { assertRouteFileSize, RouteFileError } from './route-file-error.js';
import type { Route } from './route.js';

function formatQuestion(question: ImportQuestion): string {
  if (question.kind === 'elevationUnit') {
    const range = `${question.minElevation} to ${question.maxElevation}`;
    return `Is the elevation (${range}) in feet or meters? Set --elevation-unit, or elevationUnit in manifest.json, to ft or m.`;
  }
  const lines = question.lines.map(
    ({ id, name, lengthM }) => `${id} for "${name}", ${formatLength(lengthM)}`,
  );
  return `Which line is the course? Set --line, or lineId in manifest.json, to ${lines.join('; ')}.`;
}

/** A command cannot wait for an answer, so a question becomes an error that names the option. */
export function requireRoute(result: ImportResult): Route {
  if ('question' in result) throw new RouteFileError(formatQuestion(result.question));
  return result.route;
}

export async function readRouteBytes(path: string): Promise<Buffer> {
  assertRouteFileSize((await stat(path)).size);
  return readFile(path);
}

export async function readRouteFile(path: string, options?: ImportOptions): Promise<Route> {
  return requireRoute(await importRoute(await readRouteBytes(path), options));
}
