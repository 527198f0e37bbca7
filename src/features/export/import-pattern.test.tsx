import { screen } from '@testing-library/react-native';

import { findMedia } from '@/data/media';
import { listRecords } from '@/data/records/read-records';
import { serializePatternFile } from '@/domain/backup/serialize-pattern-file';
import { createPattern } from '@/domain/pattern/create-pattern';
import { parseRows } from '@/domain/testing/pattern-rows';

import { createTestApp, pressControl } from '../../../test/test-app';
import { createImageBytes, mockPickedFile } from '../../../test/test-files';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const PATTERN = parseRows(['AB'], { name: 'Cuff' });

async function importText(app, text: string) {
  app.setOnline(false);
  await app.renderRoute('/account');
  mockPickedFile(text);
  await pressControl('Import a pattern');
}

async function listPatternsAfterImport(app) {
  await screen.findByText('“Cuff” is now in your patterns.');
  return (await listRecords(app.database, 'pattern')).map((record) => record.document);
}

test('a backup becomes a new pattern beside its original', async () => {
  const app = await createTestApp();
  await app.seedPattern(PATTERN);
  await importText(app, serializePatternFile(PATTERN));
  expect(await listPatternsAfterImport(app)).toEqual([PATTERN, PATTERN]);
});

test('the reference photo is stored with it', async () => {
  const app = await createTestApp();
  const referencePhoto = createImageBytes('JPEG');
  await importText(app, serializePatternFile(PATTERN, { referencePhoto }));
  const [{ referenceImageKey }] = await listPatternsAfterImport(app);
  expect([...(await findMedia(app.database, referenceImageKey)).bytes]).toEqual([...referencePhoto]);
});

test.each([
  ['an invalid field', () => serializePatternFile({ ...PATTERN, width: 3 }), /^pattern\.cells: Expected 3 values/],
  ['an oversized file', () => ' '.repeat(11 * 1024 * 1024), /too large/],
  [
    'a damaged photo',
    () => serializePatternFile(PATTERN, { referencePhoto: Uint8Array.of(0xff, 0xd8, 0xff) }),
    /^referencePhoto: This picture is damaged/,
  ],
  [
    'an oversized photo',
    () => serializePatternFile(PATTERN, { referencePhoto: createImageBytes('JPEG', 2049, 1) }),
    /^referencePhoto: Expected at most 2048/,
  ],
])('%s is named', async (_, createText, message) => {
  await importText(await createTestApp(), createText());
  expect(await screen.findByText(message)).toBeOnTheScreen();
});

test('a pattern beyond the Free plan’s size offers an upgrade', async () => {
  await importText(
    await createTestApp({ plan: 'free' }),
    serializePatternFile(createPattern({ width: 101, height: 1 })),
  );
  expect(await screen.findByRole('button', { name: 'See plans' })).toBeOnTheScreen();
});
