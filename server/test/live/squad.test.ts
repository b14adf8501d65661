import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import type { MemberRow } from '../../src/modules/live/squad-members.js';
import { SquadRoster } from '../../src/modules/live/squad-roster.js';
import { startTestServer } from '../support/server.js';
import { createRace, createRunner, poll, startRunner } from './support.js';

const server = await startTestServer();

async function startSquad() {
  const raceId = await createRace(server);
  const viewer = await startRunner(server, { raceId, isInSquad: true, displayName: 'Viewer' });
  const other = await startRunner(server, { raceId, isInSquad: true, displayName: 'Other' });
  const readSquad = (runner = viewer) => runner.request('squad:watch', { raceId });
  const memberId = (await readSquad()).members[0].id;
  const sendCheer = () =>
    viewer.request('squad:cheer', { id: randomUUID(), raceId, memberId, emoji: '👏' });
  return { raceId, viewer, other, memberId, readSquad, sendCheer };
}

type Runner = Awaited<ReturnType<typeof startRunner>>;

const EXITS: [string, (runner: Runner) => Promise<unknown>][] = [
  ['turns sharing off', (runner) => runner.saveShare({ isSharing: false })],
  ['declines Squad', (runner) => runner.saveShare({ isSharing: true, isInSquad: false })],
  ['finishes', (runner) => runner.saveRun({ state: 'finished' })],
];

describe('Squad', () => {
  it('emits only the name, position and gap of another member', async () => {
    const { viewer, other, memberId } = await startSquad();
    await viewer.sendSample({ distanceM: 1000 });
    await other.sendSample({ distanceM: 1250, lat: 42.1, lon: -71.2 });
    await poll(() => viewer.getEvents('squad').at(-1)?.members).toEqual([
      {
        id: memberId,
        displayName: 'Other',
        distanceM: 1250,
        gapM: 250,
        location: { lat: 42.1, lon: -71.2 },
        receivedAtMs: expect.any(Number),
        isPinned: false,
      },
    ]);
    expect([other.id, other.runId]).not.toContain(memberId);
  });

  it('hides the location of a member who is off the course', async () => {
    const { other, readSquad } = await startSquad();
    await other.sendSample({ distanceM: 900, isOffCourse: true });
    await poll(readSquad).toMatchObject({ members: [{ distanceM: 900, location: null }] });
  });

  it.each(EXITS)('neither shows nor serves a runner who %s', async (_exit, leaveSquad) => {
    const { other, readSquad } = await startSquad();
    await leaveSquad(other);
    expect(await readSquad()).toMatchObject({ isMember: true, memberCount: 0, members: [] });
    expect(await readSquad(other)).toMatchObject({ isMember: false, members: [] });
  });

  it('shows nobody to a runner who has not started', async () => {
    const { raceId, readSquad } = await startSquad();
    const runner = await createRunner(server, { raceId, isInSquad: true });
    expect(await readSquad(runner)).toMatchObject({ isMember: false, members: [] });
  });

  it('shows nobody to a member of another race', async () => {
    const { readSquad } = await startSquad();
    const runner = await startRunner(server, { raceId: await createRace(server), isInSquad: true });
    expect(await readSquad(runner)).toMatchObject({ isMember: false, members: [] });
  });

  it('stores a pin', async () => {
    const { raceId, viewer, memberId, readSquad } = await startSquad();
    await viewer.request('squad:pin', { raceId, memberId, isPinned: true });
    expect((await readSquad()).members).toMatchObject([{ id: memberId, isPinned: true }]);
  });

  it('hides two runners from each other, and from nobody else, after a block', async () => {
    const { raceId, viewer, other, readSquad, sendCheer } = await startSquad();
    const third = await startRunner(server, { raceId, isInSquad: true, displayName: 'Third' });
    await sendCheer();
    await other.api.put(`/blocks/${viewer.id}`).expect(204);
    expect((await readSquad()).members).toMatchObject([{ displayName: 'Third' }]);
    expect((await readSquad(other)).members).toMatchObject([{ displayName: 'Third' }]);
    expect((await readSquad(third)).members).toHaveLength(2);
  });
});

describe('a Squad cheer', () => {
  it('reaches the member without revealing a share code', async () => {
    const { other, sendCheer } = await startSquad();
    expect(JSON.stringify(await sendCheer())).not.toContain(other.code);
    expect(await other.readEvents('message')).toMatchObject([
      { emoji: '👏', senderName: 'Viewer', isFromSquad: true },
    ]);
  });

  it('is rejected from a runner who left Squad', async () => {
    const { viewer, sendCheer } = await startSquad();
    await viewer.saveShare({ isSharing: false });
    expect(await sendCheer()).toMatchObject({ status: 'rejected' });
  });

  it('is rejected from a blocked runner', async () => {
    const { viewer, other, sendCheer } = await startSquad();
    await sendCheer();
    await other.api.put(`/blocks/${viewer.id}`).expect(204);
    expect(await sendCheer()).toMatchObject({ status: 'rejected' });
  });
});

describe('SquadRoster', () => {
  function buildMembers(distancesM: number[]) {
    return distancesM.map(
      (distanceM, index) =>
        ({ id: `member-${index}`, userId: `user-${index}`, distanceM }) as MemberRow,
    );
  }

  it('selects the same gaps as a sort of the whole field', () => {
    const distances = fc.array(fc.nat(2000), { minLength: 1, maxLength: 200, size: 'max' });
    fc.assert(
      fc.property(distances, fc.nat(), (distancesM, viewerIndex) => {
        const members = buildMembers(distancesM.toSorted((first, second) => first - second));
        const viewer = members[viewerIndex % members.length];
        const listGaps = (rows: MemberRow[]) =>
          rows
            .map((row) => Math.abs(row.distanceM - viewer.distanceM))
            .sort((first, second) => first - second);
        const settings = { userId: viewer.userId, pinnedMemberIds: [], hiddenUserIds: [] };
        const expectedGaps = listGaps(members.filter((member) => member !== viewer)).slice(0, 50);
        expect(listGaps(new SquadRoster(members).selectVisible(viewer, settings))).toEqual(
          expectedGaps,
        );
      }),
      { seed: 1 },
    );
  });

  it('adds a pinned member beyond the nearest 50, and lists a near one once', () => {
    const members = buildMembers(Array.from({ length: 200 }, (_, index) => index * 10));
    const settings = {
      userId: 'user-0',
      pinnedMemberIds: ['member-1', 'member-199'],
      hiddenUserIds: [],
    };
    expect(new SquadRoster(members).selectVisible(members[0], settings)).toEqual([
      ...members.slice(1, 51),
      members[199],
    ]);
  });
});
