import type { RunStore } from '../../stores/runStore';
import type { ApiClient } from '../api/apiClient';
import type { CoreServices } from '../coreServices';
import { getAffectedQueries } from '../resources/affectedQueries';
import { badgesResource } from '../resources/badges';
import { createCourseCache, type CourseCache } from '../resources/courseCache';
import { followsResource } from '../resources/follows';
import { memoryResource } from '../resources/memory';
import { profileRacesResource } from '../resources/profileRaces';
import { createResourceCache, type Resource, type ResourceCache } from '../resources/resourceCache';
import { flattenRunPages, RUN_DETAIL_QUERY_NAME, runListQuery } from '../resources/runs';
import { getRaceInboxResource, RUN_MESSAGES_QUERY_NAME, sharesResource } from '../resources/shares';
import { userResource } from '../resources/user';
import { createHeartRateService, type HeartRateService } from '../run/heartRateService';
import { hasEnded } from '../run/runState';
import { createRunStorage, type RunStorage } from '../run/runStorage';
import type { DocumentStore } from '../storage/documentStore';
import { sendWrite } from './sendWrite';
import { createSyncQueue, type SyncQueue } from './syncQueue';
import type { Write } from './writes';

const STORED_RUN_DETAIL_COUNT = 10;

/** What the services read without a screen, and what a run needs in order to work offline. */
const PREFETCHED_RESOURCES: Resource<unknown>[] = [
  userResource,
  profileRacesResource,
  memoryResource,
  badgesResource,
  followsResource,
];

/** One account's data on the phone, and its exchange with the server. */
export interface AccountData {
  courseCache: CourseCache;
  heartRateService: HeartRateService;
  resourceCache: ResourceCache;
  runStorage: RunStorage;
  syncQueue: SyncQueue;
  /** Sends the pending writes and, unless a run is active, refreshes the offline data. */
  syncAccount(): Promise<void>;
}

interface Dependencies {
  api: ApiClient;
  documents: DocumentStore;
  runStore: RunStore;
  userId: string;
  /** Awaited before a sample upload, so that spectators get the newest position first. */
  waitForLivePosition(): Promise<void>;
}

export function createAccountData(
  { platform, scheduler }: CoreServices,
  { api, documents, runStore, userId, waitForLivePosition }: Dependencies,
): AccountData {
  const resourceCache = createResourceCache({ api, documents, userId });
  const runStorage = createRunStorage(documents);
  const syncQueue = createSyncQueue({
    clock: platform.clock,
    documents,
    scheduler,
    async sendWrite(write) {
      // An ended run has no later save that would repeat its failed storage writes.
      if ('runId' in write && !isRunActive()) await runStorage.getRecord(write.runId).flushRecord();
      if (write.kind === 'uploadSamples') await waitForLivePosition();
      await sendWrite(api, runStorage, write);
    },
    onAcknowledged: commitWrite,
  });
  const heartRateService = createHeartRateService({ documents, platform, scheduler, syncQueue });
  const courseCache = createCourseCache({ documents, platform, resourceCache, isRunActive });

  function isRunActive(): boolean {
    const { run } = runStore.getState();
    return run !== null && !hasEnded(run.progress.state);
  }

  async function commitWrite(write: Write): Promise<void> {
    for (const query of getAffectedQueries(write)) await resourceCache.commitWrite(query, write);
    if (write.kind === 'deleteRun') await heartRateService.cancelBackfill(write.runId);
  }

  /** Also removes the details of a run that was deleted on another phone. */
  async function evictOldRunDetails(): Promise<void> {
    const { pendingWrites } = syncQueue.store.getState();
    const runPages = await resourceCache.readData(runListQuery, pendingWrites);
    const newestRuns = runPages ? flattenRunPages(runPages).slice(0, STORED_RUN_DETAIL_COUNT) : [];
    const keptIds = newestRuns.map(({ id }) => id);
    await resourceCache.evictStoredData(RUN_DETAIL_QUERY_NAME, keptIds);
    await resourceCache.evictStoredData(RUN_MESSAGES_QUERY_NAME, keptIds);
  }

  /** Downloads the pinned messages and spots of each shared race, so that they play offline. */
  async function fetchRaceInboxes(): Promise<void> {
    for (const { raceId, isSharing } of await resourceCache.fetchData(sharesResource)) {
      if (raceId && isSharing) await resourceCache.fetchData(getRaceInboxResource(raceId), 0);
    }
  }

  async function refreshOfflineData(): Promise<void> {
    await Promise.allSettled([
      ...PREFETCHED_RESOURCES.map((each) => resourceCache.fetchData(each)),
      fetchRaceInboxes(),
    ]);
    await courseCache.syncCourses();
  }

  async function syncAccount(): Promise<void> {
    await syncQueue.flushQueue();
    if (isRunActive()) return;
    await Promise.all([heartRateService.uploadLateReadings(), refreshOfflineData()]);
  }

  resourceCache.subscribeToData(runListQuery, () => void evictOldRunDetails());

  return { courseCache, heartRateService, resourceCache, runStorage, syncQueue, syncAccount };
}
