import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState } from 'react-native';

import { keepScreenAwake } from './keep-awake';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => undefined),
  deactivateKeepAwake: jest.fn(async () => undefined),
}));

beforeEach(() => jest.clearAllMocks());

test('the lock is requested at once', () => {
  keepScreenAwake();
  expect(activateKeepAwakeAsync).toHaveBeenCalledTimes(1);
});

test('the lock is requested again when the app returns to the foreground', () => {
  keepScreenAwake();
  const [[, handleStateChange]] = jest.mocked(AppState.addEventListener).mock.calls;
  handleStateChange('active');
  expect(activateKeepAwakeAsync).toHaveBeenCalledTimes(2);
});

test('the returned function releases the lock', () => {
  const releaseLock = keepScreenAwake();
  releaseLock();
  expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
});
