import { useMemo } from 'react';

import type { Draft, Editor } from '@/domain/editor/types';

import type { DraftCellSource } from './use-grid-layer';

/** Lets a grid layer follow one array of the editor's draft without a React render. */
export function useDraftSource<Field extends 'cells' | 'outline' | 'cutOutline'>(
  { draftStore }: Editor,
  field: Field,
): DraftCellSource<NonNullable<Draft[Field]>> {
  return useMemo(
    () => ({
      getCells: () => draftStore.getState()[field] ?? undefined,
      getPaintedRows: () => draftStore.getState().paintedRows,
      // A gesture mutates its array in place, so every draft that has one counts as a change.
      subscribe: (listener) =>
        draftStore.subscribe((draft, previousDraft) => {
          if (draft[field] || previousDraft[field]) listener();
        }),
    }),
    [draftStore, field],
  );
}
