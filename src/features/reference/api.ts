import type { UseQueryResult } from '@tanstack/react-query';

import type { UserDatabase } from '@/data/database/user-database';
import { findMedia, saveMedia } from '@/data/media';
import { createCrop, type Crop } from '@/domain/photo/crop';
import type { Photo } from '@/lib/photo';
import { encodeCropAsJpeg, parsePhoto } from '@/rendering/photo/render-photo';
import { useDatabaseQuery } from '@/services/database-query';

/** Copies `photo` into the app's storage and resolves to its media key. */
export async function saveReferencePhoto(
  database: UserDatabase,
  photo: Photo,
  crop: Crop = createCrop(photo),
): Promise<string> {
  return saveMedia(database, { purpose: 'reference', contentType: 'image/jpeg', bytes: encodeCropAsJpeg(photo, crop) });
}

/** The result is null without an `imageKey`, and until the photo of another device has been downloaded. */
export function useReferencePhoto(imageKey: string | null): UseQueryResult<Photo | null> {
  return useDatabaseQuery('referencePhoto', { entity: 'media', entityId: imageKey ?? 'none' }, async (database) => {
    const file = imageKey === null ? null : await findMedia(database, imageKey);
    return file && parsePhoto(file.bytes);
  });
}
