import { parseRows } from '@/domain/testing/pattern-rows';

import { openEditor } from './support/editor';
import { expect, test } from './support/fixtures';
import { choosePhoto, COFFEE_PHOTO } from './support/photos';
import { tapControl } from './support/touch';

for (const [slider, key, expectedHex] of [
  ['Shade', 'ArrowDown', '#F20000'],
  ['Shade', 'ArrowLeft', '#FF0D0D'],
  ['Hue', 'ArrowRight', '#FF1F00'],
]) {
  test(`${key} on ${slider} changes pure red to ${expectedHex}`, async ({ page, signIn }) => {
    await openEditor(page, await signIn(), parseRows(['AB']));
    await tapControl(page, 'Red', 'radio');
    const hexField = page.getByRole('textbox', { name: 'Hex' });
    await hexField.fill('#FF0000');
    await page.getByRole('slider', { name: slider }).press(key);
    await expect(hexField).toHaveValue(expectedHex);
  });
}

test('an arrow key moves a slider by one step', async ({ page, signIn }) => {
  await openEditor(page, await signIn(), parseRows(['AB']));
  await tapControl(page, 'Reference photo');
  await choosePhoto(page, COFFEE_PHOTO);
  const slider = page.getByRole('slider', { name: 'Opacity' });
  await slider.press('ArrowRight');
  await expect(slider).toHaveAttribute('aria-valuenow', '51');
});

test('text follows the browser’s font size', async ({ page, context }) => {
  const session = await context.newCDPSession(page);
  await session.send('Page.enable');
  await session.send('Page.setFontSizes', { fontSizes: { standard: 24 } });
  await page.goto('/no-such-page');
  await expect(page.getByRole('heading', { name: 'Nothing here' })).toHaveCSS('font-size', '26.4px');
});
