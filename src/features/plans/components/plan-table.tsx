import Check from 'lucide-react-native/icons/check';
import InfinityIcon from 'lucide-react-native/icons/infinity';
import Minus from 'lucide-react-native/icons/minus';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/card';
import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { createStyles } from '@/components/use-theme';
import { MAX_GRID_SIZE } from '@/domain/pattern/types';
import { FREE_GRID_SIZE, FREE_PALETTE_COUNT, FREE_PATTERN_COUNT, type Plan, PLANS } from '@/domain/plans/limits';
import { RADIUS, SIZE, SPACING } from '@/lib/theme';

import { PLAN_LABELS } from '../plan-labels';

const COLUMN_WIDTH_PERCENT = 20;

type Allowance = number | 'unlimited' | 'included' | 'not included';

const PAID_ONLY = { free: 'not included', pro: 'included', premium: 'included' } as const;
const PREMIUM_ONLY = { ...PAID_ONLY, pro: 'not included' } as const;

const FEATURES: ({ label: string } & Record<Plan, Allowance>)[] = [
  { label: 'Patterns', free: FREE_PATTERN_COUNT, pro: 'unlimited', premium: 'unlimited' },
  { label: 'Palettes', free: FREE_PALETTE_COUNT, pro: 'unlimited', premium: 'unlimited' },
  { label: 'Beads per side', free: FREE_GRID_SIZE, pro: MAX_GRID_SIZE, premium: MAX_GRID_SIZE },
  { label: 'No ads', ...PAID_ONLY },
  { label: 'No PNG watermark', ...PAID_ONLY },
  { label: 'Advanced PDFs with your branding', ...PAID_ONLY },
  { label: 'Priority sync', ...PREMIUM_ONLY },
  { label: 'No watermark on shared patterns', ...PREMIUM_ONLY },
];

function AllowanceMark({ allowance }: { allowance: Allowance }): ReactNode {
  switch (allowance) {
    case 'unlimited':
      return <Icon icon={InfinityIcon} />;
    case 'included':
      return <Icon icon={Check} color="success" />;
    case 'not included':
      return <Icon icon={Minus} size={SIZE.iconSmall} color="borderStrong" />;
    default:
      return <Text weight="medium">{allowance}</Text>;
  }
}

export function PlanTable({ selectedPlan }: { selectedPlan: Plan }): ReactNode {
  const styles = useStyles();
  const trailingColumnCount = PLANS.length - 1 - PLANS.indexOf(selectedPlan);
  return (
    <Card style={styles.card}>
      <View>
        <View style={[styles.highlight, { right: `${trailingColumnCount * COLUMN_WIDTH_PERCENT}%` }]} />
        <View aria-hidden style={styles.row}>
          <Text variant="label" style={styles.label}>
            Compare
          </Text>
          {PLANS.map((plan) => (
            <View key={plan} style={styles.cell}>
              <Text
                variant="caption"
                weight="semibold"
                color={plan === selectedPlan ? 'accentText' : 'text'}
                numberOfLines={1}
                maxFontSizeMultiplier={1.1}
              >
                {PLAN_LABELS[plan]}
              </Text>
            </View>
          ))}
        </View>
        {FEATURES.map((feature) => (
          <View
            key={feature.label}
            accessible
            role="group"
            aria-label={[feature.label, ...PLANS.map((plan) => `${PLAN_LABELS[plan]}: ${feature[plan]}`)].join('. ')}
            style={[styles.row, styles.divided]}
          >
            <Text variant="caption" weight="medium" style={styles.label}>
              {feature.label}
            </Text>
            {PLANS.map((plan) => (
              <View key={plan} style={styles.cell}>
                <AllowanceMark allowance={feature[plan]} />
              </View>
            ))}
          </View>
        ))}
      </View>
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { padding: SPACING.small, paddingLeft: SPACING.gutter },
  highlight: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: `${COLUMN_WIDTH_PERCENT}%`,
    borderRadius: RADIUS.button,
    backgroundColor: colors.accentMuted,
  },
  row: {
    minHeight: SIZE.target - SPACING.tiny,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: SPACING.tiny,
  },
  divided: { borderTopWidth: 1, borderColor: colors.border },
  label: { flex: 1 },
  cell: { width: `${COLUMN_WIDTH_PERCENT}%`, alignItems: 'center' },
}));
