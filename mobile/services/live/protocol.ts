import type { z } from 'zod';

import type * as Api from '../../api/types.gen';
import * as schemas from '../../api/zod.gen';

const TRANSIENT_ERROR_CODES = ['unavailable', 'internal_error', 'rate_limited'];

/** The payload and the acknowledged data of each event that the app emits. */
interface Requests {
  'run:join': [Api.RunJoinRequest, Api.RunnerStatus];
  'run:leave': [Api.RunLeaveRequest, null];
  sample: [Api.LiveSample, null];
  receipt: [Api.MessageReceipt, null];
  watch: [Api.WatchRequest, Api.WatchResult];
  unwatch: [Api.WatchRequest, null];
  message: [Api.MessageRequest, Api.SentMessage];
  reaction: [Api.ReactionRequest, Api.SentMessage];
  'squad:watch': [Api.SquadRequest, Api.Squad];
  'squad:unwatch': [Api.SquadRequest, null];
  'squad:pin': [Api.SquadPinRequest, Api.Squad];
  'squad:cheer': [Api.SquadCheerRequest, Api.SentMessage];
}

export type RequestName = keyof Requests;
export type RequestPayload<Name extends RequestName> = Requests[Name][0];
export type RequestResult<Name extends RequestName> = Requests[Name][1];
export type Acknowledgement<Name extends RequestName> =
  Api.ErrorBody | { data: RequestResult<Name> };

export const ACKNOWLEDGEMENT_SCHEMAS: { [Name in RequestName]: z.ZodType<Acknowledgement<Name>> } =
  {
    'run:join': schemas.zRunJoinAck,
    'run:leave': schemas.zEmptyAck,
    sample: schemas.zEmptyAck,
    receipt: schemas.zEmptyAck,
    watch: schemas.zWatchAck,
    unwatch: schemas.zEmptyAck,
    message: schemas.zMessageAck,
    reaction: schemas.zMessageAck,
    'squad:watch': schemas.zSquadAck,
    'squad:unwatch': schemas.zEmptyAck,
    'squad:pin': schemas.zSquadAck,
    'squad:cheer': schemas.zMessageAck,
  };

/** The payload of each event that the server emits. */
export interface ServerEvents {
  'run:status': Api.RunnerStatus;
  'run:watchers': Api.WatcherCount;
  message: Api.SpectatorMessage;
  position: Api.PositionEvent;
  snapshot: Api.LiveSnapshot;
  'message:status': Api.SentMessage;
  squad: Api.Squad;
  notification: Api.LiveNotification;
}

export type EventName = keyof ServerEvents;

export const EVENT_SCHEMAS: { [Name in EventName]: z.ZodType<ServerEvents[Name]> } = {
  'run:status': schemas.zRunnerStatus,
  'run:watchers': schemas.zWatcherCount,
  message: schemas.zSpectatorMessage,
  position: schemas.zPositionEvent,
  snapshot: schemas.zLiveSnapshot,
  'message:status': schemas.zSentMessage,
  squad: schemas.zSquad,
  notification: schemas.zLiveNotification,
};

/** An error acknowledgement from the server. */
export class SocketError extends Error {
  readonly code: string;

  constructor({ error }: Api.ErrorBody) {
    super(error.message);
    this.code = error.code;
  }
}

/** Whether the server would give the same refusal if the event were repeated. */
export function isPermanentError(error: unknown): boolean {
  return error instanceof SocketError && !TRANSIENT_ERROR_CODES.includes(error.code);
}
