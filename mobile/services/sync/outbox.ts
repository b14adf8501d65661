import { createSerialExecutor } from '../serialExecutor';
import type { DocumentStore } from '../storage/documentStore';
import {
  getOrderingKey,
  mergeWrites,
  supersedesEarlierWrites,
  writeSchema,
  type Write,
} from './writes';

const KEY_PREFIX = 'outbox/';

export interface OutboxEntry {
  sequence: number;
  write: Write;
}

/** The ordered, durable list of pending writes. Each entry is one document. */
export interface Outbox {
  getEntries(): OutboxEntry[];
  /** New entries are numbered from `minSequence` or after the stored ones, whichever is higher. */
  restoreEntries(minSequence: number): Promise<void>;
  /** Takes effect at once, and resolves with whether every entry is in storage. */
  addWrite(write: Write): Promise<boolean>;
  /** Repeats failed writes, and resolves with whether every entry is in storage. */
  saveEntries(): Promise<boolean>;
  /** Has no effect if a later write was merged into `entry` meanwhile. */
  removeEntry(entry: OutboxEntry): Promise<void>;
}

export function createOutbox(
  documents: DocumentStore,
  onChange: (writes: Write[]) => void,
): Outbox {
  const runSerially = createSerialExecutor();
  const storedEntries = new Map<number, OutboxEntry>();
  let entries: OutboxEntry[] = [];
  let nextSequence = 0;

  function setEntries(newEntries: OutboxEntry[]): void {
    entries = newEntries;
    onChange(entries.map(({ write }) => write));
  }

  /** Writes whatever differs from storage, which also repeats earlier writes that failed. */
  async function persistEntries(): Promise<boolean> {
    const snapshot = entries;
    for (const entry of snapshot) {
      if (storedEntries.get(entry.sequence) === entry) continue;
      if (!(await documents.writeDocument(KEY_PREFIX + entry.sequence, entry.write))) return false;
      storedEntries.set(entry.sequence, entry);
    }
    const sequences = new Set(snapshot.map(({ sequence }) => sequence));
    const staleSequences = [...storedEntries.keys()].filter((sequence) => !sequences.has(sequence));
    await documents.removeDocuments(staleSequences.map((sequence) => KEY_PREFIX + sequence));
    staleSequences.forEach((sequence) => storedEntries.delete(sequence));
    return true;
  }

  function getEntriesWith(write: Write): OutboxEntry[] {
    const orderingKey = getOrderingKey(write);
    const relatedEntries = entries.filter((entry) => getOrderingKey(entry.write) === orderingKey);
    for (const relatedEntry of relatedEntries) {
      const mergedWrite = mergeWrites(
        relatedEntry.write,
        write,
        relatedEntry === relatedEntries[0],
      );
      if (!mergedWrite) continue;
      const mergedEntry = { sequence: relatedEntry.sequence, write: mergedWrite };
      return entries.map((entry) => (entry === relatedEntry ? mergedEntry : entry));
    }
    const supersededEntries = supersedesEarlierWrites(write) ? relatedEntries : [];
    const keptEntries = entries.filter((entry) => !supersededEntries.includes(entry));
    return [...keptEntries, { sequence: nextSequence++, write }];
  }

  async function readEntry(sequence: number): Promise<OutboxEntry[]> {
    const write = await documents.readDocument(KEY_PREFIX + sequence, writeSchema);
    return write ? [{ sequence, write }] : [];
  }

  return {
    getEntries: () => entries,

    async restoreEntries(minSequence) {
      const keys = await documents.listKeys(KEY_PREFIX);
      const sequences = keys.map((key) => Number(key.slice(KEY_PREFIX.length)));
      nextSequence = Math.max(minSequence, ...sequences.map((sequence) => sequence + 1));
      setEntries((await Promise.all(sequences.sort((a, b) => a - b).map(readEntry))).flat());
      entries.forEach((entry) => storedEntries.set(entry.sequence, entry));
    },

    addWrite(write) {
      setEntries(getEntriesWith(write));
      return runSerially(persistEntries);
    },

    saveEntries: () => runSerially(persistEntries),

    async removeEntry(removedEntry) {
      setEntries(entries.filter((entry) => entry !== removedEntry));
      await runSerially(persistEntries);
    },
  };
}
