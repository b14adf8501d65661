import type { TestServer } from '../support/server.js';
import { poll, startWatchedRun } from './support.js';

/** Clients that follow the protocol: they rejoin after each connect and retry until accepted. */
export async function startRecoveringClients(server: TestServer) {
  const { runner, spectator } = await startWatchedRun(server);
  runner.socket.on('connect', () => {
    const cursor = runner.getEvents('message').at(-1)?.seq ?? 0;
    runner.socket.emit('run:join', { runId: runner.runId, raceId: null, cursor });
  });
  spectator.socket.on('connect', () => spectator.socket.emit('watch', { code: runner.code }));

  async function sendReaction(id: string) {
    const reaction = { id, code: runner.code, emoji: '👏' };
    await poll(() =>
      spectator.socket.timeout(2000).emitWithAck('reaction', reaction),
    ).toHaveProperty('data');
  }
  async function uploadBatch(samples: object[]) {
    await poll(
      async () => (await runner.api.post(`/runs/${runner.runId}/samples`).send({ samples })).status,
    ).toBe(204);
  }
  return { runner, spectator, sendReaction, uploadBatch };
}
