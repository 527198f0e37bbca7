import type { ReactNode } from 'react';

import { Screen } from '@/components/screen/screen';
import { TabHeader } from '@/components/screen/screen-header';

export default function PatternsRoute(): ReactNode {
  return (
    <Screen>
      <TabHeader title="Patterns" />
    </Screen>
  );
}
