import type { ReactNode } from 'react';

import { AccountScreen } from '@/features/account';
import { LazyTab } from '@/features/shell';

export default function AccountRoute(): ReactNode {
  return (
    <LazyTab>
      <AccountScreen />
    </LazyTab>
  );
}
