import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { Screen } from '@/components/screen/screen';
import { ScreenFooter } from '@/components/screen/screen-footer';
import { ScreenHeader } from '@/components/screen/screen-header';
import { ScreenScroll } from '@/components/screen/screen-scroll';
import { Text } from '@/components/text';
import { useWindowClass } from '@/components/use-window-class';
import { navigateBack } from '@/lib/navigation';
import { SPACING } from '@/lib/theme';
import type { PaidPlan } from '@/services/billing';
import { useIsOnline } from '@/services/services';
import { usePlan } from '@/stores/session';

import { usePlanPrices, usePurchase } from '../api';
import { PLAN_LABELS } from '../plan-labels';
import type { PurchaseRequest } from '../purchases';
import { DesignShowcase } from './design-showcase';
import { PlanOption } from './plan-option';
import { PlanTable } from './plan-table';
import { PurchaseNotice } from './purchase-notice';

const PAID_PLANS: readonly PaidPlan[] = ['pro', 'premium'];

export function PlansScreen(): ReactNode {
  const currentPlan = usePlan();
  const isOnline = useIsOnline();
  const { isWide, isShort } = useWindowClass();
  const prices = usePlanPrices();
  const purchase = usePurchase();
  const [selectedPlan, setSelectedPlan] = useState<PaidPlan>(currentPlan === 'free' ? 'pro' : 'premium');
  const isCurrentPlanSelected = selectedPlan === currentPlan;
  const isRestoring = purchase.isPending && purchase.variables === 'restore';
  const isSubscribing = purchase.isPending && !isRestoring;

  function startPurchase(request: PurchaseRequest): void {
    purchase.mutate(request, {
      onSuccess: ({ status }) => {
        if (status === 'active') navigateBack();
      },
    });
  }

  return (
    <Screen>
      <ScreenHeader title="Plans" subtitle={`You’re on ${PLAN_LABELS[currentPlan]}`} />
      <ScreenScroll>
        <DesignShowcase />
        <View role="radiogroup" aria-label="Plan" style={styles.options}>
          {PAID_PLANS.map((plan) => (
            <PlanOption
              key={plan}
              plan={plan}
              price={prices[plan]}
              isSelected={plan === selectedPlan}
              onSelect={() => setSelectedPlan(plan)}
            />
          ))}
        </View>
        <PlanTable selectedPlan={selectedPlan} />
        <Text variant="caption" color="textMuted" align="center">
          Every plan has the full editor, weaving mode, sync and sharing. If a plan ends, all your patterns stay
          editable.
        </Text>
      </ScreenScroll>
      <ScreenFooter>
        <PurchaseNotice result={isOnline ? purchase.data : { status: 'offline' }} />
        <View style={isWide || isShort ? styles.actionRow : styles.actionColumn}>
          <Button
            label={isCurrentPlanSelected ? 'Your current plan' : `Subscribe to ${PLAN_LABELS[selectedPlan]}`}
            isBusy={isSubscribing}
            isDisabled={isCurrentPlanSelected || isRestoring || !isOnline}
            onPress={() => startPurchase(selectedPlan)}
            style={styles.mainAction}
          />
          <Button
            variant="plain"
            label="Restore purchase"
            isBusy={isRestoring}
            isDisabled={isSubscribing || !isOnline}
            onPress={() => startPurchase('restore')}
          />
        </View>
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.gap },
  actionRow: { flexDirection: 'row', gap: SPACING.gap },
  actionColumn: { gap: SPACING.tiny, marginBottom: -SPACING.small },
  mainAction: { flexGrow: 1 },
});
