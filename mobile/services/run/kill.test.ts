import fc from 'fast-check';

import type { Course } from '../../api/types.gen';
import { simulateRun } from '../../dev/simulation/simulateRun';
import type { Callout } from '../../engine';
import type { LocationSample } from '../../engine/tracking';
import type { KeyValueStorage } from '../../platform/storage';
import { buildLapCourse } from '../../test/fixtures/courses';
import { launchApp, type LaunchOptions, type TestApp } from '../../test/launchApp';
import { LONG_TEST_TIMEOUT_MS } from '../../test/longTimeout';
import { enterCorral, finishRun, launchIntoQuickRun, launchWithRace } from '../../test/startRun';

const KILL_COUNT = 200;
const MAX_LOST_SAMPLE_COUNT = 5;

const COURSE = buildLapCourse({
  pois: [1100, 2300, 3500, 4700].map((distM) => ({ kind: 'water', distM })),
  hills: [1800, 4200].map((startDistM) => ({
    startDistM,
    endDistM: startDistM + 400,
    avgGradePct: 5,
  })),
});
const SAMPLES = simulateRun({
  points: COURSE.points,
  startDistM: -30,
  phases: [{ speedMps: 3.4, untilDistM: 5500 }],
  noiseSigmaM: 3,
});

/** The app dies at whichever limit it reaches first, so also between two writes of one save. */
interface KillPoint {
  sampleCount: number;
  writeCount: number;
}

const NO_KILL: KillPoint = { sampleCount: Infinity, writeCount: Infinity };
const KILL_POINTS: KillPoint[] = fc.sample(
  fc.noBias(fc.record({ sampleCount: fc.nat(24), writeCount: fc.nat(18) })),
  { numRuns: KILL_COUNT, seed: 1 },
);

/** Lets `writeCount` writes through, and resolves at the next one, which never completes. */
function limitWrites(storage: KeyValueStorage, writeCount: number): Promise<'killed'> {
  const { setItem, multiRemove } = storage;
  let remainingCount = writeCount;
  return new Promise((resolve) => {
    const guardWrite = (write: () => Promise<void>) =>
      remainingCount-- > 0 ? write() : new Promise<void>(() => resolve('killed'));
    storage.setItem = (key, value) => guardWrite(() => setItem(key, value));
    storage.multiRemove = (keys) => guardWrite(() => multiRemove(keys));
  });
}

async function deliverSample({ platform }: TestApp, sample: LocationSample) {
  platform.clock.advanceTime(sample.timestampMs - platform.clock.getTimeMs());
  await platform.location.emitSamples([sample]);
  await platform.waitUntilIdle();
}

/** Launches the app and consumes `samples` until the kill point. */
async function runUntilKill(
  options: LaunchOptions,
  samples: LocationSample[],
  killPoint: KillPoint,
) {
  const app = await launchApp(options);
  const speakUtterance = jest.spyOn(app.services.speechQueue, 'speakUtterance');
  const killed = limitWrites(app.platform.storage, killPoint.writeCount);
  const deliveredTimesMs: number[] = [];
  while (samples.length > 0 && deliveredTimesMs.length < killPoint.sampleCount) {
    const sample = samples.shift()!;
    deliveredTimesMs.push(sample.timestampMs);
    if (await Promise.race([deliverSample(app, sample), killed])) break;
  }
  const callouts = speakUtterance.mock.calls.map(([callout]) => callout as Callout);
  return { callouts, deliveredTimesMs, relaunchOptions: app.killApp() };
}

async function recordRun(course: Course | null, killPoints: KillPoint[]) {
  const firstApp = course ? await launchWithRace(course) : await launchIntoQuickRun();
  if (course) await enterCorral(firstApp);
  const samples = [...SAMPLES];
  const launches = [];
  let options = firstApp.killApp();
  for (const killPoint of [...killPoints, NO_KILL]) {
    expect(samples).not.toEqual([]);
    const launch = await runUntilKill(options, samples, killPoint);
    launches.push(launch);
    options = launch.relaunchOptions;
  }

  const lastApp = await launchApp(options);
  await finishRun(lastApp);
  await lastApp.getAccount().syncAccount();
  const { runs, samples: uploadedSamples } = lastApp.server.data;
  const uploadedTimesMs = new Set([...uploadedSamples.get(runs[0]!.id)!.keys()].map(Date.parse));
  return { launches, uploadedTimesMs, distanceM: runs[0]!.distanceM };
}

type Recording = Awaited<ReturnType<typeof recordRun>>;

/** For each aid and hill callout, the station or hill that it announces. */
function listAnnouncedTargets({ launches }: Recording): string[] {
  const distancesM: Record<string, number[]> = {
    aid: COURSE.pois.map(({ distM }) => distM),
    hill: COURSE.hills.map(({ startDistM }) => startDistM),
  };
  return launches
    .flatMap(({ callouts }) => callouts)
    .filter(({ kind }) => kind in distancesM)
    .map(
      ({ kind, triggerDistM }) =>
        `${kind} ${distancesM[kind]!.find((distM) => distM > triggerDistM)}`,
    );
}

jest.setTimeout(LONG_TEST_TIMEOUT_MS);

describe.each([
  ['a race', COURSE, ['aid 1100', 'hill 1800', 'aid 2300', 'aid 3500', 'hill 4200', 'aid 4700']],
  ['a Quick Run', null, []],
])(`%s that is killed at ${KILL_COUNT} random points`, (_description, course, expectedTargets) => {
  let uninterrupted: Recording;
  let interrupted: Recording;

  beforeAll(async () => {
    uninterrupted = await recordRun(course, []);
    interrupted = await recordRun(course, KILL_POINTS);
  });

  it(`loses at most ${MAX_LOST_SAMPLE_COUNT} s of samples in each kill`, () => {
    const isLost = (timeMs: number) =>
      uninterrupted.uploadedTimesMs.has(timeMs) && !interrupted.uploadedTimesMs.has(timeMs);
    const lostCounts = interrupted.launches.map(
      (each) => each.deliveredTimesMs.filter(isLost).length,
    );

    expect(Math.max(...lostCounts)).toBeLessThanOrEqual(MAX_LOST_SAMPLE_COUNT);
  });

  it('ends within 10 m of the uninterrupted run', () => {
    expect(Math.abs(interrupted.distanceM - uninterrupted.distanceM)).toBeLessThan(10);
  });

  it('announces each aid station and hill once', () => {
    expect(listAnnouncedTargets(interrupted)).toEqual(expectedTargets);
  });
});

describe('a kill while a run is being finished', () => {
  const writeCounts = Array.from({ length: 24 }, (_, index) => index);

  it.each(writeCounts)('uploads the whole run once after %i writes', async (writeCount) => {
    const app = await launchIntoQuickRun();
    await app.simulator.advanceSeconds(30);
    const killed = limitWrites(app.platform.storage, writeCount);
    await Promise.race([finishRun(app).then(app.getAccount().syncAccount), killed]);

    const relaunchedApp = await launchApp(app.killApp());
    await finishRun(relaunchedApp);
    await relaunchedApp.getAccount().syncAccount();

    const { runs, samples } = app.server.data;
    expect(runs).toMatchObject([{ state: 'finished', summary: { coachId: 'hype' } }]);
    expect(samples.get(runs[0]!.id)!.size).toBeGreaterThanOrEqual(30 - MAX_LOST_SAMPLE_COUNT);
    expect([...relaunchedApp.storedItems.keys()].join()).not.toMatch(/runs\/|outbox\//i);
  });
});
