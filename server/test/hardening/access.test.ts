import { describe, expect, it } from 'vitest';
import { modules } from '../../src/modules/index.js';
import { createPopulatedUser, PRIVATE_TEXT } from '../support/populated-user.js';
import { startTestServer } from '../support/server.js';
import { readAllRows } from '../support/tables.js';
import { buildRequest, operations, sendRequest, type Operation } from './operations.js';

const server = await startTestServer();
const owner = await createPopulatedUser(server);

// Whoever holds a share code may follow the runner, so the requests carry a revoked one.
await owner.user.api
  .post('/shares/revoke')
  .send({ raceId: owner.raceId, code: owner.shareCode })
  .expect(200);
const [{ code: currentShareCode }] = (await owner.user.api.get('/shares')).body;
const privateValues = [PRIVATE_TEXT, owner.user.id, owner.user.email, currentShareCode];

const publicOperations = operations.filter(({ access }) => access === 'public');
const protectedOperations = operations.filter(({ access }) => access !== 'public');
const ownerOperations = operations.filter(({ access }) => access === 'owner');

async function readRows() {
  return new Set([...(await readAllRows(server.db)).values()].flat());
}

const ownerRows = [...(await readRows())];

function requestOwnerResource(operation: Operation, accessToken?: string) {
  return sendRequest(server.url, operation, buildRequest(operation, owner), accessToken);
}

function findPrivateValues(responseText: string) {
  return privateValues.filter((value) => responseText.includes(value));
}

describe('openapi.json', () => {
  it('lists every route that the server mounts', () => {
    const mountedIds = modules.flatMap(({ routes }) => routes.map((route) => route.operationId));
    expect(operations.map((operation) => operation.operationId).sort()).toEqual(mountedIds.sort());
  });

  it('declares only health, sign-in and the share page as public', () => {
    const paths = publicOperations.map(({ path }) => path);
    expect(paths.filter((path) => !path.startsWith('/auth/')).sort()).toEqual([
      '/health',
      '/live/{code}',
      '/ready',
    ]);
  });
});

describe('an anonymous caller', () => {
  it.each(protectedOperations)('gets 401 from $operationId', async (operation) => {
    expect((await requestOwnerResource(operation)).status).toBe(401);
  });

  it.each(publicOperations.filter(({ method }) => method === 'GET'))(
    'reads nothing private from $operationId',
    async (operation) => {
      expect(findPrivateValues((await requestOwnerResource(operation)).text)).toEqual([]);
    },
  );

  it.each(publicOperations.filter(({ method }) => method !== 'GET'))(
    "gets no access to a user's account from $operationId",
    async (operation) => {
      const user = await server.signUp();
      const response = await sendRequest(
        server.url,
        operation,
        buildRequest(operation, { ...owner, user }),
      );
      expect(response.text).not.toContain(user.id);
    },
  );
});

describe('another user', () => {
  it.each(protectedOperations)(
    "neither reads nor changes the owner's data with $operationId",
    async (operation) => {
      const { accessToken } = await server.signUp();
      const response = await requestOwnerResource(operation, accessToken);
      const rows = await readRows();

      // A request that fails validation would never reach the access check.
      expect(response.text).not.toContain('invalid_request');
      expect(findPrivateValues(response.text)).toEqual([]);
      expect(ownerRows.filter((row) => !rows.has(row))).toEqual([]);
    },
  );

  it.each(ownerOperations)('gets 404 from $operationId', async (operation) => {
    const { accessToken } = await server.signUp();
    expect((await requestOwnerResource(operation, accessToken)).status).toBe(404);
  });
});

describe('the owner', () => {
  it.each(ownerOperations)('gets past the access check of $operationId', async (operation) => {
    const target = await createPopulatedUser(server);
    const request = buildRequest(operation, target);
    const response = await sendRequest(server.url, operation, request, target.user.accessToken);
    expect(response.status, response.text).toBeOneOf([200, 204, 409]);
  });
});
