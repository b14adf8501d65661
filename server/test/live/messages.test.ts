import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { startTestServer } from '../support/server.js';
import { createSpectator, createWatchedRace, startRunner, startWatchedRun } from './support.js';

const server = await startTestServer();
const SPOKEN_AT = '2030-04-15T15:00:00.000Z';

describe('a message', () => {
  it('reaches the runner and no other spectator', async () => {
    const { runner, spectator } = await startWatchedRun(server);
    const other = await createSpectator(server, runner.code);
    await spectator.sendText('Go!');
    expect(await runner.readEvents('message')).toMatchObject([
      { text: 'Go!', senderId: spectator.id, senderName: 'Supporter', runId: runner.runId },
    ]);
    expect(await other.readEvents('message')).toEqual([]);
  });

  it('is shown to its sender as queued, delivered, then spoken', async () => {
    const { runner, spectator } = await startWatchedRun(server);
    const { id, status } = await spectator.sendText('Go!');
    await runner.request('receipt', { messageIds: [id] });
    await runner.api
      .post('/messages/receipts')
      .send({ messageIds: [id], spokenAt: SPOKEN_AT })
      .expect(204);
    expect(status).toBe('queued');
    expect(await spectator.readEvents('message:status')).toMatchObject([
      { id, status: 'delivered' },
      { id, status: 'spoken', spokenAt: SPOKEN_AT },
    ]);
  });

  it('stays spoken after a late delivery receipt', async () => {
    const { runner, spectator } = await startWatchedRun(server);
    const { id } = await spectator.sendText('Go!');
    await runner.request('receipt', { messageIds: [id], spokenAt: SPOKEN_AT });
    await runner.request('receipt', { messageIds: [id] });
    const { messages } = await spectator.request('watch', { code: runner.code });
    expect(messages).toMatchObject([{ id, status: 'spoken' }]);
  });

  it('ignores a receipt from anyone but the runner', async () => {
    const { spectator } = await startWatchedRun(server);
    const { id } = await spectator.sendText('Go!');
    await spectator.request('receipt', { messageIds: [id], spokenAt: SPOKEN_AT });
    expect(await spectator.readEvents('message:status')).toEqual([]);
  });

  it('is stored once however often it is retried', async () => {
    const { runner, spectator } = await startWatchedRun(server);
    const id = randomUUID();
    await Promise.all(Array.from({ length: 15 }, () => spectator.sendText('Go!', { id })));
    expect(await runner.readEvents('message')).toMatchObject([{ id }]);
  });

  it('is not returned to another sender who reuses its id', async () => {
    const { runner, spectator } = await startWatchedRun(server);
    const { id } = await spectator.sendText('Private words');
    const other = await createSpectator(server, runner.code);
    const error = await other.requestError('message', { id, code: runner.code, text: 'Go!' });
    expect(error.code).toBe('conflict');
  });

  it('may have 140 graphemes of any size', async () => {
    const { spectator } = await startWatchedRun(server);
    expect(await spectator.sendText('👨‍👩‍👧‍👦'.repeat(140))).toMatchObject({ status: 'queued' });
  });

  it.each([
    ['141 graphemes', 'a'.repeat(141), 'at most 140 graphemes'],
    ['only invisible characters', '\u200b\u200b', 'visible character'],
    ['NUL', 'Go\0', 'NUL'],
  ])('is invalid with %s', async (_name, text, expectedCause) => {
    const { runner, spectator } = await startWatchedRun(server);
    const error = await spectator.requestError('message', {
      id: randomUUID(),
      code: runner.code,
      text,
    });
    expect(error.message).toContain(expectedCause);
  });

  it('is rejected and dropped when it is profane', async () => {
    const { runner, spectator } = await startWatchedRun(server);
    expect(await spectator.sendText('You run like shit')).toMatchObject({
      status: 'rejected',
      rejectionReason: 'profanity',
    });
    expect(await runner.readEvents('message')).toEqual([]);
  });

  it('is rejected from a blocked sender as if sharing had ended', async () => {
    const { runner, spectator } = await startWatchedRun(server);
    await runner.api.put(`/blocks/${spectator.id}`).expect(204);
    expect(await spectator.sendText('Go!')).toMatchObject({ rejectionReason: 'sharing_ended' });
  });

  it('is rate limited after 10 in a minute', async () => {
    const { runner, spectator } = await startWatchedRun(server);
    for (let index = 0; index < 10; index++) await spectator.sendText('Go!');
    const error = await spectator.requestError('message', {
      id: randomUUID(),
      code: runner.code,
      text: 'Go!',
    });
    expect(error.code).toBe('rate_limited');
  });
});

