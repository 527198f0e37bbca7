import * as fc from 'fast-check';

import { createEditor } from './create-editor';
import type { Editor } from './types';
import { parsePatternFile } from '../backup/parse-pattern-file';
import { serializePatternFile } from '../backup/serialize-pattern-file';
import type { Pattern } from '../pattern/types';
import { attachToSide } from '../pendant/anchors';
import { addStrandBead } from '../pendant/strand-edits';
import { patternArbitrary } from '../testing/arbitraries';
import { EDIT_KINDS, editArbitrary, type GeneratedEdit, performEdit } from '../testing/edit-arbitraries';

function addDangle(pattern: Pattern) {
  return attachToSide(addStrandBead(addStrandBead(pattern, 'end', 1), 'end', 2), 'start', 'bottom');
}

/** Performs `edits`, and returns the pattern after each one that changed it, starting with `initialPattern`. */
function runSession(initialPattern: Pattern, edits: GeneratedEdit[]) {
  const editor = createEditor(initialPattern);
  const getPattern = () => editor.store.getState().pattern;
  const patterns = [initialPattern];
  const effectiveKinds = [];
  for (const edit of edits) {
    performEdit(editor, edit);
    if (getPattern() === patterns.at(-1)) continue;
    patterns.push(getPattern());
    effectiveKinds.push(edit.kind);
  }
  return { editor, patterns, effectiveKinds };
}

function walkHistory(editor: Editor, condition: 'canUndo' | 'canRedo', takeStep: () => void) {
  const patterns = [editor.store.getState().pattern];
  while (editor.store.getState()[condition]) {
    takeStep();
    patterns.push(editor.store.getState().pattern);
  }
  return patterns;
}

function checkSessions(checkSession: (session: ReturnType<typeof runSession>) => void) {
  const initialPatternArbitrary = fc.oneof(patternArbitrary, patternArbitrary.map(addDangle));
  const editsArbitrary = fc.array(editArbitrary, { minLength: 1, maxLength: 16, size: 'max' });
  fc.assert(
    fc.property(initialPatternArbitrary, editsArbitrary, (pattern, edits) => checkSession(runSession(pattern, edits))),
  );
}

test('undo reverts any edits one at a time, back to the start', () => {
  checkSessions(({ editor, patterns }) => {
    expect(walkHistory(editor, 'canUndo', editor.undoEdit).reverse()).toEqual(patterns);
  });
});

test('redo repeats any undone edits one at a time, up to the end', () => {
  checkSessions(({ editor, patterns }) => {
    walkHistory(editor, 'canUndo', editor.undoEdit);
    expect(walkHistory(editor, 'canRedo', editor.redoEdit)).toEqual(patterns);
  });
});

test('the result of any edit survives the backup round trip', () => {
  checkSessions(({ patterns }) => {
    expect(patterns.map((pattern) => parsePatternFile(serializePatternFile(pattern)).pattern)).toEqual(patterns);
  });
});

test('every kind of edit changes a pattern in the generated sessions', () => {
  const kinds = new Set();
  checkSessions(({ effectiveKinds }) => effectiveKinds.forEach((kind) => kinds.add(kind)));
  expect(kinds).toEqual(new Set(EDIT_KINDS));
});
