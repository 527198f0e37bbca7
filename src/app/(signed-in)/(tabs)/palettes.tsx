import type { ReactNode } from 'react';

import { Screen } from '@/components/screen/screen';
import { TabHeader } from '@/components/screen/screen-header';

export default function PalettesRoute(): ReactNode {
  return (
    <Screen>
      <TabHeader title="Palettes" />
    </Screen>
  );
}
