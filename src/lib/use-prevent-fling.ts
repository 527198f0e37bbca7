import type { RefObject } from 'react';
import type { View } from 'react-native';

/** Only a browser starts a fling of its own under a gesture. */
export function usePreventFling(_viewRef: RefObject<View | null>): void {}
