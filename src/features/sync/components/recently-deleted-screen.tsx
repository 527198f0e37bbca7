import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EmptyState } from '@/components/empty-state';
import { ReadErrorState } from '@/components/read-error-state';
import { LoadingScreen } from '@/components/screen/loading-screen';
import { Screen } from '@/components/screen/screen';
import { ScreenHeader } from '@/components/screen/screen-header';
import { Text } from '@/components/text';
import { DELETION_RETENTION_DAYS, listDeletedRecords } from '@/data/records/deleted-records';
import { navigateBack } from '@/lib/navigation';
import { SPACING } from '@/lib/theme';
import { EVERY_ENTITY, useDatabaseQuery } from '@/services/database-query';

import { DeletedRecordCard } from './deleted-record-card';

const RETENTION_MESSAGE = `Deleted patterns and palettes stay here for ${DELETION_RETENTION_DAYS} days, in case you change your mind.`;

export function RecentlyDeletedScreen(): ReactNode {
  const paddingBottom = useSafeAreaInsets().bottom + SPACING.gutter;
  const {
    data: records = [],
    isPending,
    isError,
    refetch,
  } = useDatabaseQuery('deleted', EVERY_ENTITY, listDeletedRecords);
  if (isPending) return <LoadingScreen />;
  return (
    <Screen>
      <ScreenHeader title="Recently deleted" />
      {records.length > 0 ? (
        <FlashList
          data={records}
          keyExtractor={(record) => record.id}
          renderItem={({ item }) => <DeletedRecordCard record={item} />}
          ListHeaderComponent={
            <Text color="textMuted" style={styles.introduction}>
              {RETENTION_MESSAGE}
            </Text>
          }
          contentContainerStyle={{ paddingHorizontal: SPACING.gutter, paddingBottom }}
        />
      ) : isError ? (
        <ReadErrorState title="This list didn’t open" onRetry={refetch} />
      ) : (
        <EmptyState
          title="Nothing deleted"
          message={RETENTION_MESSAGE}
          action={{ label: 'Go back', onPress: navigateBack }}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { padding: SPACING.tiny, paddingBottom: SPACING.gutter },
});
