import CloudDownload from 'lucide-react-native/icons/cloud-download';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/button';
import { CanvasPanel } from '@/components/canvas-panel';
import { IconButton } from '@/components/icon-button';
import { Notice } from '@/components/notice';
import { showWriteFailure } from '@/components/overlays/dialog';
import { openMenu } from '@/components/overlays/menu';
import { showToast } from '@/components/overlays/toast';
import {
  PHOTO_SOURCE_OPTIONS,
  PhotoFailureNotice,
  PhotoSourceButtons,
  usePhotoPicker,
} from '@/components/photo-picker';
import { Skeleton } from '@/components/skeleton';
import { SwitchRow } from '@/components/switch-row';
import { Text } from '@/components/text';
import type { Editor } from '@/domain/editor/types';
import { beginReferenceDrag, isReferenceVisible, setReferenceImage } from '@/domain/photo/reference';
import type { Photo } from '@/lib/photo';
import { RADIUS, SIZE, SPACING } from '@/lib/theme';
import type { ViewportController } from '@/rendering/viewport/use-viewport';
import { useDatabase } from '@/services/database-context';

import { saveReferencePhoto, useReferencePhoto } from '../api';
import { toggleReferenceVisibility } from '../store';
import { ReferenceAdjustments } from './reference-adjustments';
import { ReferenceThumbnail } from './reference-thumbnail';

interface ReferencePanelProps {
  editor: Editor;
  controller: ViewportController;
  onClose: () => void;
}

/** While it is open, a drag on the canvas moves the photo. */
export function ReferencePanel({ editor, controller, onClose }: ReferencePanelProps): ReactNode {
  const database = useDatabase();
  const imageKey = useStore(editor.store, (state) => state.pattern.referenceImageKey);
  const isVisible = useStore(editor.store, (state) => isReferenceVisible(state.pattern));
  const { data: photo, isPending } = useReferencePhoto(imageKey);

  async function addPhoto(pickedPhoto: Photo): Promise<void> {
    try {
      const savedKey = await saveReferencePhoto(database, pickedPhoto);
      editor.applyEdit((pattern) => setReferenceImage(pattern, savedKey));
      controller.fitContent();
    } catch {
      showWriteFailure('The photo wasn’t saved');
    }
  }

  const picker = usePhotoPicker(addPhoto);

  useEffect(() => {
    editor.store.setState({ overrideTool: beginReferenceDrag });
    return () => editor.store.setState({ overrideTool: null });
  }, [editor]);

  function openReplaceMenu(): void {
    openMenu(
      'Replace photo',
      PHOTO_SOURCE_OPTIONS.map(({ source, ...option }) => ({ ...option, onPress: () => picker.openPicker(source) })),
    );
  }

  function removePhoto(): void {
    editor.applyEdit((pattern) => setReferenceImage(pattern, null));
    showToast('Photo removed. Undo brings it back.');
  }

  function renderContent(): ReactNode {
    if (imageKey === null) {
      return (
        <>
          <Text color="textMuted">Lay a photo or a sketch under the grid, then trace it bead by bead.</Text>
          <PhotoSourceButtons picker={picker} />
        </>
      );
    }
    if (isPending || picker.pendingSource) return <Skeleton style={styles.skeleton} />;
    if (!photo) {
      return (
        <Notice icon={CloudDownload} message="The photo isn’t on this device yet. It appears once it has synced." />
      );
    }
    return (
      <>
        <View style={styles.summary}>
          <ReferenceThumbnail imageKey={imageKey} photo={photo} />
          <View style={styles.visibility}>
            <SwitchRow
              label="Show photo"
              detail="Under the beads"
              value={isVisible}
              onChange={() => toggleReferenceVisibility(editor)}
            />
          </View>
        </View>
        <ReferenceAdjustments editor={editor} photoSize={photo} onCenter={controller.fitContent} />
      </>
    );
  }

  return (
    <CanvasPanel
      title="Reference photo"
      actions={
        <>
          {imageKey !== null && <IconButton icon={ImagePlus} label="Replace photo" onPress={openReplaceMenu} />}
          {imageKey !== null && <IconButton icon={Trash} label="Remove photo" onPress={removePhoto} />}
          <Button variant="plain" label="Done" onPress={onClose} />
        </>
      }
    >
      {picker.failure && <PhotoFailureNotice failure={picker.failure} />}
      {renderContent()}
    </CanvasPanel>
  );
}

const styles = StyleSheet.create({
  skeleton: { height: 3 * SIZE.row + SPACING.small, borderRadius: RADIUS.control },
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  visibility: { flex: 1 },
});
