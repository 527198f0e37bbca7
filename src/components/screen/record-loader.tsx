import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { navigateBack } from '@/lib/navigation';

import { EmptyState } from '../empty-state';
import { ReadErrorState } from '../read-error-state';
import { LoadingScreen } from './loading-screen';
import { Screen } from './screen';
import { ScreenHeader } from './screen-header';
import { ScreenScroll } from './screen-scroll';

interface RecordLoaderProps<Data> {
  /** Its data is null if the record does not exist. */
  query: UseQueryResult<Data | null>;
  screenTitle: string;
  errorTitle: string;
  missingTitle: string;
  missingMessage?: string;
  children: (data: Data) => ReactNode;
}

/** Renders the screen of one stored record, or its loading, missing or error state. */
export function RecordLoader<Data>({
  query,
  screenTitle,
  errorTitle,
  missingTitle,
  missingMessage = 'It was deleted, or it hasn’t reached this device yet.',
  children,
}: RecordLoaderProps<Data>): ReactNode {
  if (query.data) return children(query.data);
  if (query.isPending) return <LoadingScreen />;
  return (
    <Screen>
      <ScreenHeader title={screenTitle} />
      <ScreenScroll>
        {query.isError ? (
          <ReadErrorState title={errorTitle} onRetry={query.refetch} />
        ) : (
          <EmptyState
            title={missingTitle}
            message={missingMessage}
            action={{ label: 'Go back', onPress: navigateBack }}
          />
        )}
      </ScreenScroll>
    </Screen>
  );
}
