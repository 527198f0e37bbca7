import { act, renderHook } from '@testing-library/react-native';

import { useSkiaResource } from './use-skia-resource';

beforeEach(() => jest.useFakeTimers());

function renderResource() {
  const resource = { dispose: jest.fn() };
  return {
    resource,
    ...renderHook((createResource) => useSkiaResource(createResource), { initialProps: () => resource }),
  };
}

function flushUiThread() {
  return act(() => jest.runOnlyPendingTimersAsync());
}

test('a replaced resource is disposed after its successor is in the shared value', async () => {
  const { resource, result, rerender } = renderResource();
  const successor = { dispose: jest.fn() };
  resource.dispose.mockImplementation(() => result.current.get());
  rerender(() => successor);
  await flushUiThread();
  expect(resource.dispose).toHaveReturnedWith(successor);
});

test('unmounting disposes the resource', async () => {
  const { resource, unmount } = renderResource();
  unmount();
  await flushUiThread();
  expect(resource.dispose).toHaveBeenCalledTimes(1);
});
