import { useColorScheme } from 'react-native';

import { usePreference } from './usePreferences';

import { type Palette, palettes } from '~/constants/theme';

export function useThemeScheme(): 'light' | 'dark' {
  const themeMode = usePreference('themeMode');
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return themeMode === 'system' ? systemScheme : themeMode;
}

/** For props that take a color value; styles use the Tailwind classes of the same names. */
export function usePalette(): Palette {
  return palettes[useThemeScheme()];
}
