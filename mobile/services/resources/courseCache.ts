import { z } from 'zod';

import type { Course, Race } from '../../api/types.gen';
import type { Platform } from '../../platform';
import { createCourseStore, type CourseStore } from '../../stores/courseStore';
import { logFailure } from '../logFailure';
import { createSerialExecutor } from '../serialExecutor';
import type { DocumentStore } from '../storage/documentStore';
import { profileRacesResource } from './profileRaces';
import { getRaceDetailResource, RACE_DETAIL_QUERY_NAME } from './races';
import type { ResourceCache } from './resourceCache';

const VERSIONS_KEY = 'courseVersions';

const versionsSchema = z.record(z.string(), z.string());

/** Keeps the course and the map tiles of each profile race on the phone. */
export interface CourseCache {
  store: CourseStore;
  /** Downloads new versions and deletes removed races. Does nothing during a run; never rejects. */
  syncCourses(): Promise<void>;
  /** The best course that the phone has for `race`. Uses no network. */
  readCourse(race: Race): Promise<Course>;
  openCache(): Promise<void>;
  deleteTilePacks(): Promise<void>;
}

interface Dependencies {
  documents: DocumentStore;
  platform: Pick<Platform, 'appState' | 'map'>;
  resourceCache: ResourceCache;
  isRunActive(): boolean;
}

function getTilePackName(raceId: string, version: string): string {
  return `${raceId}@${version}`;
}

/** Lets a race whose course was never downloaded still be coached by distance. */
function createFallbackCourse(race: Race): Course {
  const { id: raceId, distanceM } = race;
  return {
    raceId,
    version: race.courseVersion,
    distanceM,
    geometry: 'outline',
    points: [
      { raceId, seq: 0, lat: race.startLat, lon: race.startLon, distM: 0, eleM: null },
      { raceId, seq: 1, lat: race.finishLat, lon: race.finishLon, distM: distanceM, eleM: null },
    ],
    elevation: [],
    elevationGainM: null,
    pois: [],
    hills: [],
    historicalSplits: [],
    aidStatus: 'unknown',
    notes: {},
    sources: [],
  };
}

export function createCourseCache(dependencies: Dependencies): CourseCache {
  const { documents, platform, resourceCache, isRunActive } = dependencies;
  const { appState, map } = platform;
  const store = createCourseStore();
  const runCourseTask = createSerialExecutor();
  // Tiles take minutes, so a course download does not wait behind them.
  const runTileTask = createSerialExecutor();

  async function setVersions(versions: Record<string, string>): Promise<void> {
    store.setState({ versions });
    await documents.writeDocument(VERSIONS_KEY, versions);
  }

  async function downloadCourse(raceId: string): Promise<void> {
    const resource = getRaceDetailResource(raceId);
    // A request that began before the race was added would return its preview.
    await resourceCache.queryClient.cancelQueries({ queryKey: resource.queryKey });
    const detail = await resourceCache.fetchData(resource, 0);
    if (!(await resourceCache.storeData(resource, detail))) return;
    await setVersions({ ...store.getState().versions, [raceId]: detail.course.version });
  }

  async function deleteOtherCourses(raceIds: string[]): Promise<void> {
    const entries = Object.entries(store.getState().versions);
    const keptEntries = entries.filter(([raceId]) => raceIds.includes(raceId));
    if (keptEntries.length === entries.length) return;
    await setVersions(Object.fromEntries(keptEntries));
    await resourceCache.evictStoredData(RACE_DETAIL_QUERY_NAME, raceIds);
    void resourceCache.queryClient.invalidateQueries({ queryKey: [RACE_DETAIL_QUERY_NAME] });
  }

  async function syncTilePacks(): Promise<void> {
    const entries = Object.entries(store.getState().versions);
    const expectedNames = entries.map(([raceId, version]) => getTilePackName(raceId, version));
    const storedNames = await map.listTilePacks();
    for (const name of storedNames) {
      if (!expectedNames.includes(name)) await map.deleteTilePack(name);
    }
    for (const [raceId, version] of entries) {
      const name = getTilePackName(raceId, version);
      if (storedNames.includes(name) || isRunActive()) continue;
      const detail = await resourceCache.readData(getRaceDetailResource(raceId));
      if (detail) await map.downloadTilePack(name, detail.course.points);
    }
  }

  async function syncCourses(): Promise<void> {
    const profileRaces = isRunActive() ? null : await resourceCache.readData(profileRacesResource);
    if (!profileRaces) return;
    await deleteOtherCourses(profileRaces.map(({ raceId }) => raceId));
    const { versions } = store.getState();
    const outdatedRaces = profileRaces.filter(
      ({ race }) => versions[race.id] !== race.courseVersion,
    );
    await Promise.allSettled(outdatedRaces.map(({ raceId }) => downloadCourse(raceId)));
    // Initializing Mapbox creates an Android view, which a headless launch must not do.
    if (appState.isForeground())
      runTileTask(syncTilePacks).catch(logFailure('Downloading map tiles'));
  }

  resourceCache.subscribeToData(profileRacesResource, () => void runCourseTask(syncCourses));

  return {
    store,
    syncCourses: () => runCourseTask(syncCourses),

    async readCourse(race) {
      const detail = await resourceCache.readData(getRaceDetailResource(race.id));
      if (!detail) return createFallbackCourse(race);
      // A preview's points are too sparse for course matching.
      return detail.isPreview ? { ...detail.course, geometry: 'outline' } : detail.course;
    },

    async openCache() {
      const versions = await documents.readDocument(VERSIONS_KEY, versionsSchema);
      store.setState({ versions: versions ?? {} });
    },

    async deleteTilePacks() {
      store.setState({ versions: {} });
      await syncTilePacks().catch(logFailure('Deleting map tiles'));
    },
  };
}
