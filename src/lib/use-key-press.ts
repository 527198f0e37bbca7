import type { KeyPressHandler } from './key-press';

/** React Native reports no hardware key events outside text fields, so shortcuts exist in the browser only. */
export function useKeyPress(_handler: KeyPressHandler, _isEnabled: boolean): void {}
