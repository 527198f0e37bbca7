import { StyleSheet, useColorScheme } from 'react-native';

import { type Theme, THEMES } from '@/lib/theme';
import { usePreferences } from '@/stores/preferences';

export function useTheme(): Theme {
  const systemScheme = useColorScheme();
  const preference = usePreferences((preferences) => preferences.theme);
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
