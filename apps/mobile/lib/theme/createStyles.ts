import { StyleSheet } from 'react-native';

import { defaultTheme, electricTheme, type Theme } from './themes';
import { useTheme } from './useTheme';

/** Builds one style sheet per theme and returns a hook that selects the active one. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const defaultStyles = StyleSheet.create(buildStyles(defaultTheme));
  const electricStyles = StyleSheet.create(buildStyles(electricTheme));

  return function useStyles() {
    return useTheme().isElectric ? electricStyles : defaultStyles;
  };
}
