import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { Icon } from '@/components/icon';
import { closeAllOverlays, openSheet, useOverlayStore } from '@/components/overlays/overlay-store';
import { Text } from '@/components/text';
import { useWindowClass } from '@/components/use-window-class';
import { MAX_GRID_SIZE } from '@/domain/pattern/types';
import { FREE_GRID_SIZE, FREE_PALETTE_COUNT, FREE_PATTERN_COUNT, type PlanLimit } from '@/domain/plans/limits';
import { SIZE, SPACING } from '@/lib/theme';

import { DesignShowcase } from './components/design-showcase';

const LIMIT_TEXTS: Record<PlanLimit, { title: string; message: string }> = {
  patternCount: {
    title: 'Room for more patterns',
    message: `The Free plan holds ${FREE_PATTERN_COUNT} patterns. Upgrade for as many as you like, or delete some to make room.`,
  },
  patternSize: {
    title: 'Room for bigger pieces',
    message: `The Free plan goes up to ${FREE_GRID_SIZE} × ${FREE_GRID_SIZE} beads. Upgrade for patterns up to ${MAX_GRID_SIZE} × ${MAX_GRID_SIZE}.`,
  },
  paletteCount: {
    title: 'Room for more palettes',
    message: `The Free plan holds ${FREE_PALETTE_COUNT} palettes. Upgrade for as many as you like, or delete some to make room.`,
  },
  pdfBranding: {
    title: 'Sign your patterns',
    message: 'A signature, link and logo on PDFs come with Pro and Premium.',
  },
};

const BENEFITS = ['Unlimited patterns and palettes', 'Advanced PDFs and watermark-free PNGs', 'No ads'];

function openPlans(): void {
  closeAllOverlays();
  router.navigate('/plans');
}

function UpgradeOffer({ onDismiss }: { onDismiss: () => void }): ReactNode {
  const { isShort } = useWindowClass();
  return (
    <>
      <DesignShowcase />
      <View style={styles.benefits}>
        <Text variant="label">With Pro and Premium</Text>
        {BENEFITS.map((benefit) => (
          <View key={benefit} style={styles.benefit}>
            <Icon icon={Check} size={SIZE.iconSmall} color="success" />
            <Text style={styles.benefitText}>{benefit}</Text>
          </View>
        ))}
      </View>
      <View style={[styles.actions, isShort && styles.actionRow]}>
        <Button label="See plans" onPress={openPlans} style={styles.action} />
        <Button label="Not now" variant="secondary" onPress={onDismiss} style={styles.action} />
      </View>
    </>
  );
}

/** Names the limit that was reached. Does nothing if its prompt is already open. */
export function showUpgradePrompt(limit: PlanLimit): void {
  const text = LIMIT_TEXTS[limit];
  if (useOverlayStore.getState().overlays.some(({ title }) => title === text.title)) return;
  openSheet({ ...text, renderContent: (close) => <UpgradeOffer onDismiss={close} /> });
}

const styles = StyleSheet.create({
  benefits: { gap: SPACING.small, marginVertical: SPACING.tiny },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: SPACING.small },
  benefitText: { flex: 1 },
  actions: { gap: SPACING.gap },
  actionRow: { flexDirection: 'row' },
  action: { flexGrow: 1 },
});
