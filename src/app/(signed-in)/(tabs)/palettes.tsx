import type { ReactNode } from 'react';

import { PalettesScreen } from '@/features/palettes';
import { LazyTab } from '@/features/shell';

export default function PalettesRoute(): ReactNode {
  return (
    <LazyTab>
      <PalettesScreen />
    </LazyTab>
  );
}
