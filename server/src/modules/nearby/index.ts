import { z } from 'zod';
import { defineRoute } from '../../http/route.js';
import type { ServerModule } from '../module.js';
import { latTextSchema, lonTextSchema, nearbySchema } from './schemas.js';
import { findNearbyPlaces } from './service.js';
import { loadTownIndex } from './towns.js';

export const nearbyModule: ServerModule = {
  name: 'nearby',
  routes: [
    defineRoute({
      method: 'get',
      path: '/nearby',
      operationId: 'getNearby',
      summary: 'List the landmarks and neighborhoods around a position',
      access: 'user',
      query: z.object({ lat: latTextSchema.nonoptional(), lon: lonTextSchema.nonoptional() }),
      response: nearbySchema,
      handler: ({ query }, { db }) => findNearbyPlaces(db, query),
    }),
  ],
  // Parsing the town list blocks the event loop, so it happens before the first request.
  prepare: loadTownIndex,
};
