import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { listRecords } from '@/data/records/read-records';
import { createPattern } from '@/domain/pattern/create-pattern';
import { createDesignPattern } from '@/domain/presets/designs';

import { enterText } from '../../../test/enter-text';
import { advanceTime, createTestApp, pressControl } from '../../../test/test-app';

const CUFF = createPattern({ name: 'Cuff', pieceType: 'bracelet', width: 2, height: 2 });

function queryCards() {
  return screen.queryAllByRole('button', { name: /, (synced|pending|conflict)$/ });
}

describe('without patterns', () => {
  test('the New button opens New pattern', async () => {
    const app = await createTestApp();
    await app.renderRoute('/');
    await screen.findByText('No patterns yet');
    await pressControl('New pattern');
    expect(await screen.findByRole('heading', { name: 'New pattern' })).toBeOnTheScreen();
  });

  test('a ready-made design becomes a pattern in the editor', async () => {
    const app = await createTestApp();
    await app.renderRoute('/');
    await pressControl('Start from Plum fringe');
    await screen.findByRole('button', { name: 'Undo' });
    expect(await listRecords(app.database, 'pattern')).toMatchObject([
      { document: { name: 'Plum fringe', cells: createDesignPattern('plum-fringe').cells } },
    ]);
  });

  test('a new device shows a skeleton until its first pull ends', async () => {
    const app = await createTestApp();
    const pullRoute = app.server.sync.routes.find(({ method }) => method === 'GET');
    jest.spyOn(pullRoute, 'handleRequest').mockReturnValue(new Promise(() => undefined));
    await app.renderRoute('/');
    await screen.findByRole('heading', { name: 'Patterns' });
    await advanceTime(1000);
    expect(screen.getAllByRole('progressbar', { name: 'Loading' })).not.toEqual([]);
    expect(screen.queryByText('No patterns yet')).toBeNull();
  });
});

describe('a card', () => {
  test('is pending while the device is offline', async () => {
    const app = await createTestApp();
    app.setOnline(false);
    await app.seedPattern(CUFF);
    await app.renderRoute('/');
    expect(await screen.findByRole('button', { name: 'Cuff, Bracelet, pending' })).not.toHaveTextContent(/Synced/);
  });

  test('is synced once the server has the pattern', async () => {
    const app = await createTestApp();
    await app.seedPattern(CUFF);
    await app.renderRoute('/');
    expect(await screen.findByRole('button', { name: 'Cuff, Bracelet, synced' })).toHaveTextContent(/Synced/);
  });

  test('opens the editor', async () => {
    const app = await createTestApp();
    await app.seedPattern(CUFF);
    await app.renderRoute('/');
    await pressControl(/^Cuff, /);
    expect(await screen.findByRole('button', { name: 'Undo' })).toBeOnTheScreen();
  });

  test('in conflict opens the choice between the versions', async () => {
    const app = await createTestApp();
    const id = await app.seedPattern(CUFF);
    app.server.sync.saveRecord(app.user.id, 'pattern', id, { ...CUFF, name: 'Cuff from the tablet' });
    await app.renderRoute('/');
    await pressControl('Cuff, Bracelet, conflict');
    expect(await screen.findByRole('button', { name: 'Keep mine' })).toBeOnTheScreen();
  });
});

describe('search', () => {
  beforeEach(async () => {
    const app = await createTestApp();
    await app.seedPattern(CUFF);
    await app.seedPattern({ ...CUFF, name: 'Été' });
    await app.renderRoute('/');
    await pressControl('Search');
  });

  test('keeps the matching cards', async () => {
    await enterText('Search patterns', 'ETE');
    expect(queryCards()).toHaveLength(1);
    expect(queryCards()[0]).toHaveAccessibleName(/^Été/);
  });

  test('without a match offers to show every pattern', async () => {
    await enterText('Search patterns', 'tiara');
    await screen.findByText('None of your patterns matches “tiara”.');
    await pressControl('Show all patterns');
    await waitFor(() => expect(queryCards()).toHaveLength(2));
  });
});

test('pulling down fetches a pattern from another device', async () => {
  const app = await createTestApp();
  await app.seedPattern(CUFF);
  await app.renderRoute('/');
  await screen.findByRole('button', { name: 'Cuff, Bracelet, synced' });
  app.server.sync.saveRecord(app.user.id, 'pattern', app.database.createId(), { ...CUFF, name: 'Band' });
  await act(async () => fireEvent(screen.UNSAFE_getAllByType(RefreshControl)[0], 'refresh'));
  expect(await screen.findByRole('button', { name: 'Band, Bracelet, synced' })).toBeOnTheScreen();
});

test('a failed read can be retried', async () => {
  const app = await createTestApp();
  app.setOnline(false);
  await app.seedPattern(CUFF);
  await app.connection.executeScript('ALTER TABLE records RENAME TO unreadable_records');
  await app.renderRoute('/');
  await screen.findByText('Your patterns didn’t load');
  await app.connection.executeScript('ALTER TABLE unreadable_records RENAME TO records');
  await pressControl('Try again');
  expect(await screen.findByRole('button', { name: /^Cuff, / })).toBeOnTheScreen();
});

test.each([
  ['free', 1],
  ['pro', 0],
  ['premium', 0],
])('the %s plan shows %d ads', async (plan, adCount) => {
  const app = await createTestApp({ plan });
  await app.seedPattern(CUFF);
  await app.renderRoute('/');
  await screen.findByRole('button', { name: /^Cuff, / });
  expect(screen.queryAllByText('Ad')).toHaveLength(adCount);
});
