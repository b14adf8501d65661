import { z } from 'zod';

const positionFields = { distM: z.number(), lat: z.number(), lon: z.number() };

export const coursePointSchema = z
  .object({
    raceId: z.string(),
    seq: z.int(),
    ...positionFields,
    eleM: z.number().nullable(),
    surface: z.string().optional(),
    shadePct: z.number().min(0).max(100).optional(),
    windExposure: z.enum(['low', 'med', 'high']).optional(),
  })
  .meta({ id: 'CoursePoint' });

export const poiSchema = z
  .object({
    id: z.string(),
    raceId: z.string().optional(),
    kind: z
      .enum(['water', 'aid', 'toilet', 'turn', 'landmark', 'neighborhood', 'crowd'])
      .meta({ id: 'PoiKind' }),
    ...positionFields,
    title: z.string(),
    fact: z.string().optional(),
    crowdLevel: z.int().min(0).max(3).optional(),
    direction: z.enum(['left', 'right', 'u-turn']).optional(),
    angleDeg: z.number().optional().describe('Unsigned heading change of a turn.'),
    street: z.string().optional().describe('The street that a turn leads onto.'),
  })
  .meta({
    id: 'Poi',
    description: 'A neighborhood or crowd level applies from distM until the next of its kind.',
  });

export const hillSchema = z
  .object({
    raceId: z.string(),
    startDistM: z.number(),
    endDistM: z.number(),
    gainM: z.number(),
    avgGradePct: z.number(),
    isHardest: z.boolean(),
    name: z.string().optional(),
  })
  .meta({ id: 'Hill' });

export const historicalSplitSchema = z
  .object({
    raceId: z.string(),
    distM: z.number(),
    medianPaceSecPerKm: z.number().describe('Pace from the previous checkpoint to distM.'),
    percentile: z.int().describe('Finish-time percentile; 10 is faster than 90.'),
  })
  .meta({ id: 'HistoricalSplit' });

const elevationSampleSchema = z
  .object({ distM: z.number(), eleM: z.number() })
  .meta({ id: 'ElevationSample' });

export const courseSourceSchema = z
  .object({
    layer: z
      .enum([
        'date',
        'route',
        'elevation',
        'hills',
        'aid',
        'toilets',
        'neighborhoods',
        'landmarks',
        'crowds',
        'surface',
        'shade',
        'wind',
        'splits',
      ])
      .meta({ id: 'CourseLayer' }),
    source: z.string(),
    year: z.int().nullable(),
  })
  .meta({ id: 'CourseSource' });

const courseNotesSchema = z
  .object({
    aid: z.string(),
    crowds: z.string(),
    surface: z.string(),
    shade: z.string(),
    wind: z.string(),
  })
  .partial()
  .meta({ id: 'CourseNotes', description: 'Facts about the whole course, without positions.' });

export const courseSchema = z
  .object({
    raceId: z.string(),
    version: z.string().describe('Opaque; changes whenever the content changes.'),
    distanceM: z.number(),
    geometry: z
      .enum(['route', 'outline'])
      .describe('An outline has only the start, the named points and the finish.'),
    points: z.array(coursePointSchema),
    elevation: z.array(elevationSampleSchema).describe('Empty when the elevation is unknown.'),
    elevationGainM: z.number().nullable(),
    pois: z.array(poiSchema).describe('Sorted by distM.'),
    hills: z.array(hillSchema),
    historicalSplits: z.array(historicalSplitSchema),
    aidStatus: z.enum(['unknown', 'expected', 'current', 'confirmed']).meta({ id: 'AidStatus' }),
    notes: courseNotesSchema,
    sources: z.array(courseSourceSchema),
  })
  .meta({ id: 'Course' });

export type Course = z.infer<typeof courseSchema>;
export type CourseContent = Omit<Course, 'version'>;
export type CoursePoint = z.infer<typeof coursePointSchema>;
export type CourseSource = z.infer<typeof courseSourceSchema>;
export type ElevationSample = z.infer<typeof elevationSampleSchema>;
export type Hill = z.infer<typeof hillSchema>;
export type HistoricalSplit = z.infer<typeof historicalSplitSchema>;
export type Poi = z.infer<typeof poiSchema>;
