import { randomUUID } from 'node:crypto';
import { io } from 'socket.io-client';
import { expect, onTestFinished } from 'vitest';
import { races } from '../../src/db/schema/races.js';
import type { LiveSample, LiveStats } from '../../src/modules/live/schemas.js';
import type { ServerEventName, ServerPayload } from '../../src/modules/live/socket/schemas.js';
import { buildRaceRow } from '../../src/modules/races/rows.js';
import type { RunUpload } from '../../src/modules/runs/schemas.js';
import { defineSampleRace } from '../support/races.js';
import { uploadRun } from '../support/runs.js';
import type { TestServer } from '../support/server.js';

export const HOUR_MS = 3_600_000;

export const STATS: LiveStats = {
  goalTimeSec: 13_500,
  secondsAhead: 12,
  projection: { likelySec: 13_740, lowSec: 13_380, highSec: 14_460 },
  splitsSec: { km: [321], mi: [] },
};

export function buildSample(fields: Partial<LiveSample> = {}): LiveSample {
  return {
    t: Date.now(),
    lat: 42.35012,
    lon: -71.08034,
    distanceM: 1200,
    paceSecPerKm: 318,
    elapsedSec: 384,
    ...fields,
  };
}

export function poll<Value>(getValue: () => Value) {
  return expect.poll(getValue, { timeout: 30_000, interval: 10 });
}

export async function createRace(server: TestServer, ownerId?: string) {
  const id = randomUUID();
  const { facts, course } = defineSampleRace({ raceId: id, distanceM: 42_195 });
  const row = buildRaceRow(ownerId ? 'private' : 'demo', {
    facts: { ...facts, name: 'Test Marathon' },
    course,
  });
  await server.db.insert(races).values({ ...row, ownerId });
  return id;
}

/** A socket that records every event that it receives. It is closed when the test ends. */
export async function connectClient(url: string, token: unknown) {
  const socket = io(url, {
    transports: ['websocket'],
    auth: { token },
    forceNew: true,
    reconnectionDelay: 20,
  });
  onTestFinished(() => void socket.disconnect());
  const events: { name: string; payload: unknown }[] = [];
  socket.onAny((name, payload) => events.push({ name, payload }));
  await new Promise<void>((resolve, reject) =>
    socket.once('connect', resolve).once('connect_error', reject),
  );

  function getEvents<Name extends ServerEventName>(name: Name) {
    return events
      .filter((event) => event.name === name)
      .map((event) => event.payload as ServerPayload<Name>);
  }

  async function request(name: string, payload: unknown) {
    const acknowledgement = await socket.emitWithAck(name, payload);
    expect(acknowledgement.error).toBeUndefined();
    return acknowledgement.data;
  }

  async function requestError(name: string, payload: unknown) {
    return (await socket.emitWithAck(name, payload)).error;
  }

  /** Makes a round trip first, so the result holds all that the server has emitted so far. */
  async function readEvents<Name extends ServerEventName>(name: Name) {
    await request('unwatch', { code: '' });
    return getEvents(name);
  }

  return { socket, getEvents, readEvents, request, requestError };
}

interface RunnerOptions {
  raceId?: string | null;
  isSharing?: boolean;
  isInSquad?: boolean;
  displayName?: string;
}

/** A runner in the corral: sharing is set and the socket has joined, but no run is uploaded. */
export async function createRunner(server: TestServer, options: RunnerOptions = {}) {
  const { raceId = null, isSharing = true, isInSquad, displayName = 'Runner' } = options;
  const user = await server.signUp({ displayName });
  const client = await connectClient(server.url, user.accessToken);
  const runId = randomUUID();
  let startedAt: string | undefined;

  async function saveShare(fields: { isSharing: boolean; isInSquad?: boolean }) {
    return (
      await user.api
        .put('/shares')
        .send({ raceId, ...fields })
        .expect(200)
    ).body;
  }

  function saveRun(fields: Partial<RunUpload> = {}) {
    const updatedAt = server.clock.now().toISOString();
    startedAt ??= fields.startedAt ?? updatedAt;
    const endedAt = fields.state === 'finished' ? updatedAt : null;
    return uploadRun(user, { id: runId, raceId, startedAt, updatedAt, endedAt, ...fields });
  }

  const { code } = await saveShare({ isSharing, isInSquad });
  const joinRun = (cursor = 0) => client.request('run:join', { runId, raceId, cursor });
  await joinRun();
  return {
    ...user,
    ...client,
    runId,
    raceId,
    code,
    saveShare,
    saveRun,
    joinRun,
    sendSample: (fields?: Partial<LiveSample>) => client.request('sample', buildSample(fields)),
    revokeCode: async () =>
      (await user.api.post('/shares/revoke').send({ raceId, code }).expect(200)).body,
  };
}

export async function startRunner(server: TestServer, options?: RunnerOptions) {
  const runner = await createRunner(server, options);
  await runner.saveRun();
  return runner;
}

export async function createViewer(server: TestServer) {
  const user = await server.signUp({ displayName: 'Supporter' });
  return { ...user, ...(await connectClient(server.url, user.accessToken)) };
}

/** A viewer who watches `code`. `snapshot` is the one that the `watch` returned. */
export async function createSpectator(server: TestServer, code: string) {
  const viewer = await createViewer(server);
  const { snapshot } = await viewer.request('watch', { code });
  function sendText(text: string, fields = {}) {
    return viewer.request('message', { id: randomUUID(), code, text, ...fields });
  }
  return { ...viewer, snapshot, sendText };
}

export async function startWatchedRun(server: TestServer, options?: RunnerOptions) {
  const runner = await startRunner(server, options);
  return { runner, spectator: await createSpectator(server, runner.code) };
}

export async function createWatchedRace(server: TestServer) {
  const runner = await createRunner(server, { raceId: await createRace(server) });
  return { runner, spectator: await createSpectator(server, runner.code) };
}

export type WatchedRun = Awaited<ReturnType<typeof startWatchedRun>>;

/** The ways in which a request ends a spectator's access. */
export const EVICTION_CAUSES: [string, (run: WatchedRun) => Promise<unknown>][] = [
  ['sharing is turned off', ({ runner }) => runner.saveShare({ isSharing: false })],
  ['the code is revoked', ({ runner }) => runner.revokeCode()],
  [
    'the viewer is blocked',
    ({ runner, spectator }) => runner.api.put(`/blocks/${spectator.id}`).expect(204),
  ],
  ['the run is abandoned', ({ runner }) => runner.saveRun({ state: 'abandoned' })],
  [
    'the viewer unfollows',
    ({ runner, spectator }) => spectator.api.delete(`/follows/${runner.code}`).expect(204),
  ],
];
