import { randomUUID } from 'node:crypto';

import { saveRecord } from '@/data/records/write-records';
import { DEFAULT_PALETTE } from '@/domain/color/default-palette';

import { createTestApp } from './test-app';

/** Red, Blue and White. */
export const TEST_PALETTE = { name: 'Harbor', colors: DEFAULT_PALETTE.colors.slice(0, 3) };

/** Creates an app whose user owns `TEST_PALETTE`, and empty palettes up to `paletteCount`. */
export async function createPaletteApp({ plan = 'pro', paletteCount = 1 } = {}) {
  const app = await createTestApp({ plan });
  const paletteId = randomUUID();
  await saveRecord(app.database, 'palette', paletteId, TEST_PALETTE);
  for (let number = 2; number <= paletteCount; number += 1) {
    await saveRecord(app.database, 'palette', randomUUID(), { name: `Palette ${number}`, colors: [] });
  }
  return { ...app, paletteId };
}
