import type { StrandEnd } from '@/domain/pendant/anchors';
import type { StrandKind } from '@/domain/pendant/strand-edits';

export const END_LABELS: Record<StrandEnd, string> = { start: 'Start', end: 'End' };

export const STRAND_KIND_LABELS: Record<StrandKind, string> = { loop: 'Loop', dangle: 'Dangle', loose: 'Strand' };
