import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { DEFAULT_PALETTE } from '@/domain/color/default-palette';
import type { Palette } from '@/domain/color/types';
import type { Pattern } from '@/domain/pattern/types';
import { createDesignPattern } from '@/domain/presets/designs';
import type { Session } from '@/stores/session';

import { createNoisePattern } from '../../benchmarks/noise-pattern';
import { createAccount, seedPattern } from '../support/accounts';
import { captureScreen } from '../support/capture-screen';
import { expectSyncState, pushRecord } from '../support/devices';
import { expect, test } from '../support/fixtures';
import { tapControl } from '../support/touch';

const CUFF = createDesignPattern('desert-cuff');
const EARRINGS = createDesignPattern('plum-fringe');
const PALETTE = { name: 'Night market', colors: DEFAULT_PALETTE.colors.slice(0, 6) };
const LONG_NAME = 'Wedding tapestry with the river, both bridges and the evening sky above the town';

/** Gives the beads of rows `startRow` to `endRow` that have the second color the first one. */
function recolorRows(pattern: Pattern, startRow: number, endRow: number) {
  const [firstIndex, secondIndex] = pattern.colors.map(({ index }) => index);
  const cells = pattern.cells.map((value, index) => {
    const row = Math.floor(index / pattern.width);
    return row >= startRow && row <= endRow && value === secondIndex ? firstIndex : value;
  });
  return { ...pattern, cells };
}

/** Leaves `page` on the list that shows the conflict. Deleting and undoing offline makes `mine` a local change. */
async function createConflict(page: Page, session: Session, mine: Pattern | Palette, theirs: Pattern | Palette | null) {
  const [entity, id] = ['cells' in mine ? 'pattern' : 'palette', randomUUID()] as const;
  await pushRecord(session, entity, id, mine);
  await page.goto(entity === 'pattern' ? '/' : '/palettes');
  await tapControl(page, `Actions for ${mine.name}`);
  await page.context().setOffline(true);
  await tapControl(page, 'Delete');
  await tapControl(page, 'Undo');
  await expect(page.getByRole('button', { name: /, pending$/ })).toBeVisible();
  await pushRecord(session, entity, id, theirs);
  await page.context().setOffline(false);
  await expect(page.getByRole('button', { name: 'Review' })).toBeVisible();
}

async function openConflict(page: Page) {
  await tapControl(page, 'Review');
  await expect(page.getByRole('button', { name: 'Keep mine' })).toBeVisible();
}

test('sync: pattern conflict @main', async ({ page, signIn }) => {
  await createConflict(page, await signIn(), CUFF, recolorRows(CUFF, 20, 26));
  await captureScreen(page, 'sync-conflict-notice');
  await openConflict(page);
  await captureScreen(page, 'sync-conflict');
  await tapControl(page, 'Mark the differences', 'switch');
  await captureScreen(page, 'sync-conflict-unmarked');
  await tapControl(page, 'Keep theirs');
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureScreen(page, 'sync-conflict-confirmation');
});

test('sync: conflict in the largest pattern', async ({ page, signIn }) => {
  const mine = createNoisePattern({ name: LONG_NAME, width: 500, height: 500 });
  await createConflict(page, await signIn(), mine, {
    ...recolorRows(mine, 200, 230),
    name: 'Tapestry',
    beadShape: 'round',
  });
  await openConflict(page);
  await captureScreen(page, 'sync-conflict-large');
});

test('sync: edit against deletion', async ({ page, signIn }) => {
  await createConflict(page, await signIn(), EARRINGS, null);
  await tapControl(page, 'Account', 'tab');
  await page.getByRole('button', { name: 'Sync now' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'sync-account');
  await openConflict(page);
  await captureScreen(page, 'sync-conflict-deleted');
});

test('sync: palette conflict', async ({ page, signIn }) => {
  const colors = DEFAULT_PALETTE.colors.slice(0, 7).with(2, { ...PALETTE.colors[2], name: 'Coral', hex: '#E4583A' });
  await createConflict(page, await signIn(), PALETTE, { ...PALETTE, colors });
  await openConflict(page);
  await captureScreen(page, 'sync-conflict-palette');
});

test('sync: recently deleted @main', async ({ page, signIn }) => {
  const session = await signIn();
  for (const document of [{ ...createDesignPattern('low-sun'), name: LONG_NAME }, PALETTE, EARRINGS, CUFF]) {
    const [entity, id] = ['cells' in document ? 'pattern' : 'palette', randomUUID()] as const;
    await pushRecord(session, entity, id, document);
    await pushRecord(session, entity, id, null);
  }
  await page.goto('/recently-deleted');
  await expect(page.getByTestId('thumbnail-image').first()).toBeVisible();
  await captureScreen(page, 'sync-recently-deleted');
});

test('sync: empty states', async ({ page, signIn }) => {
  await signIn();
  await page.goto('/recently-deleted');
  await expect(page.getByRole('heading', { name: 'Nothing deleted' })).toBeVisible();
  await captureScreen(page, 'sync-recently-deleted-empty');
  await page.goto(`/pattern/${randomUUID()}/conflict`);
  await expect(page.getByRole('heading', { name: 'All settled' })).toBeVisible();
  await captureScreen(page, 'sync-conflict-settled');
});

test('sync: offline, then refused for the plan', async ({ page, context, signIn }) => {
  const session = await signIn();
  for (const designId of ['poppy-collar', 'river-gerdan', 'amulet-bag', 'plum-fringe', 'desert-cuff']) {
    await seedPattern(session, createDesignPattern(designId));
  }
  await page.goto('/');
  await tapControl(page, `Actions for ${CUFF.name}`);
  await context.setOffline(true);
  await tapControl(page, 'Duplicate');
  await expect(page.getByRole('button', { name: /, pending$/ })).toBeVisible();
  await captureScreen(page, 'sync-offline');
  await createAccount('free', session.user.email);
  await context.setOffline(false);
  await expect(page.getByText('goes beyond the Free plan')).toBeVisible();
  await captureScreen(page, 'sync-plan-limit');
});

test('sync: a photo that has not arrived', async ({ page, signIn }) => {
  const session = await signIn();
  await seedPattern(session, EARRINGS);
  await seedPattern(session, { ...CUFF, referenceImageKey: randomUUID() });
  await page.goto('/');
  await expectSyncState(page, CUFF.name, 'awaiting photo');
  await captureScreen(page, 'sync-awaiting-photo');
  await tapControl(page, 'Account', 'tab');
  await page.getByText('Waiting for 1 picture').scrollIntoViewIfNeeded();
  await captureScreen(page, 'sync-awaiting-photo-account');
});

test('sync: second tab', async ({ page, context, signIn }) => {
  await seedPattern(await signIn(), CUFF);
  await page.goto('/');
  await expectSyncState(page, CUFF.name, 'synced');
  const secondTab = await context.newPage();
  await secondTab.goto('/');
  await expect(secondTab.getByRole('button', { name: 'Use Picot here' })).toBeVisible();
  await captureScreen(secondTab, 'sync-second-tab');
});
