export type EnqueueTask = <T>(task: () => T | Promise<T>) => Promise<T>;

/** Returns a function that runs tasks one at a time, in call order. A failure affects its own task only. */
export function createTaskQueue(): EnqueueTask {
  let lastTask: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = lastTask.then(() => task());
    lastTask = result.catch(() => undefined);
    return result;
  };
}
