import { act, fireEvent, screen } from '@testing-library/react-native';
import { activateKeepAwakeAsync } from 'expo-keep-awake';
import * as Speech from 'expo-speech';

import { findRecord } from '@/data/records/read-records';
import { saveRecord } from '@/data/records/write-records';
import { buildColors } from '@/domain/color/color-list';
import { parseRows } from '@/domain/testing/pattern-rows';
import { hashStep } from '@/domain/weave/align-progress';
import { getPauseDuration } from '@/domain/weave/dictation';
import type { WeaveProgress } from '@/domain/weave/progress-schema';
import { buildWeaveSteps } from '@/domain/weave/weave-steps';

import { loadProgress, storeProgress } from './progress-storage';
import { useWeaveSettings } from './store';
import { moveToBackground } from '../../../test/app-state';
import { CANVAS_SIZE, layOutCanvas, performTouch } from '../../../test/canvas-touch';
import { enterText } from '../../../test/enter-text';
import { advanceTime, createTestApp, pressControl } from '../../../test/test-app';

jest.mock('expo-speech', () => ({ speak: jest.fn(), stop: jest.fn() }));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => undefined),
  deactivateKeepAwake: jest.fn(async () => undefined),
}));

const COLORS = buildColors([
  ['Red', '#B5121B'],
  ['White', '#FFFFFF'],
]);
const ROWS = ['AAABB', 'BBBBA', 'A...A', 'BBBBB'];
const STEP_HASHES = buildWeaveSteps(parseRows(ROWS)).map(hashStep);

beforeEach(() => {
  jest.clearAllMocks();
  useWeaveSettings.setState(useWeaveSettings.getInitialState());
});

/** Opens Weaving mode offline. */
async function openWeaving(progress?: WeaveProgress, rows = ROWS) {
  const app = await createTestApp();
  app.setOnline(false);
  const id = await app.seedPattern(parseRows(rows, { colors: COLORS }));
  if (progress) await saveRecord(app.database, 'weaveProgress', id, progress);
  await app.renderRoute(`/pattern/${id}/weave`);
  await screen.findByRole('heading', { name: 'Untitled' });
  return { ...app, id, readProgress: async () => (await findRecord(app.database, 'weaveProgress', id))?.document };
}

