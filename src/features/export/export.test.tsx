import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { saveMedia } from '@/data/media';
import { parsePatternFile } from '@/domain/backup/parse-pattern-file';
import { createPattern } from '@/domain/pattern/create-pattern';
import { parseRows } from '@/domain/testing/pattern-rows';
import { plainStorage } from '@/lib/device-storage';
import { decodeImage } from '@/rendering/photo/draw-photo';

import { saveBranding } from './api';
import { useExportSettings } from './store';
import { createTestApp, pressControl } from '../../../test/test-app';
import { createImageBytes, createPrintResult, getSharedFile } from '../../../test/test-files';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('@/lib/read-asset', () => ({
  readAsset: async () =>
    new Uint8Array(
      jest
        .requireActual('node:fs')
        .readFileSync('node_modules/@expo-google-fonts/outfit/400Regular/Outfit_400Regular.ttf'),
    ),
}));

const PATTERN = parseRows(['AAB', 'ABB'], { name: 'Cuff' });
const BRANDING = { signature: 'Juniper Studio', link: 'https://example.com', logoKey: null };
const MISSING_KEY = '00000000-0000-4000-8000-00000000000a';

beforeEach(() => {
  jest.mocked(shareAsync).mockReset();
  jest.mocked(printToFileAsync).mockReset();
  jest.mocked(printToFileAsync).mockImplementation(async ({ html }) => createPrintResult(html));
  // The cover's picture is the slow part of a PDF, so only its own test draws it.
  useExportSettings.setState({ ...useExportSettings.getInitialState(), hasCover: false });
});

async function openExport(app, pattern = PATTERN) {
  app.setOnline(false);
  await app.renderRoute(`/pattern/${await app.seedPattern(pattern)}/export`);
  await screen.findByRole('button', { name: 'Export PDF', disabled: false });
}

async function exportFile(format: string) {
  await pressControl(format, 'radio');
  await pressControl(`Export ${format}`);
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  return getSharedFile();
}

async function createBrandedApp(plan) {
  const app = await createTestApp({ plan });
  await saveBranding(app.database, BRANDING, {
    purpose: 'logo',
    contentType: 'image/png',
    bytes: createImageBytes('PNG'),
  });
  return app;
}

describe('PDF', () => {
  test('a paid plan prints the stored branding', async () => {
    await openExport(await createBrandedApp('pro'));
    expect((await exportFile('PDF')).textSync()).toMatch(/<image id="logo".*Juniper Studio/s);
  });

  test('the cover holds a picture of the piece', async () => {
    await openExport(await createTestApp());
    await pressControl('Cover', 'switch');
    expect((await exportFile('PDF')).textSync()).toContain('<image id="piece"');
  });

  test('stored branding is not printed after a downgrade', async () => {
    await openExport(await createBrandedApp('free'));
    expect((await exportFile('PDF')).textSync()).not.toMatch(/<image|Juniper Studio|example\.com/);
  });

  test('Free is offered the basic parts only', async () => {
    await openExport(await createTestApp({ plan: 'free' }));
    expect(screen.queryByText(/Cover|Word chart|branding/)).toBeNull();
  });

  test('the chosen paper reaches the printer', async () => {
    await openExport(await createTestApp());
    await pressControl('Letter', 'radio');
    await exportFile('PDF');
    expect(printToFileAsync).toHaveBeenCalledWith(expect.objectContaining({ width: 612, height: 792 }));
  });

  test('a part that is turned off is left out', async () => {
    await openExport(await createTestApp());
    await pressControl('Bead list', 'switch');
    expect((await exportFile('PDF')).textSync()).not.toContain('Bead list');
  });

  test('without any part there is nothing to export', async () => {
    await openExport(await createTestApp({ plan: 'free' }));
    for (const name of ['Title and facts', 'Bead list', 'Chart']) await pressControl(name, 'switch');
    expect(screen.getByRole('button', { name: 'Export PDF' })).toBeDisabled();
  });

  test('a long document is exported one range of pages at a time', async () => {
    await openExport(await createTestApp(), createPattern({ name: 'Tapestry', width: 300, height: 300 }));
    await pressControl('Pages: 1–30');
    await pressControl(/^31–/, 'radio');
    expect((await exportFile('PDF')).textSync().match(/Page \d+/)[0]).toBe('Page 31');
  });

  test('the preview turns its pages', async () => {
    await openExport(await createTestApp());
    fireEvent(screen.getByTestId('preview-area'), 'layout', { nativeEvent: { layout: { width: 200, height: 300 } } });
    await pressControl('Next page');
    expect(await screen.findByLabelText('Preview: Page 2 of 2')).toBeOnTheScreen();
  });

  test('a logo that has not been downloaded is reported', async () => {
    const app = await createTestApp();
    await saveBranding(app.database, { ...BRANDING, logoKey: MISSING_KEY }, null);
    await openExport(app);
    expect(await screen.findByText(/logo hasn’t reached this device/)).toBeOnTheScreen();
  });
});

