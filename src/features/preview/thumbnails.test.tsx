import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { PULL_INTERVAL_MS } from '@/data/sync/sync-engine';
import { parseRows } from '@/domain/testing/pattern-rows';
import { renderPieceUri } from '@/rendering/piece/render-piece';

import { advanceTime, createTestApp, pressControl } from '../../../test/test-app';
import { seedShare, SHARED_PATTERN } from '../../../test/test-shares';

jest.mock('@/rendering/piece/render-piece');
const renderUri = jest.mocked(renderPieceUri);

beforeEach(() => {
  renderUri.mockReset().mockImplementation(async (pattern) => pattern.name);
});

function waitForThumbnail(uri: string) {
  return waitFor(() => expect(screen.getByTestId('thumbnail-image').props.source[0].uri).toBe(uri));
}

async function openPatterns() {
  const app = await createTestApp({ plan: 'premium' });
  const id = await app.seedPattern(parseRows(['A'], { name: 'first' }));
  await app.renderRoute('/');
  await waitForThumbnail('first');
  await screen.findByRole('button', { name: /synced$/ });
  const editOnOtherDevice = async () => {
    app.server.sync.saveRecord(app.user.id, 'pattern', id, parseRows(['B'], { name: 'second' }));
    await screen.findAllByText('second', { includeHiddenElements: true });
  };
  return { app, id, editOnOtherDevice };
}

test('a thumbnail is read from the device after a restart', async () => {
  const { app } = await openPatterns();
  screen.unmount();
  await app.renderRoute('/');
  await waitForThumbnail('first');
  expect(renderUri).toHaveBeenCalledTimes(1);
});

test('a changed pattern gets a new thumbnail', async () => {
  const { editOnOtherDevice } = await openPatterns();
  await editOnOtherDevice();
  await waitForThumbnail('second');
  expect(renderUri).toHaveBeenCalledTimes(2);
});

test('a covered screen draws no thumbnail until it is shown again', async () => {
  const { id, editOnOtherDevice } = await openPatterns();
  act(() => router.push(`/pattern/${id}/preview`));
  await editOnOtherDevice();
  await advanceTime(5000);
  expect(renderUri).toHaveBeenCalledTimes(1);
  await pressControl('Back');
  await waitForThumbnail('second');
});

test('a thumbnail that cannot be stored is still shown', async () => {
  const app = await createTestApp();
  await app.seedPattern(parseRows(['A'], { name: 'first' }));
  app.setOnline(false);
  jest.spyOn(app.connection, 'executeStatement').mockRejectedValue(new Error('database or disk is full'));
  await app.renderRoute('/');
  expect(await screen.findByTestId('thumbnail-image')).toBeOnTheScreen();
});

describe('the thumbnail of a received share', () => {
  async function openLibrary() {
    const app = await createTestApp();
    const share = seedShare(app.server, { recipientEmail: app.user.email });
    await app.renderRoute('/library');
    await waitForThumbnail(SHARED_PATTERN.name);
    return { app, share };
  }

  test('is read from the device after a restart', async () => {
    const { app } = await openLibrary();
    screen.unmount();
    await app.renderRoute('/library');
    await waitForThumbnail(SHARED_PATTERN.name);
    expect(renderUri.mock.calls.filter(([pattern]) => pattern.name === SHARED_PATTERN.name)).toHaveLength(1);
  });

  test('follows the owner’s edit', async () => {
    const { app, share } = await openLibrary();
    app.server.sync.saveRecord(share.owner.id, 'pattern', share.patternId, { ...SHARED_PATTERN, name: 'Edited' });
    await advanceTime(PULL_INTERVAL_MS);
    await waitForThumbnail('Edited');
  });

  test('is erased when the share is revoked', async () => {
    const { app, share } = await openLibrary();
    app.server.shares.revokeShare(share.id);
    await advanceTime(PULL_INTERVAL_MS);
    await screen.findByText('Nothing shared with you yet');
    expect(await app.connection.selectRows("SELECT key FROM cache_entries WHERE key GLOB 'thumbnail*'", [])).toEqual(
      [],
    );
  });
});
