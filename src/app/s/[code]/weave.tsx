import type { ReactNode } from 'react';

import { SharedWeaveScreen, ShareLoader } from '@/features/sharing';

export default function SharedWeaveRoute(): ReactNode {
  return <ShareLoader>{(share) => <SharedWeaveScreen share={share} />}</ShareLoader>;
}
