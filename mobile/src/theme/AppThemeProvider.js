import { createContext, useContext, useMemo } from 'react';
import { useColorScheme } from 'react-native';

import { darkPalette, lightPalette } from './palettes';
import { useReducedMotion } from './useReducedMotion';

const AppThemeContext = createContext({
  colors: lightPalette,
  isDark: false,
  isMotionReduced: false,
});

export const AppThemeProvider = ({ children }) => {
  const isDark = useColorScheme() === 'dark';
  const isMotionReduced = useReducedMotion();
  const theme = useMemo(
    () => ({ colors: isDark ? darkPalette : lightPalette, isDark, isMotionReduced }),
    [isDark, isMotionReduced],
  );
  return <AppThemeContext value={theme}>{children}</AppThemeContext>;
};

export const useAppTheme = () => useContext(AppThemeContext);

/** Memoizes `createStyles(colors)` for the active palette. */
export const useThemedStyles = createStyles => {
  const { colors } = useAppTheme();
  return useMemo(() => createStyles(colors), [createStyles, colors]);
};
