import type { BeadQuantity } from '@/domain/pattern/count-beads';
import { formatNumber } from '@/domain/text';

/** Formats bead counts by size as "20 in size 11/0 · 4 in size 8/0". */
export function formatSizeCounts(quantities: readonly Pick<BeadQuantity, 'size' | 'beadCount'>[]): string {
  return quantities.map(({ size, beadCount }) => `${formatNumber(beadCount)} in size ${size}`).join(' · ');
}
