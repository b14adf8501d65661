import type { Course, Race } from '../../api/types.gen';
import { createEngineContext } from '../../engine';
import type { CoachSettings } from '../../engine/coach/state';
import type { RunSetup } from '../../engine/tracking';
import type { Platform } from '../../platform';
import { createMonotonicClock } from '../monotonicClock';
import type { CourseCache } from '../resources/courseCache';
import { memoryResource } from '../resources/memory';
import { getRaceDetailResource } from '../resources/races';
import { DEFAULT_COACH_ID, userResource } from '../resources/user';
import type { Scheduler } from '../scheduler';
import { finalizeRun, type FinalizeDependencies } from './finalizeRun';
import { createInitialState, loadRun, type LoadedRun } from './loadRun';
import { hasEnded } from './runState';
import type { RunHeader, RunStorage } from './runStorage';

const COURSE_DOWNLOAD_TIMEOUT_MS = 5000;

const QUICK_RUN_TITLES = [
  { endHour: 4, title: 'Night Run' },
  { endHour: 12, title: 'Morning Run' },
  { endHour: 17, title: 'Afternoon Run' },
  { endHour: 21, title: 'Evening Run' },
];

/** A race, or with `race` null, a Quick Run. */
export interface RunRequest extends Partial<Omit<RunSetup, 'mode'>> {
  race: Race | null;
}

interface RunRepository {
  createRun(request: RunRequest): Promise<LoadedRun>;
  /** Finalizes the stored runs that have ended, and returns the newest one that has not. */
  loadUnfinishedRun(): Promise<LoadedRun | null>;
}

export interface RepositoryDependencies extends FinalizeDependencies {
  courseCache: CourseCache;
  platform: Platform;
  runStorage: RunStorage;
  scheduler: Scheduler;
}

function getQuickRunTitle(timestampMs: number): string {
  const hour = new Date(timestampMs).getHours();
  return QUICK_RUN_TITLES.find(({ endHour }) => hour < endHour)?.title ?? 'Night Run';
}

export function createRunRepository(dependencies: RepositoryDependencies): RunRepository {
  const { courseCache, platform, resourceCache, runStorage, scheduler, syncQueue } = dependencies;

  async function readSettings(): Promise<CoachSettings> {
    const user = await resourceCache.readData(
      userResource,
      syncQueue.store.getState().pendingWrites,
    );
    return {
      coachId: user?.coachId ?? DEFAULT_COACH_ID,
      units: user?.units ?? platform.locale.getDistanceUnits(),
      calloutFrequency: user?.calloutFrequency ?? 'normal',
    };
  }

  /** Waits up to COURSE_DOWNLOAD_TIMEOUT_MS for a course that is not stored yet. */
  async function getCourse(race: Race): Promise<Course> {
    if (!(race.id in courseCache.store.getState().versions)) {
      const download = syncQueue.flushQueue().then(courseCache.syncCourses);
      await Promise.allSettled([scheduler.applyTimeout(download, COURSE_DOWNLOAD_TIMEOUT_MS)]);
    }
    return courseCache.readCourse(race);
  }

  async function createHeader(request: RunRequest): Promise<RunHeader> {
    const { race, goalTimeSec = null, pacingStrategy = 'even', runWalk = null } = request;
    const createdAtMs = Math.round(platform.clock.getTimeMs());
    return {
      id: platform.ids.createUuid(),
      title: race?.name ?? getQuickRunTitle(createdAtMs),
      createdAtMs,
      race: race && { id: race.id, name: race.name, distanceM: race.distanceM },
      setup: { mode: race ? 'race' : 'quick', goalTimeSec, pacingStrategy, runWalk },
      settings: await readSettings(),
    };
  }

  async function createRun(request: RunRequest): Promise<LoadedRun> {
    const course = request.race && (await getCourse(request.race));
    const header = await createHeader(request);
    const { pendingWrites } = syncQueue.store.getState();
    const memory = await resourceCache.readData(memoryResource, pendingWrites);
    const record = runStorage.getRecord(header.id);
    await record.writeHeader(header, course);
    return {
      header,
      record,
      context: createEngineContext(course),
      clock: createMonotonicClock(platform.clock),
      state: createInitialState(header, memory ?? []),
      queuedSampleCount: 0,
      reportKey: null,
    };
  }

  async function readCachedCourse(raceId: string): Promise<Course | null> {
    return (await resourceCache.readData(getRaceDetailResource(raceId)))?.course ?? null;
  }

  async function loadUnfinishedRun(): Promise<LoadedRun | null> {
    const unfinishedRuns: LoadedRun[] = [];
    for (const runId of await runStorage.listOpenRunIds()) {
      const run = await loadRun(runStorage.getRecord(runId), platform.clock, readCachedCourse);
      if (!run) continue;
      if (hasEnded(run.state.tracking.status)) await finalizeRun(run, dependencies);
      else unfinishedRuns.push(run);
    }
    return unfinishedRuns.sort((a, b) => b.header.createdAtMs - a.header.createdAtMs)[0] ?? null;
  }

  return { createRun, loadUnfinishedRun };
}
