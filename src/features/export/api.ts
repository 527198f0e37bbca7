import type { UseQueryResult } from '@tanstack/react-query';

import type { UserDatabase } from '@/data/database/user-database';
import { findMedia, type MediaFile, saveMedia } from '@/data/media';
import { findRecord } from '@/data/records/read-records';
import { saveRecord } from '@/data/records/write-records';
import { serializePatternFile } from '@/domain/backup/serialize-pattern-file';
import { findBuiltInPalette } from '@/domain/color/built-in-palettes';
import { EMPTY_BRANDING, type PdfBranding } from '@/domain/export/branding-schema';
import type { Pattern } from '@/domain/pattern/types';
import { useDatabaseQuery } from '@/services/database-query';

export function useBranding(): UseQueryResult<PdfBranding> {
  return useDatabaseQuery('branding', { entity: 'pdfBranding' }, async (database) => {
    const record = await findRecord(database, 'pdfBranding', database.userId);
    return record?.deletedAt === null ? record.document : EMPTY_BRANDING;
  });
}

/** The result is null without a `key`, and until the file of another device has been downloaded. */
export function useMediaFile(key: string | null): UseQueryResult<MediaFile | null> {
  return useDatabaseQuery('file', { entity: 'media', entityId: key ?? 'none' }, async (database) =>
    key === null ? null : findMedia(database, key),
  );
}

/** A `newLogo` is stored first, and replaces `branding.logoKey`. */
export async function saveBranding(
  database: UserDatabase,
  branding: PdfBranding,
  newLogo: MediaFile | null,
): Promise<void> {
  const logoKey = newLogo ? await saveMedia(database, newLogo) : branding.logoKey;
  await saveRecord(database, 'pdfBranding', database.userId, { ...branding, logoKey });
}

async function findPaletteName(database: UserDatabase, paletteId: string): Promise<string | undefined> {
  return findBuiltInPalette(paletteId)?.name ?? (await findRecord(database, 'palette', paletteId))?.document.name;
}

export async function createBackupText(database: UserDatabase, pattern: Pattern): Promise<string> {
  const { paletteId, referenceImageKey } = pattern;
  return serializePatternFile(pattern, {
    paletteName: paletteId === null ? undefined : await findPaletteName(database, paletteId),
    referencePhoto: referenceImageKey === null ? undefined : (await findMedia(database, referenceImageKey))?.bytes,
  });
}
