import { router, Stack } from 'expo-router';
import Bookmark from 'lucide-react-native/icons/bookmark';
import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import Copy from 'lucide-react-native/icons/copy';
import Eye from 'lucide-react-native/icons/eye';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Play from 'lucide-react-native/icons/play';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { Button } from '@/components/button';
import { FloatingBar } from '@/components/card';
import { Chip } from '@/components/chip';
import { Icon, type IconComponent } from '@/components/icon';
import { PictureLayout } from '@/components/screen/picture-layout';
import { Screen } from '@/components/screen/screen';
import { ScreenHeader } from '@/components/screen/screen-header';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { useWeaveProgress } from '@/features/weave';
import { SIZE, SPACING } from '@/lib/theme';

import { SharedChart } from './shared-chart';
import { SharedPatternSummary } from './shared-pattern-summary';
import { openInPhoneApp } from '../navigation';
import type { OpenedShare } from '../opened-share';
import { useRecipientActions } from '../use-recipient-actions';

function BarAction({ icon, label, onPress }: { icon: IconComponent; label: string; onPress: () => void }): ReactNode {
  return (
    <Touchable label={label} onPress={onPress} style={styles.action}>
      <Icon icon={icon} />
      <Text variant="tiny">{label}</Text>
    </Touchable>
  );
}

function formatSubtitle({ isOwner, senderEmail }: OpenedShare): string {
  if (isOwner) return 'View only · shared by you';
  return senderEmail === null ? 'View only' : `View only · from ${senderEmail}`;
}

/** The read-only view that a link, a code or an invite opens. */
export function SharedPatternScreen({ share }: { share: OpenedShare }): ReactNode {
  const { code, pattern, isInLibrary } = share;
  const hasStarted = Boolean(useWeaveProgress(share.patternId).progress?.doneRows.length);
  const { saveToLibrary, duplicatePattern } = useRecipientActions(share);

  return (
    <Screen width="full">
      <Stack.Screen options={{ gestureEnabled: false }} />
      <ScreenHeader title={pattern.name} subtitle={formatSubtitle(share)}>
        {Platform.OS === 'web' && <Chip icon={Smartphone} label="Open in app" onPress={() => openInPhoneApp(code)} />}
      </ScreenHeader>
      <PictureLayout picture={<SharedChart pattern={pattern} hasWatermark={share.hasWatermark} />}>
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
      </PictureLayout>
    </Screen>
  );
}

const styles = StyleSheet.create({
  action: { flex: 1, minHeight: SIZE.target + SPACING.tiny, alignItems: 'center', justifyContent: 'center', gap: 2 },
});
