import * as v from 'valibot';

import { useTheme } from '@/components/use-theme';
import type { ColorScheme } from '@/lib/theme';
import { createPersistedStore } from '@/stores/create-persisted-store';

export interface Background {
  id: string;
  label: string;
  /** The theme of the controls that lie on it. */
  scheme: ColorScheme;
  centerColor: string;
  edgeColor: string;
  threadColor?: string;
}

const LINEN: Background = {
  id: 'linen',
  label: 'Linen',
  scheme: 'light',
  centerColor: '#F7F1E6',
  edgeColor: '#EAE0D0',
  threadColor: '#8A7350',
};
const WHITE: Background = {
  id: 'white',
  label: 'White',
  scheme: 'light',
  centerColor: '#FFFFFF',
  edgeColor: '#F6F6F5',
};
const CHARCOAL: Background = {
  id: 'charcoal',
  label: 'Charcoal',
  scheme: 'dark',
  centerColor: '#3A342E',
  edgeColor: '#191715',
};

export const BACKGROUNDS = [LINEN, WHITE, CHARCOAL];

const usePreviewSettings = createPersistedStore(
  'picot.preview',
  v.object({ backgroundId: v.fallback(v.nullable(v.string()), null) }),
);

/** Returns the background that was chosen last, or at first the one that suits the theme. */
export function useBackground(): Background {
  const { scheme } = useTheme();
  const backgroundId = usePreviewSettings((settings) => settings.backgroundId);
  return BACKGROUNDS.find(({ id }) => id === backgroundId) ?? (scheme === 'dark' ? CHARCOAL : LINEN);
}

export function selectBackground({ id }: Background): void {
  usePreviewSettings.setState({ backgroundId: id });
}
