import type { UserDatabase } from '@/data/database/user-database';
import { buildGridLayout } from '@/domain/grid/grid-layout';
import { getGridBounds } from '@/domain/grid/positions';
import type { Pattern } from '@/domain/pattern/types';
import { getCoverTransform } from '@/domain/photo/reference';
import { normalizeText } from '@/domain/text';
import { addPattern } from '@/features/patterns';
import { checkNewPattern } from '@/features/plans';
import { saveReferencePhoto } from '@/features/reference';

import type { CroppedPhoto } from './conversion';
import { DEFAULT_PATTERN_NAME, type ImportSettings } from './settings';

export interface PhotoImport extends CroppedPhoto {
  settings: ImportSettings;
}

/** Resolves like `addPattern`. Rejects if the reference photo cannot be stored. */
export async function addPhotoPattern(
  database: UserDatabase,
  convertedPattern: Pattern,
  { photo, crop, settings }: PhotoImport,
): Promise<string | null> {
  const pattern = { ...convertedPattern, name: normalizeText(settings.name) || DEFAULT_PATTERN_NAME };
  if (!settings.keepsReference) return addPattern(database, pattern);
  // The plan is checked first, so that a refused pattern leaves no photo in storage.
  if (!(await checkNewPattern(database, pattern))) return null;
  return addPattern(database, {
    ...pattern,
    referenceImageKey: await saveReferencePhoto(database, photo, crop),
    referenceTransform: getCoverTransform(getGridBounds(buildGridLayout(pattern)), crop.rect),
  });
}
