import type { Nearby } from '../../api/types.gen';
import type { Intent } from '../talk-back/intents';
import type { CoachSettings, SupporterMessage, SupporterSpot } from './state';

/** A transcript from the microphone, or the intent of a question button. */
export type Question = { text: string } | { intent: Intent };

export type SupporterEvent =
  | { type: 'message'; message: SupporterMessage }
  | { type: 'reaction'; senderId: string; senderName: string }
  /** Replaces the known spots. */
  | { type: 'supporterSpots'; spots: SupporterSpot[] }
  | { type: 'skipBacklog' }
  | { type: 'blockSender'; senderId: string };

export type CoachEvent = { timestampMs: number } & (
  | SupporterEvent
  | ({ type: 'question' } & Question)
  | { type: 'micHold'; isHeld: boolean }
  | { type: 'mute'; isMuted: boolean }
  /** A line is still waiting for the audio session, as during a phone call. */
  | { type: 'speechDelayed' }
  | { type: 'speechEnded' }
  | { type: 'settingsChange'; settings: CoachSettings }
  | { type: 'nearby'; nearby: Nearby }
  | { type: 'headphonesMissing' }
  | { type: 'goalOfferDismissed' }
);
