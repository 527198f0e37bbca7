import type { ReactNode } from 'react';

import type { WeaveSession } from '../weave-session';

export interface WeaveViewProps {
  session: WeaveSession;
  hasWatermark: boolean;
  notice: ReactNode;
  onBack: () => void;
}
