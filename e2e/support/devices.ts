import { type Browser, expect, type Page } from '@playwright/test';

import { convertColumnsToPayload, type Documents, encodeDocument, type Entity } from '@/data/records/documents';
import type { Pattern } from '@/domain/pattern/types';
import type { Position } from '@/domain/testing/editor-driver';
import type { Session } from '@/stores/session';

import { installSession, pushChange } from './accounts';
import { createChartDriver, skipEditorHint } from './editor';
import { getPatternCard } from './patterns';
import { tapControl } from './touch';

/** Opens the app in a browser context of its own, with its own storage. The caller closes the context. */
export async function openDevice(browser: Browser, session: Session, url = '/') {
  const context = await browser.newContext();
  await installSession(context, session);
  const page = await context.newPage();
  await skipEditorHint(page);
  await page.goto(url);
  return page;
}

/** Changes a record on the server, as another device would. A null `document` deletes it. */
export function pushRecord<E extends Entity>(
  session: Session,
  entity: E,
  entityId: string,
  document: Documents[E] | null,
) {
  return pushChange(session, entity, entityId, document && convertColumnsToPayload(encodeDocument(document)));
}

/** Opens `pattern` from Patterns, draws one stroke with the first color, and goes back. */
export async function drawStroke(page: Page, pattern: Pattern, ...positions: Position[]) {
  await getPatternCard(page, pattern.name).tap();
  await (await createChartDriver(page, pattern)).touchCells(...positions);
  await tapControl(page, 'Back');
}

export function expectSyncState(page: Page, name: string, syncState: string, timeout?: number) {
  return expect(getPatternCard(page, name)).toHaveAccessibleName(new RegExp(`, ${syncState}$`), { timeout });
}
