import type { ReactNode } from 'react';

import { SharedPatternScreen, ShareLoader } from '@/features/sharing';

export default function SharedPatternRoute(): ReactNode {
  return <ShareLoader>{(share) => <SharedPatternScreen share={share} />}</ShareLoader>;
}
