import { z } from 'zod';

import type { LengthUnit } from '@/domain/pattern/labels';

import { createPersistedStore } from './create-persisted-store';

export const usePreferences = createPersistedStore(
  'picot.preferences',
  z.object({
    theme: z.enum(['system', 'light', 'dark']).catch('system'),
    lengthUnit: z.enum(['cm', 'in']).catch('cm'),
  }),
);

export function useLengthUnit(): LengthUnit {
  return usePreferences((preferences) => preferences.lengthUnit);
}