describe('long work', () => {
  test('shows progress', async () => {
    await openExport(await createTestApp());
    jest.mocked(printToFileAsync).mockReturnValue(new Promise(() => undefined));
    await pressControl('Export PDF');
    expect(await screen.findByRole('progressbar', { name: 'Export' })).toBeOnTheScreen();
  });

  test('can be cancelled before the share sheet opens', async () => {
    await openExport(await createTestApp());
    let finishPrinting;
    jest.mocked(printToFileAsync).mockReturnValue(new Promise((resolve) => (finishPrinting = resolve)));
    await pressControl('Export PDF');
    await waitFor(() => expect(printToFileAsync).toHaveBeenCalled());
    await pressControl('Cancel');
    const printResult = createPrintResult('%PDF');
    finishPrinting(printResult);
    await waitFor(() => expect(new File(printResult.uri).exists).toBe(false));
    expect(shareAsync).not.toHaveBeenCalled();
  });

  test('says when it failed', async () => {
    await openExport(await createTestApp());
    jest.mocked(printToFileAsync).mockRejectedValue(new Error('No space left on device'));
    await pressControl('Export PDF');
    expect(await screen.findByRole('alert')).toHaveTextContent(/The PDF wasn’t made/);
  });
});

describe('PNG', () => {
  test('the chart shows the beads in their color', async () => {
    await openExport(await createTestApp(), parseRows(Array(10).fill('B'.repeat(10))));
    const pixels = decodeImage((await exportFile('PNG')).bytesSync()).readPixels();
    let bluePixelCount = 0;
    for (let index = 0; index < pixels.length; index += 4) bluePixelCount += pixels[index + 2] > pixels[index] + 60;
    expect(bluePixelCount / (pixels.length / 4)).toBeGreaterThan(0.15);
  });

  test('the finished piece is a square of 2048 pixels', async () => {
    await openExport(await createTestApp());
    await pressControl('PNG', 'radio');
    await pressControl('Finished piece', 'radio');
    const image = decodeImage((await exportFile('PNG')).bytesSync());
    expect([image.width(), image.height()]).toEqual([2048, 2048]);
  });
});

describe('JSON', () => {
  test('the backup holds the pattern and its reference photo', async () => {
    const app = await createTestApp();
    const bytes = createImageBytes('JPEG');
    const referenceImageKey = await saveMedia(app.database, { purpose: 'reference', contentType: 'image/jpeg', bytes });
    await openExport(app, { ...PATTERN, referenceImageKey });
    const backup = parsePatternFile((await exportFile('JSON')).textSync());
    expect(backup).toEqual({ pattern: PATTERN, referencePhoto: Uint8Array.from(bytes) });
  });

  test('the backup names its palette', async () => {
    await openExport(await createTestApp());
    expect(JSON.parse((await exportFile('JSON')).textSync()).palette.name).toBe('Basics');
  });

  test('a photo that has not been downloaded is reported', async () => {
    await openExport(await createTestApp(), { ...PATTERN, referenceImageKey: MISSING_KEY });
    await pressControl('JSON', 'radio');
    expect(await screen.findByText(/photo hasn’t reached this device/)).toBeOnTheScreen();
  });
});

test('options are remembered on the device', async () => {
  await openExport(await createTestApp());
  await pressControl('Black & white', 'radio');
  expect(JSON.parse(await plainStorage.getItem('picot.export')).state.isMonochrome).toBe(true);
});

test.each([
  ['free', 1],
  ['pro', 0],
])('the %s plan shows %i ads', async (plan, adCount) => {
  await openExport(await createTestApp({ plan }));
  expect(screen.queryAllByRole('link', { name: /^Ad for/ })).toHaveLength(adCount);
});
