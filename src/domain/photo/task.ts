/** Long work as a generator that yields wherever it can pause. */
export type Task<Result> = Generator<undefined, Result, undefined>;

/** Runs `task` without pausing. */
export function completeTask<Result>(task: Task<Result>): Result {
  let step = task.next();
  while (!step.done) step = task.next();
  return step.value;
}
