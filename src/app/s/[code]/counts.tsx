import type { ReactNode } from 'react';

import { CountsScreen } from '@/features/counts';
import { returnToShare, ShareLoader } from '@/features/sharing';

export default function SharedCountsRoute(): ReactNode {
  return (
    <ShareLoader>
      {({ code, pattern }) => <CountsScreen pattern={pattern} onBack={() => returnToShare(code)} />}
    </ShareLoader>
  );
}
