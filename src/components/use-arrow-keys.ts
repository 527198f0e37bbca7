import { useState } from 'react';
import type { ViewProps } from 'react-native';

import { useKeyPress } from '@/lib/use-key-press';

import { WEB_TAB_INDEX } from './tab-index';

/** Each is -1, 0 or 1. Right and up are positive. */
export interface ArrowDirection {
  x: number;
  y: number;
}

const ARROW_DIRECTIONS: Record<string, ArrowDirection | undefined> = {
  arrowleft: { x: -1, y: 0 },
  arrowright: { x: 1, y: 0 },
  arrowup: { x: 0, y: 1 },
  arrowdown: { x: 0, y: -1 },
};

/** Returns the props of a control that takes the arrow keys while it has the keyboard focus. */
export function useArrowKeys(
  onArrowKey: (direction: ArrowDirection) => void,
): Pick<ViewProps, 'tabIndex' | 'onFocus' | 'onBlur'> {
  const [isFocused, setIsFocused] = useState(false);
  useKeyPress(({ key }) => {
    const direction = ARROW_DIRECTIONS[key];
    if (direction) onArrowKey(direction);
    return direction !== undefined;
  }, isFocused);
  return { tabIndex: WEB_TAB_INDEX, onFocus: () => setIsFocused(true), onBlur: () => setIsFocused(false) };
}
