import { z } from 'zod';
import { createTextSchema, latLonSchema, latSchema, lonSchema } from '../../http/fields.js';

const MAX_PLACE_NAME_LENGTH = 300;

/** The coach speaks a name, so markup and control characters other than whitespace are refused. */
export const placeNameSchema = createTextSchema(MAX_PLACE_NAME_LENGTH).refine(
  (name) => !/[<>]|(?!\s)\p{Cc}/u.test(name),
  'must not contain markup or control characters',
);

/** Unlike z.coerce, this does not read blank text as zero, which is a valid coordinate. */
function parseNumberText(value: unknown): unknown {
  return typeof value === 'string' && value.trim() !== '' ? Number(value) : value;
}

export const latTextSchema = z.preprocess(parseNumberText, latSchema);
export const lonTextSchema = z.preprocess(parseNumberText, lonSchema);

const nearbyLandmarkSchema = z
  .object({
    id: z.string(),
    title: z.string(),
    fact: z.string().meta({ description: 'One complete, speakable sentence.' }),
    lat: z.number(),
    lon: z.number(),
    distanceM: z.number().meta({ description: 'Straight-line distance from the query point.' }),
    isNotable: z.boolean().meta({ description: 'False for private houses and minor buildings.' }),
  })
  .meta({ id: 'NearbyLandmark' });

const nearbyNeighborhoodSchema = z
  .object({
    id: z.string(),
    title: z.string(),
    lat: z.number(),
    lon: z.number(),
    isCurrent: z.boolean().meta({
      description: 'True for at most one item: the one that contains the query point.',
    }),
    boundary: z.array(z.array(latLonSchema)).meta({
      description: 'Closed rings under the even-odd rule. Empty for a town, which is one point.',
    }),
  })
  .meta({ id: 'NearbyNeighborhood' });

export const nearbySchema = z
  .object({
    radiusM: z.number().meta({ description: 'The radius that was searched.' }),
    landmarks: z.array(nearbyLandmarkSchema).meta({ description: 'Highest rank first.' }),
    neighborhoods: z
      .array(nearbyNeighborhoodSchema)
      .meta({ description: 'The current one first, then by distance.' }),
  })
  .meta({ id: 'Nearby' });

export type NearbyLandmark = z.infer<typeof nearbyLandmarkSchema>;
export type NearbyNeighborhood = z.infer<typeof nearbyNeighborhoodSchema>;
export type Nearby = z.infer<typeof nearbySchema>;
