import { router, Stack } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { requestConfirmation } from '@/components/overlays/dialog';
import { useIsScreenActive } from '@/components/overlays/use-is-screen-active';
import { Screen } from '@/components/screen/screen';
import { useWindowClass } from '@/components/use-window-class';
import type { StoredRecord } from '@/data/records/read-records';
import type { Pattern } from '@/domain/pattern/types';
import { usePatternRecord } from '@/features/patterns';
import { navigateBack } from '@/lib/navigation';
import { SIZE, SPACING } from '@/lib/theme';
import { useBackButton } from '@/lib/use-dismiss-request';

import { EditorNotice } from './editor-notice';
import { EditorPanel } from './editor-panel';
import { PhoneLayout } from './phone-layout';
import type { PatternScreen } from './screen-links';
import { TabletLayout } from './tablet-layout';
import type { EditorContext } from '../actions';
import { useEditorViewport } from '../canvas/use-editor-viewport';
import type { Autosave } from '../session/autosave';
import { useEditorSession } from '../session/use-editor-session';
import { confirmLeavingPanel, useOpenPanel } from '../use-open-panel';
import { useShortcuts } from '../use-shortcuts';

const PHONE_BARS_HEIGHT = 2 * (SIZE.floatingBar + SPACING.small) + SPACING.gap;

/** Other screens read the stored pattern, so leaving the editor waits for the save. */
async function leaveAfterSaving(autosave: Autosave, leaveEditor: () => void): Promise<void> {
  const canLeave =
    (await autosave.saveNow()) ||
    (await requestConfirmation({
      title: 'Your latest beads aren’t saved',
      message:
        'This device may be out of space. Picot keeps trying while it stays open, and shows the last saved version until then.',
      confirmLabel: 'Continue',
      cancelLabel: 'Stay here',
    }));
  if (canLeave) leaveEditor();
}

export function EditorScreen({ record }: { record: StoredRecord<Pattern> }): ReactNode {
  const { editor, autosave } = useEditorSession(record);
  const { refetch: refetchRecord } = usePatternRecord(record.id);
  const { isWide, isShort } = useWindowClass();
  const isTablet = isWide && !isShort;
  const closeEditor = (): void => confirmLeavingPanel(editor, () => void leaveAfterSaving(autosave, navigateBack));
  // This precedes `useOpenPanel`, so that the back button closes a panel or a selection first.
  useBackButton(closeEditor, useIsScreenActive());
  const [panelId, setPanelId] = useOpenPanel(editor);
  const [coveredHeight, setCoveredHeight] = useState(isTablet ? SPACING.card : PHONE_BARS_HEIGHT);
  const controller = useEditorViewport(editor, panelId, coveredHeight);
  const context: EditorContext = { editor, controller, openPanel: setPanelId };
  useShortcuts(context);

  async function openScreen(screen: PatternScreen): Promise<void> {
    // Otherwise the screen would first render the cached record, from before the save.
    await refetchRecord();
    router.navigate(`/pattern/${record.id}/${screen}`);
  }

  const Layout = isTablet ? TabletLayout : PhoneLayout;
  return (
    <Screen width="full">
      <Stack.Screen options={{ gestureEnabled: false }} />
      <Layout
        context={context}
        notice={<EditorNotice record={record} autosave={autosave} />}
        panel={panelId && <EditorPanel panelId={panelId} context={context} onClose={() => setPanelId(null)} />}
        onBack={closeEditor}
        onOpenScreen={(screen) => void leaveAfterSaving(autosave, () => void openScreen(screen))}
        coveredHeight={coveredHeight}
        onCoveredHeightChange={setCoveredHeight}
      />
    </Screen>
  );
}
