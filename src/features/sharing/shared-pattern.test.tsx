import { act, screen } from '@testing-library/react-native';

import { findRecord, listRecords } from '@/data/records/read-records';
import { listSavedShares } from '@/data/shares/saved-shares';
import { FREE_PATTERN_COUNT } from '@/domain/plans/limits';
import { startSession } from '@/stores/session';

import { createTestApp, pressControl } from '../../../test/test-app';
import { seedShare, SHARE_CODE, SHARED_PATTERN } from '../../../test/test-shares';

const SHARE_PATH = `/s/${SHARE_CODE}`;

test('a link with a lowercase code opens signed out', async () => {
  const app = await createTestApp({ plan: null });
  seedShare(app.server);
  await app.renderRoute(SHARE_PATH.toLowerCase());
  expect(await screen.findByRole('heading', { name: 'Checks' })).toBeOnTheScreen();
});

test('opening a share while signed in saves it on the device', async () => {
  const app = await createTestApp();
  seedShare(app.server);
  await app.renderRoute(SHARE_PATH);
  await screen.findByRole('button', { name: 'Saved' });
  expect(await listSavedShares(app.database)).toMatchObject([{ code: SHARE_CODE, name: 'Checks' }]);
});

test.each([SHARE_PATH, '/s/not-a-code'])('%s is no longer available if no share has that code', async (path) => {
  const app = await createTestApp();
  await app.renderRoute(path);
  expect(await screen.findByText('This share is no longer available.')).toBeOnTheScreen();
});

test('an unknown code is shown, so that it can be checked for a typo', async () => {
  const app = await createTestApp();
  await app.renderRoute('/s/abcdefgh');
  expect(await screen.findByText('Code ABCD-EFGH')).toBeOnTheScreen();
});

test('a share that failed to open can be retried', async () => {
  const app = await createTestApp({ plan: null });
  seedShare(app.server);
  app.setOnline(false);
  await app.renderRoute(SHARE_PATH);
  await screen.findByText('You’re offline. Connect, then try again.');
  app.setOnline(true);
  await pressControl('Try again');
  expect(await screen.findByRole('heading', { name: 'Checks' })).toBeOnTheScreen();
});

test.each([
  ['free', 1],
  ['pro', 1],
  ['premium', 0],
] as const)('the share of a %s owner has %i watermarks', async (ownerPlan, expectedCount) => {
  const app = await createTestApp();
  seedShare(app.server, { ownerPlan });
  await app.renderRoute(SHARE_PATH);
  await screen.findByRole('heading', { name: 'Checks' });
  expect(screen.queryAllByText('Made with Picot')).toHaveLength(expectedCount);
});

test('Duplicate adds the pattern to the recipient’s own', async () => {
  const app = await createTestApp();
  seedShare(app.server);
  await app.renderRoute(SHARE_PATH);
  await pressControl('Duplicate');
  await screen.findByText('Added to your patterns');
  expect(await listRecords(app.database, 'pattern')).toMatchObject([{ document: { cells: SHARED_PATTERN.cells } }]);
});

test('a duplicate counts toward the recipient’s plan limit', async () => {
  const app = await createTestApp({ plan: 'free' });
  for (let index = 0; index < FREE_PATTERN_COUNT; index += 1) await app.seedPattern(SHARED_PATTERN);
  seedShare(app.server);
  await app.renderRoute(SHARE_PATH);
  await pressControl('Duplicate');
  expect(await screen.findByRole('button', { name: 'See plans' })).toBeOnTheScreen();
});

test.each(['Save', 'Duplicate'])('signed out, %s asks for sign-in', async (label) => {
  const app = await createTestApp({ plan: null });
  seedShare(app.server);
  await app.renderRoute(SHARE_PATH);
  await pressControl(label);
  expect(await screen.findByRole('heading', { name: /^Sign in to/ })).toBeOnTheScreen();
});

test('a duplicate that was requested signed out is made after sign-in', async () => {
  const app = await createTestApp({ plan: null });
  seedShare(app.server);
  await app.renderRoute(SHARE_PATH);
  await pressControl('Duplicate');
  await pressControl('Sign in');
  act(() => startSession(app.server.users.openSession(app.user.email)));
  expect(await screen.findByText('Added to your patterns')).toBeOnTheScreen();
});

test('progress made while signed out joins the account at sign-in', async () => {
  const app = await createTestApp({ plan: null });
  const { patternId } = seedShare(app.server);
  await app.renderRoute(`${SHARE_PATH}/weave`);
  await pressControl('Row done');
  act(() => startSession(app.server.users.openSession(app.user.email)));
  await screen.findByText('50%');
  expect((await findRecord(app.database, 'weaveProgress', patternId))?.document.doneRows).toEqual([0]);
});

test.each(['weave', 'counts', 'preview'])('Back from a deep link to %s leads to the shared pattern', async (view) => {
  const app = await createTestApp({ plan: null });
  seedShare(app.server);
  await app.renderRoute(`${SHARE_PATH}/${view}`);
  await pressControl('Back');
  expect(await screen.findByRole('button', { name: 'Start weaving' })).toBeOnTheScreen();
});
