import { screen } from '@testing-library/react-native';

import { countRecords } from '@/data/records/read-records';
import { countUnsyncedChanges } from '@/data/sync/sync-summary';
import { createPattern } from '@/domain/pattern/create-pattern';
import { THEMES } from '@/lib/theme';
import { usePreferences } from '@/stores/preferences';
import { getSessionToken, updateUser } from '@/stores/session';

import { enterText } from '../../../test/enter-text';
import { createTestApp, pressControl } from '../../../test/test-app';

/** The account has one pattern, which stays unsynced while offline. */
async function renderAccount({ plan = 'free', isOnline = true, planExpiresAt = null } = {}) {
  const app = await createTestApp({ plan });
  app.setOnline(isOnline);
  updateUser({ ...app.user, planExpiresAt });
  await app.seedPattern(createPattern({ width: 2, height: 2 }));
  await app.renderRoute('/account');
  return app;
}

describe('the plan card', () => {
  test.each([
    ['free', '1 of 5'],
    ['pro', '1 · no limit'],
  ])('shows the pattern usage of the %s plan', async (plan, usage) => {
    await renderAccount({ plan });
    expect(await screen.findByText(usage)).toBeOnTheScreen();
  });

  test('shows when a paid plan ends', async () => {
    await renderAccount({ plan: 'pro', isOnline: false, planExpiresAt: new Date(2099, 2, 5).toISOString() });
    expect(await screen.findByText('Active until March 5, 2099')).toBeOnTheScreen();
  });

  test('shows an expired plan as Free', async () => {
    await renderAccount({ plan: 'pro', isOnline: false, planExpiresAt: '2020-01-01T00:00:00Z' });
    expect(await screen.findByRole('heading', { name: 'Free plan' })).toBeOnTheScreen();
  });

  test('leads to Plans', async () => {
    await renderAccount();
    await pressControl('Subscribe');
    expect(await screen.findByRole('heading', { name: 'Plans' })).toBeOnTheScreen();
  });

  test('restores a purchase', async () => {
    const app = await renderAccount();
    await app.billing.subscribe('pro');
    await pressControl('Restore purchase');
    expect(await screen.findByRole('heading', { name: 'Pro plan' })).toBeOnTheScreen();
  });

  test('says that restoring needs a connection', async () => {
    await renderAccount({ isOnline: false });
    await pressControl('Restore purchase');
    expect(await screen.findByText(/Connect to the internet to subscribe or restore/)).toBeOnTheScreen();
  });
});

test.each([
  ['free', 0],
  ['pro', 1],
])('the %s plan has %d PDF branding controls', async (plan, controlCount) => {
  await renderAccount({ plan });
  await screen.findByRole('heading', { name: 'Account' });
  expect(screen.queryAllByRole('button', { name: 'PDF branding' })).toHaveLength(controlCount);
});

test('the dark theme applies at once', async () => {
  await renderAccount();
  await pressControl('Dark', 'radio');
  expect(screen.getByRole('heading', { name: 'Account' })).toHaveStyle({ color: THEMES.dark.colors.text });
});

test('the length unit can be set to inches', async () => {
  await renderAccount();
  await pressControl('Inches', 'radio');
  expect(usePreferences.getState().lengthUnit).toBe('in');
});

describe('signing out', () => {
  async function signOut() {
    await pressControl('Sign out');
    await screen.findByRole('heading', { name: 'Sign out?' });
    await pressControl('Sign out');
    await screen.findByRole('heading', { name: 'Sign in' });
  }

  test('ends the session on the server', async () => {
    const app = await renderAccount();
    await signOut();
    expect(app.server.users.usersByToken.size).toBe(0);
  });

  test('works offline', async () => {
    await renderAccount({ isOnline: false });
    await signOut();
    expect(getSessionToken()).toBeNull();
  });

  test('says how much work is unsynced', async () => {
    await renderAccount({ isOnline: false });
    await pressControl('Sign out');
    expect(await screen.findByText(/You have 1 change still to sync/)).toBeOnTheScreen();
  });

  test('keeps unsynced work on the device', async () => {
    const app = await renderAccount({ isOnline: false });
    await signOut();
    expect(await countUnsyncedChanges(app.database)).toBe(1);
  });

  test('can be cancelled', async () => {
    await renderAccount();
    await pressControl('Sign out');
    await pressControl('Cancel');
    expect(getSessionToken()).not.toBeNull();
  });
});

describe('deleting the account', () => {
  async function confirmDeletion(confirmation = 'delete ') {
    await pressControl('Delete account');
    await enterText('Type “DELETE” to confirm', confirmation);
    await pressControl('Delete my account');
  }

  test('removes it from the server', async () => {
    const app = await renderAccount();
    await confirmDeletion();
    await pressControl('OK');
    await screen.findByRole('heading', { name: 'Sign in' });
    expect(app.server.users.usersByEmail.size).toBe(0);
  });

  test('erases its data on the device', async () => {
    const app = await renderAccount();
    await confirmDeletion();
    await screen.findByText('Your account was deleted');
    expect(await countRecords(app.database, 'pattern')).toBe(0);
  });

  test('erases its data at the next sync of a device that received no response', async () => {
    const app = await renderAccount();
    await screen.findByText('Everything is synced');
    app.server.users.deleteUser(app.user);
    await pressControl('Sync now');
    await screen.findByText('Your account was deleted');
    expect(await countRecords(app.database, 'pattern')).toBe(0);
  });

  test('needs the confirmation word', async () => {
    const app = await renderAccount();
    await confirmDeletion('del');
    expect(app.server.users.usersByEmail.size).toBe(1);
  });

  test('needs a connection', async () => {
    await renderAccount({ isOnline: false });
    await confirmDeletion();
    expect(screen.getByText(/Connect to the internet to delete your account/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Delete my account' })).toBeDisabled();
  });

  test('erases nothing when the server fails', async () => {
    const app = await renderAccount();
    app.server.auth.forcedFailure = { reason: 'service_down' };
    await confirmDeletion();
    await screen.findByText(/service isn’t answering/);
    expect(await countRecords(app.database, 'pattern')).toBe(1);
  });

  test('reports a device that could not be erased', async () => {
    const app = await renderAccount();
    await screen.findByText('Everything is synced');
    await app.connection.executeScript('PRAGMA query_only = ON');
    await confirmDeletion();
    expect(await screen.findByText(/couldn’t erase its copy on this device/)).toBeOnTheScreen();
  });
});
