import { createContext, use } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';

import { type ColorScheme, type Theme, THEMES } from '@/lib/theme';
import { usePreferences } from '@/stores/preferences';

/** Forces one scheme on controls that lie on a background of their own. */
export const ColorSchemeContext = createContext<ColorScheme | null>(null);

export function useTheme(): Theme {
  const forcedScheme = use(ColorSchemeContext);
  const systemScheme = useColorScheme();
  const preference = usePreferences((preferences) => preferences.theme);
  if (forcedScheme) return THEMES[forcedScheme];
  if (preference !== 'system') return THEMES[preference];
  return systemScheme === 'dark' ? THEMES.dark : THEMES.light;
}

/** Builds one style sheet for each theme, and returns a hook that selects the current one. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const styleSheets = {
    light: StyleSheet.create(buildStyles(THEMES.light)),
    dark: StyleSheet.create(buildStyles(THEMES.dark)),
  };
  return function useStyles(): Styles {
    return styleSheets[useTheme().scheme];
  };
}
