import { randomUUID } from 'node:crypto';
import { platformIdentities } from '../../src/db/schema/auth.js';
import { courseContributions } from '../../src/db/schema/course-accuracy.js';
import { livePositions } from '../../src/db/schema/live.js';
import { sendMessage } from '../../src/modules/live/messages.js';
import { buildSamples, buildSummary, uploadRun } from './runs.js';
import type { TestServer, TestUser } from './server.js';

/** Part of every text that a populated user owns, so that a leak is easy to find. */
export const PRIVATE_TEXT = 'Private';

const RACE_DATE = '2030-05-01';

const ROUTE_POINTS = Array.from(
  { length: 91 },
  (_, index) => `<trkpt lat="${42 + index / 1000}" lon="-71.1"><ele>20</ele></trkpt>`,
);

/** A straight 10 km. */
export const ROUTE_FILE = `<gpx version="1.1" xmlns="http://www.topografix.com/GPX/1/1"><trk><trkseg>${ROUTE_POINTS.join('')}</trkseg></trk></gpx>`;

async function createDraft(user: TestUser): Promise<string> {
  const { body } = await user.api
    .post('/route-drafts?distanceM=10000')
    .type('application/octet-stream')
    .send(ROUTE_FILE);
  return body.draft.id;
}

async function createPrivateRace(user: TestUser): Promise<string> {
  const draftId = await createDraft(user);
  const { body } = await user.api
    .post('/races')
    .send({ draftId, name: PRIVATE_TEXT, date: RACE_DATE });
  return body.race.id;
}

async function createRuns(user: TestUser, raceId: string) {
  const summary = buildSummary({ debrief: PRIVATE_TEXT });
  await uploadRun(user, {
    state: 'finished',
    title: PRIVATE_TEXT,
    summary,
    badgeCodes: ['first_run'],
  });
  await user.api.delete(`/runs/${randomUUID()}`).expect(204);
  const run = await uploadRun(user, { raceId, title: PRIVATE_TEXT });
  await user.api
    .post(`/runs/${run.id}/samples`)
    .send({ samples: buildSamples(run.startedAt, 3) })
    .expect(204);
  return run.id;
}

async function addSupporters(server: TestServer, user: TestUser, code: string) {
  const [supporter, blockedSupporter] = [await server.signUp(), await server.signUp()];
  const messageId = randomUUID();
  await sendMessage(server.dependencies, supporter.id, { id: messageId, code, text: PRIVATE_TEXT });
  await blockedSupporter.api.put(`/follows/${code}`).expect(200);
  await user.api.put(`/blocks/${blockedSupporter.id}`);
  return { supporter, blockedSupporter, messageId };
}

/** A user with a row in every table that holds users' data, in the middle of a shared race. */
export async function createPopulatedUser(server: TestServer) {
  const user = await server.signUp({ displayName: PRIVATE_TEXT });
  const fact = { key: 'pace', value: PRIVATE_TEXT, updatedAt: new Date().toISOString() };
  await user.api
    .put('/memory')
    .send({ facts: [fact] })
    .expect(200);
  await server.api.post('/auth/password-reset').send({ email: user.email }).expect(204);
  await server.db
    .insert(platformIdentities)
    .values({ provider: 'google', subject: randomUUID(), userId: user.id });

  const raceId = await createPrivateRace(user);
  const { body: share } = await user.api
    .put('/shares')
    .send({ raceId, isSharing: true, isInSquad: true })
    .expect(200);
  const runId = await createRuns(user, raceId);
  await server.db
    .insert(courseContributions)
    .values({ userId: user.id, raceId, raceDate: RACE_DATE });
  const position = { t: Date.now(), receivedAtMs: Date.now(), lat: 42, lon: -71.1 };
  await server.db.insert(livePositions).values({ ...position, runId, distanceM: 6, elapsedSec: 2 });

  const supporters = await addSupporters(server, user, share.code);
  return {
    user,
    raceId,
    runId,
    shareCode: share.code,
    draftId: await createDraft(user),
    ...supporters,
  };
}

export type PopulatedUser = Awaited<ReturnType<typeof createPopulatedUser>>;
