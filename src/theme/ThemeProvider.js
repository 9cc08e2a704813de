import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { createContext, use, useEffect } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { useSelector } from 'react-redux';

import { useServices } from '../runtime/RuntimeContext';
import { darkTheme, lightTheme } from './themes';

const ThemeContext = createContext(lightTheme);

export function ThemeProvider({ children }) {
  const { setSystemColorScheme } = useServices();
  const systemScheme = useColorScheme();
  const preferredScheme = useSelector((state) => state.preferences.colorScheme);
  const isDark = (preferredScheme ?? systemScheme) === 'dark';
  const theme = isDark ? darkTheme : lightTheme;
  const barStyle = isDark ? 'light' : 'dark';

  useEffect(() => {
    setSystemColorScheme(preferredScheme);
  }, [preferredScheme, setSystemColorScheme]);

  // The window shows behind screen transitions and the keyboard's rounded corners.
  useEffect(() => {
    setBackgroundColorAsync(theme.colors.background);
  }, [theme]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={barStyle} />
      <NavigationBar style={barStyle} />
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
