import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/button';
import { CardGridSkeleton } from '@/components/card-grid';
import { EmptyState } from '@/components/empty-state';
import { IconButton } from '@/components/icon-button';
import { ReadErrorState } from '@/components/read-error-state';
import { Screen } from '@/components/screen/screen';
import { TabHeader } from '@/components/screen/screen-header';
import { ScreenScroll } from '@/components/screen/screen-scroll';
import { useWindowClass } from '@/components/use-window-class';
import { usePatternSummaries } from '@/features/patterns';
import { SyncButton, SyncNotice, useIsFirstSyncRunning } from '@/features/sync';
import { SPACING } from '@/lib/theme';
import { useDatabase } from '@/services/database-context';

import { openNewPattern } from '../pattern-actions';
import { searchPatterns } from '../search';
import { NoPatterns } from './no-patterns';
import { PatternGrid } from './pattern-grid';
import { SearchHeader } from './search-header';

function PatternsContent({ query, onClearQuery }: { query: string; onClearQuery: () => void }): ReactNode {
  const { data: summaries, isError, refetch } = usePatternSummaries();
  const isFirstSyncRunning = useIsFirstSyncRunning();
  if (isError) {
    return (
      <ScreenScroll isInTab>
        <ReadErrorState title="Your patterns didn’t load" onRetry={refetch} />
      </ScreenScroll>
    );
  }
  if (!summaries) return <CardGridSkeleton />;
  if (summaries.length === 0) return isFirstSyncRunning ? <CardGridSkeleton /> : <NoPatterns />;

  const matches = searchPatterns(summaries, query);
  if (matches.length > 0) return <PatternGrid summaries={matches} query={query} />;
  return (
    <ScreenScroll isInTab>
      <EmptyState
        title="No matches"
        message={`None of your patterns matches “${query.trim()}”.`}
        action={{ label: 'Show all patterns', onPress: onClearQuery }}
      />
    </ScreenScroll>
  );
}

export function PatternsScreen(): ReactNode {
  const database = useDatabase();
  const { isWide } = useWindowClass();
  const hasPatterns = Boolean(usePatternSummaries().data?.length);
  /** Null while the search field is closed. */
  const [query, setQuery] = useState<string | null>(null);
  const closeSearch = (): void => setQuery(null);
  return (
    <Screen width="wide">
      {query === null ? (
        <TabHeader title="Patterns">
          {isWide && <SyncButton />}
          {hasPatterns && <IconButton variant="raised" icon={Search} label="Search" onPress={() => setQuery('')} />}
          <Button isCompact icon={Plus} label="New" onPress={() => void openNewPattern(database)} />
        </TabHeader>
      ) : (
        <SearchHeader query={query} onChangeQuery={setQuery} onClose={closeSearch} />
      )}
      <SyncNotice style={styles.notice} />
      <PatternsContent query={query ?? ''} onClearQuery={closeSearch} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: SPACING.gutter, marginVertical: SPACING.tiny },
});
