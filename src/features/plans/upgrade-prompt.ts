import { router } from 'expo-router';

import { requestConfirmation } from '@/components/overlays/dialog';
import { closeAllOverlays } from '@/components/overlays/overlay-store';
import { FREE_GRID_SIZE, FREE_PALETTE_COUNT, FREE_PATTERN_COUNT, type PlanLimit } from '@/domain/plans/limits';

const LIMIT_TEXTS: Record<PlanLimit, { title: string; message: string }> = {
  patternCount: {
    title: 'Room for more patterns',
    message: `The Free plan holds ${FREE_PATTERN_COUNT} patterns. Upgrade for as many as you like, or delete one first.`,
  },
  patternSize: {
    title: 'Room for bigger pieces',
    message: `The Free plan goes up to ${FREE_GRID_SIZE} × ${FREE_GRID_SIZE} beads. Upgrade for patterns up to 500 × 500.`,
  },
  paletteCount: {
    title: 'Room for more palettes',
    message: `The Free plan holds ${FREE_PALETTE_COUNT} palettes. Upgrade for as many as you like, or delete one first.`,
  },
  pdfBranding: {
    title: 'Sign your patterns',
    message: 'A signature, link and logo on PDFs come with Pro and Premium.',
  },
};

export async function showUpgradePrompt(limit: PlanLimit): Promise<void> {
  if (await requestConfirmation({ ...LIMIT_TEXTS[limit], confirmLabel: 'See plans', cancelLabel: 'Not now' })) {
    closeAllOverlays();
    router.push('/plans');
  }
}
