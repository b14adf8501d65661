export type SerialExecutor = <T>(task: () => Promise<T>) => Promise<T>;

/** Runs tasks one at a time, in order. A rejected task does not affect the next. */
export function createSerialExecutor(): SerialExecutor {
  let previousTask: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = previousTask.then(task);
    previousTask = result.catch(() => undefined);
    return result;
  };
}
