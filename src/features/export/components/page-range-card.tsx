import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { ListCard, ListRow } from '@/components/list-row';
import { openMenu } from '@/components/overlays/menu';
import { type PageRange, splitPages } from '@/domain/export/pdf/page-ranges';

/** A computer has the memory to print a long document at once. */
const CAN_PRINT_ALL_PAGES = Platform.OS === 'web';

/** Lists the ranges that the user can export. The first one is the default. */
export function listPageRanges(pageCount: number): PageRange[] {
  const ranges = splitPages(pageCount);
  return CAN_PRINT_ALL_PAGES && ranges.length > 1 ? [{ first: 1, last: pageCount }, ...ranges] : ranges;
}

function formatRange({ first, last }: PageRange): string {
  return first === last ? String(first) : `${first}–${last}`;
}

interface PageRangeCardProps {
  ranges: PageRange[];
  selectedRange: PageRange;
  onSelect: (rangeIndex: number) => void;
}

export function PageRangeCard({ ranges, selectedRange, onSelect }: PageRangeCardProps): ReactNode {
  const items = ranges.map((range, index) => ({
    label: formatRange(range),
    isSelected: range === selectedRange,
    onPress: () => onSelect(index),
  }));
  return (
    <ListCard>
      <ListRow
        label="Pages"
        detail={
          CAN_PRINT_ALL_PAGES
            ? 'On a phone, print 30 at a time'
            : `This PDF comes in ${ranges.length} files. Export each in turn.`
        }
        value={formatRange(selectedRange)}
        onPress={() => openMenu('Pages', items)}
      />
    </ListCard>
  );
}
