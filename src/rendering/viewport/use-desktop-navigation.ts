import type { RefObject } from 'react';
import type { View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import type { ViewportController } from './use-viewport';

/** A phone has no wheel and no space bar. */
export function useDesktopNavigation(
  _viewRef: RefObject<View | null>,
  _controller: ViewportController,
  _isPanKeyPressed: SharedValue<boolean>,
): void {}
