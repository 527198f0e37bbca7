import { act, fireEvent, screen } from '@testing-library/react-native';

import { countRecords } from '@/data/records/read-records';
import { deleteRecord, saveRecord } from '@/data/records/write-records';
import { createPattern } from '@/domain/pattern/create-pattern';

import { createTestApp, pressControl } from '../../../test/test-app';

const DAY_MS = 24 * 60 * 60 * 1000;
const CUFF = createPattern({ name: 'Cuff', width: 2, height: 2 });

async function createAppWithDeletion({ plan = 'pro', pattern = CUFF, activeCount = 0 } = {}) {
  const app = await createTestApp({ plan });
  const id = await app.seedPattern(pattern);
  await deleteRecord(app.database, 'pattern', id);
  for (let index = 0; index < activeCount; index += 1) await app.seedPattern(CUFF);
  return { ...app, id };
}

test('a restored pattern is restored on the server too', async () => {
  const app = await createAppWithDeletion();
  await app.renderRoute('/recently-deleted');
  await pressControl('Restore Cuff');
  await screen.findByText('Nothing deleted');
  expect(app.server.sync.findRecord(app.user.id, 'pattern', app.id).deletedAt).toBeNull();
});

test('a deleted palette can be restored', async () => {
  const app = await createTestApp();
  await saveRecord(app.database, 'palette', 'dusk', { name: 'Dusk', colors: [] });
  await deleteRecord(app.database, 'palette', 'dusk');
  await app.renderRoute('/recently-deleted');
  await pressControl('Restore Dusk');
  expect(await countRecords(app.database, 'palette')).toBe(1);
});

test.each([
  [10, /20 days left/],
  [29.5, /1 day left/],
  [30, 'Nothing deleted'],
])('%d days after a deletion, the screen reads %s', async (dayCount, expectedText) => {
  const app = await createAppWithDeletion();
  app.setOnline(false);
  jest.setSystemTime(Date.now() + dayCount * DAY_MS);
  await app.renderRoute('/recently-deleted');
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test.each([
  ['Room for more patterns', { activeCount: 5 }],
  ['Room for bigger pieces', { activeCount: 0, pattern: createPattern({ name: 'Cuff', width: 101, height: 1 }) }],
])('a restore beyond the Free plan is refused with “%s”', async (title, options) => {
  const app = await createAppWithDeletion({ plan: 'free', ...options });
  await app.renderRoute('/recently-deleted');
  await pressControl('Restore Cuff');
  expect(await screen.findByText(title)).toBeOnTheScreen();
  expect(await countRecords(app.database, 'pattern')).toBe(options.activeCount);
});

test('two simultaneous restores cannot exceed the Free limit', async () => {
  const app = await createAppWithDeletion({ plan: 'free', activeCount: 4 });
  await deleteRecord(app.database, 'pattern', await app.seedPattern(CUFF));
  await app.renderRoute('/recently-deleted');
  const buttons = await screen.findAllByRole('button', { name: 'Restore Cuff' });
  await act(async () => buttons.forEach((button) => fireEvent.press(button)));
  await screen.findByText('Room for more patterns');
  expect(await countRecords(app.database, 'pattern')).toBe(5);
});
