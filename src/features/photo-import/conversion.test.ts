import { act, renderHook } from '@testing-library/react-native';

import { prepareConversion } from '@/domain/photo/convert-photo';
import { createGradientImage } from '@/domain/testing/images';

import { useLiveConversion } from './conversion';
import { resolveOptions } from './settings';

const SOURCE = prepareConversion(createGradientImage(40, 40));
const SMALL_OPTIONS = resolveOptions(SOURCE.image, { width: 4 });
const LARGE_OPTIONS = resolveOptions(SOURCE.image, { width: 40 });

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
  // Each step appears to take 20 ms, so the conversion pauses after every one.
  let time = 0;
  jest.spyOn(performance, 'now').mockImplementation(() => (time += 20));
});

function renderConversion(initialProps) {
  return renderHook((options) => useLiveConversion(SOURCE, options), { initialProps });
}

function finishConversions() {
  return act(() => jest.runAllTimersAsync());
}

test('a slow earlier conversion never replaces a newer one', async () => {
  const { result, rerender } = renderConversion(LARGE_OPTIONS);
  rerender(SMALL_OPTIONS);
  await finishConversions();
  expect(result.current).toMatchObject({ status: 'current', pattern: { width: 4 } });
});

test('the last result stays while the next conversion yields to the event loop', async () => {
  const { result, rerender } = renderConversion(SMALL_OPTIONS);
  await finishConversions();
  await act(async () => rerender(LARGE_OPTIONS));
  expect(result.current).toMatchObject({ status: 'converting', pattern: { width: 4 } });
});

test('a conversion that throws is reported as failed', async () => {
  const { result } = renderConversion({ ...SMALL_OPTIONS, width: 501 });
  await finishConversions();
  expect(result.current.status).toBe('failed');
});
