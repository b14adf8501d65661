import { describe, expect, it } from 'vitest';
import { seedDemoRaces } from '../../dev/demo-races/index.js';
import { poiSchema, type Poi } from '../../src/modules/courses/schemas.js';
import { getSharedCourse, savePublicRaces } from '../../src/modules/races/public-races.js';
import { defineSampleRace, SAMPLE_RACE_ID as raceId } from '../support/races.js';
import { startTestServer } from '../support/server.js';

const server = await startTestServer();
await savePublicRaces(server.db, 'catalog', [defineSampleRace()]);
await seedDemoRaces(server.db, new Date('2030-01-01T20:00:00Z'));

const stationsPath = `/profile/races/${raceId}/aid-stations`;

describe('the catalog', () => {
  it('lists races by date', async () => {
    const { api } = await server.signUp();
    expect((await api.get('/races')).body).toMatchObject([
      { id: 'demo-10k', date: '2030-01-06', startsAt: '2030-01-06T16:00:00.000Z', hasRoute: true },
      { id: 'demo-half-marathon' },
      { id: 'demo-marathon', hasSurfaceData: true },
      { id: raceId, hasRoute: false, hasSurfaceData: false, startLat: 40, startLon: -89 },
    ]);
  });

  it('serves a preview without turns or facts before the race is added', async () => {
    const { api } = await server.signUp();
    const { body } = await api.get('/races/demo-10k');
    expect(body).toMatchObject({ isPreview: true, turnCount: 9 });
    expect(body.course.pois.filter((poi: Poi) => poi.kind === 'turn' || poi.fact)).toEqual([]);
  });

  it('serves the full course once the race is added', async () => {
    const { api } = await server.signUp();
    await api.post('/profile/races').send({ raceId: 'demo-10k' });
    expect((await api.get('/races/demo-10k')).body.course).toEqual(
      await getSharedCourse(server.db, 'demo-10k'),
    );
  });
});

describe.each(['demo-10k', 'demo-half-marathon', 'demo-marathon'])('%s', async (demoId) => {
  const course = (await getSharedCourse(server.db, demoId))!;

  it('has every kind of point of interest', () => {
    expect(new Set(course.pois.map((poi) => poi.kind))).toEqual(
      new Set(poiSchema.shape.kind.options),
    );
  });

  it('names its hardest hill', () => {
    expect(course.hills.find((hill) => hill.isHardest)?.name).toMatch(/Hill$/);
  });

  it('has past splits', () => {
    expect(course.historicalSplits).not.toEqual([]);
  });

  it('has a surface at every point', () => {
    expect(course.points.filter((point) => !point.surface)).toEqual([]);
  });
});

describe('profile races', () => {
  it('keeps omitted fields on an update', async () => {
    const { api } = await server.signUp();
    const setup = { goalTimeSec: 1500, waveStartsAt: '2030-05-04T13:20:00.000Z' };
    await api.post('/profile/races').send({ raceId, ...setup });
    await api.post('/profile/races').send({ raceId, bib: 'A12' });
    expect((await api.get('/profile/races')).body).toMatchObject([
      { ...setup, bib: 'A12', race: { id: raceId } },
    ]);
  });

  it('clears a field that is set to null', async () => {
    const { api } = await server.signUp();
    await api.post('/profile/races').send({ raceId, runWalk: { runSec: 240, walkSec: 60 } });
    expect(
      (await api.post('/profile/races').send({ raceId, runWalk: null })).body.runWalk,
    ).toBeNull();
  });

  it('removes a race, also when repeated', async () => {
    const { api } = await server.signUp();
    await api.post('/profile/races').send({ raceId });
    await api.delete(`/profile/races/${raceId}`).expect(204);
    await api.delete(`/profile/races/${raceId}`).expect(204);
    expect((await api.get('/profile/races')).body).toEqual([]);
  });

  it('answers 404 for an unknown race', async () => {
    const { api } = await server.signUp();
    expect((await api.post('/profile/races').send({ raceId: 'unknown' })).status).toBe(404);
  });

  it('keeps a race that left the catalog only while it is on a profile', async () => {
    const { api } = await server.signUp();
    await savePublicRaces(
      server.db,
      'catalog',
      [raceId, 'kept', 'dropped'].map((id) => defineSampleRace({ raceId: id })),
    );
    await api.post('/profile/races').send({ raceId: 'kept' });
    await savePublicRaces(server.db, 'catalog', [defineSampleRace()]);
    expect((await api.get('/races/kept')).status).toBe(200);
    expect((await api.get('/races/dropped')).status).toBe(404);
  });
});

describe('aid stations', () => {
  const stations = [
    { distM: 2500, kind: 'water' },
    { distM: 1000, kind: 'toilet' },
  ];

  it('marks the stations as confirmed', async () => {
    const { api } = await server.signUp();
    expect((await api.put(stationsPath).send({ stations })).body.course.aidStatus).toBe(
      'confirmed',
    );
  });

  it('keeps the title of an unchanged station', async () => {
    const { api } = await server.signUp();
    const { course } = (await api.put(stationsPath).send({ stations })).body;
    expect(course.pois.map((poi: Poi) => poi.title)).toEqual([
      'Toilets',
      'Water and ice',
      'Old Mill',
    ]);
  });

  it('changes the course version for that user only', async () => {
    const [runner, other] = await Promise.all([server.signUp(), server.signUp()]);
    const before = (await other.api.get(`/races/${raceId}`)).body;
    const { race } = (await runner.api.put(stationsPath).send({ stations })).body;
    expect(race.courseVersion).not.toBe(before.race.courseVersion);
    expect((await other.api.get(`/races/${raceId}`)).body).toEqual(before);
  });

  it("returns to the catalog's stations on a reset", async () => {
    const { api } = await server.signUp();
    await api.put(stationsPath).send({ stations });
    expect((await api.delete(stationsPath)).body.course).toEqual(
      await getSharedCourse(server.db, raceId),
    );
  });

  it('refuses a station past the finish', async () => {
    const { api } = await server.signUp();
    const { body } = await api
      .put(stationsPath)
      .send({ stations: [{ distM: 5001, kind: 'water' }] });
    expect(body.error.message).toBe('distM is 5001; the maximum for this race is 5000');
  });
});
