import { z } from 'zod';
import { courseSchema } from '../courses/schemas.js';
import { aidStationSchema } from './schemas.js';

// A private race and confirmed stations cannot be rebuilt from any source. A release that changes
// one of these shapes must add a formatVersion and convert the earlier ones here.

export const storedCourseSchema = z.object({
  formatVersion: z.literal(1),
  course: courseSchema.omit({ version: true }),
});

export const storedStationsSchema = z.object({
  formatVersion: z.literal(1),
  stations: z.array(aidStationSchema),
});

export type StoredCourse = z.infer<typeof storedCourseSchema>;
export type StoredStations = z.infer<typeof storedStationsSchema>;
