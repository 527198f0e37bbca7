import { router } from 'expo-router';
import Link2Off from 'lucide-react-native/icons/link-2-off';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { CardGrid, CardGridSkeleton } from '@/components/card-grid';
import { requestConfirmation } from '@/components/overlays/dialog';
import { openMenu } from '@/components/overlays/menu';
import { PictureCard } from '@/components/picture-card';
import type { PatternSummary } from '@/data/records/read-records';
import { formatCount } from '@/domain/text';
import { usePatternSummaries } from '@/features/patterns';
import { PatternThumbnail } from '@/features/preview';
import { type Share, useOwnShares, useRevokeShares } from '@/features/sharing';

import { groupByPattern } from '../group-shares';
import { EmptyLibrary, LibraryError } from './library-placeholder';

/** "Link · Code · 2 invites". */
function formatShareKinds(shares: Share[]): string {
  const countKind = (kind: Share['kind']): number => shares.filter((share) => share.kind === kind).length;
  const labels: string[] = [];
  if (countKind('link') > 0) labels.push('Link');
  if (countKind('code') > 0) labels.push('Code');
  if (countKind('email') > 0) labels.push(formatCount(countKind('email'), 'invite'));
  return labels.join(' · ');
}

/** `shares` are all the shares of one pattern. `summary` is missing until that pattern has reached this device. */
function OwnShareCard({ shares, summary }: { shares: Share[]; summary?: PatternSummary }): ReactNode {
  const [{ code, patternId, patternName }] = shares;
  const name = summary?.name ?? patternName;
  const { mutate: revokeShares } = useRevokeShares();

  async function confirmRevocation(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `Stop sharing “${name}”?`,
      message: 'Its links, codes and invites stop working. The pattern stays in your Patterns.',
      confirmLabel: 'Stop sharing',
      isDestructive: true,
    });
    if (isConfirmed) revokeShares(shares);
  }

  return (
    <PictureCard
      title={name}
      detail={formatShareKinds(shares)}
      onPress={() => router.navigate(`/s/${code}`)}
      onOpenMenu={() =>
        openMenu(name, [
          { label: 'Manage sharing', icon: Share2, onPress: () => router.navigate(`/pattern/${patternId}/share`) },
          { label: 'Stop sharing', icon: Link2Off, isDestructive: true, onPress: () => void confirmRevocation() },
        ])
      }
    >
      {summary && <PatternThumbnail summary={summary} style={StyleSheet.absoluteFill} />}
    </PictureCard>
  );
}

export function OwnShareGrid(): ReactNode {
  const { shares, error, refetch } = useOwnShares();
  const summariesById = new Map(usePatternSummaries().data?.map((summary) => [summary.id, summary]));
  if (!shares) return error ? <LibraryError error={error} onRetry={() => void refetch()} /> : <CardGridSkeleton />;
  if (shares.length === 0) {
    return (
      <EmptyLibrary
        designIds={['desert-cuff', 'amulet-bag']}
        title="Nothing shared yet"
        message="Open one of your patterns and tap Share to send a link, a code or an invite."
        action={{ label: 'Go to my patterns', onPress: () => router.navigate('/') }}
      />
    );
  }
  return (
    <CardGrid
      items={groupByPattern(shares)}
      getKey={([share]) => share.patternId}
      renderCard={(group) => <OwnShareCard shares={group} summary={summariesById.get(group[0].patternId)} />}
      onRefresh={refetch}
    />
  );
}
