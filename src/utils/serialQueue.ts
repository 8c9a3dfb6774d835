/** Returns a function that starts each task after the previous one has settled. */
export function createSerialQueue() {
  let previousTask: Promise<unknown> = Promise.resolve();
  return function enqueue<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = previousTask.then(task);
    previousTask = result.catch(() => undefined);
    return result;
  };
}
