import type { ReactNode } from 'react';
import { Platform, StyleSheet, View, type ViewProps } from 'react-native';

import { OverlayPanel } from './overlay-panel';
import { useOverlayStore } from './overlay-store';
import { ToastHost } from './toast';

/**
 * Removes a covered layer from screen readers, from a browser's tab order and from hit testing.
 * On Android, Gesture Handler passes touches through any view without a background, such as a backdrop without a scrim.
 */
function getCoveredProps(isCovered: boolean): ViewProps & { inert?: boolean } {
  if (Platform.OS === 'web') return { 'aria-hidden': isCovered, inert: isCovered };
  return { 'aria-hidden': isCovered, pointerEvents: isCovered ? 'none' : 'auto' };
}

/**
 * Renders sheets, dialogs and toasts above `children`. They are plain views, not native modals,
 * so they stack, share the app's gesture root and behave alike on every platform.
 */
export function OverlayHost({ children }: { children: ReactNode }): ReactNode {
  const overlays = useOverlayStore((state) => state.overlays);
  return (
    <View style={styles.root}>
      <View {...getCoveredProps(overlays.length > 0)} collapsable={false} style={styles.root}>
        {children}
      </View>
      {overlays.map((overlay, index) => {
        const isTopmost = index === overlays.length - 1;
        return (
          <View key={overlay.id} {...getCoveredProps(!isTopmost)} collapsable={false} style={StyleSheet.absoluteFill}>
            <OverlayPanel overlay={overlay} isTopmost={isTopmost} />
          </View>
        );
      })}
      <ToastHost />
    </View>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, overflow: 'hidden' },
});
