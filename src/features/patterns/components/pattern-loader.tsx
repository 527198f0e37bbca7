import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { RecordLoader } from '@/components/screen/record-loader';
import type { StoredRecord } from '@/data/records/read-records';
import type { Pattern } from '@/domain/pattern/types';

import { usePatternRecord } from '../api';

/** Loads the pattern that the route's `id` parameter names, and renders the loading, missing and error states. */
export function PatternLoader({ children }: { children: (record: StoredRecord<Pattern>) => ReactNode }): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = usePatternRecord(id);
  return (
    <RecordLoader
      query={query}
      screenTitle="Pattern"
      errorTitle="This pattern didn’t open"
      missingTitle="Pattern not found"
    >
      {children}
    </RecordLoader>
  );
}
