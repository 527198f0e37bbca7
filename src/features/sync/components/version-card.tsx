import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Divider } from '@/components/card';
import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { DELETION_RETENTION_DAYS } from '@/data/records/deleted-records';
import type { ConflictSide } from '@/data/sync/conflicts';
import { RADIUS, SIZE, SPACING } from '@/lib/theme';

import { formatTimestamp } from '../format-time';

/** Both cards keep two lines of detail, so that their pictures have the same height. */
const MAX_FONT_SCALE = 1.1;

interface VersionCardProps {
  title: string;
  source: string;
  side: ConflictSide<unknown>;
  /** The picture of `side.document`. */
  children: ReactNode;
}

function CaptionLine({ children }: { children: ReactNode }): ReactNode {
  return (
    <Text
      variant="caption"
      color="textMuted"
      numberOfLines={1}
      adjustsFontSizeToFit
      maxFontSizeMultiplier={MAX_FONT_SCALE}
    >
      {children}
    </Text>
  );
}

export function VersionCard({ title, source, side, children }: VersionCardProps): ReactNode {
  return (
    <Card style={styles.card}>
      <View style={styles.picture}>
        {side.document ? (
          children
        ) : (
          <View style={styles.deletion}>
            <Icon icon={Trash} size={SIZE.target} color="borderStrong" />
            <Text weight="medium" color="textMuted">
              Deleted
            </Text>
          </View>
        )}
      </View>
      <Divider />
      <View style={styles.caption}>
        <Text role="heading" aria-level={2} variant="subheading">
          {title}
        </Text>
        <CaptionLine>{source},</CaptionLine>
        <CaptionLine>
          {side.updatedAt ? formatTimestamp(side.updatedAt) : `over ${DELETION_RETENTION_DAYS} days ago`}
        </CaptionLine>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, padding: 0 },
  picture: { flex: 1, overflow: 'hidden', borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  deletion: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.small },
  caption: { paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.gap },
});
