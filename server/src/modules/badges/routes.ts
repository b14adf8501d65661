import { z } from 'zod';
import { defineRoute } from '../../http/route.js';
import { badgeSchema } from './schemas.js';
import { listBadges } from './service.js';

export const badgeRoutes = [
  defineRoute({
    method: 'get',
    path: '/badges',
    operationId: 'listBadges',
    summary: 'List earned badges, oldest first',
    access: 'user',
    response: z.array(badgeSchema),
    handler: ({ userId }, { db }) => listBadges(db, userId),
  }),
];
