import { z } from 'zod';
import {
  createTextSchema,
  dateTimeSchema,
  latLonSchema,
  latSchema,
  lonSchema,
  raceIdSchema,
  uuidSchema,
} from '../../http/fields.js';
import { coachIdSchema } from '../account/schemas.js';
import { badgeCodeSchema } from '../badges/schemas.js';

const MAX_DISTANCE_M = 1_000_000;
export const MAX_DURATION_SEC = 365 * 24 * 3600;
const MAX_HEART_RATE_BPM = 300;
// Wide enough for any sensor glitch, because one refused sample would fail its whole batch.
const MAX_SENSOR_VALUE = 10_000_000;
const MAX_TITLE_LENGTH = 120;
const MAX_SPOKEN_TEXT_LENGTH = 4000;
const MAX_IDENTIFIER_LENGTH = 40;
const MAX_CURSOR_LENGTH = 200;
const MAX_THUMBNAIL_POINT_COUNT = 100;
const MAX_ROUTE_POINT_COUNT = 500;
const MAX_PROFILE_POINT_COUNT = 240;
export const MAX_SPLIT_COUNT = 1000;
const MAX_CALLOUT_COUNT = 5000;
const MAX_BATCH_SAMPLE_COUNT = 1000;
const MAX_READING_COUNT = 30_000;
const DEFAULT_PAGE_SIZE = 30;
const MAX_PAGE_SIZE = 100;

export const distanceSchema = z.number().min(0).max(MAX_DISTANCE_M);
const durationSchema = z.number().min(0).max(MAX_DURATION_SEC);
const wholeDurationSchema = z.int().min(0).max(MAX_DURATION_SEC);
const heartRateSchema = z.number().min(0).max(MAX_HEART_RATE_BPM);
const sensorValueSchema = z.number().min(-MAX_SENSOR_VALUE).max(MAX_SENSOR_VALUE);
const titleSchema = createTextSchema(MAX_TITLE_LENGTH);

const splitSchema = z
  .object({
    index: z.int().min(0).max(MAX_SPLIT_COUNT),
    distanceM: distanceSchema,
    durationSec: durationSchema,
    plannedDurationSec: durationSchema.nullable(),
  })
  .meta({ id: 'Split' });

const splitListSchema = z.array(splitSchema).max(MAX_SPLIT_COUNT);

const profilePointSchema = z
  .object({
    distM: distanceSchema,
    paceSecPerKm: z.number().min(0).nullable(),
    eleM: sensorValueSchema.nullable(),
    hr: heartRateSchema.nullable(),
  })
  .meta({ id: 'RunProfilePoint' });

const runSummarySchema = z
  .object({
    goalTimeSec: durationSchema.nullable(),
    averageHr: heartRateSchema.nullable(),
    maxHr: heartRateSchema.nullable(),
    elevationGainM: z.number().min(0).nullable(),
    splits: z.object({ km: splitListSchema, mi: splitListSchema }),
    profile: z.array(profilePointSchema).max(MAX_PROFILE_POINT_COUNT),
    route: z.array(latLonSchema).max(MAX_ROUTE_POINT_COUNT),
    coachId: coachIdSchema,
    debrief: createTextSchema(MAX_SPOKEN_TEXT_LENGTH, 0),
  })
  .meta({ id: 'RunSummary' });

const calloutSchema = z
  .object({
    t: dateTimeSchema,
    kind: createTextSchema(MAX_IDENTIFIER_LENGTH),
    text: createTextSchema(MAX_SPOKEN_TEXT_LENGTH),
    triggerDistM: distanceSchema,
    intent: createTextSchema(MAX_IDENTIFIER_LENGTH).optional(),
  })
  .meta({ id: 'Callout' });

