import { createContext, useContext } from 'react';
import { darkColors, lightColors, type Colors } from './colors.ts';
import { useDarkScheme } from './use-dark-scheme';

export interface Theme {
  colors: Colors;
  dark: boolean;
}

const lightTheme: Theme = { colors: lightColors, dark: false };
const darkTheme: Theme = { colors: darkColors, dark: true };

/** True inside a surface that is dark in both schemes, such as a hero, so that its content needs no colours of its own. */
export const OnDarkContext = createContext(false);

export function useTheme(): Theme {
  const isDark = useDarkScheme();
  const onDark = useContext(OnDarkContext);
  return onDark || isDark ? darkTheme : lightTheme;
}
