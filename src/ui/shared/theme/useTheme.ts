import AsyncStorage from '@react-native-async-storage/async-storage';
import { createContext, use } from 'react';
import type { ImageStyle, TextStyle, ViewStyle } from 'react-native';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { type Colors, darkColors, lightColors } from './colors';

export type ThemePreference = 'system' | 'light' | 'dark';

export const useThemePreferenceStore = create(
  persist<{ preference: ThemePreference }>(() => ({ preference: 'system' }), {
    name: 'cornerflag.theme',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export const IsDarkThemeContext = createContext(false);

export function useTheme(): { colors: Colors; isDark: boolean } {
  const isDark = use(IsDarkThemeContext);
  return { colors: isDark ? darkColors : lightColors, isDark };
}

/** Builds a component's styles once per theme, and returns the hook that selects them. */
export function createThemedStyles<
  const Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>,
>(buildStyles: (colors: Colors) => Styles): () => Styles {
  const lightStyles = buildStyles(lightColors);
  const darkStyles = buildStyles(darkColors);
  return function useStyles() {
    return use(IsDarkThemeContext) ? darkStyles : lightStyles;
  };
}
