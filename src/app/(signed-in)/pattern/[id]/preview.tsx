import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { PatternLoader } from '@/features/patterns';
import { PreviewScreen } from '@/features/preview';

export default function PreviewRoute(): ReactNode {
  return (
    <PatternLoader>
      {({ id, document }) => <PreviewScreen pattern={document} onExport={() => router.push(`/pattern/${id}/export`)} />}
    </PatternLoader>
  );
}
