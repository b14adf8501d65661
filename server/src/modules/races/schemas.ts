import { z } from 'zod';
import {
  createTextSchema,
  dateSchema,
  dateTimeSchema,
  latLonSchema,
  raceIdSchema,
  uuidSchema,
} from '../../http/fields.js';
import { importOptionsSchema, importQuestionSchema } from '../courses/import-schemas.js';
import { courseSchema } from '../courses/schemas.js';

const MAX_GOAL_TIME_SEC = 48 * 3600;
const MAX_INTERVAL_SEC = 3600;
const MAX_BIB_LENGTH = 12;
const MAX_RACE_NAME_LENGTH = 80;
const MAX_AID_STATION_COUNT = 100;

export const raceSchema = z
  .object({
    id: z.string(),
    origin: z.enum(['catalog', 'demo', 'private']),
    name: z.string(),
    aliases: z.array(z.string()),
    date: z.iso.date(),
    isDateExpected: z.boolean().describe('The date is derived from an earlier year.'),
    startsAt: z.iso.datetime({ offset: true }).nullable(),
    timeZone: z.string(),
    city: z.string(),
    state: z.string(),
    distanceM: z.number(),
    startLat: z.number(),
    startLon: z.number(),
    finishLat: z.number(),
    finishLon: z.number(),
    thumbnail: z.array(latLonSchema),
    hasRoute: z.boolean(),
    hasSurfaceData: z.boolean(),
    courseVersion: z.string().describe("The version of this user's full course."),
  })
  .meta({ id: 'Race' });

export const raceDetailSchema = z
  .object({
    race: raceSchema,
    course: courseSchema,
    isPreview: z
      .boolean()
      .describe('The race is not on the profile: the line is simplified, without turns or facts.'),
    hasOwnRoute: z.boolean().describe('The route is one that this user imported.'),
    turnCount: z.int(),
    landmarkCount: z.int(),
  })
  .meta({ id: 'RaceDetail' });

const intervalSecSchema = z.int().min(1).max(MAX_INTERVAL_SEC);

const raceSetupSchema = z.object({
  goalTimeSec: z.int().min(1).max(MAX_GOAL_TIME_SEC).nullable(),
  bib: createTextSchema(MAX_BIB_LENGTH, 0).nullable(),
  pacingStrategy: z.enum(['even', 'negative']).meta({ id: 'PacingStrategy' }),
  waveStartsAt: dateTimeSchema.nullable(),
  runWalk: z
    .object({ runSec: intervalSecSchema, walkSec: intervalSecSchema })
    .meta({ id: 'RunWalk' })
    .nullable(),
});

export const profileRaceSchema = raceSetupSchema
  .extend({ userId: z.string(), raceId: z.string(), addedAt: dateTimeSchema, race: raceSchema })
  .meta({ id: 'ProfileRace' });

export const profileRaceUpdateSchema = raceSetupSchema
  .partial()
  .extend({ raceId: raceIdSchema })
  .meta({ id: 'ProfileRaceUpdate', description: 'An omitted field keeps its value.' });

export const aidStationSchema = z
  .object({ distM: z.number().min(0), kind: z.enum(['water', 'aid', 'toilet']) })
  .meta({ id: 'AidStation', description: 'A stop with water and toilets is two entries.' });

export const aidConfirmationSchema = z.object({
  stations: z.array(aidStationSchema).max(2 * MAX_AID_STATION_COUNT),
});

export const raceParamsSchema = z.object({ raceId: raceIdSchema });

export const routeDraftQuerySchema = importOptionsSchema.extend({
  raceId: raceIdSchema.optional().describe("The race's distance replaces distanceM."),
});

const routeDraftSchema = z
  .object({
    id: z.string(),
    name: z.string().describe("The line's name in the file; may be empty."),
    measuredDistanceM: z.number(),
    distanceOptionsM: z.array(z.number()).describe('Race distances that the line could have.'),
    hasElevation: z.boolean(),
    course: courseSchema,
  })
  .meta({ id: 'RouteDraft' });

export const routePreviewSchema = z
  .union([z.object({ question: importQuestionSchema }), z.object({ draft: routeDraftSchema })])
  .meta({ id: 'RoutePreview' });

export const routeUpdateSchema = z.object({ draftId: uuidSchema });

export const newRaceSchema = z
  .object({ draftId: uuidSchema, name: createTextSchema(MAX_RACE_NAME_LENGTH), date: dateSchema })
  .meta({ id: 'NewRace' });

export type AidStation = z.infer<typeof aidStationSchema>;
export type NewRace = z.infer<typeof newRaceSchema>;
export type ProfileRace = z.infer<typeof profileRaceSchema>;
export type ProfileRaceUpdate = z.infer<typeof profileRaceUpdateSchema>;
export type Race = z.infer<typeof raceSchema>;
export type RaceDetail = z.infer<typeof raceDetailSchema>;
export type RouteDraftQuery = z.infer<typeof routeDraftQuerySchema>;
export type RoutePreview = z.infer<typeof routePreviewSchema>;
