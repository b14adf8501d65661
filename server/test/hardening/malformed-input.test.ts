import { milliseconds } from 'date-fns/milliseconds';
import fc from 'fast-check';
import { describe, expect, it, vi } from 'vitest';
import { modules } from '../../src/modules/index.js';
import { createPopulatedUser } from '../support/populated-user.js';
import { startTestServer } from '../support/server.js';
import {
  buildRequest,
  operations,
  sendRequest,
  type ApiRequest,
  type Operation,
} from './operations.js';

const SEED = 42_195;
const RUN_COUNT_PER_FIELD = 6;

const server = await startTestServer();
const target = await createPopulatedUser(server);

// A 429 would keep the input from reaching the handler.
vi.spyOn(server.dependencies.rateLimiter, 'consume').mockResolvedValue();

const malformedText = fc.oneof(
  fc.constantFrom('a\0b', '\ud83d', '', ' ', '%', '__proto__', "'; --", 'x'.repeat(10_000)),
  fc.constantFrom(
    '0000-01-01T00:00:00Z',
    '2026-02-30T00:00:00Z',
    '2030-01-01T00:00:00+23:59',
    '0000-01-01',
  ),
  fc.string({ unit: 'binary' }),
);

const malformedNumber = fc.oneof(
  fc.constantFrom(-1, 0, 0.5, 90, -180, 2 ** 15, 2 ** 31, 2 ** 53, 1e308, Number.MIN_VALUE),
  fc.double(),
);

/** Mostly values of the field's own type, which get past the first check. */
function createMalformedValue(validValue: unknown) {
  const sameType = typeof validValue === 'number' ? malformedNumber : malformedText;
  return fc.oneof(
    { arbitrary: sameType, weight: 4 },
    fc.constantFrom(null, undefined, [], {}),
    fc.jsonValue({ maxDepth: 2 }),
  );
}

/** One arbitrary for each field at any depth; it gives `parent` with that field malformed. */
function listMutations(parent: unknown): fc.Arbitrary<unknown>[] {
  if (typeof parent !== 'object' || parent === null) return [];
  return Object.entries(parent).flatMap(([key, child]) =>
    [createMalformedValue(child), ...listMutations(child)].map((mutation) =>
      mutation.map((value) => Object.assign(structuredClone(parent), { [key]: value })),
    ),
  );
}

function listRequestMutations(request: ApiRequest): fc.Arbitrary<ApiRequest>[] {
  return (['path', 'query', 'body'] as const).flatMap((part) => {
    const mutations = listMutations(request[part]);
    if (part === 'body' && request.body) mutations.push(createMalformedValue(request.body));
    return mutations.map((mutation) => mutation.map((value) => ({ ...request, [part]: value })));
  });
}

function sendAsOwner(operation: Operation, request = buildRequest(operation, target)) {
  return sendRequest(server.url, operation, request, target.user.accessToken);
}

async function expectNoServerError(operation: Operation, request?: ApiRequest) {
  const response = await sendAsOwner(operation, request);
  expect(response.status, response.text).toBeLessThan(500);
}

async function fuzzOperation(operation: Operation) {
  const mutations = listRequestMutations(buildRequest(operation, target));
  await fc.assert(
    fc.asyncProperty(fc.oneof(...mutations), (request) => expectNoServerError(operation, request)),
    { seed: SEED, numRuns: RUN_COUNT_PER_FIELD * mutations.length },
  );
}

const inputOperations = operations.filter(
  ({ parameters, bodySchema }) => parameters.length > 0 || bodySchema,
);

// In this order: reads and jobs meet whatever the writes stored, before the deletes remove it.
describe('malformed input', () => {
  it.each(inputOperations.filter(({ method }) => method !== 'DELETE'))(
    'causes no server error in $operationId',
    fuzzOperation,
  );

  it.each(modules.flatMap((module) => module.jobs ?? []))(
    'stores nothing that breaks the job $name',
    async (job) => {
      server.clock.advance(milliseconds({ hours: 7 }));
      await expect(job.run(server.dependencies)).resolves.not.toThrow();
    },
  );

  it.each(operations.filter(({ method }) => method === 'GET'))(
    'stores nothing that breaks $operationId',
    (operation) => expectNoServerError(operation),
  );

  it.each(inputOperations.filter(({ method }) => method === 'DELETE'))(
    'causes no server error in $operationId',
    fuzzOperation,
  );
});

describe('a body over the stated limit', () => {
  it.each(operations.filter(({ maxBodyBytes }) => maxBodyBytes))(
    'gets 413 from $operationId',
    async (operation) => {
      const body = { padding: 'x'.repeat(Number(operation.maxBodyBytes)) };
      const response = await sendAsOwner(operation, { ...buildRequest(operation, target), body });
      expect(response.status).toBe(413);
    },
  );
});
