import { defineRoute } from '../../http/route.js';
import { accountExportSchema, exportAccount } from './export.js';
import { accountUpdateSchema, userSchema } from './schemas.js';
import { deleteAccount, updateAccount } from './service.js';
import { getUser } from './users.js';

export const accountRoutes = [
  defineRoute({
    method: 'get',
    path: '/account',
    operationId: 'getAccount',
    summary: 'Read the profile and settings',
    access: 'user',
    response: userSchema,
    handler: ({ userId }, { db }) => getUser(db, userId),
  }),
  defineRoute({
    method: 'patch',
    path: '/account',
    operationId: 'updateAccount',
    summary: 'Change the given settings',
    access: 'user',
    body: accountUpdateSchema,
    response: userSchema,
    handler: ({ userId, body }, { db }) => updateAccount(db, userId, body),
  }),
  defineRoute({
    method: 'delete',
    path: '/account',
    operationId: 'deleteAccount',
    summary: 'Delete the account and all of its data',
    access: 'user',
    handler: ({ userId }, dependencies) => deleteAccount(dependencies, userId),
  }),
  defineRoute({
    method: 'get',
    path: '/account/export',
    operationId: 'exportAccount',
    summary: "Export the account's data; samples are read per run",
    access: 'user',
    rateLimit: { name: 'exports', maxCount: 10, windowSec: 3600 },
    response: accountExportSchema,
    handler: ({ userId, baseUrl }, dependencies) => exportAccount(dependencies, userId, baseUrl),
  }),
];
