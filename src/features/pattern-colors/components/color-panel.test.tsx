import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';

import { DEFAULT_PALETTE } from '@/domain/color/default-palette';
import { createEditor } from '@/domain/editor/create-editor';
import { dragTool, pressCells } from '@/domain/testing/editor-driver';
import { parseRows } from '@/domain/testing/pattern-rows';

import { ColorPanel } from './color-panel';

jest.useFakeTimers();

function renderPanel() {
  const editor = createEditor(parseRows(['A..', 'BB.'], { colors: DEFAULT_PALETTE.colors.slice(0, 3) }));
  const onRender = jest.fn();
  render(
    <Profiler id="panel" onRender={onRender}>
      <ColorPanel editor={editor} />
    </Profiler>,
  );
  onRender.mockClear();
  return { editor, onRender };
}

test('the counts follow a finished stroke', () => {
  const { editor } = renderPanel();
  act(() => dragTool(editor, 'pencil', [0, 1], [0, 2]));
  expect(screen.getByRole('radio', { name: 'Red: 3 beads' })).toBeOnTheScreen();
});

test('the panel does not render during a stroke', () => {
  const { editor, onRender } = renderPanel();
  act(() => pressCells(editor, [0, 1], [0, 2], [1, 2]));
  expect(onRender).not.toHaveBeenCalled();
});

test('a tap selects the color', () => {
  const { editor } = renderPanel();
  fireEvent.press(screen.getByRole('radio', { name: 'White: 0 beads' }));
  expect(editor.store.getState().colorIndex).toBe(3);
});
