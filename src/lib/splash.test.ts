import { hide, preventAutoHideAsync } from 'expo-splash-screen';

import { hideSplash } from './splash';

jest.mock('expo-splash-screen', () => ({ hide: jest.fn(), preventAutoHideAsync: jest.fn() }));

test('importing the module keeps the splash screen visible', () => {
  expect(preventAutoHideAsync).toHaveBeenCalled();
});

test('hideSplash hides the native splash screen', () => {
  hideSplash();
  expect(hide).toHaveBeenCalled();
});
