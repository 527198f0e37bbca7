import { randomUUID } from 'node:crypto';

import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { saveMedia } from '@/data/media';
import { PULL_INTERVAL_MS } from '@/data/sync/sync-engine';
import { createPattern } from '@/domain/pattern/create-pattern';
import { endSession, startSession, useSessionStore } from '@/stores/session';
import { registerSaveHandler } from '@/stores/unsaved-work';

import { advanceTime, createTestApp, pressControl } from '../../../test/test-app';

const CUFF = createPattern({ name: 'Cuff', width: 2, height: 2 });
const OVERSIZED_CUFF = createPattern({ name: 'Cuff', width: 101, height: 1 });

const findCard = (syncState: string) => screen.findByRole('button', { name: `Cuff, Free-form, ${syncState}` });

async function setAppState(state: string) {
  AppState.currentState = state;
  await act(async () => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(state)));
}

/** Another device adds a pattern after this one has synced. */
async function renderWithUnpulledPattern(plan = 'pro') {
  const app = await createTestApp({ plan });
  await app.renderRoute('/');
  await screen.findByText('No patterns yet');
  app.server.sync.saveRecord(app.user.id, 'pattern', 'cuff', CUFF);
  return app;
}

async function renderWithUnreachableServer(url: string) {
  const app = await createTestApp();
  await app.seedPattern(CUFF);
  app.server.isReachable = false;
  await app.renderRoute(url);
  return app;
}

beforeEach(() => AppState.addEventListener.mockClear());

describe('the app pulls', () => {
  test('when it returns to the foreground', async () => {
    await renderWithUnpulledPattern();
    await setAppState('background');
    await setAppState('active');
    expect(await findCard('synced')).toBeOnTheScreen();
  });

  test('when it reconnects', async () => {
    const app = await renderWithUnpulledPattern();
    app.setOnline(false);
    app.setOnline(true);
    expect(await findCard('synced')).toBeOnTheScreen();
  });

  test('when “Sync now” is pressed in a wide window', async () => {
    await renderWithUnpulledPattern();
    await pressControl('Sync now');
    expect(await findCard('synced')).toBeOnTheScreen();
  });

  test('at once on Premium', async () => {
    await renderWithUnpulledPattern('premium');
    expect(await findCard('synced')).toBeOnTheScreen();
  });

  test('only after 30 s on another plan', async () => {
    await renderWithUnpulledPattern();
    await advanceTime(20_000);
    expect(screen.getByText('No patterns yet')).toBeOnTheScreen();
    await advanceTime(10_000);
    expect(await findCard('synced')).toBeOnTheScreen();
  });
});

test('a sync picks up a plan that changed elsewhere', async () => {
  const app = await renderWithUnpulledPattern();
  app.server.users.usersByEmail.get(app.user.email).plan = 'free';
  await advanceTime(PULL_INTERVAL_MS);
  expect(useSessionStore.getState().session.user.plan).toBe('free');
});

describe('a pattern that the plan refuses', () => {
  async function renderRefusedPattern() {
    const app = await createTestApp({ plan: 'free' });
    await app.seedPattern(OVERSIZED_CUFF);
    await app.renderRoute('/');
    await screen.findAllByText(/goes beyond the Free plan/);
    return app;
  }

  test('offers an upgrade that names the limit', async () => {
    await renderRefusedPattern();
    await pressControl('Upgrade');
    expect(await screen.findByRole('heading', { name: 'Room for bigger pieces' })).toBeOnTheScreen();
  });

  test('syncs by itself after an upgrade', async () => {
    const app = await renderRefusedPattern();
    app.server.users.usersByEmail.get(app.user.email).plan = 'pro';
    await advanceTime(PULL_INTERVAL_MS);
    expect(await findCard('synced')).toBeOnTheScreen();
  });
});

