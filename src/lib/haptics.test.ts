import { notificationAsync, selectionAsync } from 'expo-haptics';

import { playHaptic } from './haptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  selectionAsync: jest.fn(async () => undefined),
  notificationAsync: jest.fn(async () => undefined),
}));

test('a selection plays the selection haptic', () => {
  playHaptic('selection');
  expect(selectionAsync).toHaveBeenCalledTimes(1);
});

test.each(['success', 'warning'])('%s plays the notification haptic of that type', (kind) => {
  playHaptic(kind);
  expect(notificationAsync).toHaveBeenLastCalledWith(kind);
});
