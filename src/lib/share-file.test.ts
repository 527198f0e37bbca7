import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { shareFile, sharePdf } from './share-file';
import { createPrintResult, getSharedFile } from '../../test/test-files';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const BACKUP = { fileName: 'Гердан 1.json', mimeType: 'application/json', content: '{}', encoding: 'utf8' } as const;
const PDF = { fileName: 'Cuff.pdf', html: '<p>Cuff</p>', width: 595, height: 842 };

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(printToFileAsync).mockResolvedValue(createPrintResult('%PDF'));
});

test('a file is shared under its name and type', async () => {
  await shareFile(BACKUP);
  expect(shareAsync).toHaveBeenCalledWith(expect.stringContaining(encodeURI('/Гердан 1.json')), {
    mimeType: 'application/json',
    dialogTitle: 'Гердан 1.json',
  });
});

test('base64 content is written as bytes', async () => {
  await shareFile({ fileName: 'Cuff.png', mimeType: 'image/png', content: 'AQID', encoding: 'base64' });
  expect([...getSharedFile().bytesSync()]).toEqual([1, 2, 3]);
});

test('the next export deletes the previous one', async () => {
  await shareFile(BACKUP);
  const firstFile = getSharedFile();
  await shareFile({ ...BACKUP, fileName: 'Other.json' });
  expect(firstFile.exists).toBe(false);
});

test('a PDF is printed at its paper size without text zoom', async () => {
  await sharePdf(PDF, new AbortController().signal);
  expect(printToFileAsync).toHaveBeenCalledWith(expect.objectContaining({ width: 595, height: 842, textZoom: 100 }));
});

test('the printed file is shared under the pattern’s name', async () => {
  await sharePdf(PDF, new AbortController().signal);
  expect([getSharedFile().name, getSharedFile().textSync()]).toEqual(['Cuff.pdf', '%PDF']);
});

test('a PDF is shared even if the printed file is inaccessible', async () => {
  jest.mocked(printToFileAsync).mockResolvedValue({ ...createPrintResult('%PDF'), uri: 'file:///outside/1.pdf' });
  await sharePdf(PDF, new AbortController().signal);
  expect(getSharedFile().textSync()).toBe('%PDF');
});

test('the printed file is deleted', async () => {
  const printResult = createPrintResult('%PDF');
  jest.mocked(printToFileAsync).mockResolvedValue(printResult);
  await sharePdf(PDF, new AbortController().signal);
  expect(new File(printResult.uri).exists).toBe(false);
});

test('cancelling while the PDF prints keeps the share sheet closed', async () => {
  const controller = new AbortController();
  const sharing = sharePdf(PDF, controller.signal);
  controller.abort();
  await sharing;
  expect(shareAsync).not.toHaveBeenCalled();
});
