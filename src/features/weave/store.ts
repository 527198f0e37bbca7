import * as v from 'valibot';

import { DICTATION_PACES } from '@/domain/weave/dictation';
import { createPersistedStore } from '@/stores/create-persisted-store';

export const useWeaveSettings = createPersistedStore(
  'picot.weave-settings',
  v.object({ pace: v.fallback(v.picklist(DICTATION_PACES), 'medium'), hasSymbols: v.fallback(v.boolean(), true) }),
);
