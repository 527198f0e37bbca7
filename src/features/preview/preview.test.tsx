import { Skia } from '@shopify/react-native-skia';
import { screen, waitFor } from '@testing-library/react-native';

import type { Pattern } from '@/domain/pattern/types';
import { createDesignPattern } from '@/domain/presets/designs';
import { parseRows } from '@/domain/testing/pattern-rows';
import { renderRegion } from '@/rendering/piece/piece-region';
import { usePreferences } from '@/stores/preferences';

import { layOutCanvas } from '../../../test/canvas-touch';
import { advanceTime, createTestApp, pressControl } from '../../../test/test-app';

jest.mock('@/rendering/piece/piece-region', () => {
  const actualModule = jest.requireActual('@/rendering/piece/piece-region');
  return { ...actualModule, renderRegion: jest.fn(actualModule.renderRegion) };
});
const renderRegionSpy = jest.mocked(renderRegion);

async function openPreview(pattern: Pattern) {
  renderRegionSpy.mockClear();
  const app = await createTestApp();
  await app.renderRoute(`/pattern/${await app.seedPattern(pattern)}/preview`);
  await screen.findByRole('img', { name: /finished piece/ });
}

/** Holds the next render at 40% until it is aborted. */
function stallNextRender() {
  renderRegionSpy.mockImplementationOnce((_scene, _area, _scale, { signal, onProgress }) => {
    onProgress(0.4);
    return new Promise((_, reject) => signal.addEventListener('abort', reject));
  });
}

test('the size is that of one earring', async () => {
  await openPreview(parseRows(['AAB', 'AB.'], { pieceType: 'earrings' }));
  expect(screen.getByText('0.4 × 0.3 cm')).toBeOnTheScreen();
});

test('the bead count is that of a pair of earrings', async () => {
  await openPreview(parseRows(['AAB', 'AB.'], { pieceType: 'earrings' }));
  expect(screen.getByText('2 × 5')).toBeOnTheScreen();
});

test('the dark theme starts on charcoal', async () => {
  usePreferences.setState({ theme: 'dark' });
  await openPreview(parseRows(['A']));
  expect(screen.getByRole('radio', { name: 'Charcoal' })).toBeChecked();
});

test('the chosen background is used for the next pattern', async () => {
  await openPreview(parseRows(['A']));
  await pressControl('Charcoal', 'radio');
  screen.unmount();
  await openPreview(parseRows(['B']));
  expect(screen.getByRole('radio', { name: 'Charcoal' })).toBeChecked();
});

test('zooming in draws the beads again at the larger size', async () => {
  await openPreview(createDesignPattern('ember'));
  await layOutCanvas(/finished piece/);
  await waitFor(() => expect(renderRegionSpy).toHaveBeenCalledTimes(1));
  await pressControl('Zoom in');
  await waitFor(() => expect(renderRegionSpy).toHaveBeenCalledTimes(2));
  const [fitScale, zoomedScale] = renderRegionSpy.mock.calls.map(([, , scale]) => scale);
  expect(zoomedScale).toBeCloseTo(2 * fitScale);
});

test('a zoomed view that rests is drawn only once', async () => {
  await openPreview(createDesignPattern('ember'));
  await layOutCanvas(/finished piece/);
  await pressControl('Zoom in');
  for (let step = 0; step < 20; step += 1) await advanceTime(100);
  expect(renderRegionSpy).toHaveBeenCalledTimes(2);
});

test('a slow render shows its progress', async () => {
  await openPreview(parseRows(['A']));
  stallNextRender();
  await layOutCanvas(/finished piece/);
  expect(await screen.findByRole('progressbar', { name: 'Placing beads', value: { now: 40 } })).toBeOnTheScreen();
});

test('Back stops a render that is under way', async () => {
  await openPreview(parseRows(['A']));
  stallNextRender();
  await layOutCanvas(/finished piece/);
  await waitFor(() => expect(renderRegionSpy).toHaveBeenCalled());
  const [, , , { signal }] = renderRegionSpy.mock.calls[0];
  await pressControl('Back');
  expect(signal.aborted).toBe(true);
});

test('a render that runs out of memory can be tried again', async () => {
  await openPreview(parseRows(['A']));
  jest.spyOn(Skia.Surface, 'Make').mockReturnValueOnce(null);
  await layOutCanvas(/finished piece/);
  await pressControl('Try again');
  await layOutCanvas(/finished piece/);
  await waitFor(() => expect(renderRegionSpy).toHaveBeenCalledTimes(2));
  const onRendered = jest.fn();
  void renderRegionSpy.mock.results[1].value.then(onRendered);
  await waitFor(() => expect(onRendered).toHaveBeenCalledWith(expect.objectContaining({ image: expect.anything() })));
});
