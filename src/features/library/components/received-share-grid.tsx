import { router } from 'expo-router';
import Eye from 'lucide-react-native/icons/eye';
import Mail from 'lucide-react-native/icons/mail';
import Play from 'lucide-react-native/icons/play';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { CardGrid, CardGridSkeleton } from '@/components/card-grid';
import { requestConfirmation } from '@/components/overlays/dialog';
import { openMenu } from '@/components/overlays/menu';
import { PictureCard } from '@/components/picture-card';
import type { SavedShareSummary } from '@/data/shares/saved-shares';
import { PIECE_TYPE_LABELS } from '@/domain/pattern/labels';
import { PatternThumbnail } from '@/features/preview';
import { openCodeEntry, useLibraryRefresh, useRemoveFromLibrary, useSavedShares } from '@/features/sharing';
import { useIsOnline } from '@/services/services';

import { groupByPattern } from '../group-shares';
import { EmptyLibrary, LibraryError } from './library-placeholder';

/** `shares` are all the shares of one pattern. */
function ReceivedShareCard({ shares }: { shares: SavedShareSummary[] }): ReactNode {
  const summary = shares.find((share) => share.senderEmail !== null) ?? shares[0];
  const { code, name, pieceType, senderEmail } = summary;
  const { mutate: removeShares } = useRemoveFromLibrary();

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `Remove “${name}”?`,
      message: 'Its link or code brings it back, with your weaving progress.',
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) removeShares(shares);
  }

  return (
    <PictureCard
      title={name}
      detail={PIECE_TYPE_LABELS[pieceType]}
      status={
        senderEmail === null
          ? { label: 'View only', icon: Eye, color: 'textMuted' }
          : { label: 'Invite', icon: Mail, color: 'info' }
      }
      onPress={() => router.navigate(`/s/${code}`)}
      onOpenMenu={() =>
        openMenu(name, [
          { label: 'Weave', icon: Play, onPress: () => router.navigate(`/s/${code}/weave`) },
          { label: 'Remove from Library', icon: Trash, isDestructive: true, onPress: () => void confirmRemoval() },
        ])
      }
    >
      <PatternThumbnail summary={summary} style={StyleSheet.absoluteFill} />
    </PictureCard>
  );
}

export function ReceivedShareGrid(): ReactNode {
  const isOnline = useIsOnline();
  const saved = useSavedShares();
  const refresh = useLibraryRefresh();
  if (saved.error) return <LibraryError error={saved.error} onRetry={() => void saved.refetch()} />;
  if (saved.data?.length) {
    return (
      <CardGrid
        items={groupByPattern(saved.data)}
        getKey={([share]) => share.patternId}
        renderCard={(shares) => <ReceivedShareCard shares={shares} />}
        onRefresh={refresh.refetch}
      />
    );
  }
  if (saved.isPending || (isOnline && refresh.isPending)) return <CardGridSkeleton />;
  if (isOnline && refresh.error) return <LibraryError error={refresh.error} onRetry={() => void refresh.refetch()} />;
  return (
    <EmptyLibrary
      designIds={['plum-fringe', 'jade-diamond']}
      title="Nothing shared with you yet"
      message="Patterns from an invite, a link or a code are kept here, ready to weave offline."
      action={{ label: 'I have a code', onPress: openCodeEntry }}
    />
  );
}
