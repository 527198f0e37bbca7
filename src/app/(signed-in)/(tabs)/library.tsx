import type { ReactNode } from 'react';

import { LibraryScreen } from '@/features/library';
import { LazyTab } from '@/features/shell';

export default function LibraryRoute(): ReactNode {
  return (
    <LazyTab>
      <LibraryScreen />
    </LazyTab>
  );
}
