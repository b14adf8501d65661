import { z } from 'zod';
import { errorBodySchema } from '../../../http/errors.js';
import { createTextSchema, raceIdSchema, uuidSchema } from '../../../http/fields.js';
import { distanceSchema } from '../../runs/schemas.js';
import {
  emojiSchema,
  livePositionSchema,
  liveSampleSchema,
  liveSnapshotSchema,
  messageReceiptSchema,
  sentMessageSchema,
  shareRaceIdSchema,
  spectatorMessageSchema,
  supporterSpotSchema,
  typedCodeSchema,
} from '../schemas.js';

const MAX_GRAPHEME_COUNT = 140;
// The longest emoji sequences take 15 UTF-16 code units.
const MAX_TEXT_LENGTH = MAX_GRAPHEME_COUNT * 16;
const MAX_CURSOR = 2 ** 31 - 1;
const VISIBLE_CHARACTER = /[^\s\p{C}\p{Default_Ignorable_Code_Point}]/u;

const segmenter = new Intl.Segmenter('en', { granularity: 'grapheme' });

function isWithinGraphemeLimit(text: string): boolean {
  return (
    text.length <= MAX_TEXT_LENGTH && [...segmenter.segment(text)].length <= MAX_GRAPHEME_COUNT
  );
}

const messageTextSchema = createTextSchema(MAX_TEXT_LENGTH)
  .refine(isWithinGraphemeLimit, `must have at most ${MAX_GRAPHEME_COUNT} graphemes`)
  .refine((text) => VISIBLE_CHARACTER.test(text), 'must have a visible character');

const codeRequestSchema = z.object({ code: typedCodeSchema }).meta({ id: 'WatchRequest' });
const squadRequestSchema = z.object({ raceId: raceIdSchema }).meta({ id: 'SquadRequest' });

/** The payload of each event that a client emits. */
export const clientEventSchemas = {
  'run:join': z
    .object({
      runId: uuidSchema,
      raceId: shareRaceIdSchema,
      cursor: z.int().min(0).max(MAX_CURSOR),
    })
    .meta({ id: 'RunJoinRequest' }),
  'run:leave': z.object({ runId: uuidSchema }).meta({ id: 'RunLeaveRequest' }),
  sample: liveSampleSchema,
  receipt: messageReceiptSchema,
  watch: codeRequestSchema,
  unwatch: codeRequestSchema,
  message: z
    .object({
      id: uuidSchema,
      code: typedCodeSchema,
      text: messageTextSchema,
      pinnedDistM: distanceSchema.optional(),
    })
    .meta({ id: 'MessageRequest' }),
  reaction: z
    .object({ id: uuidSchema, code: typedCodeSchema, emoji: emojiSchema })
    .meta({ id: 'ReactionRequest' }),
  'squad:watch': squadRequestSchema,
  'squad:unwatch': squadRequestSchema,
  'squad:pin': z
    .object({ raceId: raceIdSchema, memberId: uuidSchema, isPinned: z.boolean() })
    .meta({ id: 'SquadPinRequest' }),
  'squad:cheer': z
    .object({ id: uuidSchema, raceId: raceIdSchema, memberId: uuidSchema, emoji: emojiSchema })
    .meta({ id: 'SquadCheerRequest' }),
};

const runnerStatusSchema = z
  .object({ code: z.string(), isSharing: z.boolean(), spots: z.array(supporterSpotSchema) })
  .meta({ id: 'RunnerStatus' });

const squadMemberSchema = z
  .object({
    id: uuidSchema.meta({ description: 'Valid for this race only; not a user id' }),
    displayName: z.string(),
    distanceM: z.number(),
    gapM: z.number().meta({ description: 'Positive when the member is ahead' }),
    receivedAtMs: z.number().nullable().meta({ description: 'Null before the first sample' }),
    isPinned: z.boolean(),
  })
  .meta({ id: 'SquadMember' });

const squadSchema = z
  .object({
    raceId: raceIdSchema,
    isMember: z.boolean(),
    memberCount: z.int().meta({ description: 'All other members, listed or not' }),
    members: z.array(squadMemberSchema),
    serverTimeMs: z.number(),
  })
  .meta({ id: 'Squad' });

/** The payload of each event that the server emits. */
const serverEventSchemas = {
  'run:status': runnerStatusSchema,
  'run:watchers': z.object({ watcherCount: z.int() }).meta({ id: 'WatcherCount' }),
  message: spectatorMessageSchema,
  position: livePositionSchema.extend({ code: z.string() }).meta({ id: 'PositionEvent' }),
  snapshot: liveSnapshotSchema,
  'message:status': sentMessageSchema,
  squad: squadSchema,
  notification: z
    .object({
      kind: z.enum(['started', 'finished']),
      code: z.string(),
      title: z.string(),
      body: z.string(),
    })
    .meta({ id: 'LiveNotification' }),
};

function createAckSchema(id: string, data: z.ZodType): z.ZodType {
  return z.union([errorBodySchema, z.object({ data })]).meta({ id });
}

const watchResultSchema = z
  .object({ snapshot: liveSnapshotSchema, messages: z.array(sentMessageSchema) })
  .meta({ id: 'WatchResult' });

export const socketSchemas: z.ZodType[] = [
  ...Object.values(clientEventSchemas),
  ...Object.values(serverEventSchemas),
  createAckSchema('EmptyAck', z.null()),
  createAckSchema('RunJoinAck', runnerStatusSchema),
  createAckSchema('WatchAck', watchResultSchema),
  createAckSchema('MessageAck', sentMessageSchema),
  createAckSchema('SquadAck', squadSchema),
];

export type ClientEventName = keyof typeof clientEventSchemas;
export type ServerEventName = keyof typeof serverEventSchemas;
export type ClientPayload<Name extends ClientEventName> = z.infer<
  (typeof clientEventSchemas)[Name]
>;
export type ServerPayload<Name extends ServerEventName> = z.infer<
  (typeof serverEventSchemas)[Name]
>;
export type RunnerStatus = z.infer<typeof runnerStatusSchema>;
export type WatchResult = z.infer<typeof watchResultSchema>;
export type Squad = z.infer<typeof squadSchema>;
export type SquadMember = z.infer<typeof squadMemberSchema>;