describe('rows', () => {
  test('the dictation list shows the runs of the current row', async () => {
    await openWeaving({ currentRow: 2, doneRows: [], runIndex: 0 });
    const labels = (await screen.findAllByRole('radio')).map((run) => run.props.accessibilityLabel);
    expect(labels).toEqual(['1 × Red', 'skip 3', '1 × Red']);
  });

  test('a list that hides runs says that there are more', async () => {
    await openWeaving();
    fireEvent(await screen.findByRole('radio', { name: '3 × Red' }), 'contentSizeChange', 300, 2000);
    expect(screen.getByText('More')).toBeOnTheScreen();
  });

  test('a list that was scrolled to its end says again that the next row has more', async () => {
    await openWeaving();
    const run = await screen.findByRole('radio', { name: '3 × Red' });
    const [contentSize, layoutMeasurement] = [2000, 500].map((height) => ({ width: 300, height }));
    fireEvent(run, 'contentSizeChange', contentSize.width, contentSize.height);
    fireEvent.scroll(run, { nativeEvent: { contentOffset: { x: 0, y: 1500 }, contentSize, layoutMeasurement } });
    expect(screen.queryByText('More')).toBeNull();
    await pressControl('Next row');
    expect(screen.getByText('More')).toBeOnTheScreen();
  });

  test('Next row moves on without marking', async () => {
    const { readProgress } = await openWeaving();
    await pressControl('Next row');
    expect(await readProgress()).toMatchObject({ currentRow: 1, doneRows: [], runIndex: 0 });
  });

  test('a done row can be unmarked', async () => {
    await openWeaving({ currentRow: 1, doneRows: [0], runIndex: 0 });
    await pressControl('Previous row');
    await pressControl('Mark not done');
    expect(await screen.findByText('0%')).toBeOnTheScreen();
  });

  test('tapping a run saves the position within the row', async () => {
    const { readProgress } = await openWeaving();
    await pressControl('2 × White', 'radio');
    expect(await readProgress()).toMatchObject({ runIndex: 1 });
  });

  test('tapping a bead of the current row on the chart selects its run', async () => {
    const { readProgress } = await openWeaving(undefined, ['ABA']);
    await layOutCanvas('Chart at row 1');
    await performTouch([[{ x: CANVAS_SIZE.width / 2, y: CANVAS_SIZE.height / 2 }]]);
    expect(await readProgress()).toMatchObject({ runIndex: 1 });
  });

  test('a typed row number jumps to that row', async () => {
    await openWeaving();
    await pressControl(/Jump to a row$/);
    await enterText('Row number', ' 3');
    await act(async () => fireEvent(screen.getByLabelText('Row number'), 'submitEditing'));
    expect(await screen.findByRole('button', { name: /^Row 3 of 4/ })).toBeOnTheScreen();
  });

  test('progress beyond the end of a shortened pattern opens on its last row', async () => {
    await openWeaving({ currentRow: 9, doneRows: [0, 7, 8], runIndex: 4 });
    expect(screen.getByText('Row 4')).toBeOnTheScreen();
    expect(screen.getByText('25%')).toBeOnTheScreen();
  });

  test('a done row stays done when a row is inserted above it', async () => {
    const progress = { currentRow: 1, doneRows: [0], runIndex: 0, stepHashes: STEP_HASHES };
    const { readProgress } = await openWeaving(progress, ['ABABA', ...ROWS]);
    await pressControl('Row done');
    expect(await readProgress()).toMatchObject({ doneRows: [1, 2] });
  });

  test('the last row leads to the finish screen', async () => {
    await openWeaving({ currentRow: 3, doneRows: [0, 1, 2], runIndex: 0 });
    await pressControl('Row done');
    expect(await screen.findByRole('heading', { name: 'Finished!' })).toBeOnTheScreen();
  });

  test('Weave it again can be undone', async () => {
    await openWeaving({ currentRow: 3, doneRows: [0, 1, 2, 3], runIndex: 0 });
    await pressControl('Weave it again');
    await screen.findByText('0%');
    await pressControl('Undo');
    expect(await screen.findByRole('heading', { name: 'Finished!' })).toBeOnTheScreen();
  });

  test('starting over clears the progress after a confirmation', async () => {
    const { readProgress } = await openWeaving({ currentRow: 3, doneRows: [0, 1, 2], runIndex: 0 });
    await pressControl('Weaving options');
    await pressControl('Start over');
    await screen.findByText('Start over?');
    await pressControl('Start over');
    expect(await readProgress()).toMatchObject({ currentRow: 0, doneRows: [], runIndex: 0 });
  });

  test('a pattern without beads has nothing to weave', async () => {
    await openWeaving(undefined, ['...']);
    expect(screen.getByText('Nothing to weave yet')).toBeOnTheScreen();
  });

  test('the first row warns about beads without a color', async () => {
    await openWeaving(undefined, ['.A.', 'AAA']);
    expect(screen.getByText('The rows leave out 2 beads with no color yet.')).toBeOnTheScreen();
  });

  test('the screen stays awake', async () => {
    await openWeaving();
    expect(activateKeepAwakeAsync).toHaveBeenCalled();
  });
});

