import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, KeyboardAvoidingView, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';

import { DURATION_MS } from '@/lib/motion';
import { RADIUS, SHADOW, SIZE, SPACING } from '@/lib/theme';

import { Text } from '../text';
import { Touchable } from '../touchable';
import { createStyles } from '../use-theme';
import { useWindowClass } from '../use-window-class';

const MESSAGE_TIMEOUT_MS = 3000;
const ACTION_TIMEOUT_MS = 7000;

interface Toast {
  message: string;
  action?: { label: string; onPress: () => void };
}

const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

export function showToast(message: string, action?: Toast['action']): void {
  useToastStore.setState({ toast: { message, action } });
  AccessibilityInfo.announceForAccessibility(message);
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}

function CurrentToast({ marginBottom }: { marginBottom: number }): ReactNode {
  const styles = useStyles();
  const toast = useToastStore((state) => state.toast);

  useEffect(() => {
    if (!toast) return undefined;
    const timer = setTimeout(hideToast, toast.action ? ACTION_TIMEOUT_MS : MESSAGE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const { message, action } = toast;
  return (
    <View style={[styles.frame, !action && styles.passive, { marginBottom }]}>
      <Animated.View entering={FadeIn.duration(DURATION_MS.medium)} style={styles.toast}>
        <Text role="status" color="textInverse" numberOfLines={3} style={styles.message}>
          {message}
        </Text>
        {action && (
          <Touchable
            label={action.label}
            onPress={() => {
              hideToast();
              action.onPress();
            }}
            style={styles.action}
          >
            <Text variant="button" color="textInverse">
              {action.label}
            </Text>
          </Touchable>
        )}
      </Animated.View>
    </View>
  );
}

/** It stays mounted without a toast, because `KeyboardAvoidingView` misses a keyboard that opened before it mounted. */
export function ToastHost(): ReactNode {
  const styles = useStyles();
  // A toast clears the editor's rows of bars, and so any tab bar or footer.
  const barRowCount = useWindowClass().isLandscape ? 1 : 2;
  const clearance = useSafeAreaInsets().bottom + barRowCount * SIZE.floatingBar + 2 * SPACING.gutter;
  return (
    <KeyboardAvoidingView
      testID="toast-host"
      behavior="padding"
      keyboardVerticalOffset={SPACING.gutter - clearance}
      style={styles.host}
    >
      <CurrentToast marginBottom={clearance} />
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  host: { position: 'absolute', inset: 0, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  frame: {
    marginHorizontal: SPACING.gutter,
    flexDirection: 'row',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  passive: { pointerEvents: 'none' },
  toast: {
    flexShrink: 1,
    maxWidth: SIZE.maxDialogWidth,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.button,
    backgroundColor: colors.text,
    boxShadow: SHADOW.raised,
  },
  message: { flexShrink: 1, paddingVertical: SPACING.gap, paddingHorizontal: SPACING.gutter },
  action: { minHeight: SIZE.target, justifyContent: 'center', paddingHorizontal: SPACING.gutter },
}));
