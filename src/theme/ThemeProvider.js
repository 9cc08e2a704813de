import { StatusBar } from 'expo-status-bar';
import { createContext, use } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { useSelector } from 'react-redux';

import { darkTheme, lightTheme } from './themes';

const ThemeContext = createContext(lightTheme);

export function ThemeProvider({ children }) {
  const systemScheme = useColorScheme();
  const preferredScheme = useSelector((state) => state.preferences.colorScheme);
  const isDark = (preferredScheme ?? systemScheme) === 'dark';

  return (
    <ThemeContext value={isDark ? darkTheme : lightTheme}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      {children}
    </ThemeContext>
  );
}

export function useTheme() {
  return use(ThemeContext);
}

/** Returns a hook that gives the style sheet which `buildStyles` makes from the current theme. */
export function createStyles(buildStyles) {
  const lightStyles = StyleSheet.create(buildStyles(lightTheme));
  const darkStyles = StyleSheet.create(buildStyles(darkTheme));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
