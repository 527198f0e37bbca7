import type { Page } from '@playwright/test';

import { parseRows } from '@/domain/testing/pattern-rows';

import { fetchPayloads, seedPattern } from './support/accounts';
import { expect, test } from './support/fixtures';
import { getVisibleText, tapControl } from './support/touch';

const PATTERN = parseRows(Array(20).fill('AAABB'));

function expectCurrentRow(page: Page, rowNumber: number) {
  return expect(getVisibleText(page, `Row ${rowNumber}`)).toBeVisible();
}

test('acceptance 9: weaving progress survives closing the app', async ({ page, context, signIn }) => {
  const weavePath = `/pattern/${await seedPattern(await signIn(), PATTERN)}/weave`;
  await page.goto(weavePath);
  for (let rowNumber = 1; rowNumber <= 10; rowNumber += 1) await tapControl(page, 'Row done');
  await expectCurrentRow(page, 11);
  await page.close();

  const reopenedPage = await context.newPage();
  await reopenedPage.goto(weavePath);
  await expectCurrentRow(reopenedPage, 11);
  await expect(getVisibleText(reopenedPage, '50%')).toBeVisible();
});

test('the keys move through rows and runs, and that progress reaches the server', async ({ page, signIn }) => {
  const session = await signIn();
  await page.goto(`/pattern/${await seedPattern(session, PATTERN)}/weave`);
  await tapControl(page, 'Next row');
  for (const key of ['Space', 'ArrowRight', 'ArrowRight', 'ArrowLeft', 'ArrowDown']) await page.keyboard.press(key);
  await expect
    .poll(() => fetchPayloads(session, 'weaveProgress'))
    .toMatchObject([{ currentRow: 3, doneRows: [1], runIndex: 1 }]);
});

test('the dictation list reopens at the saved run of a long row', async ({ page, signIn }) => {
  await page.goto(
    `/pattern/${await seedPattern(await signIn(), parseRows([`${'AB'.repeat(15)}CCC${'AB'.repeat(15)}`]))}/weave`,
  );
  await expectCurrentRow(page, 1);
  for (let runIndex = 0; runIndex < 30; runIndex += 1) await page.keyboard.press('ArrowDown');
  const currentRun = page.getByRole('radio', { name: /^3 ×/, checked: true });
  await expect(currentRun).toBeInViewport();
  await page.reload();
  await expect(currentRun).toBeInViewport();
});
