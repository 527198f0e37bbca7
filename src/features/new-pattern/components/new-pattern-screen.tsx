import { router, Stack, useLocalSearchParams, useNavigation } from 'expo-router';
import type { ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/button';
import { requestConfirmation } from '@/components/overlays/dialog';
import { showToast } from '@/components/overlays/toast';
import { useIsScreenActive } from '@/components/overlays/use-is-screen-active';
import { LoadingScreen } from '@/components/screen/loading-screen';
import { Screen } from '@/components/screen/screen';
import { ScreenFooter } from '@/components/screen/screen-footer';
import { ScreenHeader } from '@/components/screen/screen-header';
import { ScreenScroll } from '@/components/screen/screen-scroll';
import { useWindowClass } from '@/components/use-window-class';
import { MAX_GRID_SIZE } from '@/domain/pattern/types';
import { findDesign } from '@/domain/presets/designs';
import { addPattern, usePatternSummaries } from '@/features/patterns';
import { navigateBack } from '@/lib/navigation';
import { RADIUS, SPACING } from '@/lib/theme';
import { useDismissRequest } from '@/lib/use-dismiss-request';
import { useDatabase } from '@/services/database-context';

import { buildPattern } from '../build-pattern';
import type { Template } from '../form-values';
import { type NewPatternForm, useNewPatternForm } from '../use-new-pattern-form';
import { BeadCard } from './bead-card';
import { LivePiece } from './live-piece';
import { PieceCard } from './piece-card';
import { DesignPicker, PresetPicker } from './preset-picker';
import { SizeCard, SizeLimitNotice } from './size-card';

const FORM_COLUMN_WIDTH = 420;

async function confirmLeaving(): Promise<void> {
  const isConfirmed = await requestConfirmation({
    title: 'Leave without creating it?',
    message: 'The name and settings you entered won’t be kept.',
    confirmLabel: 'Leave',
    cancelLabel: 'Stay',
  });
  if (isConfirmed) navigateBack();
}

function CreateButton({ form }: { form: NewPatternForm }): ReactNode {
  const database = useDatabase();
  const navigation = useNavigation();
  const { isSubmitting } = useFormState({ control: form.control });
  const submitForm = form.handleSubmit(
    async (values) => {
      const id = await addPattern(database, await buildPattern(values));
      if (id && navigation.isFocused()) router.replace(`/pattern/${id}`);
    },
    (errors) => {
      // An invalid name takes the focus, but an invalid size may have scrolled out of view.
      if (errors.settings) showToast(`Width and height go from 1 to ${MAX_GRID_SIZE} beads.`);
    },
  );
  return <Button label="Create pattern" isBusy={isSubmitting} onPress={() => void submitForm()} />;
}

function NewPatternContent({ template, existingNames }: { template: Template; existingNames: string[] }): ReactNode {
  const form = useNewPatternForm(template, existingNames);
  const { isWide, isShort } = useWindowClass();
  const marginBottom = Math.max(useSafeAreaInsets().bottom, SPACING.gutter);
  const isActive = useIsScreenActive();
  const hasPresetBar = isWide && !isShort;
  useDismissRequest(() => void confirmLeaving(), form.hasTypedName && isActive);

  return (
    <Screen width={isWide ? 'wide' : 'form'}>
      <Stack.Screen options={{ gestureEnabled: !form.hasTypedName }} />
      <ScreenHeader title="New pattern" onBack={form.hasTypedName ? () => void confirmLeaving() : undefined} />
      {hasPresetBar && (
        <View style={styles.presetBar}>
          <PresetPicker form={form} isSingleRow />
        </View>
      )}
      <View style={styles.columns}>
        {isWide && <LivePiece values={form.values} framing="whole" style={[styles.largePicture, { marginBottom }]} />}
        <View style={isWide ? styles.sideColumn : styles.onlyColumn}>
          <ScreenScroll contentContainerStyle={styles.fields}>
            {!hasPresetBar && <PresetPicker form={form} />}
            <PieceCard form={form} hasPicture={!isWide} />
            {form.values.designId !== null && <DesignPicker form={form} />}
            <SizeCard form={form} />
            <BeadCard form={form} />
          </ScreenScroll>
          <ScreenFooter hasDivider={!isWide}>
            <SizeLimitNotice form={form} />
            <CreateButton form={form} />
          </ScreenFooter>
        </View>
      </View>
    </Screen>
  );
}

/** The `design` parameter preselects a design by its id. */
export function NewPatternScreen(): ReactNode {
  const design = findDesign(useLocalSearchParams<{ design?: string }>().design);
  const { data: summaries = [], isPending } = usePatternSummaries();
  if (isPending) return <LoadingScreen />;
  return (
    <NewPatternContent
      key={design?.id}
      template={{ pieceType: design?.pieceType ?? 'bracelet', designId: design?.id ?? null }}
      existingNames={summaries.map((summary) => summary.name)}
    />
  );
}

const styles = StyleSheet.create({
  presetBar: { paddingHorizontal: SPACING.gutter, paddingTop: SPACING.tiny, paddingBottom: SPACING.gap },
  columns: { flex: 1, flexDirection: 'row' },
  largePicture: {
    flex: 1,
    marginLeft: SPACING.gutter,
    marginTop: SPACING.tiny,
    borderRadius: RADIUS.card,
  },
  sideColumn: { width: FORM_COLUMN_WIDTH },
  onlyColumn: { flex: 1 },
  fields: { paddingBottom: SPACING.gutter },
});
