import { z } from 'zod';
import { dateTimeSchema, uuidSchema } from '../../http/fields.js';

export const badgeCodeSchema = z
  .enum([
    'first_run',
    'first_race',
    'negative_split',
    'hardest_climb',
    'goal_met',
    'finished_10k',
    'finished_half',
    'finished_marathon',
    'even_pacing',
  ])
  .meta({ id: 'BadgeCode' });

export const badgeSchema = z
  .object({
    id: uuidSchema,
    userId: uuidSchema,
    code: badgeCodeSchema,
    earnedAt: dateTimeSchema,
    runId: uuidSchema,
  })
  .meta({ id: 'Badge' });

export type BadgeCode = z.infer<typeof badgeCodeSchema>;
export type Badge = z.infer<typeof badgeSchema>;
