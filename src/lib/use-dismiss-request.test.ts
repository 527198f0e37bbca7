import { renderHook } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { useDismissRequest } from './use-dismiss-request';

function renderOnAndroid(onDismiss, isEnabled) {
  jest.replaceProperty(Platform, 'OS', 'android');
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  renderHook(() => useDismissRequest(onDismiss, isEnabled));
  return addListener;
}

afterEach(() => jest.restoreAllMocks());

test('the Android back button dismisses instead of navigating', () => {
  const onDismiss = jest.fn();
  const [, handleBackPress] = renderOnAndroid(onDismiss, true).mock.lastCall;
  expect({ isHandled: handleBackPress(), dismissCount: onDismiss.mock.calls.length }).toEqual({
    isHandled: true,
    dismissCount: 1,
  });
});

test('the back button is left alone while there is nothing to dismiss', () => {
  expect(renderOnAndroid(jest.fn(), false)).not.toHaveBeenCalled();
});
