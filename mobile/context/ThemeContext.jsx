import { createContext, useContext } from 'react';
import { useColorScheme } from 'react-native';
import { DARK_COLORS, LIGHT_COLORS } from '@/constants/theme';

const LIGHT_THEME = { isDark: false, colors: LIGHT_COLORS };
const DARK_THEME = { isDark: true, colors: DARK_COLORS };

const ThemeContext = createContext(LIGHT_THEME);

/** Follows the system's color scheme, unless `scheme` fixes it to "light" or "dark" for a subtree. */
export function ThemeProvider({ scheme, children }) {
  const systemScheme = useColorScheme();
  const theme = (scheme ?? systemScheme) === 'dark' ? DARK_THEME : LIGHT_THEME;
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

/** @returns {{isDark: boolean, colors: Object<string, string>}} */
export function useTheme() {
  return useContext(ThemeContext);
}
