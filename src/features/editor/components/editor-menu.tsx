import CaseUpper from 'lucide-react-native/icons/case-upper';
import Hand from 'lucide-react-native/icons/hand';
import Pointer from 'lucide-react-native/icons/pointer';
import TextCursorInput from 'lucide-react-native/icons/text-cursor-input';
import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';

import { Divider } from '@/components/card';
import { ListRow } from '@/components/list-row';
import { requestName } from '@/components/overlays/name-dialog';
import { openSheet } from '@/components/overlays/overlay-store';
import { SwitchRow } from '@/components/switch-row';

import { ACTIONS, type EditorAction, type EditorContext } from '../actions';
import { useEditorPreferences } from '../store';
import { GestureList } from './gesture-list';
import { ShortcutList } from './shortcut-list';

const HAS_KEYBOARD = Platform.OS === 'web';

const RENAME_ACTION: EditorAction = {
  label: 'Rename',
  icon: TextCursorInput,
  async runAction({ editor }) {
    const name = await requestName({
      title: 'Rename pattern',
      initialName: editor.store.getState().pattern.name,
      confirmLabel: 'Rename',
    });
    if (name !== null) editor.applyEdit((pattern) => ({ ...pattern, name }));
  },
};

const HELP_ACTION: EditorAction = {
  label: HAS_KEYBOARD ? 'Gestures and shortcuts' : 'Gestures',
  icon: Pointer,
  runAction: () =>
    openSheet({
      title: HELP_ACTION.label,
      renderContent: () => (
        <>
          <GestureList />
          {HAS_KEYBOARD && <ShortcutList />}
        </>
      ),
    }),
};

function EditorMenu({ context, onClose }: { context: EditorContext; onClose: () => void }): ReactNode {
  const preferences = useEditorPreferences();

  function renderAction({ label, icon, runAction }: EditorAction): ReactNode {
    const handlePress = (): void => {
      onClose();
      runAction(context);
    };
    return <ListRow role="button" label={label} icon={icon} onPress={handlePress} />;
  }

  return (
    <View>
      {renderAction(ACTIONS.shape)}
      {renderAction(RENAME_ACTION)}
      <Divider />
      <SwitchRow
        label="Show symbols"
        icon={CaseUpper}
        value={preferences.hasSymbols}
        onChange={(hasSymbols) => useEditorPreferences.setState({ hasSymbols })}
      />
      <SwitchRow
        label="Finger only moves the chart"
        detail="A stylus still draws"
        icon={Hand}
        value={preferences.isFingerPanning}
        onChange={(isFingerPanning) => useEditorPreferences.setState({ isFingerPanning })}
      />
      <Divider />
      {renderAction(HELP_ACTION)}
    </View>
  );
}

export function openEditorMenu(context: EditorContext): void {
  openSheet({
    title: context.editor.store.getState().pattern.name,
    renderContent: (close) => <EditorMenu context={context} onClose={close} />,
  });
}
