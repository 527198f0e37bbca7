import type { ReactNode } from 'react';

import { PatternLoader } from '@/features/patterns';
import { ShareScreen } from '@/features/sharing';

export default function ShareRoute(): ReactNode {
  return <PatternLoader>{(record) => <ShareScreen record={record} />}</PatternLoader>;
}