describe('saving', () => {
  /** Blocks the next write until the returned function is called. */
  function blockNextWrite({ connection }) {
    const { executeStatement } = connection;
    let unblockWrite;
    const unblocked = new Promise((resolve) => (unblockWrite = resolve));
    jest.spyOn(connection, 'executeStatement').mockImplementationOnce(async (...parameters) => {
      await unblocked;
      return executeStatement(...parameters);
    });
    return () => act(async () => unblockWrite());
  }

  function failNextWrite({ connection }) {
    jest.spyOn(connection, 'executeStatement').mockRejectedValueOnce(new Error('database or disk is full'));
  }

  test('marking a row done saves at once', async () => {
    const { readProgress } = await openWeaving();
    await pressControl('Row done');
    expect(await readProgress()).toEqual({ currentRow: 1, doneRows: [0], runIndex: 0, stepHashes: STEP_HASHES });
  });

  test('a tap shows before its save has finished', async () => {
    const unblockWrite = blockNextWrite(await openWeaving());
    await pressControl('Row done');
    const heading = screen.queryByText('Row 2');
    await unblockWrite();
    expect(heading).not.toBeNull();
  });

  test('every tap during a slow save is saved', async () => {
    const app = await openWeaving();
    const unblockWrite = blockNextWrite(app);
    for (const name of ['Row done', 'Next row', 'Row done']) await pressControl(name);
    await unblockWrite();
    expect(await app.readProgress()).toMatchObject({ currentRow: 3, doneRows: [0, 2] });
  });

  test('two taps within one frame mark two rows', async () => {
    await openWeaving();
    const button = screen.getByRole('button', { name: 'Row done' });
    fireEvent.press(button);
    fireEvent.press(button);
    expect(await screen.findByText('50%')).toBeOnTheScreen();
  });

  test('a save keeps a row that a sync stored after the screen loaded', async () => {
    const { database, id, readProgress } = await openWeaving();
    await saveRecord(database, 'weaveProgress', id, { currentRow: 0, doneRows: [3], runIndex: 0 });
    await pressControl('Row done');
    expect(await readProgress()).toMatchObject({ doneRows: [0, 3] });
  });

  test('backgrounding during a save copies the progress to device storage', async () => {
    const app = await openWeaving();
    const unblockWrite = blockNextWrite(app);
    await pressControl('Row done');
    await moveToBackground();
    const recoveryCopy = await loadProgress({ database: null, userId: app.user.id, patternId: app.id });
    await unblockWrite();
    expect(recoveryCopy).toMatchObject({ doneRows: [0] });
  });

  test('the next start saves a recovery copy without Weaving mode', async () => {
    const app = await openWeaving();
    failNextWrite(app);
    await pressControl('Row done');
    await moveToBackground();
    screen.unmount();
    await app.renderRoute('/');
    await screen.findByRole('heading', { name: 'Patterns' });
    expect(await app.readProgress()).toMatchObject({ doneRows: [0] });
  });

  test('a recovery copy does not return to a row that another device has woven', async () => {
    const { database, user, seedPattern } = await createTestApp();
    const location = { database, userId: user.id, patternId: await seedPattern(parseRows(ROWS)) };
    await storeProgress({ ...location, database: null }, { currentRow: 1, doneRows: [0], runIndex: 0 });
    await storeProgress(location, { currentRow: 3, doneRows: [0, 1, 2], runIndex: 0 });
    expect(await loadProgress(location)).toMatchObject({ currentRow: 3 });
  });

  test('a failed save is shown', async () => {
    failNextWrite(await openWeaving());
    await pressControl('Row done');
    expect(await screen.findByText(/isn’t saved yet/)).toBeOnTheScreen();
  });

  test.each(['Try again', 'Next row'])('%s saves the row of a failed save', async (buttonName) => {
    const app = await openWeaving();
    failNextWrite(app);
    await pressControl('Row done');
    await pressControl(buttonName);
    expect(await app.readProgress()).toMatchObject({ doneRows: [0] });
  });
});

describe('spoken dictation', () => {
  const FIRST_UTTERANCE = 'Row 1. Left to right. 3 Red.';

  async function startDictation() {
    await openWeaving();
    await pressControl('Read aloud', 'switch');
  }

  function listUtterances() {
    return jest.mocked(Speech.speak).mock.calls.map(([text]) => text);
  }

  /** Ends the utterance, and advances the clock past the pause for `beadCount` beads. */
  async function finishRun(beadCount: number) {
    jest.mocked(Speech.speak).mock.lastCall?.[1]?.onDone?.();
    await advanceTime(getPauseDuration({ colorIndex: 1, beadCount }, useWeaveSettings.getState().pace) + 1);
  }

  test('reads each run of the row, then waits', async () => {
    await startDictation();
    for (const beadCount of [3, 2, 5]) await finishRun(beadCount);
    expect(listUtterances()).toEqual([FIRST_UTTERANCE, '2 White.', 'End of row.']);
  });

  test('continues with the next row when one is marked done', async () => {
    await startDictation();
    await pressControl('Row done');
    await screen.findByText('Row 2');
    expect(listUtterances()).toEqual([FIRST_UTTERANCE, 'Row 2. Left to right. 4 White.']);
  });

  test('a faster pace shortens the pause', async () => {
    await startDictation();
    await pressControl('Fast', 'radio');
    jest.mocked(Speech.speak).mock.lastCall?.[1]?.onDone?.();
    await advanceTime(getPauseDuration({ colorIndex: 1, beadCount: 3 }, 'medium') - 1);
    expect(listUtterances()).toEqual([FIRST_UTTERANCE, '2 White.']);
  });

  test('after Pause, Play resumes at the same run', async () => {
    await startDictation();
    await pressControl('Pause');
    await finishRun(3);
    await pressControl('Play');
    expect(listUtterances()).toEqual([FIRST_UTTERANCE, FIRST_UTTERANCE]);
  });

  test('Repeat reads the current run again', async () => {
    await startDictation();
    await finishRun(3);
    await pressControl('Repeat');
    expect(listUtterances()).toEqual([FIRST_UTTERANCE, '2 White.', '2 White.']);
  });

  test('a device without a voice says so', async () => {
    await startDictation();
    act(() => jest.mocked(Speech.speak).mock.lastCall?.[1]?.onError?.(new Error()));
    expect(screen.getByText(/can’t read aloud/)).toBeOnTheScreen();
  });
});
