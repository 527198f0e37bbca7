import { useMutation } from '@tanstack/react-query';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { CardRows, useColumnCount, useRefreshControl } from '@/components/card-grid';
import { EmptyState } from '@/components/empty-state';
import { PicotMark } from '@/components/picot-mark';
import { PictureCard } from '@/components/picture-card';
import { ScreenScroll } from '@/components/screen/screen-scroll';
import { Text } from '@/components/text';
import { useWindowClass } from '@/components/use-window-class';
import { PIECE_TYPE_LABELS } from '@/domain/pattern/labels';
import { DESIGNS } from '@/domain/presets/designs';
import { AdCard } from '@/features/plans';
import { useSyncNow } from '@/features/sync';
import { DesignPicture } from '@/rendering/piece/design-picture';
import { useDatabase } from '@/services/database-context';

import { openNewPattern, startFromDesign } from '../pattern-actions';

const ILLUSTRATION_SIZE = 88;
const STARTER_DESIGNS = ['plum-fringe', 'desert-cuff', 'jade-diamond', 'poppy-collar', 'amulet-bag'].flatMap((id) =>
  DESIGNS.filter((design) => design.id === id),
);

/** The empty state of Patterns, with ready-made designs to start from. */
export function NoPatterns(): ReactNode {
  const database = useDatabase();
  const refreshControl = useRefreshControl(useSyncNow());
  const { isShort } = useWindowClass();
  const columnCount = useColumnCount();
  const designCount = Math.floor(STARTER_DESIGNS.length / columnCount) * columnCount;
  const creation = useMutation({ mutationFn: (designId: string) => startFromDesign(database, designId) });
  return (
    <ScreenScroll isInTab refreshControl={refreshControl}>
      <EmptyState
        illustration={!isShort && <PicotMark size={ILLUSTRATION_SIZE} />}
        title="No patterns yet"
        message="Begin with a blank piece or a photo, or make one of these designs your own."
        action={{ label: 'New pattern', icon: Plus, onPress: () => void openNewPattern(database) }}
      />
      <Text role="heading" aria-level={2} variant="label">
        Start from a design
      </Text>
      <CardRows>
        {STARTER_DESIGNS.slice(0, designCount).map(({ id, name, pieceType }) => (
          <PictureCard
            key={id}
            title={name}
            detail={PIECE_TYPE_LABELS[pieceType]}
            label={`Start from ${name}`}
            onPress={() => {
              if (!creation.isPending) creation.mutate(id);
            }}
          >
            <DesignPicture designId={id} style={StyleSheet.absoluteFill} />
          </PictureCard>
        ))}
      </CardRows>
      <AdCard />
    </ScreenScroll>
  );
}
