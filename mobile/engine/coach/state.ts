import { z } from 'zod';

import { CALLOUT_KINDS } from './callout';
import { factSchema, type Fact } from './memory/facts';
import { REMARK_KEYS } from './phrases/types';
import { COACH_IDS } from './roster';

export const coachSettingsSchema = z.object({
  coachId: z.enum(COACH_IDS),
  units: z.enum(['km', 'mi']),
  calloutFrequency: z.enum(['low', 'normal', 'high']),
});

const calloutKindSchema = z.enum(CALLOUT_KINDS);

/** A line about something that happened, waiting for its turn. */
const noticeSchema = z.object({
  kind: calloutKindSchema,
  fact: z.string(),
  remarkKey: z.enum(REMARK_KEYS).optional(),
  expiresAtMs: z.number(),
});

const supporterMessageSchema = z.object({
  id: z.string(),
  senderId: z.string(),
  senderName: z.string(),
  text: z.string(),
  /** The message waits until the runner reaches this distance. */
  pinnedDistM: z.number().nullish(),
});

const supporterSpotSchema = z.object({
  senderId: z.string(),
  senderName: z.string(),
  distM: z.number(),
});

const supportersSchema = z.object({
  messages: z.array(supporterMessageSchema),
  pinnedMessages: z.array(supporterMessageSchema),
  /** The latest ids that were spoken or skipped, so that a redelivery is ignored. */
  handledMessageIds: z.array(z.string()),
  reactions: z.array(z.object({ senderId: z.string(), senderName: z.string(), count: z.int() })),
  spots: z.array(supporterSpotSchema),
  blockedSenderIds: z.array(z.string()),
});

const marginReadingSchema = z.object({ timestampMs: z.number(), secondsAhead: z.number() });

/** Covers an unbroken period in which pace can be judged. */
const paceTrendSchema = z.object({
  /** How the shown pace has compared with the plan since `startedAtMs`. */
  kind: z.enum(['pace_slow', 'pace_fast', 'pace_steady']),
  startedAtMs: z.number(),
  /** The margin over the plan in the last minutes, oldest first. */
  readings: z.array(marginReadingSchema).default([]),
});

const nearbyPlacesSchema = z.object({
  neighborhood: z.object({ id: z.string(), title: z.string() }).nullable(),
  landmarks: z.array(
    z.object({
      id: z.string(),
      title: z.string(),
      fact: z.string(),
      lat: z.number(),
      lon: z.number(),
    }),
  ),
  announcedIds: z.array(z.string()),
});

export const coachStateSchema = z.object({
  settings: coachSettingsSchema,
  seed: z.int().nonnegative(),
  raceName: z.string().nullable(),
  /** What earlier runs taught that bears on this one. */
  rememberedFacts: z.array(factSchema),
  /** What the runner has said in this run. */
  statedFacts: z.array(factSchema),

  isMuted: z.boolean(),
  hasReportedDistress: z.boolean(),
  micHeldUntilMs: z.number(),
  speakingUntilMs: z.number(),
  observedAtMs: z.number(),
  nextReadingAtMs: z.number().nullable().default(0),
  nextSelectionAtMs: z.number(),
  nextSelectionDistM: z.number().nullable(),

  lastLine: z.object({ kind: calloutKindSchema, text: z.string() }).nullable(),
  spokenAtMs: z.partialRecord(calloutKindSchema, z.number()),
  spokenCounts: z.partialRecord(calloutKindSchema, z.int()),
  /** For each kind, the course distance of the last item that was announced. */
  announcedDistM: z.partialRecord(calloutKindSchema, z.number()),
  /** How many lines of each phrase pool have been used. */
  phraseCounts: z.record(z.string(), z.int()),
  /** Ids of the lines that a run has at most once. */
  usedOnceIds: z.array(z.string()),
  notices: z.array(noticeSchema),

  paceTrend: paceTrendSchema.nullable(),
  isGoalOutOfReach: z.boolean(),
  /** Accept it with a `goalChange` event. */
  goalOffer: z.object({ goalTimeSec: z.int(), expiresAtMs: z.number() }).nullable(),
  reportedHeartRateBpm: z.number().nullable(),
  supporters: supportersSchema,
  nearby: nearbyPlacesSchema,
});

export type CoachSettings = z.infer<typeof coachSettingsSchema>;
export type CoachState = z.infer<typeof coachStateSchema>;
export type MarginReading = z.infer<typeof marginReadingSchema>;
export type NearbyPlaces = z.infer<typeof nearbyPlacesSchema>;
export type PaceTrend = z.infer<typeof paceTrendSchema>;
export type SupporterMessage = z.infer<typeof supporterMessageSchema>;
export type Supporters = z.infer<typeof supportersSchema>;
export type SupporterSpot = z.infer<typeof supporterSpotSchema>;

export function createCoachState(options: {
  settings: CoachSettings;
  seed: number;
  raceName: string | null;
  rememberedFacts: Fact[];
}): CoachState {
  return {
    ...options,
    statedFacts: [],
    isMuted: false,
    hasReportedDistress: false,
    micHeldUntilMs: 0,
    speakingUntilMs: 0,
    observedAtMs: 0,
    nextReadingAtMs: 0,
    nextSelectionAtMs: 0,
    nextSelectionDistM: null,
    lastLine: null,
    spokenAtMs: {},
    spokenCounts: {},
    announcedDistM: {},
    phraseCounts: {},
    usedOnceIds: [],
    notices: [],
    paceTrend: null,
    isGoalOutOfReach: false,
    goalOffer: null,
    reportedHeartRateBpm: null,
    supporters: {
      messages: [],
      pinnedMessages: [],
      handledMessageIds: [],
      reactions: [],
      spots: [],
      blockedSenderIds: [],
    },
    nearby: { neighborhood: null, landmarks: [], announcedIds: [] },
  };
}
