import { mapValues } from 'es-toolkit';
import { createContext, use } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { PALETTES, WIDE_LAYOUT, type Palette, type ThemeName } from '@/constants/theme';

export const ThemeContext = createContext<ThemeName>('dark');

export function useThemeName(): ThemeName {
  return use(ThemeContext);
}

export function usePalette(): Palette {
  return PALETTES[useThemeName()];
}

/** Makes a hook for styles in the theme's colours. Rows draw sooner with a sheet than with styles made as they render. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  stylesOf: (palette: Palette, theme: ThemeName) => Styles,
): () => Styles {
  const sheets = mapValues(PALETTES, (palette, theme) => StyleSheet.create(stylesOf(palette, theme)));
  return function useStyles() {
    return sheets[useThemeName()];
  };
}

export function useIsWide(): boolean {
  return useWindowDimensions().width >= WIDE_LAYOUT;
}
