import type { ReactNode } from 'react';

import { Screen } from '@/components/screen/screen';
import { TabHeader } from '@/components/screen/screen-header';

export default function LibraryRoute(): ReactNode {
  return (
    <Screen>
      <TabHeader title="Library" />
    </Screen>
  );
}
