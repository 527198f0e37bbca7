import { expect, test } from './support/fixtures';
import { getPatternCard, seedDesigns } from './support/patterns';
import { getElementPoint, performTouch, tapControl } from './support/touch';

test('the menu of a long press stays open when the finger lifts', async ({ page, context, signIn }) => {
  await seedDesigns(await signIn(), ['desert-cuff']);
  await page.goto('/');
  const card = getPatternCard(page, 'Desert cuff');
  await expect(card).toBeVisible();

  await performTouch(page, [[await getElementPoint(card)]], () =>
    page.waitForFunction(() => document.querySelector('[role=dialog]')),
  );

  await tapControl(page, 'Duplicate');
  await expect(getPatternCard(page, 'Desert cuff copy')).toBeVisible();
});
