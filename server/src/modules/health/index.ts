import { sql } from 'drizzle-orm';
import { z } from 'zod';
import { defineRoute } from '../../http/route.js';
import type { ServerModule } from '../module.js';

const healthSchema = z.object({ status: z.literal('ok') }).meta({ id: 'Health' });
const HEALTHY = { status: 'ok' } as const;

export const healthModule: ServerModule = {
  name: 'health',
  routes: [
    defineRoute({
      method: 'get',
      path: '/health',
      operationId: 'getHealth',
      summary: 'Check that the process is running',
      access: 'public',
      response: healthSchema,
      handler: () => HEALTHY,
    }),
    defineRoute({
      method: 'get',
      path: '/ready',
      operationId: 'getReadiness',
      summary: 'Check that the database answers',
      access: 'public',
      response: healthSchema,
      async handler(_request, { db }) {
        await db.execute(sql`select 1`);
        return HEALTHY;
      },
    }),
  ],
};
