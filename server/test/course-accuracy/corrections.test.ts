import { spawnSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { addHours } from 'date-fns/addHours';
import { eq } from 'drizzle-orm';
import { beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import { courseObservations } from '../../src/db/schema/course-accuracy.js';
import { runs } from '../../src/db/schema/runs.js';
import { users } from '../../src/db/schema/users.js';
import { aggregateCourseData } from '../../src/modules/course-accuracy/aggregation.js';
import { listPendingRaceDays } from '../../src/modules/course-accuracy/collection.js';
import {
  applyCorrection,
  listPendingCorrections,
  rejectCorrection,
} from '../../src/modules/course-accuracy/review.js';
import { getDistanceM, getPositionAt } from '../../src/modules/courses/polyline.js';
import type { Course } from '../../src/modules/courses/schemas.js';
import { getPosition } from '../support/route-files.js';
import { startTestServer } from '../support/server.js';
import {
  createRace,
  finishField,
  finishRace,
  SHIFTED_CORNERS,
  simulateSamples,
} from './support.js';

const server = await startTestServer();
const { db } = server;

const runJob = () => aggregateCourseData(db, addHours(new Date(), 1));

function readObservations(raceId: string) {
  return db.select().from(courseObservations).where(eq(courseObservations.raceId, raceId));
}

async function countRuns(raceId: string) {
  const cells = (await readObservations(raceId)).filter(({ distM }) => distM === 500);
  return cells.reduce((total, { runCount }) => total + runCount, 0);
}

async function listCorrections(raceId: string) {
  return (await listPendingCorrections(db)).filter((correction) => correction.raceId === raceId);
}

async function proposeStation() {
  const raceId = await createRace(server);
  await finishField(server, raceId, 5, { walksM: [4200] });
  await runJob();
  const [correction] = await listCorrections(raceId);
  return correction!;
}

describe('a race with a shifted segment and an unlisted station', () => {
  let original: Course;
  let unreviewed: Course;
  let corrected: Course;

  beforeAll(async () => {
    const raceId = await createRace(server);
    const user = await server.signUp();
    await user.api.post('/profile/races').send({ raceId });
    const fetchCourse = async () => (await user.api.get(`/races/${raceId}`)).body.course;
    original = await fetchCourse();
    // The detour adds 120 m, so these runners walk at 4,300 m of the course.
    await finishField(server, raceId, 8, { corners: SHIFTED_CORNERS, walksM: [4420] });
    await runJob();
    unreviewed = await fetchCourse();
    await Promise.all((await listCorrections(raceId)).map(({ id }) => applyCorrection(db, id)));
    corrected = await fetchCourse();
  });

  it('stays unchanged until an operator applies the corrections', () => {
    expect(unreviewed).toEqual(original);
  });

  it('gets a new course version', () => {
    expect(corrected.version).not.toBe(original.version);
  });

  it.each([3400, 3600, 3800])('recovers the real street within 6 m at %i m', (distM) => {
    const realPosition = getPosition([distM - 3000, 3060]);
    expect(getDistanceM(getPositionAt(corrected.points, distM), realPosition)).toBeLessThan(6);
  });

  it('keeps the rest of the route', () => {
    const listOutside = ({ points }: Course) =>
      points.filter(({ distM }) => distM <= 3300 || distM >= 3900);
    expect(listOutside(corrected)).toEqual(listOutside(original));
  });

  it('adds the station to the listed one', () => {
    const stations = corrected.pois.filter(({ kind }) => kind === 'water');
    expect(stations.map(({ distM }) => distM)).toEqual([2500, 4300]);
  });
});

describe('observations', () => {
  it('hold a cell, its counts and the race date, and nothing else', async () => {
    const { raceId } = await proposeStation();
    const [observation] = await readObservations(raceId);
    expect(observation).toEqual({
      raceId,
      raceDate: '2026-05-02',
      distM: expect.any(Number),
      lat: expect.any(Number),
      lon: expect.any(Number),
      runCount: expect.any(Number),
      walkingCount: expect.any(Number),
    });
  });

  it('are not stored until five runs can be summed', async () => {
    const raceId = await createRace(server);
    await finishField(server, raceId, 4);
    await finishRace(await server.signUp(), raceId, []);
    await runJob();
    expect(await readObservations(raceId)).toEqual([]);
  });

  it('leave out a user whose switch is off', async () => {
    const raceId = await createRace(server);
    await finishField(server, raceId, 5);
    await finishRace(
      await server.signUp({ contributesCourseData: false }),
      raceId,
      simulateSamples(5),
    );
    await runJob();
    expect(await countRuns(raceId)).toBe(5);
  });

  it('count one run for each account', async () => {
    const raceId = await createRace(server);
    const user = await server.signUp();
    for (let seed = 0; seed < 5; seed += 1) await finishRace(user, raceId, simulateSamples(seed));
    await runJob();
    expect(await readObservations(raceId)).toEqual([]);
  });

  it('count each run once across several jobs', async () => {
    const { raceId } = await proposeStation();
    await finishField(server, raceId, 5);
    await runJob();
    expect(await countRuns(raceId)).toBe(10);
  });

  it('come from at most 1,000 runs of a race day in one job', async () => {
    const raceId = await createRace(server);
    const ids = Array.from({ length: 1001 }, () => randomUUID());
    const run = {
      raceId,
      mode: 'race',
      state: 'finished',
      isComplete: true,
      title: 'Race',
      startedAt: new Date(),
    } as const;
    await db.insert(users).values(ids.map((id) => ({ id, displayName: 'Runner' })));
    await db.insert(runs).values(ids.map((id) => ({ ...run, id, userId: id })));
    onTestFinished(async () => void (await db.delete(runs).where(eq(runs.raceId, raceId))));

    const raceDays = await listPendingRaceDays(db, addHours(new Date(), 1));
    expect(raceDays.find((raceDay) => raceDay.raceId === raceId)?.pendingRuns).toHaveLength(1000);
  });

  it('come only from catalog races', async () => {
    const raceId = await createRace(server, 'demo');
    await finishField(server, raceId, 5);
    await runJob();
    expect(await readObservations(raceId)).toEqual([]);
  });
});

describe('course:review', () => {
  function runReview(...args: string[]) {
    return spawnSync(process.execPath, ['--import', 'tsx', 'src/cli/course-review.ts', ...args], {
      encoding: 'utf8',
      env: { ...process.env, DATABASE_URL: server.dependencies.config.databaseUrl },
    });
  }

  it('lists a correction with its evidence', async () => {
    const { id, raceId } = await proposeStation();
    const line = runReview()
      .stdout.split('\n')
      .find((text) => text.startsWith(`${id}  ${raceId}`));
    expect(line).toContain('5 of 5 runners walked at 2.6 mi (4.2 km), where no station is listed');
  });

  it('refuses to apply a correction twice', async () => {
    const { id } = await proposeStation();
    await applyCorrection(db, id);
    await expect(applyCorrection(db, id)).rejects.toThrow(`No pending correction has id ${id}`);
  });

  it('does not propose a rejected correction again', async () => {
    const { id, raceId } = await proposeStation();
    await rejectCorrection(db, id);
    await finishField(server, raceId, 5, { walksM: [4200] });
    await runJob();
    expect(await listCorrections(raceId)).toEqual([]);
  });
});
