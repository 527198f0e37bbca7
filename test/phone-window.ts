import { Dimensions } from 'react-native';

/** Jest's default window is as wide as a tablet. */
export function setPhoneWindow() {
  Dimensions.set({ window: { width: 390, height: 844, scale: 2, fontScale: 1 } });
}
