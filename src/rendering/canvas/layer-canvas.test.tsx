import { act, render } from '@testing-library/react-native';
import { makeMutable } from 'react-native-reanimated';

import { LayerCanvas } from './layer-canvas';

beforeEach(() => jest.useFakeTimers());

function renderLayer() {
  const input = makeMutable('first');
  const drawnValues: string[] = [];
  render(<LayerCanvas layers={[{ drawLayer: () => drawnValues.push(input.get()), inputs: [input] }]} />);
  return { input, drawnValues };
}

test('no layer is drawn on the JavaScript thread', () => {
  expect(renderLayer().drawnValues).toEqual([]);
});

test('a layer is drawn again when its input changes', async () => {
  const { input, drawnValues } = renderLayer();
  await act(() => jest.runOnlyPendingTimersAsync());
  input.set('second');
  expect(drawnValues).toEqual(['first', 'second']);
});
