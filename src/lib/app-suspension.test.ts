import { AppState } from 'react-native';

import { subscribeToSuspension } from './app-suspension';

test.each([
  ['background', 1],
  ['inactive', 1],
  ['active', 0],
])('the state %s calls the listener %i times', (state, expectedCallCount) => {
  const listener = jest.fn();
  subscribeToSuspension(listener);
  const [, handleChange] = jest.mocked(AppState.addEventListener).mock.lastCall;
  handleChange(state);
  expect(listener).toHaveBeenCalledTimes(expectedCallCount);
});

test('unsubscribing removes the native listener', () => {
  const remove = jest.fn();
  jest.mocked(AppState.addEventListener).mockReturnValueOnce({ remove });
  subscribeToSuspension(jest.fn())();
  expect(remove).toHaveBeenCalled();
});
