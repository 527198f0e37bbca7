import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { FloatingBar } from '@/components/card';
import { Icon } from '@/components/icon';
import { BackButton } from '@/components/screen/screen-header';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { getOutlineBounds } from '@/domain/grid/positions';
import { formatSize, PIECE_TYPE_LABELS, STITCH_LABELS } from '@/domain/pattern/labels';
import { SIZE, SPACING } from '@/lib/theme';
import { useLengthUnit } from '@/stores/preferences';

import { ACTIONS, type EditorContext } from '../actions';
import { ActionIconButton } from './action-buttons';
import { openEditorMenu } from './editor-menu';

const COMPACT_ACTIONS = [ACTIONS.reference, ACTIONS.undo, ACTIONS.redo];
const WIDE_ACTIONS = [ACTIONS.undo, ACTIONS.redo, ACTIONS.reference, ACTIONS.shape, ACTIONS.fit];

interface EditorHeaderProps {
  context: EditorContext;
  isWide: boolean;
  onBack: () => void;
  children?: ReactNode;
}

function EditorTitle({ context, isWide }: Pick<EditorHeaderProps, 'context' | 'isWide'>): ReactNode {
  const { name, pieceType, stitch } = useStore(context.editor.store, (state) => state.visiblePattern);
  const layout = useStore(context.editor.store, (state) => state.layout);
  const unit = useLengthUnit();
  const size = formatSize(getOutlineBounds(layout), unit);
  const facts = isWide
    ? [PIECE_TYPE_LABELS[pieceType], STITCH_LABELS[stitch], `${layout.width} × ${layout.height} beads`, size]
    : [STITCH_LABELS[stitch], size];
  return (
    <Touchable label={`${name}, pattern menu`} onPress={() => openEditorMenu(context)} style={styles.title}>
      <View style={styles.nameRow}>
        <Text variant={isWide ? 'heading' : 'subheading'} numberOfLines={1} style={styles.name}>
          {name}
        </Text>
        <Icon icon={ChevronDown} size={SIZE.iconSmall} />
      </View>
      <Text variant="caption" color="textMuted" numberOfLines={1} maxFontSizeMultiplier={1.2}>
        {facts.join(' · ')}
      </Text>
    </Touchable>
  );
}

export function EditorHeader({ context, isWide, onBack, children }: EditorHeaderProps): ReactNode {
  return (
    <View style={styles.header}>
      <BackButton onPress={onBack} />
      <EditorTitle context={context} isWide={isWide} />
      <FloatingBar style={styles.bar}>
        {(isWide ? WIDE_ACTIONS : COMPACT_ACTIONS).map((action) => (
          <ActionIconButton key={action.label} action={action} context={context} />
        ))}
      </FloatingBar>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.small },
  title: { flex: 1, minHeight: SIZE.target, justifyContent: 'center', marginLeft: 2 },
  nameRow: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  name: { flexShrink: 1 },
  bar: { padding: 0 },
});
