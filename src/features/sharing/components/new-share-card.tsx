import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Notice } from '@/components/notice';
import { Text } from '@/components/text';
import { useWindowClass } from '@/components/use-window-class';
import type { Pattern } from '@/domain/pattern/types';
import { RADIUS, SPACING } from '@/lib/theme';
import { usePieceBackdrop } from '@/rendering/piece/piece-backdrop';
import { PiecePicture } from '@/rendering/piece/piece-picture';
import { useIsOnline } from '@/services/services';

import { describeShareFailure } from '../failure-messages';
import { useCreateShare } from '../own-shares';
import { SHARE_KINDS } from '../share-kinds';

const PICTURE_SIZE = 220;

interface NewShareCardProps {
  patternId: string;
  pattern: Pattern;
  kind: 'link' | 'code';
}

/** Nothing is shared until the owner asks, so a link or a code starts with this card. */
export function NewShareCard({ patternId, pattern, kind }: NewShareCardProps): ReactNode {
  const backgroundColor = usePieceBackdrop(pattern.pieceType);
  const { isShort, isLarge } = useWindowClass();
  const isOnline = useIsOnline();
  const { mutate: createShare, isPending, error } = useCreateShare(patternId);
  return (
    <Card style={[styles.card, isShort && styles.row]}>
      {!isLarge && (
        <View style={[styles.backdrop, { backgroundColor }]}>
          <PiecePicture pattern={pattern} style={styles.picture} />
        </View>
      )}
      <View style={[styles.body, isShort && styles.fill]}>
        <Text color="textMuted" align="center">
          Anyone with the {kind} can view, weave and duplicate this pattern, but not change it.
        </Text>
        {error && isOnline && <Notice tone="danger" message={describeShareFailure(error, isOnline)} />}
        <Button
          icon={SHARE_KINDS[kind].icon}
          label={`Create ${kind}`}
          isBusy={isPending}
          isDisabled={!isOnline}
          onPress={() => createShare({ kind })}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.small },
  backdrop: { padding: SPACING.small, borderRadius: RADIUS.button },
  picture: { height: PICTURE_SIZE, minWidth: PICTURE_SIZE },
  row: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  body: { gap: SPACING.gutter, padding: SPACING.gap, paddingTop: SPACING.gutter },
});
