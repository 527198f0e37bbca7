import { useEffect, useEffectEvent } from 'react';

import type { KeyPressHandler } from './key-press';

function preventDefault(event: Event): void {
  event.preventDefault();
}

/** Calls `handler` for each key press. In a text field it reports Escape only. */
export function useKeyPress(handler: KeyPressHandler, isEnabled: boolean): void {
  const handleKeyDown = useEffectEvent((event: KeyboardEvent) => {
    const isTyping = event.target instanceof HTMLInputElement || event.target instanceof HTMLTextAreaElement;
    const isInNativeDialog = event.target instanceof Element && event.target.closest('dialog') !== null;
    if ((isTyping && event.key !== 'Escape') || isInNativeDialog || event.altKey) return;
    const isHandled = handler({
      key: event.key.toLowerCase(),
      hasCommand: event.ctrlKey || event.metaKey,
      hasShift: event.shiftKey,
      isRepeat: event.repeat,
    });
    if (isHandled) {
      event.preventDefault();
      event.stopPropagation();
      // A focused button is clicked when the space bar is released.
      if (event.key === ' ') window.addEventListener('keyup', preventDefault, { capture: true, once: true });
    }
  });

  useEffect(() => {
    if (!isEnabled) return undefined;
    const listener = (event: KeyboardEvent): void => handleKeyDown(event);
    window.addEventListener('keydown', listener, { capture: true });
    return () => window.removeEventListener('keydown', listener, { capture: true });
  }, [isEnabled]);
}
