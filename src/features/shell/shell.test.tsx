import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { createTestApp, pressControl } from '../../../test/test-app';

test('a signed-out user lands on Sign in', async () => {
  const app = await createTestApp({ plan: null });
  await app.renderRoute('/');
  expect(await screen.findByRole('heading', { name: 'Sign in' })).toBeOnTheScreen();
});

test('a signed-in app opens offline', async () => {
  const app = await createTestApp();
  app.setOnline(false);
  await app.renderRoute('/');
  expect(await screen.findByRole('heading', { name: 'Patterns' })).toBeOnTheScreen();
});

test('the signed-in screens cannot be swiped away as a group', async () => {
  const app = await createTestApp();
  await app.renderRoute('/');
  await screen.findByRole('heading', { name: 'Patterns' });
  const [rootScreen] = screen.UNSAFE_getAllByType('RNSScreen');
  expect(rootScreen.props.gestureEnabled).toBe(false);
});

test('a link that arrives while a sheet is open shows its screen', async () => {
  const addListener = jest.spyOn(Linking, 'addEventListener').mockClear();
  const app = await createTestApp({ plan: null });
  await app.renderRoute('/');
  await pressControl('Enter a share code');
  await act(async () => addListener.mock.calls.forEach(([, listener]) => listener({ url: 'picot://s/ABCDEFGH' })));
  expect(await screen.findByRole('heading', { name: 'This share is no longer available.' })).toBeOnTheScreen();
});

test('an unknown link leads back to Patterns', async () => {
  const app = await createTestApp();
  await app.renderRoute('/no-such-page');
  await pressControl('Go to my patterns');
  expect(await screen.findByRole('heading', { name: 'Patterns' })).toBeOnTheScreen();
});

test('a database that fails to open can be retried', async () => {
  const app = await createTestApp();
  jest.spyOn(app.connection, 'selectRows').mockRejectedValueOnce(new Error('disk I/O error'));
  await app.renderRoute('/');
  await pressControl('Try again');
  expect(await screen.findByRole('heading', { name: 'Patterns' })).toBeOnTheScreen();
});
