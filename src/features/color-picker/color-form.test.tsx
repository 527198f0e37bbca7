import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildColors } from '@/domain/color/color-list';
import { parseRows } from '@/domain/testing/pattern-rows';

import { enterText } from '../../../test/enter-text';
import { performPan } from '../../../test/pan-gesture';
import { pressControl } from '../../../test/test-app';
import { openTestEditor } from '../../../test/test-editor';

/** Opens the form for the first of two colors. */
async function openForm(name = 'Red') {
  const colors = buildColors([
    [name, '#FF0000'],
    ['Blue', '#2457A6'],
  ]);
  const { readAutosavedPattern } = await openTestEditor(parseRows(['AB'], { colors }));
  await pressControl(name, 'radio');
  return {
    async saveColors() {
      await pressControl('Save color');
      return (await readAutosavedPattern()).colors;
    },
  };
}

function getSlider(name: string) {
  return screen.getByRole('adjustable', { name });
}

async function dragSlider(name: string, x: number, y: number) {
  fireEvent(getSlider(name), 'layout', { nativeEvent: { layout: { width: 100, height: 100 } } });
  await performPan(name, { x, y });
}

test.each([
  ['b5121b', '#B5121B'],
  ['#B5121B ', '#B5121B'],
  ['#0f0', '#00FF00'],
])('the hex %j is saved as %s', async (text, expectedHex) => {
  const { saveColors } = await openForm();
  await enterText('Hex', text);
  expect((await saveColors())[0].hex).toBe(expectedHex);
});

test('an invalid hex shows an error beside its field', async () => {
  await openForm();
  await enterText('Hex', '#12');
  await pressControl('Save color');
  expect(await screen.findByRole('alert')).toHaveTextContent('Enter a code like #B5121B.');
});

test('a suggested name follows the color', async () => {
  await openForm();
  await enterText('Hex', '#1F7F7C');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Teal');
});

test('a typed name stays when the color changes', async () => {
  await openForm();
  await enterText('Name', 'Green');
  await enterText('Hex', '#1F7F7C');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Green');
});

test('a stored custom name stays when the color changes', async () => {
  await openForm('Border');
  await enterText('Hex', '#1F7F7C');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Border');
});

test('an empty name is saved as the suggestion', async () => {
  const { saveColors } = await openForm('Border');
  await enterText('Name', ' ');
  expect((await saveColors())[0].name).toBe('Poppy');
});

test('the shop code is saved trimmed', async () => {
  const { saveColors } = await openForm();
  await enterText('Shop code', ' Box 12 ');
  expect((await saveColors())[0].productCode).toBe('Box 12');
});

test('a bead shade sets the hex and the name', async () => {
  const { saveColors } = await openForm();
  await pressControl('Bead shades', 'radio');
  await pressControl('Garnet', 'radio');
  expect((await saveColors())[0]).toMatchObject({ hex: '#741B24', name: 'Garnet' });
});

test('choosing the symbol of another color swaps the two', async () => {
  const { saveColors } = await openForm();
  await pressControl('Symbol', 'radio');
  await pressControl('Symbol B, used by Blue', 'radio');
  expect((await saveColors()).map(({ symbol }) => symbol)).toEqual(['B', 'A']);
});

test('dragging the hue sets the hex', async () => {
  await openForm();
  await dragSlider('Hue', 50, 0);
  expect(screen.getByLabelText('Hex')).toHaveDisplayValue('#00FFFF');
});

test('the hue survives a drag through black', async () => {
  await openForm();
  await dragSlider('Hue', 50, 0);
  await dragSlider('Shade', 50, 500);
  await dragSlider('Shade', 500, -500);
  expect(screen.getByLabelText('Hex')).toHaveDisplayValue('#00FFFF');
});

test('a screen reader can darken the color', async () => {
  await openForm();
  await act(async () =>
    fireEvent(getSlider('Shade'), 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } }),
  );
  expect(screen.getByLabelText('Hex')).toHaveDisplayValue('#F20000');
});

test('an unchanged form closes without a question', async () => {
  await openForm();
  await pressControl('Close');
  expect(screen.getByRole('radio', { name: 'Red' })).toBeOnTheScreen();
});

test('typed text survives a close that the user takes back', async () => {
  await openForm();
  await enterText('Shop code', 'Box 12');
  await pressControl('Close');
  await pressControl('Keep editing');
  expect(screen.getByLabelText('Shop code')).toHaveDisplayValue('Box 12');
});
