export type Queue = <Value>(task: () => Promise<Value>) => Promise<Value>;

/** Runs tasks one at a time, in order. A failed task doesn't stop the next. */
export function createQueue(): Queue {
  let tail: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = tail.then(task);
    tail = result.catch(() => undefined);
    return result;
  };
}
