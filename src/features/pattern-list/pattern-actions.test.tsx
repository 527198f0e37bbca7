import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { countRecords, listRecords } from '@/data/records/read-records';
import { createPattern } from '@/domain/pattern/create-pattern';
import { parseRows } from '@/domain/testing/pattern-rows';

import { enterText } from '../../../test/enter-text';
import { createTestApp, pressControl } from '../../../test/test-app';
import { SHARE_CODE } from '../../../test/test-shares';

const CUFF = parseRows(['AB', '.A'], { name: 'Cuff' });
const BAND = { ...CUFF, name: 'Band' };

async function renderPatterns(patterns = [CUFF], plan = 'pro') {
  const app = await createTestApp({ plan });
  app.setOnline(false);
  for (const pattern of patterns) await app.seedPattern(pattern);
  await app.renderRoute('/');
  return app;
}

async function chooseAction(action: string) {
  await pressControl('Actions for Cuff');
  await pressControl(action);
}

test('a long press opens the menu', async () => {
  await renderPatterns();
  fireEvent(await screen.findByRole('button', { name: /^Cuff, / }), 'longPress');
  expect(await screen.findByRole('button', { name: 'Rename' })).toBeOnTheScreen();
});

test('Rename changes the name on the card', async () => {
  await renderPatterns();
  await chooseAction('Rename');
  await enterText('Name', 'Night market');
  await pressControl('Save');
  expect(await screen.findByRole('button', { name: /^Night market, / })).toBeOnTheScreen();
});

test('Duplicate adds a pattern with the same beads', async () => {
  const app = await renderPatterns();
  await chooseAction('Duplicate');
  await screen.findByRole('button', { name: /^Cuff copy, / });
  const documents = (await listRecords(app.database, 'pattern')).map((record) => record.document);
  expect(documents).toContainEqual({ ...CUFF, name: 'Cuff copy' });
});

test('Share opens the share screen', async () => {
  await renderPatterns();
  await chooseAction('Share');
  expect(await screen.findByRole('heading', { name: 'Share' })).toBeOnTheScreen();
});

test('Delete removes the card', async () => {
  await renderPatterns([CUFF, BAND]);
  await chooseAction('Delete');
  await waitFor(() => expect(screen.queryByRole('button', { name: /^Cuff, / })).toBeNull());
});

test('Undo restores a deleted pattern', async () => {
  const app = await renderPatterns([CUFF, BAND]);
  await chooseAction('Delete');
  await pressControl('Undo');
  await screen.findByRole('button', { name: /^Cuff, / });
  expect(await countRecords(app.database, 'pattern')).toBe(2);
});

test('Delete warns that the shares of a pattern end for good', async () => {
  const { server, user, renderRoute } = await createTestApp();
  server.sync.saveRecord(user.id, 'pattern', 'cuff', CUFF);
  server.shares.createShare(user, { id: 'share', patternId: 'cuff', kind: 'link', code: SHARE_CODE });
  await renderRoute('/');
  await chooseAction('Delete');
  expect(await screen.findByText(/links, codes and invites stop working for good/)).toBeOnTheScreen();
});

test('a failed write is reported', async () => {
  const app = await renderPatterns();
  await pressControl('Actions for Cuff');
  await app.connection.executeScript('PRAGMA query_only = ON');
  await pressControl('Delete');
  expect(await screen.findByRole('heading', { name: 'The pattern wasn’t deleted' })).toBeOnTheScreen();
});

describe('on a full Free plan', () => {
  let app;

  beforeEach(async () => {
    app = await renderPatterns([CUFF, BAND, BAND, BAND, BAND], 'free');
  });

  test('New shows the upgrade prompt', async () => {
    await pressControl('New');
    expect(await screen.findByText(/The Free plan holds 5 patterns/)).toBeOnTheScreen();
  });

  test('Duplicate adds nothing', async () => {
    await chooseAction('Duplicate');
    await screen.findByText(/The Free plan holds 5 patterns/);
    expect(await countRecords(app.database, 'pattern')).toBe(5);
  });

  test('Undo restores nothing once another pattern has filled the plan', async () => {
    await chooseAction('Delete');
    await app.seedPattern(BAND);
    await pressControl('Undo');
    await screen.findByText(/The Free plan holds 5 patterns/);
    expect(await countRecords(app.database, 'pattern')).toBe(5);
  });
});

test.each([
  ['pattern count', [CUFF, BAND, BAND, BAND, BAND, BAND]],
  ['grid size', [createPattern({ name: 'Cuff', width: 1, height: 101 })]],
])('after a downgrade, a deletion beyond the Free %s needs a confirmation', async (_, patterns) => {
  const app = await renderPatterns(patterns, 'free');
  await chooseAction('Delete');
  await screen.findByRole('heading', { name: 'Delete “Cuff”?' });
  expect(await countRecords(app.database, 'pattern')).toBe(patterns.length);
});
