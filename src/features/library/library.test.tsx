import { randomUUID } from 'node:crypto';

import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { listSavedShares } from '@/data/shares/saved-shares';
import { PULL_INTERVAL_MS } from '@/data/sync/sync-engine';

import { advanceTime, createTestApp, pressControl } from '../../../test/test-app';
import { seedShare, SHARE_CODE, SHARED_PATTERN } from '../../../test/test-shares';

const CARD_NAME = 'Checks, Free-form';

async function openLibraryWithInvite() {
  const app = await createTestApp();
  const share = seedShare(app.server, { recipientEmail: app.user.email });
  await app.renderRoute('/library');
  await screen.findByRole('button', { name: CARD_NAME });
  return { ...app, share };
}

describe('Shared with me', () => {
  test('an entered code opens its pattern', async () => {
    const app = await createTestApp();
    seedShare(app.server);
    await app.renderRoute('/library');
    await pressControl('Enter code');
    fireEvent.changeText(screen.getByLabelText('Code or link'), 'k7mq-2xwd ');
    await pressControl('Open pattern');
    expect(await screen.findByRole('heading', { name: 'Checks' })).toBeOnTheScreen();
  });

  test('an invite is saved after a sync even if the tab was never opened', async () => {
    const app = await createTestApp();
    await app.renderRoute('/plans');
    seedShare(app.server, { recipientEmail: app.user.email });
    await advanceTime(PULL_INTERVAL_MS);
    await waitFor(async () => expect(await listSavedShares(app.database)).toMatchObject([{ code: SHARE_CODE }]));
  });

  test('a saved share opens offline', async () => {
    const app = await openLibraryWithInvite();
    app.setOnline(false);
    await pressControl(CARD_NAME);
    expect(await screen.findByRole('button', { name: 'Start weaving' })).toBeOnTheScreen();
  });

  test('a saved share follows the owner’s edit', async () => {
    const { server, share } = await openLibraryWithInvite();
    server.sync.saveRecord(share.owner.id, 'pattern', share.patternId, { ...SHARED_PATTERN, name: 'Plaid' });
    await advanceTime(PULL_INTERVAL_MS);
    expect(await screen.findByText('Plaid')).toBeOnTheScreen();
  });

  test('opening a revoked share erases its saved copy', async () => {
    const { server, share, database } = await openLibraryWithInvite();
    server.shares.revokeShare(share.id);
    await pressControl(CARD_NAME);
    await screen.findByText('This share is no longer available.');
    expect(await listSavedShares(database)).toEqual([]);
  });

  test('an open share closes after the sync that follows its pattern’s deletion', async () => {
    const { server, share } = await openLibraryWithInvite();
    await pressControl(CARD_NAME);
    await screen.findByRole('button', { name: 'Start weaving' });
    server.sync.deleteRecord(share.owner.id, 'pattern', share.patternId);
    await advanceTime(PULL_INTERVAL_MS);
    expect(await screen.findByText('This share is no longer available.')).toBeOnTheScreen();
  });

  test('Remove takes out every share of the pattern', async () => {
    const { server, share, user } = await openLibraryWithInvite();
    server.shares.createShare(share.owner, {
      ...share,
      id: randomUUID(),
      code: 'ABCDEFGH',
      recipientEmail: user.email,
    });
    await advanceTime(PULL_INTERVAL_MS);
    await pressControl('Actions for Checks');
    await pressControl('Remove from Library');
    await pressControl('Remove');
    await advanceTime(PULL_INTERVAL_MS);
    expect(await screen.findByText('Nothing shared with you yet')).toBeOnTheScreen();
  });
});

describe('Shared by me', () => {
  async function openOwnShares() {
    const app = await createTestApp();
    const patternId = randomUUID();
    app.server.sync.saveRecord(app.user.id, 'pattern', patternId, SHARED_PATTERN);
    app.server.shares.createShare(app.user, { id: randomUUID(), patternId, kind: 'link', code: SHARE_CODE });
    app.server.shares.createShare(app.user, { id: randomUUID(), patternId, kind: 'code', code: 'ABCDEFGH' });
    await app.renderRoute('/library');
    await pressControl('Shared by me', 'radio');
    await screen.findByText('Link · Code');
    return app;
  }

  test('a card opens the pattern read-only', async () => {
    await openOwnShares();
    await pressControl('Checks, Link · Code');
    expect(await screen.findByText('View only · shared by you')).toBeOnTheScreen();
  });

  test('Stop sharing revokes every share of the pattern', async () => {
    await openOwnShares();
    fireEvent(screen.getByRole('button', { name: 'Checks, Link · Code' }), 'longPress');
    await pressControl('Stop sharing');
    await pressControl('Stop sharing');
    expect(await screen.findByText('Nothing shared yet')).toBeOnTheScreen();
  });

  test('the list is still shown offline', async () => {
    const app = await openOwnShares();
    await pressControl('Shared with me', 'radio');
    await screen.findByText('Nothing shared with you yet');
    app.setOnline(false);
    await pressControl('Shared by me', 'radio');
    expect(await screen.findByText('Link · Code')).toBeOnTheScreen();
  });
});
