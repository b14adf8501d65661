import { z } from 'zod';
import { createTextSchema, dateTimeSchema } from '../../http/fields.js';

export const MAX_FACT_COUNT = 50;
const MAX_KEY_LENGTH = 160;
const MAX_VALUE_LENGTH = 500;

const coachMemorySchema = z
  .object({
    key: createTextSchema(MAX_KEY_LENGTH),
    value: createTextSchema(MAX_VALUE_LENGTH),
    updatedAt: dateTimeSchema,
  })
  .meta({ id: 'CoachMemory' });

export const factListSchema = z.array(coachMemorySchema).max(MAX_FACT_COUNT);
export const memoryUpdateSchema = z.object({ facts: factListSchema });
export const factParamsSchema = z.object({ key: coachMemorySchema.shape.key });

export const memoryResetQuerySchema = z.object({
  resetAt: dateTimeSchema.optional().meta({
    description: 'When the runner asked for the reset; older facts are refused from then on',
  }),
});

export type CoachMemory = z.infer<typeof coachMemorySchema>;
