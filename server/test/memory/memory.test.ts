import { describe, expect, it } from 'vitest';
import { startTestServer, type TestUser } from '../support/server.js';

const server = await startTestServer();

function getTimestamp(minute: number) {
  return new Date(Date.UTC(2025, 3, 20, 14, minute)).toISOString();
}

function buildFact(key: string, minute: number, value = 'value') {
  return { key, value, updatedAt: getTimestamp(minute) };
}

async function saveFacts(user: TestUser, facts: object[]) {
  return (await user.api.put('/memory').send({ facts }).expect(200)).body;
}

function resetMemory(user: TestUser, minute: number) {
  return user.api
    .delete('/memory')
    .query({ resetAt: getTimestamp(minute) })
    .expect(204);
}

describe('coach memory', () => {
  it('merges the facts of two uploads, newest first', async () => {
    const user = await server.signUp();
    await saveFacts(user, [buildFact('pace', 1)]);
    await saveFacts(user, [buildFact('hills', 2)]);
    expect((await user.api.get('/memory')).body).toEqual([
      buildFact('hills', 2),
      buildFact('pace', 1),
    ]);
  });

  it('keeps the newest value of a key', async () => {
    const user = await server.signUp();
    const facts = [
      buildFact('pace', 1, 'old'),
      buildFact('pace', 3, 'new'),
      buildFact('pace', 2, 'late'),
    ];
    expect(await saveFacts(user, facts)).toEqual([buildFact('pace', 3, 'new')]);
  });

  it('drops the oldest fact beyond 50', async () => {
    const user = await server.signUp();
    const facts = Array.from({ length: 51 }, (_, index) => buildFact(`fact-${index}`, 100 - index));
    await saveFacts(user, facts.slice(1));
    expect(await saveFacts(user, facts.slice(0, 1))).toEqual(facts.slice(0, 50));
  });

  it('deletes one fact', async () => {
    const user = await server.signUp();
    await saveFacts(user, [buildFact('pace', 1), buildFact('hill/newton', 2)]);
    await user.api.delete(`/memory/${encodeURIComponent('hill/newton')}`).expect(204);
    expect((await user.api.get('/memory')).body).toEqual([buildFact('pace', 1)]);
  });

  it('is empty after a reset', async () => {
    const user = await server.signUp();
    await saveFacts(user, [buildFact('pace', 1)]);
    await user.api.delete('/memory').expect(204);
    expect((await user.api.get('/memory')).body).toEqual([]);
  });

  it('keeps a fact that is newer than a delayed reset', async () => {
    const user = await server.signUp();
    await saveFacts(user, [buildFact('before', 1), buildFact('after', 3)]);
    await resetMemory(user, 2);
    expect((await user.api.get('/memory')).body).toEqual([buildFact('after', 3)]);
  });

  it('applies the newest of two resets that arrive out of order', async () => {
    const user = await server.signUp();
    await resetMemory(user, 4);
    await resetMemory(user, 2);
    expect(await saveFacts(user, [buildFact('between', 3)])).toEqual([]);
  });

  it('accepts only facts that are newer than a queued reset', async () => {
    const user = await server.signUp();
    await resetMemory(user, 2);
    expect(await saveFacts(user, [buildFact('before', 1), buildFact('after', 3)])).toEqual([
      buildFact('after', 3),
    ]);
  });
});
