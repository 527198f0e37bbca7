/** The palette editor's unsaved state. A copy in the cache outlives a reload, or the system ending the app. */
import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import * as v from 'valibot';

import { showAlert } from '@/components/overlays/dialog';
import { deleteCacheEntry, readCacheEntry, writeCacheEntry } from '@/data/cache';
import { findRecord, type StoredRecord } from '@/data/records/read-records';
import { saveRecord } from '@/data/records/write-records';
import { applyPaletteChange } from '@/domain/color/palette-changes';
import { paletteSchema } from '@/domain/color/schema';
import type { Palette } from '@/domain/color/types';
import { useDatabase } from '@/services/database-context';
import { useDatabaseQuery } from '@/services/database-query';

import { showSaveFailure } from './api';
import { offerPatternUpdate } from './update-patterns';

const draftSchema = v.object({
  palette: paletteSchema,
  savedPalette: paletteSchema,
  savedRevision: v.pipe(v.number(), v.integer()),
});

type Draft = v.InferOutput<typeof draftSchema>;

export interface EditablePalette {
  record: StoredRecord<Palette>;
  cachedDraft: Draft | null;
}

export interface PaletteDraft extends Draft {
  hasChanges: boolean;
  isSaving: boolean;
  updatePalette: (edit: (palette: Palette) => Palette) => void;
  /** Resolves to false after it has shown a failure to the user. */
  savePalette: () => Promise<boolean>;
  /** Call it before leaving without a save. */
  deleteCachedDraft: () => void;
}

function getCacheKey(paletteId: string): string {
  return `paletteDraft:${paletteId}`;
}

function createDraft(palette: Palette, savedRevision: number): Draft {
  return { palette, savedPalette: palette, savedRevision };
}

function showUpdateFailure(): void {
  showAlert('Some patterns weren’t updated', 'The palette is saved, but this device may be out of space.');
}

export function useEditablePalette(id: string): UseQueryResult<EditablePalette | null> {
  return useDatabaseQuery('editable', { entity: 'palette', entityId: id }, async (database) => {
    const record = await findRecord(database, 'palette', id);
    return record && { record, cachedDraft: await readCacheEntry(database, getCacheKey(id), draftSchema) };
  });
}

export function usePaletteDraft({ record, cachedDraft }: EditablePalette): PaletteDraft {
  const database = useDatabase();
  const [draft, setDraft] = useState(cachedDraft ?? createDraft(record.document, record.revision));
  const [isSaving, setIsSaving] = useState(false);
  const { palette, savedPalette, savedRevision } = draft;
  const hasChanges = JSON.stringify(palette) !== JSON.stringify(savedPalette);
  const cacheKey = getCacheKey(record.id);

  if (!hasChanges && record.revision > savedRevision) setDraft(createDraft(record.document, record.revision));

  useEffect(() => {
    const write = hasChanges ? writeCacheEntry(database, cacheKey, draft) : deleteCacheEntry(database, cacheKey);
    // The draft is still on screen, and saving it reports a storage failure.
    write.catch(() => undefined);
  }, [database, cacheKey, draft, hasChanges]);

  function deleteCachedDraft(): void {
    deleteCacheEntry(database, cacheKey).catch(() => undefined);
  }

  async function savePalette(): Promise<boolean> {
    setIsSaving(true);
    const revision = await saveRecord(database, 'palette', record.id, palette, savedRevision).catch(showSaveFailure);
    setIsSaving(false);
    if (revision === undefined) return false;
    setDraft((current) => ({ ...current, savedPalette: palette, savedRevision: revision }));
    deleteCachedDraft();
    await offerPatternUpdate(database, record.id, (pattern) =>
      applyPaletteChange(pattern, savedPalette.colors, palette.colors),
    ).catch(showUpdateFailure);
    return true;
  }

  return {
    ...draft,
    hasChanges,
    isSaving,
    updatePalette: (edit) => setDraft((current) => ({ ...current, palette: edit(current.palette) })),
    savePalette,
    deleteCachedDraft,
  };
}
