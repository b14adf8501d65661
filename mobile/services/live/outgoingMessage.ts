import { z } from 'zod';

import type { SentMessage } from '../../api/types.gen';
import {
  zMessageRequest,
  zReactionRequest,
  zSentMessage,
  zSquadCheerRequest,
} from '../../api/zod.gen';

/** A status never moves backward, although an acknowledgement can follow a newer status event. */
const STATUS_ORDER = ['queued', 'rejected', 'delivered', 'spoken'];

const messageRequestSchema = z.discriminatedUnion('eventName', [
  z.object({
    eventName: z.literal('message'),
    // The server judges the text. A limit here would make the whole stored outbox invalid.
    payload: zMessageRequest.extend({ text: z.string() }),
  }),
  z.object({ eventName: z.literal('reaction'), payload: zReactionRequest }),
  z.object({ eventName: z.literal('squad:cheer'), payload: zSquadCheerRequest }),
]);

export const outgoingMessageSchema = zSentMessage.extend({
  /** A share code, or the id of a squad member. */
  recipientId: z.string(),
  /** Null once the server has answered. */
  pendingRequest: messageRequestSchema.nullable(),
});

export type PendingRequest = z.infer<typeof messageRequestSchema>;
export type OutgoingMessage = z.infer<typeof outgoingMessageSchema>;

export function createOutgoingMessage(request: PendingRequest, createdAt: string): OutgoingMessage {
  const { eventName, payload } = request;
  return {
    id: payload.id,
    recipientId: eventName === 'squad:cheer' ? payload.memberId : payload.code,
    text: eventName === 'message' ? payload.text : null,
    emoji: eventName === 'message' ? null : payload.emoji,
    pinnedDistM: eventName === 'message' ? (payload.pinnedDistM ?? null) : null,
    createdAt,
    spokenAt: null,
    status: 'queued',
    rejectionReason: null,
    pendingRequest: request,
  };
}

export function applyServerStatus(message: OutgoingMessage, update: SentMessage): OutgoingMessage {
  const isOutdated = STATUS_ORDER.indexOf(update.status) < STATUS_ORDER.indexOf(message.status);
  return isOutdated ? message : { ...message, ...update, pendingRequest: null };
}

/** Whether the phone holds the only copy. */
export function isLocalOnly({ pendingRequest, status }: OutgoingMessage): boolean {
  return pendingRequest !== null || status === 'rejected';
}
