import { mkdir, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { parseInput } from '../http/validation.js';
import { buildStandaloneCourse } from '../modules/courses/merge-route.js';
import { importOptionsSchema } from '../modules/courses/import-schemas.js';
import { getRaceIdFromPath, processRouteDirectory } from '../modules/courses/route-directory.js';
import { readRouteBytes, readRouteFile, requireRoute } from '../modules/courses/route-file.js';
import { resolveArgumentPath } from './resolve-path.js';
import { runCommand } from './run-command.js';

const USAGE =
  'Usage: course:build FILE [--distance-m N] [--line ID] [--elevation-unit m|ft], ' +
  'or course:build DIRECTORY --output-directory OUT';

async function buildDirectory(directory: string, outputDirectory: string): Promise<void> {
  await mkdir(outputDirectory, { recursive: true });
  let courseCount = 0;
  const failures = await processRouteDirectory(directory, async (entry, importRoute) => {
    const route = requireRoute(await importRoute(await readRouteBytes(entry.path), entry.options));
    const course = buildStandaloneCourse(entry.raceId, { ...route, origin: entry.origin });
    await writeFile(join(outputDirectory, `${entry.raceId}.json`), JSON.stringify(course));
    courseCount += 1;
  });
  console.log(`Wrote ${courseCount} courses to ${outputDirectory}`);
  failures.forEach((failure) => console.error(failure));
  if (failures.length > 0) process.exitCode = 1;
}

await runCommand(async () => {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      'distance-m': { type: 'string' },
      line: { type: 'string' },
      'elevation-unit': { type: 'string' },
      'output-directory': { type: 'string' },
    },
  });
  const [input] = positionals;
  if (input === undefined || positionals.length > 1) throw new Error(USAGE);
  const path = resolveArgumentPath(input);
  const { 'output-directory': outputDirectory, ...fileOptions } = values;
  if ((await stat(path)).isDirectory()) {
    if (outputDirectory === undefined || Object.keys(fileOptions).length > 0)
      throw new Error(USAGE);
    return buildDirectory(path, resolveArgumentPath(outputDirectory));
  }
  if (outputDirectory !== undefined) throw new Error(USAGE);

  const options = {
    distanceM: fileOptions['distance-m'],
    lineId: fileOptions.line,
    elevationUnit: fileOptions['elevation-unit'],
  };
  const route = await readRouteFile(path, parseInput(importOptionsSchema, options, 'options'));
  console.log(JSON.stringify(buildStandaloneCourse(getRaceIdFromPath(path), route)));
});
