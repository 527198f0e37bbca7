import type { UserDatabase } from '@/data/database/user-database';
import { saveMedia } from '@/data/media';
import { checkFileSize, parsePatternFile } from '@/domain/backup/parse-pattern-file';
import { PatternFileError } from '@/domain/backup/pattern-file-error';
import { addPattern } from '@/features/patterns';
import { checkNewPattern } from '@/features/plans';
import { MAX_PHOTO_SIZE } from '@/lib/photo';
import type { PickedFile } from '@/lib/pick-file';
import { parsePhoto } from '@/rendering/photo/render-photo';

function checkReferencePhoto(bytes: Uint8Array): void {
  const photo = parsePhoto(bytes);
  if (!photo) throw new PatternFileError('referencePhoto', 'This picture is damaged.');
  if (Math.max(photo.width, photo.height) > MAX_PHOTO_SIZE) {
    throw new PatternFileError('referencePhoto', `Expected at most ${MAX_PHOTO_SIZE} pixels on each side.`);
  }
}

/** Adds the backup as a new pattern. Resolves as `addPattern` does, and rejects if the file is invalid or unreadable. */
export async function importPattern(
  database: UserDatabase,
  file: PickedFile,
): Promise<{ id: string; name: string } | null> {
  checkFileSize(file.size);
  const { pattern, referencePhoto } = parsePatternFile(await file.text());
  if (referencePhoto) checkReferencePhoto(referencePhoto);
  // `addPattern` checks the plan too, but only after the photo would have been stored.
  if (!(await checkNewPattern(database, pattern))) return null;
  const referenceImageKey =
    referencePhoto &&
    (await saveMedia(database, { purpose: 'reference', contentType: 'image/jpeg', bytes: referencePhoto }));
  const id = await addPattern(database, { ...pattern, referenceImageKey });
  return id === null ? null : { id, name: pattern.name };
}
