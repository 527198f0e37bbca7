import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/card';
import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { createStyles } from '@/components/use-theme';
import { MAX_GRID_SIZE } from '@/domain/pattern/types';
import { isPaidPlan } from '@/domain/plans/limits';
import { RADIUS, SIZE, SPACING } from '@/lib/theme';
import { DesignPicture } from '@/rendering/piece/design-picture';
import { usePlan } from '@/stores/session';

const PICTURE_SIZE = 76;

const PROMOTIONS = [
  { designId: 'jade-diamond', title: 'Room for every idea', message: 'Unlimited patterns, and no ads.' },
  {
    designId: 'low-sun',
    title: 'Go tapestry-sized',
    message: `Chart up to ${MAX_GRID_SIZE} × ${MAX_GRID_SIZE} beads.`,
  },
  { designId: 'plum-fringe', title: 'Selling your patterns?', message: 'Put your own name on every PDF.' },
] as const;

function getDailyPromotion(): (typeof PROMOTIONS)[number] {
  return PROMOTIONS[new Date().getDate() % PROMOTIONS.length];
}

/** One of Picot's own promotions. Renders nothing on a paid plan. */
export function AdCard(): ReactNode {
  const styles = useStyles();
  const plan = usePlan();
  const [{ designId, title, message }] = useState(getDailyPromotion);
  if (isPaidPlan(plan)) return null;
  return (
    <Touchable role="link" label={`Ad for Picot Pro: ${message}`} onPress={() => router.navigate('/plans')}>
      <Card style={styles.card}>
        <DesignPicture designId={designId} style={styles.picture} />
        <View style={styles.text}>
          <View style={styles.sponsor}>
            <Text variant="tiny" color="textMuted" style={styles.tag}>
              Ad
            </Text>
            <Text variant="label">Picot Pro</Text>
          </View>
          <Text variant="subheading">{title}</Text>
          <Text variant="caption" color="textMuted">
            {message}
          </Text>
        </View>
        <Icon icon={ChevronRight} size={SIZE.iconSmall} color="textMuted" />
      </Card>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    padding: SPACING.small,
    paddingRight: SPACING.gap,
  },
  picture: { width: PICTURE_SIZE, height: PICTURE_SIZE, borderRadius: RADIUS.button },
  text: { flex: 1, gap: 2 },
  sponsor: { flexDirection: 'row', alignItems: 'center', gap: SPACING.small },
  tag: { paddingHorizontal: 5, borderRadius: RADIUS.badge / 2, borderWidth: 1, borderColor: colors.borderStrong },
}));
