import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { Icon } from '@/components/icon';
import { IconButton } from '@/components/icon-button';
import { Text } from '@/components/text';
import { Touchable, type TouchableProps } from '@/components/touchable';
import { SIZE } from '@/lib/theme';

import type { EditorAction, EditorContext } from '../actions';

interface ActionButtonProps {
  action: EditorAction;
  context: EditorContext;
}

function useActionProps({
  action,
  context,
}: ActionButtonProps): Pick<TouchableProps, 'label' | 'isDisabled' | 'onPress'> {
  const isDisabled = useStore(context.editor.store, (state) => action.isEnabled?.(state) === false);
  return { label: action.label, isDisabled, onPress: () => action.runAction(context) };
}

export function ActionIconButton(props: ActionButtonProps): ReactNode {
  return <IconButton {...useActionProps(props)} icon={props.action.icon} />;
}

export function ActionLabelButton(props: ActionButtonProps): ReactNode {
  return (
    <Touchable {...useActionProps(props)} style={styles.labeled}>
      <Icon icon={props.action.icon} />
      <Text variant="tiny" numberOfLines={1}>
        {props.action.label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  labeled: {
    flexGrow: 1,
    minWidth: SIZE.target,
    height: SIZE.target,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
});
