import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import {
  follows,
  livePositions,
  shares,
  spectatorMessages,
  squadLinks,
} from '../../src/db/schema/live.js';
import { runs } from '../../src/db/schema/runs.js';
import { users } from '../../src/db/schema/users.js';
import { generateShareCode } from '../../src/modules/live/share-code.js';
import { ensureShare } from '../../src/modules/live/shares.js';
import type { Squad } from '../../src/modules/live/socket/schemas.js';
import { startTestServer } from '../support/server.js';
import {
  HOUR_MS,
  connectClient,
  createRace,
  createRunner,
  startRunner,
  startWatchedRun,
} from './support.js';

const server = await startTestServer();

/** A viewer at the start, behind 120 members who are 10 m apart. One id serves all of a member's rows. */
async function startLargeSquad() {
  const raceId = await createRace(server);
  const now = new Date();
  const accessEndsAt = new Date(now.getTime() + HOUR_MS);
  const memberIds = Array.from({ length: 120 }, () => randomUUID());
  const rows = memberIds.map((id) => ({ id, userId: id, runId: id, raceId }));
  const position = { t: 0, receivedAtMs: 0, lat: 42, lon: -71, elapsedSec: 0 };
  const run = { mode: 'race', state: 'running', title: 'Race', startedAt: now } as const;
  const share = { sharingSince: now, runPhase: 'running', accessEndsAt } as const;
  await server.db.insert(users).values(memberIds.map((id) => ({ id, displayName: 'Member' })));
  await server.db.insert(runs).values(rows.map((row) => ({ ...row, ...run })));
  await server.db
    .insert(shares)
    .values(rows.map((row) => ({ ...row, ...share, code: generateShareCode() })));
  await server.db.insert(squadLinks).values(rows.map((row) => ({ ...row, sharing: true })));
  await server.db
    .insert(livePositions)
    .values(rows.map((row, index) => ({ ...row, ...position, distanceM: (index + 1) * 10 })));

  const viewer = await startRunner(server, { raceId, isInSquad: true });
  async function readMemberIds() {
    const squad: Squad = await viewer.request('squad:watch', { raceId });
    return squad.members.map((member) => member.id);
  }
  const pinMember = (memberId: string) =>
    viewer.requestError('squad:pin', { raceId, memberId, isPinned: true });
  const stopSharing = (memberId: string) =>
    server.db.update(shares).set({ sharingSince: null }).where(eq(shares.id, memberId));
  return { memberIds, readMemberIds, pinMember, stopSharing };
}

describe('a large squad', () => {
  it('lists the nearest 50 and the pinned members, leader first', async () => {
    const { memberIds, readMemberIds, pinMember } = await startLargeSquad();
    await pinMember(memberIds[119]);
    expect(await readMemberIds()).toEqual([memberIds[119], ...memberIds.slice(0, 50).reverse()]);
  });

  it('drops a member who stops sharing although the roster is cached', async () => {
    const { memberIds, readMemberIds, stopSharing } = await startLargeSquad();
    expect(await readMemberIds()).toContain(memberIds[0]);
    await stopSharing(memberIds[0]);
    expect(await readMemberIds()).not.toContain(memberIds[0]);
  });

  it('refuses a 21st pin until a pinned member leaves', async () => {
    const { memberIds, pinMember, stopSharing } = await startLargeSquad();
    for (const memberId of memberIds.slice(0, 20)) await pinMember(memberId);
    expect(await pinMember(memberIds[20])).toMatchObject({ code: 'too_many_pins' });
    await stopSharing(memberIds[0]);
    expect(await pinMember(memberIds[20])).toBeUndefined();
  });
});

describe('a user', () => {
  it('cannot follow a 51st code', async () => {
    const { runner, spectator } = await startWatchedRun(server);
    const { id: shareId } = await ensureShare(server.db, runner.id, null);
    await server.db.insert(follows).values(
      Array.from({ length: 49 }, () => ({
        userId: spectator.id,
        shareId,
        code: generateShareCode(),
      })),
    );
    const { code } = await createRunner(server);
    expect(await spectator.requestError('watch', { code })).toMatchObject({
      code: 'too_many_follows',
    });
  });

  it('cannot send a 501st message to one run', async () => {
    const { runner, spectator } = await startWatchedRun(server);
    const { id: shareId } = await ensureShare(server.db, runner.id, null);
    const message = {
      shareId,
      senderId: spectator.id,
      senderName: 'Supporter',
      isFromSquad: false,
      createdAt: new Date(),
    };
    await server.db
      .insert(spectatorMessages)
      .values(Array.from({ length: 500 }, (_, seq) => ({ ...message, id: randomUUID(), seq })));
    expect(await spectator.sendText('Go!')).toMatchObject({ rejectionReason: 'too_many_messages' });
  });

  it('cannot open a 61st connection in a minute', async () => {
    const { accessToken } = await server.signUp();
    await Promise.all(Array.from({ length: 60 }, () => connectClient(server.url, accessToken)));
    await expect(connectClient(server.url, accessToken)).rejects.toMatchObject({
      data: { error: { code: 'rate_limited' } },
    });
  });
});
