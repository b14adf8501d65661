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
