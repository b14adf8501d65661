import type { Intent } from '../talk-back/intents';
import type { Voice } from './roster';

export const CALLOUT_KINDS = [
  'safety',
  'answer',
  'start',
  'finish',
  'briefing',
  'headphones',
  'pause',
  'pause_reminder',
  'resume',
  'signal',
  'correction',
  'turn',
  'aid',
  'hill',
  'hill_climb',
  'hill_crest',
  'supporter',
  'message',
  'reaction',
  'goal_offer',
  'goal',
  'pace_slow',
  'pace_fast',
  'pace_steady',
  'split',
  'milestone',
  'walk',
  'fuel',
  'memory',
  'history',
  'neighborhood',
  'landmark',
  'crowd',
  'surface',
  'shade',
  'wind',
  'heart_rate',
  'banter',
] as const;
export type CalloutKind = (typeof CALLOUT_KINDS)[number];

/** One line to speak. */
export interface Callout {
  kind: CalloutKind;
  text: string;
  timestampMs: number;
  triggerDistM: number;
  voice: Voice;
  /** True if the line cuts off the one being spoken. */
  interrupts: boolean;
  estimatedDurationMs: number;
  /** Set on every reply to a question. */
  intent?: Intent;
  /** The supporter's message that this line reads out. */
  messageId?: string;
}
