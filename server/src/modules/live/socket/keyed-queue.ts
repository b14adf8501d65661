/** Runs the tasks of each key one at a time, in order. Keys do not wait for each other. */
export class KeyedQueue {
  private readonly tailsByKey = new Map<string, Promise<unknown>>();

  async run<Result>(key: string, task: () => Result | Promise<Result>): Promise<Result> {
    const previousTail = this.tailsByKey.get(key) ?? Promise.resolve();
    const tail = previousTail.then(task, task);
    this.tailsByKey.set(key, tail);
    try {
      return await tail;
    } finally {
      if (this.tailsByKey.get(key) === tail) this.tailsByKey.delete(key);
    }
  }

  isIdle(key: string): boolean {
    return !this.tailsByKey.has(key);
  }

  async waitUntilIdle(): Promise<void> {
    await Promise.allSettled(this.tailsByKey.values());
  }
}
