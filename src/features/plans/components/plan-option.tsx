import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/card';
import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { createStyles } from '@/components/use-theme';
import { useFontScale } from '@/lib/font-scale';
import { SPACING } from '@/lib/theme';
import type { PaidPlan, PlanPrice } from '@/services/billing';

import { PLAN_LABELS } from '../plan-labels';

/** At the default text size. Options that do not fit side by side wrap. */
const MIN_WIDTH = 145;

const PLAN_SUMMARIES: Record<PaidPlan, string> = {
  pro: 'No limits, no ads, and your name on PDFs.',
  premium: 'All of Pro, priority sync and unmarked shares.',
};

interface PlanOptionProps {
  plan: PaidPlan;
  price: PlanPrice | undefined;
  isSelected: boolean;
  onSelect: () => void;
}

export function PlanOption({ plan, price, isSelected, onSelect }: PlanOptionProps): ReactNode {
  const styles = useStyles();
  const flexBasis = MIN_WIDTH * useFontScale();
  const priceLabel = price && `${price.formattedAmount} a ${price.period}`;
  const label = priceLabel ? `${PLAN_LABELS[plan]}, ${priceLabel}` : PLAN_LABELS[plan];
  return (
    <Touchable role="radio" label={label} isSelected={isSelected} onPress={onSelect} style={{ flexGrow: 1, flexBasis }}>
      <Card style={[styles.card, isSelected && styles.selected]}>
        <View style={styles.header}>
          <Text variant="heading" style={styles.fill}>
            {PLAN_LABELS[plan]}
          </Text>
          <Icon icon={isSelected ? CircleCheck : Circle} color={isSelected ? 'accentText' : 'borderStrong'} />
        </View>
        {priceLabel && <Text weight="semibold">{priceLabel}</Text>}
        <Text variant="caption" color="textMuted">
          {PLAN_SUMMARIES[plan]}
        </Text>
      </Card>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  fill: { flex: 1 },
  card: { flexGrow: 1, gap: SPACING.tiny, padding: SPACING.gutter },
  selected: {
    padding: SPACING.gutter - 1,
    borderWidth: 2,
    borderColor: colors.accent,
    backgroundColor: colors.accentMuted,
  },
  header: { flexDirection: 'row', alignItems: 'center', marginRight: -SPACING.tiny },
}));
