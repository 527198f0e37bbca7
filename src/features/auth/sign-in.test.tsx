import { screen } from '@testing-library/react-native';

import { enterText } from '../../../test/enter-text';
import { advanceTime, createTestApp, pressControl } from '../../../test/test-app';

const EMAIL = 'artist@picot.test';
const PASSWORD = 'seed beads 11/0';

async function renderSignIn(url = '/sign-in') {
  const app = await createTestApp({ plan: null });
  app.server.auth.setPassword(EMAIL, PASSWORD);
  await app.renderRoute(url);
  return app;
}

async function requestCode(email = EMAIL) {
  await enterText('E-mail', email);
  await pressControl('Send me a code');
}

async function submitPassword(password: string) {
  await enterText('E-mail', EMAIL);
  await pressControl('Password', 'radio');
  await enterText('Your password', password);
  await pressControl('Sign in');
}

describe('by code', () => {
  test('a complete code signs in', async () => {
    const app = await renderSignIn();
    await requestCode();
    await enterText('8-digit code', app.server.auth.codesByEmail.get(EMAIL));
    expect(await screen.findByRole('heading', { name: 'Patterns' })).toBeOnTheScreen();
  });

  test('spaces and capitals in the address are ignored', async () => {
    const app = await renderSignIn();
    await requestCode(' Artist@Picot.Test ');
    expect([...app.server.auth.codesByEmail.keys()]).toEqual([EMAIL]);
  });

  test.each([
    ['', 'Enter an e-mail address.'],
    ['artist.picot.test', /doesn’t look like an e-mail address/],
  ])('the address "%s" is refused on the device', async (email, message) => {
    await renderSignIn();
    await requestCode(email);
    expect(await screen.findByRole('alert')).toHaveTextContent(message);
  });

  test.each([
    [{ reason: 'invalid_request', field: 'email' }, /doesn’t look like an e-mail address/],
    [{ reason: 'too_many_attempts', retryAfterSeconds: 610 }, 'Too many tries. Try again in 11 minutes.'],
    [{ reason: 'too_many_attempts', retryAfterSeconds: 86_000 }, 'Too many tries. Try again in 24 hours.'],
    [{ reason: 'service_down' }, /service isn’t answering/],
  ])('a code request that fails with %j shows its reason', async (failure, message) => {
    const app = await renderSignIn();
    app.server.auth.forcedFailure = failure;
    await requestCode();
    expect(await screen.findByRole('alert')).toHaveTextContent(message);
  });

  test.each([
    ['wrong_code', /That code isn’t right/],
    ['expired_code', /That code has expired/],
    ['too_many_attempts', /Too many tries with this code/],
    ['service_down', /service isn’t answering/],
  ])('a verification that fails with %s shows its reason', async (reason, message) => {
    const app = await renderSignIn();
    await requestCode();
    app.server.auth.forcedFailure = { reason };
    await enterText('8-digit code', '00000000');
    expect(await screen.findByRole('alert')).toHaveTextContent(message);
  });

  test('after too many tries, a new code can be requested at once', async () => {
    const app = await renderSignIn();
    await requestCode();
    app.server.auth.forcedFailure = { reason: 'too_many_attempts' };
    await enterText('8-digit code', '00000000');
    expect(await screen.findByRole('button', { name: 'Send a new code' })).toBeEnabled();
  });

  test('a wrong code is cleared for the next attempt', async () => {
    await renderSignIn();
    await requestCode();
    await enterText('8-digit code', '00000000');
    await screen.findByRole('alert');
    expect(screen.getByLabelText('8-digit code')).toHaveDisplayValue('');
  });

  test('a code that did not reach the server can be submitted again', async () => {
    const app = await renderSignIn();
    await requestCode();
    app.server.isReachable = false;
    await enterText('8-digit code', app.server.auth.codesByEmail.get(EMAIL));
    await screen.findByRole('alert');
    app.server.isReachable = true;
    await pressControl('Continue');
    expect(await screen.findByRole('heading', { name: 'Patterns' })).toBeOnTheScreen();
  });

  test('the resend countdown includes time spent in another app', async () => {
    await renderSignIn();
    await requestCode();
    await screen.findByText('Send a new code in 30 s');
    jest.setSystemTime(Date.now() + 20_000);
    await advanceTime(1000);
    expect(screen.getByText('Send a new code in 9 s')).toBeOnTheScreen();
  });

  test('after the countdown a new code can be requested', async () => {
    const app = await renderSignIn();
    await requestCode();
    await screen.findByLabelText('8-digit code');
    app.server.auth.codesByEmail.clear();
    await advanceTime(30_000);
    await pressControl('Send a new code');
    await screen.findByText('Send a new code in 30 s');
    expect(app.server.auth.codesByEmail.has(EMAIL)).toBe(true);
  });

  test('going back from the code keeps the address for correction', async () => {
    await renderSignIn();
    await requestCode('artsit@picot.test');
    await pressControl('Use another e-mail address');
    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('artsit@picot.test');
  });
});

describe('by password', () => {
  test('the right password signs in', async () => {
    await renderSignIn();
    await submitPassword(PASSWORD);
    expect(await screen.findByRole('heading', { name: 'Patterns' })).toBeOnTheScreen();
  });

  test.each([
    ['', 'Enter your password.'],
    ['bugle beads', /That password doesn’t match/],
  ])('the password "%s" is refused with its reason', async (password, message) => {
    await renderSignIn();
    await submitPassword(password);
    expect(await screen.findByRole('alert')).toHaveTextContent(message);
  });

  test('too many attempts name the delay', async () => {
    const app = await renderSignIn();
    app.server.auth.forcedFailure = { reason: 'too_many_attempts', retryAfterSeconds: 20 };
    await submitPassword(PASSWORD);
    expect(await screen.findByRole('alert')).toHaveTextContent('Too many tries. Try again in 1 minute.');
  });
});

test('offline, sign-in is unavailable and says why', async () => {
  const app = await renderSignIn();
  app.setOnline(false);
  expect(await screen.findByText('You’re offline. Connect to the internet to sign in.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send me a code' })).toBeDisabled();
});

test('an expired session is explained, with its address filled in', async () => {
  const app = await createTestApp();
  app.server.users.usersByToken.clear();
  await app.renderRoute('/');
  expect(await screen.findByText(/Your session has ended/)).toBeOnTheScreen();
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(EMAIL);
});

test('signing in leads to the returnTo path', async () => {
  await renderSignIn('/sign-in?returnTo=/plans');
  await submitPassword(PASSWORD);
  expect(await screen.findByRole('heading', { name: 'Plans' })).toBeOnTheScreen();
});

test('a signed-in user who opens Sign in lands on Patterns', async () => {
  const app = await createTestApp();
  await app.renderRoute('/sign-in');
  expect(await screen.findByRole('heading', { name: 'Patterns' })).toBeOnTheScreen();
});

test('a share code can be entered without an account', async () => {
  await renderSignIn();
  await pressControl('Enter a share code');
  expect(await screen.findByLabelText('Code or link')).toBeOnTheScreen();
});
