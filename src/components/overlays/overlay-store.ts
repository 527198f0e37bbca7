/** The stack of open sheets and dialogs. `OverlayHost` renders it above every screen. */
import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { create } from 'zustand';

import { hideToast } from './toast';

export interface OverlayOptions {
  title: string;
  message?: string;
  /** Renders outside the caller's tree, so content that changes keeps its own state or reads a store. */
  renderContent: (close: () => void) => ReactNode;
  /** Set to false if the content has its own list or scroll view. It then needs `flexShrink: 1`. */
  isScrollable?: boolean;
  /** Set to false to show the screen behind in its true colors. In a wide window the sheet then moves to a corner. */
  hasScrim?: boolean;
  /** Set if the content is a picture, which gains from the whole width of a wide window. */
  isFullWidth?: boolean;
  /** Set if the content lays out in two columns on a phone in landscape. */
  isWideWhenShort?: boolean;
  /** Runs when the user dismisses the overlay, which stays open unless it resolves to true. `close` skips it. */
  confirmDismiss?: () => Promise<boolean>;
  /** Runs once, however the overlay closes. */
  onClose?: () => void;
}

export interface Overlay extends OverlayOptions {
  id: number;
  presentation: 'sheet' | 'dialog';
}

export const useOverlayStore = create<{ overlays: Overlay[] }>(() => ({ overlays: [] }));

let lastOverlayId = 0;

function openOverlay(presentation: Overlay['presentation'], options: OverlayOptions): void {
  Keyboard.dismiss();
  hideToast();
  lastOverlayId += 1;
  const overlay = { ...options, id: lastOverlayId, presentation };
  useOverlayStore.setState(({ overlays }) => ({ overlays: [...overlays, overlay] }));
}

/** Opens a bottom sheet, which is a centered panel in a wide window. */
export function openSheet(options: OverlayOptions): void {
  openOverlay('sheet', options);
}

interface ValueRequest<Value> extends Omit<OverlayOptions, 'renderContent' | 'onClose'> {
  /** `submitValue` closes the overlay. */
  renderContent: (submitValue: (value: Value | null) => void) => ReactNode;
}

/** Resolves to the value that the overlay's content submits, or to null if the user dismisses the overlay. */
export function requestValue<Value>(
  presentation: Overlay['presentation'],
  { renderContent, ...options }: ValueRequest<Value>,
): Promise<Value | null> {
  return new Promise((resolve) => {
    openOverlay(presentation, {
      ...options,
      onClose: () => resolve(null),
      renderContent: (close) =>
        renderContent((value) => {
          resolve(value);
          close();
        }),
    });
  });
}

export function closeOverlay(id: number): void {
  const { overlays } = useOverlayStore.getState();
  useOverlayStore.setState({ overlays: overlays.filter((overlay) => overlay.id !== id) });
  overlays.find((overlay) => overlay.id === id)?.onClose?.();
}

export function closeAllOverlays(): void {
  for (const { id } of useOverlayStore.getState().overlays) closeOverlay(id);
}

export function useHasOverlay(): boolean {
  return useOverlayStore(({ overlays }) => overlays.length > 0);
}
