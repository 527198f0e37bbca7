import { screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { createEditor } from '@/domain/editor/create-editor';
import { dragTool, getRows } from '@/domain/testing/editor-driver';
import { parseRows } from '@/domain/testing/pattern-rows';

import { AUTOSAVE_DELAY_MS, createAutosave, RETRY_DELAY_MS } from './autosave';
import { moveToBackground } from '../../../../test/app-state';
import { pressBackButton, testOnAndroid } from '../../../../test/back-button';
import { advanceTime, pressControl } from '../../../../test/test-app';
import { openTestEditor } from '../../../../test/test-editor';

async function openEditorWithStroke() {
  jest.mocked(AppState.addEventListener).mockClear();
  const editor = await openTestEditor(parseRows(['..']));
  await editor.touchCells([0, 0]);
  return editor;
}

function failWrites({ app }) {
  return jest.spyOn(app.connection, 'executeStatement').mockRejectedValue(new Error('database or disk is full'));
}

test('nothing is saved until 2 s after the last change', async () => {
  const editor = await openEditorWithStroke();
  await advanceTime(1500);
  await editor.touchCells([0, 1]);
  await advanceTime(1500);
  expect(await editor.readStoredRows()).toEqual(['..']);
});

test('leaving saves at once', async () => {
  const editor = await openEditorWithStroke();
  await pressControl('Back');
  expect(await editor.readStoredRows()).toEqual(['A.']);
});

test('backgrounding saves at once', async () => {
  const editor = await openEditorWithStroke();
  await moveToBackground();
  expect(await editor.readStoredRows()).toEqual(['A.']);
});

test('a failed save is shown', async () => {
  const editor = await openEditorWithStroke();
  failWrites(editor);
  await advanceTime(AUTOSAVE_DELAY_MS);
  expect(screen.getByRole('alert')).toHaveTextContent(/aren’t saved yet/);
});

testOnAndroid('the back button warns about a failed save', async () => {
  const editor = await openEditorWithStroke();
  failWrites(editor);
  await pressBackButton();
  expect(await screen.findByRole('heading', { name: 'Your latest beads aren’t saved' })).toBeOnTheScreen();
});

testOnAndroid('the back button saves and leaves', async () => {
  await openEditorWithStroke();
  await pressBackButton();
  expect(await screen.findByRole('heading', { name: 'Patterns' })).toBeOnTheScreen();
});

testOnAndroid('the back button stays in the editor while there is a selection to drop', async () => {
  const editor = await openEditorWithStroke();
  await pressControl('Select', 'radio');
  await editor.touchCells([0, 0], [0, 1]);
  await pressBackButton();
  await advanceTime(AUTOSAVE_DELAY_MS);
  expect(screen.getByRole('img', { name: /^Chart/ })).toBeOnTheScreen();
});

test('a failed save is retried', async () => {
  const editor = await openEditorWithStroke();
  const writeSpy = failWrites(editor);
  await advanceTime(AUTOSAVE_DELAY_MS);
  writeSpy.mockRestore();
  await advanceTime(RETRY_DELAY_MS);
  expect(await editor.readStoredRows()).toEqual(['A.']);
});

test('a save that backgrounding cut off completes at the next start', async () => {
  const editor = await openEditorWithStroke();
  const writeSpy = failWrites(editor);
  await moveToBackground();
  screen.unmount();
  await advanceTime(0);
  jest.clearAllTimers();
  writeSpy.mockRestore();
  await editor.app.renderRoute('/');
  await screen.findByRole('heading', { name: 'Patterns' });
  await advanceTime(0);
  expect(await editor.readStoredRows()).toEqual(['A.']);
});

describe('a newer revision', () => {
  const NEWER_RECORD = { document: parseRows(['BB']), revision: 2 };

  test('replaces a pattern without unsaved changes', () => {
    const editor = createEditor(parseRows(['..']));
    createAutosave(editor, 1, jest.fn()).receiveRecord(NEWER_RECORD);
    expect(getRows(editor)).toEqual(['BB']);
  });

  test('leaves unsaved changes to be saved against the loaded revision', async () => {
    const editor = createEditor(parseRows(['..']));
    const savePattern = jest.fn();
    const autosave = createAutosave(editor, 1, savePattern);
    dragTool(editor, 'pencil', [0, 0]);
    autosave.receiveRecord(NEWER_RECORD);
    await autosave.saveNow();
    expect(savePattern).toHaveBeenCalledWith(parseRows(['A.']), 1);
  });
});
