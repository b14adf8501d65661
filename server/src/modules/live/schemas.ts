import { z } from 'zod';
import {
  dateSchema,
  dateTimeSchema,
  latSchema,
  lonSchema,
  raceIdSchema,
  uuidSchema,
} from '../../http/fields.js';
import { distanceSchema, MAX_SPLIT_COUNT } from '../runs/schemas.js';

const MAX_TYPED_CODE_LENGTH = 64;

const durationSchema = z.number().min(0);
const splitDurationsSchema = z.array(durationSchema).max(MAX_SPLIT_COUNT);

export const typedCodeSchema = z
  .string()
  .max(MAX_TYPED_CODE_LENGTH)
  .meta({ description: 'A share code in any case, with or without spaces and dashes' });

/** Null stands for Quick Runs. */
export const shareRaceIdSchema = raceIdSchema.nullable();

export const codeParamsSchema = z.object({ code: typedCodeSchema });
export const supporterParamsSchema = z.object({ supporterId: uuidSchema });
export const inboxParamsSchema = z.object({ raceId: raceIdSchema });

export const supporterSchema = z
  .object({ id: uuidSchema, displayName: z.string() })
  .meta({ id: 'Supporter' });

export const shareSchema = z
  .object({
    raceId: shareRaceIdSchema,
    code: z.string(),
    url: z.string(),
    isSharing: z.boolean(),
    isInSquad: z.boolean().nullable().meta({ description: 'Null until the runner has chosen' }),
    followers: z.array(supporterSchema),
  })
  .meta({ id: 'Share' });

export const shareUpdateSchema = z
  .object({ raceId: shareRaceIdSchema, isSharing: z.boolean(), isInSquad: z.boolean().optional() })
  .refine(({ raceId, isInSquad }) => raceId !== null || !isInSquad, {
    path: ['isInSquad'],
    message: 'cannot be true when raceId is null',
  })
  .meta({ id: 'ShareUpdate' });

export const shareRevocationSchema = z
  .object({ raceId: shareRaceIdSchema, code: typedCodeSchema })
  .meta({ id: 'ShareRevocation' });

const liveStatsSchema = z
  .object({
    goalTimeSec: durationSchema.nullable(),
    secondsAhead: z.number().nullable(),
    projection: z
      .object({ likelySec: durationSchema, lowSec: durationSchema, highSec: durationSchema })
      .nullable(),
    splitsSec: z.object({ km: splitDurationsSchema, mi: splitDurationsSchema }),
  })
  .meta({ id: 'LiveStats' });

export const liveSampleSchema = z
  .object({
    t: z.number().min(0).meta({ description: "The phone's clock in epoch milliseconds" }),
    lat: latSchema,
    lon: lonSchema,
    distanceM: distanceSchema,
    paceSecPerKm: durationSchema.nullable(),
    elapsedSec: durationSchema,
    isStopped: z.boolean().optional(),
    isOffCourse: z.boolean().optional(),
    stats: liveStatsSchema.optional(),
  })
  .meta({ id: 'LiveSample' });

export const livePositionSchema = liveSampleSchema
  .extend({ receivedAtMs: z.number().meta({ description: "The server's clock" }) })
  .meta({ id: 'LivePosition' });

const liveRaceSchema = z
  .object({
    id: raceIdSchema,
    name: z.string(),
    date: dateSchema,
    startsAt: dateTimeSchema.nullable().meta({ description: "The runner's wave, if set" }),
    timeZone: z.string(),
    distanceM: z.number(),
  })
  .meta({ id: 'LiveRace' });

export const liveSnapshotSchema = z
  .object({
    code: z.string(),
    state: z
      .enum(['waiting', 'running', 'stopped', 'stale', 'finished', 'ended'])
      .meta({ id: 'LiveState' }),
    runnerName: z.string(),
    race: liveRaceSchema.nullable(),
    bib: z.string().nullable(),
    goalTimeSec: z
      .number()
      .nullable()
      .meta({ description: 'The goal that was set before the race' }),
    startedAt: dateTimeSchema.nullable(),
    isComplete: z.boolean().meta({ description: 'False for a race that was ended early' }),
    position: livePositionSchema.nullable(),
    spotDistM: z.number().nullable(),
    serverTimeMs: z.number(),
  })
  .meta({ id: 'LiveSnapshot' });

export const spotUpdateSchema = z
  .object({ distM: distanceSchema.nullable() })
  .meta({ id: 'SpotUpdate' });

export const supporterSpotSchema = z
  .object({ supporterId: uuidSchema, supporterName: z.string(), distM: z.number() })
  .meta({ id: 'SupporterSpot' });

export const emojiSchema = z.enum(['👏', '🔥', '💪', '🎉', '💜', '🔔']).meta({ id: 'CheerEmoji' });

const messageContentSchema = z.object({
  id: uuidSchema,
  text: z.string().nullable(),
  emoji: z.string().nullable(),
  pinnedDistM: z.number().nullable(),
  createdAt: dateTimeSchema,
  spokenAt: dateTimeSchema.nullable(),
});

/** A message or a reaction as the runner receives it. */
export const spectatorMessageSchema = messageContentSchema
  .extend({
    seq: z.int(),
    runId: uuidSchema.nullable(),
    senderId: uuidSchema,
    senderName: z.string(),
    isFromSquad: z.boolean(),
  })
  .meta({ id: 'SpectatorMessage' });

/** A message or a reaction as its sender sees it. */
export const sentMessageSchema = messageContentSchema
  .extend({
    status: z.enum(['queued', 'delivered', 'spoken', 'rejected']).meta({ id: 'MessageStatus' }),
    rejectionReason: z
      .enum(['profanity', 'sharing_ended', 'outside_course', 'too_many_messages'])
      .meta({ id: 'RejectionReason' })
      .nullable(),
  })
  .meta({ id: 'SentMessage' });

const MAX_RECEIPT_COUNT = 500;

export const messageReceiptSchema = z
  .object({
    messageIds: z.array(uuidSchema).min(1).max(MAX_RECEIPT_COUNT),
    spokenAt: dateTimeSchema.optional().meta({ description: 'Omitted for a delivery receipt' }),
  })
  .meta({ id: 'MessageReceipt' });

export const raceInboxSchema = z
  .object({ pinnedMessages: z.array(spectatorMessageSchema), spots: z.array(supporterSpotSchema) })
  .meta({ id: 'RaceInbox' });

export type Supporter = z.infer<typeof supporterSchema>;
export type Share = z.infer<typeof shareSchema>;
export type ShareUpdate = z.infer<typeof shareUpdateSchema>;
export type ShareRevocation = z.infer<typeof shareRevocationSchema>;
export type LiveStats = z.infer<typeof liveStatsSchema>;
export type LiveSample = z.infer<typeof liveSampleSchema>;
export type LivePosition = z.infer<typeof livePositionSchema>;
export type LiveSnapshot = z.infer<typeof liveSnapshotSchema>;
export type SupporterSpot = z.infer<typeof supporterSpotSchema>;
export type SpectatorMessage = z.infer<typeof spectatorMessageSchema>;
export type SentMessage = z.infer<typeof sentMessageSchema>;
export type MessageReceipt = z.infer<typeof messageReceiptSchema>;
export type RaceInbox = z.infer<typeof raceInboxSchema>;
