import { router } from 'expo-router';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';
import Signature from 'lucide-react-native/icons/signature';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListCard, ListRow } from '@/components/list-row';
import { Screen } from '@/components/screen/screen';
import { TabHeader } from '@/components/screen/screen-header';
import { ScreenScroll } from '@/components/screen/screen-scroll';
import { Text } from '@/components/text';
import { useWindowClass } from '@/components/use-window-class';
import { DELETION_RETENTION_DAYS } from '@/data/records/deleted-records';
import { isPaidPlan } from '@/domain/plans/limits';
import { ImportPatternRow } from '@/features/export';
import { CurrentPlanCard } from '@/features/plans';
import { SyncStatusCard } from '@/features/sync';
import { SPACING } from '@/lib/theme';
import { useDatabase } from '@/services/database-context';
import { useServices } from '@/services/services';
import { usePlan, useUser } from '@/stores/session';

import { requestSignOut } from '../sign-out';
import { openDeleteAccountSheet } from './delete-account-sheet';
import { PreferencesCard } from './preferences-card';

function Section({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <View style={styles.section}>
      <Text role="heading" aria-level={2} variant="label" style={styles.sectionTitle}>
        {title}
      </Text>
      {children}
    </View>
  );
}

export function AccountScreen(): ReactNode {
  const services = useServices();
  const database = useDatabase();
  const user = useUser();
  const plan = usePlan();
  const { isWide } = useWindowClass();
  if (!user) return null;
  const columnStyle = [styles.column, isWide && styles.wideColumn];
  return (
    <Screen width="wide">
      <TabHeader title="Account" />
      <ScreenScroll isInTab contentContainerStyle={isWide && styles.columns}>
        <View style={columnStyle}>
          <CurrentPlanCard user={user} />
          <SyncStatusCard />
        </View>
        <View style={columnStyle}>
          <PreferencesCard />
          <Section title="Your work">
            <ListCard>
              {isPaidPlan(plan) && (
                <ListRow
                  icon={Signature}
                  label="PDF branding"
                  detail="Your signature, link and logo"
                  onPress={() => router.navigate('/pdf-branding')}
                />
              )}
              <ImportPatternRow />
              <ListRow
                icon={ArchiveRestore}
                label="Recently deleted"
                detail={`Kept for ${DELETION_RETENTION_DAYS} days`}
                onPress={() => router.navigate('/recently-deleted')}
              />
            </ListCard>
          </Section>
          <Section title="Sign-in and security">
            <ListCard>
              <ListRow
                icon={KeyRound}
                label={user.hasPassword ? 'Change password' : 'Set a password'}
                onPress={() => router.navigate('/password')}
              />
              <ListRow
                role="button"
                icon={LogOut}
                label="Sign out"
                onPress={() => void requestSignOut(services, database)}
              />
              <ListRow
                role="button"
                icon={UserRoundX}
                color="danger"
                label="Delete account"
                onPress={() => openDeleteAccountSheet(database.userId)}
              />
            </ListCard>
          </Section>
        </View>
      </ScreenScroll>
    </Screen>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', gap: SPACING.gutter },
  column: { gap: SPACING.gap },
  wideColumn: { flex: 1 },
  section: { gap: SPACING.small, marginTop: SPACING.small },
  sectionTitle: { marginLeft: SPACING.gutter },
});
