import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFontScale } from '@/lib/font-scale';
import { playHaptic } from '@/lib/haptics';
import { type ColorToken, RADIUS, SIZE, SPACING } from '@/lib/theme';

import { Card } from './card';
import { getTitleFormat } from './card-title-format';
import { Icon, type IconComponent } from './icon';
import { IconButton } from './icon-button';
import { Text } from './text';
import { Touchable } from './touchable';

const PICTURE_ASPECT_RATIO = 1.16;
const MAX_DETAIL_FONT_SCALE = 1.3;
const STATUS_ICON_SIZE = 13;

interface PictureCardProps {
  title: string;
  detail: string;
  /** The accessible name. Defaults to the title and the detail. */
  label?: string;
  status?: { label: string; icon: IconComponent; color: ColorToken };
  /** Lies over the picture's top corner. */
  badge?: ReactNode;
  onPress: () => void;
  /** Runs on a long press, and from a button named "Actions for <title>". */
  onOpenMenu?: () => void;
  /** The picture. It fills its frame with `flex: 1`. */
  children: ReactNode;
}

/** One cell of a `CardGrid`. */
export function PictureCard({
  title,
  detail,
  label,
  status,
  badge,
  onPress,
  onOpenMenu,
  children,
}: PictureCardProps): ReactNode {
  const fontScale = useFontScale();

  function handleLongPress(): void {
    playHaptic('selection');
    onOpenMenu?.();
  }

  return (
    <View style={styles.fill}>
      <Touchable
        label={label ?? `${title}, ${detail}`}
        onPress={onPress}
        onLongPress={onOpenMenu && handleLongPress}
        style={styles.fill}
      >
        <Card style={styles.card}>
          <View style={styles.picture}>{children}</View>
          <View style={styles.badge}>{badge}</View>
          <View style={styles.caption}>
            <Text {...getTitleFormat(title, fontScale)} style={onOpenMenu && styles.titleBesideMenu}>
              {title}
            </Text>
            <View style={styles.details}>
              <Text
                variant="caption"
                color="textMuted"
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_DETAIL_FONT_SCALE}
                style={styles.detail}
              >
                {detail}
              </Text>
              {status && (
                <View style={styles.status}>
                  <Icon icon={status.icon} size={STATUS_ICON_SIZE} color={status.color} />
                  <Text variant="caption" color={status.color} maxFontSizeMultiplier={MAX_DETAIL_FONT_SCALE}>
                    {status.label}
                  </Text>
                </View>
              )}
            </View>
          </View>
        </Card>
      </Touchable>
      {/* A sibling of the card, because screen readers cannot reach a control nested in another. */}
      {onOpenMenu && (
        <View style={styles.menuLayer}>
          <View style={styles.picture} />
          <IconButton
            icon={Ellipsis}
            color="textMuted"
            label={`Actions for ${title}`}
            onPress={onOpenMenu}
            style={styles.menuButton}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  // In a browser, a long press would otherwise select the title, or offer to save the picture.
  card: { flexGrow: 1, padding: 0, userSelect: 'none' },
  picture: {
    aspectRatio: PICTURE_ASPECT_RATIO,
    borderTopLeftRadius: RADIUS.card - 1,
    borderTopRightRadius: RADIUS.card - 1,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  badge: { position: 'absolute', top: SPACING.gap, left: SPACING.gap },
  caption: { flexGrow: 1, justifyContent: 'space-between', paddingHorizontal: 14, paddingVertical: 10 },
  titleBesideMenu: { marginRight: SIZE.icon },
  details: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: SPACING.tiny },
  detail: { flexShrink: 1 },
  status: { flexDirection: 'row', alignItems: 'center', gap: SPACING.tiny },
  menuLayer: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'box-none' },
  menuButton: { alignSelf: 'flex-end', marginTop: -1 },
});
