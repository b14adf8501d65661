import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { clientEventSchemas, type ClientEventName } from '../../src/modules/live/socket/schemas.js';
import { startTestServer } from '../support/server.js';
import {
  STATS,
  buildSample,
  createRace,
  createViewer,
  poll,
  startRunner,
  startWatchedRun,
  type WatchedRun,
} from './support.js';

const server = await startTestServer();
const raceId = await createRace(server);

function buildValidPayloads({
  runId,
  code,
}: WatchedRun['runner']): Record<ClientEventName, object> {
  const [id, memberId] = [randomUUID(), randomUUID()];
  return {
    'run:join': { runId, raceId, cursor: 0 },
    'run:leave': { runId },
    sample: buildSample({ isStopped: false, stats: STATS }),
    receipt: { messageIds: [id], spokenAt: new Date().toISOString() },
    watch: { code },
    unwatch: { code },
    message: { id, code, text: 'Go!', pinnedDistM: 1000 },
    reaction: { id, code, emoji: '👏' },
    'squad:watch': { raceId },
    'squad:unwatch': { raceId },
    'squad:pin': { raceId, memberId, isPinned: true },
    'squad:cheer': { id, raceId, memberId, emoji: '👏' },
  };
}

const anyValue = fc.oneof(
  fc.jsonValue({ maxDepth: 2 }),
  fc.string({ unit: 'binary' }),
  fc.uint8Array(),
  fc.constantFrom(
    undefined,
    '\0',
    '\ud800',
    -1,
    0.5,
    2 ** 31,
    1e308,
    5e-324,
    'x'.repeat(3000),
    '0000-01-01T00:00:00Z',
    { toString: 1 },
  ),
);

describe('a malformed payload', () => {
  it.each(Object.keys(clientEventSchemas) as ClientEventName[])(
    'of %s causes no server error',
    async (eventName) => {
      const runner = await startRunner(server, { raceId, isInSquad: true });
      const fieldNames = Object.keys(buildValidPayloads(runner)[eventName]);
      await fc.assert(
        fc.asyncProperty(
          fc.option(fc.constantFrom(...fieldNames)),
          anyValue,
          async (fieldName, value) => {
            const payload = fieldName
              ? { ...buildValidPayloads(runner)[eventName], [fieldName]: value }
              : value;
            const error = await runner.requestError(eventName, payload);
            const expectedCodes = fieldName
              ? [undefined, 'invalid_request', 'not_found', 'rate_limited']
              : ['invalid_request'];
            expect(expectedCodes).toContain(error?.code);
          },
        ),
        { seed: 7, numRuns: 100 },
      );
    },
  );

  it('names the invalid field', async () => {
    const runner = await startRunner(server);
    const error = await runner.requestError('sample', buildSample({ lat: 91 }));
    expect(error).toMatchObject({ code: 'invalid_request', details: [{ path: 'lat' }] });
  });

  it('does not pass an undeclared field on to spectators', async () => {
    const { runner, spectator } = await startWatchedRun(server);
    await runner.request('sample', { ...buildSample(), hr: 158, code: 'OTHER' });
    const [position] = await spectator.readEvents('position');
    expect(position).not.toHaveProperty('hr');
    expect(position.code).toBe(runner.code);
  });

  it("with extreme numbers does not keep another runner's position from being saved", async () => {
    const { runner, spectator } = await startWatchedRun(server);
    const other = await startRunner(server);
    await other.sendSample({ t: 1e308, lat: 5e-324, stats: { ...STATS, secondsAhead: -1e308 } });
    await runner.sendSample();
    await poll(async () => (await spectator.api.get('/follows')).body).toMatchObject([
      { position: { distanceM: 1200 } },
    ]);
  });
});

describe('a socket', () => {
  it.each(['position', 'constructor', 'error'])(
    'gets an error for the event name %j',
    async (eventName) => {
      const viewer = await createViewer(server);
      expect(await viewer.requestError(eventName, {})).toMatchObject({ code: 'unknown_event' });
    },
  );

  it('keeps relaying after events without a payload or an acknowledgement', async () => {
    const { runner, spectator } = await startWatchedRun(server);
    for (const eventName of Object.keys(clientEventSchemas))
      runner.socket.emit(eventName).emit(eventName, {}, 'extra');
    await runner.sendSample();
    expect(await spectator.readEvents('position')).toHaveLength(1);
  });

  it('is rate limited after 300 events', async () => {
    const viewer = await createViewer(server);
    for (let index = 0; index < 300; index++) viewer.socket.emit('unwatch', { code: '' });
    expect(await viewer.requestError('unwatch', { code: '' })).toMatchObject({
      code: 'rate_limited',
    });
  });

  it('is closed after an event above 32 KiB', async () => {
    const { socket } = await createViewer(server);
    socket.io.reconnection(false);
    socket.emit('message', { text: 'x'.repeat(40_000) });
    await poll(() => socket.connected).toBe(false);
  });
});
