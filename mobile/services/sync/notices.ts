import type { ApiError } from '../api/errors';
import type { Write } from './writes';

export const STORAGE_FULL_NOTICE =
  'Your phone is out of storage. Free up some space or get online before you close Milecall, or your latest changes will be lost.';

/** What the runner is told when the server refuses `write`. */
export function describeRejection(write: Write, error: ApiError): string {
  switch (write.kind) {
    case 'updateAccount':
      return error.code === 'display_name_rejected'
        ? "That display name isn't allowed, so your name didn't change."
        : "Your settings couldn't be saved.";
    case 'saveProfileRace':
      return error.status === 404
        ? `${write.race.name} is no longer available.`
        : `Your changes to ${write.race.name} couldn't be saved.`;
    case 'removeProfileRace':
      return "A race couldn't be removed from your profile.";
    case 'saveRun':
      return `${write.run.title} couldn't be uploaded. It's safe on this phone, and we'll keep trying.`;
    case 'uploadSamples':
      return "Part of a run's GPS track couldn't be uploaded. Its times and splits aren't affected.";
    case 'backfillHeartRate':
      return "Your watch's heart rate couldn't be added to a run.";
    case 'renameRun':
      return `A run couldn't be renamed to “${write.title}”.`;
    case 'pruneRun':
    case 'deleteRun':
      return "A run couldn't be deleted. Please try again.";
    case 'saveMemory':
    case 'deleteMemoryFact':
    case 'resetMemory':
      return "Your coach's memory couldn't be updated.";
    case 'saveShare':
      return "Your live tracking setting couldn't be saved.";
    case 'blockSupporter':
      return `${write.supporter.displayName} couldn't be blocked.`;
    case 'unblockSupporter':
      return `${write.supporter.displayName} couldn't be unblocked.`;
    case 'saveReceipt':
      return "A supporter couldn't be told that you got their message.";
    case 'saveSpot':
      return "Your spot on the course couldn't be saved.";
    case 'unfollowRunner':
      return "A runner couldn't be unfollowed.";
  }
}
