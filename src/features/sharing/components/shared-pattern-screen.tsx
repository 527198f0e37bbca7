import { router, Stack } from 'expo-router';
import Bookmark from 'lucide-react-native/icons/bookmark';
import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import Copy from 'lucide-react-native/icons/copy';
import Eye from 'lucide-react-native/icons/eye';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Play from 'lucide-react-native/icons/play';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { Platform, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/button';
import { FloatingBar } from '@/components/card';
import { Chip } from '@/components/chip';
import { Icon, type IconComponent } from '@/components/icon';
import { Screen } from '@/components/screen/screen';
import { ScreenHeader } from '@/components/screen/screen-header';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { useWeaveProgress } from '@/features/weave';
import { SIZE, SPACING } from '@/lib/theme';

import { SharedChart } from './shared-chart';
import { SharedPatternSummary } from './shared-pattern-summary';
import { openInPhoneApp } from '../navigation';
import type { OpenedShare } from '../received-shares';
import { useRecipientActions } from '../use-recipient-actions';

function BarAction({ icon, label, onPress }: { icon: IconComponent; label: string; onPress: () => void }): ReactNode {
  return (
    <Touchable label={label} onPress={onPress} style={styles.action}>
      <Icon icon={icon} />
      <Text variant="tiny">{label}</Text>
    </Touchable>
  );
}

/** The read-only view that a link, a code or an invite opens. */
export function SharedPatternScreen({ share }: { share: OpenedShare }): ReactNode {
  const { code, pattern, senderEmail, isInLibrary } = share;
  const { width, height } = useWindowDimensions();
  const isLandscape = width > height;
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, SPACING.gutter);
  const hasStarted = Boolean(useWeaveProgress(share.patternId).progress?.doneRows.length);
  const { saveToLibrary, duplicatePattern } = useRecipientActions(share);
  const origin = share.isOwner ? 'shared by you' : senderEmail ? `from ${senderEmail}` : null;

  return (
    <Screen width="full">
      <Stack.Screen options={{ gestureEnabled: false }} />
      <ScreenHeader title={pattern.name} subtitle={origin ? `View only · ${origin}` : 'View only'}>
        {Platform.OS === 'web' && <Chip icon={Smartphone} label="Open in app" onPress={() => openInPhoneApp(code)} />}
      </ScreenHeader>
      <View style={[styles.fill, isLandscape && styles.columns]}>
        <View style={[styles.chartPane, isLandscape && { paddingRight: 0, paddingBottom }]}>
          <SharedChart pattern={pattern} hasWatermark={share.hasWatermark} />
        </View>
        <ScrollView
          alwaysBounceVertical={false}
          style={isLandscape ? styles.sidePane : styles.bottomPane}
          contentContainerStyle={[styles.details, !isLandscape && styles.belowChart, { paddingBottom }]}
        >
          <SharedPatternSummary pattern={pattern} />
          <FloatingBar>
            <BarAction icon={Eye} label="Preview" onPress={() => router.navigate(`/s/${code}/preview`)} />
            <BarAction icon={ListOrdered} label="Counts" onPress={() => router.navigate(`/s/${code}/counts`)} />
            <BarAction icon={Copy} label="Duplicate" onPress={() => void duplicatePattern()} />
            {!share.isOwner && (
              <BarAction
                icon={isInLibrary ? BookmarkCheck : Bookmark}
                label={isInLibrary ? 'Saved' : 'Save'}
                onPress={() => void saveToLibrary()}
              />
            )}
          </FloatingBar>
          <Button
            icon={Play}
            label={hasStarted ? 'Continue weaving' : 'Start weaving'}
            onPress={() => router.navigate(`/s/${code}/weave`)}
          />
        </ScrollView>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  columns: { flexDirection: 'row' },
  chartPane: { flex: 1, minHeight: 180, paddingHorizontal: SPACING.gutter, paddingTop: SPACING.tiny },
  bottomPane: { flexGrow: 0 },
  sidePane: { flex: 1, maxWidth: SIZE.maxDialogWidth },
  details: { flexGrow: 1, gap: SPACING.gap, paddingHorizontal: SPACING.gutter, paddingTop: SPACING.tiny },
  belowChart: { paddingTop: SPACING.gap },
  action: { flex: 1, minHeight: SIZE.target + SPACING.tiny, alignItems: 'center', justifyContent: 'center', gap: 2 },
});
