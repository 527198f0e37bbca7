import {
  alignReference,
  beginReferenceDrag,
  buildFadedOpacities,
  getCoverTransform,
  getReferenceRect,
  setReferenceImage,
} from './reference';
import { createEditor } from '../editor/create-editor';
import { buildGridLayout } from '../grid/grid-layout';
import { getCellCenter, getGridBounds } from '../grid/positions';
import { createPattern, DEFAULT_REFERENCE_TRANSFORM } from '../pattern/create-pattern';
import type { Pattern } from '../pattern/types';
import { pressCells } from '../testing/editor-driver';

const BOUNDS = { width: 100, height: 100 };
const PHOTO_SIZE = { width: 400, height: 200 };

function startDrag(fields: Partial<Pattern> = {}) {
  const editor = createEditor(createPattern({ width: 10, height: 10, referenceImageKey: 'photo', ...fields }));
  editor.store.setState({ overrideTool: beginReferenceDrag });
  pressCells(editor, [0, 0], [1, 1], [2, 5]);
  return editor;
}

test('by default the photo fits inside the grid', () => {
  expect(getReferenceRect(BOUNDS, PHOTO_SIZE, DEFAULT_REFERENCE_TRANSFORM)).toEqual({
    x: 0,
    y: 25,
    width: 100,
    height: 50,
  });
});

test('the cover transform fills the grid', () => {
  const transform = getCoverTransform(BOUNDS, PHOTO_SIZE);
  expect(getReferenceRect(BOUNDS, PHOTO_SIZE, transform)).toEqual({ x: -50, y: 0, width: 200, height: 100 });
});

describe('after a resize, a bead lies on the same part of the photo', () => {
  const fields = { referenceImageKey: 'photo', referenceTransform: { x: 0.1, y: -0.2, scale: 1.5 } };
  const pattern = createPattern({ ...fields, stitch: 'brick', width: 10, height: 10 });

  /** Returns fractions of the photo's size. */
  function locateInPhoto(source: Pattern, row: number, column: number) {
    const layout = buildGridLayout(source);
    const rect = getReferenceRect(getGridBounds(layout), PHOTO_SIZE, source.referenceTransform);
    const { x, y } = getCellCenter(layout, row, column);
    return [(x - rect.x) / rect.width, (y - rect.y) / rect.height];
  }

  test.each([
    ['lines added at the start', { width: 13, height: 14 }, { row: 4, column: 3 }],
    ['lines deleted at the start', { width: 7, height: 6 }, { row: -4, column: -3 }],
    ['a grid that becomes wider than the photo', { width: 60 }, { row: 0, column: 0 }],
    ['a new fringe', { height: 30, fringeStartRow: 10 }, { row: 0, column: 0 }],
  ])('with %s', (_, size, startChange) => {
    const aligned = alignReference(pattern, { ...pattern, ...size }, startChange, PHOTO_SIZE);
    const expected = locateInPhoto(pattern, 5, 5).map((fraction) => expect.closeTo(fraction, 6));
    expect(locateInPhoto(aligned, 5 + startChange.row, 5 + startChange.column)).toEqual(expected);
  });
});

test('the photo follows a drag', () => {
  const editor = startDrag();
  editor.endGesture();
  expect(editor.store.getState().pattern.referenceTransform).toEqual({
    x: expect.closeTo(0.5),
    y: expect.closeTo(0.2),
    scale: 1,
  });
});

test('a drag is one undo step', () => {
  const editor = startDrag();
  editor.endGesture();
  editor.undoEdit();
  expect(editor.store.getState()).toMatchObject({ canUndo: false, canRedo: true });
});

test('a cancelled drag changes nothing', () => {
  const editor = startDrag();
  editor.cancelGesture();
  expect(editor.store.getState().pattern.referenceTransform).toEqual(DEFAULT_REFERENCE_TRANSFORM);
});

test('a hidden photo does not move', () => {
  const editor = startDrag({ referenceOpacity: 0 });
  editor.endGesture();
  expect(editor.store.getState().pattern.referenceTransform).toEqual(DEFAULT_REFERENCE_TRANSFORM);
});

test('a photo that replaces a hidden one is visible', () => {
  const pattern = createPattern({ width: 2, height: 2, referenceImageKey: 'old', referenceOpacity: 0 });
  expect(setReferenceImage(pattern, 'new').referenceOpacity).toBe(0.5);
});

test('beads fade over the photo, and the outlines of empty cells do not', () => {
  expect([...buildFadedOpacities(Uint16Array.of(0, 1, 255))]).toEqual([255, 90, 90]);
});
