import type { RunnerStatus, SpectatorMessage, Supporter } from '../../api/types.gen';
import type { Callout } from '../../engine';
import type { Unsubscribe } from '../../platform/common';
import { createRunnerStore, type RunnerStore } from '../../stores/liveStores';
import type { RunSnapshot } from '../../stores/runStore';
import { toIsoString } from '../isoTime';
import {
  getRunMessagesResource,
  selectShare,
  sharesResource,
  type LocalShare,
} from '../resources/shares';
import { hasEnded } from '../run/runState';
import type { LiveDependencies } from './dependencies';
import { startPositionPublisher, type PositionPublisher } from './positionPublisher';
import { openRunInbox, type RunInbox } from './runInbox';

/** Follows the active run. It uses the network only while sharing is on. */
export interface RunnerClient {
  store: RunnerStore;
  /** Silences the supporter at once, and ends their access as soon as the server is reached. */
  blockSupporter(supporter: Supporter): Promise<void>;
  waitForPosition(): Promise<void>;
  startClient(): Unsubscribe[];
}

interface TrackedRun {
  snapshot: RunSnapshot;
  inbox: RunInbox;
  publisher: PositionPublisher | null;
}

/** Excludes blocked senders, and pinned messages that have not been spoken. */
export function selectVisibleMessages(
  messages: SpectatorMessage[],
  blockedSenderIds: string[],
): SpectatorMessage[] {
  return messages.filter(
    ({ senderId, pinnedDistM, spokenAt }) =>
      !blockedSenderIds.includes(senderId) && (pinnedDistM === null || spokenAt !== null),
  );
}

export function createRunnerClient(dependencies: LiveDependencies): RunnerClient {
  const { resourceCache, runController, runStore, syncQueue } = dependencies;
  const store = createRunnerStore();
  let trackedRun: TrackedRun | null = null;

  /** Includes pending writes, so that turning sharing off needs no connection. */
  function getShare({ snapshot }: TrackedRun): LocalShare {
    const shares = resourceCache.queryClient.getQueryData<LocalShare[]>(sharesResource.queryKey);
    const { pendingWrites } = syncQueue.store.getState();
    const localShares = resourceCache.applyWrites(sharesResource, shares, pendingWrites);
    return selectShare(localShares, snapshot.raceId);
  }

  function applyStatus(run: TrackedRun, { code, isSharing, spots }: RunnerStatus): void {
    run.inbox.setSpots(spots);
    const share = getShare(run);
    const isCacheOutdated = share.code !== code || share.isSharing !== isSharing;
    if (isCacheOutdated) void Promise.allSettled([resourceCache.fetchData(sharesResource, 0)]);
  }

  function updatePublisher(): void {
    const run = trackedRun;
    if (!run) return;
    if (getShare(run).isSharing) {
      run.publisher ??= startPositionPublisher(dependencies, {
        store,
        getRun: () => run.snapshot,
        getCursor: run.inbox.getCursor,
        onStatus: (status) => applyStatus(run, status),
      });
    } else {
      run.publisher?.stopPublishing();
      run.publisher = null;
    }
  }

  /** Lets the summary list the messages without a connection. */
  function cacheMessages({ id, coach }: RunSnapshot): void {
    const { blockedSenderIds } = coach.supporters;
    const messages = selectVisibleMessages(store.getState().messages, blockedSenderIds);
    if (messages.length > 0) void resourceCache.storeData(getRunMessagesResource(id), messages);
  }

  function detachRun(): void {
    trackedRun?.publisher?.stopPublishing();
    trackedRun?.inbox.closeInbox();
    trackedRun = null;
  }

  function trackRun(snapshot: RunSnapshot | null): void {
    if (!snapshot || hasEnded(snapshot.progress.state)) {
      if (snapshot) cacheMessages(snapshot);
      detachRun();
    } else if (trackedRun) {
      trackedRun.snapshot = snapshot;
    } else {
      const inbox = openRunInbox(dependencies, snapshot, store);
      trackedRun = { snapshot, inbox, publisher: null };
      updatePublisher();
    }
  }

  function reportSpokenMessage({ messageId, timestampMs }: Callout): void {
    if (!messageId) return;
    const receipt = { messageIds: [messageId], spokenAt: toIsoString(timestampMs) };
    trackedRun?.inbox.markSpoken(messageId, receipt.spokenAt);
    void syncQueue.enqueueWrite({ kind: 'saveReceipt', receipt });
  }

  return {
    store,

    async blockSupporter(supporter) {
      await Promise.all([
        runController.dispatchEvent({ type: 'blockSender', senderId: supporter.id }),
        syncQueue.enqueueWrite({ kind: 'blockSupporter', supporter }),
      ]);
    },

    waitForPosition: async () => trackedRun?.publisher?.waitForPosition(),

    startClient() {
      resourceCache.subscribeToData(sharesResource, updatePublisher);
      void resourceCache.restoreData(sharesResource);
      return [
        runStore.subscribe(({ run }) => trackRun(run)),
        runController.subscribe({ onCalloutSpoken: reportSpokenMessage }),
        syncQueue.store.subscribe(updatePublisher),
        detachRun,
      ];
    },
  };
}
