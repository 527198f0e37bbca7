import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Plus from 'lucide-react-native/icons/plus';
import SwatchBook from 'lucide-react-native/icons/swatch-book';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { IconButton } from '@/components/icon-button';
import { Notice } from '@/components/notice';
import { requestName } from '@/components/overlays/name-dialog';
import { hideToast, showToast } from '@/components/overlays/toast';
import { Screen } from '@/components/screen/screen';
import { ScreenHeader } from '@/components/screen/screen-header';
import { appendColors, moveItem, upsertColor } from '@/domain/color/color-list';
import { addPaletteColor } from '@/domain/color/palette-changes';
import type { Color } from '@/domain/color/types';
import { formatCount } from '@/domain/text';
import { type ColorAction, openColorForm, openNewColorForm, SortableColorList } from '@/features/color-picker';
import { SPACING } from '@/lib/theme';

import { requestPaletteImport } from '../request-palette';
import { useLeaveGuard } from '../use-leave-guard';
import { type EditablePalette, usePaletteDraft } from '../use-palette-draft';
import { PaletteLayout } from './palette-layout';

export function PaletteEditor({ record, cachedDraft }: EditablePalette): ReactNode {
  const draft = usePaletteDraft({ record, cachedDraft });
  const { name, colors } = draft.palette;

  useLeaveGuard(draft);

  function updateColors(edit: (currentColors: Color[]) => Color[]): void {
    // The Undo of an earlier removal would revert this edit too.
    hideToast();
    draft.updatePalette((palette) => ({ ...palette, colors: edit(palette.colors) }));
  }

  function removeColor(color: Color): void {
    updateColors((current) => current.filter(({ index }) => index !== color.index));
    showToast(`${color.name} removed`, { label: 'Undo', onPress: () => updateColors(() => colors) });
  }

  function listActions(color: Color): ColorAction[] {
    return [{ label: 'Remove', icon: Trash, isDestructive: true, onPress: () => removeColor(color) }];
  }

  function addColor(color: Color): void {
    updateColors((current) => addPaletteColor(current, draft.savedPalette.colors, color));
  }

  async function promptImportColors(): Promise<void> {
    const paletteImport = await requestPaletteImport(colors, colors);
    if (paletteImport) appendColors(colors, paletteImport.colors).slice(colors.length).forEach(addColor);
  }

  function promptEditColor(color: Color): void {
    const onSave = (editedColor: Color): void => updateColors((current) => upsertColor(current, editedColor));
    openColorForm({ colors, color, actions: listActions(color), onSave });
  }

  async function promptRename(): Promise<void> {
    const newName = await requestName({ title: 'Rename palette', initialName: name, confirmLabel: 'Rename' });
    if (newName !== null) draft.updatePalette((palette) => ({ ...palette, name: newName }));
  }

  const footer = (
    <View style={styles.footer}>
      <Button
        label="New color"
        icon={Plus}
        variant={draft.hasChanges ? 'secondary' : 'primary'}
        onPress={() => openNewColorForm(colors, addColor)}
        style={styles.button}
      />
      <Button
        label={draft.hasChanges ? 'Save' : 'Saved'}
        icon={Check}
        variant={draft.hasChanges ? 'primary' : 'secondary'}
        isDisabled={!draft.hasChanges}
        isBusy={draft.isSaving}
        onPress={() => {
          hideToast();
          void draft.savePalette();
        }}
        style={styles.button}
      />
    </View>
  );
  return (
    <Screen width="wide">
      <ScreenHeader
        title={name}
        subtitle={`${formatCount(colors.length, 'color')}${draft.hasChanges ? ' · Not saved yet' : ''}`}
      >
        <IconButton variant="raised" icon={PencilLine} label="Rename palette" onPress={() => void promptRename()} />
        <IconButton
          variant="raised"
          icon={SwatchBook}
          label="Add from a palette"
          onPress={() => void promptImportColors()}
        />
      </ScreenHeader>
      {record.syncState === 'conflict' && (
        <Notice
          tone="danger"
          message="This palette also changed on another device."
          action={{ label: 'Compare', onPress: () => router.push(`/palette/${record.id}/conflict`) }}
          style={styles.notice}
        />
      )}
      <PaletteLayout colors={colors} footer={footer}>
        {colors.length > 0 ? (
          <SortableColorList
            colors={colors}
            getDetail={(color) => color.hex}
            listActions={listActions}
            onEdit={promptEditColor}
            onMove={(source, target) => updateColors((current) => moveItem(current, source, target))}
          />
        ) : (
          <ScrollView contentContainerStyle={styles.emptyState}>
            <EmptyState title="No colors yet" message="Mix your own, or start from another palette." />
            <Button
              variant="plain"
              label="Browse palettes"
              icon={SwatchBook}
              onPress={() => void promptImportColors()}
            />
          </ScrollView>
        )}
      </PaletteLayout>
    </Screen>
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: SPACING.gutter, marginBottom: SPACING.small },
  emptyState: { paddingVertical: SPACING.card },
  footer: { flexDirection: 'row', gap: SPACING.small },
  button: { flexGrow: 1, flexShrink: 1 },
});
