import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

import { z } from 'zod';

import type { Course } from '../../api/types.gen';
import type { RoutePoint } from '../../engine/course/lookup';
import { getDistanceM } from '../../lib/geo';

const PROJECT_DIRECTORY = resolve(__dirname, '../../..');
const MAX_COURSE_SIZE_BYTES = 20_000_000;

const routeEntrySchema = z.object({
  file: z.string(),
  raceSlug: z.string(),
  distanceM: z.number(),
});
type RouteEntry = z.infer<typeof routeEntrySchema>;

const traceEntrySchema = z.object({
  file: z.string(),
  raceSlug: z.string().nullable(),
  trueDistanceM: z.number().nullable(),
});
export type TraceEntry = z.infer<typeof traceEntrySchema>;

const splitsEntrySchema = z.object({ file: z.string(), race: z.string(), year: z.number() });
export type SplitsEntry = z.infer<typeof splitsEntrySchema>;

/** A relative `GEODATA_DIRECTORY` starts at the project's root. */
export function getGeodataPath(...segments: string[]): string {
  const directory = process.env.GEODATA_DIRECTORY;
  if (!directory) {
    throw new Error('GEODATA_DIRECTORY is not set; it must contain routes/, traces/ and splits/');
  }
  return resolve(PROJECT_DIRECTORY, directory, ...segments);
}

export function listRoutes(): RouteEntry[] {
  return readManifest('routes', routeEntrySchema);
}

export function listTraces(): TraceEntry[] {
  return readManifest('traces', traceEntrySchema);
}

export function listSplits(): SplitsEntry[] {
  return readManifest('splits', splitsEntrySchema);
}

export function buildRouteCourse({ file, distanceM }: RouteEntry): Course {
  const path = getGeodataPath('routes', file);
  return JSON.parse(runCourseBuild([path, '--distance-m', String(distanceM)])) as Course;
}

export function buildAllRouteCourses(): { entry: RouteEntry; course: Course }[] {
  const outputDirectory = mkdtempSync(join(tmpdir(), 'milecall-courses-'));
  try {
    runCourseBuild([getGeodataPath('routes'), '--output-directory', outputDirectory]);
    return listRoutes().map((entry) => ({
      entry,
      course: readJson(join(outputDirectory, `${entry.raceSlug}.json`)) as Course,
    }));
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}

/** The file's own points and measured distances, so that a simulation owes nothing to the importer. */
export function readRoutePoints({ file }: RouteEntry): RoutePoint[] {
  const gpx = readFileSync(getGeodataPath('routes', file), 'utf8');
  const points: RoutePoint[] = [];
  for (const [, lat, lon] of gpx.matchAll(/<trkpt lat="([^"]+)" lon="([^"]+)"/g)) {
    const position = { lat: Number(lat), lon: Number(lon) };
    const previous = points.at(-1);
    const distM = previous ? previous.distM + getDistanceM(previous, position) : 0;
    points.push({ ...position, distM });
  }
  return points;
}

function readJson(path: string): unknown {
  return JSON.parse(readFileSync(path, 'utf8'));
}

function readManifest<Entry>(directory: string, entrySchema: z.ZodType<Entry>): Entry[] {
  return z.array(entrySchema).parse(readJson(getGeodataPath(directory, 'manifest.json')));
}

function runCourseBuild(args: string[]): string {
  return execFileSync('npm', ['run', '-s', 'course:build', '--', ...args], {
    cwd: join(PROJECT_DIRECTORY, 'server'),
    encoding: 'utf8',
    maxBuffer: MAX_COURSE_SIZE_BYTES,
  });
}
