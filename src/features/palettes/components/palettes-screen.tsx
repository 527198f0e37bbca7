import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/button';
import { CardGrid, CardGridSkeleton } from '@/components/card-grid';
import { Icon } from '@/components/icon';
import { Notice } from '@/components/notice';
import { Screen } from '@/components/screen/screen';
import { TabHeader } from '@/components/screen/screen-header';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { createStyles } from '@/components/use-theme';
import { BUILT_IN_PALETTES } from '@/domain/color/built-in-palettes';
import { FREE_PALETTE_COUNT, isPaidPlan } from '@/domain/plans/limits';
import { SyncNotice, useSyncNow } from '@/features/sync';
import { RADIUS, SIZE, SPACING } from '@/lib/theme';
import { useDatabase } from '@/services/database-context';
import { usePlan } from '@/stores/session';

import { usePaletteRecords } from '../api';
import { createPalette } from '../palette-actions';
import { BuiltInPaletteCard, UserPaletteCard } from './palette-cards';

interface GridItem {
  key: string;
  content: ReactNode;
  isFullWidth?: boolean;
}

function SectionTitle({ title }: { title: string }): ReactNode {
  const styles = useStyles();
  return (
    <Text role="heading" aria-level={2} variant="label" style={styles.sectionTitle}>
      {title}
    </Text>
  );
}

function FirstPalettePrompt({ onPress }: { onPress: () => void }): ReactNode {
  const styles = useStyles();
  return (
    <Touchable label="Start your first palette" onPress={onPress} style={styles.prompt}>
      <View style={styles.promptText}>
        <Text variant="subheading">Start your first palette</Text>
        <Text variant="caption" color="textMuted">
          Gather the beads you own, or copy a palette below and make it yours.
        </Text>
      </View>
      <Icon icon={Plus} size={SIZE.iconLarge} color="accentText" />
    </Touchable>
  );
}

function PaletteGrid({ onCreate }: { onCreate: () => void }): ReactNode {
  const plan = usePlan();
  const syncNow = useSyncNow();
  const { data: records = [], isPending, isError, refetch } = usePaletteRecords();
  if (isPending) return <CardGridSkeleton />;

  const userTitle = isPaidPlan(plan) ? 'Yours' : `Yours · ${records.length} of ${FREE_PALETTE_COUNT}`;
  const placeholder = isError ? (
    <Notice
      tone="danger"
      message="Picot couldn’t read your palettes from this device’s storage."
      action={{ label: 'Try again', onPress: () => void refetch() }}
    />
  ) : (
    <FirstPalettePrompt onPress={onCreate} />
  );
  const userItems = records.map((record) => ({ key: record.id, content: <UserPaletteCard record={record} /> }));
  const items: GridItem[] = [
    { key: 'userTitle', content: <SectionTitle title={userTitle} />, isFullWidth: true },
    ...(userItems.length > 0 ? userItems : [{ key: 'placeholder', content: placeholder, isFullWidth: true }]),
    { key: 'builtInTitle', content: <SectionTitle title="Built in" />, isFullWidth: true },
    ...BUILT_IN_PALETTES.map((palette) => ({ key: palette.id, content: <BuiltInPaletteCard palette={palette} /> })),
  ];
  return (
    <CardGrid
      items={items}
      getKey={(item) => item.key}
      renderCard={(item) => item.content}
      isFullWidth={(item) => item.isFullWidth === true}
      onRefresh={syncNow}
    />
  );
}

export function PalettesScreen(): ReactNode {
  const styles = useStyles();
  const database = useDatabase();
  const handleCreate = (): void => void createPalette(database);
  return (
    <Screen width="wide">
      <TabHeader title="Palettes">
        <Button isCompact icon={Plus} label="New" onPress={handleCreate} />
      </TabHeader>
      <SyncNotice style={styles.notice} />
      <PaletteGrid onCreate={handleCreate} />
    </Screen>
  );
}

const useStyles = createStyles(({ colors }) => ({
  notice: { marginHorizontal: SPACING.gutter, marginBottom: SPACING.small },
  sectionTitle: { paddingTop: SPACING.small, paddingHorizontal: SPACING.tiny },
  prompt: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gutter,
    padding: SPACING.card,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.borderStrong,
  },
  promptText: { flex: 1, gap: SPACING.tiny },
}));
