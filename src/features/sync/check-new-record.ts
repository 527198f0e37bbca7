import type { UserDatabase } from '@/data/database/user-database';
import type { Palette } from '@/domain/color/types';
import type { Pattern } from '@/domain/pattern/types';
import { checkNewPattern, checkPaletteCount } from '@/features/plans';

/** Resolves to true if the plan has room for `document` as one more record. Otherwise it shows the upgrade prompt. */
export function checkNewRecord(database: UserDatabase, document: Pattern | Palette): Promise<boolean> {
  return 'cells' in document ? checkNewPattern(database, document) : checkPaletteCount(database);
}
