import { screen } from '@testing-library/react-native';

import { findMedia } from '@/data/media';
import { findRecord } from '@/data/records/read-records';
import { pickPhoto } from '@/lib/pick-photo';
import { parsePhoto } from '@/rendering/photo/render-photo';

import { saveBranding } from './api';
import { enterText } from '../../../test/enter-text';
import { createTestApp, pressControl } from '../../../test/test-app';
import { createImageBytes, mockPickedFile } from '../../../test/test-files';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('@/lib/pick-photo', () => ({ pickPhoto: jest.fn() }));

async function openBranding({ hasLogo = false } = {}) {
  const app = await createTestApp();
  app.setOnline(false);
  if (hasLogo) {
    const logo = { purpose: 'logo', contentType: 'image/png', bytes: createImageBytes('PNG') };
    await saveBranding(app.database, { signature: null, link: null, logoKey: null }, logo);
  }
  await app.renderRoute('/account');
  await pressControl('PDF branding');
  return app;
}

async function chooseLogoFile(content: string | Uint8Array) {
  mockPickedFile(content);
  await pressControl('Add logo');
  await pressControl('Choose a file');
}

async function saveForm(app) {
  await pressControl('Save');
  await screen.findByText('Branding saved.');
  return (await findRecord(app.database, 'pdfBranding', app.user.id)).document;
}

test('the branding is saved under the user’s id', async () => {
  const app = await openBranding();
  await enterText('Signature', ' Juniper Studio ');
  expect(await saveForm(app)).toEqual({ signature: 'Juniper Studio', link: null, logoKey: null });
});

test('saving closes the screen without a question', async () => {
  const app = await openBranding();
  await enterText('Signature', 'Juniper');
  await saveForm(app);
  expect(screen.queryByText(/^Signature$|Discard/, { includeHiddenElements: true })).toBeNull();
});

test('a link without http(s) is refused', async () => {
  await openBranding();
  await enterText('Link', 'example.com');
  await pressControl('Save');
  expect(await screen.findByRole('alert')).toHaveTextContent(/starts with https:\/\//);
});

test('a large logo is stored downscaled', async () => {
  const app = await openBranding();
  await chooseLogoFile(createImageBytes('JPEG', 1280, 640));
  await screen.findByLabelText('Your logo');
  const { bytes } = await findMedia(app.database, (await saveForm(app)).logoKey);
  expect(parsePhoto(bytes)).toMatchObject({ width: 640, height: 320 });
});

test('a logo can come from the photo library', async () => {
  await openBranding();
  jest.mocked(pickPhoto).mockResolvedValue({ status: 'picked', photo: parsePhoto(createImageBytes('PNG')) });
  await pressControl('Add logo');
  await pressControl('Choose a photo');
  expect(await screen.findByLabelText('Your logo')).toBeOnTheScreen();
});

test.each([
  ['over 2 MB', () => new Uint8Array(2 * 1024 * 1024 + 1), /larger than 2 MB/],
  ['of another type', () => 'GIF89a', /PNG or JPEG/],
  ['that is damaged', () => createImageBytes('PNG').slice(0, 12), /couldn’t read/],
  ['with too many pixels', () => createImageBytes('PNG', 6001, 1), /more than 6000 pixels/],
])('a logo %s is refused', async (_, createContent, message) => {
  await openBranding();
  await chooseLogoFile(createContent());
  expect(await screen.findByRole('alert')).toHaveTextContent(message);
});

test('editing the text keeps the logo', async () => {
  const app = await openBranding({ hasLogo: true });
  await enterText('Signature', 'Juniper');
  expect((await saveForm(app)).logoKey).toEqual(expect.any(String));
});

test('the logo can be removed', async () => {
  const app = await openBranding({ hasLogo: true });
  await pressControl('Remove logo');
  expect((await saveForm(app)).logoKey).toBeNull();
});

test('leaving with unsaved text asks first', async () => {
  await openBranding();
  await enterText('Signature', 'Juniper');
  await pressControl('Back');
  await pressControl('Keep editing');
  expect(screen.getByLabelText('Signature')).toHaveDisplayValue('Juniper');
});

test('a failed save is shown', async () => {
  const app = await openBranding();
  await enterText('Signature', 'Juniper');
  jest.spyOn(app.connection, 'executeStatement').mockRejectedValueOnce(new Error('database or disk is full'));
  await pressControl('Save');
  expect(await screen.findByRole('alert')).toHaveTextContent(/wasn’t saved/);
});

test('a Free user who opens the route lands in Account', async () => {
  const app = await createTestApp({ plan: 'free' });
  await app.renderRoute('/pdf-branding');
  expect(await screen.findByRole('heading', { name: 'Account' })).toBeOnTheScreen();
});
