import { useMemo } from 'react';

import type { Cell, Pattern } from '@/domain/pattern/types';
import { alignReference } from '@/domain/photo/reference';

import { useReferencePhoto } from './api';

/** Memoizes `alignReference` with the size of the stored photo. `resized` must be memoized. */
export function useAlignedReference(pattern: Pattern, resized: Pattern, startChange: Partial<Cell> = {}): Pattern {
  const { row = 0, column = 0 } = startChange;
  const photo = useReferencePhoto(pattern.referenceImageKey).data ?? undefined;
  return useMemo(
    () => alignReference(pattern, resized, { row, column }, photo),
    [pattern, resized, row, column, photo],
  );
}
