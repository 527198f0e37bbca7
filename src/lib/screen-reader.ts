import { AccessibilityInfo, type HostInstance } from 'react-native';

/** Moves the cursor of VoiceOver or TalkBack to `view`. */
export function setScreenReaderFocus(view: HostInstance): void {
  AccessibilityInfo.sendAccessibilityEvent(view, 'focus');
}
