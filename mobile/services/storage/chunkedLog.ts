import { z } from 'zod';

import type { DocumentStore } from './documentStore';

/** An append-only list that is stored in chunks, so the cost of a write is bounded. */
export interface ChunkedLog<Item> {
  getLength(): number;
  /** Finds the end of the stored log. Required before appending to an existing log. */
  restoreTail(): Promise<void>;
  appendItem(item: Item): void;
  /** A chunk that cannot be written stays readable in memory and is written by a later flush. */
  flushChunks(): Promise<void>;
  /** The items from `fromIndex` up to but excluding `toIndex`, less those of corrupt chunks. */
  readRange(fromIndex: number, toIndex?: number): Promise<Item[]>;
  readAll(): Promise<Item[]>;
}

interface ChunkedLogOptions<Item> {
  documents: DocumentStore;
  keyPrefix: string;
  chunkSize: number;
  /** The default stores `item` unchanged. */
  encodeItem?(item: Item): unknown;
  /** Validates and decodes the output of `encodeItem`. */
  itemSchema: z.ZodType<Item>;
}

export function createChunkedLog<Item>(options: ChunkedLogOptions<Item>): ChunkedLog<Item> {
  const { documents, keyPrefix, chunkSize, encodeItem = (item) => item, itemSchema } = options;
  const chunkSchema = z.array(itemSchema);
  // Both hold encoded items, so that rewriting the tail does not encode it again.
  const unsavedChunks = new Map<number, unknown[]>();
  let tailItems: unknown[] = [];
  let tailIndex = 0;

  const getLength = (): number => tailIndex * chunkSize + tailItems.length;

  async function readChunk(chunkIndex: number): Promise<Item[]> {
    const unsavedItems = unsavedChunks.get(chunkIndex);
    if (unsavedItems) return chunkSchema.safeParse(unsavedItems).data ?? [];
    return (await documents.readDocument(keyPrefix + chunkIndex, chunkSchema)) ?? [];
  }

  async function findTailIndex(): Promise<number> {
    const keys = await documents.listKeys(keyPrefix);
    return Math.max(tailIndex, ...keys.map((key) => Number(key.slice(keyPrefix.length))));
  }

  async function readRange(fromIndex: number, toIndex = getLength()): Promise<Item[]> {
    const items: Item[] = [];
    for (let index = Math.floor(fromIndex / chunkSize); index * chunkSize < toIndex; index++) {
      const offset = index * chunkSize;
      const chunk = await readChunk(index);
      items.push(...chunk.slice(Math.max(0, fromIndex - offset), toIndex - offset));
    }
    return items;
  }

  return {
    getLength,
    readRange,

    async restoreTail() {
      tailIndex = await findTailIndex();
      tailItems = (await readChunk(tailIndex)).map(encodeItem);
    },

    appendItem(item) {
      if (tailItems.length >= chunkSize) {
        tailIndex += 1;
        tailItems = [];
      }
      tailItems = [...tailItems, encodeItem(item)];
      unsavedChunks.set(tailIndex, tailItems);
    },

    async flushChunks() {
      for (const [chunkIndex, items] of [...unsavedChunks]) {
        if (!(await documents.writeDocument(keyPrefix + chunkIndex, items))) return;
        if (unsavedChunks.get(chunkIndex) === items) unsavedChunks.delete(chunkIndex);
      }
    },

    readAll: async () => readRange(0, ((await findTailIndex()) + 1) * chunkSize),
  };
}
