import { z } from 'zod';
import {
  coursePointSchema,
  courseSchema,
  courseSourceSchema,
  hillSchema,
  poiSchema,
} from './schemas.js';

const routePoisSchema = z.array(poiSchema.omit({ id: true, raceId: true }));

/** What a route file says about a course. This is the stored format of an imported route. */
export const routeSchema = z.object({
  formatVersion: z.literal(1),
  distanceM: z.number(),
  points: z.array(coursePointSchema.pick({ lat: true, lon: true, distM: true })).min(2),
  elevation: courseSchema.shape.elevation,
  hills: z.array(hillSchema.omit({ raceId: true })),
  pois: routePoisSchema,
  /** Stations found in runners' data. They add to the known ones and never replace them. */
  observedStations: routePoisSchema.optional(),
  origin: courseSourceSchema.omit({ layer: true }).optional(),
});

export type Route = z.infer<typeof routeSchema>;
export type RouteHill = Route['hills'][number];
export type RoutePoi = Route['pois'][number];
export type RoutePoint = Route['points'][number];
