import * as v from 'valibot';

import type { LengthUnit } from '@/domain/pattern/labels';

import { createPersistedStore } from './create-persisted-store';

export const usePreferences = createPersistedStore(
  'picot.preferences',
  v.object({
    theme: v.fallback(v.picklist(['system', 'light', 'dark']), 'system'),
    lengthUnit: v.fallback(v.picklist(['cm', 'in']), 'cm'),
  }),
);

export function useLengthUnit(): LengthUnit {
  return usePreferences((preferences) => preferences.lengthUnit);
}
