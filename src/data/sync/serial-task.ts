/**
 * Returns a function that runs `task` after its current run, if there is one. Calls that arrive meanwhile share
 * that next run, so each promise settles with a run that started after the call.
 */
export function createSerialTask(task: () => Promise<void>): () => Promise<void> {
  let lastRun: Promise<unknown> = Promise.resolve();
  let queuedRun: Promise<void> | null = null;
  return () => {
    if (queuedRun) return queuedRun;
    queuedRun = lastRun.then(() => {
      queuedRun = null;
      return task();
    });
    lastRun = queuedRun.catch(() => undefined);
    return queuedRun;
  };
}
