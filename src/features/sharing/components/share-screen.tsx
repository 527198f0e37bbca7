import { router } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { ListCard } from '@/components/list-row';
import { Notice } from '@/components/notice';
import { Screen } from '@/components/screen/screen';
import { ScreenHeader } from '@/components/screen/screen-header';
import { ScreenScroll } from '@/components/screen/screen-scroll';
import { SplitLayout } from '@/components/screen/split-layout';
import { SegmentedControl } from '@/components/segmented-control';
import { Skeleton } from '@/components/skeleton';
import { Text } from '@/components/text';
import { useWindowClass } from '@/components/use-window-class';
import type { StoredRecord } from '@/data/records/read-records';
import type { Pattern } from '@/domain/pattern/types';
import { SPACING } from '@/lib/theme';
import { PiecePictureCard } from '@/rendering/piece/piece-picture-card';
import { useIsOnline } from '@/services/services';

import { InviteForm } from './invite-form';
import { NewShareCard } from './new-share-card';
import { ShareCard } from './share-card';
import { ShareRow } from './share-row';
import { describeShareFailure } from '../failure-messages';
import { type Share, useOwnShares } from '../own-shares';
import { SHARE_KINDS } from '../share-kinds';

const KIND_OPTIONS = (['link', 'code', 'email'] as const).map((value) => ({ value, label: SHARE_KINDS[value].label }));

interface KindPanelProps {
  record: StoredRecord<Pattern>;
  kind: Share['kind'];
  shares: Share[];
}

function KindPanel({ record, kind, shares }: KindPanelProps): ReactNode {
  if (kind === 'email') return <InviteForm patternId={record.id} shares={shares} />;
  const share = shares.find((candidate) => candidate.kind === kind);
  if (share) return <ShareCard share={share} />;
  return <NewShareCard key={kind} patternId={record.id} pattern={record.document} kind={kind} />;
}

export function ShareScreen({ record }: { record: StoredRecord<Pattern> }): ReactNode {
  const { isLarge, isLandscape } = useWindowClass();
  const hasSidePicture = isLarge && isLandscape;
  const isOnline = useIsOnline();
  const [kind, setKind] = useState<Share['kind']>('link');
  const { shares: allShares, error, refetch } = useOwnShares();
  const shares = allShares?.filter((share) => share.patternId === record.id) ?? [];
  return (
    <Screen width={hasSidePicture ? 'wide' : 'form'}>
      <ScreenHeader title="Share" subtitle={record.document.name} />
      <SplitLayout picture={hasSidePicture && <PiecePictureCard pattern={record.document} />}>
        <ScreenScroll>
          {isLarge && !isLandscape && <PiecePictureCard pattern={record.document} style={styles.topPicture} />}
          {!isOnline && <Notice icon={CloudOff} message="You’re offline. Sharing needs a connection." />}
          {isOnline && error && (
            <Notice
              tone="danger"
              message={describeShareFailure(error, isOnline)}
              action={{ label: 'Try again', onPress: () => void refetch() }}
            />
          )}
          {record.syncState === 'conflict' && (
            <Notice
              tone="warning"
              message="This pattern has two versions. Others see the one from your other device until you choose."
              action={{ label: 'Choose', onPress: () => router.navigate(`/pattern/${record.id}/conflict`) }}
            />
          )}
          <SegmentedControl label="Share by" options={KIND_OPTIONS} value={kind} onChange={setKind} />
          {allShares || error ? (
            <KindPanel record={record} kind={kind} shares={shares} />
          ) : (
            <Skeleton style={styles.skeleton} />
          )}
          {shares.length > 0 && (
            <>
              <Text role="heading" aria-level={2} variant="label" style={styles.listTitle}>
                Active shares
              </Text>
              <ListCard>
                {shares.map((share) => (
                  <ShareRow key={share.id} share={share} />
                ))}
              </ListCard>
              {record.syncState === 'pending' && (
                <Notice message="Others will see your latest edits once they have synced." />
              )}
            </>
          )}
        </ScreenScroll>
      </SplitLayout>
    </Screen>
  );
}

const styles = StyleSheet.create({
  topPicture: { flexGrow: 0, aspectRatio: 1.5 },
  skeleton: { height: 360 },
  listTitle: { marginTop: SPACING.small, marginLeft: SPACING.tiny },
});
