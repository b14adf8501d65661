import { z } from 'zod';
import {
  coursePointSchema,
  courseSchema,
  courseSourceSchema,
  hillSchema,
  poiSchema,
} from './schemas.js';

/** What a route file says about a course. This is the stored format of an imported route. */
export const routeSchema = z.object({
  formatVersion: z.literal(1),
  distanceM: z.number(),
  points: z.array(coursePointSchema.pick({ lat: true, lon: true, distM: true })).min(2),
  elevation: courseSchema.shape.elevation,
  hills: z.array(hillSchema.omit({ raceId: true })),
  pois: z.array(poiSchema.omit({ id: true, raceId: true })),
  origin: courseSourceSchema.omit({ layer: true }).optional(),
});

export type Route = z.infer<typeof routeSchema>;
export type RouteHill = Route['hills'][number];
export type RoutePoi = Route['pois'][number];
export type RoutePoint = Route['points'][number];
