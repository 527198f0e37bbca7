import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

import { useKeyPress } from './use-key-press';

/** While `isEnabled`, Android's back button calls `onPress` instead of navigating. The last one enabled has priority. */
export function useBackButton(onPress: () => void, isEnabled: boolean): void {
  const handleBackPress = useEffectEvent(() => {
    onPress();
    return true;
  });

  useEffect(() => {
    if (!isEnabled || Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, [isEnabled]);
}

/** While `isEnabled`, Android's back button and the Escape key call `onDismiss` instead of navigating. */
export function useDismissRequest(onDismiss: () => void, isEnabled: boolean): void {
  useBackButton(onDismiss, isEnabled);
  useKeyPress(({ key }) => {
    if (key === 'escape') onDismiss();
    return key === 'escape';
  }, isEnabled);
}
