import { z } from 'zod';

import { DICTATION_PACES } from '@/domain/weave/dictation';
import { createPersistedStore } from '@/stores/create-persisted-store';

export const useWeaveSettings = createPersistedStore(
  'picot.weave-settings',
  z.object({ pace: z.enum(DICTATION_PACES).catch('medium'), hasSymbols: z.boolean().catch(true) }),
);
