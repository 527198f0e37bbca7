import type { ReactNode } from 'react';

import { Screen } from '@/components/screen/screen';
import { TabHeader } from '@/components/screen/screen-header';

export default function PlansRoute(): ReactNode {
  return (
    <Screen>
      <TabHeader title="Plans" />
    </Screen>
  );
}
