import type { ReactNode } from 'react';

import { EmptyState } from './empty-state';

/** Fills a screen whose data could not be read from the device. */
export function ReadErrorState({ title, onRetry }: { title: string; onRetry: () => unknown }): ReactNode {
  return (
    <EmptyState
      title={title}
      message="Picot couldn’t read this device’s storage."
      action={{ label: 'Try again', onPress: onRetry }}
    />
  );
}
