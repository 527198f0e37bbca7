import { useEffect } from 'react';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';

import type { Draft, Editor, EditorState } from '@/domain/editor/types';

/** Copies one value of the editor to the UI thread whenever it changes. `selectValue` must be a stable function. */
export function useDraftValue<Value>(
  editor: Editor,
  selectValue: (state: EditorState, draft: Draft) => Value,
): SharedValue<Value> {
  const sharedValue = useSharedValue(selectValue(editor.store.getState(), editor.draftStore.getState()));
  useEffect(() => {
    const updateValue = (): void => sharedValue.set(selectValue(editor.store.getState(), editor.draftStore.getState()));
    const subscriptions = [editor.store.subscribe(updateValue), editor.draftStore.subscribe(updateValue)];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [editor, selectValue, sharedValue]);
  return sharedValue;
}
