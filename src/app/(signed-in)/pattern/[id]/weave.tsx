import type { ReactNode } from 'react';

import { PatternLoader } from '@/features/patterns';
import { WeaveScreen } from '@/features/weave';

export default function WeaveRoute(): ReactNode {
  return <PatternLoader>{({ id, document }) => <WeaveScreen patternId={id} pattern={document} />}</PatternLoader>;
}
