import path from 'node:path';
import { z } from 'zod';
import { raceIdSchema } from '../../../http/fields.js';
import type { Neighborhood } from '../../nearby/boundary.js';
import { GridIndex } from '../../nearby/grid-index.js';
import {
  LANDMARK_FILE_NAME,
  parseLandmarkFile,
  type Landmark,
} from '../../nearby/landmark-file.js';
import { NEIGHBORHOOD_FILE_NAME, parseNeighborhoodFile } from '../../nearby/neighborhood-file.js';
import { readJsonFile, readTextFile } from '../../courses/data-files.js';

const routeListingSchema = z.object({
  file: z.string(),
  raceSlug: raceIdSchema,
  raceName: z.string(),
  city: z.string(),
  state: z.string(),
  distanceM: z.number(),
  courseYear: z.int().nullable().default(null),
  source: z.string(),
  notes: z.string().default(''),
});

const raceFactsSchema = z
  .object({
    date: z.iso.date(),
    dateRule: z.string(),
    startTime: z.string(),
    waterMiles: z.array(z.number()),
    gelMiles: z.array(z.number()),
    medicalMiles: z.array(z.number()),
    toiletMiles: z.array(z.number()),
    aidYear: z.int(),
    surface: z.string(),
    sources: z.array(z.string()),
  })
  .partial();

const resultListingSchema = z.object({
  file: z.string(),
  race: z.string(),
  year: z.int(),
  source: z.string(),
});

export type RouteListing = z.infer<typeof routeListingSchema>;
export type RaceFacts = z.infer<typeof raceFactsSchema>;

export interface Geodata {
  directory: string;
  routeListings: RouteListing[];
  factsByRaceId: Record<string, RaceFacts>;
  resultListings: z.infer<typeof resultListingSchema>[];
  landmarks: GridIndex<Landmark>;
  neighborhoods: Neighborhood[];
}

export async function readGeodata(directory: string): Promise<Geodata> {
  const getPath = (fileName: string): string => path.join(directory, fileName);
  return {
    directory,
    routeListings: await readJsonFile(getPath('routes/manifest.json'), z.array(routeListingSchema)),
    factsByRaceId: await readJsonFile(
      getPath('race-facts.json'),
      z.record(z.string(), raceFactsSchema),
    ),
    resultListings: await readJsonFile(
      getPath('splits/manifest.json'),
      z.array(resultListingSchema),
    ),
    landmarks: new GridIndex(await readTextFile(getPath(LANDMARK_FILE_NAME), parseLandmarkFile)),
    neighborhoods: await readTextFile(getPath(NEIGHBORHOOD_FILE_NAME), parseNeighborhoodFile),
  };
}

/** Shortens URLs and `github:OWNER/NAME:PATH` references to their publishers. */
export function formatSource(references: string[] = []): string {
  const publishers = references.map((reference) =>
    reference
      .replace(/^github:([^:]+):.*/, 'github.com/$1')
      .replace(/^https?:\/\/(?:www\.)?([^/]+).*/, '$1'),
  );
  return [...new Set(publishers)].join(', ');
}
