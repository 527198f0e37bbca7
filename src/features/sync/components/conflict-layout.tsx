import Copy from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/button';
import { Screen } from '@/components/screen/screen';
import { ScreenHeader } from '@/components/screen/screen-header';
import { ScreenScroll } from '@/components/screen/screen-scroll';
import { Text } from '@/components/text';
import { useWindowClass } from '@/components/use-window-class';
import type { Conflict } from '@/data/sync/conflicts';
import { SIZE, SPACING } from '@/lib/theme';

import { useResolveConflict } from '../use-resolve-conflict';
import { VersionCard } from './version-card';

const SIDES = [
  { side: 'mine', title: 'Mine', source: 'This device' },
  { side: 'theirs', title: 'Theirs', source: 'Another device' },
] as const;

interface ConflictLayoutProps {
  conflict: Conflict;
  /** Null if one side is deleted. */
  differences: string | null;
  renderPicture: (side: 'mine' | 'theirs') => ReactNode;
  /** Controls at the end of the header. */
  headerActions?: ReactNode;
}

function describeDeletion({ entity, mine }: Conflict): string {
  return mine.document
    ? `You changed this ${entity} here, but it was deleted on another device.`
    : `You deleted this ${entity} here, but it was changed on another device.`;
}

/** Both versions side by side, with the choices below them, or beside them on a phone in landscape. */
export function ConflictLayout({
  conflict,
  differences,
  renderPicture,
  headerActions,
}: ConflictLayoutProps): ReactNode {
  const { isShort } = useWindowClass();
  const paddingBottom = useSafeAreaInsets().bottom + SPACING.gutter;
  const { mutate: chooseVersion, isPending } = useResolveConflict(conflict);
  const hasBothDocuments = differences !== null;
  return (
    <Screen width="wide">
      <ScreenHeader title="Choose a version" subtitle={(conflict.mine.document ?? conflict.theirs.document)?.name}>
        {headerActions}
      </ScreenHeader>
      <View style={[styles.body, isShort && styles.landscapeBody]}>
        <View style={[styles.row, styles.versions, isShort && { paddingRight: 0, paddingBottom }]}>
          {SIDES.map(({ side, ...labels }) => (
            <VersionCard key={side} side={conflict[side]} {...labels}>
              {renderPicture(side)}
            </VersionCard>
          ))}
        </View>
        <ScreenScroll
          alwaysBounceVertical={false}
          style={isShort ? styles.sidePanel : styles.bottomPanel}
          contentContainerStyle={styles.panelContent}
        >
          <Text align="center" style={styles.summary}>
            {differences ?? describeDeletion(conflict)}
          </Text>
          <View style={styles.row}>
            {SIDES.map(({ side }) => (
              <Button
                key={side}
                label={conflict[side].document ? `Keep ${side}` : 'Delete it'}
                variant={conflict[side].document && !hasBothDocuments ? 'primary' : 'secondary'}
                isDisabled={isPending}
                onPress={() => chooseVersion(side)}
                style={styles.choice}
              />
            ))}
          </View>
          {hasBothDocuments && (
            <Button label="Keep both" icon={Copy} isDisabled={isPending} onPress={() => chooseVersion('both')} />
          )}
        </ScreenScroll>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  landscapeBody: { flexDirection: 'row' },
  row: { flexDirection: 'row', gap: SPACING.gap },
  versions: { flex: 1, paddingHorizontal: SPACING.gutter, paddingTop: SPACING.tiny, paddingBottom: SPACING.small },
  bottomPanel: { flexGrow: 0, alignSelf: 'center', width: '100%', maxWidth: SIZE.maxFormWidth, maxHeight: '50%' },
  sidePanel: { flexGrow: 0, width: '42%' },
  panelContent: { justifyContent: 'center' },
  summary: { paddingVertical: SPACING.tiny },
  choice: { flex: 1, paddingHorizontal: SPACING.small },
});
