import { Appearance } from 'react-native';

/** Sets the scheme of the keyboard, pickers and share sheet: "light", "dark", or null for the system's. */
export function setSystemColorScheme(colorScheme) {
  Appearance.setColorScheme(colorScheme ?? 'unspecified');
}
