import type { ReactNode } from 'react';

import { StoredCountsScreen } from '@/features/counts';
import { PatternLoader } from '@/features/patterns';

export default function CountsRoute(): ReactNode {
  return <PatternLoader>{(record) => <StoredCountsScreen record={record} editor={null} />}</PatternLoader>;
}
