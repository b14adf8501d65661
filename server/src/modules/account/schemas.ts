import { z } from 'zod';
import { createTextSchema, dateTimeSchema, uuidSchema } from '../../http/fields.js';

const MAX_DISPLAY_NAME_LENGTH = 40;

export const displayNameSchema = createTextSchema(MAX_DISPLAY_NAME_LENGTH);

export const coachIdSchema = z
  .enum(['hype', 'strict', 'chill', 'roast', 'deadpan', 'analyst'])
  .meta({ id: 'CoachId' });

const settingsSchema = z.object({
  displayName: displayNameSchema,
  units: z.enum(['km', 'mi']).meta({ id: 'Units' }),
  coachId: coachIdSchema,
  calloutFrequency: z.enum(['low', 'normal', 'high']).meta({ id: 'CalloutFrequency' }),
  contributesCourseData: z.boolean(),
});

export const userSchema = settingsSchema
  .extend({ id: uuidSchema, email: z.string().nullable(), createdAt: dateTimeSchema })
  .meta({ id: 'User' });

export const accountUpdateSchema = settingsSchema.partial().meta({ id: 'AccountUpdate' });

export type User = z.infer<typeof userSchema>;
export type AccountUpdate = z.infer<typeof accountUpdateSchema>;
