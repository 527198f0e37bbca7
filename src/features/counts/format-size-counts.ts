import type { BeadQuantity } from '@/domain/pattern/count-beads';
import { formatNumber } from '@/domain/text';

/** Formats bead counts by size as "20 × 11/0 · 4 × 8/0". */
export function formatSizeCounts(quantities: readonly Pick<BeadQuantity, 'size' | 'beadCount'>[]): string {
  return quantities.map(({ size, beadCount }) => `${formatNumber(beadCount)} × ${size}`).join(' · ');
}