describe('a reaction', () => {
  it('reaches the runner as a message with an emoji', async () => {
    const { runner, spectator } = await startWatchedRun(server);
    await spectator.request('reaction', { id: randomUUID(), code: runner.code, emoji: '🔥' });
    expect(await runner.readEvents('message')).toMatchObject([{ emoji: '🔥', text: null }]);
  });
});

describe('the replay on run:join', () => {
  async function sendWhileOffline(texts: string[]) {
    const { runner, spectator } = await startWatchedRun(server);
    await runner.request('run:leave', { runId: runner.runId });
    const sentMessages = await Promise.all(texts.map((text) => spectator.sendText(text)));
    return { runner, spectator, sentMessages };
  }

  it('has the messages after the cursor, in order', async () => {
    const { runner } = await sendWhileOffline(['One', 'Two', 'Three']);
    await runner.joinRun(1);
    expect(await runner.readEvents('message')).toMatchObject([{ text: 'Two' }, { text: 'Three' }]);
  });

  it('leaves out a message that was spoken', async () => {
    const { runner, sentMessages } = await sendWhileOffline(['One', 'Two']);
    await runner.request('receipt', { messageIds: [sentMessages[0].id], spokenAt: SPOKEN_AT });
    await runner.joinRun();
    expect(await runner.readEvents('message')).toMatchObject([{ text: 'Two' }]);
  });

  it('leaves out a sender who was blocked meanwhile', async () => {
    const { runner, spectator } = await sendWhileOffline(['One']);
    await runner.api.put(`/blocks/${spectator.id}`).expect(204);
    await runner.joinRun();
    expect(await runner.readEvents('message')).toEqual([]);
  });

  it("leaves out the previous run's messages", async () => {
    const { runner } = await sendWhileOffline(['One']);
    await runner.request('run:join', { runId: randomUUID(), raceId: null, cursor: 0 });
    expect(await runner.readEvents('message')).toEqual([]);
  });

  it('delivers 200 concurrent messages once and in order while the runner keeps rejoining', async () => {
    const runner = await startRunner(server);
    const spectators = await Promise.all(
      Array.from({ length: 20 }, () => createSpectator(server, runner.code)),
    );
    const sends = spectators.flatMap((spectator) =>
      Array.from({ length: 10 }, () => spectator.sendText('Go!')),
    );
    for (let index = 0; index < 10; index++) {
      await runner.request('run:leave', { runId: runner.runId });
      await runner.joinRun(runner.getEvents('message').at(-1)?.seq);
    }
    await Promise.all(sends);

    const seqs = (await runner.readEvents('message')).map((message) => message.seq);
    expect(seqs).toEqual(Array.from({ length: 200 }, (_, index) => index + 1));
  });
});

describe('a pinned message', () => {
  it('is in the offline inbox before the race', async () => {
    const { runner, spectator } = await createWatchedRace(server);
    await spectator.sendText('Mile 20 is yours', { pinnedDistM: 32_187 });
    const { pinnedMessages } = (await runner.api.get(`/races/${runner.raceId}/inbox`)).body;
    expect(pinnedMessages).toMatchObject([{ text: 'Mile 20 is yours', pinnedDistM: 32_187 }]);
  });

  it('survives a false start that the runner deletes', async () => {
    const { runner, spectator } = await createWatchedRace(server);
    await spectator.sendText('Mile 20 is yours', { pinnedDistM: 32_187 });
    await runner.saveRun();
    await runner.saveRun({ state: 'finished', isComplete: false });
    await runner.api.delete(`/runs/${runner.runId}`).expect(204);
    expect(
      (await runner.api.get(`/races/${runner.raceId}/inbox`)).body.pinnedMessages,
    ).toHaveLength(1);
  });

  it('is rejected beyond the finish', async () => {
    const { spectator } = await createWatchedRace(server);
    expect(await spectator.sendText('Go!', { pinnedDistM: 43_000 })).toMatchObject({
      rejectionReason: 'outside_course',
    });
  });
});

describe("a run's messages", () => {
  it('include those from before the start and after the finish', async () => {
    const { runner, spectator } = await createWatchedRace(server);
    await spectator.sendText('Good luck');
    await spectator.sendText('Halfway', { pinnedDistM: 21_097 });
    await runner.saveRun();
    await spectator.sendText('Go!');
    await runner.saveRun({ state: 'finished' });
    await spectator.sendText('Well done');
    const { body } = await runner.api.get(`/runs/${runner.runId}/messages`);
    expect(body).toMatchObject(
      ['Good luck', 'Halfway', 'Go!', 'Well done'].map((text) => ({ text })),
    );
  });

  it('are not found for a spectator', async () => {
    const { runner, spectator } = await startWatchedRun(server);
    expect((await spectator.api.get(`/runs/${runner.runId}/messages`)).status).toBe(404);
  });
});
