import { router } from 'expo-router';

import { navigateBack } from './navigation';

jest.mock('expo-router', () => ({ router: { canGoBack: jest.fn(), back: jest.fn(), replace: jest.fn() } }));

test('a pushed screen is popped', () => {
  jest.mocked(router.canGoBack).mockReturnValue(true);
  navigateBack();
  expect(router.back).toHaveBeenCalled();
});

test('the screen of a link that started the app leads to Patterns', () => {
  jest.mocked(router.canGoBack).mockReturnValue(false);
  navigateBack();
  expect(router.replace).toHaveBeenCalledWith('/');
});
