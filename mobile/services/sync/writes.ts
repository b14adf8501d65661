import { z } from 'zod';

import {
  zAccountUpdate,
  zCoachMemory,
  zHeartRateBackfill,
  zMessageReceipt,
  zProfileRaceUpdate,
  zRace,
  zRunUpload,
  zShareUpdate,
  zSupporter,
} from '../../api/zod.gen';

/** Ten minutes of samples, which a weak connection sends within the request timeout. */
export const MAX_BATCH_SAMPLE_COUNT = 600;

const runId = z.string();

export const writeSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('updateAccount'), update: zAccountUpdate }),
  z.object({
    kind: z.literal('saveProfileRace'),
    race: zRace,
    update: zProfileRaceUpdate,
    addedAt: z.string(),
  }),
  z.object({ kind: z.literal('removeProfileRace'), raceId: z.string() }),
  z.object({ kind: z.literal('saveRun'), runId, run: zRunUpload }),
  // The samples stay in the run's storage; the write names a half-open range of them.
  z.object({ kind: z.literal('uploadSamples'), runId, fromIndex: z.int(), toIndex: z.int() }),
  // Local only: deletes the run's samples from the phone once the writes before it have been sent.
  z.object({ kind: z.literal('pruneRun'), runId }),
  z.object({ kind: z.literal('backfillHeartRate'), runId, backfill: zHeartRateBackfill }),
  z.object({ kind: z.literal('renameRun'), runId, title: z.string(), updatedAt: z.string() }),
  z.object({ kind: z.literal('deleteRun'), runId }),
  z.object({ kind: z.literal('saveMemory'), facts: z.array(zCoachMemory) }),
  z.object({ kind: z.literal('deleteMemoryFact'), key: z.string() }),
  z.object({ kind: z.literal('resetMemory'), resetAt: z.string() }),
  z.object({ kind: z.literal('saveShare'), update: zShareUpdate }),
  z.object({ kind: z.literal('blockSupporter'), supporter: zSupporter }),
  z.object({ kind: z.literal('unblockSupporter'), supporter: zSupporter }),
  z.object({ kind: z.literal('saveReceipt'), receipt: zMessageReceipt }),
  z.object({ kind: z.literal('saveSpot'), code: z.string(), distM: z.number().nullable() }),
  z.object({ kind: z.literal('unfollowRunner'), code: z.string() }),
]);

/** An idempotent change to send to the server. */
export type Write = z.infer<typeof writeSchema>;

/** Writes with the same key are sent in order; a failing write delays no other key. */
export function getOrderingKey(write: Write): string {
  switch (write.kind) {
    case 'updateAccount':
      return 'account';
    case 'saveProfileRace':
      return `race/${write.race.id}`;
    case 'removeProfileRace':
      return `race/${write.raceId}`;
    case 'saveMemory':
    case 'deleteMemoryFact':
    case 'resetMemory':
      return 'memory';
    case 'saveShare':
      return `share/${write.update.raceId}`;
    case 'blockSupporter':
    case 'unblockSupporter':
      return `supporter/${write.supporter.id}`;
    case 'saveReceipt':
      return 'receipts';
    case 'saveSpot':
    case 'unfollowRunner':
      return `follow/${write.code}`;
    default:
      return `run/${write.runId}`;
  }
}

/** Whether `write` makes every earlier write with its ordering key unnecessary. */
export function supersedesEarlierWrites({ kind }: Write): boolean {
  return (
    kind === 'deleteRun' ||
    kind === 'removeProfileRace' ||
    kind === 'resetMemory' ||
    kind === 'blockSupporter'
  );
}

/** Such a write precedes all others, because an earlier upload would reveal the finished run. */
export function endsViewerAccess(write: Write): boolean {
  return write.kind === 'blockSupporter' || (write.kind === 'saveShare' && !write.update.isSharing);
}

/**
 * One write with the effect of two that share an ordering key, or null if both must be sent.
 * `mayBeSent` is true if the server may already have received `earlier`.
 */
export function mergeWrites(earlier: Write, later: Write, mayBeSent: boolean): Write | null {
  if (earlier.kind === 'uploadSamples' && later.kind === 'uploadSamples') {
    const isContinuation =
      later.fromIndex >= earlier.fromIndex && later.fromIndex <= earlier.toIndex;
    const toIndex = Math.max(earlier.toIndex, later.toIndex);
    // The server recognizes a repeated batch only if it is unchanged.
    const maxToIndex = mayBeSent ? earlier.toIndex : earlier.fromIndex + MAX_BATCH_SAMPLE_COUNT;
    return isContinuation && toIndex <= maxToIndex ? { ...earlier, toIndex } : null;
  }
  if (earlier.kind === 'saveShare' && later.kind === 'saveShare') {
    return { ...later, update: { ...earlier.update, ...later.update } };
  }
  const isReplaceable = later.kind === 'saveRun' || later.kind === 'backfillHeartRate';
  return isReplaceable && earlier.kind === later.kind ? later : null;
}
