import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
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
  it('emits only the name, distance and gap of another member', async () => {
    const { viewer, other, memberId } = await startSquad();
    await viewer.sendSample({ distanceM: 1000 });
    await other.sendSample({ distanceM: 1250, lat: 42.1, lon: -71.2 });
    await poll(() => viewer.getEvents('squad').at(-1)?.members).toEqual([
      {
        id: memberId,
        displayName: 'Other',
        distanceM: 1250,
        gapM: 250,
        receivedAtMs: expect.any(Number),
        isPinned: false,
      },
    ]);
    expect([other.id, other.runId]).not.toContain(memberId);
  });

  it('hides the location of a member who is off the course', async () => {
    const { other, readSquad } = await startSquad();
    await other.sendSample({ distanceM: 900, lat: 42.98765, isOffCourse: true });
    await poll(readSquad).toMatchObject({ members: [{ distanceM: 900 }] });
    expect(JSON.stringify(await readSquad())).not.toContain('42.98765');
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

  it('hides a pinned member after a block', async () => {
    const { raceId, viewer, other, memberId, readSquad, sendCheer } = await startSquad();
    await viewer.request('squad:pin', { raceId, memberId, isPinned: true });
    await sendCheer();
    await other.api.put(`/blocks/${viewer.id}`).expect(204);
    expect(await readSquad()).toMatchObject({ memberCount: 0, members: [] });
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
  /** A member's id is its index. */
  function selectIndexes(
    distancesM: number[],
    viewerIndex: number,
    pinnedMemberIds: string[] = [],
  ) {
    const roster = new SquadRoster(Object.keys(distancesM), distancesM);
    const viewer = { id: String(viewerIndex), userId: 'user', distanceM: distancesM[viewerIndex] };
    return roster.selectVisibleIds({ ...viewer, pinnedMemberIds, hiddenMemberIds: [] }).map(Number);
  }

  function sortNumbers(values: number[]) {
    return values.toSorted((first, second) => first - second);
  }

  it('selects the same gaps as a sort of the whole field', () => {
    const distances = fc.array(fc.nat(2000), { minLength: 1, maxLength: 200, size: 'max' });
    fc.assert(
      fc.property(distances.map(sortNumbers), fc.nat(), (distancesM, randomIndex) => {
        const viewerIndex = randomIndex % distancesM.length;
        const gapsM = distancesM.map((distanceM) => Math.abs(distanceM - distancesM[viewerIndex]));
        const selectedGapsM = selectIndexes(distancesM, viewerIndex).map((index) => gapsM[index]);
        expect(selectedGapsM).toEqual(sortNumbers(gapsM.toSpliced(viewerIndex, 1)).slice(0, 50));
      }),
      { seed: 1 },
    );
  });

  it('adds a pinned member beyond the nearest 50, and lists a near one once', () => {
    const distancesM = Array.from({ length: 200 }, (_, index) => index * 10);
    const nearestIndexes = [...distancesM.keys()].slice(1, 51);
    expect(selectIndexes(distancesM, 0, ['1', '199'])).toEqual([...nearestIndexes, 199]);
  });
});
