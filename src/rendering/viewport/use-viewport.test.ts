import { act, renderHook } from '@testing-library/react-native';

import { useViewport } from './use-viewport';

/** A shared value of a phone: each write waits for the UI thread. */
const mockViewport = {
  writes: [],
  get: () => ({ x: 0, y: 0, scale: 1 }),
  set: (value) => mockViewport.writes.push(() => value),
  modify: (getNextValue) => mockViewport.writes.push(getNextValue),
};

jest.mock('react-native-reanimated', () => ({
  ...jest.requireActual('react-native-reanimated'),
  useSharedValue: () => mockViewport,
}));

test('a change of the insets just after the first layout keeps the initial scale', () => {
  const content = { x: 0, y: 0, width: 10, height: 10 };
  const { result, rerender } = renderHook(
    (bottom: number) => useViewport({ content, maxScale: 100, insets: { top: 0, right: 0, bottom, left: 0 } }),
    { initialProps: 100 },
  );
  act(() => result.current.handleLayout({ nativeEvent: { layout: { width: 300, height: 600 } } }));
  rerender(120);
  const viewport = mockViewport.writes.reduce((value, applyWrite) => applyWrite(value), mockViewport.get());
  expect(viewport.scale).toBe(30);
});
