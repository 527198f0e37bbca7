import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { Card, Divider } from '@/components/card';
import { PicotMark } from '@/components/picot-mark';
import { Text } from '@/components/text';
import { FREE_PALETTE_COUNT, FREE_PATTERN_COUNT, isPaidPlan } from '@/domain/plans/limits';
import { SIZE, SPACING } from '@/lib/theme';
import { usePlan, type User } from '@/stores/session';

import { usePurchase } from '../api';
import { PLAN_LABELS } from '../plan-labels';
import { PurchaseNotice } from './purchase-notice';
import { UsageMeter } from './usage-meter';

const dateFormat = new Intl.DateTimeFormat('en-US', { year: 'numeric', month: 'long', day: 'numeric' });

/** The user's plan and usage, with Subscribe and Restore. */
export function CurrentPlanCard({ user }: { user: User }): ReactNode {
  const plan = usePlan();
  const purchase = usePurchase();
  const isPaid = isPaidPlan(plan);
  return (
    <Card style={styles.card}>
      <View style={styles.identity}>
        <PicotMark size={SIZE.row} />
        <View style={styles.names}>
          <Text role="heading" aria-level={2} variant="heading">
            {PLAN_LABELS[plan]} plan
          </Text>
          <Text color="textMuted" numberOfLines={1} ellipsizeMode="middle">
            {user.email}
          </Text>
          {isPaid && user.planExpiresAt !== null && (
            <Text variant="caption" color="success">
              Active until {dateFormat.format(new Date(user.planExpiresAt))}
            </Text>
          )}
        </View>
      </View>
      <Divider />
      <View style={styles.usage}>
        <UsageMeter label="Patterns" entity="pattern" limit={isPaid ? null : FREE_PATTERN_COUNT} />
        <UsageMeter label="Palettes" entity="palette" limit={isPaid ? null : FREE_PALETTE_COUNT} />
      </View>
      <PurchaseNotice result={purchase.data} />
      <View style={styles.actions}>
        <Button
          isCompact
          variant={isPaid ? 'secondary' : 'primary'}
          label={isPaid ? 'Change plan' : 'Subscribe'}
          onPress={() => router.navigate('/plans')}
          style={styles.action}
        />
        <Button
          variant="plain"
          label="Restore purchase"
          isBusy={purchase.isPending}
          onPress={() => purchase.mutate('restore')}
          style={styles.action}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.gutter },
  identity: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  names: { flex: 1 },
  usage: { flexDirection: 'row', gap: SPACING.gap },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.tiny },
  action: { flexGrow: 1 },
});
