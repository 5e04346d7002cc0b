import { StyleSheet } from 'react-native';
import { useTheme, type Theme } from './use-theme.ts';

/** Returns a hook that gives the styles for the current theme, built once for each theme. */
export function makeStyles<T extends StyleSheet.NamedStyles<T>>(
  build: (theme: Theme) => T & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => T {
  const sheets = new Map<Theme, T>();

  function sheetFor(theme: Theme): T {
    const sheet = sheets.get(theme) ?? StyleSheet.create<T>(build(theme));
    sheets.set(theme, sheet);
    return sheet;
  }

  return function useStyles(): T {
    return sheetFor(useTheme());
  };
}
