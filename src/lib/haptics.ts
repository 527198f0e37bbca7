import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

export type HapticKind = 'selection' | 'success' | 'warning';

const HAPTIC_CALLS: Record<HapticKind, () => Promise<void>> = {
  selection: () => selectionAsync(),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
};

export function playHaptic(kind: HapticKind): void {
  // The call rejects on a device without a vibrator, which needs no handling.
  HAPTIC_CALLS[kind]().catch(() => undefined);
}
