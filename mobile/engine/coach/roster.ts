export const COACH_IDS = ['hype', 'strict', 'chill', 'roast', 'deadpan', 'analyst'] as const;
export type CoachId = (typeof COACH_IDS)[number];

/** Phones ship different voices, so a coach states a preference and the adapter resolves it. */
export interface Voice {
  voiceId: CoachId | 'neutral';
  /** BCP 47 tag; the fallback when no preferred voice is installed. */
  language: string;
  /** Case-insensitive substrings of an installed voice's identifier or name, best first. */
  preferredNames: readonly string[];
  /** 1 is the platform's normal rate. */
  rate: number;
  /** 1 is the platform's normal pitch. */
  pitch: number;
}

export interface Coach {
  id: CoachId;
  name: string;
  tone: 'hype' | 'strict' | 'chill' | 'roast';
  /** The tone as the picker shows it. */
  label: string;
  description: string;
  sampleLine: string;
  /** Spoken with the phone's own voice by the sound test in setup. */
  soundTestLine: string;
  voice: Voice;
}

/** Speaks safety lines for every coach, and every line after the runner reports distress. */
export const NEUTRAL_VOICE: Voice = {
  voiceId: 'neutral',
  language: 'en-US',
  preferredNames: ['Samantha', 'en-us-x-tpf'],
  rate: 0.95,
  pitch: 1,
};

export const COACHES: Record<CoachId, Coach> = {
  hype: {
    id: 'hype',
    name: 'Blaze',
    tone: 'hype',
    label: 'Hype',
    description: 'Loud belief in short bursts.',
    sampleLine: 'That hill is about to find out who you are!',
    soundTestLine: 'Blaze here! If you can hear me, we are already winning!',
    voice: {
      voiceId: 'hype',
      language: 'en-US',
      preferredNames: ['Evan', 'Aaron', 'Nathan', 'en-us-x-iol'],
      rate: 1.12,
      pitch: 1.12,
    },
  },
  strict: {
    id: 'strict',
    name: 'Sarge',
    tone: 'strict',
    label: 'Strict',
    description: 'Orders, the plan and rare praise.',
    sampleLine: 'Eight seconds fast. Not the plan.',
    soundTestLine: 'Sarge here. Radio check. If you hear this, you have no excuses.',
    voice: {
      voiceId: 'strict',
      language: 'en-US',
      preferredNames: ['Tom', 'Alex', 'Aaron', 'en-us-x-tpd'],
      rate: 1,
      pitch: 0.8,
    },
  },
  chill: {
    id: 'chill',
    name: 'Willow',
    tone: 'chill',
    label: 'Relaxed',
    description: 'Breath, form and scenery.',
    sampleLine: 'Shoulders down. Let it roll.',
    soundTestLine: "Hi, it's Willow. Set me just loud enough to feel like company.",
    voice: {
      voiceId: 'chill',
      language: 'en-US',
      preferredNames: ['Ava', 'Moira', 'Samantha', 'en-us-x-sfg'],
      rate: 0.94,
      pitch: 0.98,
    },
  },
  roast: {
    id: 'roast',
    name: 'Roxy',
    tone: 'roast',
    label: 'Roast',
    description: 'Fast, affectionate mockery.',
    sampleLine: 'A banana suit just passed you.',
    soundTestLine: "It's Roxy. You can hear me? Great. That was your first mistake.",
    voice: {
      voiceId: 'roast',
      language: 'en-US',
      preferredNames: ['Zoe', 'Nicky', 'Karen', 'en-us-x-iog'],
      rate: 1.14,
      pitch: 1.1,
    },
  },
  deadpan: {
    id: 'deadpan',
    name: 'Alistair',
    tone: 'roast',
    label: 'Dry roast',
    description: 'Dry understatement.',
    sampleLine: 'You paid for this. Do try to enjoy it.',
    soundTestLine: 'Alistair speaking. The equipment works. We shall have to go through with it.',
    voice: {
      voiceId: 'deadpan',
      language: 'en-GB',
      preferredNames: ['Arthur', 'Daniel', 'Oliver', 'en-gb-x-rjs', 'en-gb-x-gbd'],
      rate: 0.97,
      pitch: 0.88,
    },
  },
  analyst: {
    id: 'analyst',
    name: 'Tempo',
    tone: 'strict',
    label: 'Numbers',
    description: 'Splits, margins and no filler.',
    sampleLine: 'Twelve seconds in hand. Hold this effort.',
    soundTestLine: 'Tempo here. Audio check: one, two, three. Three out of three.',
    voice: {
      voiceId: 'analyst',
      language: 'en-US',
      preferredNames: ['Allison', 'Tessa', 'Samantha', 'en-us-x-tpc'],
      rate: 1.06,
      pitch: 0.95,
    },
  },
};
