import type { HostInstance } from 'react-native';

/** A browser's screen reader follows the keyboard focus, which must stay in a field that has taken it. */
export function setScreenReaderFocus(_view: HostInstance): void {}
