export const INTENTS = [
  'distress',
  'next_aid',
  'next_toilet',
  'next_hill',
  'pace',
  'distance_left',
  'projected_finish',
  'elapsed_time',
  'heart_rate',
  'location',
  'repeat',
  'mute',
  'other',
] as const;
export type Intent = (typeof INTENTS)[number];

/** Phrases that the recognizer should prefer when a word is unclear. */
export const RECOGNITION_HINTS = [
  'aid station',
  'water',
  'porta potty',
  'next hill',
  'pace',
  'splits',
  'miles left',
  'finish time',
  'elapsed time',
  'heart rate',
  'mute',
  'unmute',
  'dizzy',
  'chest pain',
  'medic',
];
