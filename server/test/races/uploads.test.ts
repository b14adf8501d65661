import { describe, expect, it } from 'vitest';
import { savePublicRaces } from '../../src/modules/races/public-races.js';
import { deleteExpiredDrafts } from '../../src/modules/races/route-drafts.js';
import {
  buildSampleOutline,
  defineSampleRace,
  SAMPLE_RACE_ID as raceId,
} from '../support/races.js';
import { drawTrack, getPosition, sampleTrack, toGpx } from '../support/route-files.js';
import { startTestServer, type TestUser } from '../support/server.js';

const DAY_MS = 86_400_000;
const gpx = toGpx([sampleTrack]);
const pointToPoint = defineSampleRace({
  raceId: 'point-to-point',
  distanceM: 10_000,
  points: buildSampleOutline().points.map((point, index) => ({
    ...point,
    ...getPosition([0, index * 10_000]),
  })),
});

const server = await startTestServer();
await savePublicRaces(server.db, 'catalog', [defineSampleRace(), pointToPoint]);

function upload({ api }: TestUser, content: string, query = {}) {
  return api
    .post('/route-drafts')
    .query(query)
    .type('application/octet-stream')
    .send(Buffer.from(content));
}

async function signUpWithDraft(query = {}, content = gpx) {
  const user = await server.signUp();
  const draftId: string = (await upload(user, content, query)).body.draft.id;
  const createRace = () =>
    user.api.post('/races').send({ draftId, name: 'Club 5K', date: '2030-06-01' });
  const saveRoute = (id = raceId) => user.api.put(`/races/${id}/route`).send({ draftId });
  return { api: user.api, draftId, createRace, saveRoute };
}

describe('previewing a route', () => {
  const twoLines = toGpx([
    sampleTrack,
    drawTrack([
      [0, 0],
      [-10_000, 0],
    ]),
  ]);

  it("merges the file with the race's layers", async () => {
    const { draft } = (await upload(await server.signUp(), gpx, { raceId })).body;
    expect(draft.course).toMatchObject({ geometry: 'route', hills: [{ name: 'Mill Hill' }] });
  });

  it('leaves the race unchanged', async () => {
    const { api } = await signUpWithDraft({ raceId });
    expect((await api.get(`/races/${raceId}`)).body.race.hasRoute).toBe(false);
  });

  it('asks which of two lines is the course', async () => {
    expect((await upload(await server.signUp(), twoLines)).body.question.kind).toBe('line');
  });

  it('uses the line that lineId names', async () => {
    const { draft } = (await upload(await server.signUp(), twoLines, { lineId: '2' })).body;
    expect(draft.course.distanceM).toBe(10_000);
  });

  it.each([
    ['a web page', '<html></html>', /web page/],
    [
      'a route in another place',
      toGpx([
        drawTrack([
          [0, 90_000],
          [0, 100_000],
        ]),
      ]),
      /away from Prairie 5K/,
    ],
    [
      'a reversed route',
      toGpx([
        drawTrack([
          [0, 10_000],
          [0, 0],
        ]),
      ]),
      /runs backward/,
    ],
  ])('refuses %s with its cause', async (_name, content, message) => {
    const response = await upload(await server.signUp(), content, { raceId: 'point-to-point' });
    expect(response.status).toBe(422);
    expect(response.body.error.message).toMatch(message);
  });

  it("refuses another user's draft", async () => {
    const { draftId } = await signUpWithDraft();
    const { api } = await server.signUp();
    expect((await api.put(`/races/${raceId}/route`).send({ draftId })).status).toBe(404);
  });

  it('deletes a draft after a day', async () => {
    const { saveRoute } = await signUpWithDraft();
    server.clock.advance(2 * DAY_MS);
    await deleteExpiredDrafts(server.dependencies);
    expect((await saveRoute()).body.error.code).toBe('draft_expired');
  });
});

describe('a route for a catalog race', () => {
  it('unlocks the full course with the route', async () => {
    const { saveRoute } = await signUpWithDraft({ raceId });
    expect((await saveRoute()).body).toMatchObject({
      isPreview: false,
      hasOwnRoute: true,
      turnCount: 1,
    });
  });

  it('stays private to the account', async () => {
    await (await signUpWithDraft({ raceId })).saveRoute().expect(200);
    const { api } = await server.signUp();
    expect((await api.get(`/races/${raceId}`)).body.course.geometry).toBe('outline');
  });

  it('returns to the outline when removed', async () => {
    const { api, saveRoute } = await signUpWithDraft({ raceId });
    await saveRoute().expect(200);
    expect((await api.delete(`/races/${raceId}/route`)).body.course.geometry).toBe('outline');
  });

  it('refuses a draft of another distance', async () => {
    const { saveRoute } = await signUpWithDraft();
    expect((await saveRoute('point-to-point')).status).toBe(422);
  });
});

describe('a private race', () => {
  it('takes its distance, town and time zone from the route', async () => {
    const { createRace } = await signUpWithDraft();
    expect((await createRace()).body.race).toMatchObject({
      origin: 'private',
      distanceM: 5000,
      city: 'Maroa',
      state: 'IL',
      timeZone: 'America/Chicago',
    });
  });

  it('lists the towns that its route enters', async () => {
    const { createRace } = await signUpWithDraft(
      {},
      toGpx([
        drawTrack([
          [0, 0],
          [5000, 5500],
        ]),
      ]),
    );
    expect((await createRace()).body.course.pois).toMatchObject([
      { kind: 'neighborhood', title: 'Maroa' },
    ]);
  });

  it('is created once when the request is retried', async () => {
    const { api, createRace } = await signUpWithDraft();
    await createRace().expect(201);
    await createRace().expect(201);
    expect((await api.get('/profile/races')).body).toHaveLength(1);
  });

  it('is not listed for other users', async () => {
    await (await signUpWithDraft()).createRace().expect(201);
    const { api } = await server.signUp();
    expect((await api.get('/races')).body).toHaveLength(2);
  });

  it('answers 404 to other users', async () => {
    const { id } = (await (await signUpWithDraft()).createRace()).body.race;
    const { api } = await server.signUp();
    await api.get(`/races/${id}`).expect(404);
    await api.post('/profile/races').send({ raceId: id }).expect(404);
    await api.delete(`/races/${id}`).expect(404);
  });

  it('leaves the profile when deleted', async () => {
    const { api, createRace } = await signUpWithDraft();
    await api.delete(`/races/${(await createRace()).body.race.id}`).expect(204);
    expect((await api.get('/profile/races')).body).toEqual([]);
  });

  it('cannot lose its only route', async () => {
    const { api, createRace } = await signUpWithDraft();
    expect((await api.delete(`/races/${(await createRace()).body.race.id}/route`)).status).toBe(
      409,
    );
  });
});
