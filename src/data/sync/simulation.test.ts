/** `SYNC_SEED_COUNT` sets the number of runs, and `SYNC_FIRST_SEED` the seed of the first. */
import { isDeepStrictEqual } from 'node:util';

import { runSimulation } from '../../../test/sync/simulation';
import { installFakeTimers } from '../../../test/sync/test-device';

const SEED_COUNT = Number(process.env.SYNC_SEED_COUNT ?? 100);
const FIRST_SEED = Number(process.env.SYNC_FIRST_SEED ?? 1);
const TIMEOUT_MS = SEED_COUNT * 10_000;

async function summarizeRun(seed: number, deviceCount: number) {
  const { serverDocuments, deviceStates, ...result } = await runSimulation(seed, deviceCount);
  jest.clearAllTimers();
  const expectedState = { documents: serverDocuments, unsyncedCount: 0, missingMediaCount: 0 };
  return { seed, ...result, hasConverged: deviceStates.every((state) => isDeepStrictEqual(state, expectedState)) };
}

describe.each([
  { deviceCount: 3, hasConflicts: true },
  { deviceCount: 1, hasConflicts: false },
])('with $deviceCount device(s), dropped messages, restarts and wrong clocks', ({ deviceCount, hasConflicts }) => {
  const runs = [];

  beforeAll(async () => {
    installFakeTimers();
    while (runs.length < SEED_COUNT) runs.push(await summarizeRun(FIRST_SEED + runs.length, deviceCount));
  }, TIMEOUT_MS);

  test('every device converges on the records and media of the server', () => {
    expect(runs.filter((run) => !run.hasConverged)).toEqual([]);
  });

  test('no edit is lost unless the user discards it', () => {
    expect(runs.filter((run) => run.lostEditIds.length > 0)).toEqual([]);
  });

  test('an unmarked row stays unmarked', () => {
    expect(runs.filter((run) => run.remarkedRows.length > 0)).toEqual([]);
  });

  test(hasConflicts ? 'conflicts occur' : 'no conflict occurs', () => {
    expect(runs.some((run) => run.conflictCount > 0)).toBe(hasConflicts);
  });
});
