import { expect, type Page } from '@playwright/test';

import { decodePatternPayload } from '@/data/records/documents';
import type { LayoutSource } from '@/domain/grid/grid-layout';
import type { Pattern } from '@/domain/pattern/types';
import type { Position } from '@/domain/testing/editor-driver';
import type { Session } from '@/stores/session';

import { fetchPayloads, seedPattern } from './accounts';
import { performTouch } from './touch';
import { getInitialCellPoint } from '../../test/chart-points';

export function getChart(page: Page) {
  return page.getByRole('img', { name: /^Chart, / });
}

/** Call it before `page.goto`. */
export function skipEditorHint(page: Page) {
  return page.addInitScript(() => {
    if (location.protocol !== 'http:' || localStorage.getItem('picot.editor')) return;
    localStorage.setItem('picot.editor', JSON.stringify({ state: { hasSeenHint: true }, version: 0 }));
  });
}

/** Touches the cells of a phone editor that has not been panned or zoomed. Positions are [row, column]. */
export async function createChartDriver(page: Page, pattern: LayoutSource) {
  await expect(getChart(page).locator('canvas')).toBeVisible();
  const box = await getChart(page).boundingBox();
  const getCellPoint = (position: Position) => {
    const { x, y } = getInitialCellPoint(pattern, box, position);
    return { x: box.x + x, y: box.y + y };
  };
  return {
    getCellPoint,
    /** One position is a tap; more are a drag. */
    touchCells: (...positions: Position[]) =>
      performTouch(
        page,
        positions.map((position) => [getCellPoint(position)]),
      ),
  };
}

export async function openEditor(page: Page, session: Session, pattern: Pattern) {
  const patternId = await seedPattern(session, pattern);
  await skipEditorHint(page);
  await page.goto(`/pattern/${patternId}`);
  return { patternId, ...(await createChartDriver(page, pattern)) };
}

/** Returns the account's patterns as the server holds them. Use it with `expect.poll`. */
export async function fetchPatterns(session: Session): Promise<Pattern[]> {
  return (await fetchPayloads(session, 'pattern')).map(decodePatternPayload);
}

/** Polls the server for the value that `selectValue` reads from the account's only pattern. */
export function pollSavedPattern(session: Session, selectValue: (pattern: Pattern) => unknown) {
  return expect.poll(async () => selectValue((await fetchPatterns(session))[0]));
}
