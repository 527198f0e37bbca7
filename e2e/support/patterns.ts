import type { Page } from '@playwright/test';

import { createDesignPattern } from '@/domain/presets/designs';
import type { Session } from '@/stores/session';

import { seedPattern } from './accounts';

/** As many designs as the Free plan holds. */
export const FIVE_DESIGN_IDS = ['desert-cuff', 'plum-fringe', 'poppy-collar', 'river-gerdan', 'amulet-bag'];

/** Locates a card on Patterns. Its accessible name is "<name>, <piece type>, <sync state>". */
export function getPatternCard(page: Page, name: string) {
  return getPatternCards(page).filter({ has: page.getByText(name, { exact: true }) });
}

export function getPatternCards(page: Page) {
  return page.getByRole('button', { name: /, (synced|awaiting photo|pending|conflict)$/ });
}

/** Stores ready-made designs on the server, so that Patterns lists them in the order of `designIds`. */
export async function seedDesigns(session: Session, designIds: string[]) {
  for (const designId of designIds.toReversed()) await seedPattern(session, createDesignPattern(designId));
}