export const uploadedFieldsSchema = z.object({
  id: uuidSchema,
  raceId: raceIdSchema.nullable(),
  mode: z.enum(['race', 'quick']).meta({ id: 'RunMode' }),
  state: z
    .enum(['setup', 'corral', 'running', 'paused', 'finished', 'abandoned'])
    .meta({ id: 'RunState' }),
  title: titleSchema,
  startedAt: dateTimeSchema,
  endedAt: dateTimeSchema.nullable(),
  distanceM: distanceSchema,
  movingTimeSec: wholeDurationSchema,
  elapsedTimeSec: wholeDurationSchema,
  isComplete: z.boolean(),
  thumbnail: z.array(latLonSchema).max(MAX_THUMBNAIL_POINT_COUNT),
  updatedAt: dateTimeSchema,
});

export const runUploadSchema = uploadedFieldsSchema
  .extend({
    summary: runSummarySchema.optional(),
    callouts: z.array(calloutSchema).max(MAX_CALLOUT_COUNT).optional(),
    badgeCodes: z.array(badgeCodeSchema).max(badgeCodeSchema.options.length).optional(),
  })
  .meta({ id: 'RunUpload' });

export const runSchema = uploadedFieldsSchema
  .extend({ userId: uuidSchema, shareCode: z.string().nullable() })
  .meta({ id: 'Run' });

export const runDetailSchema = runSchema
  .extend({
    summary: runSummarySchema.nullable(),
    callouts: z.array(calloutSchema),
    badgeCodes: z.array(badgeCodeSchema),
  })
  .meta({ id: 'RunDetail' });

export const runParamsSchema = z.object({ id: uuidSchema });

export const runRenameSchema = z
  .object({ title: titleSchema, updatedAt: dateTimeSchema.optional() })
  .meta({ id: 'RunRename' });

export const runPageQuerySchema = z.object({
  cursor: createTextSchema(MAX_CURSOR_LENGTH).optional(),
  limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(DEFAULT_PAGE_SIZE),
});

export const runPageSchema = z
  .object({ runs: z.array(runSchema), nextCursor: z.string().nullable() })
  .meta({ id: 'RunPage' });

export const monthTotalQuerySchema = z.object({
  timeZone: createTextSchema(MAX_IDENTIFIER_LENGTH)
    .default('UTC')
    .meta({ description: 'IANA name' }),
});

export const monthTotalSchema = z
  .object({
    month: z.string().meta({ description: 'YYYY-MM' }),
    runCount: z.int(),
    distanceM: z.number(),
    movingTimeSec: z.number(),
  })
  .meta({ id: 'MonthTotal' });

export const trackSampleSchema = z
  .object({
    t: dateTimeSchema,
    lat: latSchema,
    lon: lonSchema,
    accuracyM: sensorValueSchema.nullable(),
    hr: heartRateSchema.optional(),
    moving: z.boolean(),
    distanceM: distanceSchema,
    altitudeM: sensorValueSchema.optional(),
    speedMps: sensorValueSchema.optional(),
  })
  .meta({ id: 'TrackSample' });

export const sampleBatchSchema = z
  .object({ samples: z.array(trackSampleSchema).min(1).max(MAX_BATCH_SAMPLE_COUNT) })
  .meta({ id: 'SampleBatch' });

const heartRateReadingSchema = z.object({ t: dateTimeSchema, hr: heartRateSchema });

export const heartRateBackfillSchema = z
  .object({ readings: z.array(heartRateReadingSchema).min(1).max(MAX_READING_COUNT) })
  .meta({ id: 'HeartRateBackfill' });

export type Run = z.infer<typeof runSchema>;
export type RunUpload = z.infer<typeof runUploadSchema>;
export type RunDetail = z.infer<typeof runDetailSchema>;
export type RunSummary = z.infer<typeof runSummarySchema>;
export type RunRename = z.infer<typeof runRenameSchema>;
export type RunPage = z.infer<typeof runPageSchema>;
export type RunPageQuery = z.infer<typeof runPageQuerySchema>;
export type MonthTotal = z.infer<typeof monthTotalSchema>;
export type Callout = z.infer<typeof calloutSchema>;
export type TrackSample = z.infer<typeof trackSampleSchema>;
export type HeartRateReading = z.infer<typeof heartRateReadingSchema>;
