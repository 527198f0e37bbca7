import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { findMedia } from '@/data/media';
import { findRecord, listPatternSummaries } from '@/data/records/read-records';
import { pickPhoto } from '@/lib/pick-photo';

import { enterText } from '../../../test/enter-text';
import { createTestApp, pressControl } from '../../../test/test-app';
import { createStripedPhoto } from '../../../test/test-photos';

jest.mock('@/lib/pick-photo');

const STRIPE_COLORS = ['#C81E28', '#FFFFFF', '#2050A0'];

async function openSourceStep(pickResult, plan = 'pro') {
  jest.mocked(pickPhoto).mockResolvedValue(pickResult);
  const app = await createTestApp({ plan });
  app.setOnline(false);
  await app.renderRoute('/photo-import');
  return app;
}

async function openSettingsStep({ photo = createStripedPhoto(300, 200, STRIPE_COLORS), plan = 'pro' } = {}) {
  const app = await openSourceStep({ status: 'picked', photo }, plan);
  await pressControl('Choose a photo');
  await pressControl('Next');
  await screen.findByRole('img', { name: /^Bead preview/ });
  return app;
}

async function submitPattern({ database }) {
  await pressControl('Create pattern');
  await screen.findByRole('img', { name: /^Chart/ });
  const [{ id }] = await listPatternSummaries(database);
  return (await findRecord(database, 'pattern', id)).document;
}

test('a denied camera links to the system settings', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await openSourceStep({ status: 'cameraDenied' });
  await pressControl('Take a photo');
  await pressControl('Open Settings');
  expect(openSettings).toHaveBeenCalled();
});

test('an unreadable file is explained', async () => {
  await openSourceStep({ status: 'unreadable' });
  await pressControl('Choose a photo');
  expect(await screen.findByRole('alert')).toHaveTextContent(/damaged/);
});

test('the pattern has the chosen name, width, stitch and color count', async () => {
  const app = await openSettingsStep();
  await enterText('Name', '  Tricolor ');
  await enterText('Width', '30');
  await enterText('Colors', '2');
  await pressControl(/^Stitch/);
  await pressControl('Brick', 'radio');
  const { name, width, stitch, colors } = await submitPattern(app);
  expect([name, width, stitch, colors.length]).toEqual(['Tricolor', 30, 'brick', 2]);
});

test('a matched palette supplies the colors', async () => {
  const app = await openSettingsStep();
  await pressControl(/^Palette/);
  await pressControl('Match a palette', 'radio');
  await pressControl('Basics');
  expect((await submitPattern(app)).colors.map((color) => color.name)).toEqual(['Red', 'Blue', 'White']);
});

test('by default the photo is not stored', async () => {
  const app = await openSettingsStep();
  expect((await submitPattern(app)).referenceImageKey).toBeNull();
});

test('the photo can be kept as the reference layer', async () => {
  const app = await openSettingsStep();
  await pressControl('Keep photo as reference', 'switch');
  const { referenceImageKey } = await submitPattern(app);
  expect((await findMedia(app.database, referenceImageKey)).contentType).toBe('image/jpeg');
});

test('a new crop is converted with the earlier settings', async () => {
  await openSettingsStep();
  await enterText('Width', '10');
  await pressControl('Back');
  await pressControl('Cuff', 'radio');
  await pressControl('Next');
  expect(await screen.findByRole('img', { name: 'Bead preview, 10 by 32 beads in 1 color' })).toBeOnTheScreen();
});

test('a color count above 64 blocks Create and says why', async () => {
  await openSettingsStep();
  await enterText('Colors', '70');
  expect(screen.getByRole('alert')).toHaveTextContent('Enter a whole number from 2 to 64.');
  expect(screen.getByRole('button', { name: 'Create pattern' })).toBeDisabled();
});

test('a pattern of more than 500 rows offers the largest width that fits', async () => {
  await openSettingsStep({ photo: createStripedPhoto(30, 600, STRIPE_COLORS) });
  await enterText('Width', '50');
  await pressControl('Use 30 wide');
  expect(await screen.findByRole('img', { name: /30 by 487 beads/ })).toBeOnTheScreen();
});

test('the default size of a tall photo fits the Free plan', async () => {
  const app = await openSettingsStep({ photo: createStripedPhoto(150, 600, STRIPE_COLORS), plan: 'free' });
  expect((await submitPattern(app)).height).toBeLessThanOrEqual(100);
});

test('a size beyond the Free plan leads to the upgrade prompt', async () => {
  await openSettingsStep({ plan: 'free' });
  await enterText('Width', '101');
  await pressControl('Create pattern');
  expect(await screen.findByRole('button', { name: 'See plans' })).toBeOnTheScreen();
});

test('a transparent picture is explained', async () => {
  await openSettingsStep({ photo: createStripedPhoto(30, 30, ['transparent']) });
  expect(await screen.findByText(/is transparent/)).toBeOnTheScreen();
});
