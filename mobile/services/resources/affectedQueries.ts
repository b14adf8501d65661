import { hasEnded } from '../run/runState';
import type { Write } from '../sync/writes';
import { badgesResource } from './badges';
import { followsResource } from './follows';
import { memoryResource } from './memory';
import { profileRacesResource } from './profileRaces';
import type { CachedQuery } from './resourceCache';
import { getRunDetailResource, runListQuery } from './runs';
import { blockedSupportersResource, sharesResource } from './shares';
import { userResource } from './user';

function getRunQueries(runId: string): CachedQuery<unknown>[] {
  return [getRunDetailResource(runId), runListQuery, badgesResource];
}

/** The cached queries whose server data `write` changes. */
export function getAffectedQueries(write: Write): CachedQuery<unknown>[] {
  switch (write.kind) {
    case 'updateAccount':
      return [userResource];
    case 'saveProfileRace':
    case 'removeProfileRace':
      return [profileRacesResource];
    case 'saveRun':
      return hasEnded(write.run.state) ? getRunQueries(write.runId) : [];
    case 'renameRun':
    case 'deleteRun':
      return getRunQueries(write.runId);
    case 'backfillHeartRate':
      return [getRunDetailResource(write.runId)];
    case 'uploadSamples':
    case 'pruneRun':
    case 'saveReceipt':
      return [];
    case 'saveMemory':
    case 'deleteMemoryFact':
    case 'resetMemory':
      return [memoryResource];
    case 'saveShare':
      return [sharesResource];
    case 'blockSupporter':
    case 'unblockSupporter':
      return [blockedSupportersResource, sharesResource];
    case 'saveSpot':
    case 'unfollowRunner':
      return [followsResource];
  }
}
