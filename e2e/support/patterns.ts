import type { Page } from '@playwright/test';

/** Locates a card on Patterns. Its accessible name is "<name>, <piece type>, <sync state>". */
export function getPatternCard(page: Page, name: string) {
  return getPatternCards(page).filter({ has: page.getByText(name, { exact: true }) });
}

export function getPatternCards(page: Page) {
  return page.getByRole('button', { name: /, (synced|pending|conflict)$/ });
}
