import { z } from 'zod';

import type { Callout, Course } from '../../api/types.gen';
import { zCallout, zUser } from '../../api/zod.gen';
import { runStateSchema } from '../../engine';
import { runSetupSchema, type RunSample } from '../../engine/tracking';
import { clockStateSchema } from '../monotonicClock';
import { createChunkedLog, type ChunkedLog } from '../storage/chunkedLog';
import type { DocumentStore } from '../storage/documentStore';
import { packCourse, packedCourseSchema } from '../storage/packedCourse';
import { encodedSampleSchema, encodeSample } from './sampleCodec';

/** A run has a header document from its preparation until its upload is queued. */
const HEADER_KEY_PREFIX = 'openRuns/';
const SAMPLES_PER_CHUNK = 60;
const CALLOUTS_PER_CHUNK = 20;
const CHECKPOINT_SLOTS = [0, 1];

/** What a run was started with, which suffices to rebuild it from its samples. */
const runHeaderSchema = z.object({
  id: z.string(),
  title: z.string(),
  createdAtMs: z.int(),
  race: z.object({ id: z.string(), name: z.string(), distanceM: z.number() }).nullable(),
  setup: runSetupSchema,
  settings: zUser.pick({ coachId: true, units: true, calloutFrequency: true }),
});

const checkpointSchema = z.object({
  sequence: z.int(),
  header: runHeaderSchema,
  /** The number of samples that `state` includes. */
  sampleCount: z.int(),
  /** The number of samples whose upload is queued or done. */
  queuedSampleCount: z.int(),
  /** Identifies the last state change whose upload is queued or done. */
  reportKey: z.string().nullable(),
  state: runStateSchema,
  clock: clockStateSchema.optional(),
});

export type RunHeader = z.infer<typeof runHeaderSchema>;
type Checkpoint = Omit<z.infer<typeof checkpointSchema>, 'sequence'>;

/** The stored documents of one run. */
export interface RunRecord {
  samples: ChunkedLog<RunSample>;
  callouts: ChunkedLog<Callout>;
  writeHeader(header: RunHeader, course: Course | null): Promise<void>;
  readHeader(): Promise<RunHeader | null>;
  readCourse(): Promise<Course | null>;
  /** Alternates between two slots, so that a corrupt checkpoint leaves the previous one. */
  writeCheckpoint(checkpoint: Checkpoint): Promise<void>;
  readCheckpoint(): Promise<Checkpoint | null>;
  /** Writes the chunks and the checkpoint that are only in memory. */
  flushRecord(): Promise<void>;
  /** Excludes the run from `listOpenRunIds`, and keeps its samples for upload. */
  closeRecord(): Promise<void>;
}

export interface RunStorage extends Pick<DocumentStore, 'isReadable'> {
  listOpenRunIds(): Promise<string[]>;
  getRecord(runId: string): RunRecord;
  deleteRecord(runId: string): Promise<void>;
}

function getKeyPrefix(runId: string): string {
  return `runs/${runId}/`;
}

function createRunRecord(documents: DocumentStore, runId: string): RunRecord {
  const keyPrefix = getKeyPrefix(runId);
  const headerKey = HEADER_KEY_PREFIX + runId;
  const courseKey = `${keyPrefix}course`;
  const getCheckpointKey = (sequence: number): string =>
    `${keyPrefix}checkpoint/${sequence % CHECKPOINT_SLOTS.length}`;
  const samples = createChunkedLog({
    documents,
    keyPrefix: `${keyPrefix}samples/`,
    chunkSize: SAMPLES_PER_CHUNK,
    encodeItem: encodeSample,
    itemSchema: encodedSampleSchema,
  });
  const callouts = createChunkedLog<Callout>({
    documents,
    keyPrefix: `${keyPrefix}callouts/`,
    chunkSize: CALLOUTS_PER_CHUNK,
    itemSchema: zCallout,
  });
  let lastSequence = 0;
  let isHeaderMissing = false;
  let unsavedCheckpoint: Checkpoint | null = null;

  async function writeCheckpoint(checkpoint: Checkpoint): Promise<void> {
    isHeaderMissing &&= !(await documents.writeDocument(headerKey, checkpoint.header));
    const sequence = lastSequence + 1;
    const document = { ...checkpoint, sequence };
    const isStored = await documents.writeDocument(getCheckpointKey(sequence), document);
    if (isStored) lastSequence = sequence;
    unsavedCheckpoint = isStored ? null : checkpoint;
  }

  return {
    samples,
    callouts,

    async writeHeader(header, course) {
      isHeaderMissing = !(await documents.writeDocument(headerKey, header));
      if (course) await documents.writeDocument(courseKey, packCourse(course));
    },
    readHeader: () => documents.readDocument(headerKey, runHeaderSchema),
    readCourse: () => documents.readDocument(courseKey, packedCourseSchema),

    writeCheckpoint,

    async readCheckpoint() {
      if (unsavedCheckpoint) return unsavedCheckpoint;
      const checkpoints = await Promise.all(
        CHECKPOINT_SLOTS.map((slot) =>
          documents.readDocument(getCheckpointKey(slot), checkpointSchema),
        ),
      );
      lastSequence = Math.max(...checkpoints.map((checkpoint) => checkpoint?.sequence ?? 0));
      return checkpoints.find((checkpoint) => checkpoint?.sequence === lastSequence) ?? null;
    },

    async flushRecord() {
      await samples.flushChunks();
      await callouts.flushChunks();
      if (unsavedCheckpoint) await writeCheckpoint(unsavedCheckpoint);
    },

    closeRecord: () => documents.removeDocuments([headerKey]),
  };
}

export function createRunStorage(documents: DocumentStore): RunStorage {
  // Shared so that an upload can read the chunks that only exist in memory.
  const records = new Map<string, RunRecord>();

  return {
    isReadable: documents.isReadable,

    async listOpenRunIds() {
      const keys = await documents.listKeys(HEADER_KEY_PREFIX);
      return keys.map((key) => key.slice(HEADER_KEY_PREFIX.length));
    },

    getRecord(runId) {
      const record = records.get(runId) ?? createRunRecord(documents, runId);
      records.set(runId, record);
      return record;
    },

    async deleteRecord(runId) {
      records.delete(runId);
      await documents.removeDocuments([HEADER_KEY_PREFIX + runId]);
      await documents.removeDocuments(await documents.listKeys(getKeyPrefix(runId)));
    },
  };
}
