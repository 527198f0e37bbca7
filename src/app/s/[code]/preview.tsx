import type { ReactNode } from 'react';

import { PreviewScreen } from '@/features/preview';
import { returnToShare, ShareLoader } from '@/features/sharing';

export default function SharedPreviewRoute(): ReactNode {
  return (
    <ShareLoader>
      {({ code, pattern, hasWatermark }) => (
        <PreviewScreen pattern={pattern} hasWatermark={hasWatermark} onBack={() => returnToShare(code)} />
      )}
    </ShareLoader>
  );
}
