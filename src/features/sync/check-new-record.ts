import type { UserDatabase } from '@/data/database/user-database';
import type { Palette } from '@/domain/color/types';
import type { Pattern } from '@/domain/pattern/types';
import { checkGridSize, checkPaletteCount, checkPatternCount } from '@/features/plans';

/** Resolves to true if the plan has room for `document` as one more record. Otherwise it shows the upgrade prompt. */
export async function checkNewRecord(database: UserDatabase, document: Pattern | Palette): Promise<boolean> {
  if (!('cells' in document)) return checkPaletteCount(database);
  return (await checkPatternCount(database)) && checkGridSize(document);
}
