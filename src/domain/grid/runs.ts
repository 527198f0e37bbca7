/**
 * Calls `visitRun` for each run of `value` in `values`, which holds only that and `otherValue`. `end` is exclusive.
 * Without a JIT, the built-in search is several times faster than a loop over every item.
 */
export function visitRuns<Value>(
  values: { length: number; indexOf(value: Value, fromIndex?: number): number },
  value: Value,
  otherValue: Value,
  visitRun: (start: number, end: number) => void,
): void {
  let start = values.indexOf(value);
  while (start !== -1) {
    const nextIndex = values.indexOf(otherValue, start);
    const end = nextIndex === -1 ? values.length : nextIndex;
    visitRun(start, end);
    start = values.indexOf(value, end);
  }
}
