import { screen } from '@testing-library/react-native';

import { enterText } from '../../../test/enter-text';
import { createTestApp, pressControl } from '../../../test/test-app';

const OLD_PASSWORD = 'seed beads 11/0';
const NEW_PASSWORD = 'bugle beads 6 mm';

async function submitNewPassword(password = NEW_PASSWORD) {
  await enterText('New password', password);
  await pressControl('Save password');
}

let app;

describe('without a password', () => {
  beforeEach(async () => {
    app = await createTestApp();
    await app.renderRoute('/password');
  });

  test('a password can be set', async () => {
    await submitNewPassword();
    await screen.findByText('Password saved');
    expect(app.server.auth.isPasswordValid(app.user.email, NEW_PASSWORD)).toBe(true);
  });

  test('a short password is refused', async () => {
    await submitNewPassword('beads');
    expect(await screen.findByRole('alert')).toHaveTextContent('Use at least 8 characters.');
  });

  test('a failed request keeps the typed password', async () => {
    app.server.auth.forcedFailure = { reason: 'service_down' };
    await submitNewPassword();
    await screen.findByText(/service isn’t answering/);
    expect(screen.getByLabelText('New password')).toHaveDisplayValue(NEW_PASSWORD);
  });

  test('the typed password can be shown', async () => {
    await pressControl('Show new password');
    expect(screen.getByLabelText('New password')).toHaveProp('secureTextEntry', false);
  });

  test('offline, the form says that it needs a connection', async () => {
    app.setOnline(false);
    expect(await screen.findByText(/Connect to the internet to save a password/)).toBeOnTheScreen();
  });
});

describe('with a password', () => {
  beforeEach(async () => {
    app = await createTestApp();
    app.server.auth.setPassword(app.user.email, OLD_PASSWORD);
    await app.renderRoute('/password');
  });

  async function verifyByCode() {
    await pressControl('Forgot it? Get a code by e-mail');
    await enterText('8-digit code', app.server.auth.codesByEmail.get(app.user.email));
    await screen.findByLabelText('New password');
  }

  test('the current password authorizes a change', async () => {
    await enterText('Current password', OLD_PASSWORD);
    await submitNewPassword();
    await screen.findByText('Password saved');
    expect(app.server.auth.isPasswordValid(app.user.email, NEW_PASSWORD)).toBe(true);
  });

  test('a wrong current password is refused', async () => {
    await enterText('Current password', 'cube beads');
    await submitNewPassword();
    expect(await screen.findByRole('alert')).toHaveTextContent(/That password doesn’t match/);
  });

  test('an e-mail code authorizes a change', async () => {
    await verifyByCode();
    await submitNewPassword();
    await screen.findByText('Password saved');
    expect(app.server.auth.isPasswordValid(app.user.email, NEW_PASSWORD)).toBe(true);
  });

  test('once the authorization by code has expired, the current password is requested again', async () => {
    await verifyByCode();
    app.server.auth.forcedFailure = { reason: 'reauthentication_required' };
    await submitNewPassword();
    expect(await screen.findByLabelText('Current password')).toBeOnTheScreen();
  });
});
