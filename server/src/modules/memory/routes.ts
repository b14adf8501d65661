import { defineRoute } from '../../http/route.js';
import {
  factListSchema,
  factParamsSchema,
  memoryResetQuerySchema,
  memoryUpdateSchema,
} from './schemas.js';
import { deleteFact, listFacts, mergeFacts, resetMemory } from './service.js';

const MAX_MEMORY_BODY_BYTES = 128 * 1024;

export const memoryRoutes = [
  defineRoute({
    method: 'get',
    path: '/memory',
    operationId: 'getMemory',
    summary: 'List what the coach remembers, newest first',
    access: 'user',
    response: factListSchema,
    handler: ({ userId }, { db }) => listFacts(db, userId),
  }),
  defineRoute({
    method: 'put',
    path: '/memory',
    operationId: 'saveMemory',
    summary: 'Merge facts by key and keep the newest 50',
    access: 'user',
    maxBodyBytes: MAX_MEMORY_BODY_BYTES,
    body: memoryUpdateSchema,
    response: factListSchema,
    handler: ({ userId, body }, { db }) => mergeFacts(db, userId, body.facts),
  }),
  defineRoute({
    method: 'delete',
    path: '/memory',
    operationId: 'resetMemory',
    summary: 'Delete every fact',
    access: 'user',
    query: memoryResetQuerySchema,
    handler: ({ userId, query }, dependencies) => resetMemory(dependencies, userId, query.resetAt),
  }),
  defineRoute({
    method: 'delete',
    path: '/memory/:key',
    operationId: 'deleteMemoryFact',
    summary: 'Delete one fact',
    access: 'user',
    params: factParamsSchema,
    handler: ({ userId, params }, { db }) => deleteFact(db, userId, params.key),
  }),
];
