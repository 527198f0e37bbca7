import Check from 'lucide-react-native/icons/check';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/card';
import { Icon } from '@/components/icon';
import { IconButton } from '@/components/icon-button';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import type { PatternSummary } from '@/data/records/read-records';
import { PIECE_TYPE_LABELS } from '@/domain/pattern/labels';
import { playHaptic } from '@/lib/haptics';
import { RADIUS, SIZE, SPACING } from '@/lib/theme';
import { useDatabase } from '@/services/database-context';

import { openPattern, openPatternMenu } from '../pattern-actions';

const THUMBNAIL_ASPECT_RATIO = 1.16;
const CHECK_ICON_SIZE = 13;

export function PatternCard({ summary }: { summary: PatternSummary }): ReactNode {
  const database = useDatabase();
  const { name, pieceType, syncState } = summary;
  return (
    <View>
      <Touchable
        label={`${name}, ${PIECE_TYPE_LABELS[pieceType]}, ${syncState}`}
        onPress={() => openPattern(summary)}
        onLongPress={() => {
          playHaptic('selection');
          openPatternMenu(database, summary);
        }}
      >
        <Card style={styles.card}>
          <View style={styles.thumbnail} />
          <View style={styles.badge}>{syncState !== 'synced' && <Text variant="label">{syncState}</Text>}</View>
          <View style={styles.caption}>
            <Text variant="subheading" numberOfLines={1} style={styles.name}>
              {name}
            </Text>
            <View style={styles.details}>
              <Text variant="caption" color="textMuted" numberOfLines={1} style={styles.pieceType}>
                {PIECE_TYPE_LABELS[pieceType]}
              </Text>
              {syncState === 'synced' && (
                <>
                  <Icon icon={Check} size={CHECK_ICON_SIZE} color="success" />
                  <Text variant="caption" color="success">
                    Synced
                  </Text>
                </>
              )}
            </View>
          </View>
        </Card>
      </Touchable>
      {/* A sibling of the card, because screen readers cannot reach a control nested in another. */}
      <IconButton
        icon={Ellipsis}
        color="textMuted"
        label={`Actions for ${name}`}
        onPress={() => openPatternMenu(database, summary)}
        style={styles.menuButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  thumbnail: {
    width: '100%',
    aspectRatio: THUMBNAIL_ASPECT_RATIO,
    borderTopLeftRadius: RADIUS.card - 1,
    borderTopRightRadius: RADIUS.card - 1,
    overflow: 'hidden',
  },
  badge: { position: 'absolute', top: SPACING.gap, left: SPACING.gap },
  caption: { gap: 1, paddingHorizontal: 14, paddingVertical: 10 },
  name: { marginRight: SIZE.iconLarge },
  details: { flexDirection: 'row', alignItems: 'center', gap: SPACING.tiny },
  pieceType: { flex: 1 },
  menuButton: { position: 'absolute', right: 0, bottom: 19 },
});
