import type { ReactNode } from 'react';

import { PatternsScreen } from '@/features/pattern-list';
import { LazyTab } from '@/features/shell';

export default function PatternsRoute(): ReactNode {
  return (
    <LazyTab>
      <PatternsScreen />
    </LazyTab>
  );
}
