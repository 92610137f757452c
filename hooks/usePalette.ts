import { createContext, useContext } from 'react';

import { type Palette, palettes } from '~/constants/theme';

export type ThemeScheme = keyof typeof palettes;

export const ThemeSchemeContext = createContext<ThemeScheme>('light');

export function useThemeScheme(): ThemeScheme {
  return useContext(ThemeSchemeContext);
}

/** For props that take a color value; styles use the Tailwind classes of the same names. */
export function usePalette(): Palette {
  return palettes[useThemeScheme()];
}
