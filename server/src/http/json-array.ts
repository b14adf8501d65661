import { setImmediate as yieldToEventLoop } from 'node:timers/promises';

/** Yields the text of one JSON array of all items, and serves other requests between chunks. */
export async function* generateJsonArray(
  chunks: Iterable<unknown[]> | AsyncIterable<unknown[]>,
): AsyncGenerator<string> {
  let separator = '';
  yield '[';
  for await (const items of chunks) {
    if (items.length === 0) continue;
    yield separator + JSON.stringify(items).slice('['.length, -']'.length);
    separator = ',';
    await yieldToEventLoop();
  }
  yield ']';
}
