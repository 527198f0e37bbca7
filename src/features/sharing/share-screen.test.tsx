import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { getRandomValues } from 'expo-crypto';
import { Share } from 'react-native';

import { saveRecord } from '@/data/records/write-records';
import { createPattern } from '@/domain/pattern/create-pattern';
import type { Plan } from '@/domain/plans/limits';

import { createTestApp, pressControl } from '../../../test/test-app';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock('expo-crypto', () => ({ getRandomValues: jest.fn(jest.requireActual('node:crypto').randomFillSync) }));

const PATTERN = createPattern({ name: 'Cuff', width: 4, height: 4 });

async function openShareScreen(plan: Plan = 'pro', pattern = PATTERN) {
  const app = await createTestApp({ plan });
  const patternId = await app.seedPattern(pattern);
  await app.renderRoute(`/pattern/${patternId}/share`);
  await screen.findByRole('button', { name: 'Create link' });
  return { ...app, patternId };
}

async function createLink() {
  await pressControl('Create link');
  await screen.findByRole('img', { name: 'QR code' });
}

async function sendInvite(email: string) {
  await pressControl('E-mail', 'radio');
  fireEvent.changeText(screen.getByLabelText('Their e-mail'), email);
  await pressControl('Send invite');
}

test('a pending edit syncs before the pattern is shared', async () => {
  const { database, server, user, patternId } = await openShareScreen();
  await saveRecord(database, 'pattern', patternId, { ...PATTERN, name: 'Edited' });
  await createLink();
  expect(server.sync.findRecord(user.id, 'pattern', patternId)?.payload?.name).toBe('Edited');
});

test('a pattern that the server has not accepted cannot be shared', async () => {
  await openShareScreen('free', createPattern({ width: 101, height: 1 }));
  await pressControl('Create link');
  expect(await screen.findByText(/only on this device so far/)).toBeOnTheScreen();
});

test('Copy puts the link on the clipboard', async () => {
  const { server } = await openShareScreen();
  await createLink();
  await pressControl('Copy');
  expect(setStringAsync).toHaveBeenLastCalledWith(`https://picot.test/s/${server.shares.shares[0].code}`);
});

test('Send opens the share sheet with the link', async () => {
  const shareSpy = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  const { server } = await openShareScreen();
  await createLink();
  await pressControl('Send');
  expect(shareSpy).toHaveBeenCalledWith({ message: expect.stringContaining(`/s/${server.shares.shares[0].code}`) });
});

test('a code that is taken is generated again', async () => {
  const keepZeroBytes = <Bytes,>(bytes: Bytes) => bytes;
  jest.mocked(getRandomValues).mockImplementationOnce(keepZeroBytes).mockImplementationOnce(keepZeroBytes);
  await openShareScreen();
  await createLink();
  await pressControl('Code', 'radio');
  await pressControl('Create code');
  expect(await screen.findByRole('button', { name: 'Revoke code' })).toBeOnTheScreen();
});

test('an invite is listed under its normalized address', async () => {
  await openShareScreen();
  await sendInvite(' Weaver@Picot.test ');
  expect(await screen.findByText('weaver@picot.test')).toBeOnTheScreen();
});

test('an address cannot be invited twice', async () => {
  await openShareScreen();
  await sendInvite('weaver@picot.test');
  await screen.findByText('weaver@picot.test');
  await sendInvite('weaver@picot.test');
  expect(await screen.findByText('This address already has an invite.')).toBeOnTheScreen();
});

test('a failed invite keeps the typed address', async () => {
  const { server } = await openShareScreen();
  server.isReachable = false;
  await sendInvite('weaver@picot.test');
  await screen.findByText(/isn’t answering/);
  expect(screen.getByLabelText('Their e-mail')).toHaveDisplayValue('weaver@picot.test');
});

test('revoking ends the share on the server', async () => {
  const { server } = await openShareScreen();
  await createLink();
  await pressControl('Revoke link');
  await pressControl('Revoke');
  await waitFor(() => expect(server.shares.shares).toEqual([]));
});

test('a failed revocation says that the share is still active', async () => {
  const { server } = await openShareScreen();
  await createLink();
  server.isReachable = false;
  await pressControl('Revoke link');
  await pressControl('Revoke');
  expect(await screen.findByText('The share is still active')).toBeOnTheScreen();
});

test('offline, sharing is disabled with a notice', async () => {
  const app = await openShareScreen();
  app.setOnline(false);
  expect(screen.getByText('You’re offline. Sharing needs a connection.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Create link' })).toBeDisabled();
});
