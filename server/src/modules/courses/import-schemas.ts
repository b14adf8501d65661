import { z } from 'zod';
import { MAX_RACE_DISTANCE_M, MIN_RACE_DISTANCE_M } from './distances.js';

const elevationUnitSchema = z.enum(['m', 'ft']).meta({ id: 'ElevationUnit' });

export const importOptionsSchema = z.object({
  distanceM: z.coerce.number().min(MIN_RACE_DISTANCE_M).max(MAX_RACE_DISTANCE_M).optional(),
  lineId: z.string().max(10).optional(),
  elevationUnit: elevationUnitSchema.optional(),
});

const lineQuestionSchema = z.object({
  kind: z.literal('line'),
  lines: z.array(z.object({ id: z.string(), name: z.string(), lengthM: z.number() })),
});

const elevationUnitQuestionSchema = z.object({
  kind: z.literal('elevationUnit'),
  minElevation: z.number(),
  maxElevation: z.number(),
});

export const importQuestionSchema = z
  .union([lineQuestionSchema, elevationUnitQuestionSchema])
  .meta({ id: 'ImportQuestion' });

export type ImportOptions = z.infer<typeof importOptionsSchema>;
export type ImportQuestion = z.infer<typeof importQuestionSchema>;
