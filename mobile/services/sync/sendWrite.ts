import { gzipSync, strToU8 } from 'fflate';

import * as sdk from '../../api/sdk.gen';
import { toTrackSample } from '../../engine/tracking';
import type { ApiClient, Operation } from '../api/apiClient';
import type { RunStorage } from '../run/runStorage';
import type { Write } from './writes';

type SampleUpload = Extract<Write, { kind: 'uploadSamples' }>;
type SelfContainedWrite = Exclude<Write, { kind: 'uploadSamples' | 'pruneRun' }>;

const GZIP_OPTIONS = {
  headers: { 'Content-Encoding': 'gzip' },
  // Level 1, because compression blocks the JavaScript thread and higher levels save little.
  bodySerializer: (body: unknown): Uint8Array =>
    gzipSync(strToU8(JSON.stringify(body)), { level: 1 }),
};

function getOperation(write: SelfContainedWrite): Operation<unknown> {
  return (options) => {
    switch (write.kind) {
      case 'updateAccount':
        return sdk.updateAccount({ ...options, body: write.update });
      case 'saveProfileRace':
        return sdk.saveProfileRace({ ...options, body: write.update });
      case 'removeProfileRace':
        return sdk.removeProfileRace({ ...options, path: { raceId: write.raceId } });
      case 'saveRun':
        return sdk.saveRun({ ...options, body: write.run });
      case 'backfillHeartRate':
        return sdk.backfillHeartRate({
          ...options,
          path: { id: write.runId },
          body: write.backfill,
        });
      case 'renameRun': {
        const { runId, title, updatedAt } = write;
        return sdk.renameRun({ ...options, path: { id: runId }, body: { title, updatedAt } });
      }
      case 'deleteRun':
        return sdk.deleteRun({ ...options, path: { id: write.runId } });
      case 'saveMemory':
        return sdk.saveMemory({ ...options, body: { facts: write.facts } });
      case 'deleteMemoryFact':
        return sdk.deleteMemoryFact({ ...options, path: { key: write.key } });
      case 'resetMemory':
        return sdk.resetMemory({ ...options, query: { resetAt: write.resetAt } });
      case 'saveShare':
        return sdk.saveShare({ ...options, body: write.update });
      case 'blockSupporter':
      case 'unblockSupporter':
        return sdk[write.kind]({ ...options, path: { supporterId: write.supporter.id } });
      case 'saveReceipt':
        return sdk.saveMessageReceipt({ ...options, body: write.receipt });
      case 'saveSpot': {
        const { code, distM } = write;
        return sdk.saveSupporterSpot({ ...options, path: { code }, body: { distM } });
      }
      case 'unfollowRunner':
        return sdk.unfollowRunner({ ...options, path: { code: write.code } });
    }
  };
}

async function uploadSamples(
  api: ApiClient,
  runStorage: RunStorage,
  { runId, fromIndex, toIndex }: SampleUpload,
): Promise<void> {
  const samples = await runStorage.getRecord(runId).samples.readRange(fromIndex, toIndex);
  // A corrupt chunk is skipped, but unreadable storage may recover.
  if (samples.length < toIndex - fromIndex && !(await runStorage.isReadable())) {
    throw new Error(`Samples ${fromIndex} to ${toIndex} of run ${runId} are unreadable`);
  }
  if (samples.length === 0) return;
  const body = { samples: samples.map(toTrackSample) };
  await api.sendRequest((options) =>
    sdk.uploadSamples({ ...options, ...GZIP_OPTIONS, path: { id: runId }, body }),
  );
}

export async function sendWrite(
  api: ApiClient,
  runStorage: RunStorage,
  write: Write,
): Promise<void> {
  if (write.kind === 'uploadSamples') return uploadSamples(api, runStorage, write);
  if (write.kind === 'pruneRun') return runStorage.deleteRecord(write.runId);
  if (write.kind === 'deleteRun') await runStorage.deleteRecord(write.runId);
  await api.sendRequest(getOperation(write));
}
