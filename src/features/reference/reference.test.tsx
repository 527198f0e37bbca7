import { act, fireEvent, screen } from '@testing-library/react-native';

import { findMedia } from '@/data/media';
import { createPattern, DEFAULT_REFERENCE_TRANSFORM } from '@/domain/pattern/create-pattern';
import { pickPhoto } from '@/lib/pick-photo';

import { enterText } from '../../../test/enter-text';
import { pressControl } from '../../../test/test-app';
import { openTestEditor } from '../../../test/test-editor';
import { createStripedPhoto } from '../../../test/test-photos';

jest.mock('@/lib/pick-photo');

async function openPanel(fields = {}) {
  jest.mocked(pickPhoto).mockResolvedValue({ status: 'picked', photo: createStripedPhoto(40, 20, ['red', 'blue']) });
  const editor = await openTestEditor(createPattern({ width: 8, height: 8, ...fields }));
  await pressControl('Reference photo');
  return editor;
}

async function openPanelWithPhoto() {
  const editor = await openPanel();
  await pressControl('Choose a photo');
  await screen.findByRole('switch', { name: 'Show photo' });
  return editor;
}

async function dragSlider(label: string, ...values: number[]) {
  for (const value of values) await act(async () => fireEvent(screen.getByLabelText(label), 'valueChange', value));
  await act(async () => fireEvent(screen.getByLabelText(label), 'slidingComplete', values.at(-1)));
}

test('an added photo is stored as a JPEG with the pattern', async () => {
  const { app, readAutosavedPattern } = await openPanelWithPhoto();
  const { bytes } = await findMedia(app.database, (await readAutosavedPattern()).referenceImageKey);
  expect([...bytes.subarray(0, 2)]).toEqual([0xff, 0xd8]);
});

test('a photo that cannot be stored is reported', async () => {
  const { app } = await openPanel();
  await app.connection.executeStatement('DROP TABLE media', []);
  await pressControl('Choose a photo');
  expect(await screen.findByText('The photo wasn’t saved')).toBeOnTheScreen();
});

test('replacing the photo gives the pattern a new one', async () => {
  const { readAutosavedPattern } = await openPanelWithPhoto();
  const firstKey = (await readAutosavedPattern()).referenceImageKey;
  await pressControl('Replace photo');
  await pressControl('Take a photo');
  expect([firstKey, null]).not.toContain((await readAutosavedPattern()).referenceImageKey);
});

test('Undo brings back a removed photo', async () => {
  await openPanelWithPhoto();
  await pressControl('Remove photo');
  await screen.findByRole('button', { name: 'Choose a photo' });
  await pressControl('Undo');
  expect(await screen.findByRole('button', { name: 'View full screen' })).toBeOnTheScreen();
});

test('each drag of the opacity slider is one undo step', async () => {
  const { readAutosavedPattern } = await openPanelWithPhoto();
  await dragSlider('Opacity', 60, 70);
  await dragSlider('Opacity', 80, 90, 100);
  await pressControl('Undo');
  expect((await readAutosavedPattern()).referenceOpacity).toBe(0.7);
});

test('hiding the photo is saved', async () => {
  const { readAutosavedPattern } = await openPanelWithPhoto();
  await pressControl('Show photo', 'switch');
  expect((await readAutosavedPattern()).referenceOpacity).toBe(0);
});

test('showing the photo again restores its opacity', async () => {
  const { readAutosavedPattern } = await openPanelWithPhoto();
  await dragSlider('Opacity', 80);
  await pressControl('Show photo', 'switch');
  await pressControl('Show photo', 'switch');
  expect((await readAutosavedPattern()).referenceOpacity).toBe(0.8);
});

test('the size slider scales the photo', async () => {
  const { readAutosavedPattern } = await openPanelWithPhoto();
  await dragSlider('Size', 150);
  expect((await readAutosavedPattern()).referenceTransform.scale).toBe(2);
});

test('a drag on the chart moves the photo', async () => {
  const { touchCells, readAutosavedPattern } = await openPanelWithPhoto();
  await touchCells([2, 1], [2, 5]);
  expect((await readAutosavedPattern()).referenceTransform.x).toBeGreaterThan(0);
});

test('Reset centers the photo again', async () => {
  const { touchCells, readAutosavedPattern } = await openPanelWithPhoto();
  await touchCells([2, 1], [2, 5]);
  await pressControl('Reset');
  expect((await readAutosavedPattern()).referenceTransform).toEqual(DEFAULT_REFERENCE_TRANSFORM);
});

test('after Done a drag draws again', async () => {
  const { touchCells, readAutosavedRows } = await openPanelWithPhoto();
  await pressControl('Done');
  await touchCells([4, 3], [4, 4]);
  expect((await readAutosavedRows()).join('')).toContain('A');
});

test('the photo follows its beads when columns are added at the left', async () => {
  const { readAutosavedPattern } = await openPanelWithPhoto();
  for (const name of [/pattern menu/, 'Shape and size', 'Resize']) await pressControl(name);
  await pressControl('Left', 'radio');
  await enterText('Width', '16');
  await pressControl('Apply');
  expect((await readAutosavedPattern()).referenceTransform.x).toBeCloseTo(0.25);
});

test('a photo that has not synced yet is explained', async () => {
  await openPanel({ referenceImageKey: '7d1f3b52-0c1e-4a7b-9a55-3f2d6c8e9b10' });
  expect(await screen.findByText(/isn’t on this device yet/)).toBeOnTheScreen();
});
