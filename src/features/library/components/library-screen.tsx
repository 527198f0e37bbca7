import CloudOff from 'lucide-react-native/icons/cloud-off';
import Hash from 'lucide-react-native/icons/hash';
import { type ReactNode, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from '@/components/button';
import { Notice } from '@/components/notice';
import { Screen } from '@/components/screen/screen';
import { TabHeader } from '@/components/screen/screen-header';
import { SegmentedControl, type SegmentOption } from '@/components/segmented-control';
import { useWindowClass } from '@/components/use-window-class';
import { openCodeEntry } from '@/features/sharing';
import { SyncButton } from '@/features/sync';
import { useFontScale } from '@/lib/font-scale';
import { SPACING } from '@/lib/theme';
import { useIsOnline } from '@/services/services';

import { OwnShareGrid } from './own-share-grid';
import { ReceivedShareGrid } from './received-share-grid';

/** The title, the segments and both buttons fit in this width at the default text size. */
const MIN_SINGLE_ROW_WIDTH = 740;

type Segment = 'received' | 'own';

const SEGMENT_OPTIONS: SegmentOption<Segment>[] = [
  { value: 'received', label: 'Shared with me' },
  { value: 'own', label: 'Shared by me' },
];

export function LibraryScreen(): ReactNode {
  const { isWide } = useWindowClass();
  const hasSegmentsInHeader = useWindowDimensions().width >= MIN_SINGLE_ROW_WIDTH * useFontScale();
  const isOnline = useIsOnline();
  const [segment, setSegment] = useState<Segment>('received');
  const segments = <SegmentedControl label="Library" options={SEGMENT_OPTIONS} value={segment} onChange={setSegment} />;
  return (
    <Screen width="wide">
      <TabHeader title="Library">
        {isWide && <SyncButton />}
        {hasSegmentsInHeader && <View style={styles.headerSegments}>{segments}</View>}
        <Button isCompact icon={Hash} label="Enter code" onPress={openCodeEntry} />
      </TabHeader>
      {!hasSegmentsInHeader && <View style={styles.row}>{segments}</View>}
      {!isOnline && (
        <Notice icon={CloudOff} message="You’re offline. Patterns shared with you still open." style={styles.row} />
      )}
      {segment === 'received' ? <ReceivedShareGrid /> : <OwnShareGrid />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  // Without a width, Yoga stretches the control over the whole header.
  headerSegments: { width: 280 },
  row: { marginHorizontal: SPACING.gutter, marginTop: SPACING.tiny, marginBottom: SPACING.small },
});
