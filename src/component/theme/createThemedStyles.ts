import memoize from 'lodash/memoize';
import { StyleSheet } from 'react-native';

import type { Theme } from './colors';
import { useTheme } from './ThemeProvider';

/** Returns a hook that gives the style sheet for the current theme. Each sheet is built once. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const getStyles = memoize((theme: Theme) => StyleSheet.create(buildStyles(theme)));
  return function useStyles() {
    return getStyles(useTheme());
  };
}