describe('a pattern whose photo another device has not uploaded', () => {
  async function renderWithoutPhoto(url: string) {
    const app = await createTestApp();
    const referenceImageKey = randomUUID();
    app.server.sync.saveRecord(app.user.id, 'pattern', 'cuff', { ...CUFF, referenceImageKey });
    await app.renderRoute(url);
    return { ...app, referenceImageKey };
  }

  test('says that it awaits the photo', async () => {
    await renderWithoutPhoto('/');
    expect(await findCard('awaiting photo')).toBeOnTheScreen();
  });

  test('is reported in Account', async () => {
    await renderWithoutPhoto('/account');
    expect(await screen.findByText('Waiting for 1 picture from another device')).toBeOnTheScreen();
  });

  test('is synced by the pull after the upload', async () => {
    const { server, user, referenceImageKey } = await renderWithoutPhoto('/');
    await findCard('awaiting photo');
    const file = { ownerId: user.id, contentType: 'image/jpeg', bytes: new ArrayBuffer(1) };
    server.media.filesByKey.set(referenceImageKey, file);
    await advanceTime(PULL_INTERVAL_MS);
    expect(await findCard('synced')).toBeOnTheScreen();
  });
});

test('a notice explains a photo that is over the quota', async () => {
  const app = await createTestApp();
  const photo = { purpose: 'reference', contentType: 'image/jpeg', bytes: Uint8Array.of(1) };
  await app.seedPattern({ ...CUFF, referenceImageKey: await saveMedia(app.database, photo) });
  app.server.media.isQuotaExhausted = true;
  await app.renderRoute('/');
  expect(await screen.findAllByText(/picture storage is full/)).not.toHaveLength(0);
});

test('offline, a notice says that work is saved on the device', async () => {
  const app = await renderWithUnpulledPattern();
  app.setOnline(false);
  expect(await screen.findAllByText(/You’re offline. Your work is saved on this device/)).not.toHaveLength(0);
});

test('an unreachable server is reported after the second failure', async () => {
  await renderWithUnreachableServer('/');
  await findCard('pending');
  expect(screen.queryByText(/can’t sync right now/)).toBeNull();
  await advanceTime(2000);
  expect(screen.queryAllByText(/can’t sync right now/)).not.toHaveLength(0);
});

test('Account counts the changes that are waiting', async () => {
  await renderWithUnreachableServer('/account');
  expect(await screen.findByText(/1 change waiting/)).toBeOnTheScreen();
});

test('“Sync now” does not wait for the backoff', async () => {
  const app = await renderWithUnreachableServer('/account');
  await advanceTime(65_000);
  app.server.isReachable = true;
  await pressControl('Sync now');
  expect(await screen.findByText('Everything is synced')).toBeOnTheScreen();
});

test('Account shows the time of the last sync', async () => {
  await (await createTestApp()).renderRoute('/account');
  expect(await screen.findByText(/^Last sync today at /)).toBeOnTheScreen();
});

describe('work that was unsynced at sign-out', () => {
  /** Returns the records that the server holds for `email` afterwards. */
  async function switchAccount(email: string) {
    const { server } = await renderWithUnreachableServer('/');
    await findCard('pending');
    await act(async () => endSession());
    server.isReachable = true;
    const session = server.users.openSession(email);
    await act(async () => startSession(session));
    await advanceTime(60_000);
    return server.sync.getRecords(session.user.id).listRecords();
  }

  test('syncs at that account’s next sign-in', async () => {
    expect(await switchAccount('artist@picot.test')).toHaveLength(1);
  });

  test('is not pushed to another account', async () => {
    expect(await switchAccount('other@picot.test')).toEqual([]);
  });
});

describe('with the database open in another tab', () => {
  async function renderSecondTab() {
    const app = await createTestApp();
    jest.spyOn(app.databaseLock, 'tryAcquire').mockResolvedValueOnce(false);
    await app.renderRoute('/');
    return app;
  }

  test('“Use Picot here” opens the app', async () => {
    await renderSecondTab();
    await pressControl('Use Picot here');
    expect(await screen.findByRole('heading', { name: 'Patterns' })).toBeOnTheScreen();
  });

  test('a transfer that times out says what to do', async () => {
    const app = await renderSecondTab();
    jest.spyOn(app.databaseLock, 'requestTransfer').mockResolvedValue(false);
    await pressControl('Use Picot here');
    expect(await screen.findByText(/The other tab didn’t answer/)).toBeOnTheScreen();
  });
});

test('a tab whose work cannot be saved keeps the database', async () => {
  const app = await createTestApp();
  const registerTransferHandler = jest.spyOn(app.databaseLock, 'registerTransferHandler');
  await app.renderRoute('/');
  const unregisterSaveHandler = registerSaveHandler(async () => false);
  const [prepareTransfer] = registerTransferHandler.mock.lastCall;
  const canTransfer = await act(prepareTransfer);
  unregisterSaveHandler();
  expect(canTransfer).toBe(false);
});
