import { tzOffset } from '@date-fns/tz';
import { z } from 'zod';
import { dateSchema, latSchema, lonSchema, raceIdSchema } from '../../http/fields.js';
import { METERS_PER_MILE } from '../courses/distances.js';
import { hillSchema, poiSchema } from '../courses/schemas.js';

/** In the order of Date.getDay(). */
export const WEEKDAYS = [
  'Sunday',
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
] as const;

/** The coach leaves a longer title and fact unspoken. */
const MAX_LANDMARK_WORD_COUNT = 18;

const textSchema = z.string().trim().min(1);
const distMSchema = z.number().nonnegative();
const milesSchema = z.array(z.number().positive()).min(1);
const positionSchema = z.strictObject({ lat: latSchema, lon: lonSchema });
const pointSchema = positionSchema.extend({ distM: distMSchema });

/** `year` is null when the source is undated. */
const layerSchema = z.strictObject({ source: textSchema, year: z.int().min(1900).nullable() });
const noteLayerSchema = layerSchema.extend({ note: textSchema });

function createListLayerSchema<Item extends z.ZodType>(
  itemSchema: Item,
): z.ZodObject<typeof layerSchema.shape & { items: z.ZodArray<Item> }, z.core.$strict> {
  return z.strictObject({ ...layerSchema.shape, items: z.array(itemSchema).min(1) });
}

/** The first `weekday` on or after a day of the year, or that very day without a `weekday`. */
const dateRuleSchema = z.strictObject({
  weekday: z.enum(WEEKDAYS).optional(),
  onOrAfter: z
    .string()
    .refine((day) => dateSchema.safeParse(`2001-${day}`).success, 'must be a day as MM-DD'),
});

const scheduleSchema = layerSchema.extend({
  date: dateSchema.optional(),
  rule: dateRuleSchema,
  startTime: z.iso.time({ precision: -1 }).optional(),
  timeZone: z
    .string()
    .refine((timeZone) => !Number.isNaN(tzOffset(timeZone, new Date(0))), 'must be an IANA zone'),
});

const landmarkSchema = z
  .strictObject({ title: textSchema, fact: textSchema.optional(), ...pointSchema.shape })
  .refine(
    ({ title, fact = '' }) => `${title} ${fact}`.split(' ').length <= MAX_LANDMARK_WORD_COUNT,
    `title and fact exceed ${MAX_LANDMARK_WORD_COUNT} words`,
  );

const splitsSchema = layerSchema
  .extend({
    finisherCount: z.int().positive(),
    checkpointsM: z.array(distMSchema).min(1),
    percentiles: z.array(
      z.strictObject({
        percentile: z.int().min(1).max(99),
        pacesSecPerKm: z.array(z.number().positive()),
      }),
    ),
  })
  .refine(
    ({ checkpointsM, percentiles }) =>
      percentiles.every(({ pacesSecPerKm }) => pacesSecPerKm.length === checkpointsM.length),
    'each pacesSecPerKm must have the length of checkpointsM',
  );

/** Rules that span layers are in validation.ts. */
export const catalogEntryFieldsSchema = z.strictObject({
  id: raceIdSchema,
  name: textSchema,
  aliases: z.array(textSchema),
  city: textSchema,
  state: z.string().regex(/^[A-Z]{2}$/),
  distanceM: z.number().positive(),
  schedule: scheduleSchema,
  route: layerSchema.extend({
    start: positionSchema,
    /** Where the course reaches farthest north, east, south and west, which gives it its extent. */
    extremePoints: z.array(pointSchema).max(4).optional(),
    finish: positionSchema,
  }),
  /** `mileMarkersM` is the elevation at the start, at each mile marker and at the finish. */
  elevation: layerSchema
    .extend({ gainM: z.number().nonnegative(), mileMarkersM: z.array(z.number()) })
    .optional(),
  hills: createListLayerSchema(
    z.strictObject({
      ...hillSchema.omit({ raceId: true, name: true }).shape,
      baseEleM: z.number(),
    }),
  ).optional(),
  /** Each name applies to the hill that contains its distM. */
  hillNames: createListLayerSchema(
    z.strictObject({ name: textSchema, distM: distMSchema }),
  ).optional(),
  turns: createListLayerSchema(
    z.strictObject({
      direction: poiSchema.shape.direction.unwrap(),
      street: textSchema,
      distM: distMSchema,
    }),
  ).optional(),
  /** `center` is present where the course passes close to the middle of the area. */
  neighborhoods: createListLayerSchema(
    z.strictObject({ title: textSchema, distM: distMSchema, center: pointSchema.optional() }),
  ),
  landmarks: createListLayerSchema(landmarkSchema).optional(),
  registerLandmarks: createListLayerSchema(landmarkSchema).optional(),
  aid: layerSchema
    .extend({
      waterMiles: milesSchema.optional(),
      gelMiles: milesSchema.optional(),
      medicalMiles: milesSchema.optional(),
      note: textSchema.optional(),
    })
    .optional(),
  toilets: layerSchema.extend({ miles: milesSchema }).optional(),
  crowds: noteLayerSchema
    .extend({
      items: z
        .array(
          z.strictObject({
            title: textSchema,
            crowdLevel: poiSchema.shape.crowdLevel.unwrap(),
            distM: distMSchema,
          }),
        )
        .optional(),
    })
    .optional(),
  surface: noteLayerSchema.optional(),
  shade: noteLayerSchema.optional(),
  wind: noteLayerSchema.optional(),
  splits: splitsSchema.optional(),
  /** The full addresses behind the layers' sources. */
  references: z.array(textSchema),
});

export type CatalogEntry = z.infer<typeof catalogEntryFieldsSchema>;
export type CatalogLandmark = z.infer<typeof landmarkSchema>;
export type DateRule = z.infer<typeof dateRuleSchema>;
export type Layer = z.infer<typeof layerSchema>;
export type Schedule = z.infer<typeof scheduleSchema>;

/** The distances of `elevation.mileMarkersM`. */
export function listMileMarkerDistances(distanceM: number): number[] {
  const length = Math.ceil(distanceM / METERS_PER_MILE);
  return [...Array.from({ length }, (_, mile) => Math.round(mile * METERS_PER_MILE)), distanceM];
}
