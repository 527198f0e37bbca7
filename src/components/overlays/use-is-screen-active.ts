import { useIsFocused } from 'expo-router';

import { useHasOverlay } from './overlay-store';

/** False while another screen, a sheet or a dialog covers the calling screen. */
export function useIsScreenActive(): boolean {
  const hasOverlay = useHasOverlay();
  return useIsFocused() && !hasOverlay;
}
