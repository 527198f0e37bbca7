import { addEventListener, configure } from '@react-native-community/netinfo';

import { createDeviceConnectivity } from './device-connectivity';

jest.mock('@react-native-community/netinfo', () => ({ addEventListener: jest.fn(), configure: jest.fn() }));

test.each([
  [true, true],
  [null, true],
  [false, false],
])('isConnected %s counts as online: %s', (isConnected, expected) => {
  const connectivity = createDeviceConnectivity();
  addEventListener.mock.lastCall[0]({ isConnected });
  expect(connectivity.isOnline()).toBe(expected);
});

test('the third-party reachability probe is off', () => {
  createDeviceConnectivity();
  expect(configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});
