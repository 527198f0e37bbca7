import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import type { ReactNode } from 'react';

import { Notice } from '@/components/notice';
import { countEmptyBeads } from '@/domain/color/color-totals';
import type { Pattern } from '@/domain/pattern/types';
import { formatCount } from '@/domain/text';

/** A row omits the empty cells at its ends, so a background that was never painted would go unnoticed. */
export function EmptyBeadsNotice({ pattern }: { pattern: Pattern }): ReactNode {
  const emptyCount = countEmptyBeads(pattern);
  if (emptyCount === 0) return null;
  return (
    <Notice
      tone="warning"
      icon={CircleDashed}
      message={`The rows leave out ${formatCount(emptyCount, 'bead')} with no color yet.`}
    />
  );
}
