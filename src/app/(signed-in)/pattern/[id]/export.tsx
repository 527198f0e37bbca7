import type { ReactNode } from 'react';

import { ExportScreen } from '@/features/export';
import { PatternLoader } from '@/features/patterns';

export default function ExportRoute(): ReactNode {
  return <PatternLoader>{({ document }) => <ExportScreen pattern={document} />}</PatternLoader>;
}
