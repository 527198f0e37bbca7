import { expect, test } from './support/fixtures';
import { getPatternCard, seedDesigns } from './support/patterns';
import { tapControl } from './support/touch';

test('the menu of a long press stays open when the finger lifts', async ({ page, context, signIn }) => {
  await seedDesigns(await signIn(), ['desert-cuff']);
  await page.goto('/');
  await expect(getPatternCard(page, 'Desert cuff')).toBeVisible();
  const { x, y, width, height } = await getPatternCard(page, 'Desert cuff').boundingBox();
  const touchPoints = [{ x: x + width / 2, y: y + height / 2 }];
  const devTools = await context.newCDPSession(page);

  await devTools.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints });
  await page.waitForFunction(() => document.querySelector('[role=dialog]'));
  await devTools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });

  await tapControl(page, 'Duplicate');
  await expect(getPatternCard(page, 'Desert cuff copy')).toBeVisible();
});
