import { parseArgs } from 'node:util';

import { z } from 'zod';

import { coachSettingsSchema } from '../../engine/coach/state';
import { SEC_PER_DAY } from '../../lib/units';

/** Refuses "1:30:pace", where minutes and seconds were meant. */
const QUESTION_PATTERN = /^\s*(\d+(?:\.\d+)?)\s*:(?!\d+:\D)(.*)$/s;
const GOAL_ERROR = `expected a positive number of seconds up to ${SEC_PER_DAY}, such as 12600`;

const questionSchema = z
  .string()
  .regex(QUESTION_PATTERN, 'expected SEC:TEXT, such as "600:how far to water"')
  .transform((value) => {
    const [, seconds = '', text = ''] = QUESTION_PATTERN.exec(value) ?? [];
    return { elapsedSec: Number(seconds), text };
  });

const optionsSchema = z.object({
  trace: z.string('expected the path of a CSV recording'),
  course: z.string().optional(),
  'goal-sec': z.coerce
    .number(GOAL_ERROR)
    .positive(GOAL_ERROR)
    .max(SEC_PER_DAY, GOAL_ERROR)
    .optional(),
  coach: coachSettingsSchema.shape.coachId.default('hype'),
  units: coachSettingsSchema.shape.units.default('km'),
  frequency: coachSettingsSchema.shape.calloutFrequency.default('normal'),
  question: z.array(questionSchema).default([]),
  json: z.boolean().default(false),
});

type ReplayOptions = z.infer<typeof optionsSchema>;

export function parseOptions(args: string[]): ReplayOptions {
  const { values } = parseArgs({
    args,
    options: {
      trace: { type: 'string' },
      course: { type: 'string' },
      'goal-sec': { type: 'string' },
      coach: { type: 'string' },
      units: { type: 'string' },
      frequency: { type: 'string' },
      question: { type: 'string', multiple: true },
      json: { type: 'boolean' },
    },
  });
  const { data, error } = optionsSchema.safeParse(values);
  if (data) return data;
  const issue = error.issues[0];
  const name = issue?.path[0] as keyof typeof values;
  throw new Error(`--${name} is ${JSON.stringify(values[name]) ?? 'missing'}; ${issue?.message}`);
}
